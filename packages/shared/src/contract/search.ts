import { z } from "zod";
import { byId, id, text } from "../schemas/primitives";
import { proposalsSchema, searchHitSchema } from "../schemas/search";
import { defineRoutes } from "./route";

export const searchRoutes = defineRoutes({
  search: {
    summary: "The best 8 pages of a vessel's manuals, or of one item's",
    method: "GET",
    path: "/search",
    access: "read",
    input: z.object({
      vesselId: id,
      equipmentId: id.optional(),
      q: text(4000).optional(),
      faultCode: text().optional(),
    }),
    output: z.array(searchHitSchema),
  },
  listProposals: {
    summary: "Fault codes and service intervals in an item's manuals that it does not have yet",
    method: "GET",
    path: "/equipment/:id/proposals",
    access: "read",
    input: byId,
    output: proposalsSchema,
  },
});
