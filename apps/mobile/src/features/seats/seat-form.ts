import { calendarDate, email, id, ROLES, type Seat } from "@ledger/shared";
import { z } from "zod";
import { toCalendarDate } from "@/lib/calendar";

/** To the API an empty list means all vessels. Here that is a choice of its own, so that unticking never widens a seat. */
export const termsForm = z
  .object({
    role: z.enum(ROLES),
    scope: z.enum(["all", "chosen"]),
    vesselIds: z.array(id),
    lastDay: calendarDate.nullable(),
  })
  .refine(({ role, scope, vesselIds }) => role === "admin" || scope === "all" || vesselIds.length > 0, {
    path: ["vesselIds"],
    message: "seats.chooseVessel",
  });
export type Terms = z.infer<typeof termsForm>;

export const invitationForm = termsForm.safeExtend({ inviteEmail: email });

export const termsOf = ({ role, vesselIds, endsAt }: Seat): Terms => ({
  role,
  // An admin's "all" was never chosen, so it must not carry over to a lesser role.
  scope: vesselIds.length || role === "admin" ? "chosen" : "all",
  vesselIds,
  lastDay: endsAt && toCalendarDate(new Date(endsAt)),
});

export const toRequest = ({ role, scope, vesselIds, lastDay }: Terms) => ({
  role,
  vesselIds: role === "admin" ? undefined : scope === "all" ? [] : vesselIds,
  endsAt: lastDay && new Date(`${lastDay}T23:59:59`).toISOString(),
});
