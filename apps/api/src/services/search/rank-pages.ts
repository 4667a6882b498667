import type { Language } from "@ledger/shared";
import type { TextLanguage } from "../../lib/manual-text/languages";
import type { PageFacts } from "../../lib/manual-text/postings";
import type { Question } from "./question";
import type { Manual } from "./shelf";

export interface RankedPage {
  manual: Manual;
  facts: PageFacts;
  bm25: number;
  /** How likely such a page is to be the answer, whatever its words. */
  prior: number;
}

const SATURATION = 1.2;
const LENGTH_EFFECT = 0.5;
const PRIOR = { wanted: 1.4, contents: 0.3, legal: 0.6, otherLanguage: 0.5 };
/** A manual is written in a language if this share of it is; a page or two is a quoted notice. */
const LEAST_SHARE = 0.04;

export function bestLanguage(pages: PageFacts[], choices: TextLanguage[]): TextLanguage | undefined {
  const lengthIn = (language?: TextLanguage): number =>
    pages.reduce((sum, page) => sum + (!language || page.language === language ? page.length : 0), 0);
  const least = lengthIn() * LEAST_SHARE;
  return choices.find((language) => lengthIn(language) > least);
}

function priorOf({ traits, language }: PageFacts, question: Question, preferred: TextLanguage | undefined): number {
  let prior = preferred && language !== preferred ? PRIOR.otherLanguage : 1;
  if (traits.includes("contents")) return prior * PRIOR.contents;
  if (traits.includes("legal") && !question.concepts.has("#warranty")) prior *= PRIOR.legal;
  return question.wants.some((trait) => traits.includes(trait)) ? prior * PRIOR.wanted : prior;
}

/** BM25 over whole pages, best first. Each clue counts once, by the best of its terms on the page. */
export function rankPages(
  question: Question,
  manuals: Manual[],
  reader: Language,
  fit: (manual: Manual) => number,
): RankedPage[] {
  const allPages = manuals.flatMap(({ postings }) => postings.pages);
  const meanLength = allPages.reduce((sum, { length }) => sum + length, 0) / allPages.length;
  const ranked = manuals.flatMap((manual) => {
    const { pages } = manual.postings;
    const scores = new Float64Array(pages.length);
    const best = new Float64Array(pages.length);
    for (const { terms } of question.clues) {
      best.fill(0);
      for (const [term, worth] of terms) {
        const list = manual.postings.of(term);
        for (let index = 0; index < list.length; index += 2) {
          const place = list[index] ?? 0;
          const count = list[index + 1] ?? 0;
          const damping = SATURATION * (1 - LENGTH_EFFECT + (LENGTH_EFFECT * (pages[place]?.length ?? 0)) / meanLength);
          best[place] = Math.max(best[place] ?? 0, (worth * count * (SATURATION + 1)) / (count + damping));
        }
      }
      best.forEach((score, place) => (scores[place] = (scores[place] ?? 0) + score));
    }
    const preferred = bestLanguage(pages, [reader, question.language, "en"]);
    const manualFit = fit(manual);
    return pages.flatMap((facts, place) => {
      const bm25 = scores[place];
      return bm25 ? [{ manual, facts, bm25, prior: manualFit * priorOf(facts, question, preferred) }] : [];
    });
  });
  return ranked.sort((a, b) => b.bm25 * b.prior - a.bm25 * a.prior);
}
