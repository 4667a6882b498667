import type { PageFacts } from "../../lib/manual-text/postings";
import type { Question } from "./question";
import type { Manual } from "./shelf";

export interface RankedPage {
  manual: Manual;
  facts: PageFacts;
  bm25: number;
  /** How likely such a page is to be the answer, whatever its words. */
  prior: number;
  score: number;
}

const SATURATION = 1.2;
const NEXT_PAGE_SHARE = 0.9;
const LENGTH_EFFECT = 0.5;
const PRIOR = { contents: 0.3, legal: 0.6, safety: 0.7, otherLanguage: 0.5 };
const WANTED = { troubleshooting: 1.7, parts: 1.7, specifications: 1.2, schedule: 1.2 };

function priorOf({ traits, language }: PageFacts, { tokens, wants }: Question, manual: Manual): number {
  const asksOf = (concept: string): boolean => tokens.some(({ concepts }) => concepts.includes(concept));
  const prior = manual.language && language !== manual.language ? PRIOR.otherLanguage : 1;
  if (traits.includes("contents")) return prior * PRIOR.contents;
  if (wants && traits.includes(wants)) return prior * WANTED[wants];
  if (traits.includes("legal") && !asksOf("#warranty")) return prior * PRIOR.legal;
  return traits.includes("safety") && !asksOf("#warning") ? prior * PRIOR.safety : prior;
}

/** BM25 over whole pages. Each clue counts once, by the best of its terms on the page. */
export function rankPages(
  question: Question,
  manuals: Manual[],

  fit: (manual: Manual) => number,
): RankedPage[] {
  const allPages = manuals.flatMap(({ postings }) => postings.pages);
  const meanLength = allPages.reduce((sum, { length }) => sum + length, 0) / allPages.length;
  return manuals.flatMap((manual) => {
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

    const manualFit = fit(manual);
    return pages.flatMap((facts, place) => {
      const bm25 = scores[place];
      if (!bm25) return [];
      const prior = manualFit * priorOf(facts, question, manual);
      return [{ manual, facts, bm25, prior, score: bm25 * prior }];
    });
  });
}

/** Best first. Each page of a manual counts for less than the one before, so that one thick book does not fill the list. */
export function spread<Page extends Pick<RankedPage, "manual" | "score">>(pages: Page[]): Page[] {
  const shares = new Map<Manual, number>();
  return pages
    .sort((a, b) => b.score - a.score)
    .map((page) => {
      const share = shares.get(page.manual) ?? 1;
      shares.set(page.manual, share * NEXT_PAGE_SHARE);
      return { page, place: page.score * share };
    })
    .sort((a, b) => b.place - a.place)
    .map(({ page }) => page);
}
