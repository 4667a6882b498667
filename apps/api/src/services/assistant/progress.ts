import type { AnsweredStep, Findings, Part, Phrase, Source, StepAnswer } from "@ledger/shared";

/** A check that comes from the manual, the ledger or a model. A yes finds the fault. */
export interface Lead {
  id: string;
  /** `cause` names a fault to look for; `action` is something to try. */
  kind: "cause" | "action" | "task" | "earlier" | "general" | "model";
  text: Phrase;
  /** The fault, if the answer is yes. */
  cause: Phrase;
  remedy: string;
  /** The manual leaves it to a dealer, so it is never put to the crew. */
  forSpecialist: boolean;
  source: Source;
}

export interface Conclusion {
  /** The check that led to it. */
  stepId: string | null;
  cause: Phrase;
  certainty: Findings["certainty"];
  parts: Part[];
  tools: Phrase[];
  urgency: Findings["urgency"];
  remedy: string;
  needsSpecialist: boolean;
  source: Source;
}

/** Where a diagnosis stands. Each reply stores it, and the next goes on from there. */
export interface Progress {
  /** What the crew has said of the fault. Empty while the chat has only asked questions. */
  symptom: string;
  playbookId: string | null;
  codes: Findings["codes"];
  leads: Lead[];
  /** Every check that was put to the crew, or that their own words answered. */
  checks: Findings["checks"];
  /** The ids of the steps last shown, by their number. */
  shown: string[];
  /** Faults that were found and mended, and were not the cause. */
  ruledOut: string[];
  conclusion: Conclusion | null;
  /** Parts that the crew asked about or named. */
  parts: Part[];
  citations: Findings["citations"];
  /** The last question, to be asked again once the crew has said which model it is about. */
  question: string;
  /** Words that an emergency interrupted, to be taken up with the next message. */
  interrupted: string;
}

export const noProgress = (): Progress => ({
  symptom: "",
  playbookId: null,
  codes: [],
  leads: [],
  checks: [],
  shown: [],
  ruledOut: [],
  conclusion: null,
  parts: [],
  citations: [],
  question: "",
  interrupted: "",
});

/** What the user sent. */
export interface Turn {
  text: string;
  answers: AnsweredStep[];
  choice: string | null;
}

export const answerTo = ({ checks }: Progress, stepId: string): StepAnswer | null =>
  checks.find(({ id }) => id === stepId)?.answer ?? null;
