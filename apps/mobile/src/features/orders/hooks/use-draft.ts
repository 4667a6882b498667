import { withSources, type Shop, type WorkOrder, type WorkOrderEdit } from "@ledger/shared";
import { useCallback, useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { toast } from "@/components/ui";
import { say } from "@/i18n";
import { explain } from "@/services/api";
import { saveEdit } from "@/services/offline";

const PAUSE_MS = 700;

export type TextField = keyof {
  [
    Name in keyof WorkOrderEdit as string extends WorkOrder[Name]
      ? null extends WorkOrder[Name]
        ? never
        : Name
      : never
  ]: true;
};
type Typed = Partial<Record<TextField, string>>;

export interface Draft {
  /** With what has been typed but not yet saved. */
  order: WorkOrder;
  /** Saves after a pause in typing. */
  type(field: TextField, text: string): void;
  /** Saves at once, and rejects if that is refused. `shop` goes with a new `shopId`, to be shown meanwhile. */
  save(edit: WorkOrderEdit, shop?: Shop | null): Promise<unknown>;
  /** The same, for a control that has no place to show a refusal. */
  set(edit: WorkOrderEdit, shop?: Shop | null): void;
  /** Resolves once all that was typed is in the edit queue. */
  flush(): Promise<void>;
  /** Why the typed text could not be saved. It stays on the screen and is tried again. */
  failure: string | undefined;
}

function saveOrderEdit(order: WorkOrder, edit: WorkOrderEdit, shop?: Shop | null): Promise<unknown> {
  const { id, vesselId } = order;
  return saveEdit({
    vesselId,
    route: "updateWorkOrder",
    input: { id, ...edit },
    effects: [{ table: "workOrders", id, set: { ...withSources(edit, [order]), shop, revising: order.revision > 0 } }],
    label: order.number ?? say("dispatch.workOrder"),
  });
}

export function useDraft(stored: WorkOrder): Draft {
  const [typed, setTyped] = useState<Typed>({});
  const [failure, setFailure] = useState<string>();
  const latest = useRef(stored);
  const unsaved = useRef<Typed>({});
  const saving = useRef<Promise<unknown>>(Promise.resolve());
  useEffect(() => void (latest.current = stored), [stored]);

  const flush = useCallback(async () => {
    const batch = unsaved.current;
    unsaved.current = {};
    if (!Object.keys(batch).length) return void (await saving.current);
    const saved = saveOrderEdit(latest.current, batch);
    saving.current = Promise.allSettled([saving.current, saved]);
    try {
      await saved;
    } catch (error) {
      unsaved.current = { ...batch, ...unsaved.current };
      setFailure(explain(error));
      throw error;
    }
    setFailure(undefined);
    setTyped((now) =>
      Object.fromEntries(Object.entries(now).filter(([name, text]) => text !== batch[name as TextField])),
    );
  }, []);

  useEffect(() => {
    if (!Object.keys(typed).length) return;
    const timer = setTimeout(() => flush().catch(() => {}), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, flush]);

  useEffect(() => {
    const leave = (): void => void flush().catch((error: unknown) => toast(explain(error)));
    const subscription = AppState.addEventListener("change", leave);
    return () => {
      subscription.remove();
      leave();
    };
  }, [flush]);

  function save(edit: WorkOrderEdit, shop?: Shop | null): Promise<unknown> {
    const saved = saveOrderEdit(stored, edit, shop);
    saving.current = Promise.allSettled([saving.current, saved]);
    return saved;
  }

  return {
    order: { ...stored, ...typed },
    type(field, text) {
      unsaved.current = { ...unsaved.current, [field]: text };
      setTyped((now) => ({ ...now, [field]: text }));
    },
    save,
    set: (edit, shop) => void save(edit, shop).catch((error: unknown) => toast(explain(error))),
    flush,
    failure,
  };
}
