import { EMERGENCIES, type ReplyBlock } from "@ledger/shared";
import type { LayoutChangeEvent } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { Button, Column, Line, Notice, Tag, Text } from "@/components/ui";
import { PhotoStrip } from "@/features/photos";
import { useWords } from "@/i18n";
import { radius, space, themedStyles } from "@/theme";
import { useDraft } from "../chat-store";
import type { Chat } from "../hooks/use-chat";
import { dropOutgoing } from "../outbox";
import { isTap, type Turn } from "../turns";
import { EmergencyCard } from "./emergency-card";
import { Block } from "./reply-block";

function Unanswered({ turn, chat }: { turn: Turn; chat: Chat }) {
  const t = useWords();
  const [draft, setDraft] = useDraft(chat.session.id);
  const { request, isStored, isTheirs } = turn;
  const isTyped = !request.answers && !request.choice;

  function takeBack(): void {
    if (isTyped) setDraft(`${request.text}\n${draft}`.trim());
    chat.photos.takeBack(turn.id);
    dropOutgoing(turn.id);
  }

  return (
    <Notice tone={turn.failure ? "danger" : "neutral"} message={turn.failure ?? t("diagnose.noReply")}>
      {!isTheirs && !chat.hasEnded && (
        <Line>
          <Button
            grow
            icon="refresh"
            label={t("diagnose.retry")}
            disabled={!chat.isReachable}
            onPress={() => chat.send(request)}
          />
          {!isStored && turn.id !== chat.session.id && (
            <Button look="secondary" label={t(isTyped ? "common.edit" : "common.cancel")} onPress={takeBack} />
          )}
        </Line>
      )}
    </Notice>
  );
}

/** Confirms the last tap, since the next check takes the place of the one answered. */
function TapEcho({ turn, chat }: { turn: Turn; chat: Chat }) {
  const t = useWords();
  const [tapped] = turn.answers;
  const step = chat.turns
    .flatMap(({ blocks }) => blocks)
    .find((block) => block.kind === "step" && block.id === tapped?.stepId);
  if (!tapped || !step) return null;
  return (
    <Line>
      <Column grow>
        <Text variant="small" ink="muted" numberOfLines={1}>
          {step.text}
        </Text>
      </Column>
      <Tag tone="info" label={t(`diagnose.answer.${tapped.answer}`)} />
    </Line>
  );
}

interface Props {
  turn: Turn;
  blocks: ReplyBlock[];
  chat: Chat;
  /** Its steps and options are the ones to answer now. */
  isCurrent: boolean;
  onLayout(event: LayoutChangeEvent): void;
}

export function TurnView({ turn, blocks, chat, isCurrent, onLayout }: Props) {
  const t = useWords();
  const styles = useStyles();
  const isLast = turn === chat.turns.at(-1);
  const emergencies = EMERGENCIES.filter((kind) =>
    blocks.some((block) => block.kind === "emergency" && block.emergency === kind),
  );
  const goOn = (): void => chat.send({ text: t("diagnose.notEmergency"), notEmergency: true });
  const hasBubble = !isTap(turn);
  const photoKeys = [...new Set([...turn.photoKeys, ...chat.photos.heldFor(turn.id)])];
  if (!hasBubble && !photoKeys.length && !blocks.length && !isLast) return null;
  return (
    <Column onLayout={onLayout} aria-live={isLast ? "polite" : undefined}>
      {!hasBubble && isLast && <TapEcho turn={turn} chat={chat} />}
      {hasBubble && (
        <Column style={styles.bubble}>
          <Text ink="onPrimary" selectable>
            {turn.request.text}
          </Text>
        </Column>
      )}
      {photoKeys.length > 0 && (
        <Column style={styles.photos}>
          <PhotoStrip photoKeys={photoKeys} />
        </Column>
      )}
      <EmergencyCard emergencies={emergencies} onDismiss={isLast && chat.canSend ? goOn : undefined} />
      {blocks.map(
        (block, index) =>
          block.kind !== "emergency" && (
            <Block key={block.kind === "step" ? block.id : index} block={block} chat={chat} isCurrent={isCurrent} />
          ),
      )}
      {turn.state === "waiting" && (
        <Line>
          <ActivityIndicator size={18} aria-hidden />
          <Text variant="small" ink="muted">
            {t("diagnose.working")}
          </Text>
        </Line>
      )}
      {turn.state === "unanswered" && (isLast || !turn.isStored) && <Unanswered turn={turn} chat={chat} />}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  photos: { alignSelf: "flex-end", maxWidth: "100%" },
  bubble: {
    alignSelf: "flex-end",
    maxWidth: "86%",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.panel,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.primary,
  },
}));
