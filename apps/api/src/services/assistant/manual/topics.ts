import { findFaultCodes } from "@ledger/shared";
import { blockText, codesOf, rowCode, type Block } from "../../search";
import { sentencesOf, unbulleted, type ManualPage } from "./pages";
import { coverage, focus, type Subject } from "./subject";

/** One fault as a manual treats it: a table's rows for one symptom or code, or a heading with what stands below it. */
export interface Topic {
  page: ManualPage;
  /** The symptom, or the code's meaning. */
  title: string;
  section: string;
  /** The normal forms of the codes that it is about. */
  codes: string[];
  items: { cause: string; remedy: string }[];
  /** It comes from a table or page of faults, not from running text. */
  isFaultFinding: boolean;
}

type Row = Extract<Block, { kind: "row" }>;

const CAUSE_COLUMN = /caus|ursache|reason|raison|motiv|diagnos|oorzaak|\bcheck|\btest|controll|prüf/i;
const REMEDY_COLUMN =
  /remed|rimedi|remède|solu[tczç]|action|acci[oó]n|azione|a[cç]{1,2}ão|abhilfe|lösung|behebung|ma(?:ß|ss)nahme|recommend|what to do|measure|correct/i;
const SYMPTOM_COLUMN =
  /sympt|s[ií]ntom|problem|problème|trouble|malfunction|fault|failure|condition|meaning|description|signific|bedeutung|störung|fehler|anomal|aver[ií]a|avaria|guasto|panne|incident/i;
const REFERENCE_COLUMN = /refer|\bpage\b|\bsee\b|priority|seite|p[aá]gina/i;
const MAX_TITLE_LENGTH = 90;

const hasWords = (text: string): boolean => /\p{L}{2}/u.test(text);
/** Makers print a count of flashes as "(3) FLASHES", too. */
const codesIn = (text: string): ReturnType<typeof findFaultCodes> =>
  findFaultCodes(text.replace(/\((\d{1,2})\)/g, " $1 ").replace(/(?<=\d) {2}/g, " "));

interface RowParts {
  symptom: string;
  cause: string;
  remedy: string;
  codes: string[];
  isFaultFinding: boolean;
}

function readRow(row: Row): RowParts {
  const own = rowCode(row);
  const isCodeCell = (cell: string, index: number): boolean =>
    own ? own.columns.includes(index) : cell.length < 40 && codesIn(cell).length > 0;
  const columns = row.cells
    .map((cell, index) => ({ cell: unbulleted(cell), name: row.header[index] ?? "", isCode: isCodeCell(cell, index) }))
    .filter(({ name, isCode }) => !isCode && !REFERENCE_COLUMN.test(name) && !/\bcode\b/i.test(name));
  const take = (pattern: RegExp): string | undefined => {
    const at = columns.findIndex(({ name }) => pattern.test(name));
    return at < 0 ? undefined : columns.splice(at, 1)[0]?.cell;
  };
  const [remedy, cause, symptom] = [take(REMEDY_COLUMN), take(CAUSE_COLUMN), take(SYMPTOM_COLUMN)];
  const rest = columns.map(({ cell }) => cell).filter((cell) => hasWords(cell) || !row.header.length);
  return {
    symptom: symptom ?? rest.shift() ?? "",
    remedy: remedy ?? rest.pop() ?? "",
    cause: cause ?? rest.join(" "),
    codes: own
      ? codesOf(row).slice(0, 1)
      : row.cells
          .filter(isCodeCell)
          .flatMap(codesIn)
          .map(({ normal }) => normal),
    isFaultFinding: remedy !== undefined,
  };
}

/** A page's faults, in reading order. */
export function topicsOf(page: ManualPage): Topic[] {
  const onFaultPage = page.hit.traits.includes("troubleshooting");
  const topics: Topic[] = [];
  let section = "";
  const open = (title: string, codes: string[], isFaultFinding: boolean): Topic => {
    const topic = { page, title, section, codes, items: [], isFaultFinding: isFaultFinding || onFaultPage };
    topics.push(topic);
    return topic;
  };
  for (const [index, block] of page.blocks.entries()) {
    const text = blockText(block);
    const last = topics.at(-1);
    if (block.kind === "row" && new Set(block.cells.filter(Boolean)).size > 1) {
      const { symptom, cause, remedy, codes, isFaultFinding } = readRow(block);
      const sameCode = !codes.length || codes.join() === last?.codes.join();
      const topic =
        last && sameCode && (!symptom || symptom === last.title) ? last : open(symptom, codes, isFaultFinding);
      topic.isFaultFinding ||= isFaultFinding;
      if (cause || remedy) topic.items.push({ cause, remedy });
      continue;
    }
    const line = block.kind === "row" ? (block.cells.find(Boolean) ?? "") : text;
    const [code] = codesIn(line).filter(({ start }) => start < 12);
    const next = page.blocks[index + 1];
    const leadsList =
      line.length < MAX_TITLE_LENGTH && !/^[•\d-]|[.:]$/.test(line) && next && /^•/.test(blockText(next));
    const isLabel = REMEDY_COLUMN.test(line) && line.length < 25;
    if (isLabel && last) continue;
    if (
      code ||
      block.kind === "heading" ||
      leadsList ||
      (block.kind === "row" && block.cells[0] && line.length < MAX_TITLE_LENGTH)
    ) {
      open(line, code ? [code.normal] : [], false);
      section = line;
    } else {
      (last ?? open("", [], false)).items.push(...sentencesOf(line).map((remedy) => ({ cause: "", remedy })));
    }
  }
  return topics;
}

export const topicText = ({ items }: Topic): string =>
  items.map(({ cause, remedy }) => `${cause} ${remedy}`).join("\n");

/** From 0 to 1: how well a topic's symptom is the one described. */
export function topicFit(topic: Topic, subject: Subject): number {
  const { termsOf } = topic.page;
  const held = coverage(
    subject,
    [termsOf(topic.title), 1],
    [termsOf(topic.section), 0.6],
    [termsOf(topicText(topic)), 0.5],
  );
  return held * (0.6 + 0.4 * focus(subject, topic.title, topic.page));
}
