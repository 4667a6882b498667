import { id } from "@ledger/shared";

/** The ids of the options that a question offers. */
export const CHOICE = {
  cured: "cured",
  notCured: "not-cured",
  item: "item:",
  playbook: "playbook:",
  variant: "variant:",
  /** The option's label is the manual's name for the fault. */
  topic: "topic:",
} as const;

export const chosen = (choice: string | null | undefined, prefix: string): string | null =>
  choice?.startsWith(prefix) ? choice.slice(prefix.length) : null;

export const chosenItemId = (choice: string | null | undefined): string | null =>
  id.safeParse(chosen(choice, CHOICE.item)).data ?? null;
