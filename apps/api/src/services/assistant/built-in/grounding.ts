import type { Grounding, ReplyBlock } from "@ledger/shared";
import type { Context } from "../context";

const MAX_OFFERED = 5;

export function groundingOf({ manuals }: Context, manualAnswers: boolean): Grounding {
  if (manualAnswers) return "manual";
  if (!manuals.length) return "no_manual";
  const statuses = manuals.map(({ indexStatus }) => indexStatus);
  // A manual that is still being read may yet hold the answer.
  return statuses.includes("ready") && !statuses.includes("pending") ? "not_in_manual" : "manual_unreadable";
}

interface Occasion {
  isFirst: boolean;
  /** The manuals were asked something new in this turn. */
  hasSearched: boolean;
  /** The reply has something else to go on. */
  isAnswered: boolean;
}

/** What a reply says of the manuals when they do not answer. */
export function manualNotices(
  context: Context,
  grounding: Grounding,
  { isFirst, hasSearched, isAnswered }: Occasion,
): ReplyBlock[] {
  const { t, item, manuals, unlinked } = context;
  if (grounding === "manual" || (grounding === "not_in_manual" && !hasSearched)) return [];
  const reason = {
    no_manual: item ? "noManual" : "noManualAboard",
    not_in_manual: "notInManual",
    manual_unreadable: manuals.some(({ indexStatus }) => indexStatus === "pending") ? "stillReading" : "unreadable",
  } as const;
  const text = [
    t(`assistant.notice.${reason[grounding]}`),
    ...(isAnswered ? [] : [t("assistant.notice.noGuess")]),
  ].join(" ");
  const offered = grounding === "no_manual" && (isFirst || !isAnswered) ? unlinked.slice(0, MAX_OFFERED) : [];
  const offer: ReplyBlock = {
    kind: "offer",
    text: t("assistant.offer"),
    manuals: offered.map(({ id, title }) => ({ documentId: id, title })),
  };
  return [{ kind: "notice", text }, ...(offered.length ? [offer] : [])];
}
