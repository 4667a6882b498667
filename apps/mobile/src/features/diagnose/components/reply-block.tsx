import type { BlockOf, ReplyBlock } from "@ledger/shared";
import { Button, Column, Icon, Line, Text } from "@/components/ui";
import { radius, space, themedStyles } from "@/theme";
import type { Chat } from "../hooks/use-chat";
import { isRepeat } from "../turns";
import { ManualOffer } from "./manual-offer";
import { OutcomeCard } from "./outcome-card";
import { SafetyLine } from "./safety-line";
import { SourceChip } from "./source-chip";
import { StepCard } from "./step-card";

function Quotation({ quote }: { quote: BlockOf<"quote"> }) {
  return (
    <Column gap="sm" style={useStyles().quote}>
      {quote.label ? (
        <Text variant="caption" ink="muted">
          {quote.label}
        </Text>
      ) : null}
      <Text selectable>{quote.text}</Text>
      <Line>
        <SourceChip source={quote.source} />
      </Line>
    </Column>
  );
}

function Question({ question, chat, isCurrent }: { question: BlockOf<"question">; chat: Chat; isCurrent: boolean }) {
  return (
    <Column gap="sm">
      <Text variant="strong">{question.text}</Text>
      {isCurrent &&
        question.options.map(({ id, label }) => (
          <Button
            key={id}
            look="secondary"
            label={label}
            disabled={!chat.canSend}
            onPress={() => chat.send({ text: label, choice: id })}
          />
        ))}
    </Column>
  );
}

interface Props {
  block: Exclude<ReplyBlock, { kind: "emergency" }>;
  chat: Chat;
  /** Part of what the user is to answer now. */
  isCurrent: boolean;
}

export function Block({ block, chat, isCurrent }: Props) {
  switch (block.kind) {
    case "safety":
      return <SafetyLine text={block.text} isRepeat={isRepeat(block, chat.turns)} />;
    case "notice":
      return (
        <Line top>
          <Icon name="information-circle-outline" ink="muted" />
          <Text variant="small" ink="muted">
            {block.text}
          </Text>
        </Line>
      );
    case "note":
      return (
        <Column gap="xs">
          <Text selectable>{block.text}</Text>
          {block.source && (
            <Line>
              <SourceChip source={block.source} />
            </Line>
          )}
        </Column>
      );
    case "quote":
      return <Quotation quote={block} />;
    case "step":
      return <StepCard step={block} chat={chat} isCurrent={isCurrent} />;
    case "outcome":
      return <OutcomeCard outcome={block} />;
    case "question":
      return <Question question={block} chat={chat} isCurrent={isCurrent && !chat.hasEnded} />;
    case "offer":
      return <ManualOffer offer={block} chat={chat} />;
  }
}

const useStyles = themedStyles(({ colors, borderWidth }) => ({
  quote: {
    padding: space.md,
    borderRadius: radius.control,
    borderWidth,
    borderColor: colors.line,
    borderLeftWidth: 4,
    borderLeftColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
