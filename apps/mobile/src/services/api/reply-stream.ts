import {
  contract,
  splitInput,
  type ChatMessage,
  type ReplyBlock,
  type ReplyEvent,
  type RouteRequest,
} from "@ledger/shared";
import { createParser } from "eventsource-parser";
import { fetch } from "expo/fetch";
import { say } from "@/i18n";
import { OfflineError, readAnswer } from "./failure";
import { ExplainedError, observed, requestHeaders, urlOf } from "./index";

/** The server sends a heartbeat far more often than this, and native requests have no time-out of their own. */
const SILENCE_MS = 20_000;

export type MessageRequest = RouteRequest<"sendMessage">;

async function openStream(message: MessageRequest, signal: AbortSignal): Promise<ReadableStream<Uint8Array>> {
  const response = await fetch(urlOf("sendMessage", { sessionId: message.sessionId }), {
    method: "POST",
    headers: { ...requestHeaders(), Accept: "text/event-stream", "Content-Type": "application/json" },
    body: JSON.stringify(splitInput(contract.sendMessage, message).fields),
    signal,
  }).catch(() => {
    throw new OfflineError();
  });
  if (response.headers.get("Content-Type")?.startsWith("text/event-stream") && response.body) return response.body;
  readAnswer(response.status, await response.json().catch(() => null));
  throw new OfflineError();
}

/** Sends a message, hands over its reply block by block, and gives the stored reply. Throws if the stream ends early. */
export async function streamReply(message: MessageRequest, onBlock: (block: ReplyBlock) => void): Promise<ChatMessage> {
  const connection = new AbortController();
  const hangUpAfterSilence = () => setTimeout(() => connection.abort(), SILENCE_MS);
  let silence = hangUpAfterSilence();
  try {
    const reader = (await observed(openStream(message, connection.signal))).getReader();
    const decoder = new TextDecoder();
    const events: ReplyEvent[] = [];
    const parser = createParser({
      onEvent: ({ event, data }) => events.push({ event, data: JSON.parse(data) } as ReplyEvent),
    });
    for (;;) {
      const chunk = await reader.read().catch(() => null);
      if (!chunk || chunk.done) throw new ExplainedError(say("diagnose.dropped"));
      clearTimeout(silence);
      silence = hangUpAfterSilence();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
      for (const { event, data } of events.splice(0)) {
        if (event === "done") return data;
        if (event === "error") throw new ExplainedError(data.message);
        if (event === "delta") onBlock(data.block);
      }
    }
  } finally {
    clearTimeout(silence);
  }
}
