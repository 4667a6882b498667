import { itemsNamedIn, type RouteInput, type VaultDocument } from "@ledger/shared";
import { requireVessel, type Caller } from "../../access";
import { notFound } from "../../lib/api-error";
import { db, type Rows } from "../../lib/database";
import { fileStore } from "../../lib/file-store";
import { commit } from "../commit.service";
import { keepFile, withNewFile } from "../files.service";
import { blocksText, copyReading, readPages } from "../search";
import { refuseTwinOf, requireDocument } from "./document.service";
import { presentDocument } from "./synced-rows";

const itemsAboard = (vesselId: string) =>
  db().equipment.findMany({ where: { vesselId, deletedAt: null }, select: { id: true, maker: true, model: true } });

export async function suggestDocumentLinks(
  caller: Caller,
  { id }: RouteInput<"suggestDocumentLinks">,
): Promise<{ equipmentIds: string[] }> {
  const { row } = await requireDocument(caller, id, "read");
  const [first] = await readPages(id, [1]);
  const named = itemsNamedIn(`${row.title}\n${blocksText(first?.blocks ?? [])}`, await itemsAboard(row.vesselId));
  return { equipmentIds: named.map((item) => item.id).filter((itemId) => !row.equipmentIds.includes(itemId)) };
}

/** The sister's items of the same maker and model as those that the original is linked to. */
async function matchingItems(original: Rows.Document, sisterId: string): Promise<string[]> {
  const make = ({ maker, model }: { maker: string; model: string }): string => `${maker}\n${model}`.toLowerCase();
  const linked = (await itemsAboard(original.vesselId)).filter(({ id }) => original.equipmentIds.includes(id));
  const makes = new Set(linked.map(make));
  return (await itemsAboard(sisterId)).filter((item) => makes.has(make(item))).map(({ id }) => id);
}

export async function copyDocument(
  caller: Caller,
  { id, vesselId }: RouteInput<"copyDocument">,
): Promise<VaultDocument> {
  const { row, grant } = await requireDocument(caller, id, "editLedger");
  const sister = await requireVessel(caller, vesselId, "editLedger");
  if (sister.workspaceId !== grant.workspaceId) throw notFound();
  return withNewFile(sister, async (fileKey) => {
    await fileStore().copy(row.fileKey, fileKey);
    return commit(caller, async () => {
      // Always in one order, so that two copies crossing each other cannot deadlock.
      for (const locked of [row.vesselId, vesselId].sort()) await requireVessel(caller, locked, "editLedger");
      const { row: original } = await requireDocument(caller, id, "editLedger");
      const { kind, title, mimeType, sizeBytes, sha256, attachment } = original;
      const equipmentIds = await matchingItems(original, vesselId);
      const copy = await db().document.create({
        data: {
          vesselId,
          kind,
          title,
          mimeType,
          sizeBytes,
          sha256,
          attachment,
          equipmentIds,
          fileKey,
          uploadedBy: caller.userId,
        },
      });
      await refuseTwinOf(copy);
      await keepFile(fileKey);
      return presentDocument(await copyReading(original, copy));
    });
  });
}
