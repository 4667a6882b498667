import { pipeline } from "node:stream/promises";
import type { exportRoutes } from "@ledger/shared";
import { exportWorkspace } from "../services/operations/export.service";
import type { Handlers } from "./bind";

export const exportHandlers: Handlers<typeof exportRoutes> = {
  async exportWorkspace(caller, input, { response }) {
    const { name, zip } = await exportWorkspace(caller, input);
    response.attachment(name);
    await pipeline(zip, response);
  },
};
