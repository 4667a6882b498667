import { dueList } from "@ledger/shared";
import { useMemo } from "react";
import { DueStatus, FirstRows } from "@/components/ledger-parts";
import { ListRow, Panel, Tag } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { useToday } from "@/lib/use-today";
import { useRows } from "@/services/offline";

export function DuePanel() {
  const t = useWords();
  const go = useGo();
  const today = useToday();
  const tasks = useRows("tasks");
  const equipment = useRows("equipment");
  const list = useMemo(() => dueList(tasks, equipment, today), [tasks, equipment, today]);
  const tone = list[0]?.status === "due" ? "danger" : "warning";
  return (
    <Panel
      flush
      title={t("home.due")}
      icon="time-outline"
      aside={list.length > 0 && <Tag label={String(list.length)} tone={tone} />}
    >
      <FirstRows rows={list} first={5}>
        {(entry) => (
          <ListRow
            key={entry.taskId}
            title={entry.title}
            detail={entry.equipmentName}
            onPress={() => go.navigate("Task", { vesselId: entry.vesselId, taskId: entry.taskId })}
          >
            <DueStatus state={entry} />
          </ListRow>
        )}
      </FirstRows>
      {!list.length && tasks.length > 0 && <ListRow icon="checkmark-circle-outline" title={t("home.nothingDue")} />}
      {!tasks.length && <ListRow icon="calendar-outline" title={t("upkeep.none")} detail={t("home.noTasksHint")} />}
    </Panel>
  );
}
