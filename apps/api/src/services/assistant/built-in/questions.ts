import { intervalText, type Part, type ReplyBlock } from "@ledger/shared";
import type { Context } from "../context";
import { firstOfEach, leaders } from "../manual/lines";
import { clip, type ManualPage } from "../manual/pages";
import { findParts, type Match } from "../manual/parts";
import { MEASURES, partNumbersIn } from "../manual/quantities";
import { coverage, type Subject } from "../manual/subject";
import { findAnswer, type Question, type Quotation } from "../manual/values";
import { languageOf, terms } from "../../search";
import { CHOICE } from "./choices";
import { questionFor } from "./consult";
import { itemsNamedIn } from "./items";

export interface Lookup {
  blocks: ReplyBlock[];
  parts: Part[];
}

const LEAST_LEDGER_FIT = 0.5;
const MAX_LEDGER_LINES = 3;

const quote = ({ text, source }: Quotation, label = ""): ReplyBlock => ({ kind: "quote", label, text, source });

function bestNamed<Entry>(
  { language }: Context,
  entries: Entry[],
  nameOf: (entry: Entry) => string,
  subject: Subject,
): Entry[] {
  const scored = entries.map((entry) => {
    const name = nameOf(entry);
    return {
      entry,
      score: subject.length ? coverage(subject, [new Set(terms(name, languageOf(name, language, 1))), 1]) : 1,
    };
  });
  return leaders(scored, 1)
    .filter(({ score }) => score > LEAST_LEDGER_FIT)
    .slice(0, MAX_LEDGER_LINES)
    .map(({ entry }) => entry);
}

/** The part numbers that the item's tasks keep for a part. A task that lists several gives them under its own title. */
export function partsInTasks(context: Context, { subject, text }: Question): Part[] {
  const items = itemsNamedIn(context, text);
  const tasks = context.tasks.filter(
    ({ partNumbers, equipmentId }) => partNumbers.length && items.some(({ id }) => id === equipmentId),
  );
  const parts = bestNamed(context, subject.length ? tasks : [], ({ title }) => title, subject).flatMap(
    ({ id: taskId, title, partNumbers }) =>
      partNumbers.map((partNo): Part => ({ partNo, desc: title, qty: 1, source: { kind: "task", taskId, title } })),
  );
  return firstOfEach(parts, ({ partNo }) => partNo);
}

function valuesInLedger(context: Context, { text, thing, quantities }: Question): ReplyBlock[] {
  const { t, language } = context;
  const number = (value: number): string => value.toLocaleString(language, { maximumFractionDigits: 3 });
  const items = itemsNamedIn(context, text);
  const capacities = quantities.includes("volume") ? items.flatMap(({ fluidCapacities }) => fluidCapacities) : [];
  const figures = context.tasks
    .filter(({ equipmentId }) => items.some(({ id }) => id === equipmentId))
    .flatMap((task) => {
      const noted = quantities.some((quantity) => quantity !== "interval" && MEASURES[quantity].test(task.torqueSpecs))
        ? task.torqueSpecs
        : "";
      const figure = quantities.includes("interval") ? intervalText(task, t, number) : noted;
      return figure ? { task, figure } : [];
    });
  return [
    ...bestNamed(context, capacities, ({ fluid }) => fluid, thing).map(({ fluid, litres }): ReplyBlock => ({
      kind: "quote",
      label: fluid,
      text: `${number(litres)} L`,
      source: { kind: "ledger" },
    })),
    ...bestNamed(context, figures, ({ task, figure }) => `${task.title} ${figure}`, thing).map(
      ({ task: { id, title }, figure }): ReplyBlock => ({
        kind: "quote",
        label: title,
        text: clip(figure),
        source: { kind: "task", taskId: id, title },
      }),
    ),
  ];
}

/** A figure or an instruction, from the ledger and the manual. */
export function lookUpAnswer(context: Context, text: string, pages: ManualPage[]): Lookup {
  const question = questionFor(context, text, pages);
  const { quotations, variants, isLoose } = findAnswer(pages, question);
  const options = variants.map((label) => ({ id: clip(`${CHOICE.variant}${label}`, 150), label }));
  const whichModel: ReplyBlock[] = options.length
    ? [{ kind: "question", text: context.t("assistant.ask.variant"), options }]
    : [];
  return {
    blocks: [
      ...valuesInLedger(context, question),
      ...quotations.map((quotation, index) =>
        quote(quotation, isLoose && !index ? context.t("assistant.label.closest") : ""),
      ),
      ...whichModel,
    ],
    parts: [],
  };
}

/** The ledger's own number comes before the manual's, which may have been superseded. */
export function lookUpPart(context: Context, text: string, pages: ManualPage[], match: Match = "loosely"): Lookup {
  const question = questionFor(context, text, pages);
  const kept = partsInTasks(context, question);
  const listed = findParts(pages, question, match);
  const differs: ReplyBlock[] =
    listed.length > 1 ? [{ kind: "notice", text: context.t("assistant.notice.severalParts") }] : [];
  return {
    blocks: [
      ...kept.map(({ desc, partNo, source }): ReplyBlock => ({
        kind: "quote",
        label: desc,
        text: partNo ?? "",
        source: source ?? { kind: "ledger" },
      })),
      ...listed.map((part) => quote(part)),
      ...differs,
    ],
    parts: kept.length ? kept : listed.map(({ partNo, label, source }) => ({ partNo, desc: label, qty: 1, source })),
  };
}

/** Part numbers that the crew typed, each with the words around it. The item's own model and serial are not parts. */
export function typedParts({ items }: Context, text: string, faultCodes: string): Part[] {
  const others = [faultCodes, ...items.flatMap(({ model, serial, specNumber }) => [model, serial, specNumber])]
    .join(" ")
    .toUpperCase();
  return text.split(/[,;\n]|\.\s/).flatMap((clause) =>
    partNumbersIn(clause)
      .filter(({ partNo }) => !others.includes(partNo))
      .map(({ partNo }): Part => ({
        partNo,
        desc: clip(clause.replace(partNo, "").replace(/\s+/g, " ").trim(), 120),
        qty: 1,
        source: { kind: "user" },
      })),
  );
}
