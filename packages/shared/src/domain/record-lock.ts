const EDITABLE_MS = 24 * 60 * 60 * 1000;

/** A day after the server took it in, a service record takes only appended notes. */
export const recordIsLocked = (createdAt: string | Date, now: Date): boolean =>
  now.getTime() - new Date(createdAt).getTime() >= EDITABLE_MS;
