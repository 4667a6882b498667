import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { afterAll, beforeAll, beforeEach } from "vitest";

export const CANNED_STEPS = ["1. [OFF] Is the seawater strainer blocked?", "2. [ON] Is the exhaust dry?"];

/**
 * A stand-in for an OpenAI-compatible server. `lines` is what it says; `behaviour` is "answer", "drop" (the stream
 * ends after them with no finish), "stall" (it goes quiet after them) or "refuse" (429).
 */
export function useModelServer() {
  const model = { url: "", requests: [], lines: [], behaviour: "answer" };
  const server = createServer(async (request, response) => {
    model.requests.push({ path: request.url, authorization: request.headers.authorization, ...(await json(request)) });
    if (model.behaviour === "refuse") return response.writeHead(429).end('{"error":{"message":"Too many requests"}}');
    response.writeHead(200, { "content-type": "text/event-stream" });
    const send = (delta, finish_reason = null) =>
      response.write(`data: ${JSON.stringify({ choices: [{ index: 0, delta, finish_reason }] })}\n\n`);
    // Small pieces, so that figures arrive cut in two.
    for (const content of `${model.lines.join("\n")}\n`.match(/.{1,3}/gs)) send({ content });
    if (model.behaviour === "stall") return;
    if (model.behaviour === "answer") send({}, "stop");
    response.end(model.behaviour === "answer" ? "data: [DONE]\n\n" : "");
  });
  beforeAll(async () => {
    await once(server.listen(0, "127.0.0.1"), "listening");
    model.url = `http://127.0.0.1:${server.address().port}/v1`;
  });
  beforeEach(() => void Object.assign(model, { requests: [], lines: CANNED_STEPS, behaviour: "answer" }));
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return model;
}
