export * from "./html";
export * from "./order-html";
export * from "./order-sheet";
