import { setTimeout as pause } from "node:timers/promises";
import sharp from "sharp";
import { manualPdf } from "./manual-fixture";

export const manualUpload = async (vessel, fields = {}) => ({
  vesselId: vessel.id,
  kind: "manual",
  file: new File([await manualPdf()], "Generator manual.pdf"),
  ...fields,
});

export async function photoFile() {
  const jpeg = await sharp({ create: { width: 64, height: 48, channels: 3, background: "teal" } })
    .jpeg()
    .toBuffer();
  return new File([jpeg], "strainer.jpg");
}

export async function untilRead(client, { id }) {
  for (let tries = 0; tries < 900; tries++) {
    if ((await client.ok("getDocument", { id })).indexStatus === "ready") return;
    await pause(100);
  }
  throw new Error(`Document ${id} was not read.`);
}

/** A diagnosis with one exchange, and the work order drafted from it. */
export async function draftOrder(owner, vessel, { equipmentId, photoKeys } = {}) {
  const symptom = "The generator stops after a minute";
  const session = await owner.ok("createSession", { vesselId: vessel.id, equipmentId, symptom, faultCode: "E-42" });
  await owner.ok("sendMessage", { sessionId: session.id, text: symptom, photoKeys });
  return { session, order: await owner.ok("createWorkOrder", { sessionId: session.id }) };
}

/**
 * Gives `owner` a new workspace whose vessel has one of everything, through the API alone, so that it works against
 * a server in any process. The manual has been read, the seat is an open invitation, and the work order is issued.
 */
export async function stockVessel(owner, name = "Sea Fox") {
  const vessel = await owner.addVessel(name);
  const { id: vesselId, workspaceId } = vessel;
  const equipment = await owner.addEquipment(vessel, {
    name: "Port generator",
    maker: "Tidewell",
    model: "TG-12",
    serial: "007-Ø42",
    compartment: "Engine room",
    fluidCapacities: [{ fluid: "Engine oil", litres: 4.5 }],
    notes: 'Two lines,\n"quoted" \\ (and) {braced} ⚓',
  });
  const equipmentId = equipment.id;
  const document = await owner.ok("createDocument", await manualUpload(vessel, { equipmentIds: [equipmentId] }));
  await owner.ok("logRunHours", { id: equipmentId, hours: 1250.5 });
  const faultCode = await owner.ok("createFaultCode", { equipmentId, code: "E-07", meaning: "Overspeed" });
  const task = await owner.ok("createTask", {
    equipmentId,
    title: "Change the oil",
    intervalHours: 250,
    lastDoneHours: 1000,
    partNumbers: ["OF-100"],
  });
  const receipt = await owner.ok("createDocument", { vesselId, kind: "receipt", file: await photoFile() });
  const record = await owner.ok("createServiceRecord", {
    vesselId,
    equipmentId,
    date: "2025-05-17",
    description: "Impeller replaced",
    cost: "1250.50",
    currency: "EUR",
    documentIds: [receipt.id],
  });
  await owner.ok("addServiceNote", { id: record.id, text: "Old impeller kept as a spare" });
  const seat = await owner.ok("createSeat", { workspaceId, inviteEmail: "mate@example.test", role: "member" });
  const qrAccess = await owner.ok("createQrAccess", { vesselId, scope: "specs_docs" });
  const shop = await owner.ok("createShop", { workspaceId, name: "Harbour Diesel", email: "shop@example.test" });
  const photo = await owner.ok("createPhoto", { vesselId, file: await photoFile() });

  await untilRead(owner, document);
  const { session, order: draft } = await draftOrder(owner, vessel, { equipmentId, photoKeys: [photo.key] });
  await owner.ok("updateWorkOrder", { id: draft.id, shopId: shop.id });
  const order = await owner.ok("issueWorkOrder", { id: draft.id });
  return { vessel, equipment, document, receipt, faultCode, task, record, seat, qrAccess, shop, photo, session, order };
}
