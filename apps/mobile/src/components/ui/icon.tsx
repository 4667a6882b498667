import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps } from "react";
import { useInk, type Ink } from "./text";

export type IconName = ComponentProps<typeof Ionicons>["name"];

/** Decoration: whatever holds it carries the name. */
export function Icon({ name, size = 20, ink = "primary" }: { name: IconName; size?: number; ink?: Ink }) {
  return <Ionicons name={name} size={size} color={useInk(ink)} aria-hidden />;
}
