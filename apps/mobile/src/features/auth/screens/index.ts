import type { ScreenEntry } from "@/lib/screens";
import { SignInScreen } from "./sign-in-screen";

declare module "@/lib/screens" {
  interface ScreenParams {
    SignIn: undefined;
  }
}

export const authScreens: ScreenEntry[] = [
  { name: "SignIn", component: SignInScreen, path: "sign-in", audience: "signedOut" },
];
