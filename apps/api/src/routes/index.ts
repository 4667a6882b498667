import { contract, type Contract, type Route, type RouteName } from "@ledger/shared";
import { Router } from "express";
import { bind, type AnyHandler, type Handlers } from "./bind";
import { accountHandlers } from "./accounts.routes";
import { changeHandlers } from "./changes.routes";
import { documentHandlers } from "./documents.routes";
import { equipmentHandlers } from "./equipment.routes";
import { exportHandlers } from "./exports.routes";
import { faultCodeHandlers } from "./fault-codes.routes";
import { fleetHandlers } from "./fleet.routes";
import { healthHandlers } from "./health.routes";
import { qrAccessHandlers } from "./qr-access.routes";
import { searchHandlers } from "./search.routes";
import { seatHandlers } from "./seats.routes";
import { serviceRecordHandlers } from "./service-records.routes";
import { sessionHandlers } from "./sessions.routes";
import { shopHandlers } from "./shops.routes";
import { taskHandlers } from "./tasks.routes";
import { vesselHandlers } from "./vessels.routes";
import { workOrderHandlers } from "./work-orders.routes";
import { workspaceHandlers } from "./workspaces.routes";

const handlers: Handlers<Contract> = {
  ...accountHandlers,
  ...changeHandlers,
  ...documentHandlers,
  ...equipmentHandlers,
  ...exportHandlers,
  ...faultCodeHandlers,
  ...fleetHandlers,
  ...healthHandlers,
  ...qrAccessHandlers,
  ...searchHandlers,
  ...seatHandlers,
  ...serviceRecordHandlers,
  ...sessionHandlers,
  ...shopHandlers,
  ...taskHandlers,
  ...vesselHandlers,
  ...workOrderHandlers,
  ...workspaceHandlers,
};

export function apiRouter(): Router {
  const router = Router();
  // A fixed word in a path (`/seats/accept`) must be tried before a parameter in its place (`/seats/:id`).
  const parameters = ({ path }: Route): number => path.split(":").length;
  const routes = (Object.entries(contract) as [RouteName, Route][]).sort(
    ([, a], [, b]) => parameters(a) - parameters(b),
  );
  for (const [name, route] of routes) {
    router[route.method.toLowerCase() as Lowercase<Route["method"]>](
      route.path,
      bind(route, handlers[name] as AnyHandler),
    );
  }
  return router;
}
