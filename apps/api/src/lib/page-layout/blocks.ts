export type Block =
  | { kind: "heading" | "paragraph"; text: string }
  /** `header` is empty, or names each cell. A cell that spans several rows is repeated in each; one may be "". */
  | { kind: "row"; cells: string[]; header: string[] };

export const blockText = (block: Block): string =>
  block.kind === "row" ? block.cells.filter(Boolean).join(" | ") : block.text;

/** One line a block, with a table's header before its first row. */
export function blocksText(blocks: Block[]): string {
  let shownHeader = "";
  return blocks
    .flatMap((block) => {
      const header = block.kind === "row" ? block.header.filter(Boolean).join(" | ") : "";
      const isNew = header && header !== shownHeader;
      shownHeader = header;
      return isNew ? [header, blockText(block)] : [blockText(block)];
    })
    .join("\n");
}

/** Folds ligatures and dashes, shortens dot leaders, and drops what the database cannot store. */
export const tidy = (text: string): string =>
  text
    .replace(/[\ufb00-\ufb06\uff01-\uff5e]/g, (letter) => letter.normalize("NFKC"))
    .replace(/[\p{Pd}\u2212\u00ad]/gu, "-")
    .replace(/\p{Co}/gu, "•")
    .replace(/[\p{Cc}\p{Cs}\p{Cn}\ufffd]/gu, "")
    .replace(/(?:[._·…] ?){4,}/g, " … ")
    .replace(/ {2,}/g, " ")
    .trim();

const MAX_HEADER_CELL = 60;

/** Rows of one table, each as long as the others. The first is the header if it stands out or reads like one. */
export function tableBlocks(rows: { cells: string[]; bold: boolean }[]): Block[] {
  const tidied = rows.map(({ cells }) => cells.map(tidy));
  const [first = [], ...rest] = tidied;
  const standsOut = rows[0]?.bold === true && rows.some(({ bold }) => !bold);
  const named = first.filter(Boolean);
  const short = named.length > 1 && named.every((cell) => cell.length <= MAX_HEADER_CELL);
  const plain = named.every((cell) => !/\d|[.:]$/.test(cell.replace(/\b\p{L}{1,4}\.$/u, "")) && cell.length < 30);
  const hasHeader = rest.length > 0 && short && (standsOut || plain);
  return (hasHeader ? rest : tidied).map((cells) => ({ kind: "row", cells, header: hasHeader ? first : [] }));
}
