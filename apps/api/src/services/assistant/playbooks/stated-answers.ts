import { names, type Clause } from "@ledger/shared";
import { checkIdsOf, CHECKS, lookUp, type Playbook } from "./catalogue";
import { readClauses } from "./read";
import type { Fault } from "./schema";

function isFaulty(clause: Clause<string>, fault: Fault): boolean | null {
  if (!fault.things.some((thing) => names(clause, thing))) return null;
  const hasDefect = (denied: boolean) => fault.defects.some((defect) => names(clause, defect, denied));
  if (hasDefect(false)) return true;
  if (hasDefect(true) || names(clause, "sound", false)) return false;
  return null;
}

/**
 * The answers that a crew's own words give to a playbook's checks: "the strainer is clean but the impeller has lost
 * its vanes" clears one and finds the fault with another. Questions and guesses answer nothing.
 */
export function readStatedAnswers(playbook: Playbook, text: string): Record<string, "yes" | "no"> {
  const statements = readClauses(text).filter((clause) => !clause.isQuestion && !names(clause, "doubt"));
  const answers: Record<string, "yes" | "no"> = {};
  for (const id of checkIdsOf(playbook)) {
    const { fault } = lookUp(CHECKS, id);
    if (!fault) continue;
    const faulty = statements.map((clause) => isFaulty(clause, fault)).findLast((verdict) => verdict !== null);
    if (faulty !== undefined) answers[id] = faulty === (fault.on === "yes") ? "yes" : "no";
  }
  return answers;
}
