import { defineRoutes } from "./route";

export const shopRoutes = defineRoutes({});
