import axios, { type AxiosProgressEvent } from "axios";
import { createStore, delMany, get, keys, set } from "idb-keyval";
import type { DeviceFiles, Transfer } from "./file-transfer";

const store = createStore("downloads", "files");
const addresses = new Map<string, string>();

const pathsBelow = async (prefix: string): Promise<string[]> =>
  (await keys<string>(store)).filter((path) => path.startsWith(prefix));

const reporting =
  ({ onProgress }: Transfer) =>
  ({ progress }: AxiosProgressEvent) =>
    onProgress?.(progress ?? 0);

export const deviceFiles: DeviceFiles = {
  list: async (folder) => (await pathsBelow(folder)).map((path) => path.slice(folder.length)),

  async uriOf(path) {
    const blob = await get<Blob>(path, store);
    if (blob && !addresses.has(path)) addresses.set(path, URL.createObjectURL(blob));
    return blob && addresses.get(path);
  },

  async download(path, transfer) {
    const { url, headers, signal } = transfer;
    const { status, data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: "blob",
      validateStatus: null,
      onDownloadProgress: reporting(transfer),
    });
    if (status === 200) await set(path, data, store);
    return status;
  },

  async upload({ uri, name }, fields, transfer) {
    const { url, headers, signal } = transfer;
    const form = new FormData();
    for (const [field, value] of Object.entries(fields)) form.set(field, value);
    form.set("file", await (await fetch(uri)).blob(), name);
    const { status, data } = await axios.post<string>(url, form, {
      headers,
      signal,
      responseType: "text",
      validateStatus: null,
      onUploadProgress: reporting(transfer),
    });
    return { status, body: data };
  },

  async remove(path) {
    const paths = path.endsWith("/") ? await pathsBelow(path) : [path];
    await delMany(paths, store);
    for (const gone of paths) {
      URL.revokeObjectURL(addresses.get(gone) ?? "");
      addresses.delete(gone);
    }
  },
};
