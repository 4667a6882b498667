import type { sessionRoutes } from "@ledger/shared";
import { notFound } from "../lib/api-error";
import { attachMessagePhotos, getMessageAllowance, listMessages } from "../services/assistant/message.service";
import { createSession, getSession, listSessions, updateSession } from "../services/assistant/session.service";
import type { Handlers } from "./bind";

export const sessionHandlers: Handlers<typeof sessionRoutes> = {
  attachMessagePhotos,
  createSession,
  getMessageAllowance,
  getSession,
  listMessages,
  listSessions,
  sendMessage: () => Promise.reject(notFound()),
  updateSession,
};
