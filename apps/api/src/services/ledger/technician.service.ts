import { dueState, technicianViewSchema, type TechnicianView } from "@ledger/shared";
import { ApiError, notFound } from "../../lib/api-error";
import { db, type Prisma, type Rows } from "../../lib/database";
import { presentEquipment, presentTask } from "./present";
import { technicianUrl } from "./qr-access.service";

/** Missing, revoked and expired codes cannot be told apart. */
async function requireLiveCode(token: string): Promise<Rows.QrAccess & { vessel: Rows.Vessel }> {
  const code =
    /^[\w-]{32}$/.test(token) &&
    (await db().qrAccess.findUnique({
      where: {
        token,
        revokedAt: null,
        OR: [{ expiresAt: null }, { expiresAt: { gt: new Date() } }],
        vessel: { deletedAt: null, workspace: { purgeAt: null } },
      },
      include: { vessel: true },
    }));
  if (!code) throw new ApiError(410, "access_expired", "technician.expired");
  return code;
}

/** The code hangs where anyone can photograph it, so nothing about money is ever in scope. */
const documentsInScope = (
  { vesselId, scope }: Rows.QrAccess,
  where: Prisma.DocumentWhereInput = {},
): Promise<Rows.Document[]> =>
  scope === "specs_docs"
    ? db().document.findMany({
        where: { ...where, vesselId, attachment: false, kind: { notIn: ["invoice", "receipt"] } },
        orderBy: [{ kind: "asc" }, { title: "asc" }],
      })
    : Promise.resolve([]);

export async function technicianView(token: string): Promise<TechnicianView> {
  const code = await requireLiveCode(token);
  const now = new Date();
  const where = { vesselId: code.vesselId, deletedAt: null };
  const [items, tasks, faultCodes, documents] = await Promise.all([
    db().equipment.findMany({
      where,
      orderBy: [{ category: "asc" }, { name: "asc" }, { maker: "asc" }, { model: "asc" }],
    }),
    db().maintenanceTask.findMany({ where, orderBy: { title: "asc" } }),
    db().faultCode.findMany({ where, orderBy: { code: "asc" } }),
    documentsInScope(code),
    db().qrAccess.updateMany({ where: { id: code.id }, data: { lastScanAt: now } }),
  ]);
  const equipment = new Map(items.map((item) => [item.id, presentEquipment(item)]));
  const today = now.toISOString().slice(0, 10);
  // Parsing drops every field that the schema does not name.
  return technicianViewSchema.parse({
    scope: code.scope,
    vessel: code.vessel,
    equipment: [...equipment.values()],
    tasks: tasks.map(presentTask).flatMap((task) => {
      const item = equipment.get(task.equipmentId);
      return item ? { ...task, ...dueState(task, item, today) } : [];
    }),
    faultCodes,
    documents: documents.map((document) => ({ ...document, url: `${technicianUrl(token)}/documents/${document.id}` })),
  } satisfies TechnicianView);
}

export async function technicianFile(
  token: string,
  id: string,
): Promise<{ fileKey: string; mimeType: string; name: string }> {
  const [document] = await documentsInScope(await requireLiveCode(token), { id });
  if (!document) throw notFound();
  return { fileKey: document.fileKey, mimeType: document.mimeType, name: document.title };
}
