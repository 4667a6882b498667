import { translator, type ReplyEvent, type sessionRoutes } from "@ledger/shared";
import { describeFailure } from "../middlewares/errors";
import { attachMessagePhotos, getMessageAllowance, listMessages } from "../services/assistant/message.service";
import { acceptMessage, replyEvents } from "../services/assistant/reply.service";
import { createSession, getSession, listSessions, updateSession } from "../services/assistant/session.service";
import type { Handlers } from "./bind";

/** Keeps a device's idle timer from ending the stream while a model thinks. */
const HEARTBEAT_MS = 5000;

export const sessionHandlers: Handlers<typeof sessionRoutes> = {
  attachMessagePhotos,
  createSession,
  getMessageAllowance,
  getSession,
  listMessages,
  listSessions,
  async sendMessage(caller, input, { response }) {
    const gone = new AbortController();
    response.on("close", () => gone.abort());
    const accepted = await acceptMessage(caller, input);
    // `no-transform` and the last header keep proxies from holding the events back.
    response.writeHead(200, {
      "Content-Type": "text/event-stream; charset=utf-8",
      "Cache-Control": "no-store, no-transform",
      "X-Accel-Buffering": "no",
    });
    const send = ({ event, data }: ReplyEvent): void =>
      void response.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
    const heartbeat = setInterval(() => response.write(":\n\n"), HEARTBEAT_MS);
    try {
      for await (const event of replyEvents(accepted, caller.language, gone.signal)) send(event);
    } catch (error) {
      if (!gone.signal.aborted)
        send({ event: "error", data: describeFailure(error, translator(caller.language)).error });
    } finally {
      clearInterval(heartbeat);
      response.end();
    }
  },
  updateSession,
};
