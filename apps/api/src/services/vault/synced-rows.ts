import type { VaultDocument } from "@ledger/shared";
import { db } from "../../lib/database";

export const loadDocuments = async (ids: string[]): Promise<VaultDocument[]> =>
  (await db().document.findMany({ where: { id: { in: ids } } })).map((row) => ({
    ...row,
    uploadedAt: row.uploadedAt.toISOString(),
  }));
