import { randomUUID } from "node:crypto";
import { db } from "../lib/database";
import type { PackedIndex } from "../lib/manual-text/postings";

export interface IndexedDocument {
  documentId: string;
  indexId: string;
  title: string;
  equipmentIds: string[];
}

export interface PageKey {
  documentId: string;
  page: number;
}

export const indexedDocuments = (vesselId: string): Promise<IndexedDocument[]> => db().$queryRaw`
  SELECT d."id" AS "documentId", i."id" AS "indexId", d."title", d."equipmentIds"::text[] AS "equipmentIds"
  FROM "Document" d JOIN "DocumentIndex" i ON i."documentId" = d."id"
  WHERE d."vesselId" = ${vesselId}::uuid ORDER BY d."id"`;

export const storedPages = (keys: PageKey[]): Promise<(PageKey & { language: string; blocks: string })[]> => db()
  .$queryRaw`
  SELECT "documentId", "page", "language", "blocks" FROM "DocumentPage"
  JOIN unnest(${keys.map((key) => key.documentId)}::uuid[], ${keys.map((key) => key.page)}::int[])
    AS wanted ("documentId", "page") USING ("documentId", "page")
  ORDER BY "page"`;

export async function replaceIndex(documentId: string, index: PackedIndex): Promise<void> {
  const data = { id: randomUUID(), ...index };
  await db().documentIndex.upsert({
    where: { documentId },
    create: { documentId, ...data },
    update: data,
    select: { id: true },
  });
}

export async function removeReading(documentId: string): Promise<void> {
  await db().documentIndex.deleteMany({ where: { documentId } });
  await db().documentPage.deleteMany({ where: { documentId } });
}

/** False if the source has no index yet, and so nothing to copy. */
export async function duplicateReading(fromId: string, toId: string): Promise<boolean> {
  const copied = await db().$executeRaw`
    INSERT INTO "DocumentIndex" ("id", "documentId", "terms", "postings", "pages")
    SELECT ${randomUUID()}::uuid, ${toId}::uuid, "terms", "postings", "pages"
    FROM "DocumentIndex" WHERE "documentId" = ${fromId}::uuid`;
  if (!copied) return false;
  await db().$executeRaw`
    INSERT INTO "DocumentPage" ("documentId", "page", "language", "blocks", "awaitsOcr")
    SELECT ${toId}::uuid, "page", "language", "blocks", "awaitsOcr"
    FROM "DocumentPage" WHERE "documentId" = ${fromId}::uuid`;
  return true;
}
