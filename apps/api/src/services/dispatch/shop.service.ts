import { OPEN_ORDER_STATUSES, type Capability, type Page, type RouteInput, type Shop } from "@ledger/shared";
import { requireWorkspace, type Caller } from "../../access";
import { notFound } from "../../lib/api-error";
import { db, lock, Prisma, type Rows } from "../../lib/database";
import { pageById } from "../paging";
import { presentShop } from "./synced-rows";

async function requireShop(caller: Caller, id: string, capability: Capability): Promise<Rows.RepairShop> {
  const shop = await db().repairShop.findUnique({ where: { id, deletedAt: null } });
  if (!shop) throw notFound();
  requireWorkspace(caller, shop.workspaceId, capability);
  return shop;
}

export async function listShops(
  caller: Caller,
  { workspaceId, ...paging }: RouteInput<"listShops">,
): Promise<Page<Shop>> {
  requireWorkspace(caller, workspaceId, "read");
  return pageById(
    paging,
    (query) => db().repairShop.findMany({ ...query, where: { ...query.where, workspaceId, deletedAt: null } }),
    presentShop,
  );
}

export async function createShop(caller: Caller, data: RouteInput<"createShop">): Promise<Shop> {
  requireWorkspace(caller, data.workspaceId, "dispatch");
  return presentShop(await db().repairShop.create({ data }));
}

export async function getShop(caller: Caller, { id }: RouteInput<"getShop">): Promise<Shop> {
  return presentShop(await requireShop(caller, id, "read"));
}

export async function updateShop(caller: Caller, { id, ...data }: RouteInput<"updateShop">): Promise<Shop> {
  const before = await requireShop(caller, id, "dispatch");
  await lock(before.workspaceId);
  const orders = await db().workOrder.groupBy({ by: "vesselId", where: { shopId: id } });
  const vesselIds = orders.map(({ vesselId }) => vesselId);
  for (const vesselId of vesselIds) await lock(vesselId);
  const shop = await db().repairShop.update({ where: { id }, data });
  // Its orders carry the shop to devices, and one not yet sent must not go out in the wrong language.
  const where = { shopId: id, vesselId: { in: vesselIds } };
  await db().workOrder.updateMany({ where, data: { version: { increment: 1 } } });
  if (shop.language !== before.language) {
    const unsent = { status: { in: OPEN_ORDER_STATUSES }, revision: { gt: 0 }, sentRevision: null };
    await db().workOrder.updateMany({ where: { ...where, ...unsent }, data: { revising: true } });
  }
  if (shop.email !== before.email) {
    // A mail that is still being retried would take the PDF and its link to the old address.
    const queued = { mail: { path: ["state"], equals: "queued" } };
    await db().workOrder.updateMany({ where: { ...where, ...queued }, data: { mail: Prisma.DbNull } });
  }
  return presentShop(shop);
}

export async function deleteShop(caller: Caller, { id }: RouteInput<"deleteShop">): Promise<Record<string, never>> {
  await requireShop(caller, id, "dispatch");
  await db().repairShop.update({ where: { id }, data: { deletedAt: new Date() } });
  return {};
}
