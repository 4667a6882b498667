import { useGo } from "@/lib/screens";
import { WorkspaceForm } from "../components/workspace-form";

export function CreateWorkspaceScreen() {
  const go = useGo();
  return <WorkspaceForm onCreated={(workspaceId) => go.replace("AddVessel", { workspaceId })} />;
}
