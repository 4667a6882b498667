import { MAX_UPLOAD_BYTES, MAX_UPLOAD_MEGABYTES, type RouteReply, type RouteRequest } from "@ledger/shared";
import { say } from "@/i18n";
import { deviceFiles } from "@/lib/device-files";
import type { PickedFile, Transfer } from "@/lib/file-transfer";
import { pickPictures, type PictureOrder } from "@/lib/pick-files";
import { ExplainedError, observed, OfflineError, readAnswer, requestHeaders, urlOf } from "./index";

/** Why a file is not worth sending, if it is not. */
export function objectionTo({ size }: PickedFile): string | undefined {
  if (size > MAX_UPLOAD_BYTES) return say("vault.tooLarge", { limit: MAX_UPLOAD_MEGABYTES });
  return size ? undefined : say("vault.empty");
}

export async function choosePictures(order: PictureOrder): Promise<PickedFile[]> {
  const pictures = await pickPictures(order);
  if (!pictures) throw new ExplainedError(say("documents.photos.noCamera"));
  return pictures;
}

function parsed(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** The input's `id` is also the Idempotency-Key, so trying again never stores a file twice. */
export async function uploadFile<Name extends "createDocument" | "createPhoto">(
  name: Name,
  input: RouteRequest<Name> & { id: string },
  file: PickedFile,
  options: Pick<Transfer, "onProgress" | "signal"> = {},
): Promise<RouteReply<Name>> {
  const objection = objectionTo(file);
  if (objection) throw new ExplainedError(objection);
  const fields = Object.entries(input)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => [field, typeof value === "string" ? value : JSON.stringify(value)]);
  const headers = { ...requestHeaders(), "Idempotency-Key": input.id };
  return observed(
    deviceFiles.upload(file, Object.fromEntries(fields), { url: urlOf(name, {}), headers, ...options }).then(
      ({ status, body }) => readAnswer(status, parsed(body)).data as RouteReply<Name>,
      (error: unknown) => Promise.reject(options.signal?.aborted ? error : new OfflineError()),
    ),
  );
}
