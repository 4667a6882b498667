import { useEffect, useRef, useState } from "react";
import type { PickedFile } from "@/lib/file-transfer";
import { newId } from "@/lib/ids";
import { explain, OfflineError, refusalOf } from "@/services/api";
import { choosePictures, uploadFile } from "@/services/api/upload";
import { useVessel } from "@/services/api/vessels";

const MAX_EDGE = 2048;
const MOST_AT_ONCE = 12;
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 15_000;

export interface PendingPhoto {
  key: string;
  uri: string;
  /** Set once the server has refused it, after which it is not tried again. */
  problem?: string;
}

export interface PhotoUploads {
  /** Chosen, and not on the server yet. */
  pending: PendingPhoto[];
  busy: boolean;
  /** Opens the camera or the library, for at most `most` photos. */
  add(from: "camera" | "library", most?: number): Promise<void>;
  cancel(key: string): void;
}

/** Uploads photos to this screen's vessel, trying again by itself while mounted. `onUploaded` gets each key. */
export function usePhotoUploads(onUploaded: (key: string) => void): PhotoUploads {
  const { id: vesselId } = useVessel();
  const [pending, setPending] = useState<PendingPhoto[]>([]);
  const [running] = useState(() => new Map<string, AbortController>());
  const latest = useRef(onUploaded);
  useEffect(() => void (latest.current = onUploaded));
  useEffect(() => () => running.forEach((upload) => upload.abort()), [running]);

  function cancel(key: string): void {
    running.get(key)?.abort();
    running.delete(key);
    setPending((photos) => photos.filter((photo) => photo.key !== key));
  }

  async function send(key: string, file: PickedFile): Promise<void> {
    const signal = running.get(key)?.signal;
    for (let wait = FIRST_RETRY_MS; signal && !signal.aborted; wait = Math.min(wait * 2, LAST_RETRY_MS)) {
      try {
        await uploadFile("createPhoto", { id: key, vesselId }, file, { signal });
        latest.current(key);
        return cancel(key);
      } catch (error) {
        if (!(error instanceof OfflineError) && (refusalOf(error)?.status ?? 0) < 500) {
          const problem = explain(error);
          return setPending((photos) => photos.map((photo) => (photo.key === key ? { ...photo, problem } : photo)));
        }
        await new Promise((resolve) => setTimeout(resolve, wait));
      }
    }
  }

  async function add(from: "camera" | "library", most = MOST_AT_ONCE): Promise<void> {
    const chosen = (await choosePictures({ from, most, maxEdge: MAX_EDGE })).map((file) => ({ key: newId(), file }));
    for (const { key } of chosen) running.set(key, new AbortController());
    setPending((photos) => [...photos, ...chosen.map(({ key, file }) => ({ key, uri: file.uri }))]);
    // In turn, which keeps their order and leaves a thin connection room for text.
    void chosen.reduce((before, { key, file }) => before.then(() => send(key, file)), Promise.resolve());
  }

  return { pending, busy: pending.some(({ problem }) => !problem), add, cancel };
}
