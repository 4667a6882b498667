import { randomUUID } from "node:crypto";
import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { createTransport, type SendMailOptions } from "nodemailer";
import { settings } from "../config/settings";
import { publicUrl } from "./links";

export type Mail = Pick<SendMailOptions, "to" | "replyTo" | "subject" | "text" | "html" | "attachments" | "messageId">;

// Left to itself, nodemailer waits minutes for a server that has gone silent.
const PATIENCE = { connectionTimeout: 15_000, greetingTimeout: 30_000, socketTimeout: 120_000 };

export const mailIsOn = (): boolean => settings().SMTP_URL !== undefined;

export const outboxDir = (): string => join(settings().DATA_DIR, "outbox");

const complete = (mail: Mail): SendMailOptions => ({
  ...mail,
  from: settings().MAIL_FROM ?? { name: "Marine Equipment Ledger", address: `ledger@${new URL(publicUrl()).hostname}` },
  disableFileAccess: true,
  disableUrlAccess: true,
});

/** Resolves once the mail server has taken the message. */
export async function sendMail(mail: Mail): Promise<void> {
  const { SMTP_URL } = settings();
  if (!SMTP_URL) throw new Error("No mail server is set up.");
  await createTransport({ url: SMTP_URL, ...PATIENCE }).sendMail(complete(mail));
}

/** With no mail server, sign-in and invitation mails become files. The name starts with what they belong to. */
export async function writeToOutbox(owner: string, mail: Mail): Promise<void> {
  const { message } = await createTransport({ streamTransport: true, buffer: true }).sendMail(complete(mail));
  await mkdir(outboxDir(), { recursive: true });
  await writeFile(join(outboxDir(), `${owner}-${Date.now()}-${randomUUID().slice(0, 8)}.eml`), message as Buffer, {
    mode: 0o600,
  });
}

export async function removeFromOutbox(owner: string): Promise<void> {
  await mkdir(outboxDir(), { recursive: true });
  const names = (await readdir(outboxDir())).filter((name) => name.includes(owner));
  await Promise.all(names.map((name) => rm(join(outboxDir(), name), { force: true })));
}
