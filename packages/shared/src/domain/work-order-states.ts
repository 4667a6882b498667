import type { WorkOrder, WorkOrderStatus } from "../schemas/work-order";

/** The way of an order that is not cancelled. */
export const ORDER_STEPS = ["draft", "issued", "sent", "in_progress", "completed"] as const;

export const SHOP_LINK_DAYS = 30;

export const SHOP_ACTIONS = ["started", "finished"] as const;
export type ShopAction = (typeof SHOP_ACTIONS)[number];

const MEMBER_MOVES: Record<WorkOrderStatus, WorkOrderStatus[]> = {
  // A draft becomes issued only by getting its PDF.
  draft: ["cancelled"],
  issued: ["sent", "cancelled"],
  sent: ["in_progress", "cancelled"],
  in_progress: ["completed", "cancelled"],
  completed: [],
  cancelled: [],
};

// Whoever holds the link has the order, even if nobody aboard confirmed sharing it.
const SHOP_MOVES: Partial<Record<WorkOrderStatus, ShopAction[]>> = {
  issued: ["started", "finished"],
  sent: ["started", "finished"],
  in_progress: ["finished"],
};

export const orderMayMove = (from: WorkOrderStatus, to: WorkOrderStatus): boolean => MEMBER_MOVES[from].includes(to);

export const shopActionsAt = (status: WorkOrderStatus): ShopAction[] => SHOP_MOVES[status] ?? [];

export const orderIsClosed = (status: WorkOrderStatus): boolean => status === "completed" || status === "cancelled";

/** The shop was given a revision, but not the last one. */
export const shopIsBehind = ({ status, revision, sentRevision }: WorkOrder): boolean =>
  !orderIsClosed(status) && sentRevision !== null && sentRevision < revision;

export const orderNumber = (year: number, count: number): string => `WO-${year}-${String(count).padStart(4, "0")}`;

export const orderFileName = (number: string | null, revision: number): string =>
  `${number}${revision > 1 ? `-rev${revision}` : ""}.pdf`;
