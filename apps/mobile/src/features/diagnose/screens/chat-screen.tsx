import { equipmentLabel, type DiagnosticSession } from "@ledger/shared";
import { Blank, Line, Page, PageFrame, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useParams } from "@/lib/screens";
import { useRow } from "@/services/offline";
import { DispatchButton, Ended, EndingActions } from "../components/chat-actions";
import { Composer } from "../components/composer";
import { SessionTags } from "../components/session-tags";
import { Transcript } from "../components/transcript";
import { useChat } from "../hooks/use-chat";

function OpenChat({ session }: { session: DiagnosticSession }) {
  const t = useWords();
  const formats = useFormats();
  const chat = useChat(session);
  const item = useRow("equipment", session.equipmentId);
  const header = (
    <Line wrap>
      <SessionTags session={session} />
      <Text variant="caption" ink="muted">
        {formats.moment(session.createdAt)}
      </Text>
    </Line>
  );
  const footer = (
    <>
      {chat.hasEnded ? <Ended session={session} /> : <Composer chat={chat} />}
      <DispatchButton chat={chat} />
    </>
  );
  return (
    <PageFrame title={item ? equipmentLabel(item) : t("diagnose.wholeVessel")} footer={footer}>
      <Transcript chat={chat} header={header} footer={!chat.hasEnded && <EndingActions chat={chat} />} />
    </PageFrame>
  );
}

export function ChatScreen() {
  const t = useWords();
  const session = useRow("sessions", useParams<"Chat">().sessionId);
  if (session) return <OpenChat key={session.id} session={session} />;
  return (
    <Page title={t("common.tabs.diagnose")}>
      <Blank icon="chatbubbles-outline" message={t("common.gone")} />
    </Page>
  );
}
