import { z } from "zod";
import { byId, creation, id, nothing, paging } from "../schemas/primitives";
import { shopFields, shopSchema } from "../schemas/shop";
import { defineRoutes } from "./route";

export const shopRoutes = defineRoutes({
  listShops: {
    summary: "A workspace's repair shops",
    method: "GET",
    path: "/shops",
    access: "read",
    input: z.object({ workspaceId: id, ...paging }),
    output: shopSchema,
    reply: "page",
  },
  createShop: {
    summary: "Add a repair shop",
    method: "POST",
    path: "/shops",
    access: "dispatch",
    input: shopFields.extend({ id: creation.id, workspaceId: id }),
    output: shopSchema,
    creates: true,
  },
  getShop: {
    summary: "One repair shop",
    method: "GET",
    path: "/shops/:id",
    access: "read",
    input: byId,
    output: shopSchema,
  },
  updateShop: {
    summary: "Edit a repair shop",
    method: "PATCH",
    path: "/shops/:id",
    access: "dispatch",
    input: shopFields.partial().extend({ id }),
    output: shopSchema,
  },
  deleteShop: {
    summary: "Take a shop out of the directory; its orders keep it",
    method: "DELETE",
    path: "/shops/:id",
    access: "dispatch",
    input: byId,
    output: nothing,
  },
});
