import { z } from "zod";
import { byId, id, nothing, paging } from "../schemas/primitives";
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
  updateWorkspace: {
    summary: "Rename a workspace",
    method: "PATCH",
    path: "/workspaces/:id",
    access: "administer",
    input: workspaceFields.partial().extend({ id }),
    output: workspaceSchema,
  },
  leaveWorkspace: {
    summary: "Give up the caller's own seat",
    method: "POST",
    path: "/workspaces/:id/leave",
    access: "read",
    input: byId,
    output: nothing,
  },
  requestWorkspaceDeletion: {
    summary: "Mark a workspace to be purged in 30 days",
    method: "POST",
    path: "/workspaces/:id/deletion",
    access: "administer",
    input: byId,
    output: workspaceSchema,
  },
  cancelWorkspaceDeletion: {
    summary: "Keep a marked workspace after all",
    method: "DELETE",
    path: "/workspaces/:id/deletion",
    access: "administer",
    input: byId,
    output: workspaceSchema,
  },
});
