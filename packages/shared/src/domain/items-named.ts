/** Shorter models, such as "24", turn up in any text. */
const MIN_MODEL_LENGTH = 3;

const piecesOf = (text: string): string[] =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .match(/\p{L}+|\p{N}+/gu) ?? [];

/** The items whose model stands in a text, however either is spaced, dashed or cased. "SE10" is not in "SE100". */
export function itemsNamedIn<Item extends { model: string }>(text: string, items: readonly Item[]): Item[] {
  const spaced = ` ${piecesOf(text).join(" ")} `;
  return items.filter(({ model }) => {
    const pieces = piecesOf(model);
    const joined = pieces.join("");
    return joined.length >= MIN_MODEL_LENGTH && [pieces.join(" "), joined].some((form) => spaced.includes(` ${form} `));
  });
}
