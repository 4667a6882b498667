import { findFaultCodes } from "@ledger/shared";
import { blockText, codesOf, rowCode, type Block } from "../../search";
import { sentencesOf, unbulleted, type ManualPage } from "./pages";
import { coverage, deniesTheSame, focus, type Subject } from "./subject";

/** One fault as a manual treats it: a table's rows for one symptom or code, or a heading with what stands below it. */
export interface Topic {
  page: ManualPage;
  /** The symptom, or the code's meaning. */
  title: string;
  section: string;
  /** The normal forms of the codes that it is about. */
  codes: string[];
  items: { cause: string; remedy: string }[];
  /** Its places among the page's blocks. */
  blocks: number[];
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
    .map((cell, index) => ({
      cell: unbulleted(cell).replace(/(?<=\p{Ll}) • (?=\p{Ll})/gu, " "),
      name: row.header[index] ?? "",
      isCode: isCodeCell(cell, index),
    }))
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

/** A table that goes on from the page before has no header, and its first row is easily taken for one. */
function withHeadersAsRows(blocks: Block[]): [Block, number][] {
  return blocks.flatMap((block, index): [Block, number][] => {
    const before = blocks[index - 1];
    if (block.kind !== "row" || !block.header.at(-1)?.endsWith(".") || REMEDY_COLUMN.test(block.header.join()))
      return [[block, index]];
    const isFirst = before?.kind !== "row" || before.header.join() !== block.header.join();
    return [...(isFirst ? [block.header] : []), block.cells].map((cells) => [
      { kind: "row", cells, header: [] },
      index,
    ]);
  });
}

/** A page's faults, in reading order. */
export function topicsOf(page: ManualPage): Topic[] {
  const onFaultPage = page.hit.traits.includes("troubleshooting");
  const topics: Topic[] = [];
  let heading: Topic | undefined;
  const open = (title: string, codes: string[], section: string): Topic => {
    const topic = { page, title, section, codes, items: [], blocks: [], isFaultFinding: onFaultPage };
    topics.push(topic);
    return topic;
  };
  for (const [block, index] of withHeadersAsRows(page.blocks)) {
    const last = topics.at(-1);
    if (block.kind === "row" && new Set(block.cells.filter(Boolean)).size > 1) {
      const { symptom, cause, remedy, codes, isFaultFinding } = readRow(block);
      const sameCode = !codes.length || codes.join() === last?.codes.join();
      const topic =
        last && sameCode && (!symptom || symptom === last.title) ? last : open(symptom, codes, heading?.title ?? "");
      topic.isFaultFinding ||= isFaultFinding;
      topic.blocks.push(index);
      if (cause || remedy) topic.items.push({ cause, remedy });
      // Two columns are a symptom and its remedy, or else a cause and its remedy for the symptom in the heading.
      if (heading && topic !== heading && !cause && !codes.length) {
        heading.items.push({ cause: symptom, remedy });
        heading.blocks.push(index);
      }
      continue;
    }
    const line = block.kind === "row" ? (block.cells.find(Boolean) ?? "") : blockText(block);
    const [code] = codesIn(line).filter(({ start }) => start < 12);
    const next = page.blocks[index + 1];
    const isShort = line.length < MAX_TITLE_LENGTH;
    const leadsList = isShort && !/^[•\d-]|[.:]$/.test(line) && next && blockText(next).startsWith("•");
    if (last && REMEDY_COLUMN.test(line) && line.length < 25) continue;
    if (code || block.kind === "heading" || leadsList || (block.kind === "row" && block.cells[0] && isShort)) {
      heading = open(line, code ? [code.normal] : [], "");
    } else if (/\p{Ll}/u.test(line)) {
      last?.items.push(...sentencesOf(line).map((remedy) => ({ cause: "", remedy })));
    }
    topics.at(-1)?.blocks.push(index);
  }
  return topics;
}

export const topicText = ({ items }: Topic): string =>
  items.map(({ cause, remedy }) => `${cause} ${remedy}`).join("\n");

/** From 0 to about 1: how well a topic's symptom is the one described. */
export function topicFit(topic: Topic, subject: Subject): number {
  const { termsOf } = topic.page;
  const held = coverage(
    subject,
    [termsOf(topic.title), 1],
    [termsOf(topic.section), 0.6],
    [termsOf(topicText(topic)), 0.6 / Math.max(1, topic.items.length / 3) ** 0.5],
  );
  const agrees = deniesTheSame(subject, topic.title, topic.page);
  return held * (agrees === null ? 1 : agrees ? 1.3 : 0.8) * (0.6 + 0.4 * focus(subject, topic.title, topic.page));
}
