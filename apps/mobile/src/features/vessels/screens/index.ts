import type { ScreenEntry } from "@/lib/screens";
import { AddVesselScreen } from "./add-vessel-screen";
import { CreateWorkspaceScreen } from "./create-workspace-screen";
import { EditVesselScreen } from "./edit-vessel-screen";
import { FleetScreen } from "./fleet-screen";

declare module "@/lib/screens" {
  interface ScreenParams {
    CreateWorkspace: undefined;
    AddVessel: { workspaceId: string };
    EditVessel: { vesselId: string };
    Fleet: undefined;
  }
}

export const vesselScreens: ScreenEntry[] = [
  { name: "CreateWorkspace", component: CreateWorkspaceScreen, path: "new-workspace" },
  { name: "AddVessel", component: AddVesselScreen, path: "workspaces/:workspaceId/new-vessel" },
  { name: "EditVessel", component: EditVesselScreen, path: "vessels/:vesselId/edit" },
  { name: "Fleet", component: FleetScreen, path: "fleet" },
];
