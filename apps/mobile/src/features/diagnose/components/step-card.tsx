import { STEP_ANSWERS, type BlockOf, type StepAnswer } from "@ledger/shared";
import { useState } from "react";
import { View } from "react-native";
import { Column, IconButton, Line, raised, Tag, Text, Touch } from "@/components/ui";
import { useWords } from "@/i18n";
import { radius, space, themedStyles } from "@/theme";
import type { Chat } from "../hooks/use-chat";
import { SourceChip } from "./source-chip";

const MODES = {
  isolated: { icon: "power-outline", tone: "good" },
  running: { icon: "hand-left-outline", tone: "warning" },
} as const;

interface Props {
  step: BlockOf<"step">;
  chat: Chat;
  /** Among the checks now asked for. Others fold up, and can be opened to answer or to mend a slip. */
  isCurrent: boolean;
}

export function StepCard({ step, chat, isCurrent }: Props) {
  const t = useWords();
  const styles = useStyles();
  const [reopened, setReopened] = useState(false);
  const given = chat.answers.get(step.id);
  const name = t("diagnose.step", { number: step.number });

  function answer(answer: StepAnswer): void {
    setReopened(false);
    if (answer === given) return;
    chat.send({ text: `${step.number}: ${t(`diagnose.answer.${answer}`)}`, answers: [{ stepId: step.id, answer }] });
  }

  if (chat.hasEnded || !(reopened || (isCurrent && !given))) {
    return (
      <Line role="group" aria-label={name} style={styles.folded}>
        <Column gap="xs" grow>
          <Text variant="small">{`${step.text} ${step.question}`.trim()}</Text>
          <Line wrap gap="xs">
            <Tag tone={given ? "info" : "neutral"} label={t(`diagnose.answer.${given ?? "none"}`)} />
            {step.source.kind === "manual" && <SourceChip source={step.source} />}
          </Line>
        </Column>
        {!chat.hasEnded && (
          <IconButton icon="create-outline" label={t("diagnose.changeAnswer")} onPress={() => setReopened(true)} />
        )}
      </Line>
    );
  }
  return (
    <Column role="group" aria-label={name} style={styles.card}>
      <Line top gap="md">
        <View style={styles.number}>
          <Text variant="strong" ink="onPrimary">
            {step.number}
          </Text>
        </View>
        <Column gap="xs" grow>
          <Text variant={step.question ? "body" : "strong"}>{step.text}</Text>
          {step.question ? <Text variant="strong">{step.question}</Text> : null}
        </Column>
      </Line>
      <Line wrap gap="xs">
        {step.mode && <Tag {...MODES[step.mode]} label={t(`diagnose.mode.${step.mode}`)} />}
        <SourceChip source={step.source} />
      </Line>
      <Line style={[styles.answers, !chat.canSend && styles.faded]}>
        {STEP_ANSWERS.map((choice) => (
          <Touch
            key={choice}
            disabled={!chat.canSend}
            onPress={() => answer(choice)}
            style={[styles.answer, choice === "unknown" && styles.unsure, choice === given && styles.given]}
          >
            <Text variant="strong" ink={choice === given ? "onPrimary" : "primary"} centred>
              {t(`diagnose.answer.${choice}`)}
            </Text>
          </Touch>
        ))}
      </Line>
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { ...raised(theme), padding: space.lg },
  folded: {
    padding: space.md,
    paddingRight: space.xs,
    borderRadius: radius.control,
    borderWidth: theme.borderWidth,
    borderColor: theme.colors.line,
    backgroundColor: theme.colors.surface,
  },
  number: {
    minWidth: 30,
    minHeight: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: theme.colors.primary,
  },
  answers: { alignItems: "stretch" },
  faded: { opacity: 0.45 },
  answer: {
    flex: 2,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: theme.borderWidth,
    borderColor: theme.colors.primary,
  },
  unsure: { flex: 3, borderColor: theme.colors.outline },
  given: { backgroundColor: theme.colors.primary },
}));
