import { newId } from "@/lib/ids";
import { serverNow } from "@/store/clock-store";
import type { Stamp } from "./ledger-edits";

export const nowInstant = (): string => new Date(serverNow()).toISOString();

export const newStamp = (): Stamp => ({ id: newId(), now: nowInstant() });
