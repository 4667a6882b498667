import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import type { PickedFile } from "./file-transfer";

export interface PictureOrder {
  from: "camera" | "library";
  most: number;
  maxEdge: number;
}

/** Decoding turns the picture upright, and saving it as JPEG drops HEIC and all metadata. */
async function toJpeg(name: string, source: string, maxEdge: number): Promise<PickedFile> {
  const whole = await ImageManipulator.manipulate(source).renderAsync();
  const size = whole.width > whole.height ? { width: maxEdge } : { height: maxEdge };
  const fitted =
    Math.max(whole.width, whole.height) > maxEdge
      ? await ImageManipulator.manipulate(whole).resize(size).renderAsync()
      : whole;
  const { uri } = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  for (const image of new Set([whole, fitted])) image.release();
  return { name: name.replace(/\.\w+$/, "") + ".jpg", uri, size: new File(uri).size };
}

/** Null if the user has refused the camera. */
export async function pickPictures({ from, most, maxEdge }: PictureOrder): Promise<PickedFile[] | null> {
  if (from === "camera" && !(await requestCameraPermissionsAsync()).granted) return null;
  const { assets } = await (from === "camera"
    ? launchCameraAsync()
    : launchImageLibraryAsync({ allowsMultipleSelection: most > 1, selectionLimit: most }));
  const files: PickedFile[] = [];
  // One at a time: each is tens of megabytes once decoded.
  for (const { fileName, uri } of (assets ?? []).slice(0, most))
    files.push(await toJpeg(fileName ?? "IMG", uri, maxEdge));
  return files;
}

export async function pickDocuments(): Promise<PickedFile[]> {
  const type = ["application/pdf", "image/jpeg", "image/png", "image/heic", "image/heif"];
  const { assets } = await getDocumentAsync({ type, multiple: true });
  const files: PickedFile[] = [];
  for (const { name, uri, size } of assets ?? []) {
    files.push(
      /\.hei[cf]$/i.test(name) ? await toJpeg(name, uri, Infinity) : { name, uri, size: size ?? new File(uri).size },
    );
  }
  return files;
}
