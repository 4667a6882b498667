export const PLANS = ["free", "pro", "fleet"] as const;
export type Plan = (typeof PLANS)[number];

export const PLAN_LIMITS: Record<Plan, { vessels: number; seats: number }> = {
  free: { vessels: 1, seats: 2 },
  pro: { vessels: 3, seats: 6 },
  fleet: { vessels: 25, seats: 50 },
};
