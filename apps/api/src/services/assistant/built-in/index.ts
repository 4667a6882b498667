import type { Grounding, ReplyBlock } from "@ledger/shared";
import type { Context } from "../context";
import { phraseOf } from "../phrases";
import { findPlaybook, walkPlaybook } from "../playbooks";
import type { Progress, Turn } from "../progress";
import { citationsOf } from "../reply-text";
import { CHOICE, chosen } from "./choices";
import { fromFinding } from "./conclusions";
import { whichFault } from "./examine";
import { groundingOf, manualNotices } from "./grounding";
import { readMessage } from "./read-message";
import { recordAnswers, type Recorded } from "./record-answers";
import { takeInResult } from "./repair-result";
import { NOTHING_NEW, takeInWords, type Heard } from "./take-in-words";
import { nextMove, playbookOf, showConclusion, showStep } from "./walk";

/** What a message has brought to light, before anything is proposed. */
export type Understanding = Recorded & Heard & { grounding: Grounding };

const NO_ANSWERS: Recorded = { answers: [], stated: [] };

/** The words that a message stands for: an option stands for what it chose, and a tap for none. */
function wordsOf({ language }: Context, progress: Progress, { text, choice, answers }: Turn): string {
  const variant = chosen(choice, CHOICE.variant);
  const playbook = findPlaybook(chosen(choice, CHOICE.playbook) ?? "");
  if (variant) return `${progress.question} ${variant}`;
  if (playbook) {
    Object.assign(progress, { playbookId: playbook.id, conclusion: null });
    return playbook.title[language];
  }
  if (chosen(choice, CHOICE.topic)) {
    Object.assign(progress, { symptom: "", leads: [], conclusion: null });
    return text;
  }
  if (chosen(choice, CHOICE.item)) {
    const { symptom } = progress;
    Object.assign(progress, { symptom: "", codes: [], leads: [], playbookId: null, conclusion: null });
    return symptom;
  }
  return answers.length && !text.includes("?") ? "" : text;
}

function newCaution({ language }: Context, progress: Progress, shown: string | undefined): ReplyBlock[] {
  const playbook = playbookOf(progress);
  const key = playbook && playbook.caution !== shown ? walkPlaybook(playbook, {}).cautionKey : null;
  return key ? [{ kind: "note", text: phraseOf(key, language).text, source: { kind: "playbook" } }] : [];
}

/** Reads a message into `progress`, and looks up what it asks or reports. Both engines start here. */
export async function understand(context: Context, progress: Progress, turn: Turn): Promise<Understanding> {
  const isFirst = !progress.symptom && !progress.question;
  const cautionShown = playbookOf(progress)?.caution;
  const result = takeInResult(context, progress, turn);
  if (result === "cured") {
    const blocks: ReplyBlock[] = [{ kind: "note", text: context.t("assistant.note.cured"), source: null }];
    return {
      ...NO_ANSWERS,
      blocks,
      pages: [],
      goesOn: false,
      grounding: groundingOf(context, progress.citations.length > 0),
    };
  }

  const text = result ? "" : wordsOf(context, progress, turn);
  const early = result || turn.choice ? NO_ANSWERS : recordAnswers(context, progress, turn);
  const heard = text ? await takeInWords(context, progress, text, early.answers.length > 0) : NOTHING_NEW;
  // Only now is it known which checks the first words about a fault have answered already.
  const recorded =
    early.answers.length || !heard.goesOn
      ? early
      : recordAnswers(context, { ...progress, shown: [] }, { text, answers: [] });

  const { finding } = readMessage(text);
  if (recorded.answers.length && progress.conclusion?.source.kind !== "user") progress.conclusion = null;
  if (finding && !recorded.stated.length) progress.conclusion = await fromFinding(context, progress, finding);

  const followsManual = heard.goesOn && progress.leads.some(({ source }) => source.kind === "manual");
  const grounding = groundingOf(
    context,
    !heard.isUnanswered && (followsManual || citationsOf(heard.blocks).length > 0),
  );
  const notices = manualNotices(context, grounding, {
    isFirst,
    hasSearched: isFirst || !heard.goesOn || heard.isUnanswered === true,
    isAnswered: heard.goesOn || heard.blocks.length > 0,
  });
  const blocks = [
    ...(heard.question && !context.item && grounding === "not_in_manual" ? [] : notices),
    ...heard.blocks,
    ...newCaution(context, progress, cautionShown),
  ];
  return { ...recorded, ...heard, blocks, grounding };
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
    const isAtALoss =
      move.certainty === "not_found" && !progress.playbookId && progress.leads.some(({ kind }) => kind === "general");
    return [...showConclusion(context, move), ...(isAtALoss ? [whichFault(context, progress.symptom)] : [])];
  }
  const steps = move.map((step) => showStep(progress, step));
  const isVague = !progress.playbookId && move.some(({ id }) => id.startsWith("general."));
  return [...steps, ...(question ? [question] : isVague ? [whichFault(context, progress.symptom)] : [])];
}
