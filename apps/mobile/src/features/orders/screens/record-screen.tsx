import { orderRecordFields, type Task, type WorkOrder } from "@ledger/shared";
import { useController } from "react-hook-form";
import { FormDate, FormNumber, FormPage, FormText, useSchemaForm } from "@/components/form";
import { Button, CheckRow, Notice, Panel } from "@/components/ui";
import { BillFields, useBlankBill } from "@/features/history";
import { useWords } from "@/i18n";
import { toCalendarDate } from "@/lib/calendar";
import { useGo } from "@/lib/screens";
import { useRow, useRows } from "@/services/offline";
import { WithOrder } from "../components/with-order";
import { actOn } from "../hooks/order-actions";

/** The item's tasks, those that use a part on the order first. None is ticked for the user. */
function TasksDone({ order }: { order: WorkOrder }) {
  const t = useWords();
  const { field } = useController({ name: "taskIds" });
  const chosen: string[] = field.value;
  const related = ({ partNumbers }: Task): boolean =>
    order.parts.some(({ partNo }) => partNo && partNumbers.some((number) => number.includes(partNo)));
  const tasks = useRows("tasks")
    .filter(({ equipmentId }) => equipmentId === order.equipmentId)
    .sort((a, b) => Number(related(b)) - Number(related(a)) || a.title.localeCompare(b.title));
  if (!tasks.length) return null;
  return (
    <Panel title={t("orders.record.tasks")} icon="checkmark-done-outline">
      {tasks.map((task) => (
        <CheckRow
          key={task.id}
          label={task.title}
          detail={related(task) ? t("orders.record.sharesPart") : undefined}
          checked={chosen.includes(task.id)}
          onChange={(done) => field.onChange(done ? [...chosen, task.id] : chosen.filter((id) => id !== task.id))}
        />
      ))}
      <FormNumber name="hours" label={t("dispatch.runHours")} />
    </Panel>
  );
}

function RecordForm({ order }: { order: WorkOrder }) {
  const t = useWords();
  const go = useGo();
  const blank = useBlankBill();
  const { shopReport: report, parts } = order;
  const invoice = useRow("documents", report?.invoiceId);
  const ordered = parts.map(({ partNo, desc }) => [desc, partNo].filter(Boolean).join(" ")).join(", ");
  const work = [
    report?.note,
    `${order.number}: ${order.faultSummary}`,
    order.rootCause && `${t("dispatch.cause")} (${t(`dispatch.certainty.${order.certainty}`)}): ${order.rootCause}`,
    ordered && `${t("orders.record.partsOrdered")} ${ordered}`,
  ];
  const form = useSchemaForm(orderRecordFields, {
    date: toCalendarDate(new Date(order.closedAt ?? order.updatedAt)),
    description: work.filter(Boolean).join("\n"),
    vendor: order.shop?.name ?? "",
    cost: report?.cost ?? null,
    currency: report?.currency ?? blank.currency,
    documentIds: invoice ? [invoice.id] : [],
    taskIds: [],
    hours: null,
  });
  const leave = (): void => go.popTo("WorkOrder", { vesselId: order.vesselId, orderId: order.id });
  return (
    <FormPage
      title={t("orders.record.title")}
      form={form}
      submitLabel={t("orders.record.save")}
      onSubmit={(record) => actOn(order, "saveOrderRecord", record).then(leave)}
    >
      <FormDate name="date" label={t("dispatch.date")} />
      <FormText name="description" label={t("dispatch.work")} multiline numberOfLines={7} />
      <BillFields />
      <Notice icon="attach-outline" message={t("orders.record.pdfAttached")} />
      <TasksDone order={order} />
      {order.recordState === "offered" && (
        <Button
          look="quiet"
          label={t("orders.record.decline")}
          onPress={() => actOn(order, "declineOrderRecord").then(leave)}
        />
      )}
    </FormPage>
  );
}

export const RecordScreen = () => <WithOrder>{(order) => <RecordForm order={order} />}</WithOrder>;
