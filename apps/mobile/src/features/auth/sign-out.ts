import { ask, toast } from "@/components/ui";
import { say } from "@/i18n";
import { readServerAddress } from "@/lib/server-address";
import { HOME_PATH, startAt } from "@/lib/start-path";
import { callApi } from "@/services/api";
import { accountData, eraseAccountData } from "@/services/offline";
import { forgetFiles } from "@/services/offline/downloads";
import { forgetToken, useAccount } from "@/store/account-store";
import { useConnection } from "@/store/connection-store";
import { usePreferences } from "@/store/preferences-store";

/** Leaves nothing for the next user, and goes on to `path`. False if the user would rather keep their unsent edits. */
export async function signOut(path = HOME_PATH): Promise<boolean> {
  const { queue } = accountData().ledger;
  if (useConnection.getState().online) await queue.flush().catch(() => {});
  const count = queue.edits.filter(({ state }) => state !== "sent").length;
  const warning = {
    title: say("auth.unsentTitle"),
    body: say("auth.unsent", { count }),
    yes: say("auth.signOutAnyway"),
    danger: true,
  };
  if (count && !(await ask(warning))) return false;
  // Signing out must work at sea too. A token that the server never hears of again ends by itself.
  const told = callApi("signOut", {}).catch(() => {});
  if (useConnection.getState().online) await told;
  await forgetFiles();
  startAt(path);
  useAccount.setState({ destination: null, askPassword: false });
  await Promise.all([eraseAccountData(), forgetToken()]);
  usePreferences.setState(usePreferences.getInitialState());
  return true;
}

/** Only while signed out, so that no token is at hand to be sent there. */
export const chooseServer = (origin: string): void =>
  void useAccount.setState({ origin, user: null, activeVesselId: null, destination: null });

async function moveTo(origin: string, path: string): Promise<void> {
  const signedIn = useAccount.getState().token !== null;
  const body = say(signedIn ? "auth.server.askSignedIn" : "auth.server.ask", { origin });
  if (!(await ask({ title: say("auth.server.askTitle"), body, yes: say("auth.server.use") }))) return;
  if (signedIn && !(await signOut())) return;
  startAt(path);
  chooseServer(origin);
}

/** True if a link's server is the one in use. Otherwise the user is asked, and on a yes `path` opens there. */
export function offerServer(server: string, path: string): boolean {
  const address = readServerAddress(server);
  if ("fault" in address) toast(say(`auth.server.${address.fault}`));
  else if (address.origin === useAccount.getState().origin) return true;
  else void moveTo(address.origin, path);
  return false;
}
