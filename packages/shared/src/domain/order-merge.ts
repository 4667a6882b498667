import { MAX_ORDER_ENTRIES, MAX_ORDER_PHOTOS, type ChatContent } from "../schemas/work-order";

/** Deep equality of JSON values, whatever the order of their keys: the database does not keep it. */
export function sameJson(a: unknown, b: unknown): boolean {
  if (typeof a !== "object" || typeof b !== "object" || !a || !b) return a === b;
  const entries = Object.entries(a);
  return (
    entries.length === Object.keys(b).length &&
    entries.every(([key, value]) => sameJson(value, (b as Record<string, unknown>)[key]))
  );
}

/** What makes two entries of a list the same entry, edited or not. */
const SAME_ENTRY = {
  code: (a: { code: string }, b: { code: string }) => a.code === b.code,
  check: (a: { id: string }, b: { id: string }) => a.id === b.id,
  part: (a: ChatContent["parts"][number], b: ChatContent["parts"][number]) =>
    a.partNo && b.partNo ? a.partNo === b.partNo : a.desc === b.desc,
};

function mergeList<Entry>(
  [before, mine, now]: Entry[][],
  isSame: (a: Entry, b: Entry) => boolean,
  max = MAX_ORDER_ENTRIES,
): Entry[] {
  const kept = (mine ?? []).flatMap((entry) => {
    if (!before?.some((old) => sameJson(old, entry))) return [entry];
    const update = now?.find((other) => sameJson(other, entry)) ?? now?.find((other) => isSame(other, entry));
    return update === undefined ? [] : [update];
  });
  const seen = [...(before ?? []), ...(mine ?? [])];
  const added = (now ?? []).filter((entry) => !seen.some((other) => isSame(other, entry)));
  return [...kept, ...added].slice(0, max);
}

/**
 * Brings in what a chat has found since the order was drafted. Whatever the user added, changed or removed stays as
 * they left it; everything else follows the chat, so the parts for a cause since ruled out go.
 */
export function mergeChatContent(before: ChatContent, mine: ChatContent, now: ChatContent): ChatContent {
  const versions = <Name extends keyof ChatContent>(name: Name) => [before[name], mine[name], now[name]];
  const latest = <Name extends keyof ChatContent>(name: Name) => (mine[name] === before[name] ? now : mine)[name];
  // How sure the crew is belongs to the cause that they were sure of.
  const causeEdited = mine.rootCause !== before.rootCause || mine.certainty !== before.certainty;
  const { rootCause, certainty } = causeEdited ? mine : now;
  return {
    equipmentId: latest("equipmentId"),
    faultSummary: latest("faultSummary"),
    urgency: latest("urgency"),
    rootCause,
    certainty,
    codes: mergeList(versions("codes"), SAME_ENTRY.code),
    checks: mergeList(versions("checks"), SAME_ENTRY.check),
    parts: mergeList(versions("parts"), SAME_ENTRY.part),
    tools: mergeList(versions("tools"), sameJson),
    photoKeys: mergeList(versions("photoKeys"), sameJson, MAX_ORDER_PHOTOS),
    citations: now.citations,
  };
}
