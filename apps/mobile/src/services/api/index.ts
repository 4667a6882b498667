import { contract, splitInput, type Page, type RouteName, type RouteRequest } from "@ledger/shared";
import { currentLanguage, say } from "@/i18n";
import { forgetToken, useAccount } from "@/store/account-store";
import { noteServerTime } from "@/store/clock-store";
import { useConnection } from "@/store/connection-store";
import { OfflineError, refusalOf } from "./failure";
import { send, type Call } from "./transport";

export * from "./failure";

export function requestHeaders(): Record<string, string> {
  const { token } = useAccount.getState();
  return { "Accept-Language": currentLanguage(), ...(token && { Authorization: `Bearer ${token}` }) };
}

/** For the routes that `callApi` does not serve: files, uploads and streams. */
export function urlOf<Name extends RouteName>(name: Name, input: Partial<RouteRequest<Name>>): string {
  const route = contract[name];
  const { path, fields } = splitInput(route, input);
  const query = Object.entries(fields).flatMap(([key, value]) =>
    value === undefined ? [] : `${key}=${encodeURIComponent(String(value))}`,
  );
  return useAccount.getState().origin + path + (query.length ? `?${query.join("&")}` : "");
}

/** Lets the outcome of any request tell the app whether it is online and still signed in. */
export async function observed<Result>(request: Promise<Result>): Promise<Result> {
  const { token } = useAccount.getState();
  try {
    const result = await request;
    useConnection.setState({ online: true });
    return result;
  } catch (error) {
    const refusal = refusalOf(error);
    if (refusal || error instanceof OfflineError) useConnection.setState({ online: refusal !== undefined });
    if (refusal?.code === "sign_in" && token === useAccount.getState().token) await forgetToken();
    throw error;
  }
}

export const callApi: Call = (name, input, options) =>
  observed(
    send(
      { origin: useAccount.getState().origin, headers: requestHeaders(), onServerTime: noteServerTime },
      name,
      input,
      options,
    ),
  );

export async function allPages<Row>(
  fetchPage: (paging: { limit: number; cursor?: string }) => Promise<Page<Row>>,
): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ limit: 1000, cursor });
    rows.push(...page.data);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return rows;
}

/** A fault of the device, already in the user's words. */
export class ExplainedError extends Error {}

export function explain(error: unknown): string {
  if (error instanceof ExplainedError) return error.message;
  return refusalOf(error)?.message ?? say(error instanceof OfflineError ? "common.noNetwork" : "common.unexpected");
}
