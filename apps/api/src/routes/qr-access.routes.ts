import type { qrAccessRoutes } from "@ledger/shared";
import { createQrAccess, getQrAccess, listQrAccess, revokeQrAccess } from "../services/ledger/qr-access.service";
import { technicianFile, technicianView } from "../services/ledger/technician.service";
import type { Handlers } from "./bind";
import { sendFile } from "./send-file";

export const qrAccessHandlers: Handlers<typeof qrAccessRoutes> = {
  createQrAccess,
  getQrAccess,
  listQrAccess,
  revokeQrAccess,
  getTechnicianView: (_visitor, { token }) => technicianView(token),
  getTechnicianFile: async (_visitor, { token, id }, exchange) =>
    sendFile(exchange, await technicianFile(token, id), "no-store"),
};
