import { defineRoutes } from "./route";

export const seatRoutes = defineRoutes({});
