import { equipmentLabel, type DiagnosticSession } from "@ledger/shared";
import { Line, PageFrame, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useRow } from "@/services/offline";
import { useChat } from "../hooks/use-chat";
import type { ChatPhotos } from "../hooks/use-chat-photos";
import { DispatchButton, Ended, EndingActions } from "./chat-actions";
import { Composer } from "./composer";
import { SessionTags } from "./session-tags";
import { Transcript } from "./transcript";

export function ChatPage({ session, photos }: { session: DiagnosticSession; photos: ChatPhotos }) {
  const t = useWords();
  const formats = useFormats();
  const chat = useChat(session, photos);
  const item = useRow("equipment", session.equipmentId);
  const header = (
    <Line wrap>
      <SessionTags session={session} />
      <Text variant="caption" ink="muted">
        {formats.moment(session.createdAt)}
      </Text>
    </Line>
  );
  const dispatch = <DispatchButton chat={chat} />;
  const footer = chat.hasEnded ? (
    <Ended session={session}>{dispatch}</Ended>
  ) : (
    <Composer chat={chat}>{dispatch}</Composer>
  );
  return (
    <PageFrame title={item ? equipmentLabel(item) : t("diagnose.wholeVessel")} footer={footer}>
      <Transcript chat={chat} header={header} footer={!chat.hasEnded && <EndingActions chat={chat} />} />
    </PageFrame>
  );
}
