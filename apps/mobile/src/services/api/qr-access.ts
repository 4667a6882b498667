import type { QrAccess, TechnicianView } from "@ledger/shared";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useLanguage } from "@/i18n";
import { serverNow } from "@/store/clock-store";
import { allPages, callApi } from "./index";
import { queryClient } from "./query-client";
import { send } from "./transport";

const qrKeys = { of: (vesselId: string) => ["qr-access", vesselId] as const };

export const useQrCodes = (vesselId: string): UseQueryResult<QrAccess[]> =>
  useQuery({
    queryKey: qrKeys.of(vesselId),
    queryFn: () => allPages((paging) => callApi("listQrAccess", { vesselId, ...paging })),
  });

/** Puts a code that was just made or revoked into its vessel's list. */
export const keepQrCode = (code: QrAccess): void =>
  void queryClient.setQueryData<QrAccess[]>(qrKeys.of(code.vesselId), (codes = []) => [
    ...codes.filter(({ id }) => id !== code.id),
    code,
  ]);

export function qrState({ revokedAt, expiresAt }: QrAccess): "live" | "revoked" | "expired" {
  if (revokedAt) return "revoked";
  return expiresAt && Date.parse(expiresAt) <= serverNow() ? "expired" : "live";
}

export interface TechnicianLink {
  origin: string;
  token: string;
}

export function readTechnicianLink(text: string): TechnicianLink | undefined {
  const [, origin, token] = /^(https?:\/\/[^\s?#@]+)\/t\/([\w-]{32})\/?$/.exec(text.trim()) ?? [];
  return origin && token ? { origin, token } : undefined;
}

/** The code may be another server's, so no sign-in goes with the request. Nothing outlives the screen. */
export function useTechnicianView({ origin, token }: TechnicianLink): UseQueryResult<TechnicianView> {
  const language = useLanguage();
  return useQuery({
    queryKey: ["technician-view", origin, token, language],
    queryFn: () => send({ origin, headers: { "Accept-Language": language } }, "getTechnicianView", { token }),
    gcTime: 0,
    staleTime: 0,
  });
}
