import { equipmentLabel } from "@ledger/shared";
import { csvEntry, distinctPaths, fileNameFrom, type ArchiveEntry } from "../../lib/archive";
import { db } from "../../lib/database";
import { fileStore } from "../../lib/file-store";

const EXTENSIONS: Record<string, string> = { "application/pdf": ".pdf", "image/jpeg": ".jpg", "image/png": ".png" };
const orderBy = { id: "asc" } as const;

const storedEntry = (path: string, key: string): ArchiveEntry => ({ path, open: () => fileStore().read(key) });

/** Puts the item's name beside its id, for whoever reads the table. */
type NameEquipment = <Row extends { equipmentId: string | null }>(rows: Row[]) => (Row & { equipment?: string })[];

function ledgerEntries(vesselId: string, named: NameEquipment): ArchiveEntry[] {
  const where = { vesselId, deletedAt: null };
  const ofPresentEquipment = { where: { ...where, equipment: where }, orderBy };
  // prettier-ignore
  return [
    csvEntry(
      "equipment.csv",
      ["name", "category", "maker", "model", "serial", "specNumber", "compartment", "installDate", "runHours", "runHoursAt", "fluidCapacities", "notes", "id"],
      () => db().equipment.findMany({ where, orderBy }),
    ),
    csvEntry(
      "hour-readings.csv",
      ["equipment", "hours", "readAt", "meterReplaced", "withdrawnAt", "equipmentId"],
      () => db().hourReading.findMany({ where: { equipment: where }, orderBy: { readAt: "asc" } }).then(named),
    ),
    csvEntry(
      "tasks.csv",
      ["equipment", "title", "intervalHours", "intervalMonths", "lastDoneDate", "lastDoneHours", "torqueSpecs", "partNumbers", "procedure", "equipmentId"],
      () => db().maintenanceTask.findMany(ofPresentEquipment).then(named),
    ),
    csvEntry(
      "fault-codes.csv",
      ["equipment", "code", "meaning", "equipmentId"],
      () => db().faultCode.findMany(ofPresentEquipment).then(named),
    ),
    csvEntry(
      "service-records.csv",
      ["date", "equipment", "vendor", "description", "cost", "currency", "notes", "documentIds", "createdAt", "createdBy", "equipmentId", "id"],
      () => db().serviceRecord.findMany({ where, orderBy: { date: "asc" } }).then(named),
    ),
  ];
}

function diagnosisEntries(vesselId: string, named: NameEquipment): ArchiveEntry[] {
  const where = { vesselId };
  // prettier-ignore
  return [
    csvEntry(
      "diagnoses.csv",
      ["createdAt", "equipment", "symptom", "faultCode", "status", "resolution", "equipmentId", "id"],
      () => db().diagnosticSession.findMany({ where, orderBy }).then(named),
    ),
    csvEntry(
      "messages.csv",
      ["createdAt", "role", "text", "photoKeys", "sessionId"],
      () => db().chatMessage.findMany({ where, orderBy: [{ sessionId: "asc" }, { position: "asc" }] }),
    ),
    csvEntry(
      "work-orders.csv",
      ["number", "revision", "status", "urgency", "equipment", "faultSummary", "codes", "checks", "rootCause", "parts", "tools", "photoKeys", "shopReport", "createdAt", "closedAt", "shopId", "sessionId", "id"],
      () => db().workOrder.findMany({ where, orderBy }).then(named),
    ),
  ];
}

async function fileEntries(vesselId: string): Promise<ArchiveEntry[]> {
  const where = { vesselId };
  const claim = distinctPaths();
  const documents = (await db().document.findMany({ where, orderBy })).map((document) => {
    const stem = fileNameFrom(document.title.replace(/\.(pdf|jpe?g|png|heic)$/i, ""));
    return { ...document, file: claim(`documents/${document.kind}/${stem}`, EXTENSIONS[document.mimeType]) };
  });
  const photos = await db().photo.findMany({ where, orderBy });
  const revisions = await db().workOrderRevision.findMany({
    where: { order: where },
    select: { revision: true, pdfKey: true, order: { select: { number: true } } },
  });
  return [
    csvEntry("documents.csv", ["title", "kind", "file", "uploadedAt", "equipmentIds", "id"], async () => documents),
    ...documents.map(({ file, fileKey }) => storedEntry(file, fileKey)),
    ...photos.map(({ id, fileKey }) => storedEntry(`photos/${id}.jpg`, fileKey)),
    ...revisions.map(({ order, revision, pdfKey }) =>
      storedEntry(`work-orders/${order.number}-r${revision}.pdf`, pdfKey),
    ),
  ];
}

export async function vesselEntries(vesselId: string): Promise<ArchiveEntry[]> {
  const equipment = await db().equipment.findMany({
    where: { vesselId },
    select: { id: true, name: true, maker: true, model: true },
  });
  const labels = new Map(equipment.map((item) => [item.id, equipmentLabel(item)]));
  const named: NameEquipment = (rows) => rows.map((row) => ({ ...row, equipment: labels.get(row.equipmentId ?? "") }));
  return [...ledgerEntries(vesselId, named), ...diagnosisEntries(vesselId, named), ...(await fileEntries(vesselId))];
}
