export const HOME_PATH = "app";

let startPath: string | undefined;

/** Navigation starts afresh on signing in or out and on a change of server. This says where it does so next. */
export const startAt = (path: string): void => void (startPath = path);

export function takeStartPath(): string | undefined {
  const path = startPath;
  startPath = undefined;
  return path;
}
