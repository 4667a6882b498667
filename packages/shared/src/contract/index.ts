import { accountRoutes } from "./accounts";
import { changeRoutes } from "./changes";
import { documentRoutes } from "./documents";
import { equipmentRoutes } from "./equipment";
import { exportRoutes } from "./exports";
import { faultCodeRoutes } from "./fault-codes";
import { fleetRoutes } from "./fleet";
import { healthRoutes } from "./health";
import { qrAccessRoutes } from "./qr-access";
import { searchRoutes } from "./search";
import { seatRoutes } from "./seats";
import { serviceRecordRoutes } from "./service-records";
import { sessionRoutes } from "./sessions";
import { shopRoutes } from "./shops";
import { taskRoutes } from "./tasks";
import { vesselRoutes } from "./vessels";
import { workOrderRoutes } from "./work-orders";
import { workspaceRoutes } from "./workspaces";
import type { InputOf, ReplyOf, RequestOf } from "./route";

export type { ServerStatus } from "./health";
export * from "./route";
export {
  accountRoutes,
  changeRoutes,
  documentRoutes,
  equipmentRoutes,
  exportRoutes,
  faultCodeRoutes,
  fleetRoutes,
  healthRoutes,
  qrAccessRoutes,
  searchRoutes,
  seatRoutes,
  serviceRecordRoutes,
  sessionRoutes,
  shopRoutes,
  taskRoutes,
  vesselRoutes,
  workOrderRoutes,
  workspaceRoutes,
};

/** Every route of the API, once. The server validates by it, the app is typed by it, and the docs are made from it. */
export const contract = {
  ...accountRoutes,
  ...changeRoutes,
  ...documentRoutes,
  ...equipmentRoutes,
  ...exportRoutes,
  ...faultCodeRoutes,
  ...fleetRoutes,
  ...healthRoutes,
  ...qrAccessRoutes,
  ...searchRoutes,
  ...seatRoutes,
  ...serviceRecordRoutes,
  ...sessionRoutes,
  ...shopRoutes,
  ...taskRoutes,
  ...vesselRoutes,
  ...workOrderRoutes,
  ...workspaceRoutes,
};

export type Contract = typeof contract;
export type RouteName = keyof Contract;
export type RouteRequest<Name extends RouteName> = RequestOf<Contract[Name]>;
export type RouteInput<Name extends RouteName> = InputOf<Contract[Name]>;
export type RouteReply<Name extends RouteName> = ReplyOf<Contract[Name]>;
