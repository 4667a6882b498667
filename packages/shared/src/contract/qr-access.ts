import { defineRoutes } from "./route";

export const qrAccessRoutes = defineRoutes({});
