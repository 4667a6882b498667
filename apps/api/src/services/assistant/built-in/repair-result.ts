import type { Context } from "../context";
import type { Progress, Turn } from "../progress";
import { CHOICE } from "./choices";
import { readAnswers } from "./read-answers";
import { readMessage } from "./read-message";

const IS_IT_GONE = [{ id: "", faultOn: "no", isOpen: true } as const];
const WORDS_IN_A_BARE_ANSWER = 4;

/** Takes in the crew's word on whether a repair worked; `null` if the message gives none. */
export function takeInResult(
  { language }: Context,
  progress: Progress,
  { text, choice, answers }: Turn,
): "cured" | "persists" | null {
  const { conclusion, checks } = progress;
  const reading = readMessage(text);
  if (reading.asks || !progress.symptom || answers.length) return null;
  const wasAsked =
    conclusion !== null && !conclusion.needsSpecialist && text.split(/\s+/).length <= WORDS_IN_A_BARE_ANSWER;
  const answer = wasAsked ? readAnswers(text, IS_IT_GONE, language)[0]?.answer : undefined;
  if (choice ? choice === CHOICE.cured : answer === "yes" || (reading.cured && (conclusion || !reading.finding))) {
    if (conclusion && conclusion.certainty !== "not_found") conclusion.certainty = "confirmed";
    return "cured";
  }
  if (!conclusion || !(choice ? choice === CHOICE.notCured : answer === "no" || reading.persists)) return null;
  // One sentence of the crew's can answer both the manual's check and the playbook's for the same fault.
  const remark = checks.find(({ id }) => id === conclusion.stepId)?.remark;
  const alike = checks
    .filter((check) => remark && check.remark === remark && check.answer === "yes")
    .map(({ id }) => id);
  progress.ruledOut.push(...(conclusion.stepId ? [conclusion.stepId] : []), ...alike);
  progress.conclusion = null;
  return "persists";
}
