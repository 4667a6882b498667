import type { VaultDocument } from "@ledger/shared";
import { db, type Rows } from "../../lib/database";

export const presentDocument = (row: Rows.Document): VaultDocument => ({
  ...row,
  uploadedAt: row.uploadedAt.toISOString(),
});

export const loadDocuments = async (ids: string[]): Promise<VaultDocument[]> =>
  (await db().document.findMany({ where: { id: { in: ids } } })).map(presentDocument);
