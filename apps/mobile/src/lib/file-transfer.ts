/** A file that the user chose, as the picker left it. */
export interface PickedFile {
  name: string;
  uri: string;
  size: number;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  /** From 0 to 1. */
  onProgress?(share: number): void;
  signal?: AbortSignal;
}

export interface Answer {
  status: number;
  body: string;
}

/** Files kept on this device, by paths with slashes. A transfer rejects if no server answered. */
export interface DeviceFiles {
  /** The names of the files in a folder. */
  list(folder: string): Promise<string[]>;
  /** An address that images, the viewer and the share sheet can read. */
  uriOf(path: string): Promise<string | undefined>;
  /** Keeps the file if the status is 200, whole or not at all. */
  download(path: string, transfer: Transfer): Promise<number>;
  upload(file: PickedFile, fields: Record<string, string>, transfer: Transfer): Promise<Answer>;
  /** A file, or a folder if the path ends in a slash. */
  remove(path: string): Promise<void>;
}
