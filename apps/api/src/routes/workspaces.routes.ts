import type { workspaceRoutes } from "@ledger/shared";
import { cancelWorkspaceDeletion, requestWorkspaceDeletion } from "../services/fleet/deletion.service";
import { leaveWorkspace } from "../services/fleet/seat.service";
import { createWorkspace, getWorkspace, listWorkspaces, updateWorkspace } from "../services/fleet/workspace.service";
import type { Handlers } from "./bind";

export const workspaceHandlers: Handlers<typeof workspaceRoutes> = {
  cancelWorkspaceDeletion,
  createWorkspace,
  getWorkspace,
  leaveWorkspace,
  listWorkspaces,
  requestWorkspaceDeletion,
  updateWorkspace,
};
