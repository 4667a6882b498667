import type { Language, RouteInput, SearchHit } from "@ledger/shared";
import { requireVessel, type Caller } from "../../access";
import { db } from "../../lib/database";
import { languageOf } from "../../lib/manual-text/language-of";
import type { TextLanguage } from "../../lib/manual-text/languages";
import type { Trait } from "../../lib/manual-text/page-traits";
import { requireEquipmentAboard } from "../ledger/equipment.service";
import { excerptOf } from "./excerpt";
import { manualFit, type Item } from "./named-items";
import { passagesOf } from "./passages";
import { understand } from "./question";
import { rankPages, spread } from "./rank-pages";
import { contentsOf } from "./reading.service";
import { manualsIn, type Manual, type Scope } from "./shelf";

export interface ManualQuery extends Scope {
  q: string;
  faultCode?: string | null;
  /** The reader's. */
  language: Language;
  limit?: number;
}

export interface ManualHit extends SearchHit {
  /** Comparable only within one search. */
  score: number;
  language: TextLanguage;
  traits: Trait[];
  /** The page's matching blocks, best first, as places in what `readPages` gives. */
  blocks: number[];
  /** From 0 to 1: how much of the question the best block holds with its heading, rare words counting most. */
  coverage: number;
  /** The question's words that the best block holds, and those that no searched manual holds in any form. */
  matched: string[];
  unknown: string[];
  /** The best block holds a fault code that was asked about. */
  codeMatch: boolean;
}

const DEFAULT_LIMIT = 8;
/** How many pages beyond the limit are read to find their best passage. */
const RUNNERS_UP = 12;
const PASSAGE_WEIGHT = 1.5;

const itemsIn = ({ vesselId }: Scope, manuals: Manual[]): Promise<Item[]> =>
  db().equipment.findMany({
    where: { vesselId, id: { in: [...new Set(manuals.flatMap(({ equipmentIds }) => equipmentIds))] }, deletedAt: null },
    select: { id: true, category: true, name: true, maker: true, model: true },
  });

export async function searchManuals({
  q,
  faultCode,
  language,
  limit = DEFAULT_LIMIT,
  ...scope
}: ManualQuery): Promise<ManualHit[]> {
  const asked = { text: q, faultCode: faultCode ?? "", language: languageOf(q, language) };
  const manuals = await manualsIn(scope, [language, asked.language]);
  const items = await itemsIn(scope, manuals);
  const question = understand(asked, manuals, items);
  const { clues } = question;
  const candidates = spread(rankPages(question, manuals, manualFit(question.tokens, items))).slice(
    0,
    limit + RUNNERS_UP,
  );
  if (!candidates.length) return [];
  const contents = await contentsOf(
    candidates.map(({ manual, facts }) => ({ documentId: manual.documentId, page: facts.page })),
  );

  const scored = candidates.flatMap(({ manual, facts, bm25, prior }) => {
    const content = contents.find(({ documentId, page }) => documentId === manual.documentId && page === facts.page);
    const passages = content ? passagesOf(content, clues) : [];
    const [best] = passages;
    return content && best
      ? [{ manual, facts, content, passages, best, score: (bm25 + PASSAGE_WEIGHT * best.score) * prior }]
      : [];
  });

  const fullWorth = clues.reduce((sum, { worth }) => sum + worth, 0);
  return spread(scored)
    .slice(0, limit)
    .map(({ manual, facts, content, passages, best, score }) => {
      const matched = clues.filter((_, index) => best.worths[index]);
      return {
        documentId: manual.documentId,
        title: manual.title,
        page: facts.page,
        ...excerptOf(content, best.block, clues),
        score,
        language: facts.language,
        traits: facts.traits,
        blocks: passages.filter((passage) => passage.score > best.score / 2).map(({ block }) => block),
        coverage: best.worths.reduce((sum, worth) => sum + worth, 0) / fullWorth,
        matched: matched.map(({ typed }) => typed).filter(Boolean),
        unknown: clues
          .filter(({ kind, terms }) => (kind === "word" || kind === "code") && !terms.size)
          .map(({ typed }) => typed),
        codeMatch: matched.some(({ kind }) => kind === "code"),
      };
    });
}

export async function search(caller: Caller, { q = "", ...query }: RouteInput<"search">): Promise<SearchHit[]> {
  await requireVessel(caller, query.vesselId, "read");
  await requireEquipmentAboard(query.vesselId, query.equipmentId ? [query.equipmentId] : undefined);
  const hits = await searchManuals({ ...query, q, language: caller.language });
  return hits.map(({ documentId, title, page, text, marks }) => ({ documentId, title, page, text, marks }));
}
