import type { TextLanguage } from "../manual-text/languages";

export type Block = {
  /** Set where it differs from the page's: some manuals print their languages side by side. */
  language?: TextLanguage;
} & (
  | { kind: "heading" | "paragraph"; text: string }
  /** `header` is empty, or names each cell. A cell that spans several rows is repeated in each; one may be "". */
  | { kind: "row"; cells: string[]; header: string[] }
);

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
    // OCR reads a stretch of dots as letters.
    .replace(/(?:[._·…] ?){4,}(?:[a-z.]{5,}\.\.,? )?/g, " … ")
    .replace(/ {2,}/g, " ")
    .trim();

/** How the columns of manuals' tables are named, in the six languages. */
export const COLUMN_NAME = new RegExp(
  String.raw`(?<!\p{L})(?:${[
    "key|item|ref|pos|no|nr|rep|part|parts|pi[eè][czc]+[ae]s?|art\\p{L}*|r[eé]f[eé]r\\p{L}+|\\p{L}*nummer|number|n[uú]m[eé]ro",
    "descri\\p{L}+|d[eé]signation|denomina\\p{L}+|bezeichnung|benennung|beschreibung|name|model\\p{L}?|remarks?|notes?",
    "q'?ty|qté|quant\\p{L}*|cant\\p{L}*|menge|anzahl|value|valor|valore|valeur|wert|unit",
    "symptoms?|sympt[oô]me?|s[ií]ntom[oa]|probl[eè]m[aes]?|trouble|malfunction|fault|failure|condition|störung|panne|anomal[ií][ae]|aver[ií]a",
    "caus[ae]s?|reason|ursache|diagnosis|check|meaning|significa\\p{L}+|bedeutung|message",
    "remedy|rem[eè]de|r[ei]medio|solu\\p{L}+|action|correcti\\p{L}+|abhilfe|lösung|what to do",
    "code|c[oó]digo|codice|error|errore|erreur|fehler|alarm|spn|fmi|interval\\p{L}*|task",
  ].join("|")})(?!\p{L})`,
  "iu",
);

const MAX_HEADER_CELL = 60;

const isWordy = (cell = ""): boolean => cell.length > 8 && /\p{Ll}{3}|\p{Lu}{4}/u.test(cell);

/** A symptom is printed once, beside the first of its causes. */
function fillDown(rows: string[][]): void {
  rows.forEach((cells, index) => {
    const firstWordy = cells.findIndex(isWordy);
    for (let column = 0; column < Math.min(firstWordy, 2); column++) {
      const above = rows[index - 1]?.[column];
      if (above && !cells[column] && isWordy(above)) cells[column] = above;
    }
  });
}

/** In a parts list, "Compact" under the keyed line "2 Bowl" is the compact bowl. */
function nameVariants(rows: string[][]): void {
  let parent = "";
  for (const cells of rows) {
    const [key, name = "", ...rest] = cells;
    if (key)
      parent =
        key.length < 6 && rest.length && !rest.some(Boolean) ? name.replace(/:$/, "").slice(0, MAX_HEADER_CELL) : "";
    else if (parent && name) cells[1] = `${parent}: ${name}`;
  }
}

interface PrintedRow {
  cells: string[];
  bold: boolean;
}

function readsAsHeader({ cells, bold }: PrintedRow, body: PrintedRow[]): boolean {
  const names = cells.filter(Boolean);
  if (!body.length || names.length < 2 || names.some((name) => name.length > MAX_HEADER_CELL)) return false;
  if (bold && body.some((row) => !row.bold)) return true;
  return (
    names.every((name) => !/\d/.test(name) && name.length < 30) &&
    (names.length > 2 || names.some((name) => COLUMN_NAME.test(name)))
  );
}

/** Rows of one table, each as long as the others. A lone cell above the header, or a lone bold one below it, is a title. */
export function tableBlocks(printed: PrintedRow[]): Block[] {
  const used = printed[0]?.cells.map((_, column) => printed.some(({ cells }) => cells[column])) ?? [];
  const rows = printed.map(({ cells, bold }) => ({ bold, cells: cells.filter((_, column) => used[column]).map(tidy) }));
  const loneText = ({ cells }: PrintedRow): string | undefined =>
    cells.filter(Boolean).length === 1 ? cells.find(Boolean) : undefined;
  const start = Math.max(
    0,
    rows.findIndex((row) => !loneText(row)),
  );
  const first = rows[start];
  const header = first && readsAsHeader(first, rows.slice(start + 1)) ? first.cells : [];
  const blocks = rows.flatMap((row, index): Block[] => {
    const text = loneText(row);
    if (row.cells === header) return [];
    if (text && (index < start || (row.bold && row.cells[0])))
      return [{ kind: text.length > 100 ? "paragraph" : "heading", text }];
    return [{ kind: "row", cells: row.cells, header }];
  });
  const body = blocks.map((block) => (block.kind === "row" ? block.cells : []));
  nameVariants(body);
  fillDown(body);
  return blocks;
}
