import {
  documentFileName,
  PAPERWORK_KINDS,
  recordIsLocked,
  roleMay,
  type Capability,
  type Page,
  type RouteInput,
  type VaultDocument,
} from "@ledger/shared";
import { requireAll, requireRow, requireVessel, type Caller } from "../../access";
import { ApiError } from "../../lib/api-error";
import { db } from "../../lib/database";
import type { IncomingFile } from "../../lib/incoming-files";
import { commit, stopIfRepeat } from "../commit.service";
import { discardFile } from "../files.service";
import { requireEquipmentAboard } from "../ledger/equipment.service";
import { pageById } from "../paging";
import { startReading } from "../search";
import { storeDocument } from "./store-document";
import { presentDocument } from "./synced-rows";

export const requireDocument = (caller: Caller, id: string, capability: Capability) =>
  requireRow(caller, capability, () => db().document.findUnique({ where: { id } }));

/** For document ids inside a request. */
export const requireDocumentsAboard = (vesselId: string, documentIds: string[] | undefined): Promise<void> =>
  requireAll(documentIds, (ids) => db().document.count({ where: { vesselId, id: { in: ids } } }));

export async function refuseTwinOf({
  id,
  vesselId,
  sha256,
}: Pick<VaultDocument, "id" | "vesselId" | "sha256">): Promise<void> {
  const twin = await db().document.findFirst({ where: { vesselId, sha256, id: { not: id } } });
  if (!twin) return;
  throw new ApiError(409, "duplicate", "vault.duplicate", {
    values: { title: twin.title },
    details: { documentId: twin.id },
  });
}

export async function listDocuments(
  caller: Caller,
  { vesselId, equipmentId, kind, ...paging }: RouteInput<"listDocuments">,
): Promise<Page<VaultDocument>> {
  await requireVessel(caller, vesselId, "read");
  if (equipmentId) await requireEquipmentAboard(vesselId, [equipmentId]);
  const equipmentIds = equipmentId ? { has: equipmentId } : undefined;
  return pageById(
    paging,
    (query) => db().document.findMany({ ...query, where: { ...query.where, vesselId, kind, equipmentIds } }),
    presentDocument,
  );
}

export async function createDocument(
  caller: Caller,
  { refuseDuplicate, ...fields }: RouteInput<"createDocument">,
  file: IncomingFile,
): Promise<VaultDocument> {
  const { vesselId } = fields;
  const { workspaceId, role } = await requireVessel(caller, vesselId, "logService");
  if (!PAPERWORK_KINDS.includes(fields.kind)) await requireVessel(caller, vesselId, "editLedger");
  await stopIfRepeat(caller);
  const attachment = fields.attachment || !roleMay(role, "editLedger");
  return storeDocument({ ...fields, workspaceId, file, attachment, uploadedBy: caller.userId }, (insert) =>
    commit(caller, async () => {
      await requireVessel(caller, vesselId, "logService");
      await requireEquipmentAboard(vesselId, fields.equipmentIds);
      const document = await insert();
      if (refuseDuplicate) await refuseTwinOf(document);
      return document;
    }),
  );
}

export async function getDocument(caller: Caller, { id }: RouteInput<"getDocument">): Promise<VaultDocument> {
  return presentDocument((await requireDocument(caller, id, "read")).row);
}

export async function getDocumentFile(
  caller: Caller,
  { id }: RouteInput<"getDocumentFile">,
): Promise<{ fileKey: string; mimeType: string; name: string }> {
  const { row } = await requireDocument(caller, id, "read");
  return { fileKey: row.fileKey, mimeType: row.mimeType, name: documentFileName(row) };
}

export async function updateDocument(
  caller: Caller,
  { id, ...data }: RouteInput<"updateDocument">,
): Promise<VaultDocument> {
  const { row } = await requireDocument(caller, id, "editLedger");
  // A link to an item deleted since must not block the edit.
  const added = data.equipmentIds?.filter((equipmentId) => !row.equipmentIds.includes(equipmentId));
  await requireEquipmentAboard(row.vesselId, added);
  return presentDocument(await startReading(await db().document.update({ where: { id }, data })));
}

export async function deleteDocument(
  caller: Caller,
  { id }: RouteInput<"deleteDocument">,
): Promise<Record<string, never>> {
  const { row, grant } = await requireDocument(caller, id, "editLedger");
  const records = await db().serviceRecord.findMany({ where: { vesselId: row.vesselId, documentIds: { has: id } } });
  const open = records.filter(({ createdAt }) => !recordIsLocked(createdAt, new Date()));
  if (open.length < records.length && !roleMay(grant.role, "deleteRecord")) {
    throw new ApiError(403, "forbidden", "vault.onLockedRecord");
  }
  // A locked record keeps the id, which is how it shows that a document was deleted.
  for (const record of open) {
    const documentIds = record.documentIds.filter((other) => other !== id);
    await db().serviceRecord.update({ where: { id: record.id }, data: { documentIds } });
  }
  await db().document.delete({ where: { id } });
  await discardFile(row.fileKey);
  return {};
}
