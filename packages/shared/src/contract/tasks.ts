import { defineRoutes } from "./route";

export const taskRoutes = defineRoutes({});
