import { z } from "zod";
import { calendarDate } from "../schemas/primitives";
import { vesselStandingSchema } from "../schemas/vessel";
import { defineRoutes } from "./route";

export const fleetRoutes = defineRoutes({
  getFleet: {
    summary: "How each of the caller's vessels stands, worst first",
    method: "GET",
    path: "/fleet",
    access: "account",
    input: z.object({ today: calendarDate.optional() }),
    output: z.object({ vessels: z.array(vesselStandingSchema) }),
  },
});
