import type { seatRoutes } from "@ledger/shared";
import { acceptSeat, createSeat, previewInvitation, resendSeat } from "../services/fleet/invitation.service";
import { getSeat, listSeatEvents, listSeats, revokeSeat, updateSeat } from "../services/fleet/seat.service";
import type { Handlers } from "./bind";

export const seatHandlers: Handlers<typeof seatRoutes> = {
  acceptSeat,
  createSeat,
  getSeat,
  listSeatEvents,
  listSeats,
  previewInvitation,
  resendSeat,
  revokeSeat,
  updateSeat,
};
