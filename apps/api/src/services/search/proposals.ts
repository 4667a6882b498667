import { findFaultCodes, parseFaultCodes } from "@ledger/shared";
import { rowCode } from "../../lib/manual-text/block-codes";

import type { PageContent } from "../../lib/manual-text/postings";
import { terms } from "../../lib/manual-text/terms";
import type { Block } from "../../lib/page-layout/blocks";
import { intervalIn, isFirstTimeOnly, recursIn, type Interval } from "./intervals";

const MAX_MEANING_LENGTH = 1000;
const MAX_TITLE_LENGTH = 160;
const MAX_INTERVAL_LENGTH = 60;
const FAULT_CONCEPTS = ["#fault", "#troubleshooting", "#alarm", "#cause", "#remedy", "#flash"];
const WORK_CONCEPTS = ["#replace", "#check", "#clean", "#lubricate", "#tighten", "#adjust", "#drain", "#flush"];

const hasWords = (text: string): boolean => /\p{L}{3}/u.test(text);
const unbulleted = (text: string): string =>
  text.replace(/^(?:[^\p{L}\p{N}]+|\d{1,2}[.)]\s)/u, "").replace(/[\s.,:*]{1,9}$/, "");

function codeOf(block: Block, next: Block | undefined): { code: string; meaning: string } | undefined {
  if (block.kind === "row") {
    const own = rowCode(block);
    const after = block.cells.filter((cell, index) => own && index > Math.max(...own.columns) && hasWords(cell));
    return own && after.length ? { code: own.code, meaning: after.join(" — ") } : undefined;
  }
  const [first] = findFaultCodes(block.text);
  if (!first || /[\p{L}\p{N}]/u.test(block.text.slice(0, first.start))) return undefined;
  const rest = unbulleted(block.text.slice(first.end));
  const meaning = rest || (next?.kind === "paragraph" ? next.text : "");
  return /^\p{Lu}/u.test(meaning) ? { code: first.typed.replace(")", ""), meaning } : undefined;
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
    const isOneCode = parseFaultCodes(found.code).length === 1;
    return isOneCode && (speaksForItself || onFaultPage(context))
      ? [{ ...found, meaning: found.meaning.slice(0, MAX_MEANING_LENGTH) }]
      : [];
  });
}

/** `tabled` tasks come from a schedule, of which the sentences elsewhere in a manual are repeats. */
export type FoundTask = Interval & { title: string; tabled: boolean };

/** A row that names its interval, or that has a tick under one of the columns that do. */
function taskOfRow(
  { cells, header }: Extract<Block, { kind: "row" }>,
  isWork: (text: string) => boolean,
): FoundTask | undefined {
  const columns = header.map((name) => (name.length < MAX_INTERVAL_LENGTH ? intervalIn(name) : undefined));
  const isChart = columns.filter(Boolean).length > 1;
  const ticked = cells.findIndex((cell, index) => isChart && cell && columns[index] && !isFirstTimeOnly(cell));
  const named = cells.findIndex(
    (cell) => cell.length < MAX_INTERVAL_LENGTH && intervalIn(cell) && (recursIn(cell) || recursIn(header.join(" "))),
  );
  const [ofColumn, ofCell] = [columns[ticked], intervalIn(cells[named] ?? "")];
  const intervalHours = ofColumn?.intervalHours ?? ofCell?.intervalHours ?? null;
  const intervalMonths = ofColumn?.intervalMonths ?? ofCell?.intervalMonths ?? null;
  const words = cells.filter((cell, index) => index !== named && !columns[index] && hasWords(cell)).slice(0, 2);
  const work = words.find((cell) => isWork(cell) && cell.includes(" "));
  const title = work && (work === words[0] || work.length > 16) ? unbulleted(work) : words.map(unbulleted).join(": ");
  const isTask = (ofColumn ?? ofCell) && title && (work || header.length > 0);
  return isTask ? { intervalHours, intervalMonths, title, tabled: true } : undefined;
}

/** Service work with its interval: from tables, from lists under "Every 200 hours", and from single sentences. */
export function tasksOn({ blocks, language }: PageContent): FoundTask[] {
  const isWork = (text: string): boolean => terms(text, language).some((term) => WORK_CONCEPTS.includes(term));
  let listed: Interval | undefined;
  const tasks = blocks.flatMap((block): FoundTask[] => {
    if (block.kind === "row") return [taskOfRow(block, isWork) ?? []].flat();
    const { text } = block;
    if (text.length < MAX_INTERVAL_LENGTH && recursIn(text) && !isWork(text)) {
      listed = intervalIn(text);
      return [];
    }
    const isItem = text.length < 80 && isWork(unbulleted(text).split(" ")[0] ?? "") && !intervalIn(text);
    if (listed && isItem) return [{ ...listed, title: unbulleted(text), tabled: false }];
    if (block.kind === "heading" || text.length > 80) listed = undefined;
    return text.split(/(?<=[.!])\s(?=[\p{Lu}(•])/u).flatMap((sentence) => {
      const interval = !sentence.endsWith(":") && recursIn(sentence) && isWork(sentence) && intervalIn(sentence);
      return interval ? [{ ...interval, title: unbulleted(sentence), tabled: false }] : [];
    });
  });
  return tasks.filter(({ title }) => title.length <= MAX_TITLE_LENGTH);
}
