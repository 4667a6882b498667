import { z } from "zod";
import { byId, calendarDate, id, optionalText, paging } from "../schemas/primitives";
import {
  MAX_MESSAGE_LENGTH,
  messageAllowanceSchema,
  messageFields,
  messageSchema,
  photoKeys,
  SESSION_STATUSES,
  sessionFields,
  sessionSchema,
} from "../schemas/session";
import { defineRoutes } from "./route";

export const sessionRoutes = defineRoutes({
  listSessions: {
    summary: "A vessel's diagnostic chats",
    method: "GET",
    path: "/sessions",
    access: "read",
    input: z.object({ vesselId: id, status: z.enum(SESSION_STATUSES).optional(), ...paging }),
    output: sessionSchema,
    reply: "page",
  },
  createSession: {
    summary: "Start a diagnosis; send the symptom as its first message",
    method: "POST",
    path: "/sessions",
    access: "diagnose",
    input: sessionFields.extend({ id: id.optional(), vesselId: id }),
    output: sessionSchema,
    creates: true,
  },
  getSession: {
    summary: "One diagnostic chat",
    method: "GET",
    path: "/sessions/:id",
    access: "read",
    input: byId,
    output: sessionSchema,
  },
  updateSession: {
    summary: "Mark a chat resolved, close it or reopen it",
    method: "PATCH",
    path: "/sessions/:id",
    access: "diagnose",
    input: z.object({
      id,
      status: z.enum(SESSION_STATUSES).exclude(["dispatched"]),
      resolution: optionalText(MAX_MESSAGE_LENGTH),
      /** With `resolved`: also adds a service record of this date, made from the symptom and the resolution. */
      serviceDate: calendarDate.nullish(),
    }),
    output: sessionSchema,
  },
  listMessages: {
    summary: "A chat's messages, oldest first",
    method: "GET",
    path: "/sessions/:sessionId/messages",
    access: "read",
    input: z.object({ sessionId: id, ...paging }),
    output: messageSchema,
    reply: "page",
  },
  sendMessage: {
    summary: "Send a message and stream the reply. Sending the same `id` again adds nothing and gives the same reply",
    method: "POST",
    path: "/sessions/:sessionId/messages",
    access: "diagnose",
    input: messageFields.extend({ id: id.nullish(), sessionId: id }),
    reply: "stream",
    slow: true,
  },
  attachMessagePhotos: {
    summary: "Add photos to a message already sent",
    method: "POST",
    path: "/sessions/:sessionId/messages/:id/photos",
    access: "diagnose",
    input: z.object({ sessionId: id, id, photoKeys }),
    output: messageSchema,
  },
  getMessageAllowance: {
    summary: "How many messages the caller may still send today",
    method: "GET",
    path: "/me/message-allowance",
    access: "account",
    input: z.object({}),
    output: messageAllowanceSchema,
  },
});
