import { z } from "zod";
import { calendarDate, hours, id, instant, MAX_PROSE_LENGTH, optionalText, paging, requiredText } from "./primitives";

export const EQUIPMENT_CATEGORIES = [
  "propulsion",
  "generator",
  "hvac_chiller",
  "bilge",
  "inverter_electrical",
  "navigation_radar",
  "thruster",
  "watermaker",
  "plumbing",
  "other",
] as const;
export type EquipmentCategory = (typeof EQUIPMENT_CATEGORIES)[number];

export const fluidCapacity = z.object({ fluid: requiredText(), litres: z.number().positive().max(1_000_000) });
export type FluidCapacity = z.infer<typeof fluidCapacity>;

export const equipmentFields = z.object({
  category: z.enum(EQUIPMENT_CATEGORIES),
  name: optionalText(),
  maker: requiredText(),
  model: requiredText(),
  serial: optionalText(),
  specNumber: optionalText(),
  compartment: optionalText(),
  installDate: calendarDate.nullish(),
  /** Logged as a reading, so it cannot go down here. */
  runHours: hours.nullish(),
  fluidCapacities: z.array(fluidCapacity).max(50).optional(),
  notes: optionalText(MAX_PROSE_LENGTH),
});

export const readingFields = z.object({
  hours,
  meterReplaced: z.boolean().nullish(),
  /** Withdraws the reading before this one, or the one that `correctsId` names. */
  correction: z.boolean().nullish(),
  correctsId: id.nullish(),
});
export type ReadingFields = z.infer<typeof readingFields>;

export const readingSchema = z.object({ id, hours: z.number(), readAt: instant, meterReplaced: z.boolean() });
export type Reading = z.infer<typeof readingSchema>;

export const equipmentSchema = z.object({
  id,
  vesselId: id,
  category: z.enum(EQUIPMENT_CATEGORIES),
  name: z.string(),
  maker: z.string(),
  model: z.string(),
  serial: z.string(),
  specNumber: z.string(),
  compartment: z.string(),
  installDate: calendarDate.nullable(),
  runHours: z.number().nullable(),
  runHoursAt: instant.nullable(),
  /** Oldest first: the latest few, and those on either side of each meter replacement. */
  readings: z.array(readingSchema),
  fluidCapacities: z.array(fluidCapacity),
  notes: z.string(),
  createdAt: instant,
});
export type Equipment = z.infer<typeof equipmentSchema>;

export const savedEquipmentSchema = equipmentSchema.extend({
  warnings: z.array(z.object({ code: z.literal("duplicate_serial"), message: z.string() })),
});
export type SavedEquipment = z.infer<typeof savedEquipmentSchema>;

/** The query of a list that belongs to an item or to a whole vessel; one of the two must be named. */
export const pageAboard = z.object({ vesselId: id.optional(), equipmentId: id.optional(), ...paging });
