import type { VesselStanding } from "@ledger/shared";
import { Tag } from "@/components/ui";
import { useWords } from "@/i18n";

const COUNTS = [
  { key: "urgentOrders", tone: "danger", icon: "flame-outline" },
  { key: "dueTasks", tone: "danger", icon: "alert-circle-outline" },
  { key: "soonTasks", tone: "warning", icon: "time-outline" },
  { key: "openOrders", tone: "info", icon: "clipboard-outline" },
] as const;

export function StandingTags({ standing }: { standing: VesselStanding }) {
  const t = useWords();
  const counts = COUNTS.filter(({ key }) => standing[key] > 0);
  if (!counts.length) return <Tag tone="good" icon="checkmark" label={t("vessels.standing.clear")} />;
  return counts.map(({ key, ...look }) => (
    <Tag key={key} {...look} label={t(`vessels.standing.${key}`, { count: standing[key] })} />
  ));
}
