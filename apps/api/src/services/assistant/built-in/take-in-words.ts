import type { ReplyBlock } from "@ledger/shared";
import type { Context } from "../context";
import type { ManualPage } from "../manual/pages";
import type { Progress } from "../progress";
import { codesIn } from "./codes";
import { distinctParts } from "./conclusions";
import { pagesFor } from "./consult";
import { examine, faultTopics, playbookFor, whichItem } from "./examine";
import { itemsNamedIn } from "./items";
import { lookUpAnswer, lookUpPart, typedParts, type Lookup } from "./questions";
import { readMessage, type Reading } from "./read-message";

const WORDS_IN_A_NAME = 8;

/** What a message's words led to. */
export interface Heard {
  blocks: ReplyBlock[];
  pages: ManualPage[];
  /** Whether checks or a conclusion are to follow. After a plain question, none do. */
  goesOn: boolean;
  /** It asked for something, or gave a code, that neither the ledger nor a manual holds. */
  isUnanswered?: boolean;
  /** What the crew has to say before more can be found. */
  question?: ReplyBlock;
}

export const NOTHING_NEW: Heard = { blocks: [], pages: [], goesOn: true };

/** The answer to a message that asks for something; `null` if it reports a fault instead. */
function lookUp(
  context: Context,
  { symptom }: Progress,
  text: string,
  reading: Reading,
  pages: ManualPage[],
): Lookup | null {
  const { wantsPart, needsSomething, asks, quantities, soundsLikeTrouble } = reading;
  const isTrouble = soundsLikeTrouble || playbookFor(context, text) !== null;
  if (wantsPart) return lookUpPart(context, text, pages);
  if (needsSomething && !(asks && quantities.length)) {
    const listed = lookUpPart(context, text, pages);
    if (listed.parts.length || !(asks || isTrouble || quantities.length)) return listed;
  }
  if (asks && (quantities.length || !isTrouble || symptom)) return lookUpAnswer(context, text, pages);
  if (isTrouble) return null;
  const isKnownFault = faultTopics(context, text, pages, null).length > 0;
  if (quantities.length && (symptom || !isKnownFault)) return lookUpAnswer(context, text, pages);
  // A part's bare name asks for it.
  const isBareName = text.split(/\s+/).length <= WORDS_IN_A_NAME && !isKnownFault;
  const listed = lookUpPart(context, text, pages, isBareName ? "loosely" : "exactly");
  return listed.parts.length ? listed : quantities.length ? lookUpAnswer(context, text, pages) : null;
}

/** Looks up what a message asks, or examines the fault that it reports. */
export async function takeInWords(
  context: Context,
  progress: Progress,
  text: string,
  hasAnswered: boolean,
): Promise<Heard> {
  const { t, session, items } = context;
  const reading = readMessage(text);
  const field = progress.codes.length ? "" : (session.faultCode ?? "");
  const codes = codesIn(context, field, text).filter(({ typed }) => !progress.codes.some(({ code }) => code === typed));
  const typedCodes = codes.map(({ typed }) => typed).join(", ");
  const named =
    reading.wantsPart || reading.namesComponent ? typedParts(context, text, `${session.faultCode} ${typedCodes}`) : [];
  progress.parts = distinctParts([...progress.parts, ...named]);

  const isUnderWay = progress.symptom !== "";
  const isRequest =
    reading.asks ||
    reading.wantsPart ||
    (!hasAnswered && (reading.needsSomething || (reading.quantities.length > 0 && !/\d/.test(text))));
  if (isUnderWay && !codes.length && !isRequest) {
    if (hasAnswered || reading.finding || named.length) return NOTHING_NEW;
    if (!reading.soundsLikeTrouble && !playbookFor(context, text)) {
      return {
        ...NOTHING_NEW,
        blocks: progress.conclusion ? [] : [{ kind: "notice", text: t("assistant.notice.notUnderstood") }],
      };
    }
  }

  const candidates = itemsNamedIn(context, text);
  const pages = await pagesFor(context, text, typedCodes, candidates);
  const lookup = codes.length ? null : lookUp(context, progress, text, reading, pages);
  if (lookup) {
    progress.question = text;
    progress.parts = distinctParts([...progress.parts, ...(named.length ? [] : lookup.parts)]);
    return { blocks: lookup.blocks, pages, goesOn: hasAnswered, isUnanswered: !lookup.blocks.length };
  }
  const item = candidates.length === 1 ? candidates[0] : undefined;
  // Until it is known whose fault this is, any manual's rows would be another machine's.
  const { blocks, hasUnknownCode, question } = examine(context, progress, {
    text,
    codes,
    item,
    pages: candidates.length ? pages : [],
  });
  const needsItem = !item && items.length > 0 && (codes.length > 0 || (!progress.playbookId && !blocks.length));
  return {
    blocks: isUnderWay && !blocks.length ? [{ kind: "note", text: t("assistant.note.noted"), source: null }] : blocks,
    pages,
    goesOn: true,
    isUnanswered: hasUnknownCode,
    question: needsItem ? whichItem(context, candidates, codes) : question,
  };
}
