import type { Readable } from "node:stream";
import type { RouteInput } from "@ledger/shared";
import { requireWorkspace, type Caller } from "../../access";
import { csvEntry, distinctPaths, fileNameFrom, zipOf } from "../../lib/archive";
import { HOUR } from "../../lib/clock";
import { db } from "../../lib/database";
import { spend, type Allowance } from "../allowance.service";
import { vesselEntries } from "./vessel-export";

const EXPORTS: Allowance = { name: "exports", limit: 20, windowMs: HOUR };

/** Columns are named one by one, so that no token or hash can get into an export by being added to a table. */
export async function exportWorkspace(
  caller: Caller,
  { id: workspaceId }: RouteInput<"exportWorkspace">,
): Promise<{ name: string; zip: Readable }> {
  requireWorkspace(caller, workspaceId, "administer");
  await spend(EXPORTS, workspaceId);
  const workspace = await db().workspace.findUniqueOrThrow({ where: { id: workspaceId } });
  const present = { where: { workspaceId, deletedAt: null }, orderBy: { id: "asc" } } as const;
  const claim = distinctPaths();
  const vessels = (await db().vessel.findMany(present)).map((vessel) => ({
    ...vessel,
    folder: claim(`vessels/${fileNameFrom(vessel.name)}`),
  }));

  const entries = [
    csvEntry(
      "vessels.csv",
      ["name", "type", "lengthM", "buildYear", "hullId", "homePort", "folder", "id"],
      async () => vessels,
    ),
    csvEntry("seats.csv", ["inviteEmail", "role", "status", "vesselIds", "endsAt", "userId"], () =>
      db().seat.findMany({ where: { workspaceId }, orderBy: { id: "asc" } }),
    ),
    csvEntry("shops.csv", ["name", "email", "phone", "id"], () => db().repairShop.findMany(present)),
  ];
  for (const { id, folder } of vessels) {
    for (const entry of await vesselEntries(id)) entries.push({ ...entry, path: `${folder}/${entry.path}` });
  }
  return { name: `${fileNameFrom(workspace.name)} ${new Date().toISOString().slice(0, 10)}.zip`, zip: zipOf(entries) };
}
