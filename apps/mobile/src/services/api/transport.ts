import {
  contract,
  hasBody,
  splitInput,
  type Route,
  type RouteName,
  type RouteReply,
  type RouteRequest,
} from "@ledger/shared";
import axios from "axios";
import { OfflineError, readAnswer } from "./failure";

const TIMEOUT_MS = 20_000;
const SLOW_TIMEOUT_MS = 90_000;

export interface Endpoint {
  origin: string;
  headers: Record<string, string>;
  onServerTime?(milliseconds: number): void;
}

export interface CallOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
}

export type Call = <Name extends RouteName>(
  name: Name,
  input: RouteRequest<Name>,
  options?: CallOptions,
) => Promise<RouteReply<Name>>;

/** One JSON request, shaped by the contract. */
export async function send<Name extends RouteName>(
  endpoint: Endpoint,
  name: Name,
  input: RouteRequest<Name>,
  options: CallOptions = {},
): Promise<RouteReply<Name>> {
  const route: Route = contract[name];
  const { path, fields } = splitInput(route, input);
  const response = await axios
    .request<unknown>({
      url: endpoint.origin + path,
      method: route.method,
      ...(hasBody(route) ? { data: fields } : { params: fields }),
      headers: { Accept: "application/json", ...endpoint.headers, "Idempotency-Key": options.idempotencyKey },
      timeout: route.slow ? SLOW_TIMEOUT_MS : TIMEOUT_MS,
      signal: options.signal,
      validateStatus: null,
    })
    .catch((error: unknown) => {
      throw axios.isCancel(error) ? error : new OfflineError();
    });
  const answer = readAnswer(response.status, response.data);
  const serverTime = Number(response.headers["server-time"]);
  if (serverTime) endpoint.onServerTime?.(serverTime);
  return (route.reply === "page" ? answer : answer.data) as RouteReply<Name>;
}
