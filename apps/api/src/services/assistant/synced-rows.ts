import type { ChatMessage, DiagnosticSession } from "@ledger/shared";
import { db } from "../../lib/database";
import { presentMessage, presentSession } from "./present";

export const loadSessions = async (ids: string[]): Promise<DiagnosticSession[]> =>
  (await db().diagnosticSession.findMany({ where: { id: { in: ids } } })).map(presentSession);

export const loadMessages = async (ids: string[]): Promise<ChatMessage[]> =>
  (await db().chatMessage.findMany({ where: { id: { in: ids } } })).map(presentMessage);
