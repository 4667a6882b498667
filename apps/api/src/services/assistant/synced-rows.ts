import type { ChatMessage, DiagnosticSession } from "@ledger/shared";
import { db } from "../../lib/database";

export const loadSessions = async (ids: string[]): Promise<DiagnosticSession[]> =>
  (await db().diagnosticSession.findMany({ where: { id: { in: ids } } })).map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));

export const loadMessages = async (ids: string[]): Promise<ChatMessage[]> =>
  (await db().chatMessage.findMany({ where: { id: { in: ids } } })).map(({ vesselId, ...row }) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
