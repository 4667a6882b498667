import { z } from "zod";
import { nothing } from "../schemas/primitives";
import { defineRoutes } from "./route";

const serverStatusSchema = z.object({ mail: z.boolean(), localLinks: z.boolean() });
export type ServerStatus = z.infer<typeof serverStatusSchema>;

export const healthRoutes = defineRoutes({
  getHealth: {
    summary: "200 once ready to serve",
    method: "GET",
    path: "/health",
    access: "public",
    input: nothing,
    output: serverStatusSchema,
  },
});
