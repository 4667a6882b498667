import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { create } from "zustand";
import { say } from "@/i18n";
import { deviceFiles } from "@/lib/device-files";
import { shareFile } from "@/lib/share";
import { useAccount } from "@/store/account-store";
import { ExplainedError, OfflineError, requestHeaders } from "../api";
import { queryClient } from "../api/query-client";
import { useVessel } from "../api/vessels";

/*
 * Server files kept on this device, per account and vessel. A file is known by its `url` (from `urlOf`),
 * so its bytes must never change: name a work order's revision.
 */

const fileKeys = {
  all: ["files"],
  uri: (path: string) => ["files", "uri", path],
  kept: (folder: string) => ["files", "kept", folder],
} as const;

const underWay = new Map<string, Promise<string>>();
const useShares = create<Record<string, number | undefined>>(() => ({}));

const plain = (text: string): string => text.replace(/[^\w-]/g, "_");

function folderOf(vesselId?: string): string {
  const { origin, user } = useAccount.getState();
  return `${plain(`${origin}-${user?.id}`)}/${vesselId ? `${vesselId}/` : ""}`;
}

const nameOf = (url: string): string => plain(url.slice(useAccount.getState().origin.length + 1));

async function download(folder: string, url: string): Promise<string> {
  const path = folder + nameOf(url);
  const kept = await deviceFiles.uriOf(path);
  if (kept) return kept;
  const onProgress = (share: number): void => useShares.setState({ [url]: share });
  onProgress(0);
  const status = await deviceFiles
    .download(path, { url, headers: requestHeaders(), onProgress })
    .catch((error: unknown) => {
      throw /quota|space/i.test(String(error)) ? new ExplainedError(say("documents.offline.full")) : new OfflineError();
    })
    .finally(() => useShares.setState({ [url]: undefined }));
  const uri = await deviceFiles.uriOf(path);
  if (!uri) throw new ExplainedError(say(status === 404 ? "common.gone" : "common.unexpected"));
  void queryClient.invalidateQueries({ queryKey: fileKeys.kept(folder) });
  return uri;
}

/** The address of the file on this device, downloading it first if need be. */
export function fetchFile(vesselId: string, url: string): Promise<string> {
  const folder = folderOf(vesselId);
  const fetching = underWay.get(folder + url) ?? download(folder, url).finally(() => underWay.delete(folder + url));
  underWay.set(folder + url, fetching);
  return fetching;
}

export function useServerFile(url: string): UseQueryResult<string> {
  const { id } = useVessel();
  return useQuery({ queryKey: fileKeys.uri(folderOf(id) + nameOf(url)), queryFn: () => fetchFile(id, url) });
}

/** From 0 to 1 while the file is downloading. */
export const useDownloadShare = (url: string): number | undefined => useShares((shares) => shares[url]);

/** Tells whether a file of this screen's vessel is on the device. */
export function useKeptFiles(): (url: string) => boolean {
  const folder = folderOf(useVessel().id);
  const { data } = useQuery({ queryKey: fileKeys.kept(folder), queryFn: () => deviceFiles.list(folder) });
  return (url) => data?.includes(nameOf(url)) ?? false;
}

export const shareServerFile = async (vesselId: string, url: string, as: { name: string; mimeType: string }) =>
  shareFile({ ...as, uri: await fetchFile(vesselId, url) });

export async function forgetFile(vesselId: string, url: string): Promise<void> {
  const path = folderOf(vesselId) + nameOf(url);
  await deviceFiles.remove(path);
  queryClient.removeQueries({ queryKey: fileKeys.uri(path) });
  await queryClient.invalidateQueries({ queryKey: fileKeys.kept(folderOf(vesselId)) });
}

/** Of a vessel's files whose address begins with `below`, keeps only `urls`. */
export async function keepOnlyFiles(vesselId: string, below: string, urls: string[]): Promise<void> {
  const folder = folderOf(vesselId);
  const wanted = new Set(urls.map(nameOf));
  const stale = (await deviceFiles.list(folder)).filter((name) => name.startsWith(nameOf(below)) && !wanted.has(name));
  await Promise.all(stale.map((name) => deviceFiles.remove(folder + name)));
}

/** Removes a vessel's files from the device, or all of the signed-in account's: call it before signing out. */
export async function forgetFiles(vesselId?: string): Promise<void> {
  const folder = folderOf(vesselId);
  await deviceFiles.remove(folder);
  queryClient.removeQueries({
    queryKey: fileKeys.all,
    predicate: ({ queryKey }) => String(queryKey[2]).startsWith(folder),
  });
}
