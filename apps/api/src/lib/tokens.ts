import { createHash, randomBytes } from "node:crypto";

/** 32 characters, 192 random bits. */
export const newToken = (): string => randomBytes(24).toString("base64url");

export const sha256 = (value: string): string => createHash("sha256").update(value).digest("hex");
