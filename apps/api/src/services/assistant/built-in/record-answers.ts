import type { AnsweredStep } from "@ledger/shared";
import type { Context } from "../context";
import { firstOfEach, leaders } from "../manual/lines";
import { clip } from "../manual/pages";
import { likeness } from "../manual/subject";
import { phraseOf } from "../phrases";
import { faultAnswerOf } from "../playbook-facts";
import { readStatedAnswers } from "../playbooks";
import { answerTo, type Progress, type Turn } from "../progress";
import { readAnswers } from "./read-answers";
import { verdictsIn } from "./read-message";
import { playbookOf } from "./walk";

const SAME_THING = 0.5;
/** Fewer words than this for each answer add nothing to it. */
const WORDS_OF_A_BARE_ANSWER = 3;

/** "The fuel filter is clean" answers the check about the fuel filter, whether or not it has been shown yet. */
function statedAnswers({ language }: Context, progress: Progress, text: string): AnsweredStep[] {
  const playbook = playbookOf(progress);
  const ofPlaybook = Object.entries(playbook ? readStatedAnswers(playbook, text) : {}).map(([stepId, answer]) => ({
    stepId,
    answer,
  }));
  const ofLeads = verdictsIn(text).flatMap(({ words, isFaulty }): AnsweredStep[] => {
    const scored = progress.leads
      .filter(({ kind }) => kind !== "general")
      .map(({ id, kind, text: check, cause }) => ({
        id,
        score: likeness(words, kind === "cause" ? cause.text : check.text, language),
      }));
    const [best, ...rivals] = leaders(scored, 1);
    return best && best.score > SAME_THING && !rivals.length
      ? [{ stepId: best.id, answer: isFaulty ? "yes" : "no" }]
      : [];
  });
  return [...ofPlaybook, ...ofLeads];
}

function record({ language }: Context, progress: Progress, { stepId, answer }: AnsweredStep, remark: string): void {
  const asked = progress.checks.find(({ id }) => id === stepId);
  const lead = progress.leads.find(({ id }) => id === stepId);
  if (asked) Object.assign(asked, { answer, remark: remark || asked.remark });
  else if (lead) progress.checks.push({ id: stepId, check: lead.text, answer, remark, source: lead.source });
  else
    progress.checks.push({
      id: stepId,
      check: phraseOf(`check.${stepId}`, language),
      answer,
      remark,
      source: { kind: "playbook" },
    });
}

export interface Recorded {
  answers: AnsweredStep[];
  /** The steps that the crew answered by describing what they saw. */
  stated: string[];
}

/** Writes a message's taps and words into the checks. A tap on a step that was never put is ignored. */
export function recordAnswers(
  context: Context,
  progress: Progress,
  { text, answers: taps }: Pick<Turn, "text" | "answers">,
): Recorded {
  const tapped = taps.filter(({ stepId }) => progress.checks.some(({ id }) => id === stepId));
  const shown = progress.shown.map((id) => ({
    id,
    faultOn: progress.leads.some((lead) => lead.id === id) ? ("yes" as const) : faultAnswerOf(id),
    isOpen: !answerTo(progress, id),
  }));
  const stated = statedAnswers(context, progress, text);
  const typed = taps.length ? [] : readAnswers(text, shown, context.language);
  const answers = firstOfEach([...tapped, ...stated, ...typed], ({ stepId }) => stepId);
  const saysMore = (text.match(/\p{L}+/gu)?.length ?? 0) > (tapped.length + typed.length) * WORDS_OF_A_BARE_ANSWER;
  const remarkedOn = stated.length ? stated : saysMore && !taps.length ? answers.slice(0, 1) : [];
  for (const answer of answers) {
    record(context, progress, answer, remarkedOn.some(({ stepId }) => stepId === answer.stepId) ? clip(text, 600) : "");
  }
  return { answers, stated: stated.map(({ stepId }) => stepId) };
}
