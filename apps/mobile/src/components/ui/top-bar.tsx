import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH, space, themedStyles } from "@/theme";
import { Line } from "./layout";

export function TopBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Line gap="xs" style={styles.content}>
        {children}
      </Line>
    </View>
  );
}

const useStyles = themedStyles(({ colors, borderWidth }) => ({
  bar: { backgroundColor: colors.surface, borderBottomWidth: borderWidth, borderColor: colors.line },
  content: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center", minHeight: 60, paddingHorizontal: space.sm },
}));
