import type { Findings, Language, Phrase } from "@ledger/shared";
import { db } from "../../lib/database";

/** A keyed phrase in another language. Typed and quoted words stay as they are. */
export const sayPhrase = (phrase: Phrase, _language: Language): Phrase => phrase;

/** What a chat has established so far. The caller has checked access to the session. */
export async function readFindings(sessionId: string, _language: Language): Promise<Findings> {
  const { faultCode } = await db().diagnosticSession.findUniqueOrThrow({ where: { id: sessionId } });
  const codes = faultCode ? [{ code: faultCode, meaning: null, source: null }] : [];
  return {
    codes,
    checks: [],
    cause: null,
    certainty: "not_found",
    parts: [],
    tools: [],
    urgency: "normal",
    citations: [],
  };
}
