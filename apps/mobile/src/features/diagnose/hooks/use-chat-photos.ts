import type { ChatMessage } from "@ledger/shared";
import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { ask, toast } from "@/components/ui";
import { usePhotoUploads, type PhotoUploads } from "@/features/photos";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { callApi, explain, refusalOf } from "@/services/api";
import { useVessel } from "@/services/api/vessels";
import { refreshVessel, useRows } from "@/services/offline";
import { useOnline } from "@/store/connection-store";
import { chatStore, type HeldPhoto } from "../chat-store";

export interface ChatPhotos {
  uploads: PhotoUploads;
  /** Uploaded, and with no message yet. */
  unsent: string[];
  /** Given to a message that does not list them yet. */
  heldFor(messageId: string): string[];
  /** Gives a message all the photos chosen so far, and returns those that can go with it now. The rest follow. */
  giveTo(sessionId: string, messageId: string): string[];
  takeBack(messageId: string): void;
  remove(key: string): void;
}

type Destination = Omit<HeldPhoto, "key">;

const change = (edit: (photos: HeldPhoto[]) => HeldPhoto[]): void =>
  chatStore().setState(({ photos }) => ({ photos: edit(photos) }));
const remove = (key: string): void => change((photos) => photos.filter((photo) => photo.key !== key));

async function attach(vesselId: string, { id, sessionId }: ChatMessage, key: string): Promise<void> {
  try {
    await callApi("attachMessagePhotos", { sessionId, id, photoKeys: [key] });
    await refreshVessel(vesselId);
  } catch (error) {
    if ((refusalOf(error)?.status ?? 500) >= 500) return;
    toast(explain(error));
    change((photos) => photos.map((photo) => (photo.key === key ? { key, chat: photo.chat } : photo)));
  }
}

/** The photos of a chat, or under the vessel's id those of one not started yet. Text never waits for them. */
export function useChatPhotos(chat: string): ChatPhotos {
  const t = useWords();
  const go = useGo();
  const online = useOnline();
  const { id: vesselId } = useVessel();
  const messages = useRows("messages");
  const held = useStore(chatStore(), ({ photos }) => photos);
  const [promised] = useState(() => new Map<string, Destination>());
  const uploads = usePhotoUploads((key) =>
    change((photos) => [...photos, { key, ...(promised.get(key) ?? { chat }) }]),
  );
  const keysOf = (messageId?: string): string[] =>
    held.filter((photo) => photo.chat === chat && photo.messageId === messageId).map(({ key }) => key);

  useEffect(() => {
    for (const { key, messageId } of held) {
      const message = messages.find(({ id }) => id === messageId);
      if (message?.photoKeys.includes(key)) remove(key);
      else if (message && online) void attach(vesselId, message, key);
    }
  }, [held, messages, online, vesselId]);

  usePreventRemove(uploads.busy, async ({ data }) => {
    const question = { title: t("diagnose.photos.leaveTitle"), yes: t("diagnose.photos.leave"), danger: true };
    if (await ask(question)) go.dispatch(data.action);
  });

  return {
    uploads,
    unsent: keysOf(),
    heldFor: keysOf,
    giveTo(sessionId, messageId) {
      const ready = keysOf();
      const destination = { chat: sessionId, messageId };
      for (const { key } of uploads.pending) if (!promised.has(key)) promised.set(key, destination);
      change((photos) => photos.map((photo) => (ready.includes(photo.key) ? { ...photo, ...destination } : photo)));
      return ready;
    },
    takeBack(messageId) {
      for (const [key, destination] of promised) if (destination.messageId === messageId) promised.delete(key);
      change((photos) => photos.map((photo) => (photo.messageId === messageId ? { key: photo.key, chat } : photo)));
    },
    remove,
  };
}
