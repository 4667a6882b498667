import {
  doneReadingTime,
  equipmentLabel,
  hoursText,
  readingAt,
  taskDoneFields,
  type Equipment,
  type Task,
} from "@ledger/shared";
import { useWatch } from "react-hook-form";
import { FormDate, FormNumber, FormPage, FormText, useSchemaForm } from "@/components/form";
import { GonePage } from "@/components/ledger-parts";
import { Fact, toast } from "@/components/ui";
import { BillFields, useBlankBill } from "@/features/history";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { today } from "@/lib/calendar";
import { useGo, useParams } from "@/lib/screens";
import { saveEdit, useRow } from "@/services/offline";
import { markTaskDoneEdit, type DoneValues } from "@/services/offline/ledger-edits";
import { newStamp, nowInstant } from "@/services/offline/stamp";
import { useAccount } from "@/store/account-store";

/** Work done today was done by now; on an earlier day, by that day's end on the device's own clock. */
const doneAtOf = (date: string, now: string): string =>
  date < today() ? new Date(`${date}T23:59:59.999`).toISOString() : now;

export function TaskDoneScreen() {
  const t = useWords();
  const task = useRow("tasks", useParams<"TaskDone">().taskId);
  const item = useRow("equipment", task?.equipmentId);
  return task && item ? <TaskDoneForm task={task} item={item} /> : <GonePage title={t("upkeep.markDone")} />;
}

function TaskDoneForm({ task, item }: { task: Task; item: Equipment }) {
  const t = useWords();
  const go = useGo();
  const formats = useFormats();
  const userId = useAccount(({ user }) => user?.id ?? "");
  const form = useSchemaForm(taskDoneFields, {
    date: today(),
    hours: null,
    description: task.title,
    ...useBlankBill(),
  });
  const date = useWatch({ control: form.control, name: "date" });
  const fallback = date === today() ? item.runHours : null;

  async function save(values: DoneValues): Promise<void> {
    if (values.date > today()) return form.setError("date", { message: t("upkeep.futureDate") });
    const { hours } = values;
    const now = nowInstant();
    const doneAt = doneAtOf(values.date, now);
    // Offline, the server's refusal would come weeks later.
    const before =
      typeof hours === "number" && readingAt(item.readings, doneReadingTime(item.readings, hours, doneAt, now));
    if (before && hours < before.hours)
      return form.setError("hours", { message: t("ledger.hoursLower", { hours: before.hours }) });
    await saveEdit(markTaskDoneEdit(task, item, { ...values, doneAt }, userId, newStamp()));
    toast(t("upkeep.recorded"));
    go.goBack();
  }

  return (
    <FormPage title={t("upkeep.markDone")} submitLabel={t("upkeep.saveRecord")} form={form} onSubmit={save}>
      <Fact label={equipmentLabel(item)} value={task.title} />
      <FormDate name="date" label={t("history.date")} />
      {task.intervalHours !== null && (
        <FormNumber
          name="hours"
          label={t("items.hours.reading")}
          hint={t("upkeep.hoursHint")}
          placeholder={fallback === null ? undefined : hoursText(fallback, t, formats)}
        />
      )}
      <FormText name="description" label={t("history.description")} multiline />
      <BillFields />
    </FormPage>
  );
}
