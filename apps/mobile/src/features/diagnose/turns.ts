import {
  detectEmergencies,
  type AnsweredStep,
  type BlockOf,
  type ChatMessage,
  type DiagnosticSession,
  type ReplyBlock,
  type StepAnswer,
} from "@ledger/shared";
import type { MessageRequest } from "@/services/api/reply-stream";
import type { Outgoing } from "./chat-store";

/** A user's message with its reply, or with as much of it as has come. */
export interface Turn {
  id: string;
  /** Sends it again. */
  request: MessageRequest;
  photoKeys: string[];
  answers: AnsweredStep[];
  blocks: ReplyBlock[];
  grounding: ChatMessage["grounding"];
  state: "answered" | "waiting" | "unanswered";
  failure?: string;
  /** Whether the server has the user's message. */
  isStored: boolean;
  /** Another of the crew sent it, so only they can send it again. */
  isTheirs: boolean;
}

/** Until the server speaks, the device itself gives the emergency's text. */
function emergencyBlocks({ text, notEmergency }: MessageRequest): ReplyBlock[] {
  return notEmergency ? [] : detectEmergencies(text).map((emergency) => ({ kind: "emergency", emergency, text: "" }));
}

function toTurn(request: MessageRequest & { id: string }, outgoing?: Outgoing, storedReply?: ChatMessage): Turn {
  const reply = storedReply ?? outgoing?.reply;
  const arrived = reply?.blocks ?? outgoing?.blocks ?? [];
  return {
    id: request.id,
    request,
    photoKeys: [],
    answers: request.answers ?? [],
    blocks: arrived.length ? arrived : emergencyBlocks(request),
    grounding: reply?.grounding ?? null,
    state: reply ? "answered" : outgoing && !outgoing.failure ? "waiting" : "unanswered",
    failure: outgoing?.failure,
    isStored: arrived.length > 0,
    isTheirs: false,
  };
}

/** The first message is the symptom. It takes the chat's own id, so no retry from any device can send it twice. */
export const openingMessage = ({ id, symptom }: Pick<DiagnosticSession, "id" | "symptom">) => ({
  id,
  sessionId: id,
  text: symptom,
});

/** Lays what this device has sent over the chat's stored messages. */
export function toTurns(
  session: DiagnosticSession,
  messages: ChatMessage[],
  outbox: Outgoing[],
  userId?: string,
): Turn[] {
  const replies = new Map(messages.map((message) => [message.replyTo, message]));
  const stored = messages
    .filter(({ role }) => role === "user")
    .sort((a, b) => a.position - b.position)
    .map(({ id, sessionId, text, photoKeys, answers, createdBy }): Turn => {
      const outgoing = outbox.find(({ request }) => request.id === id);
      const turn = toTurn(outgoing?.request ?? { id, sessionId, text }, outgoing, replies.get(id));
      return { ...turn, photoKeys, answers, isStored: true, isTheirs: createdBy !== userId };
    });
  const unstored = outbox.filter(({ request }) => !stored.some(({ id }) => id === request.id));
  const turns = [...stored, ...unstored.map((outgoing) => toTurn(outgoing.request, outgoing))];
  return turns.length ? turns : [toTurn(openingMessage(session))];
}

/** The latest answer to each step. */
export const answersIn = (turns: Turn[]): Map<string, StepAnswer> =>
  new Map(turns.flatMap(({ answers }) => answers.map(({ stepId, answer }) => [stepId, answer] as const)));

/** A tap shows on its step's card, so it needs no bubble of its own. */
export const isTap = ({ answers, request }: Turn): boolean =>
  answers.length === 1 && /^\d+: \D{1,20}$/.test(request.text);

/** Whether an earlier reply gave the same safety text or notice. */
export function isRepeat(block: BlockOf<"safety" | "notice">, turns: Turn[]): boolean {
  const isSame = (other: ReplyBlock): boolean => other.kind === block.kind && other.text === block.text;
  return turns.find(({ blocks }) => blocks.some(isSame))?.blocks.includes(block) === false;
}

/**
 * Each turn's blocks as the chat shows them. A step stands only where it was last asked, a repeated safety text or
 * notice only on the latest reply, and an offer of manuals after the checks.
 */
export function blocksToShow(turns: Turn[]): ReplyBlock[][] {
  const lastAsked = new Map(
    turns.flatMap(({ blocks }) =>
      blocks.flatMap((block) => (block.kind === "step" ? [[block.id, block] as const] : [])),
    ),
  );
  return turns.map(({ blocks }, index) => [
    ...blocks.filter((block) => {
      if (block.kind === "step") return lastAsked.get(block.id) === block;
      if (block.kind === "safety" || block.kind === "notice")
        return index === turns.length - 1 || !isRepeat(block, turns);
      return block.kind !== "offer";
    }),
    ...blocks.filter(({ kind }) => kind === "offer"),
  ]);
}
