import { z } from "zod";
import { changesSchema } from "../schemas/changes";
import { id, text } from "../schemas/primitives";
import { defineRoutes } from "./route";

export const changeRoutes = defineRoutes({
  listChanges: {
    summary: "What changed aboard since a cursor; without one, everything",
    method: "GET",
    path: "/vessels/:id/changes",
    access: "read",
    input: z.object({ id, cursor: text().optional() }),
    output: changesSchema,
  },
});
