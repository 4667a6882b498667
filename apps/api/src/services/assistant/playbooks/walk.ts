import type { Findings, StepAnswer } from "@ledger/shared";
import { checkIdsOf, CHECKS, lookUp, PARTS, type Playbook } from "./catalogue";
import type { Check, Fault, Fork } from "./schema";

const STEPS_AT_A_TIME = 3;

export type PlaybookAnswers = Readonly<Record<string, StepAnswer | undefined>>;

export interface PlaybookStep {
  /** The same check has the same id in every playbook. */
  id: string;
  key: string;
  done: Check["done"];
  /** The answer that finds a fault; `null` for a question that only chooses a branch. */
  faultOn: "yes" | "no" | null;
}

export interface PlaybookPart {
  key: string;
  /** What tasks and manuals call it, in lower case and all six languages. */
  words: string[];
}

export interface PlaybookOutcome {
  /** The check that found the fault; `null` when none did, and the cause lists what is left for a specialist. */
  stepId: string | null;
  causeKey: string;
  remedyKey: string;
  needsSpecialist: boolean;
  parts: PlaybookPart[];
  toolKeys: string[];
  urgency: Findings["urgency"];
}

/** Either some steps or an outcome, never both. `cautionKey` is to be said before the first steps. */
export interface PlaybookProgress {
  steps: PlaybookStep[];
  outcome: PlaybookOutcome | null;
  cautionKey: string | null;
}

function toStep(id: string): PlaybookStep {
  const { done, fault } = lookUp(CHECKS, id);
  return { id, key: `check.${id}`, done, faultOn: fault?.on ?? null };
}

function toPart(id: string): PlaybookPart {
  const { name, alsoCalled } = lookUp(PARTS, id);
  const words = [...Object.values(name), ...alsoCalled].map((word) => word.toLowerCase());
  return { key: `part.${id}`, words: [...new Set(words)] };
}

const toolKeys = (tools: string[]): string[] => tools.map((tool) => `tool.${tool}`);

const found = (stepId: string, fault: Fault): PlaybookOutcome => ({
  stepId,
  causeKey: `cause.${stepId}`,
  remedyKey: `advice.${fault.remedy}`,
  needsSpecialist: fault.remedy === "specialist",
  parts: fault.parts.map(toPart),
  toolKeys: toolKeys(fault.tools),
  urgency: fault.urgency,
});

const notFound = (playbook: Playbook): PlaybookOutcome => ({
  stepId: null,
  causeKey: `remaining.${playbook.id}`,
  remedyKey: "advice.specialist",
  needsSpecialist: true,
  parts: [],
  toolKeys: toolKeys(playbook.tools),
  urgency: playbook.urgency,
});

/** A crew that can't tell which way a fork goes is taken down both. */
const branchOf = (fork: Fork, answer: StepAnswer): string[] =>
  answer === "unknown" ? [...fork.yes, ...fork.no] : fork[answer];

/** The checks in order, as far as the first fork that is still open. */
function pathOf(playbook: Playbook, answers: PlaybookAnswers): string[] {
  const path: string[] = [];
  for (const step of playbook.steps) {
    if (typeof step === "string") {
      path.push(step);
      continue;
    }
    const answer = answers[step.ask];
    if (!answer) return [...path, step.ask];
    path.push(...branchOf(step, answer));
  }
  return path;
}

/** Where a playbook stands. To go on past a fault that proved not to be the cause, give its step as `unknown`. */
export function walkPlaybook(playbook: Playbook, answers: PlaybookAnswers): PlaybookProgress {
  const cautionKey = playbook.caution ? `advice.${playbook.caution}` : null;
  for (const id of checkIdsOf(playbook)) {
    const { fault } = lookUp(CHECKS, id);
    if (fault && answers[id] === fault.on) return { steps: [], outcome: found(id, fault), cautionKey };
  }
  const open = [...new Set(pathOf(playbook, answers))].filter((id) => !answers[id]);
  const steps = open.slice(0, STEPS_AT_A_TIME).map(toStep);
  return { steps, outcome: steps.length ? null : notFound(playbook), cautionKey };
}
