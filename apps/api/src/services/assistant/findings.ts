import type { Findings, Language, Part } from "@ledger/shared";
import { db } from "../../lib/database";
import { propose, understand } from "./built-in";
import { basicTools, distinctParts, fromLead, fromPlaybook } from "./built-in/conclusions";
import { focusedOn } from "./built-in/items";
import { openLeads, playbookOf, playbookProgress } from "./built-in/walk";
import { loadContext, type Context } from "./context";
import { loadProgress } from "./converse";
import { firstOfEach } from "./manual/lines";
import { phraseOf, sayPhrase } from "./phrases";
import { noProgress, type Conclusion, type Progress } from "./progress";
import { citationsOf, distinctCitations } from "./reply-text";

const MAX_SUSPECTS = 3;
const MAX_LIKELY_PARTS = 3;

/** What the first reply would have established, for a chat that has none yet or was interrupted. */
async function catchUp(context: Context, progress: Progress, text: string): Promise<void> {
  const understanding = await understand(context, progress, { text, answers: [], choice: null });
  const proposed = understanding.goesOn ? await propose(context, progress, understanding) : [];
  progress.citations = distinctCitations([
    ...progress.citations,
    ...citationsOf([...understanding.blocks, ...proposed]),
  ]);
}

/** With no cause found yet, the shop should come ready for the faults that are next in line. */
async function suspects(context: Context, progress: Progress): Promise<Conclusion[]> {
  const found: Conclusion[] = [];
  for (const lead of openLeads(progress).slice(0, MAX_SUSPECTS)) found.push(await fromLead(context, progress, lead));
  for (const { id, faultOn } of found.length < MAX_SUSPECTS ? (playbookProgress(context, progress)?.steps ?? []) : []) {
    const outcome = faultOn && playbookProgress(context, progress, { [id]: faultOn })?.outcome;
    if (outcome) found.push(await fromPlaybook(context, progress, outcome));
  }
  return found;
}

/** What a chat has established so far. The caller has checked access to the session. */
export async function readFindings(sessionId: string, language: Language): Promise<Findings> {
  const session = await db().diagnosticSession.findUniqueOrThrow({ where: { id: sessionId } });
  const [whole, stored] = await Promise.all([loadContext(session, language), loadProgress(sessionId)]);
  const progress = stored ?? noProgress();
  const context = focusedOn(whole, progress.symptom, session.symptom);
  const { interrupted } = progress;
  if (!stored || interrupted) await catchUp(context, progress, interrupted || session.symptom);

  const { conclusion } = progress;
  const likely = conclusion ? [conclusion] : await suspects(context, progress);
  const likelyParts = distinctParts(likely.flatMap(({ parts }) => parts));
  const playbook = playbookOf(progress);
  const tools = [
    ...likely.flatMap((one) => one.tools),
    ...(conclusion ? [] : (playbook?.tools ?? []).map((id) => phraseOf(`tool.${id}`, language))),
  ];
  const sayPart = (part: Part): Part => ({
    ...part,
    desc: sayPhrase({ text: part.desc, key: part.descKey }, language).text,
  });
  return {
    codes: progress.codes,
    checks: progress.checks
      .filter(({ answer }) => answer)
      .map((check) => ({ ...check, check: sayPhrase(check.check, language) })),
    cause: conclusion && sayPhrase(conclusion.cause, language),
    certainty: conclusion?.certainty ?? "not_found",
    parts: distinctParts([
      ...progress.parts,
      ...(conclusion ? likelyParts : likelyParts.slice(0, MAX_LIKELY_PARTS)),
    ]).map(sayPart),
    tools: firstOfEach(tools.length ? tools : basicTools(context), ({ key, text }) => key ?? text).map((tool) =>
      sayPhrase(tool, language),
    ),
    urgency:
      interrupted || (playbook?.urgency === "urgent" && conclusion?.source.kind !== "playbook")
        ? "urgent"
        : (conclusion?.urgency ?? playbook?.urgency ?? "normal"),
    citations: progress.citations,
  };
}
