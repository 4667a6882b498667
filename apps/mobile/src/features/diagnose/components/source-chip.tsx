import type { Source } from "@ledger/shared";
import { Icon, Line, Tag, Text, Touch } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { useVessel } from "@/services/api/vessels";
import { radius, space, themedStyles } from "@/theme";

const ICONS = {
  task: "clipboard-outline",
  ledger: "clipboard-outline",
  playbook: "compass-outline",
  user: "person-outline",
} as const;

/** Where a statement comes from. A manual's chip opens the page. */
export function SourceChip({ source }: { source: Source }) {
  const t = useWords();
  const go = useGo();
  const styles = useStyles();
  const { id: vesselId } = useVessel();
  if (source.kind !== "manual") {
    const label = t(`diagnose.source.${source.kind}`, source.kind === "task" ? { title: source.title } : {});
    return <Tag icon={ICONS[source.kind]} label={label} />;
  }
  const { documentId, page, title } = source;
  return (
    <Touch
      aria-label={t("diagnose.source.open", { title, page })}
      onPress={() => go.navigate("DocumentViewer", { vesselId, documentId, page })}
      style={styles.chip}
    >
      <Line gap="xs">
        <Icon name="book-outline" size={16} />
        <Text variant="caption" ink="primary" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" ink="primary" style={styles.page}>
          {t("diagnose.source.page", { page })}
        </Text>
        <Icon name="chevron-forward" size={14} />
      </Line>
    </Touch>
  );
}

const useStyles = themedStyles(({ tones, borderWidth, target }) => ({
  chip: {
    minHeight: target - 4,
    maxWidth: "100%",
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth,
    borderColor: tones.info.line,
    backgroundColor: tones.info.fill,
  },
  page: { flexShrink: 0 },
}));
