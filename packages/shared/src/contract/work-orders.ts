import { defineRoutes } from "./route";

export const workOrderRoutes = defineRoutes({});
