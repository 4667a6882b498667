export const ROLES = ["admin", "member", "contractor"] as const;
export type Role = (typeof ROLES)[number];

const EVERYONE = ROLES;
const CREW = ["admin", "member"] as const;
const ADMINS = ["admin"] as const;

const HOLDERS = {
  read: EVERYONE,
  diagnose: EVERYONE,
  /** Service records and their attachments, hour readings, marking a task done. */
  logService: EVERYONE,
  editLedger: CREW,
  editAnyRecord: CREW,
  dispatch: CREW,
  deleteRecord: ADMINS,
  administer: ADMINS,
} satisfies Record<string, readonly Role[]>;

export type Capability = keyof typeof HOLDERS;

export function roleMay(role: Role, capability: Capability): boolean {
  const holders: readonly Role[] = HOLDERS[capability];
  return holders.includes(role);
}
