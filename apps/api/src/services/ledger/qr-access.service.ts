import type { Page, QrAccess, RouteInput } from "@ledger/shared";
import { requireRow, requireVessel, type Caller } from "../../access";
import { DAY, fromNow } from "../../lib/clock";
import { db, type Rows } from "../../lib/database";
import { publicUrl } from "../../lib/links";
import { newToken } from "../../lib/tokens";
import { pageById } from "../paging";

export const technicianUrl = (token: string): string => `${publicUrl()}/t/${token}`;

const presentQrAccess = (row: Rows.QrAccess): QrAccess => ({
  ...row,
  url: technicianUrl(row.token),
  expiresAt: row.expiresAt?.toISOString() ?? null,
  revokedAt: row.revokedAt?.toISOString() ?? null,
  lastScanAt: row.lastScanAt?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
});

const requireQrAccess = async (caller: Caller, id: string): Promise<Rows.QrAccess> =>
  (await requireRow(caller, "administer", () => db().qrAccess.findUnique({ where: { id } }))).row;

export async function listQrAccess(
  caller: Caller,
  { vesselId, ...paging }: RouteInput<"listQrAccess">,
): Promise<Page<QrAccess>> {
  await requireVessel(caller, vesselId, "administer");
  return pageById(
    paging,
    (query) => db().qrAccess.findMany({ ...query, where: { ...query.where, vesselId } }),
    presentQrAccess,
  );
}

export async function createQrAccess(
  caller: Caller,
  { expiresInDays, ...fields }: RouteInput<"createQrAccess">,
): Promise<QrAccess> {
  await requireVessel(caller, fields.vesselId, "administer");
  const expiresAt = expiresInDays ? fromNow(expiresInDays * DAY) : null;
  return presentQrAccess(await db().qrAccess.create({ data: { ...fields, token: newToken(), expiresAt } }));
}

export async function getQrAccess(caller: Caller, { id }: RouteInput<"getQrAccess">): Promise<QrAccess> {
  return presentQrAccess(await requireQrAccess(caller, id));
}

export async function revokeQrAccess(caller: Caller, { id }: RouteInput<"revokeQrAccess">): Promise<QrAccess> {
  const { revokedAt } = await requireQrAccess(caller, id);
  return presentQrAccess(await db().qrAccess.update({ where: { id }, data: { revokedAt: revokedAt ?? new Date() } }));
}
