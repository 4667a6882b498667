import type { SignedIn, User } from "@ledger/shared";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { defaultOrigin } from "@/lib/default-origin";
import { secrets } from "@/lib/secrets";
import { usePreferences } from "./preferences-store";

interface Account {
  /** The server that this device talks to. */
  origin: string;
  /** Stays when a sign-in expires, since their unsent edits do. */
  user: User | null;
  token: string | null;
  activeVesselId: string | null;
  /** A link that waits for a sign-in. It is stored, since a magic link comes back in a new tab or a new process. */
  destination: string | null;
  /** The user is to be offered a new password. */
  askPassword: boolean;
}

export const useAccount = create<Account>()(
  persist(
    (): Account => ({
      origin: defaultOrigin(),
      user: null,
      token: null,
      activeVesselId: null,
      destination: null,
      askPassword: false,
    }),
    {
      name: "account",
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ token, ...rest }) => rest,
      skipHydration: true,
    },
  ),
);

/** A token is filed under its server, so it can never be sent to another. SecureStore keys allow only `\w.-`. */
const tokenKey = (): string =>
  `token.${useAccount.getState().origin.replace(/[^a-z0-9.]/gi, (character) => `_${character.charCodeAt(0)}_`)}`;

export async function restoreAccount(): Promise<void> {
  await useAccount.persist.rehydrate();
  if (useAccount.getState().user) useAccount.setState({ token: await secrets.get(tokenKey()) });
}

export async function rememberSignIn({ token, user }: SignedIn): Promise<void> {
  await secrets.set(tokenKey(), token);
  usePreferences.setState(({ language, helm }) => ({
    language: user.locale ?? language,
    helm: user.helmTheme || helm,
  }));
  useAccount.setState((before) => ({
    token,
    user,
    activeVesselId: before.user?.id === user.id ? before.activeVesselId : null,
  }));
}

export async function forgetToken(): Promise<void> {
  useAccount.setState({ token: null });
  await secrets.remove(tokenKey());
}

export const chooseVessel = (activeVesselId: string): void => void useAccount.setState({ activeVesselId });
