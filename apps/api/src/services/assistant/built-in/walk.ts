import type { Phrase, ReplyBlock, Source, StepAnswer, StepMode } from "@ledger/shared";
import type { Context } from "../context";
import { likeness } from "../manual/subject";
import { phraseOf, sayPhrase } from "../phrases";
import { findPlaybook, walkPlaybook, type Playbook, type PlaybookProgress } from "../playbooks";
import { answerTo, type Conclusion, type Lead, type Progress } from "../progress";
import { CHOICE } from "./choices";
import { fromLead, fromPlaybook, nothingFound } from "./conclusions";

const STEPS_AT_A_TIME = 3;
/** A playbook's check that says this much of a manual's is the same check. */
const SAME_CHECK = 0.66;

/** What can only be seen, heard or measured with the unit on. Anything else is done isolated. */
const WHILE_RUNNING =
  /volt|spannung|tensi[oó]n|tensão|\bled\b|light|display|menu|setting|software|firmware|restart|power cycle|reset|switch|turn (?:on|off)|\bload|press|select|listen|rpm|frequen|thermostat|range|stby|standby/i;
const HANDS_ON = /replac|remov|clean|tighten|fuse|wiring|\bcable|connect|terminal|dismantl|disassembl/i;

export interface Step {
  id: string;
  text: Phrase;
  question: string;
  mode: StepMode | null;
  source: Source;
}

export const playbookOf = ({ playbookId }: Progress): Playbook | null => (playbookId ? findPlaybook(playbookId) : null);

export function modeOf(text: string): StepMode {
  return WHILE_RUNNING.test(text) && !HANDS_ON.test(text) ? "running" : "isolated";
}

function leadStep({ t, language }: Context, { id, kind, text, source }: Lead): Step {
  const question = kind === "general" || kind === "model" ? "" : t(`assistant.ask.${kind}`);
  const mode = kind === "general" || kind === "task" || kind === "earlier" ? "isolated" : modeOf(text.text);
  return { id, text: sayPhrase(text, language), question, mode, source };
}

/** Where the playbook stands, passing over faults that were ruled out and checks that the manual has had made already. */
export function playbookProgress(
  { language }: Context,
  progress: Progress,
  more: Record<string, StepAnswer> = {},
): PlaybookProgress | null {
  const playbook = playbookOf(progress);
  if (!playbook) return null;
  const answers: Record<string, StepAnswer | undefined> = {};
  for (const { id, answer } of progress.checks)
    answers[id] = progress.ruledOut.includes(id) ? "unknown" : (answer ?? undefined);
  const made = progress.leads.filter(
    ({ id, kind }) => kind !== "general" && kind !== "earlier" && answerTo(progress, id),
  );
  const madeWords = made.map(({ kind, cause, text, source }) =>
    source.kind === "task" ? source.title : kind === "cause" ? cause.text : text.text,
  );
  for (;;) {
    const walk = walkPlaybook(playbook, { ...answers, ...more });
    const repeat = walk.steps.find(({ id, key, faultOn }) => {
      const said = [key, `cause.${id}`].map((one) => phraseOf(one, language).text).join(" ");
      return faultOn && madeWords.some((words) => likeness(words, said, language) >= SAME_CHECK);
    });
    if (!repeat) return walk;
    answers[repeat.id] = "unknown";
  }
}

export const openLeads = (progress: Progress): Lead[] =>
  progress.leads.filter(({ id, forSpecialist }) => !forSpecialist && !answerTo(progress, id));

/** The next few checks, or the conclusion that the answers so far lead to. */
export async function nextMove(context: Context, progress: Progress): Promise<Step[] | Conclusion> {
  const walk = playbookProgress(context, progress);
  if (walk?.outcome?.stepId) return fromPlaybook(context, progress, walk.outcome);
  const { leads, ruledOut } = progress;
  const found = leads.find(({ id }) => answerTo(progress, id) === "yes" && !ruledOut.includes(id));
  if (found) return fromLead(context, progress, found);

  const [dealersOnly, ...others] = leads.filter(({ source }) => source.kind === "manual");
  if (dealersOnly?.forSpecialist && !others.length && !ruledOut.includes(dealersOnly.id))
    return fromLead(context, progress, dealersOnly);

  const open = openLeads(progress).map((lead) => leadStep(context, lead));
  const ofPlaybook = (walk?.steps ?? []).map(({ id, key, done }): Step => ({
    id,
    text: phraseOf(key, context.language),
    question: "",
    mode: done,
    source: { kind: "playbook" },
  }));
  const fresh = ofPlaybook.filter(
    ({ text }) =>
      !open.some(
        ({ source }) => source.kind === "task" && likeness(source.title, text.text, context.language) >= SAME_CHECK,
      ),
  );
  const steps = open.some(({ source }) => source.kind === "manual")
    ? open
    : [...open, ...fresh].sort((a, b) => Number(a.id.startsWith("general.")) - Number(b.id.startsWith("general.")));
  if (steps.length) return steps.slice(0, STEPS_AT_A_TIME);
  const manualHasMore = leads.some(({ forSpecialist, kind }) => forSpecialist && kind === "cause");
  if (!walk?.outcome) return nothingFound(context, progress);
  const conclusion = await fromPlaybook(context, progress, walk.outcome);
  return manualHasMore
    ? { ...nothingFound(context, progress), urgency: conclusion.urgency, tools: conclusion.tools }
    : conclusion;
}

/** Numbers a step after those already shown, and notes that it was put to the crew. */
export function showStep(progress: Progress, { id, text, question, mode, source }: Step): ReplyBlock {
  if (!progress.checks.some((check) => check.id === id))
    progress.checks.push({ id, check: text, answer: null, remark: "", source });
  return { kind: "step", id, number: progress.shown.push(id), text: text.text, question, mode, source };
}

export function showConclusion({ t }: Context, conclusion: Conclusion): ReplyBlock[] {
  const { cause, certainty, needsSpecialist, parts, tools, remedy, source } = conclusion;
  const blocks: ReplyBlock[] = [
    { kind: "outcome", text: cause.text, certainty, needsSpecialist, parts, tools, source },
  ];
  if (remedy) {
    blocks.push(
      source.kind === "manual"
        ? { kind: "quote", label: t("assistant.label.remedy"), text: remedy, source }
        : { kind: "note", text: remedy, source },
    );
  }
  if (needsSpecialist) return blocks;
  const options = [
    { id: CHOICE.cured, label: t("assistant.option.cured") },
    { id: CHOICE.notCured, label: t("assistant.option.notCured") },
  ];
  return [...blocks, { kind: "question", text: t("assistant.ask.cured"), options }];
}
