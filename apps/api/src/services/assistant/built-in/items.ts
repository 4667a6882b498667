import type { Equipment } from "@ledger/shared";
import { terms } from "../../search";
import type { Context } from "../context";
import { marksOf, namesVariant } from "../manual/variants";

const labelWords = (text: string): string[] => text.toLowerCase().match(/[\p{L}\p{N}]{3,}/gu) ?? [];

/** The chat's item; for the whole vessel, the items that a text names best by name, maker, model or system. */
export function itemsNamedIn({ item, items, language, t }: Context, text: string): Equipment[] {
  if (item) return [item];
  const [words, said] = [new Set(labelWords(text)), new Set(terms(text, language))];
  const counts = items.map(
    ({ name, maker, model, category }) =>
      2 * new Set(labelWords(`${name} ${maker} ${model}`).filter((word) => words.has(word))).size +
      Number(
        category !== "other" && terms(t(`equipment.categories.${category}`), language).some((term) => said.has(term)),
      ),
  );
  const most = Math.max(1, ...counts);
  return items.filter((_, index) => counts[index] === most);
}

/** What a crew calls an item of each system. Inside its own manual, such a word points at no page. */
const CALLED: Partial<Record<Equipment["category"], string>> = {
  propulsion: "engine",
  generator: "generator engine",
  navigation_radar: "radar",
  thruster: "bow thruster",
  watermaker: "watermaker",
  hvac_chiller: "refrigerator",
  plumbing: "toilet",
};

/** Picks out the words that only name the item. */
export function ownWordsOf(context: Context, text: string): (word: string, wordTerms: string[]) => boolean {
  const items = itemsNamedIn(context, text);
  const labels = items.map(({ name, maker, model }) => `${name} ${maker} ${model}`).join(" ");
  const words = new Set(labelWords(labels));
  const concepts = new Set(
    items.flatMap(({ category }) => terms(CALLED[category] ?? "", "en")).filter((term) => term.startsWith("#")),
  );
  const modelMarks = marksOf(text).filter((mark) => /^\p{L}/u.test(mark) && namesVariant([mark], labels));
  // A model is also read piece by piece: "L100V" as "l", "100" and "v".
  const pieces = new Set(modelMarks.flatMap((mark) => [mark, ...(mark.match(/\d+|\p{L}+/gu) ?? [])]));
  return (word, wordTerms) => {
    const said = wordTerms.filter((term) => term.startsWith("#"));
    return (
      words.has(word) ||
      pieces.has(word) ||
      (said.some((term) => concepts.has(term)) && !said.some((term) => term.includes("-") && !concepts.has(term)))
    );
  };
}

/** A chat about the whole vessel is about one item for as long as its words name just one. */
export function focusedOn(context: Context, ...texts: string[]): Context {
  const [item] = context.item
    ? []
    : (texts.map((text) => itemsNamedIn(context, text)).find(({ length }) => length === 1) ?? []);
  if (!item) return context;
  return {
    ...context,
    item,
    tasks: context.tasks.filter(({ equipmentId }) => equipmentId === item.id),
    manuals: context.manuals.filter(({ equipmentIds }) => equipmentIds.includes(item.id)),
  };
}
