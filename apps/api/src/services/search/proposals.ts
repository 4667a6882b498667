import { findFaultCodes } from "@ledger/shared";
import { rowCode } from "../../lib/manual-text/block-codes";
import { fold } from "../../lib/manual-text/languages";
import type { PageContent } from "../../lib/manual-text/postings";
import { terms } from "../../lib/manual-text/terms";
import { blockText, type Block } from "../../lib/page-layout/blocks";
import { intervalIn, ONCE_ONLY, recursIn, type Interval } from "./intervals";

const MAX_MEANING_LENGTH = 1000;
const MAX_TITLE_LENGTH = 160;
const FAULT_CONCEPTS = ["#fault", "#troubleshooting", "#alarm"];
const WORK_CONCEPTS = ["#replace", "#check", "#clean", "#lubricate", "#tighten", "#adjust", "#drain", "#flush"];

const hasWords = (text: string): boolean => /\p{L}{3}/u.test(text);
const unbulleted = (text: string): string =>
  text.replace(/^(?:[^\p{L}\p{N}]+|\d{1,2}[.)]\s)/u, "").replace(/[\s.:*]+$/, "");

function codeOf(block: Block, next: Block | undefined): { code: string; meaning: string } | undefined {
  if (block.kind === "row") {
    const own = rowCode(block);
    const after = block.cells.filter((cell, index) => own && index > Math.max(...own.columns) && hasWords(cell));
    return own && after.length ? { code: own.code, meaning: after.join(" — ") } : undefined;
  }
  const [first] = findFaultCodes(block.text);
  if (first?.start !== 0) return undefined;
  const rest = unbulleted(block.text.slice(first.end));
  const meaning = rest || (next?.kind === "paragraph" ? next.text : "");
  return /^\p{Lu}/u.test(meaning) ? { code: first.typed, meaning } : undefined;
}

/** Codes that open a row or a line, on a page that speaks of faults. Elsewhere `M8` is a bolt and `F1` a fuse. */
export function faultCodesOn({ blocks, language }: PageContent): { code: string; meaning: string }[] {
  let heading = "";
  const onFaultPage = (text: string): boolean => terms(text, language).some((term) => FAULT_CONCEPTS.includes(term));
  return blocks.flatMap((block, index) => {
    const found = codeOf(block, blocks[index + 1]);
    if (!found && block.kind === "heading") heading = block.text;
    if (!found) return [];
    const context = `${heading} ${block.kind === "row" ? block.header.join(" ") : ""} ${found.code}`;
    const speaksForItself = /^(?:0x|spn|mid|[pbcu]\d[\da-f]{3}$)/i.test(found.code);
    return speaksForItself || onFaultPage(context)
      ? [{ ...found, meaning: found.meaning.slice(0, MAX_MEANING_LENGTH) }]
      : [];
  });
}

type Task = Interval & { title: string };

const repeating = (text: string): Interval | undefined =>
  ONCE_ONLY.test(fold(text)) && !recursIn(text) ? undefined : intervalIn(text);

/** A row that names its interval, or that has a tick under a column which does. */
function taskOfRow({ cells, header }: Extract<Block, { kind: "row" }>): Task | undefined {
  const ticked = cells.findIndex((cell, index) => cell && cell.length < 12 && repeating(header[index] ?? ""));
  const named = cells.findIndex(
    (cell) => cell.length < 60 && repeating(cell) && (recursIn(cell) || recursIn(header.join(" "))),
  );
  const column = ticked > 0 ? ticked : named;
  const interval = repeating((ticked > 0 ? header : cells)[column] ?? "");
  const title = cells.filter(
    (cell, index) => index !== column && hasWords(cell) && !intervalIn(header[index] ?? "") && !intervalIn(cell),
  );
  return interval && title.length ? { ...interval, title: title.slice(0, 2).map(unbulleted).join(": ") } : undefined;
}

/** Service work with its interval: from tables, from lists under "Every 200 hours", and from single sentences. */
export function tasksOn({ blocks, language }: PageContent): Task[] {
  const isWork = (text: string): boolean => terms(text, language).some((term) => WORK_CONCEPTS.includes(term));
  const startsWithWork = (text: string): boolean => isWork(unbulleted(text).split(" ")[0] ?? "");
  let listed: Interval | undefined;
  const tasks = blocks.flatMap((block): Task[] => {
    const text = blockText(block);
    if (block.kind === "row") return [taskOfRow(block) ?? []].flat();
    if (text.length < 50 && recursIn(text) && intervalIn(text) && !isWork(text)) {
      listed = intervalIn(text);
      return [];
    }
    if (listed && startsWithWork(text) && !intervalIn(text) && text.length < 80)
      return [{ ...listed, title: unbulleted(text) }];
    if (block.kind === "heading" || text.length > 80) listed = undefined;
    return text.split(/(?<=[.!])\s(?=\p{Lu})/u).flatMap((sentence) => {
      const interval = recursIn(sentence) && isWork(sentence) && intervalIn(sentence);
      return interval ? [{ ...interval, title: unbulleted(sentence) }] : [];
    });
  });
  return tasks.filter(({ title }) => title.length <= MAX_TITLE_LENGTH);
}
