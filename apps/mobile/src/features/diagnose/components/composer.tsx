import { MAX_MESSAGE_LENGTH } from "@ledger/shared";
import { ScrollView, useWindowDimensions } from "react-native";
import { Column, IconButton, Input, Line } from "@/components/ui";
import { useWords } from "@/i18n";
import { useDraft } from "../chat-store";
import type { Chat } from "../hooks/use-chat";
import { useTypedEmergencies } from "../hooks/use-typed-emergencies";
import { EmergencyCard } from "./emergency-card";
import { SendingNote } from "./sending-note";

const CHARACTERS_A_LINE = 26;
const MOST_LINES = 4;

export function Composer({ chat }: { chat: Chat }) {
  const t = useWords();
  const { height } = useWindowDimensions();
  const [draft, setDraft] = useDraft(chat.session.id);
  const text = draft.trim();
  const emergencies = useTypedEmergencies(text);
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;

  function send(): void {
    chat.send({ text, notEmergency: emergencies.takeDismissal() });
    setDraft("");
  }

  return (
    <>
      {emergencies.shown.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="handled" style={{ maxHeight: height * 0.4 }}>
          <EmergencyCard emergencies={emergencies.shown} onDismiss={emergencies.dismiss} />
        </ScrollView>
      )}
      <SendingNote />
      <Line gap="xs">
        <Column grow>
          <Input
            bare
            multiline
            numberOfLines={Math.min(MOST_LINES, Math.ceil((draft.length + 1) / CHARACTERS_A_LINE))}
            label={t("diagnose.reply")}
            error={isTooLong ? t("diagnose.tooLong", { limit: MAX_MESSAGE_LENGTH }) : undefined}
            value={draft}
            onChangeText={setDraft}
          />
        </Column>
        <IconButton
          icon="send"
          label={t("diagnose.send")}
          disabled={!chat.canSend || !text || isTooLong}
          onPress={send}
        />
      </Line>
    </>
  );
}
