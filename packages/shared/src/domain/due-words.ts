import type { Translate } from "../locales";
import type { Task } from "../schemas/task";
import type { DueState } from "./due";

type FormatNumber = (value: number) => string;

function hoursReason(left: number, t: Translate, number: FormatNumber): string {
  if (left === 0) return t("ledger.due.now");
  return t(left < 0 ? "ledger.due.hoursOver" : "ledger.due.inHours", { hours: number(Math.abs(left)) });
}

function daysReason(left: number, t: Translate): string {
  if (left === 0) return t("ledger.due.today");
  return t(left < 0 ? "ledger.due.daysOver" : "ledger.due.inDays", { count: Math.abs(left) });
}

/** "30 h over", "in 9 days": for a due task what has passed, for any other what is left. Missing values follow. */
export function dueReason(
  { status, hoursLeft, daysLeft, missing }: DueState,
  t: Translate,
  number: FormatNumber,
): string {
  const tells = (left: number | null): left is number => left !== null && (status !== "due" || left <= 0);
  return [
    ...(tells(hoursLeft) ? [hoursReason(hoursLeft, t, number)] : []),
    ...(tells(daysLeft) ? [daysReason(daysLeft, t)] : []),
    ...missing.map((value) => t(`ledger.due.missing.${value}`)),
  ].join(" · ");
}

/** "Every 250 h or 12 months". */
export function intervalText(
  { intervalHours, intervalMonths }: Pick<Task, "intervalHours" | "intervalMonths">,
  t: Translate,
  number: FormatNumber,
): string {
  const hours = number(intervalHours ?? 0);
  if (!intervalMonths) return t("ledger.every.hours", { hours });
  return t(intervalHours ? "ledger.every.both" : "ledger.every.months", { hours, count: intervalMonths });
}
