import { hours, hoursText, type Equipment } from "@ledger/shared";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { FormNumber, FormSheet, useSchemaForm } from "@/components/form";
import { Captioned, CheckRow, Fact, toast } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { saveEdit, useRows } from "@/services/offline";
import { logRunHoursEdit } from "@/services/offline/ledger-edits";
import { newStamp } from "@/services/offline/stamp";

const REASONS = ["meterReplaced", "correction"] as const;
const READINGS_SHOWN = 3;

const readingForm = (meter: number | null) =>
  z
    .object({ hours, reason: z.enum(REASONS).nullable() })
    .refine((typed) => typed.reason !== null || typed.hours >= (meter ?? 0), {
      path: ["hours"],
      error: "items.hours.lower",
    });

export function HoursSheet({ item, onClose }: { item: Equipment; onClose(): void }) {
  const t = useWords();
  const formats = useFormats();
  const tasks = useRows("tasks");
  const form = useSchemaForm(readingForm(item.runHours), { reason: null });
  const chosen = useWatch({ control: form.control, name: "reason" });
  const latest = item.readings
    .slice(-READINGS_SHOWN)
    .reverse()
    .map((reading) =>
      [
        hoursText(reading.hours, t, formats),
        formats.moment(reading.readAt),
        reading.meterReplaced && t("items.hours.meterReplaced"),
      ]
        .filter(Boolean)
        .join(" · "),
    );

  async function save({ hours, reason }: z.output<ReturnType<typeof readingForm>>): Promise<void> {
    await saveEdit(logRunHoursEdit(item, tasks, { hours, ...(reason && { [reason]: true }) }, newStamp()));
    toast(t("items.hours.logged", { hours: hoursText(hours, t, formats) }));
    onClose();
  }

  function choose(reason: typeof chosen): void {
    form.setValue("reason", reason);
    form.clearErrors();
  }

  return (
    <FormSheet title={t("items.hours.log")} form={form} onSubmit={save} onClose={onClose}>
      <FormNumber name="hours" label={t("items.hours.reading")} autoFocus />
      <Fact label={t("items.hours.latest")} value={latest.join("\n")} />
      {item.runHours !== null && (
        <Captioned>
          {REASONS.map((reason) => (
            <CheckRow
              key={reason}
              label={t(`items.hours.${reason}`)}
              detail={t(`items.hours.${reason}Hint`)}
              checked={chosen === reason}
              onChange={(checked) => choose(checked ? reason : null)}
            />
          ))}
        </Captioned>
      )}
    </FormSheet>
  );
}
