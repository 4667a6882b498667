import { fetch } from "expo/fetch";
import { useConnection } from "@/store/connection-store";
import { ExplainedError, OfflineError, refusalOf } from "./index";
import { streamReply } from "./reply-stream";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));

const MESSAGE = { id: "m1", sessionId: "s1", text: "Überhitzt" };
const SAFETY = { kind: "safety", text: "Kühlmittel abkühlen lassen" };
const event = (name, data) => `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;

/** A byte at a time, so that events and characters are split anywhere. */
function serve(text, { thenSilence = false } = {}) {
  const bytes = [...Buffer.from(text)];
  fetch.mockImplementation(async (_url, { signal }) => {
    const aborted = () => new Promise((_, reject) => signal.addEventListener("abort", reject));
    const read = async () =>
      bytes.length ? { value: Uint8Array.of(bytes.shift()) } : thenSilence ? aborted() : { done: true };
    return { headers: new Map([["Content-Type", "text/event-stream"]]), body: { getReader: () => ({ read }) } };
  });
}

const answer = (status, json) => fetch.mockResolvedValue({ status, headers: new Map(), json });

it("hands over each block, then the stored reply", async () => {
  serve(`:\n\n${event("delta", { block: SAFETY })}${event("done", { id: "r1" })}`);
  const blocks = [];
  expect(await streamReply(MESSAGE, (block) => blocks.push(block))).toEqual({ id: "r1" });
  expect(blocks).toEqual([SAFETY]);
  expect(JSON.parse(fetch.mock.lastCall[1].body)).toEqual({ id: "m1", text: "Überhitzt" });
});

it("fails when the stream ends early or reports an error", async () => {
  serve(event("delta", { block: SAFETY }));
  await expect(streamReply(MESSAGE, () => {})).rejects.toThrow("broke off");
  serve(event("error", { code: "unexpected", message: "Out of order" }));
  await expect(streamReply(MESSAGE, () => {})).rejects.toThrow("Out of order");
});

it("hangs up on a stream that goes silent", async () => {
  jest.useFakeTimers();
  serve(":\n\n", { thenSilence: true });
  const failure = streamReply(MESSAGE, () => {}).catch((error) => error);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await failure).toBeInstanceOf(ExplainedError);
  jest.useRealTimers();
});

it("tells a refusal from a marina's login page", async () => {
  answer(429, async () => ({ error: { code: "rate_limit", message: "No more today" } }));
  expect(refusalOf(await streamReply(MESSAGE, () => {}).catch((error) => error))).toMatchObject({ status: 429 });
  answer(200, () => Promise.reject(new SyntaxError("<html>")));
  await expect(streamReply(MESSAGE, () => {})).rejects.toBeInstanceOf(OfflineError);
  expect(useConnection.getState().online).toBe(false);
});
