import { equipmentLabel, wholeTaskFields, type Equipment, type Task } from "@ledger/shared";
import { useController } from "react-hook-form";
import { FormDate, FormNumber, FormPage, FormText, useSchemaForm } from "@/components/form";
import { GonePage } from "@/components/ledger-parts";
import { Input, Panel, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo, useParams } from "@/lib/screens";
import { saveEdit, useRow } from "@/services/offline";
import { createTaskEdit, updateTaskEdit, type TaskValues } from "@/services/offline/ledger-edits";
import { newStamp, nowInstant } from "@/services/offline/stamp";

const BLANK = {
  title: "",
  intervalHours: null,
  intervalMonths: null,
  torqueSpecs: "",
  partNumbers: [],
  procedure: "",
  lastDoneDate: null,
  lastDoneHours: null,
};

export function TaskFormScreen() {
  const t = useWords();
  const { equipmentId, taskId } = useParams<"TaskForm">();
  const item = useRow("equipment", equipmentId);
  const task = useRow("tasks", taskId);
  return !item || (taskId && !task) ? <GonePage title={t("upkeep.edit")} /> : <TaskForm item={item} task={task} />;
}

function PartNumbersField() {
  const t = useWords();
  const { field, fieldState } = useController<{ partNumbers: string[] }, "partNumbers">({ name: "partNumbers" });
  // The fault is that of one line, or of the list as a whole.
  const error = [fieldState.error].flat().find(Boolean)?.message;
  return (
    <Input
      multiline
      label={t("ledger.task.partNumbers")}
      hint={t("upkeep.onePerLine")}
      autoCorrect={false}
      value={field.value.join("\n")}
      onChangeText={(text) => field.onChange(text.split("\n"))}
      error={error}
    />
  );
}

function TaskForm({ item, task }: { item: Equipment; task?: Task }) {
  const t = useWords();
  const go = useGo();
  const form = useSchemaForm(wholeTaskFields, task ?? BLANK);

  async function save(values: TaskValues): Promise<void> {
    await (task
      ? saveEdit(updateTaskEdit(task, item, form.changed(values), nowInstant()))
      : saveEdit(createTaskEdit(item, values, newStamp())));
    go.goBack();
  }

  return (
    <FormPage title={t(task ? "upkeep.edit" : "upkeep.add")} form={form} onSubmit={save}>
      <Text variant="strong">{equipmentLabel(item)}</Text>
      <FormText name="title" label={t("upkeep.title")} />
      <Panel title={t("ledger.task.interval")} icon="repeat-outline">
        <FormNumber name="intervalHours" label={t("upkeep.intervalHours")} />
        <FormNumber name="intervalMonths" label={t("upkeep.intervalMonths")} hint={t("upkeep.intervalHint")} whole />
      </Panel>
      <Panel title={t("ledger.task.lastDone")} icon="checkmark-done-outline">
        <FormDate name="lastDoneDate" label={t("history.date")} />
        <FormNumber name="lastDoneHours" label={t("upkeep.hoursThen")} hint={t("upkeep.lastDoneHint")} />
      </Panel>
      <PartNumbersField />
      <FormText name="torqueSpecs" label={t("ledger.task.torqueSpecs")} multiline />
      <FormText name="procedure" label={t("ledger.task.procedure")} multiline />
    </FormPage>
  );
}
