import type { Citation, Part, ReplyBlock, Source, Translate } from "@ledger/shared";

export const MAX_CITATIONS = 3;

function sourceText(source: Source | null | undefined, t: Translate): string {
  if (source?.kind === "manual")
    return ` (${t("assistant.source.manual", { title: source.title, page: source.page })})`;
  return source?.kind === "ledger" || source?.kind === "task" ? ` (${t("assistant.source.ledger")})` : "";
}

const partText = ({ desc, partNo, source }: Part, t: Translate): string =>
  partNo ? `${desc} ${partNo}${sourceText(source, t)}` : desc;

const oneLine = (text: string): string => text.replace(/\s*\n\s*/g, " / ");

/** A block as plain text. Only a step starts a line with its number. */
export function blockText(block: ReplyBlock, t: Translate): string {
  switch (block.kind) {
    case "note":
      return oneLine(block.text) + sourceText(block.source, t);
    case "quote":
      return `${block.label && `${block.label}: `}“${oneLine(block.text)}”${sourceText(block.source, t)}`;
    case "step": {
      const mode = block.mode ? `${t(`assistant.mode.${block.mode}`)} ` : "";
      return `${block.number}. ${mode}${oneLine(block.text)}${sourceText(block.source, t)} ${block.question}`.trim();
    }
    case "outcome": {
      const parts = block.parts.map((part) => partText(part, t)).join("; ");
      const tools = block.tools.map(({ text }) => text).join(", ");
      return [
        t(`assistant.outcome.${block.certainty}`, { text: oneLine(block.text) }) + sourceText(block.source, t),
        ...(parts ? [t("assistant.outcome.parts", { parts })] : []),
        ...(tools ? [t("assistant.outcome.tools", { tools })] : []),
      ].join("\n");
    }
    case "question":
      return [block.text, ...block.options.map(({ label }) => `- ${label}`)].join("\n");
    case "offer":
      return [block.text, ...block.manuals.map(({ title }) => `- ${title}`)].join("\n");
    default:
      return block.text;
  }
}

export const distinctCitations = (pages: Citation[]): Citation[] => [
  ...new Map(pages.map(({ documentId, page }) => [`${documentId}:${page}`, { documentId, page }])).values(),
];

/** The pages that blocks quote, in order. */
export function citationsOf(blocks: ReplyBlock[]): Citation[] {
  const sources = blocks.flatMap((block) => [
    "source" in block ? block.source : null,
    ...(block.kind === "outcome" ? block.parts.map(({ source }) => source) : []),
  ]);
  return distinctCitations(sources.filter((source) => source?.kind === "manual")).slice(0, MAX_CITATIONS);
}
