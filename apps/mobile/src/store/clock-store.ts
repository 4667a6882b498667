import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Less than this is the network's delay, not the clock's error. */
const NOISE_MS = 250;

/** How far the server's clock is ahead of this device's. */
export const clockStore = create(
  persist(() => ({ offsetMs: 0 }), {
    name: "clock",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function noteServerTime(milliseconds: number): void {
  const offsetMs = milliseconds - Date.now();
  if (Math.abs(offsetMs - clockStore.getState().offsetMs) > NOISE_MS) clockStore.setState({ offsetMs });
}

export const serverNow = (): number => Date.now() + clockStore.getState().offsetMs;
