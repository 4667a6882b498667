import { resolve } from "node:path";
import express from "express";
import { z } from "zod";

const webAddress = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ""));

const path = z.string().transform((given) => resolve(given));

/** How many proxies stand before the server, or their addresses. Never "all": a client could then name its own address. */
const proxies = z
  .string()
  .transform((given) => {
    if (/^(false|0)$/.test(given)) return undefined;
    if (given === "true") return 1;
    return /^\d+$/.test(given) ? Number(given) : given;
  })
  .refine((given) => {
    try {
      return Boolean(express().set("trust proxy", given));
    } catch {
      return false;
    }
  }, "give the number of proxies, or their addresses with commas between");

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: path.prefault("./data"),
  PUBLIC_URL: webAddress.optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  S3_ENDPOINT: webAddress.optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default("us-east-1"),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  MODEL_URL: webAddress.optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_KEY: z.string().optional(),
  TLS_CERT: path.optional(),
  TLS_KEY: path.optional(),
  TRUST_PROXY: proxies.optional(),
  HTTP_ON_OWN_NETWORK: z.stringbool().default(false),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(60_000),
  SENTRY_DSN: webAddress.pipe(z.string().regex(/\/\/\w+@.+\/\d+$/, "not a Sentry DSN")).optional(),
  MODEL_CONTEXT_TOKENS: z.coerce.number().int().min(2048).default(8192),
  MODEL_TIMEOUT_SECONDS: z.coerce.number().positive().max(600).default(20),
  MODEL_PHOTOS: z.stringbool().default(false),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

export type Settings = z.infer<typeof settingsSchema>;

const GIVEN_TOGETHER: (keyof Settings)[][] = [
  ["TLS_CERT", "TLS_KEY"],
  ["S3_ENDPOINT", "S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"],
];

const wholeSettingsSchema = settingsSchema.superRefine((given, context) => {
  for (const group of GIVEN_TOGETHER) {
    const present = group.find((name) => given[name]);
    for (const name of present ? group.filter((name) => !given[name]) : []) {
      context.addIssue({ code: "custom", path: [name], message: `needed, since ${present} is set` });
    }
  }
});

/** A fault that the operator can mend; it is shown without a stack trace. */
export class SetupError extends Error {}

/** Turns a failure into a `SetupError` that names the setting behind it. */
export const blame =
  (setting: string) =>
  (error: unknown): never => {
    if (error instanceof SetupError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(`${setting}: ${message || code}`);
  };

let current: Settings | undefined;

export function loadSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const parsed = wholeSettingsSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new SetupError(parsed.error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`).join("\n"));
  }
  current = parsed.data;
  return current;
}

export function settings(): Settings {
  if (!current) throw new Error("Settings were read before they were loaded.");
  return current;
}
