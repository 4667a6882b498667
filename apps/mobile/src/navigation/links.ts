import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { addEventListener, createURL, getInitialURL, parse } from "expo-linking";
import { offerServer } from "@/features/auth";
import type { StackParams } from "@/lib/screens";
import { takeStartPath } from "@/lib/start-path";
import { useAccount } from "@/store/account-store";
import { allScreens } from "./all-screens";

/** The system repeats the link that launched the app whenever it is asked, and navigation asks at every restart. */
let launchLinkUsed = false;

/** Whether a link can be followed as things stand. One from another server needs a yes, and then restarts navigation. */
function admit(url: string): boolean {
  const server = parse(url).queryParams?.server;
  return typeof server !== "string" || offerServer(server, url.replace(/^[^:]+:\/*/, ""));
}

function takeDestination(): string | undefined {
  const { destination } = useAccount.getState();
  useAccount.setState({ destination: null });
  return destination ?? undefined;
}

const needsSignIn = (screen: string | undefined): boolean =>
  screen !== undefined && !allScreens.some(({ name, audience }) => name === screen && audience);

/** A screen has the same path in a browser and after the app's scheme. Call once for each start of navigation. */
export function linksFor(signedIn: boolean): LinkingOptions<StackParams> {
  const prefix = createURL("/");
  let opening = takeStartPath() ?? (signedIn ? takeDestination() : undefined);
  return {
    prefixes: [prefix],
    config: {
      path: "app",
      initialRouteName: signedIn ? "Tabs" : "SignIn",
      screens: {
        Tabs: {
          path: "",
          screens: { Home: "", Equipment: "equipment", Documents: "documents", Diagnose: "diagnose", Orders: "orders" },
        },
        ...Object.fromEntries(allScreens.map(({ name, path }) => [name, path])),
      },
    },
    getStateFromPath(asked, config) {
      const path = opening ?? asked;
      opening = undefined;
      const state = getStateFromPath(path, config);
      if (signedIn || !needsSignIn(state?.routes.at(-1)?.name)) return state;
      useAccount.setState({ destination: path });
      return { routes: [{ name: "SignIn" }] };
    },
    async getInitialURL() {
      const url = launchLinkUsed ? null : await getInitialURL();
      launchLinkUsed = true;
      if (!url || !admit(url)) return opening && prefix;
      opening = undefined;
      return url;
    },
    subscribe(follow) {
      const subscription = addEventListener("url", ({ url }) => admit(url) && follow(url));
      return () => subscription.remove();
    },
  };
}
