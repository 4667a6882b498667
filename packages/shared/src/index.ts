export * from "./contract";
export * from "./domain";
export * from "./locales";
export * from "./schemas";
export * from "./sheets";
