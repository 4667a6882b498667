import type { User } from "@ledger/shared";
import { useQuery } from "@tanstack/react-query";
import { callApi } from "@/services/api";
import { useAccount } from "@/store/account-store";
import { usePreferences } from "@/store/preferences-store";

const REFRESH_MS = 5 * 60_000;

/** Takes over what changed on the server since this device last heard, and leaves the device's other choices be. */
export function noteProfile(user: User): void {
  const known = useAccount.getState().user;
  if (known?.id !== user.id) return;
  useAccount.setState({ user });
  if (user.locale !== known.locale) usePreferences.setState({ language: user.locale });
  if (user.helmTheme !== known.helmTheme) usePreferences.setState({ helm: user.helmTheme });
}

async function exchangeProfile(): Promise<null> {
  const before = useAccount.getState().user;
  const { language, helm } = usePreferences.getState();
  const mine = {
    ...(language !== before?.locale && { locale: language }),
    ...(helm !== before?.helmTheme && { helmTheme: helm }),
  };
  if (!Object.keys(mine).length) noteProfile(await callApi("getMe", {}));
  else {
    const saved = await callApi("updateMe", mine);
    // Our own change coming back is no news, and must not undo a later toggle.
    useAccount.setState(({ user }) => ({ user: user && { ...user, ...mine } }));
    noteProfile(saved);
  }
  return null;
}

/** Language and helm mode act on the device at once, and follow the user to other devices when there is a connection. */
export function useProfileSync(): void {
  const { language, helm } = usePreferences();
  const known = useAccount(({ user }) => [user?.locale, user?.helmTheme].join());
  // A query, so that it runs again on reconnecting; its key makes it run after each change on either side.
  useQuery({
    queryKey: ["profile", language, helm, known],
    queryFn: exchangeProfile,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: REFRESH_MS,
  });
}
