import { byId } from "../schemas/primitives";
import { defineRoutes } from "./route";

export const exportRoutes = defineRoutes({
  exportWorkspace: {
    summary: "The workspace as a ZIP of documents, photos, work orders and CSV tables",
    method: "GET",
    path: "/workspaces/:id/export",
    access: "administer",
    input: byId,
    reply: "file",
  },
});
