import { View, type ViewProps } from "react-native";
import { space } from "@/theme";

interface Props extends ViewProps {
  gap?: keyof typeof space | "none";
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

const spacing = ({ gap, grow }: Props) => ({
  gap: gap === "none" ? 0 : gap && space[gap],
  ...(grow && { flex: 1, minWidth: 0 }),
});

export function Column({ gap = "md", grow, style, ...props }: Props) {
  return <View {...props} style={[spacing({ gap, grow }), style]} />;
}

export function Line({ gap = "sm", grow, wrap, top, style, ...props }: Props & { wrap?: boolean; top?: boolean }) {
  const direction = {
    flexDirection: "row",
    alignItems: top ? "flex-start" : "center",
    flexWrap: wrap ? "wrap" : "nowrap",
  } as const;
  return <View {...props} style={[direction, spacing({ gap, grow }), style]} />;
}
