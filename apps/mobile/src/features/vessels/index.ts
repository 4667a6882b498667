export { ConfirmByName } from "./components/confirm-by-name";
export { FirstRun } from "./components/first-run";
export { expectToLose, LostVessels } from "./components/lost-vessels";
export { LimitNotice, PlanMeter } from "./components/plan-usage";
export { VesselHeader } from "./components/vessel-header";
export { WorkspaceScope } from "./components/workspace-scope";
