import { useNavigation, useRoute, type NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

export type TabParams = Record<"Home" | "Equipment" | "Documents" | "Diagnose" | "Orders", undefined>;

/**
 * Each feature adds its screens here from its own `screens/index.ts`.
 * A screen with a `vesselId` stays on that vessel whatever the switcher does, and opening it switches to it.
 */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type StackParams = { [Name in keyof ScreenParams]: ScreenParams[Name] };

export interface ScreenEntry {
  name: keyof ScreenParams;
  component: ComponentType;
  /** Below /app/. Parameters that it does not name go into the query, and come back from a link as strings. */
  path: string;
  /** Signed-in users, unless said otherwise. */
  audience?: "signedOut" | "anyone";
}

export const useGo = (): NativeStackNavigationProp<StackParams> => useNavigation();

export const useParams = <Name extends keyof ScreenParams>(): ScreenParams[Name] =>
  useRoute().params as ScreenParams[Name];
