import { useRef, type ReactNode } from "react";
import { ScrollView, type LayoutChangeEvent } from "react-native";
import { pageColumn } from "@/components/ui";
import { space } from "@/theme";
import type { Chat } from "../hooks/use-chat";
import { blocksToShow } from "../turns";
import { TurnView } from "./turn-view";

const AWAIT_THE_USER = ["step", "outcome", "question", "emergency"];

/** The chat, opened at the start of its latest reply: checks are read from the first, not from the last. */
export function Transcript({ chat, header, footer }: { chat: Chat; header: ReactNode; footer: ReactNode }) {
  const scroll = useRef<ScrollView>(null);
  const scrolledFor = useRef("");
  const { turns } = chat;
  const blocks = blocksToShow(turns);
  // A question asked on the side leaves the checks before it open.
  const current = turns.map((turn) => turn.blocks.some(({ kind }) => AWAIT_THE_USER.includes(kind))).lastIndexOf(true);
  const latest = turns.at(-1);
  const growth = `${latest?.id} ${latest?.state} ${latest?.blocks.length}`;

  function showLatest({ nativeEvent }: LayoutChangeEvent): void {
    if (scrolledFor.current === growth || turns.length < 2) return;
    scrolledFor.current = growth;
    scroll.current?.scrollTo({ y: nativeEvent.layout.y - space.md, animated: false });
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageColumn, { gap: space.md }]}
    >
      {header}
      {turns.map((turn, index) => (
        <TurnView
          key={turn.id}
          turn={turn}
          blocks={blocks[index] ?? []}
          chat={chat}
          isCurrent={index === current}
          onLayout={(event) => turn === latest && showLatest(event)}
        />
      ))}
      {footer}
    </ScrollView>
  );
}
