import {
  detectEmergencies,
  translator,
  type AnsweredStep,
  type ChatMessage,
  type Language,
  type ReplyBlock,
  type ReplyEvent,
  type RouteInput,
  type Translate,
} from "@ledger/shared";
import type { Caller } from "../../access";
import { ApiError } from "../../lib/api-error";
import { db, lock, transaction, type Prisma, type Rows } from "../../lib/database";
import { spend } from "../allowance.service";
import { commit, Repeat } from "../commit.service";
import { requireEquipmentAboard } from "../ledger";
import { requirePhotosAboard } from "../vault";
import { chosenItemId } from "./built-in/choices";
import { converse, type FinishedReply } from "./converse";
import { dailyMessages } from "./message.service";
import { presentMessage } from "./present";
import { blockText, citationsOf } from "./reply-text";
import { requireSession } from "./session.service";

export interface AcceptedMessage {
  session: Rows.DiagnosticSession;
  message: Rows.ChatMessage;
  /** The reply, if this message was sent and answered before. */
  stored: Rows.ChatMessage | null;
  /** Takes the message off today's count. */
  refund: () => Promise<void>;
}

const nothingSpent = (): Promise<void> => Promise.resolve();

async function nextPosition(sessionId: string): Promise<number> {
  const { _max } = await db().chatMessage.aggregate({ where: { sessionId }, _max: { position: true } });
  return (_max.position ?? -1) + 1;
}

async function storeMessage(
  { userId }: Caller,
  { id: sessionId, vesselId, equipmentId }: Rows.DiagnosticSession,
  input: RouteInput<"sendMessage">,
): Promise<Rows.ChatMessage> {
  const photoKeys = [...new Set(input.photoKeys)];
  await requirePhotosAboard(vesselId, photoKeys);
  const itemId = equipmentId ? null : chosenItemId(input.choice);
  if (itemId) {
    await requireEquipmentAboard(vesselId, [itemId]);
    await db().diagnosticSession.update({ where: { id: sessionId }, data: { equipmentId: itemId } });
  }
  return db().chatMessage.create({
    data: {
      id: input.id ?? undefined,
      vesselId,
      sessionId,
      position: await nextPosition(sessionId),
      role: "user",
      text: input.text,
      photoKeys,
      answers: input.answers ?? [],
      choice: input.choice,
      notEmergency: input.notEmergency ?? false,
      createdBy: userId,
      createdAt: new Date(),
    },
  });
}

async function admit(caller: Caller, input: RouteInput<"sendMessage">): Promise<AcceptedMessage> {
  const session = await requireSession(caller, input.sessionId, "diagnose");
  const where = { sessionId: session.id, createdBy: caller.userId };
  const sent = input.id ? await db().chatMessage.findUnique({ where: { ...where, id: input.id } }) : null;
  const stored = sent && (await db().chatMessage.findUnique({ where: { replyTo: sent.id } }));
  if (sent && stored) return { session, message: sent, stored, refund: nothingSpent };
  if (session.status === "resolved" || session.status === "closed") {
    throw new ApiError(409, "wrong_state", "assistant.errors.chatEnded");
  }
  const message = sent ?? (await storeMessage(caller, session, input));
  const isEmergency = !message.notEmergency && detectEmergencies(message.text).length > 0;
  return {
    session: { ...session, equipmentId: session.equipmentId ?? chosenItemId(message.choice) },
    message,
    stored: null,
    refund: isEmergency ? nothingSpent : await spend(dailyMessages, caller.userId),
  };
}

/** Stores the user's message and counts it, or refuses before any stream has begun. */
export async function acceptMessage(caller: Caller, input: RouteInput<"sendMessage">): Promise<AcceptedMessage> {
  let accepted: AcceptedMessage | undefined;
  const messageId = await commit(caller, async () => {
    accepted = await admit(caller, input);
    return accepted.message.id;
  }).catch((error: unknown) => {
    if (error instanceof Repeat) return error.reply as string;
    throw error;
  });
  return accepted ?? transaction(() => admit(caller, { ...input, id: messageId }));
}

const deltaText = (block: ReplyBlock, index: number, t: Translate): string => (index ? "\n" : "") + blockText(block, t);

function storeReply(
  { message, refund }: AcceptedMessage,
  reply: FinishedReply,
  t: Translate,
): Promise<Rows.ChatMessage> {
  const { id: replyTo, vesselId, sessionId } = message;
  const { blocks, grounding, engine, answers, progress } = reply;
  return transaction(async () => {
    await lock(vesselId);
    const ofARetry = await db().chatMessage.findUnique({ where: { replyTo } });
    if (ofARetry) {
      await refund();
      return ofARetry;
    }
    if (answers.length > (message.answers as AnsweredStep[]).length) {
      await db().chatMessage.update({ where: { id: replyTo }, data: { answers } });
    }
    return db().chatMessage.create({
      data: {
        vesselId,
        sessionId,
        replyTo,
        position: await nextPosition(sessionId),
        role: "assistant",
        text: blocks.map((block, index) => deltaText(block, index, t)).join(""),
        blocks,
        citations: citationsOf(blocks),
        grounding,
        engine,
        progress: progress as unknown as Prisma.InputJsonValue,
        createdAt: new Date(),
      },
    });
  });
}

/** A stored reply keeps the words that it was given, whatever the language of the request that replays it. */
function* replay(reply: ChatMessage): Generator<ReplyEvent> {
  for (const [index, block] of reply.blocks.entries())
    yield { event: "delta", data: { text: index ? "" : reply.text, block } };
  yield { event: "done", data: reply };
}

/** A reply that fails, or that nobody waits for any more, is not stored and does not count. */
export async function* replyEvents(
  accepted: AcceptedMessage,
  language: Language,
  signal: AbortSignal,
): AsyncGenerator<ReplyEvent> {
  const { session, message, stored, refund } = accepted;
  if (stored) return yield* replay(presentMessage(stored));
  const t = translator(language);
  let reply: Rows.ChatMessage;
  try {
    const blocks = converse(session, message, language, signal);
    let next = await blocks.next();
    for (let index = 0; !next.done; index += 1, next = await blocks.next()) {
      yield { event: "delta", data: { text: deltaText(next.value, index, t), block: next.value } };
    }
    reply = await storeReply(accepted, next.value, t);
  } catch (error) {
    await refund();
    throw error;
  }
  yield { event: "done", data: presentMessage(reply) };
}
