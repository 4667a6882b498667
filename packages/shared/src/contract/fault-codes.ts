import { defineRoutes } from "./route";

export const faultCodeRoutes = defineRoutes({});
