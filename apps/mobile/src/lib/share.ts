import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** A file on this device (see `fetchFile`), or its bytes. `name` is what the receiver sees. */
export type SharedFile = { name: string; mimeType: string } & ({ uri: string } | { bytes: Uint8Array<ArrayBuffer> });

/** Opens the share sheet. No platform says for sure whether the user went through with it. */
export async function shareFile(shared: SharedFile): Promise<void> {
  const folder = new Directory(Paths.cache, "shared");
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, shared.name.replace(/[\\/%#?]/g, "-"));
  if ("uri" in shared) await new File(shared.uri).copy(file);
  else await file.write(shared.bytes);
  await shareAsync(file.uri, { mimeType: shared.mimeType, dialogTitle: shared.name });
}
