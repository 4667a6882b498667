import type { PickedFile } from "./file-transfer";
import type { PictureOrder } from "./pick-files";

const IMAGES = "image/jpeg,image/png,image/heic,.heic,.heif";

function choose(options: { accept: string; multiple: boolean; capture?: string }): Promise<File[]> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", hidden: true }, options);
  // Safari drops the events of an input that is not in the page.
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  }).finally(() => input.remove());
}

const picked = (name: string, blob: Blob): PickedFile => ({ name, uri: URL.createObjectURL(blob), size: blob.size });

async function shrink(file: File, maxEdge: number): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = maxEdge / Math.max(image.width, image.height);
  if (scale >= 1) return file;
  const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
  canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: file.type === "image/png" ? file.type : "image/jpeg", quality: 0.85 });
}

export async function pickPictures({ from, most, maxEdge }: PictureOrder): Promise<PickedFile[] | null> {
  const files = await choose({
    accept: IMAGES,
    multiple: most > 1,
    ...(from === "camera" && { capture: "environment" }),
  });
  const pictures: PickedFile[] = [];
  // What the browser cannot decode, such as HEIC, goes as it is: the server converts it or says what is wrong.
  for (const file of files.slice(0, most))
    pictures.push(picked(file.name, await shrink(file, maxEdge).catch(() => file)));
  return pictures;
}

export const pickDocuments = async (): Promise<PickedFile[]> =>
  (await choose({ accept: `application/pdf,${IMAGES}`, multiple: true })).map((file) => picked(file.name, file));
