import {
  money,
  readTypedNumber,
  SHOP_LINK_DAYS,
  shopActionsAt,
  type OrderSheet,
  type RouteInput,
  type ShopReport,
} from "@ledger/shared";
import { ApiError, invalid, notFound } from "../../lib/api-error";
import { DAY, fromNow, HOUR } from "../../lib/clock";
import { db, lock, transaction, type Rows } from "../../lib/database";
import type { IncomingFile } from "../../lib/incoming-files";
import { spend, type Allowance } from "../allowance.service";
import { storeDocument } from "../vault";
import { changeOrder, movedTo } from "./order-rows";

const REPORTS: Allowance = { name: "shop-reports", limit: 20, windowMs: HOUR };

/** All that a link's holder may touch: one order, as it was last issued. */
export interface ShopLink {
  row: Rows.WorkOrder;
  workspaceId: string;
  shopName: string;
  sheet: OrderSheet;
}

export async function openShopLink(token: string): Promise<ShopLink> {
  const where = {
    linkToken: token,
    vessel: { deletedAt: null, workspace: { purgeAt: null } },
    OR: [{ closedAt: null }, { closedAt: { gt: fromNow(-SHOP_LINK_DAYS * DAY) } }],
  };
  const include = { vessel: true, shop: true, revisions: { orderBy: { revision: "desc" }, take: 1 } } as const;
  const found = /^[\w-]+$/.test(token) ? await db().workOrder.findUnique({ where, include }) : null;
  if (!found) throw new ApiError(410, "dead_link", "dispatch.link.dead");
  const { vessel, shop, revisions, ...row } = found;
  const sheet = revisions[0]?.sheet as unknown as OrderSheet;
  return { row, workspaceId: vessel.workspaceId, shopName: shop?.name ?? "", sheet };
}

export async function shopPhoto(token: string, key: string): Promise<Rows.Photo> {
  const { sheet } = await openShopLink(token);
  if (!sheet.photoKeys.some((shown) => shown.toLowerCase() === key)) throw notFound();
  return db().photo.findUniqueOrThrow({ where: { id: key } });
}

/** Call before the form's body is read, so that a link cannot be used to fill the disk. */
export const countShopReport = ({ row }: ShopLink): Promise<unknown> => spend(REPORTS, row.id);

function readCost({ sheet }: ShopLink, { cost, currency }: RouteInput<"reportFromShop">) {
  if (!cost) return { cost: null, currency: null };
  const amount = money.safeParse(readTypedNumber(cost, sheet.language));
  if (!amount.success) throw invalid("cost", "ledger.money");
  if (!currency) throw invalid("currency", "ledger.needsCurrency");
  return { cost: amount.data, currency };
}

export async function reportFromShop(
  link: ShopLink,
  input: RouteInput<"reportFromShop">,
  file: IncomingFile | undefined,
): Promise<void> {
  const { token, action, note = "" } = input;
  const { workspaceId, shopName } = link;
  const { vesselId, equipmentId } = link.row;
  const price = readCost(link, input);

  const record = (insertInvoice?: () => Promise<{ id: string }>): Promise<void> =>
    transaction(async () => {
      await lock(vesselId);
      const { row } = await openShopLink(token);
      if (!shopActionsAt(row.status).includes(action)) throw new ApiError(409, "wrong_state", "dispatch.link.tooLate");
      const event = { shopName, detail: note };
      const sentRevision = row.sentRevision ?? row.revision;
      if (action === "started") {
        await changeOrder(row, { ...movedTo("in_progress"), sentRevision }, { ...event, kind: "started" });
        return;
      }
      const shopReport: ShopReport = { note, ...price, invoiceId: (await insertInvoice?.())?.id ?? null };
      await changeOrder(row, { ...movedTo("completed"), sentRevision, shopReport }, { ...event, kind: "completed" });
    });

  if (!file || action === "started") return record();
  const aboard = equipmentId ? await db().equipment.findMany({ where: { id: equipmentId, deletedAt: null } }) : [];
  const equipmentIds = aboard.map(({ id }) => id);
  await storeDocument({ workspaceId, vesselId, file, kind: "invoice", attachment: true, equipmentIds }, record);
}
