import type { Language } from "@ledger/shared";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  helm: boolean;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null, helm: false }), {
    name: "preferences",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
