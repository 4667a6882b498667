import type { RouteName, RouteReply, RouteRequest, WorkOrder } from "@ledger/shared";
import { callApi } from "@/services/api";
import { writeOnline } from "@/services/offline";

/** An action that needs the server. The order's queued edits go first, and its result is in the rows afterwards. */
export const actOn = <Name extends RouteName>(
  { id, vesselId }: WorkOrder,
  route: Name,
  input?: Omit<RouteRequest<Name>, "id">,
): Promise<RouteReply<Name>> => writeOnline(vesselId, () => callApi(route, { ...input, id } as RouteRequest<Name>));

export const newestFirst = (a: WorkOrder, b: WorkOrder): number => b.createdAt.localeCompare(a.createdAt);
