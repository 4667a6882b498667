import type { MessageAllowance } from "@ledger/shared";
import { useQuery } from "@tanstack/react-query";
import { callApi } from "@/services/api";

const RECHECK_MS = 60_000;

export const allowanceKey = ["message-allowance"] as const;

/** Undefined until the server has said. Once spent it is asked for now and then, so that a new day opens the chat. */
export const useAllowance = (): MessageAllowance | undefined =>
  useQuery({
    queryKey: allowanceKey,
    queryFn: () => callApi("getMessageAllowance", {}),
    refetchInterval: ({ state }) => (state.data?.remaining === 0 ? RECHECK_MS : false),
  }).data;
