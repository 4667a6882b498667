import type { ChatMessage, ReplyBlock } from "@ledger/shared";
import { createStore, useStore, type StoreApi } from "zustand";
import { persist, type PersistStorage } from "zustand/middleware";
import { say } from "@/i18n";
import type { MessageRequest } from "@/services/api/reply-stream";
import { accountData } from "@/services/offline";
import { useAccountData, type AccountData } from "@/services/offline/account-data";

/** A message from this device whose reply is not among the vessel's rows yet. */
export interface Outgoing {
  request: MessageRequest & { id: string };
  blocks: ReplyBlock[];
  reply?: ChatMessage;
  failure?: string;
}

/** An uploaded photo that no stored message lists yet. */
export interface HeldPhoto {
  key: string;
  chat: string;
  messageId?: string;
}

export interface ChatState {
  /** Typed and not sent, by the name of the field. */
  drafts: Record<string, string>;
  /** In the order sent. */
  outbox: Outgoing[];
  photos: HeldPhoto[];
}

/** What a restart finds: a reply that was under way has to be asked for again. */
const asKept = ({ outbox, ...rest }: ChatState): ChatState => ({
  ...rest,
  outbox: outbox
    .filter(({ reply }) => !reply)
    .map(({ request }) => ({ request, blocks: [], failure: say("diagnose.dropped") })),
});

export const isSignedIn = (account: AccountData): boolean => useAccountData.getState().data === account;

function openStore(account: AccountData): StoreApi<ChatState> {
  const { shelf } = account;
  const storage: PersistStorage<ChatState> = {
    getItem: async (name) => (await shelf.get(name)) ?? null,
    // A full device only means that the draft will not outlast a restart.
    setItem: (name, value) => isSignedIn(account) && shelf.put({ [name]: value }).catch(() => {}),
    removeItem: (name) => shelf.remove([name]),
  };
  return createStore(
    persist((): ChatState => ({ drafts: {}, outbox: [], photos: [] }), { name: "chats", storage, partialize: asKept }),
  );
}

const stores = new WeakMap<AccountData, StoreApi<ChatState>>();

/** It lives outside the screens, so a reply goes on arriving while the user is elsewhere. */
export function chatStore(): StoreApi<ChatState> {
  const account = accountData();
  const store = stores.get(account) ?? openStore(account);
  stores.set(account, store);
  return store;
}

export function useDraft(name: string): [string, (text: string) => void] {
  const store = chatStore();
  const setDraft = (text: string): void =>
    store.setState(({ drafts: { [name]: _before, ...others } }) => ({
      drafts: text ? { ...others, [name]: text } : others,
    }));
  return [useStore(store, ({ drafts }) => drafts[name] ?? ""), setDraft];
}
