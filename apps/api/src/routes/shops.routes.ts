import type { shopRoutes } from "@ledger/shared";
import { createShop, deleteShop, getShop, listShops, updateShop } from "../services/dispatch/shop.service";
import type { Handlers } from "./bind";

export const shopHandlers: Handlers<typeof shopRoutes> = { createShop, deleteShop, getShop, listShops, updateShop };
