import type { ServerStatus } from "@ledger/shared";
import { db } from "../lib/database";
import { linksAreLocal } from "../lib/links";
import { mailIsOn } from "../lib/mailer";

export async function getHealth(): Promise<ServerStatus> {
  await db().$queryRaw`SELECT 1`;
  return { mail: mailIsOn(), localLinks: linksAreLocal() };
}
