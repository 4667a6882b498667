import { Directory, File, Paths, UploadType } from "expo-file-system";
import type { DeviceFiles } from "./file-transfer";
import { newId } from "./ids";

const ROOT = "downloads";

export const deviceFiles: DeviceFiles = {
  async list(folder) {
    const directory = new Directory(Paths.document, ROOT, folder);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async uriOf(path) {
    const file = new File(Paths.document, ROOT, path);
    return file.exists ? file.uri : undefined;
  },

  async download(path, { url, headers, onProgress, signal }) {
    // A failed download leaves a partial file, so it gets its real name only when whole.
    const partial = new File(Paths.cache, newId());
    try {
      await File.downloadFileAsync(url, partial, {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(Math.max(0, bytesWritten / totalBytes)),
      });
    } catch (error) {
      if (partial.exists) partial.delete();
      // The library gives the status only in its message.
      const status = /status:? (\d{3})/i.exec(String(error))?.[1];
      if (status) return Number(status);
      throw error;
    }
    const kept = new File(Paths.document, ROOT, path);
    kept.parentDirectory.create({ intermediates: true, idempotent: true });
    await partial.move(kept, { overwrite: true });
    return 200;
  },

  upload: ({ uri }, parameters, { url, headers, onProgress, signal }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      parameters,
      headers,
      signal,
      // A background session on iOS waits for a network instead of failing.
      sessionType: "foreground",
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    }),

  async remove(path) {
    const entry = new (path.endsWith("/") ? Directory : File)(Paths.document, ROOT, path);
    if (entry.exists) entry.delete();
  },
};
