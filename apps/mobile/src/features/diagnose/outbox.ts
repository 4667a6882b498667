import { newId } from "@/lib/ids";
import { explain, OfflineError } from "@/services/api";
import { queryClient } from "@/services/api/query-client";
import { streamReply, type MessageRequest } from "@/services/api/reply-stream";
import { accountData, refreshVessel } from "@/services/offline";
import { chatStore, isSignedIn, type Outgoing } from "./chat-store";
import { allowanceKey } from "./hooks/use-allowance";

export function dropOutgoing(id: string): void {
  chatStore().setState(({ outbox }) => ({ outbox: outbox.filter(({ request }) => request.id !== id) }));
}

/** Never throws: a failure stays on the message. Sending again under the same `id` is a retry, and adds nothing. */
export async function sendMessage(vesselId: string, message: MessageRequest): Promise<void> {
  const account = accountData();
  const store = chatStore();
  const request = { ...message, id: message.id ?? newId() };
  const isThis = (outgoing: Outgoing): boolean => outgoing.request.id === request.id;
  const update = (change: (before: Outgoing) => Partial<Outgoing>): void =>
    store.setState(({ outbox }) => ({ outbox: outbox.map((one) => (isThis(one) ? { ...one, ...change(one) } : one)) }));

  store.setState(({ outbox }) => ({ outbox: [...outbox.filter((one) => !isThis(one)), { request, blocks: [] }] }));
  try {
    // The reply draws on the ledger, so edits that are still on the device go first.
    await account.ledger.queue.flush();
    if (!isSignedIn(account)) throw new OfflineError();
    const reply = await streamReply(request, (block) => update(({ blocks }) => ({ blocks: [...blocks, block] })));
    update(() => ({ reply }));
  } catch (error) {
    update(() => ({ failure: explain(error) }));
  }
  if (isSignedIn(account))
    await Promise.all([refreshVessel(vesselId), queryClient.invalidateQueries({ queryKey: allowanceKey })]);
}
