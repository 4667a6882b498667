import { z } from "zod";
import {
  EQUIPMENT_CATEGORIES,
  equipmentFields,
  equipmentSchema,
  readingFields,
  savedEquipmentSchema,
} from "../schemas/equipment";
import { byId, creation, edit, id, instant, nothing, paging, text } from "../schemas/primitives";
import { defineRoutes } from "./route";

export const equipmentRoutes = defineRoutes({
  listEquipment: {
    summary: "A vessel's equipment",
    method: "GET",
    path: "/equipment",
    access: "read",
    input: z.object({
      vesselId: id,
      category: z.enum(EQUIPMENT_CATEGORIES).optional(),
      q: text().optional(),
      ...paging,
    }),
    output: equipmentSchema,
    reply: "page",
  },
  createEquipment: {
    summary: "Add an item",
    method: "POST",
    path: "/equipment",
    access: "editLedger",
    input: equipmentFields.extend({ ...creation, vesselId: id }),
    output: savedEquipmentSchema,
    creates: true,
  },
  getEquipment: {
    summary: "One item",
    method: "GET",
    path: "/equipment/:id",
    access: "read",
    input: byId,
    output: equipmentSchema,
  },
  updateEquipment: {
    summary: "Edit an item",
    method: "PATCH",
    path: "/equipment/:id",
    access: "editLedger",
    input: equipmentFields.partial().extend(edit),
    output: savedEquipmentSchema,
  },
  logRunHours: {
    summary: "Log a reading of the hour meter",
    method: "POST",
    path: "/equipment/:id/run-hours",
    access: "logService",
    input: readingFields.extend({ ...edit, readAt: instant.nullish(), readingId: id.optional() }),
    output: equipmentSchema,
  },
  deleteEquipment: {
    summary: "Delete an item with its tasks and fault codes; its history stays",
    method: "DELETE",
    path: "/equipment/:id",
    access: "editLedger",
    input: byId,
    output: nothing,
  },
});
