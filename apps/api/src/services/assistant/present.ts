import type { AnsweredStep, ChatMessage, Citation, DiagnosticSession, ReplyBlock } from "@ledger/shared";
import type { Rows } from "../../lib/database";

export const presentSession = (row: Rows.DiagnosticSession): DiagnosticSession => ({
  ...row,
  resolvedAt: row.resolvedAt?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
});

export const presentMessage = ({
  vesselId,
  choice,
  notEmergency,
  progress,
  ...row
}: Rows.ChatMessage): ChatMessage => ({
  ...row,
  answers: row.answers as AnsweredStep[],
  blocks: row.blocks as ReplyBlock[],
  citations: row.citations as Citation[],
  createdAt: row.createdAt.toISOString(),
});
