import type { DiagnosticSession, StepAnswer } from "@ledger/shared";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import type { MessageRequest } from "@/services/api/reply-stream";
import { useRows } from "@/services/offline";
import { useAccount } from "@/store/account-store";
import { useOnline } from "@/store/connection-store";
import { chatStore } from "../chat-store";
import { dropOutgoing, sendMessage } from "../outbox";
import { answersIn, toTurns, type Turn } from "../turns";
import { useAllowance } from "./use-allowance";
import type { ChatPhotos } from "./use-chat-photos";

export interface Chat {
  session: DiagnosticSession;
  turns: Turn[];
  photos: ChatPhotos;
  answers: Map<string, StepAnswer>;
  hasEnded: boolean;
  /** Online, open and within today's messages. */
  isReachable: boolean;
  /** Reachable, with no reply under way and no message waiting to be sent again. */
  canSend: boolean;
  send(message: Omit<MessageRequest, "sessionId">): void;
}

export function useChat(session: DiagnosticSession, photos: ChatPhotos): Chat {
  const userId = useAccount(({ user }) => user?.id);
  const rows = useRows("messages");
  const outbox = useStore(chatStore(), (state) => state.outbox);
  const messages = useMemo(() => rows.filter(({ sessionId }) => sessionId === session.id), [rows, session.id]);
  const turns = useMemo(
    () =>
      toTurns(
        session,
        messages,
        outbox.filter(({ request }) => request.sessionId === session.id),
        userId,
      ),
    [session, messages, outbox, userId],
  );
  useEffect(() => {
    for (const { request } of outbox)
      if (messages.some(({ replyTo }) => replyTo === request.id)) dropOutgoing(request.id);
  }, [messages, outbox]);

  const hasEnded = session.status === "resolved" || session.status === "closed";
  const online = useOnline();
  const allowance = useAllowance();
  const isReachable = online && !hasEnded && allowance?.remaining !== 0;
  return {
    session,
    turns,
    photos,
    answers: answersIn(turns),
    hasEnded,
    isReachable,
    canSend: isReachable && turns.every(({ state, isStored }) => state !== "waiting" && isStored),
    send: (message) => void sendMessage(session.vesselId, { ...message, sessionId: session.id }),
  };
}
