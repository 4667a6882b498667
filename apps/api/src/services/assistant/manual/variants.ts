/** The marks that tell one model from another: `L100V`, `24` (as in 24 V), `DK4`. */
export const marksOf = (text: string): string[] =>
  [...text.toLowerCase().matchAll(/\p{L}{0,12}\d+(?:[.,]\d+)?\p{L}{0,4}\+?/gu)].map(([mark]) =>
    mark.replace(/(?<=^\d+)v(?:[ad]c|olt)?$/, ""),
  );

/** `l100` names `l100v`, and `24` names `halo24`; `12` does not name `120`. */
function isSameMark(said: string, printed: string): boolean {
  const [number, other] = [said, printed].map((mark) => /[\d.,]+/.exec(mark)?.[0]);
  return number === other && (printed.includes(said) || (said.includes(printed) && /^\d/.test(printed)));
}

export const namesVariant = (marks: string[], label: string): boolean =>
  marksOf(label).some((printed) => marks.some((said) => isSameMark(said, printed)));

/**
 * Of some alternatives, those that the question identifies, or failing that the ledger. A mark that every one of
 * them bears identifies nothing.
 */
export function identified<Variant>(
  variants: Variant[],
  labelOf: (variant: Variant) => string,
  ...sources: string[]
): Variant[] {
  for (const source of sources) {
    const telling = marksOf(source).filter(
      (mark) => !variants.every((variant) => namesVariant([mark], labelOf(variant))),
    );
    const named = variants.filter((variant) => namesVariant(telling, labelOf(variant)));
    if (named.length && named.length < variants.length) return named;
  }
  return variants;
}
