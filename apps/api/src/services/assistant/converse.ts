import {
  detectEmergencies,
  equipmentLabel,
  sayEmergency,
  saySafety,
  type AnsweredStep,
  type ChatMessage,
  type Grounding,
  type Language,
  type ReplyBlock,
} from "@ledger/shared";
import { db, type Rows } from "../../lib/database";
import { hasModel } from "../../lib/model-client";
import { propose, understand } from "./built-in";
import { playbookFor } from "./built-in/examine";
import { groundingOf } from "./built-in/grounding";
import { focusedOn } from "./built-in/items";
import { playbookOf } from "./built-in/walk";
import { loadContext, type Context } from "./context";
import { modelReply } from "./model";
import { noProgress, type Progress, type Turn } from "./progress";
import { citationsOf, distinctCitations } from "./reply-text";

export interface FinishedReply {
  blocks: ReplyBlock[];
  grounding: Grounding;
  engine: NonNullable<ChatMessage["engine"]>;
  progress: Progress;
  /** The steps that the user's message answered. */
  answers: AnsweredStep[];
}

type Ending = Pick<FinishedReply, "grounding" | "engine" | "answers">;

/** Where the last reply left a chat; `null` before the first. */
export async function loadProgress(sessionId: string): Promise<Progress | null> {
  const last = await db().chatMessage.findFirst({
    where: { sessionId, role: "assistant" },
    orderBy: { position: "desc" },
    select: { progress: true },
  });
  return (last?.progress as Progress | undefined) ?? null;
}

function safetyBlock(context: Context, progress: Progress, text: string): ReplyBlock {
  const playbook = playbookOf(progress) ?? playbookFor(context, text);
  return { kind: "safety", text: saySafety(context.item?.category ?? null, context.t, playbook?.hazards) };
}

/** An emergency stops the diagnosis. Only what the manual itself says of these signs follows it. */
async function* interrupt(context: Context, progress: Progress, turn: Turn): AsyncGenerator<ReplyBlock, Ending> {
  const aside = noProgress();
  await understand(context, aside, turn);
  const quoted = aside.leads
    .filter(({ kind }) => kind === "cause")
    .slice(0, 1)
    .map(({ text, source }): ReplyBlock => ({
      kind: "quote",
      label: context.t("assistant.label.related"),
      text: text.text,
      source,
    }));
  yield* quoted;
  progress.interrupted = turn.text;
  return { grounding: groundingOf(context, quoted.length > 0), engine: "built_in", answers: [] };
}

async function* respond(
  context: Context,
  progress: Progress,
  turn: Turn,
  message: Rows.ChatMessage,
  signal: AbortSignal,
): AsyncGenerator<ReplyBlock, Ending> {
  const understanding = await understand(context, progress, turn);
  const { grounding, answers, goesOn } = understanding;
  yield* understanding.blocks;
  if (goesOn) progress.shown = [];
  const isByModel = hasModel() && (yield* modelReply(context, progress, understanding, message, signal));
  // A model that only talks leaves the crew with nothing to check.
  const leadsNowhere = !progress.shown.length && !progress.conclusion;
  if (goesOn && (!isByModel || leadsNowhere)) yield* await propose(context, progress, understanding);
  return { grounding, engine: isByModel ? "model" : "built_in", answers };
}

/** Yields a reply block by block: any emergency, the safety line, then an engine's answer. */
export async function* converse(
  session: Rows.DiagnosticSession,
  message: Rows.ChatMessage,
  language: Language,
  signal: AbortSignal,
): AsyncGenerator<ReplyBlock, FinishedReply> {
  const [whole, before] = await Promise.all([loadContext(session, language), loadProgress(session.id)]);
  const progress = before ?? noProgress();
  const { choice, notEmergency } = message;
  const said = [...new Set([before ? progress.interrupted : session.symptom, notEmergency ? "" : message.text])]
    .filter(Boolean)
    .join("\n");
  const turn: Turn = { text: said || message.text, answers: message.answers as AnsweredStep[], choice };
  const emergencies = notEmergency ? [] : detectEmergencies(before ? message.text : said);
  progress.interrupted = "";
  const context = focusedOn(whole, progress.symptom, turn.text);

  const blocks: ReplyBlock[] = emergencies.map((emergency) => {
    const { title, action, call } = sayEmergency(emergency, context.t);
    return { kind: "emergency", emergency, text: `${title}. ${action} ${call}` };
  });
  blocks.push(safetyBlock(context, progress, turn.text));
  if (context !== whole && context.item && !before && !emergencies.length) {
    blocks.push({
      kind: "notice",
      text: context.t("assistant.notice.aboutItem", { item: equipmentLabel(context.item) }),
    });
  }
  yield* blocks;

  const rest = emergencies.length
    ? interrupt(context, progress, turn)
    : respond(context, progress, turn, message, signal);
  let next = await rest.next();
  for (; !next.done; next = await rest.next()) {
    blocks.push(next.value);
    yield next.value;
  }
  progress.citations = distinctCitations([...progress.citations, ...citationsOf(blocks)]);
  return { ...next.value, blocks, progress };
}
