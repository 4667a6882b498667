import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { radius, space, themedStyles, type Theme } from "@/theme";
import { Icon, type IconName } from "./icon";
import { Column, Line } from "./layout";
import { Text } from "./text";

interface Props {
  title?: string;
  icon?: IconName;
  /** Stands at the end of the header strip. */
  aside?: ReactNode;
  /** For a body of rows, which bring their own padding. */
  flush?: boolean;
  children: ReactNode;
}

export const raised = ({ colors, borderWidth, shadow }: Theme): ViewStyle => ({
  backgroundColor: colors.surface,
  borderColor: colors.line,
  borderWidth,
  borderRadius: radius.panel,
  boxShadow: shadow,
  overflow: "hidden",
});

export function Panel({ title, icon, aside, flush, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {title ? (
        <Line style={styles.strip}>
          {icon && <Icon name={icon} />}
          <Text variant="subheading" role="heading" style={styles.title}>
            {title}
          </Text>
          {aside}
        </Line>
      ) : null}
      {flush ? <View style={styles.rows}>{children}</View> : <Column style={styles.body}>{children}</Column>}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  panel: raised(theme),
  strip: {
    minHeight: theme.target,
    paddingHorizontal: space.lg,
    backgroundColor: theme.colors.tint,
    borderBottomWidth: theme.borderWidth,
    borderColor: theme.colors.line,
  },
  title: { flex: 1, paddingVertical: space.sm },
  body: { padding: space.lg },
  // Hides the first row's dividing line.
  rows: { marginTop: -theme.borderWidth },
}));
