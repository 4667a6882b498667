import type { SharedFile } from "./share";

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** The browser's share sheet where it has one, or else a download. */
export async function shareFile(shared: SharedFile): Promise<void> {
  const content = "uri" in shared ? await (await fetch(shared.uri)).blob() : shared.bytes;
  const file = new File([content], shared.name, { type: shared.mimeType });
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  await navigator.share({ files: [file], title: shared.name }).catch((error: DOMException) => {
    // A slow download outlasts the tap that allowed sharing.
    if (error.name !== "AbortError") download(file);
  });
}
