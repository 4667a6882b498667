import { defineRoutes } from "./route";

export const sessionRoutes = defineRoutes({});
