import type { ReactNode } from "react";
import { View } from "react-native";
import { useWords } from "@/i18n";
import { radius, space, themedStyles } from "@/theme";
import { Icon, type IconName } from "./icon";
import { Column, Line } from "./layout";
import { raised } from "./panel";
import { Tag } from "./tag";
import { Text } from "./text";
import { Touch } from "./touch";

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** In place of the icon. */
  picture?: ReactNode;
  tags?: ReactNode;
  /** A control of its own at the end, outside what `onPress` covers. */
  action?: ReactNode;
  unsent?: boolean;
  /** A card of its own, as in a screen's main list; otherwise a row of a flush Panel. */
  card?: boolean;
  onPress?(): void;
  children?: ReactNode;
}

export function ListRow({ title, detail, icon, picture, tags, action, unsent, card, onPress, children }: Props) {
  const t = useWords();
  const styles = useStyles();
  const Body = onPress ? Touch : View;
  return (
    <Line gap="none" style={card ? styles.card : styles.row}>
      <Body onPress={onPress} style={styles.body}>
        {picture ??
          (icon && (
            <View style={styles.disc}>
              <Icon name={icon} />
            </View>
          ))}
        <Column gap="xs" grow>
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="small" ink="muted" numberOfLines={3}>
              {detail}
            </Text>
          ) : null}
          {children}
          {tags || unsent ? (
            <Line wrap gap="xs">
              {tags}
              {unsent && <Tag label={t("offline.unsent")} icon="cloud-upload-outline" />}
            </Line>
          ) : null}
        </Column>
        {onPress && !action && <Icon name="chevron-forward" ink="muted" />}
      </Body>
      {action && <View style={styles.action}>{action}</View>}
    </Line>
  );
}

const useStyles = themedStyles((theme) => ({
  card: raised(theme),
  row: { borderTopWidth: theme.borderWidth, borderColor: theme.colors.line },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  disc: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.colors.tint,
  },
  action: { paddingRight: space.sm },
}));
