import { pageAboard } from "../schemas/equipment";
import { byId, creation, edit, id, nothing } from "../schemas/primitives";
import { faultCodeFields, faultCodeSchema } from "../schemas/fault-code";
import { defineRoutes } from "./route";

export const faultCodeRoutes = defineRoutes({
  listFaultCodes: {
    summary: "The fault codes of an item or a vessel",
    method: "GET",
    path: "/fault-codes",
    access: "read",
    input: pageAboard,
    output: faultCodeSchema,
    reply: "page",
  },
  createFaultCode: {
    summary: "Add a fault code",
    method: "POST",
    path: "/fault-codes",
    access: "editLedger",
    input: faultCodeFields.extend({ ...creation, equipmentId: id }),
    output: faultCodeSchema,
    creates: true,
  },
  getFaultCode: {
    summary: "One fault code",
    method: "GET",
    path: "/fault-codes/:id",
    access: "read",
    input: byId,
    output: faultCodeSchema,
  },
  updateFaultCode: {
    summary: "Edit a fault code",
    method: "PATCH",
    path: "/fault-codes/:id",
    access: "editLedger",
    input: faultCodeFields.partial().extend(edit),
    output: faultCodeSchema,
  },
  deleteFaultCode: {
    summary: "Delete a fault code",
    method: "DELETE",
    path: "/fault-codes/:id",
    access: "editLedger",
    input: byId,
    output: nothing,
  },
});
