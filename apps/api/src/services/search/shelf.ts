import { LRUCache } from "lru-cache";
import { db } from "../../lib/database";
import type { TextLanguage } from "../../lib/manual-text/languages";
import { Postings, type PageFacts } from "../../lib/manual-text/postings";
import { indexedDocuments, type IndexedDocument } from "../../repositories/readings.repository";

export interface Manual extends IndexedDocument {
  postings: Postings;
  /** Of the languages that it is written in, the one to show. */
  language: TextLanguage | undefined;
}

export interface Scope {
  vesselId: string;
  equipmentId?: string;
  documentIds?: string[];
}

/** A manual is written in a language if this share of it is; a page or two is a quoted notice. */
const LEAST_SHARE = 0.04;
const CACHE_BYTES = 48 * 1024 * 1024;

const cache = new LRUCache<string, Postings>({ maxSize: CACHE_BYTES, sizeCalculation: ({ bytes }) => bytes });

async function postingsOf(id: string): Promise<Postings | undefined> {
  const cached = cache.get(id);
  if (cached) return cached;
  const row = await db().documentIndex.findUnique({ where: { id } });
  if (!row) return undefined;
  const postings = new Postings({ ...row, pages: row.pages as PageFacts[] });
  cache.set(id, postings);
  return postings;
}

function bestLanguage(pages: PageFacts[], choices: TextLanguage[]): TextLanguage | undefined {
  const lengthIn = (language?: TextLanguage): number =>
    pages.reduce((sum, page) => sum + (!language || page.language === language ? page.length : 0), 0);
  const least = lengthIn() * LEAST_SHARE;
  return choices.find((language) => lengthIn(language) > least);
}

/** The searchable documents in a scope. The list always comes from the database; only postings are cached. */
export async function manualsIn(
  { vesselId, equipmentId, documentIds }: Scope,
  languages: TextLanguage[],
): Promise<Manual[]> {
  const manuals: Manual[] = [];
  for (const document of await indexedDocuments(vesselId)) {
    if (equipmentId && !document.equipmentIds.includes(equipmentId)) continue;
    if (documentIds && !documentIds.includes(document.documentId)) continue;
    const postings = await postingsOf(document.indexId);
    if (postings) manuals.push({ ...document, postings, language: bestLanguage(postings.pages, [...languages, "en"]) });
  }
  return manuals;
}
