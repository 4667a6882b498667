import { intervalText } from "../domain/due-words";
import type { Translate } from "../locales";
import type { TechnicianView } from "../schemas/qr-access";
import type { Task } from "../schemas/task";

// What the app's screens and the technician page both say of a vessel, an item and a task.

export interface FactFormats {
  date(date: string): string;
  day(instant: string): string;
  number(value: number): string;
}

export type LedgerFact = [label: string, value: string];

const given = (facts: [string, string | null | false][]): LedgerFact[] =>
  facts.filter((fact): fact is LedgerFact => Boolean(fact[1]));

export const vesselFacts = (vessel: TechnicianView["vessel"], t: Translate, formats: FactFormats): LedgerFact[] =>
  given([
    [t("technician.vessel.type"), vessel.type],
    [t("technician.vessel.length"), vessel.lengthM !== null && `${formats.number(vessel.lengthM)} m`],
    [t("technician.vessel.built"), vessel.buildYear !== null && String(vessel.buildYear)],
    [t("technician.vessel.hullId"), vessel.hullId],
    [t("technician.vessel.homePort"), vessel.homePort],
  ]);

export const hoursText = (hours: number, t: Translate, formats: FactFormats): string =>
  t("ledger.hours", { hours: formats.number(hours) });

export const equipmentFacts = (
  item: TechnicianView["equipment"][number],
  t: Translate,
  formats: FactFormats,
): LedgerFact[] =>
  given([
    [t("equipment.fields.category"), t(`equipment.categories.${item.category}`)],
    [t("equipment.fields.maker"), item.maker],
    [t("equipment.fields.model"), item.model],
    [t("equipment.fields.serial"), item.serial],
    [t("equipment.fields.specNumber"), item.specNumber],
    [t("equipment.fields.compartment"), item.compartment],
    [t("equipment.fields.installDate"), item.installDate && formats.date(item.installDate)],
    [
      t("equipment.fields.runHours"),
      item.runHours !== null &&
        item.runHoursAt &&
        `${hoursText(item.runHours, t, formats)} · ${formats.day(item.runHoursAt)}`,
    ],
    [
      t("equipment.fields.fluidCapacities"),
      item.fluidCapacities.map(({ fluid, litres }) => `${fluid}: ${formats.number(litres)} L`).join("\n"),
    ],
  ]);

export const taskFacts = (
  task: Omit<Task, "vesselId" | "lastDoneHoursAt" | "createdAt">,
  t: Translate,
  formats: FactFormats,
): LedgerFact[] =>
  given([
    [t("ledger.task.interval"), intervalText(task, t, formats.number)],
    [
      t("ledger.task.lastDone"),
      [
        task.lastDoneDate && formats.date(task.lastDoneDate),
        task.lastDoneHours !== null && hoursText(task.lastDoneHours, t, formats),
      ]
        .filter(Boolean)
        .join(" · "),
    ],
    [t("ledger.task.partNumbers"), task.partNumbers.join("\n")],
    [t("ledger.task.torqueSpecs"), task.torqueSpecs],
    [t("ledger.task.procedure"), task.procedure],
  ]);

export const DUE_TONES = { due: "danger", soon: "warning", ok: "good" } as const;

export type TechnicianItem = TechnicianView["equipment"][number] &
  Pick<TechnicianView, "tasks" | "faultCodes" | "documents">;

/** Each item with what belongs to it. */
export function technicianItems(view: TechnicianView): TechnicianItem[] {
  const items = new Map(
    view.equipment.map((item): [string, TechnicianItem] => [
      item.id,
      { ...item, tasks: [], faultCodes: [], documents: [] },
    ]),
  );
  for (const task of view.tasks) items.get(task.equipmentId)?.tasks.push(task);
  for (const code of view.faultCodes) items.get(code.equipmentId)?.faultCodes.push(code);
  for (const document of view.documents)
    for (const id of document.equipmentIds) items.get(id)?.documents.push(document);
  return [...items.values()];
}
