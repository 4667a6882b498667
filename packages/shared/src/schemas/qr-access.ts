import { z } from "zod";
import { documentSchema } from "./document";
import { equipmentSchema } from "./equipment";
import { faultCodeSchema } from "./fault-code";
import { id, instant } from "./primitives";
import { dueTaskSchema, taskSchema } from "./task";
import { vesselSchema } from "./vessel";

export const QR_SCOPES = ["specs", "specs_docs"] as const;
export type QrScope = (typeof QR_SCOPES)[number];

export const QR_LIFETIMES = [30, 90, 365] as const;

export const qrAccessFields = z.object({ scope: z.enum(QR_SCOPES), expiresInDays: z.literal(QR_LIFETIMES).nullish() });

export const qrAccessSchema = z.object({
  id,
  vesselId: id,
  token: z.string(),
  url: z.string(),
  scope: z.enum(QR_SCOPES),
  expiresAt: instant.nullable(),
  revokedAt: instant.nullable(),
  lastScanAt: instant.nullable(),
  createdAt: instant,
});
export type QrAccess = z.infer<typeof qrAccessSchema>;

/** All that a QR code shows. Fields are picked by name, so that a new one stays private until it is added here. */
export const technicianViewSchema = z.object({
  scope: z.enum(QR_SCOPES),
  vessel: vesselSchema.pick({ name: true, type: true, lengthM: true, buildYear: true, hullId: true, homePort: true }),
  equipment: z.array(
    equipmentSchema.pick({
      id: true,
      category: true,
      name: true,
      maker: true,
      model: true,
      serial: true,
      specNumber: true,
      compartment: true,
      installDate: true,
      runHours: true,
      runHoursAt: true,
      fluidCapacities: true,
    }),
  ),
  tasks: z.array(
    taskSchema
      .pick({
        id: true,
        equipmentId: true,
        title: true,
        intervalHours: true,
        intervalMonths: true,
        torqueSpecs: true,
        partNumbers: true,
        procedure: true,
        lastDoneDate: true,
        lastDoneHours: true,
      })
      .extend({
        ...dueTaskSchema.pick({ hoursLeft: true, daysLeft: true, missing: true }).shape,
        status: z.enum(["due", "soon", "ok"]),
      }),
  ),
  faultCodes: z.array(faultCodeSchema.pick({ id: true, equipmentId: true, code: true, meaning: true })),
  documents: z.array(
    documentSchema
      .pick({ id: true, equipmentIds: true, kind: true, title: true, mimeType: true, sizeBytes: true })
      .extend({ url: z.string() }),
  ),
});
export type TechnicianView = z.infer<typeof technicianViewSchema>;
