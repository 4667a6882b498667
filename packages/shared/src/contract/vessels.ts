import { z } from "zod";
import { byId, edit, id, paging, text } from "../schemas/primitives";
import { vesselFields, vesselSchema } from "../schemas/vessel";
import { defineRoutes } from "./route";

export const vesselRoutes = defineRoutes({
  listVessels: {
    summary: "The caller's vessels, in one workspace or all",
    method: "GET",
    path: "/vessels",
    access: "account",
    input: z.object({ workspaceId: id.optional(), ...paging }),
    output: vesselSchema,
    reply: "page",
  },
  createVessel: {
    summary: "Add a vessel",
    method: "POST",
    path: "/vessels",
    access: "administer",
    input: vesselFields.extend({ id: id.optional(), workspaceId: id }),
    output: vesselSchema,
    creates: true,
  },
  getVessel: {
    summary: "One vessel",
    method: "GET",
    path: "/vessels/:id",
    access: "read",
    input: byId,
    output: vesselSchema,
  },
  updateVessel: {
    summary: "Edit a vessel",
    method: "PATCH",
    path: "/vessels/:id",
    access: "administer",
    input: vesselFields.partial().extend(edit),
    output: vesselSchema,
  },
  deleteVessel: {
    summary: "Delete a vessel, given its name; it can be restored for 30 days",
    method: "DELETE",
    path: "/vessels/:id",
    access: "administer",
    input: z.object({ id, confirmName: text().default("") }),
    output: vesselSchema,
  },
  listDeletedVessels: {
    summary: "The vessels of a workspace that can still be restored",
    method: "GET",
    path: "/workspaces/:id/deleted-vessels",
    access: "administer",
    input: z.object({ id, ...paging }),
    output: vesselSchema,
    reply: "page",
  },
  restoreVessel: {
    summary: "Bring back a deleted vessel, if the plan has room",
    method: "POST",
    path: "/vessels/:id/restore",
    access: "administer",
    input: byId,
    output: vesselSchema,
  },
});
