export { FirstRun } from "./components/first-run";
export { VesselHeader } from "./components/vessel-header";
