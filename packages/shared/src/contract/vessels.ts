import { z } from "zod";
import { byId, id, paging } from "../schemas/primitives";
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
});
