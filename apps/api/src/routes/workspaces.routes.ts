import type { workspaceRoutes } from "@ledger/shared";
import { createWorkspace, getWorkspace, listWorkspaces } from "../services/fleet/workspace.service";
import type { Handlers } from "./bind";

export const workspaceHandlers: Handlers<typeof workspaceRoutes> = { createWorkspace, getWorkspace, listWorkspaces };
