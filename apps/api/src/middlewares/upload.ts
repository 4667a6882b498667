import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { rm } from "node:fs/promises";
import { promisify } from "node:util";
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_MEGABYTES } from "@ledger/shared";
import type { Request, Response } from "express";
import multer, { MulterError } from "multer";
import { ApiError, invalid } from "../lib/api-error";
import { incomingFolder, type IncomingFile } from "../lib/incoming-files";

const LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 30, fieldSize: 64 * 1024, fieldNestingDepth: 0 };

export interface Upload {
  fields: object;
  file: IncomingFile;
  /** Of the bytes as they were sent. */
  fileHash: string;
}

function refusalOf(error: unknown): unknown {
  if (error instanceof MulterError) {
    if (error.code !== "LIMIT_FILE_SIZE") return invalid("file", "vault.oneFile");
    return new ApiError(413, "too_large", "vault.tooLarge", { values: { limit: MAX_UPLOAD_MEGABYTES } });
  }
  // A failed system call is our disk's fault; anything else is a body that broke off.
  return (error as NodeJS.ErrnoException).syscall ? error : new ApiError(400, "cut_off", "vault.cutOff");
}

async function receiveForm(request: Request, response: Response): Promise<void> {
  const receive = multer({ dest: incomingFolder(), limits: LIMITS, defParamCharset: "utf8" }).single("file");
  await promisify(receive)(request, response).catch((error: unknown) => {
    throw refusalOf(error);
  });
}

/** Streams a multipart body's `file` part to disk and lends it to `work`. It is gone when this settles. */
export async function withUpload<Result>(
  { request, response }: { request: Request; response: Response },
  work: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  await receiveForm(request, response);
  if (!request.file) throw invalid("file", "vault.oneFile");
  const { path, originalname: name } = request.file;
  try {
    const hash = createHash("sha256");
    for await (const chunk of createReadStream(path)) hash.update(chunk as Buffer);
    return await work({ fields: request.body as object, file: { name, source: path }, fileHash: hash.digest("hex") });
  } finally {
    await rm(path, { force: true });
  }
}

/** The same for a form whose file may be left out. Its fields are in `request.body`. */
export async function withOptionalUpload<Result>(
  { request, response }: { request: Request; response: Response },
  work: (file: IncomingFile | undefined) => Promise<Result>,
): Promise<Result> {
  await receiveForm(request, response);
  const { file } = request;
  try {
    return await work(file && { name: file.originalname, source: file.path });
  } finally {
    if (file) await rm(file.path, { force: true });
  }
}
