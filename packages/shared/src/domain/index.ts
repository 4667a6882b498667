export * from "./capabilities";
export * from "./describe-issue";
export * from "./document-file-name";
export * from "./equipment-label";
export * from "./field-merge";
export * from "./plans";
export * from "./typed-name";
export * from "./typed-number";
