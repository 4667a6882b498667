import type { Equipment } from "@ledger/shared";
import type { Context } from "../context";
import { findPages, type ManualPage } from "../manual/pages";
import { subjectOf, type Subject } from "../manual/subject";
import type { Question } from "../manual/values";
import { itemsNamedIn, ownWordsOf } from "./items";
import { isAskingWord, readMessage, verdictsIn } from "./read-message";

/** The top pages for what the crew wrote. For the whole vessel, only the manuals of the items that it names, if any. */
export function pagesFor(
  context: Context,
  text: string,
  faultCode?: string,
  items: Equipment[] = itemsNamedIn(context, text),
): Promise<ManualPage[]> {
  const { manuals, session, language } = context;
  const meant = manuals.filter(
    ({ equipmentIds }) => !items.length || items.some(({ id }) => equipmentIds.includes(id)),
  );
  return findPages({ vesselId: session.vesselId, documentIds: meant.map(({ id }) => id), language }, text, faultCode);
}

/** What is asked about, leaving out the item's own name, which every page of its manual is about. */
export function subjectFor(
  context: Context,
  text: string,
  pages: ManualPage[],
  alsoIgnore?: (word: string) => boolean,
): Subject {
  const own = ownWordsOf(context, text);
  return subjectOf(
    text,
    context.language,
    pages,
    (word, terms) => own(word, terms) || isAskingWord(word) || !!alsoIgnore?.(word),
  );
}

const ASKING_TERMS = ["#part-number", "#spare", "#specification"];

/** Figures and units pick a variant later; what state a part is in does not say which part it is. */
const isAside = (word: string): boolean => /\d|^.$|^(?:volts?|vdc|vac|not)$/.test(word) || verdictsIn(word).length > 0;

export function questionFor(context: Context, text: string, pages: ManualPage[]): Question {
  const telling = (subject: Subject): Subject =>
    subject.filter(({ terms }) => !ASKING_TERMS.some((term) => terms.has(term)));
  return {
    text,
    model: context.item?.model ?? "",
    subject: telling(subjectFor(context, text, pages, isAside)),
    thing: telling(
      subjectFor(context, text, pages, (word) => isAside(word) || readMessage(word).quantities.length > 0),
    ),
    quantities: readMessage(text).quantities,
  };
}
