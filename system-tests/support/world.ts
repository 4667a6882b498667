import { randomUUID } from "node:crypto";
import { contract } from "@ledger/shared";
import { db } from "../../apps/api/src/lib/database";
import { stockVessel } from "../../apps/api/test/stocked-vessel";

/** A stocked vessel, and for each route the stored values that its fields refer to. */
export async function newWorld(server) {
  const owner = await server.signUp();
  const stock = await stockVessel(owner);
  const { vessel, equipment, document, session, order, shop, seat, photo, qrAccess } = stock;
  await db().workspace.update({ where: { id: vessel.workspaceId }, data: { plan: "fleet" } });
  await owner.ok("sendWorkOrder", { id: order.id, via: "share" });
  const [message] = await owner.ok("listMessages", { sessionId: session.id });
  const { linkToken } = await db().workOrder.findUnique({ where: { id: order.id } });
  const byName = {
    ...{ workspaceId: vessel.workspaceId, vesselId: vessel.id, equipmentId: equipment.id, documentId: document.id },
    ...{ sessionId: session.id, shopId: shop.id, key: photo.key, photoKey: photo.key, token: seat.inviteToken },
    ...{ email: owner.email, password: owner.password, currentPassword: owner.password, confirmName: vessel.name },
  };
  // What a path's parameter names, by the word before it.
  const byPath = {
    ...{ workspaces: vessel.workspaceId, vessels: vessel.id, equipment: equipment.id, documents: document.id },
    ...{ sessions: session.id, messages: message.id, "work-orders": order.id, shops: shop.id, seats: seat.id },
    ...{ tasks: stock.task.id, "fault-codes": stock.faultCode.id, "service-records": stock.record.id },
    ...{ "qr-access": qrAccess.id, photos: photo.key, t: qrAccess.token, w: linkToken },
  };
  const knownIn = (route) => (name) => {
    const [, noun] = new RegExp(`/([\\w-]+)/:${name}\\b`).exec(route.path) ?? [];
    if (name === "inviteEmail" || (name === "email" && route === contract.signUp))
      return `${randomUUID()}@example.test`;
    return byPath[noun] ?? byName[name] ?? (/^id$|Id$/.test(name) ? randomUUID() : undefined);
  };
  return { ...stock, owner, knownIn };
}
