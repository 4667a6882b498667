import { dueState, intervalText, type Equipment } from "@ledger/shared";
import { DueStatus, FirstRows } from "@/components/ledger-parts";
import { Blank, Button, ListRow } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useGo } from "@/lib/screens";
import { useToday } from "@/lib/use-today";
import { useMay } from "@/services/api/vessels";
import { useRows } from "@/services/offline";

const ORDER = { due: 0, soon: 1, ok: 2 };

export function ItemTasks({ item }: { item: Equipment }) {
  const t = useWords();
  const go = useGo();
  const formats = useFormats();
  const today = useToday();
  const mayEdit = useMay("editLedger");
  const { id: equipmentId, vesselId } = item;
  const tasks = useRows("tasks")
    .filter((task) => task.equipmentId === equipmentId)
    .map((task) => ({ ...task, ...dueState(task, item, today) }))
    .sort((a, b) => ORDER[a.status] - ORDER[b.status] || a.title.localeCompare(b.title));
  return (
    <>
      {!tasks.length && <Blank icon="calendar-outline" message={t("upkeep.none")} />}
      <FirstRows rows={tasks}>
        {(task) => (
          <ListRow
            card
            key={task.id}
            title={task.title}
            detail={intervalText(task, t, formats.number)}
            unsent={task.unsent}
            onPress={() => go.navigate("Task", { vesselId, taskId: task.id })}
          >
            <DueStatus state={task} />
          </ListRow>
        )}
      </FirstRows>
      {mayEdit && (
        <Button
          look="secondary"
          icon="add"
          label={t("upkeep.add")}
          onPress={() => go.navigate("TaskForm", { vesselId, equipmentId })}
        />
      )}
    </>
  );
}
