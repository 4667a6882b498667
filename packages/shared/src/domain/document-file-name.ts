const EXTENSIONS: Record<string, string> = { "application/pdf": "pdf", "image/jpeg": "jpg", "image/png": "png" };

/** The title as a name that any file system takes, ending as its stored type does. */
export function documentFileName({ title, mimeType }: { title: string; mimeType: string }): string {
  const stem = title.replace(/\.(pdf|jpe?g|png|hei[cf])$/i, "").replace(/[\p{Cc}\\/:*?"<>|]/gu, "-");
  // File systems count bytes: 255 hold 60 characters of any script.
  return `${[...stem].slice(0, 60).join("")}.${EXTENSIONS[mimeType] ?? "bin"}`;
}
