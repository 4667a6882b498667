import type { Source } from "../schemas/findings";
import type { ChatContent, WorkOrderEdit } from "../schemas/work-order";

type Sourced = Pick<ChatContent, "parts" | "codes" | "checks">;

const TYPED: Source = { kind: "user" };

/** An edit with a source on each entry: the one it is `known` by while its words stand, and otherwise the user. */
export function withSources(
  { parts, codes, checks, ...rest }: WorkOrderEdit,
  known: Sourced[],
): Omit<WorkOrderEdit, keyof Sourced> & Partial<Sourced> {
  function sourceOf<List extends keyof Sourced>(list: List, matches: (entry: Sourced[List][number]) => boolean) {
    const found = known.flatMap((content): Sourced[List][number][] => content[list]).find(matches);
    return found ? found.source : TYPED;
  }
  return {
    ...rest,
    parts: parts?.map((part) => ({
      ...part,
      source: part.partNo ? sourceOf("parts", ({ partNo }) => partNo === part.partNo) : null,
    })),
    codes: codes?.map((entry) => ({
      ...entry,
      source: sourceOf("codes", ({ code, meaning }) => code === entry.code && meaning === entry.meaning),
    })),
    checks: checks?.map((entry) => ({ ...entry, source: sourceOf("checks", ({ check }) => check === entry.check) })),
  };
}
