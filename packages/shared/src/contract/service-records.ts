import { pageAboard } from "../schemas/equipment";
import { byId, creation, edit, id } from "../schemas/primitives";
import { noteFields, serviceRecordFields, serviceRecordSchema, wholeRecordFields } from "../schemas/service-record";
import { defineRoutes } from "./route";

export const serviceRecordRoutes = defineRoutes({
  listServiceRecords: {
    summary: "The service history of a vessel or an item, newest first, tombstones included",
    method: "GET",
    path: "/service-records",
    access: "read",
    input: pageAboard,
    output: serviceRecordSchema,
    reply: "page",
  },
  createServiceRecord: {
    summary: "Add a service record",
    method: "POST",
    path: "/service-records",
    access: "logService",
    input: wholeRecordFields.safeExtend({ ...creation, vesselId: id }),
    output: serviceRecordSchema,
    creates: true,
  },
  getServiceRecord: {
    summary: "One service record",
    method: "GET",
    path: "/service-records/:id",
    access: "read",
    input: byId,
    output: serviceRecordSchema,
  },
  updateServiceRecord: {
    summary: "Edit a record in its first 24 hours; a contractor only their own",
    method: "PATCH",
    path: "/service-records/:id",
    access: "logService",
    input: serviceRecordFields.partial().extend(edit),
    output: serviceRecordSchema,
  },
  addServiceNote: {
    summary: "Append a note, at any time",
    method: "POST",
    path: "/service-records/:id/notes",
    access: "logService",
    input: noteFields.extend({ ...edit, noteId: id.optional() }),
    output: serviceRecordSchema,
  },
  deleteServiceRecord: {
    summary: "Delete a record, leaving a tombstone",
    method: "DELETE",
    path: "/service-records/:id",
    access: "deleteRecord",
    input: byId,
    output: serviceRecordSchema,
  },
});
