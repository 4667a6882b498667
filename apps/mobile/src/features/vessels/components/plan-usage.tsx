import { describeLimit, PLAN_LIMITS, type Limited, type Workspace } from "@ledger/shared";
import { View } from "react-native";
import { Column, Notice, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { radius, space, themedStyles } from "@/theme";

interface Props {
  workspace: Workspace;
  limited: Limited;
}

export function PlanMeter({ workspace, limited }: Props) {
  const t = useWords();
  const styles = useStyles();
  const used = workspace[`${limited}Used`];
  const limit = PLAN_LIMITS[workspace.plan][limited];
  return (
    <Column gap="xs">
      <Text variant="strong">{t(`vessels.used.${limited}`, { used, count: limit })}</Text>
      <View style={styles.track} aria-hidden>
        <View style={[styles.fill, { width: `${Math.min(100, (100 * used) / limit)}%` }]} />
      </View>
    </Column>
  );
}

/** Nothing while there is room. */
export function LimitNotice({ workspace, limited }: Props) {
  const t = useWords();
  const full = describeLimit(workspace.plan, limited, workspace[`${limited}Used`]);
  if (!full) return null;
  return (
    <Notice tone="warning" icon="arrow-up-circle-outline" message={t(full.words, full.values)}>
      <Text variant="small" ink="warning">
        {t("vessels.howToUpgrade")}
      </Text>
      <Text variant="caption" ink="warning" selectable>
        {workspace.id}
      </Text>
    </Notice>
  );
}

const useStyles = themedStyles(({ colors, borderWidth }) => ({
  track: {
    height: space.md,
    borderRadius: radius.round,
    borderWidth,
    borderColor: colors.line,
    backgroundColor: colors.tint,
    overflow: "hidden",
  },
  fill: { height: "100%", backgroundColor: colors.primary },
}));
