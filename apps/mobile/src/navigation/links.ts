import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import type { StackParams } from "@/lib/screens";
import { allScreens } from "./all-screens";

/** A screen has the same path in a browser and after the app's scheme. */
export const linksFor = (signedIn: boolean): LinkingOptions<StackParams> => ({
  prefixes: [createURL("/")],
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
});
