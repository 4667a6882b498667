import { defineRoutes } from "./route";

export const serviceRecordRoutes = defineRoutes({});
