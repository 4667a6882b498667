import type { Grounding, ReplyBlock } from "@ledger/shared";
import type { Context } from "../context";
import type { ManualPage } from "../manual/pages";
import { phraseOf } from "../phrases";
import { findPlaybook, walkPlaybook } from "../playbooks";
import type { Progress, Turn } from "../progress";
import { citationsOf } from "../reply-text";
import { CHOICE, chosen } from "./choices";
import { codesIn } from "./codes";
import { distinctParts, fromFinding } from "./conclusions";
import { pagesFor } from "./consult";
import { examine, faultTopics, playbookFor, whichFault, whichItem } from "./examine";
import { groundingOf, manualNotices } from "./grounding";
import { itemsNamedIn } from "./items";
import { lookUpAnswer, lookUpPart, typedParts, type Lookup } from "./questions";
import { readMessage, type Reading } from "./read-message";
import { recordAnswers, type Recorded } from "./record-answers";
import { nextMove, playbookOf, showConclusion, showStep } from "./walk";

const WORDS_IN_A_NAME = 8;

/** What a message has brought to light, before anything is proposed. */
export interface Understanding extends Recorded {
  /** Notices, code meanings and quotations. */
  blocks: ReplyBlock[];
  grounding: Grounding;
  /** The top chunks of the manuals. */
  pages: ManualPage[];
  /** Whether checks or a conclusion are to follow. After a plain question, none do. */
  goesOn: boolean;
  /** A question that has to be answered first. */
  question: ReplyBlock | null;
}

interface Findings {
  blocks: ReplyBlock[];
  pages: ManualPage[];
  goesOn: boolean;
  isUnanswered?: boolean;
  question?: ReplyBlock;
}

/** The answer to a message that asks for something rather than reports a fault; `null` if it reports one. */
function lookUp(
  context: Context,
  progress: Progress,
  text: string,
  reading: Reading,
  pages: ManualPage[],
): Lookup | null {
  const { wantsPart, asks, quantities, soundsLikeTrouble } = reading;
  const isTrouble = soundsLikeTrouble || playbookFor(context, text) !== null;
  if (wantsPart) return lookUpPart(context, text, pages);
  if (reading.needsSomething && !(asks && quantities.length)) {
    const listed = lookUpPart(context, text, pages);
    if (listed.parts.length || !(asks || isTrouble || quantities.length)) return listed;
  }
  if (asks && (quantities.length || !isTrouble || progress.symptom)) return lookUpAnswer(context, text, pages);
  if (isTrouble || progress.symptom) return null;
  if (quantities.length && !faultTopics(context, text, pages, null).length) return lookUpAnswer(context, text, pages);
  // A part's bare name asks for it.
  const isShort = text.split(/\s+/).length <= WORDS_IN_A_NAME;
  const listed = lookUpPart(
    context,
    text,
    pages,
    isShort && !faultTopics(context, text, pages, null).length ? "loosely" : "exactly",
  );
  return listed.parts.length ? listed : quantities.length ? lookUpAnswer(context, text, pages) : null;
}

async function takeInWords(
  context: Context,
  progress: Progress,
  text: string,
  hasAnswered: boolean,
): Promise<Findings> {
  const reading = readMessage(text);
  const field = progress.codes.length ? "" : (context.session.faultCode ?? "");
  const codes = codesIn(context, field, text).filter(({ typed }) => !progress.codes.some(({ code }) => code === typed));
  const named = typedParts(context, text, [field, ...codes.map(({ typed }) => typed)].join(" "));
  if (reading.wantsPart || reading.namesComponent) progress.parts = distinctParts([...progress.parts, ...named]);
  if (hasAnswered && !codes.length && !reading.asks && !reading.wantsPart)
    return { blocks: [], pages: [], goesOn: true };

  const candidates = itemsNamedIn(context, text);
  const item = candidates.length === 1 ? candidates[0] : undefined;
  const pages = await pagesFor(context, text, codes.map(({ typed }) => typed).join(", "), candidates);
  const lookup = codes.length ? null : lookUp(context, progress, text, reading, pages);
  if (lookup) {
    progress.question = text;
    progress.parts = distinctParts([...progress.parts, ...lookup.parts]);
    return { blocks: lookup.blocks, pages, goesOn: hasAnswered, isUnanswered: !lookup.blocks.length };
  }
  const { blocks, hasUnknownCode } = examine(context, progress, { text, codes, item, pages });
  const question = codes.length && !item && context.items.length ? whichItem(context, candidates, codes) : undefined;
  return { blocks, pages, goesOn: true, isUnanswered: hasUnknownCode, question };
}

/** The crew's word on whether the repair worked. */
function takeInResult({ t }: Context, progress: Progress, { text, choice }: Turn): Findings | null {
  const { conclusion } = progress;
  const reading = readMessage(text);
  if (reading.asks || !progress.symptom) return null;
  const [isYes, isNo] = [/^(?:yes|s[iíì]m?|oui|ja)\W*$/i, /^(?:non?|nein|n[aã]o)\W*$/i].map(
    (word) => !!conclusion && word.test(text),
  );
  if (choice === CHOICE.cured || (!choice && (isYes || (reading.cured && (conclusion || !reading.finding))))) {
    if (conclusion && conclusion.certainty !== "not_found") conclusion.certainty = "confirmed";
    return { blocks: [{ kind: "note", text: t("assistant.note.cured"), source: null }], pages: [], goesOn: false };
  }
  if (!conclusion || !(choice === CHOICE.notCured || isNo || reading.persists)) return null;
  if (conclusion.stepId) progress.ruledOut.push(conclusion.stepId);
  progress.conclusion = null;
  return { blocks: [], pages: [], goesOn: true };
}

/** The words that a message stands for: an option stands for what it chose. */
function wordsOf(context: Context, progress: Progress, { text, choice, answers }: Turn): string {
  const variant = chosen(choice, CHOICE.variant);
  const playbook = findPlaybook(chosen(choice, CHOICE.playbook) ?? "");
  if (variant) return `${progress.question} ${variant}`;
  if (playbook) {
    Object.assign(progress, { playbookId: playbook.id, conclusion: null });
    return playbook.title[context.language];
  }
  if (chosen(choice, CHOICE.item)) {
    const { symptom } = progress;
    Object.assign(progress, { symptom: "", codes: [], leads: [], playbookId: null });
    return symptom;
  }
  return answers.length && !/\p{L}{2}.*\?/u.test(text) ? "" : text;
}

/** Reads a message into `progress`, and looks up what it asks or reports. Both engines start here. */
export async function understand(context: Context, progress: Progress, turn: Turn): Promise<Understanding> {
  const isFirst = !progress.symptom && !progress.question;
  const result = takeInResult(context, progress, turn);
  const text = result ? "" : wordsOf(context, progress, turn);
  const early = result || turn.choice ? { answers: [], stated: [] } : recordAnswers(context, progress, turn);
  const cautionWas = playbookOf(progress)?.caution;
  const found =
    result ??
    (text
      ? await takeInWords(context, progress, text, early.answers.length > 0)
      : { blocks: [], pages: [], goesOn: true });
  // Only now is it known which checks the first words of a fault may have answered already.
  const recorded =
    early.answers.length || !text || !found.goesOn
      ? early
      : recordAnswers(context, { ...progress, shown: [] }, { text, answers: [] });

  const { finding } = readMessage(text);
  if (recorded.answers.length && progress.conclusion?.source.kind !== "user") progress.conclusion = null;
  const isExplained = finding && recorded.stated.length > 0;
  if (finding && !isExplained) progress.conclusion = await fromFinding(context, progress, finding);

  const playbook = playbookOf(progress);
  const cautionKey = playbook && playbook.caution !== cautionWas ? walkPlaybook(playbook, {}).cautionKey : null;
  const caution: ReplyBlock[] = cautionKey
    ? [{ kind: "note", text: phraseOf(cautionKey, context.language).text, source: { kind: "playbook" } }]
    : [];
  const usesManual =
    citationsOf(found.blocks).length > 0 ||
    (found.goesOn && progress.leads.some(({ source }) => source.kind === "manual")) ||
    (!text && progress.citations.length > 0);
  const grounding = groundingOf(context, usesManual && !found.isUnanswered);
  const notices = manualNotices(context, grounding, {
    isFirst,
    hasSearched: isFirst || !found.goesOn || !!found.isUnanswered,
    isAnswered: found.goesOn || found.blocks.length > 0,
  });
  const asksNothing = !!result && !found.goesOn;
  return {
    ...recorded,
    blocks: [...(asksNothing ? [] : notices), ...found.blocks, ...caution],
    grounding,
    pages: found.pages,
    goesOn: found.goesOn,
    question: found.question ?? null,
  };
}

/** The built-in engine's next checks or conclusion. */
export async function propose(
  context: Context,
  progress: Progress,
  { stated, question }: Understanding,
): Promise<ReplyBlock[]> {
  const move = progress.conclusion ?? (await nextMove(context, progress));
  if (!Array.isArray(move)) {
    if (move.stepId && stated.includes(move.stepId)) move.certainty = "confirmed";
    progress.conclusion = move;
    const isAtALoss = move.certainty === "not_found" && !progress.playbookId;
    return [...showConclusion(context, move), ...(isAtALoss ? [whichFault(context, progress.symptom)] : [])];
  }
  const steps = move.map((step) => showStep(progress, step));
  const isVague = move.some(({ id }) => id.startsWith("general."));
  return [...steps, ...(question ? [question] : isVague ? [whichFault(context, progress.symptom)] : [])];
}
