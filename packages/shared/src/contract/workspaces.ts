import { z } from "zod";
import { byId, id, paging } from "../schemas/primitives";
import { workspaceFields, workspaceSchema } from "../schemas/workspace";
import { defineRoutes } from "./route";

export const workspaceRoutes = defineRoutes({
  listWorkspaces: {
    summary: "The caller's workspaces",
    method: "GET",
    path: "/workspaces",
    access: "account",
    input: z.object(paging),
    output: workspaceSchema,
    reply: "page",
  },
  createWorkspace: {
    summary: "Create a workspace on the Free plan",
    method: "POST",
    path: "/workspaces",
    access: "account",
    input: workspaceFields.extend({ id: id.optional() }),
    output: workspaceSchema,
    creates: true,
  },
  getWorkspace: {
    summary: "One workspace",
    method: "GET",
    path: "/workspaces/:id",
    access: "read",
    input: byId,
    output: workspaceSchema,
  },
});
