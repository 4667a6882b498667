import type { ScreenEntry } from "@/lib/screens";
import { MagicLinkScreen } from "./magic-link-screen";
import { SignInScreen } from "./sign-in-screen";

declare module "@/lib/screens" {
  interface ScreenParams {
    SignIn: undefined;
    MagicLink: { token: string } | undefined;
  }
}

export const authScreens: ScreenEntry[] = [
  { name: "SignIn", component: SignInScreen, path: "sign-in", audience: "signedOut" },
  { name: "MagicLink", component: MagicLinkScreen, path: "magic", audience: "anyone" },
];
