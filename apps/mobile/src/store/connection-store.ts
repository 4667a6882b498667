import { create } from "zustand";

/** Judged by real requests: a network that answers with a login page, or not at all, is offline. */
export const useConnection = create(() => ({ online: true }));

export const useOnline = (): boolean => useConnection(({ online }) => online);
