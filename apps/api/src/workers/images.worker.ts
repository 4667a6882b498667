import { readFile } from "node:fs/promises";
import sharp, { type Sharp } from "sharp";

const MEGAPIXEL = 1_000_000;
/** A 200 MP phone camera and an A0 sheet at 300 dpi fit. HEIC is decoded whole, so its limit is a phone's panorama. */
const MAX_MEGAPIXELS = { heic: 70, other: 250 };
/** Phones cannot show more. */
const KEPT_PIXELS = 25 * MEGAPIXEL;
const PHOTO_EDGE = 2560;
/** Twelve of these leave a work order under 5 MB. */
const MAX_PRINT_BYTES = 360_000;
const PRINT_QUALITIES = [76, 60, 45, 30, 15];

sharp.cache(false);

export interface Picture {
  source: string | Uint8Array;
  format: "jpeg" | "png" | "heic";
}

export interface Encoded {
  bytes: Uint8Array;
  width: number;
  height: number;
}

/** Errors lose their class between threads, so a refusal is a value. */
export type Refusal = { refused: "damaged" } | { refused: "pixels"; megapixels: number };

interface Opened {
  image: Sharp;
  width: number;
  height: number;
}

const pastLimit = (width: number, height: number, megapixels: number): Refusal | undefined =>
  width * height > megapixels * MEGAPIXEL ? { refused: "pixels", megapixels } : undefined;

async function openHeic(source: Picture["source"]): Promise<Opened | Refusal> {
  const { default: decode } = await import("heic-decode");
  const buffer = typeof source === "string" ? await readFile(source) : source;
  // The package's types leave out the sizes and `dispose` that `all` gives.
  const frames = (await decode.all({ buffer })) as unknown as [
    { width: number; height: number; decode(): Promise<{ data: Uint8ClampedArray }> },
  ] & { dispose(): void };
  try {
    const [{ width, height }] = frames;
    return (
      pastLimit(width, height, MAX_MEGAPIXELS.heic) ?? {
        image: sharp((await frames[0].decode()).data, { raw: { width, height, channels: 4 } }),
        width,
        height,
      }
    );
  } finally {
    frames.dispose();
  }
}

async function open({ source, format }: Picture): Promise<Opened | Refusal> {
  if (format === "heic") return openHeic(source);
  // Some phones write JPEGs that draw warnings and are whole.
  const image = sharp(source, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const { width, height } = (await image.metadata()).autoOrient;
  return pastLimit(width, height, MAX_MEGAPIXELS.other) ?? { image, width, height };
}

async function convert<Result>(picture: Picture, work: (opened: Opened) => Promise<Result>): Promise<Result | Refusal> {
  try {
    const opened = await open(picture);
    return "refused" in opened ? opened : await work(opened);
  } catch {
    return { refused: "damaged" };
  }
}

/** sharp writes no metadata unless asked to. */
async function encode(image: Sharp): Promise<Encoded> {
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return { bytes: data, width: info.width, height: info.height };
}

const toJpeg = (image: Sharp, quality: number): Promise<Encoded> =>
  encode(image.flatten({ background: "white" }).jpeg({ quality }));

const within = (image: Sharp, edge: number): Sharp =>
  image.resize(edge, edge, { fit: "inside", withoutEnlargement: true });

/** Upright and without metadata. A PNG stays one, since line drawings suffer as JPEG. */
export const cleanDrawing = (picture: Picture): Promise<Encoded | Refusal> =>
  convert(picture, ({ image, width, height }) => {
    const kept = within(
      image,
      Math.floor(Math.max(width, height) * Math.min(1, Math.sqrt(KEPT_PIXELS / (width * height)))),
    );
    return picture.format === "png" ? encode(kept.png()) : toJpeg(kept, 88);
  });

export const cleanPhoto = (
  task: Picture & { printEdge: number },
): Promise<{ full: Encoded; print: Encoded } | Refusal> =>
  convert(task, async ({ image }) => {
    const full = await toJpeg(within(image, PHOTO_EDGE), 84);
    let print = full;
    for (const quality of PRINT_QUALITIES) {
      print = await toJpeg(within(sharp(full.bytes), task.printEdge), quality);
      if (print.bytes.length <= MAX_PRINT_BYTES) break;
    }
    return { full, print };
  });

export const shrink = ({ bytes, edge }: { bytes: Uint8Array; edge: number }): Promise<Encoded> =>
  toJpeg(within(sharp(bytes), edge), 74);
