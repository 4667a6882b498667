import { defineRoutes } from "./route";

export const fleetRoutes = defineRoutes({});
