import type { ReactNode } from "react";
import { Pressable, StyleSheet, View, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "@/theme";

interface Props extends Omit<PressableProps, "style" | "children"> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything tapped: large enough for a wet thumb, and it shows the press. */
export function Touch({ style, children, ...props }: Props) {
  const { target, colors } = useTheme();
  return (
    <Pressable
      role="button"
      {...props}
      style={[{ minHeight: target, minWidth: target, justifyContent: "center", overflow: "hidden" }, style]}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && (
            <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.pressed, pointerEvents: "none" }]} />
          )}
        </>
      )}
    </Pressable>
  );
}
