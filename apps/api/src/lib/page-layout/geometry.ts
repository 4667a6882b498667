/** `y` grows down the page. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Word extends Box {
  text: string;
  /** The height of its line. */
  size: number;
  bold: boolean;
}

export const widthOf = (box: Box): number => box.right - box.left;
export const heightOf = (box: Box): number => box.bottom - box.top;
export const middleX = (box: Box): number => (box.left + box.right) / 2;
export const middleY = (box: Box): number => (box.top + box.bottom) / 2;
export const overlapX = (a: Box, b: Box): number => Math.min(a.right, b.right) - Math.max(a.left, b.left);
export const overlapY = (a: Box, b: Box): number => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
export const onOneLine = (a: Box, b: Box): boolean => overlapY(a, b) > Math.min(heightOf(a), heightOf(b)) / 2;

export function grow(box: Box, by: Box): void {
  box.left = Math.min(box.left, by.left);
  box.top = Math.min(box.top, by.top);
  box.right = Math.max(box.right, by.right);
  box.bottom = Math.max(box.bottom, by.bottom);
}

/** Stands for a hyphen that only breaks a word at the end of a line. */
export const SOFT_HYPHEN = "\u00ad";

export const joinText = (pieces: { text: string }[]): string =>
  pieces
    .map(({ text }) => text)
    .join(" ")
    .replace(/(?<=\p{L})[\u00ad-] (?=\p{Ll}{2})(?!(?:and|or|und|oder|en|of) )/gu, "")
    .replace(/\u00ad /g, (_, at: number, text: string) => (/^\p{Ll}/u.test(text.slice(at + 2)) ? "- " : "-"));
