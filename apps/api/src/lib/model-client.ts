import OpenAI from "openai";
import { settings } from "../config/settings";

export type ModelMessage = OpenAI.ChatCompletionMessageParam;

/** However steadily a model writes, its reply may take this many of its time-outs. */
const TIMEOUTS_PER_REPLY = 4;

export const hasModel = (): boolean => settings().MODEL_URL !== undefined;

/** The lines of the model's answer as it writes them. Throws if it refuses, stalls or breaks off. */
export async function* modelLines(
  messages: ModelMessage[],
  maxTokens: number,
  signal: AbortSignal,
): AsyncGenerator<string> {
  const { MODEL_URL, MODEL_NAME = "default", MODEL_KEY = "none", MODEL_TIMEOUT_SECONDS } = settings();
  if (!MODEL_URL) throw new Error("No model is set up.");
  // The library fills whatever is left out from OPENAI_* variables, and has a host of its own.
  const client = new OpenAI({
    baseURL: MODEL_URL,
    apiKey: MODEL_KEY,
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: "off",
  });
  const timeoutMs = MODEL_TIMEOUT_SECONDS * 1000;
  const giveUp = new AbortController();
  const stop = (): void => giveUp.abort();
  const [stall, deadline] = [setTimeout(stop, timeoutMs), setTimeout(stop, timeoutMs * TIMEOUTS_PER_REPLY)];
  try {
    const stream = await client.chat.completions.create(
      { model: MODEL_NAME, messages, stream: true, max_tokens: maxTokens, temperature: 0.2 },
      { signal: AbortSignal.any([signal, giveUp.signal]) },
    );
    let unfinished = "";
    let finish: string | null | undefined;
    for await (const { choices } of stream) {
      stall.refresh();
      finish ??= choices[0]?.finish_reason;
      const lines = (unfinished + (choices[0]?.delta.content ?? "")).split("\n");
      unfinished = lines.pop() ?? "";
      yield* lines;
    }
    // The library ends quietly when the stream is cut or aborted.
    if (!finish) throw new Error("The model's reply broke off.");
    // Half a sentence can mean the opposite of the whole.
    if (finish === "stop") yield unfinished;
  } finally {
    clearTimeout(stall);
    clearTimeout(deadline);
  }
}
