import { dueState, equipmentLabel, taskFacts } from "@ledger/shared";
import { DueStatus, FactGrid, GonePage } from "@/components/ledger-parts";
import { ask, Button, IconButton, ListRow, Page, Panel } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useGo, useParams } from "@/lib/screens";
import { useToday } from "@/lib/use-today";
import { useMay } from "@/services/api/vessels";
import { saveEdit, useRow } from "@/services/offline";
import { deleteTaskEdit } from "@/services/offline/ledger-edits";

export function TaskScreen() {
  const t = useWords();
  const go = useGo();
  const formats = useFormats();
  const today = useToday();
  const { vesselId, taskId } = useParams<"Task">();
  const task = useRow("tasks", taskId);
  const item = useRow("equipment", task?.equipmentId);
  const mayEdit = useMay("editLedger");
  if (!task || !item) return <GonePage title={t("technician.tasks")} />;
  const equipmentId = item.id;

  const remove = async (): Promise<void> => {
    const question = {
      title: t("items.deleteTitle", { name: task.title }),
      body: t("upkeep.deleteBody"),
      yes: t("common.delete"),
      danger: true,
    };
    if (!(await ask(question))) return;
    await saveEdit(deleteTaskEdit(task));
    go.goBack();
  };

  return (
    <Page
      title={task.title}
      actions={
        mayEdit && (
          <>
            <IconButton
              icon="create-outline"
              label={t("common.edit")}
              onPress={() => go.navigate("TaskForm", { vesselId, equipmentId, taskId })}
            />
            <IconButton icon="trash-outline" label={t("common.delete")} onPress={remove} />
          </>
        )
      }
      footer={
        <Button
          icon="checkmark"
          label={t("upkeep.markDone")}
          onPress={() => go.navigate("TaskDone", { vesselId, taskId })}
        />
      }
    >
      <ListRow
        card
        icon="construct-outline"
        title={equipmentLabel(item)}
        detail={item.compartment}
        unsent={task.unsent}
        onPress={() => go.navigate("EquipmentDetail", { vesselId, equipmentId })}
      />
      <Panel>
        <DueStatus state={dueState(task, item, today)} />
        <FactGrid facts={taskFacts(task, t, formats)} />
      </Panel>
    </Page>
  );
}
