import type { ServerStatus } from "@ledger/shared";
import { useQuery } from "@tanstack/react-query";
import { useAccount } from "@/store/account-store";
import { callApi } from "./index";
import { KEPT_ON_DEVICE } from "./query-client";

/** Whether the server can send mail, and whether its links work elsewhere. Undefined until it has said. */
export function useServerStatus(): ServerStatus | undefined {
  const origin = useAccount((account) => account.origin);
  return useQuery({
    queryKey: ["server-status", origin],
    queryFn: () => callApi("getHealth", {}),
    enabled: origin !== "",
    meta: KEPT_ON_DEVICE,
  }).data;
}
