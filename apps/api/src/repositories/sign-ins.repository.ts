import type { Membership } from "../access";
import { db } from "../lib/database";

export interface SignInRow {
  userId: string;
  lastUsedAt: Date;
  memberships: Membership[];
}

/** Everything that access checks need, in one query. Of several seats in a workspace, a live one wins. */
export async function findSignIn(tokenHash: string): Promise<SignInRow | undefined> {
  const [row] = await db().$queryRaw<SignInRow[]>`
    SELECT t."userId", t."lastUsedAt", coalesce((
      SELECT json_agg(m) FROM (
        SELECT DISTINCT ON (s."workspaceId") s."id" AS "seatId", s."workspaceId", s."role",
          (s."status" = 'revoked' OR coalesce(s."endsAt" <= ${new Date()}, false)) AS "revoked",
          ARRAY(
            SELECT v."id" FROM "Vessel" v
            WHERE v."workspaceId" = s."workspaceId" AND v."deletedAt" IS NULL
              AND (s."role" = 'admin' OR cardinality(s."vesselIds") = 0 OR v."id" = ANY(s."vesselIds"))
          ) AS "vesselIds"
        FROM "Seat" s WHERE s."userId" = t."userId" AND s."status" <> 'invited'
        ORDER BY s."workspaceId", "revoked", s."createdAt" DESC
      ) m
    ), '[]') AS "memberships"
    FROM "SignIn" t WHERE t."tokenHash" = ${tokenHash}`;
  return row;
}
