import { id, type Photo, type RouteInput } from "@ledger/shared";
import { requireAll, requireRow, requireVessel, type Caller } from "../../access";
import { ApiError } from "../../lib/api-error";
import { db, type Rows } from "../../lib/database";
import { fileStore, readWholeFile } from "../../lib/file-store";
import type { IncomingFile } from "../../lib/incoming-files";
import { commit, stopIfRepeat } from "../commit.service";
import { keepFile, withNewFile } from "../files.service";
import { images, unlessRefused } from "./images";
import { judgeFile } from "./judge-file";

/** The long side of the copy kept for printing: 200 dpi across half an A4 page, and more. */
export const PRINT_EDGE = 1200;

export interface LoadedPhoto {
  key: string;
  bytes: Buffer;
  width: number;
  height: number;
}

const wellFormed = (keys: string[]): string[] => keys.filter((key) => id.safeParse(key).success);

/** For photo keys inside a request. */
export const requirePhotosAboard = (vesselId: string, photoKeys: string[] | undefined): Promise<void> =>
  requireAll(photoKeys, (keys) => db().photo.count({ where: { vesselId, id: { in: wellFormed(keys) } } }));

export async function createPhoto(
  caller: Caller,
  { id: key, vesselId }: RouteInput<"createPhoto">,
  { source }: IncomingFile,
): Promise<Photo> {
  const home = await requireVessel(caller, vesselId, "diagnose");
  await stopIfRepeat(caller);
  const { format } = await judgeFile(source);
  if (format === "pdf") throw new ApiError(415, "wrong_type", "vault.notAPhoto");
  const { full, print } = unlessRefused(await images.run("cleanPhoto", { source, format, printEdge: PRINT_EDGE }));
  const { width, height } = full;
  return withNewFile(home, (fileKey) =>
    withNewFile(home, async (printKey) => {
      await fileStore().write(fileKey, full.bytes);
      await fileStore().write(printKey, print.bytes);
      return commit(caller, async () => {
        await keepFile(fileKey);
        await keepFile(printKey);
        const photo = await db().photo.create({ data: { id: key, vesselId, fileKey, printKey, width, height } });
        return { key: photo.id, vesselId, width, height };
      });
    }),
  );
}

export async function requirePhoto(caller: Caller, key: string): Promise<Rows.Photo> {
  return (await requireRow(caller, "read", () => db().photo.findUnique({ where: { id: key } }))).row;
}

export async function loadPhoto(photo: Rows.Photo, maxEdge: number): Promise<LoadedPhoto> {
  const bytes = await readWholeFile(photo.printKey);
  const scale = Math.min(1, PRINT_EDGE / Math.max(photo.width, photo.height));
  const print = { bytes, width: Math.round(photo.width * scale), height: Math.round(photo.height * scale) };
  const fitted =
    Math.max(print.width, print.height) <= maxEdge ? print : await images.run("shrink", { bytes, edge: maxEdge });
  return { ...fitted, key: photo.id, bytes: Buffer.from(fitted.bytes) };
}

/** JPEGs in the order of `keys`, at most `PRINT_EDGE` long. Only a `maxEdge` below that costs a resize. */
export async function loadPhotos(vesselId: string, keys: string[], maxEdge = PRINT_EDGE): Promise<LoadedPhoto[]> {
  const photos = await db().photo.findMany({ where: { vesselId, id: { in: wellFormed(keys) } } });
  const inOrder = keys.flatMap((key) => photos.find((photo) => photo.id === key.toLowerCase()) ?? []);
  return Promise.all(inOrder.map((photo) => loadPhoto(photo, maxEdge)));
}
