import {
  DAILY_MESSAGE_LIMIT,
  MAX_MESSAGE_PHOTOS,
  type ChatMessage,
  type MessageAllowance,
  type Page,
  type RouteInput,
} from "@ledger/shared";
import type { Caller } from "../../access";
import { invalid, notFound } from "../../lib/api-error";
import { DAY } from "../../lib/clock";
import { db } from "../../lib/database";
import { remaining, type Allowance } from "../allowance.service";
import { toPage } from "../paging";
import { requirePhotosAboard } from "../vault";
import { presentMessage } from "./present";
import { requireSession } from "./session.service";

export const dailyMessages: Allowance = {
  name: "chat-messages",
  limit: DAILY_MESSAGE_LIMIT,
  windowMs: DAY,
  words: "assistant.errors.dailyLimit",
};

export async function getMessageAllowance(caller: Caller): Promise<MessageAllowance> {
  return {
    limit: dailyMessages.limit,
    remaining: await remaining(dailyMessages, caller.userId),
    resetsAt: new Date((Math.floor(Date.now() / DAY) + 1) * DAY).toISOString(),
  };
}

export async function listMessages(
  caller: Caller,
  { sessionId, limit, cursor }: RouteInput<"listMessages">,
): Promise<Page<ChatMessage>> {
  await requireSession(caller, sessionId, "read");
  if (cursor && !/^\d{1,9}$/.test(cursor)) throw invalid("cursor", "validation.invalid");
  const rows = await db().chatMessage.findMany({
    where: { sessionId, position: { gt: cursor ? Number(cursor) : -1 } },
    orderBy: { position: "asc" },
    take: limit + 1,
  });
  return toPage(rows, limit, presentMessage, ({ position }) => String(position));
}

export async function attachMessagePhotos(
  caller: Caller,
  { sessionId, id, photoKeys: added }: RouteInput<"attachMessagePhotos">,
): Promise<ChatMessage> {
  const { vesselId } = await requireSession(caller, sessionId, "diagnose");
  const message = await db().chatMessage.findUnique({
    where: { id, sessionId, role: "user", createdBy: caller.userId },
  });
  if (!message) throw notFound();
  await requirePhotosAboard(vesselId, added);
  const photoKeys = [...new Set([...message.photoKeys, ...added])];
  if (photoKeys.length > MAX_MESSAGE_PHOTOS) {
    throw invalid("photoKeys", "assistant.errors.tooManyPhotos", { limit: MAX_MESSAGE_PHOTOS });
  }
  return presentMessage(await db().chatMessage.update({ where: { id }, data: { photoKeys } }));
}
