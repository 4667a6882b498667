import { z } from "zod";
import { byId, id, paging } from "../schemas/primitives";
import {
  acceptedSeatSchema,
  invitationSchema,
  invitedSeatSchema,
  seatEventSchema,
  seatFields,
  seatSchema,
  seatTerms,
} from "../schemas/seat";
import { linkTokenFields } from "../schemas/user";
import { defineRoutes } from "./route";

const ofWorkspace = z.object({ workspaceId: id, ...paging });
const mailing = { mail: z.boolean().nullish().describe("False to make the link without mailing it") };

export const seatRoutes = defineRoutes({
  listSeats: {
    summary: "A workspace's seats and invitations",
    method: "GET",
    path: "/seats",
    access: "administer",
    input: ofWorkspace,
    output: seatSchema,
    reply: "page",
  },
  createSeat: {
    summary: "Invite someone, if the plan has room",
    method: "POST",
    path: "/seats",
    access: "administer",
    input: seatFields.extend({ id: id.optional(), workspaceId: id, ...mailing }),
    output: invitedSeatSchema,
    creates: true,
    secret: true,
  },
  previewInvitation: {
    summary: "What an invitation link offers, without using it up",
    method: "POST",
    path: "/seats/preview",
    access: "public",
    input: linkTokenFields,
    output: invitationSchema,
  },
  acceptSeat: {
    summary: "Take the seat of an invitation link",
    method: "POST",
    path: "/seats/accept",
    access: "account",
    input: linkTokenFields,
    output: acceptedSeatSchema,
  },
  getSeat: {
    summary: "One seat",
    method: "GET",
    path: "/seats/:id",
    access: "administer",
    input: byId,
    output: seatSchema,
  },
  updateSeat: {
    summary: "Change a seat's role, vessels or end date",
    method: "PATCH",
    path: "/seats/:id",
    access: "administer",
    input: seatTerms.partial().extend({ id }),
    output: seatSchema,
  },
  resendSeat: {
    summary: "Replace an invitation's link with a new one",
    method: "POST",
    path: "/seats/:id/resend",
    access: "administer",
    input: byId.extend(mailing),
    output: invitedSeatSchema,
    secret: true,
  },
  revokeSeat: {
    summary: "End a seat, or cancel its invitation",
    method: "POST",
    path: "/seats/:id/revoke",
    access: "administer",
    input: byId,
    output: seatSchema,
  },
  listSeatEvents: {
    summary: "Who invited, changed or revoked whom, newest first",
    method: "GET",
    path: "/seat-events",
    access: "administer",
    input: ofWorkspace,
    output: seatEventSchema,
    reply: "page",
  },
});
