import { MAX_MESSAGE_LENGTH, MAX_MESSAGE_PHOTOS } from "@ledger/shared";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { Column, IconButton, Input, Line } from "@/components/ui";
import { AddPhotoButtons, PhotoStrip } from "@/features/photos";
import { useWords } from "@/i18n";
import { newId } from "@/lib/ids";
import { space } from "@/theme";
import { useDraft } from "../chat-store";
import type { Chat } from "../hooks/use-chat";
import { useTypedEmergencies } from "../hooks/use-typed-emergencies";
import { EmergencyCard } from "./emergency-card";
import { SendingNote } from "./sending-note";

const CHARACTERS_A_LINE = 26;
const MOST_LINES = 4;

/** `children` stand beside the photo buttons. */
export function Composer({ chat, children }: { chat: Chat; children: ReactNode }) {
  const t = useWords();
  const { height } = useWindowDimensions();
  const [draft, setDraft] = useDraft(chat.session.id);
  const text = draft.trim();
  const emergencies = useTypedEmergencies(text);
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  const { photos, session } = chat;
  const photoCount = photos.unsent.length + photos.uploads.pending.length;
  // Photos without words join the user's last message, which costs none of the day's messages.
  const lastOwn = chat.turns.filter(({ isTheirs }) => !isTheirs).at(-1);
  const isReady = text ? chat.canSend && !isTooLong : photoCount > 0 && lastOwn !== undefined;

  function send(): void {
    if (!text && lastOwn) return void photos.giveTo(session.id, lastOwn.id);
    const id = newId();
    chat.send({ id, text, photoKeys: photos.giveTo(session.id, id), notEmergency: emergencies.takeDismissal() });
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
      {photoCount > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingTop: space.sm }}>
          <PhotoStrip photoKeys={photos.unsent} uploads={photos.uploads} onRemove={photos.remove} />
        </ScrollView>
      )}
      <Line gap="xs">
        <Column grow>{children}</Column>
        <AddPhotoButtons uploads={photos.uploads} most={MAX_MESSAGE_PHOTOS - photoCount} />
      </Line>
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
        <IconButton icon="send" label={t("diagnose.send")} disabled={!isReady} onPress={send} />
      </Line>
    </>
  );
}
