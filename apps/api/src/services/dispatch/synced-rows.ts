import { toLanguage, type OrderEvent, type OrderMail, type Shop, type WorkOrder } from "@ledger/shared";
import { db, type Prisma, type Rows } from "../../lib/database";

export const ORDER_INCLUDES = {
  shop: true,
  revisions: { omit: { sheet: true }, orderBy: { revision: "asc" } },
  events: {
    include: { user: { select: { displayName: true, email: true } } },
    orderBy: [{ at: "asc" }, { id: "asc" }],
  },
} satisfies Prisma.WorkOrderInclude;

export type OrderRow = Prisma.WorkOrderGetPayload<{ include: typeof ORDER_INCLUDES }>;

type JsonColumns = Pick<WorkOrder, "codes" | "checks" | "parts" | "citations" | "playbookPhrases" | "shopReport">;

export const presentShop = ({ deletedAt, language, ...row }: Rows.RepairShop): Shop => ({
  ...row,
  language: language ? toLanguage(language) : null,
});

export function presentOrder({ fieldTimes, drafted, draftLanguage, version, linkToken, ...row }: OrderRow): WorkOrder {
  return {
    ...(row as Omit<typeof row, keyof JsonColumns> & JsonColumns),
    shop: row.shop && presentShop(row.shop),
    mail: row.mail as OrderMail | null,
    hasLink: linkToken !== null,
    revisions: row.revisions.map(({ orderId, ...revision }) => ({
      ...revision,
      language: toLanguage(revision.language),
      issuedAt: revision.issuedAt.toISOString(),
    })),
    events: row.events.map(({ id, kind, at, user, shopName, revision, detail }) => ({
      id,
      kind: kind as OrderEvent["kind"],
      at: at.toISOString(),
      by: shopName ?? (user?.displayName || user?.email || ""),
      byShop: shopName !== null,
      revision,
      detail,
    })),
    closedAt: row.closedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

export const loadWorkOrders = async (ids: string[]): Promise<WorkOrder[]> =>
  (await db().workOrder.findMany({ where: { id: { in: ids } }, include: ORDER_INCLUDES })).map(presentOrder);
