import { z } from "zod";
import { byId, id, paging } from "../schemas/primitives";
import { qrAccessFields, qrAccessSchema, technicianViewSchema } from "../schemas/qr-access";
import { defineRoutes } from "./route";

export const qrAccessRoutes = defineRoutes({
  listQrAccess: {
    summary: "A vessel's QR codes, dead ones included",
    method: "GET",
    path: "/qr-access",
    access: "administer",
    input: z.object({ vesselId: id, ...paging }),
    output: qrAccessSchema,
    reply: "page",
  },
  createQrAccess: {
    summary: "Make a QR code",
    method: "POST",
    path: "/qr-access",
    access: "administer",
    input: qrAccessFields.extend({ id: id.optional(), vesselId: id }),
    output: qrAccessSchema,
    creates: true,
    secret: true,
  },
  getQrAccess: {
    summary: "One QR code",
    method: "GET",
    path: "/qr-access/:id",
    access: "administer",
    input: byId,
    output: qrAccessSchema,
  },
  revokeQrAccess: {
    summary: "End a QR code at once",
    method: "POST",
    path: "/qr-access/:id/revoke",
    access: "administer",
    input: byId,
    output: qrAccessSchema,
    secret: true,
  },
  getTechnicianView: {
    summary: "What a QR code shows: a page, or data with `Accept: application/json`. 410 for any dead code",
    method: "GET",
    path: "/t/:token",
    access: "public",
    input: z.object({ token: z.string() }),
    output: technicianViewSchema,
  },
  getTechnicianFile: {
    summary: "A document within a QR code's scope",
    method: "GET",
    path: "/t/:token/documents/:id",
    access: "public",
    input: z.object({ token: z.string(), id }),
    reply: "file",
  },
});
