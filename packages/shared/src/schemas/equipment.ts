import { z } from "zod";
import { calendarDate, id, instant, MAX_PROSE_LENGTH, optionalText, requiredText } from "./primitives";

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
  fluidCapacities: z.array(fluidCapacity).max(50).optional(),
  notes: optionalText(MAX_PROSE_LENGTH),
});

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
  fluidCapacities: z.array(fluidCapacity),
  notes: z.string(),
  createdAt: instant,
});
export type Equipment = z.infer<typeof equipmentSchema>;

export const savedEquipmentSchema = equipmentSchema.extend({
  warnings: z.array(z.object({ code: z.literal("duplicate_serial"), message: z.string() })),
});
export type SavedEquipment = z.infer<typeof savedEquipmentSchema>;
