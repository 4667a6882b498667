import { normalizeFaultCode, type Proposals, type RouteInput } from "@ledger/shared";
import type { Caller } from "../../access";
import { db } from "../../lib/database";
import { fold } from "../../lib/manual-text/languages";
import { requireEquipment } from "../ledger/equipment.service";
import { faultCodesOn, tasksOn, type FoundTask } from "./proposals";

import { readPages } from "./reading.service";
import { manualsIn } from "./shelf";

const MAX_PROPOSALS = 500;
const PAGES_AT_ONCE = 25;
/** Only pages that hold one of these are opened. */
const SIGNS = ["#fault", "#troubleshooting", "#alarm", "#code", "#flash", "#interval", "#year", "#month", "#hour"];

/** Lets through each key once, and none of `known`. */
function firstSeen(known: string[]): (key: string) => boolean {
  const seen = new Set(known);
  return (key) => !seen.has(key) && Boolean(seen.add(key));
}

export async function listProposals(caller: Caller, { id }: RouteInput<"listProposals">): Promise<Proposals> {
  const { vesselId } = await requireEquipment(caller, id, "read");
  const where = { equipmentId: id, deletedAt: null };
  const isNewCode = firstSeen((await db().faultCode.findMany({ where })).map(({ code }) => normalizeFaultCode(code)));
  const isNewTask = firstSeen((await db().maintenanceTask.findMany({ where })).map(({ title }) => fold(title)));
  const proposals: Proposals = { faultCodes: [], tasks: [] };

  for (const { documentId, postings, language } of await manualsIn({ vesselId, equipmentId: id }, [caller.language])) {
    const places = new Set(SIGNS.flatMap((sign) => [...postings.of(sign)].filter((_, index) => index % 2 === 0)));
    const pages = postings.pages
      .filter(
        (facts, place) =>
          places.has(place) && (!language || facts.language === language) && !facts.traits.includes("contents"),
      )
      .map(({ page }) => page);
    const tasks: (FoundTask & { page: number })[] = [];
    while (pages.length) {
      for (const content of await readPages(documentId, pages.splice(0, PAGES_AT_ONCE))) {
        const source = { documentId, page: content.page };
        for (const code of faultCodesOn(content))
          if (isNewCode(normalizeFaultCode(code.code))) proposals.faultCodes.push({ ...code, ...source });
        tasks.push(...tasksOn(content).map((task) => ({ ...task, page: content.page })));
      }
    }
    const hasSchedule = tasks.filter(({ tabled }) => tabled).length > 2;
    for (const { tabled, ...task } of tasks)
      if ((tabled || !hasSchedule) && isNewTask(fold(task.title))) proposals.tasks.push({ ...task, documentId });
  }
  return { faultCodes: proposals.faultCodes.slice(0, MAX_PROPOSALS), tasks: proposals.tasks.slice(0, MAX_PROPOSALS) };
}
