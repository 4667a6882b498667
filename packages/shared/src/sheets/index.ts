export * from "./html";
export * from "./ledger-facts";
export * from "./order-html";
export * from "./order-sheet";
export * from "./placard";
