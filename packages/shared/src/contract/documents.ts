import { z } from "zod";
import { documentFields, documentSchema, linkedEquipment, photoSchema } from "../schemas/document";
import { byId, id, nothing, optionalText, paging } from "../schemas/primitives";
import { defineRoutes } from "./route";

function fromJson(value: unknown): unknown {
  if (typeof value !== "string") return value;
  try {
    return JSON.parse(value.trim() || "null");
  } catch {
    return value;
  }
}

/** A multipart field is text, so a list or a flag travels as JSON. */
const jsonField = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess<unknown, Schema, z.input<Schema>>(fromJson, schema).optional();

export const documentRoutes = defineRoutes({
  listDocuments: {
    summary: "A vessel's documents",
    method: "GET",
    path: "/documents",
    access: "read",
    input: z.object({
      vesselId: id,
      equipmentId: id.optional(),
      kind: documentFields.shape.kind.optional(),
      ...paging,
    }),
    output: documentSchema,
    reply: "page",
  },
  createDocument: {
    summary: "Upload a PDF, JPEG, PNG or HEIC; a contractor may upload only a service record's paperwork",
    method: "POST",
    path: "/documents",
    access: "logService",
    input: z.object({
      id: id.optional(),
      vesselId: id,
      kind: documentFields.shape.kind,
      title: optionalText(),
      equipmentIds: jsonField(linkedEquipment),
      attachment: jsonField(z.boolean().nullable()),
      /** Answers 409 `duplicate`, with `details.documentId`, if the vessel has this file already. */
      refuseDuplicate: jsonField(z.boolean().nullable()),
    }),
    output: documentSchema,
    upload: true,
    creates: true,
    slow: true,
  },
  getDocument: {
    summary: "One document",
    method: "GET",
    path: "/documents/:id",
    access: "read",
    input: byId,
    output: documentSchema,
  },
  updateDocument: {
    summary: "Edit a document's title, kind or equipment links",
    method: "PATCH",
    path: "/documents/:id",
    access: "editLedger",
    input: documentFields.partial().extend({ id }),
    output: documentSchema,
  },
  deleteDocument: {
    summary: "Delete a document; one on a locked service record needs an admin",
    method: "DELETE",
    path: "/documents/:id",
    access: "editLedger",
    input: byId,
    output: nothing,
  },
  getDocumentFile: {
    summary: "A document's bytes",
    method: "GET",
    path: "/documents/:id/file",
    access: "read",
    input: byId,
    reply: "file",
  },
  getDocumentThumbnail: {
    summary: "A small JPEG of the first page; 404 if it cannot be drawn",
    method: "GET",
    path: "/documents/:id/thumbnail",
    access: "read",
    input: byId,
    reply: "file",
  },
  suggestDocumentLinks: {
    summary: "Unlinked items whose model appears in a document's title or on its first page",
    method: "GET",
    path: "/documents/:id/suggestions",
    access: "read",
    input: byId,
    output: z.object({ equipmentIds: z.array(id) }),
  },
  copyDocument: {
    summary: "Copy a document, with its reading, to another vessel of the workspace",
    method: "POST",
    path: "/documents/:id/copy",
    access: "editLedger",
    input: z.object({ id, vesselId: id }),
    output: documentSchema,
    creates: true,
    slow: true,
  },
  createPhoto: {
    summary: "Upload a photo for a chat or a work order; `id` becomes its key",
    method: "POST",
    path: "/photos",
    access: "diagnose",
    input: z.object({ id: id.optional(), vesselId: id }),
    output: photoSchema,
    upload: true,
    creates: true,
    slow: true,
  },
  getPhoto: {
    summary: "A photo as JPEG",
    method: "GET",
    path: "/photos/:key",
    access: "read",
    input: z.object({ key: id, size: z.enum(["full", "print", "small"]).default("full") }),
    reply: "file",
  },
});
