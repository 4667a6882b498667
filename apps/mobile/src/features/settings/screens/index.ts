import type { ScreenEntry } from "@/lib/screens";
import { DeletionScreen } from "./deletion-screen";
import { SettingsScreen } from "./settings-screen";
import { WorkspaceScreen } from "./workspace-screen";

declare module "@/lib/screens" {
  interface ScreenParams {
    Settings: undefined;
    Workspace: { workspaceId: string };
    Deletion: undefined;
  }
}

export const settingsScreens: ScreenEntry[] = [
  { name: "Settings", component: SettingsScreen, path: "settings" },
  { name: "Workspace", component: WorkspaceScreen, path: "workspaces/:workspaceId" },
  { name: "Deletion", component: DeletionScreen, path: "settings/deletion" },
];
