import { findFaultCodes, parseFaultCodes } from "@ledger/shared";
import { blockText, type Block } from "../page-layout/blocks";

const CODE_COLUMN =
  /\b(?:codes?|c[oó]digo|codice|error|errore|erreur|erro|fehler|fehlercode|fault|alarm[ae]?|allarme|dtc|display|spn|p?[ps]id|fmi)\b/i;
const BLINK_COLUMN = /flash|blink|parpade|destell|lampegg|clignot|pisca/i;
const MAX_CODE_LENGTH = 32;

/** The code that a row of a fault table is about, as printed, and which cells hold it. */
export function rowCode(block: Block): { code: string; columns: number[] } | undefined {
  if (block.kind !== "row") return undefined;
  const { cells, header } = block;
  const numbered = header.flatMap((name, index) =>
    /^(?:mid|spn|p?[ps]id|fmi)$/i.test(name) && /^\d+$/.test(cells[index] ?? "") ? [index] : [],
  );
  if (numbered.length > 1)
    return { code: numbered.map((index) => `${header[index]} ${cells[index]}`).join(" "), columns: numbered };
  for (const [index, cell] of cells.slice(0, 3).entries()) {
    const name = header[index] ?? "";
    if (!cell || cell.length > MAX_CODE_LENGTH) continue;
    if (BLINK_COLUMN.test(name) && /^\d{1,2}(?:, ?\d{1,2})*$/.test(cell))
      return { code: cell.replace(/\d+/g, "$&x"), columns: [index] };
    const looksLikeCode = /^(?:[A-Z]{2,4}|\S{0,6}\s?\d\S*)$/.test(cell);
    if (looksLikeCode && CODE_COLUMN.test(name)) return { code: cell, columns: [index] };
    if (index === 0 && findFaultCodes(cell)[0]?.typed === cell) return { code: cell, columns: [index] };
  }
  return undefined;
}

/** The normal forms of the fault codes in a block. A bare number counts only in a column of codes. */
export function codesOf(block: Block): string[] {
  const text = blockText(block);
  const printed = /\d/.test(text) || BLINK_COLUMN.test(text) ? findFaultCodes(text) : [];
  const own = rowCode(block);
  return [...(own ? parseFaultCodes(own.code) : []), ...printed].map(({ normal }) => normal);
}
