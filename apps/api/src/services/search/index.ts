/** What the rest of the server uses of reading and search. Nothing here checks access: callers have done so. */

export {
  /** In the transaction that stores a document or changes its kind. Queues it, or marks paperwork `skipped`; returns the row as it now is. */
  startReading,
  /** In the transaction that creates `to`, a copy of `from` on a sister vessel. Returns `to` as it now is. */
  copyReading,
  /** The headings, paragraphs and table rows of some pages, with each page's language. */
  readPages,
} from "./reading.service";

/** The best pages for a question, one hit a page, each with the evidence for it. */
export { searchManuals, type ManualHit, type ManualQuery } from "./search.service";

/** A page of a stored PDF as a JPEG of the given width. Rejects if the file is locked or damaged. */
export { renderPage } from "./workers";

/** `terms` gives stems and `#concepts` to compare texts by; `tokensOf` gives the same word by word, with places. */
export { terms, tokensOf, type Token } from "../../lib/manual-text/terms";
export { languageOf } from "../../lib/manual-text/language-of";
export type { TextLanguage } from "../../lib/manual-text/languages";
/** `codesOf` gives the normal forms of a block's fault codes; `rowCode`, the code that a table row is about. */
export { codesOf, rowCode } from "../../lib/manual-text/block-codes";
export type { PageContent } from "../../lib/manual-text/postings";
export { blocksText, blockText, type Block } from "../../lib/page-layout/blocks";
