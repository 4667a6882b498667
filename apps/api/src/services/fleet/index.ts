export { listAllWorkspaces, setPlan, type WorkspaceUsage } from "./workspace.service";
