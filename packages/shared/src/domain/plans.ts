import type { WordKey, WordValues } from "../locales";

export const PLANS = ["free", "pro", "fleet"] as const;
export type Plan = (typeof PLANS)[number];

/** The same in every language. */
export const PLAN_NAMES: Record<Plan, string> = { free: "Free", pro: "Pro", fleet: "Fleet" };

export const PLAN_LIMITS: Record<Plan, { vessels: number; seats: number }> = {
  free: { vessels: 1, seats: 2 },
  pro: { vessels: 3, seats: 6 },
  fleet: { vessels: 25, seats: 50 },
};

export type Limited = keyof (typeof PLAN_LIMITS)[Plan];

/** The smallest plan with room for one more, if there is any. */
export const planWithRoom = (limited: Limited, used: number): Plan | undefined =>
  PLANS.find((plan) => used < PLAN_LIMITS[plan][limited]);

/** Why no more can be added, in the same words before a form as in a refusal; undefined while there is room. */
export function describeLimit(
  plan: Plan,
  limited: Limited,
  used: number,
): { words: WordKey; values: WordValues } | undefined {
  const count = PLAN_LIMITS[plan][limited];
  if (used < count) return undefined;
  const upgrade = planWithRoom(limited, used);
  const values = { count, plan: PLAN_NAMES[plan] };
  if (!upgrade) return { words: `fleet.ceiling.${limited}`, values };
  return {
    words: `fleet.limit.${limited}`,
    values: { ...values, upgrade: PLAN_NAMES[upgrade], upgradeLimit: PLAN_LIMITS[upgrade][limited] },
  };
}
