import { equipmentLabel } from "../domain/equipment-label";
import { translator, type Language, type Translate } from "../locales";
import type { Equipment } from "../schemas/equipment";
import type { Source } from "../schemas/findings";
import type { ServiceRecord } from "../schemas/service-record";
import type { Vessel } from "../schemas/vessel";
import type { PaperSize, WorkOrder } from "../schemas/work-order";

export interface SheetFacts {
  title: string;
  facts: [label: string, value: string][];
}

export interface SheetTable {
  title: string;
  /** `share` is the column's part of the width. */
  columns: { label: string; share: number }[];
  rows: string[][];
}

/** A work order in words. The PDF, the printed draft, the mail and the shop's page only lay it out. */
export interface OrderSheet {
  language: Language;
  paper: PaperSize;
  /** Null marks a draft. */
  number: string | null;
  stamp: string;
  subject: string;
  urgent: boolean;
  urgency: string;
  terms: string[];
  vessel: SheetFacts;
  equipment: SheetFacts;
  shop: SheetFacts;
  contact: SheetFacts;
  /** Fault, cause and access. */
  passages: { title: string; text: string }[];
  codes: SheetTable;
  parts: SheetTable;
  tools: string[];
  checks: SheetTable;
  service: SheetTable;
  photoKeys: string[];
}

export interface SheetSources {
  order: WorkOrder;
  vessel: Pick<Vessel, "name" | "type" | "lengthM" | "buildYear" | "hullId">;
  equipment: Equipment | null;
  recentService: Pick<ServiceRecord, "date" | "vendor" | "description">[];
  language: Language;
  /** Puts a playbook's text into `language`, and leaves any other as it is. */
  say(text: string): string;
  at: Date;
  issue: { number: string; revision: number } | null;
}

const SERVICE_SUMMARY_LENGTH = 240;

export function describeSource(source: Source | null, t: Translate): string {
  if (source?.kind === "manual") return t("dispatch.sources.manual", { title: source.title, page: source.page });
  if (source?.kind === "task") return t("dispatch.sources.task", { title: source.title });
  return source ? t(`dispatch.sources.${source.kind}`) : "";
}

export function shortened(text: string, length: number): string {
  const characters = [...text.replace(/\s+/g, " ")];
  return characters.slice(0, length).join("") + (characters.length > length ? "…" : "");
}

const joined = (separator: string, ...parts: (string | number | null | false | undefined)[]): string =>
  parts.filter(Boolean).join(separator);

const factsOf = (title: string, facts: [string, string | null | undefined][]): SheetFacts => ({
  title,
  facts: facts.filter((fact): fact is [string, string] => Boolean(fact[1])),
});

const tableOf = (title: string, columns: [string, number][], rows: string[][]): SheetTable => ({
  title,
  columns: columns.map(([label, share]) => ({ label, share })),
  rows,
});

export function orderSheet(sources: SheetSources): OrderSheet {
  const { order, vessel, equipment, recentService, language, say, at, issue } = sources;
  const t = translator(language);
  // A month in words reads the same on both sides of the Atlantic.
  const days = new Intl.DateTimeFormat(language, { day: "numeric", month: "long", year: "numeric", timeZone: "UTC" });
  const day = (date: string | Date): string => days.format(new Date(date));
  const figure = (value: number): string => value.toLocaleString(language, { useGrouping: false });
  const moment = `${day(at)}, ${at.toISOString().slice(11, 16)} UTC`;
  const hours =
    equipment && equipment.runHours !== null
      ? joined(" ", `${figure(equipment.runHours)}\u00a0h`, equipment.runHoursAt && `(${day(equipment.runHoursAt)})`)
      : null;
  const faultCodes = order.codes.map(({ code }) => code).join(", ");
  const causeFound = order.rootCause !== "" && order.certainty !== "not_found";

  return {
    language,
    paper: order.paper,
    number: issue?.number ?? null,
    stamp: joined(" · ", issue && t("dispatch.revision", { revision: issue.revision }), moment),
    subject: joined(" · ", vessel.name, equipment && equipmentLabel(equipment)),
    urgent: order.urgency === "urgent",
    urgency: t(`dispatch.urgencyLine.${order.urgency}`),
    terms: [
      order.wantedBy && t("dispatch.wantedByDate", { date: day(order.wantedBy) }),
      order.estimateFirst && t("dispatch.estimateFirst"),
      order.underWarranty && t("dispatch.underWarranty"),
    ].filter((term): term is string => Boolean(term)),
    vessel: factsOf(t("dispatch.vessel"), [
      [t("dispatch.name"), vessel.name],
      [
        t("dispatch.type"),
        joined(", ", vessel.type, vessel.lengthM && `${figure(vessel.lengthM)}\u00a0m`, vessel.buildYear),
      ],
      [t("dispatch.hullId"), vessel.hullId],
      [t("dispatch.location"), order.location || t("dispatch.askContact")],
    ]),
    equipment: factsOf(t("dispatch.equipment"), [
      [t("dispatch.system"), equipment ? t(`equipment.categories.${equipment.category}`) : t("dispatch.wholeVessel")],
      [t("dispatch.model"), equipment && equipmentLabel(equipment)],
      [t("dispatch.serial"), equipment?.serial],
      [t("dispatch.specNumber"), equipment?.specNumber],
      [t("dispatch.compartment"), equipment?.compartment],
      [t("dispatch.runHours"), hours],
      [t("dispatch.codes"), shortened(faultCodes, 100)],
    ]),
    shop: factsOf(t("dispatch.shop"), [
      [t("dispatch.name"), order.shop?.name],
      [t("dispatch.phone"), order.shop?.phone],
      [t("dispatch.email"), order.shop?.email],
    ]),
    contact: factsOf(t("dispatch.contact"), [
      [t("dispatch.name"), order.contactName],
      [t("dispatch.phone"), order.contactPhone],
      [t("dispatch.email"), order.contactEmail],
      [t("dispatch.approver"), order.approver],
    ]),
    passages: [
      { title: t("dispatch.fault"), text: order.faultSummary },
      {
        title: joined(" · ", t("dispatch.cause"), causeFound && t(`dispatch.certainty.${order.certainty}`)),
        text: say(order.rootCause) || t("dispatch.causeNotFound"),
      },
      { title: t("dispatch.access"), text: order.accessNotes },
    ].filter(({ text }) => text),
    codes: tableOf(
      t("dispatch.codes"),
      [
        [t("dispatch.code"), 0.2],
        [t("dispatch.meaning"), 0.53],
        [t("dispatch.source"), 0.27],
      ],
      order.codes.map(({ code, meaning, source }) =>
        meaning ? [code, meaning, describeSource(source, t)] : [code, t("dispatch.unknownMeaning"), ""],
      ),
    ),
    parts: tableOf(
      t("dispatch.parts"),
      [
        [t("dispatch.partNo"), 0.23],
        [t("dispatch.description"), 0.4],
        [t("dispatch.qty"), 0.1],
        [t("dispatch.source"), 0.27],
      ],
      order.parts.map(({ partNo, desc, qty, source }) => [
        partNo ?? t("dispatch.noNumber"),
        say(desc),
        figure(qty),
        describeSource(source, t),
      ]),
    ),
    tools: order.tools.map(say),
    checks: tableOf(
      t("dispatch.checks"),
      [
        [t("dispatch.check"), 0.73],
        [t("dispatch.found"), 0.27],
      ],
      order.checks.map(({ check, answer, remark }) => [
        say(check),
        joined("\n", answer && t(`dispatch.answers.${answer}`), remark) || "–",
      ]),
    ),
    service: tableOf(
      t("dispatch.recentService"),
      [
        [t("dispatch.date"), 0.25],
        [t("dispatch.work"), 0.48],
        [t("dispatch.doneBy"), 0.27],
      ],
      recentService.map(({ date, description, vendor }) => [
        day(date),
        shortened(description, SERVICE_SUMMARY_LENGTH),
        vendor,
      ]),
    ),
    photoKeys: order.photoKeys,
  };
}
