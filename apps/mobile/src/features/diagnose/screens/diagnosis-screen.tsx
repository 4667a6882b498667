import { Blank, Page } from "@/components/ui";
import { useWords } from "@/i18n";
import { useParams } from "@/lib/screens";
import { useRow } from "@/services/offline";
import { ChatPage } from "../components/chat-page";
import { SymptomPage } from "../components/symptom-page";
import { useChatPhotos } from "../hooks/use-chat-photos";

/** The form turns into the chat within one screen, so that photos go on uploading through the change. */
export function DiagnosisScreen() {
  const t = useWords();
  const { vesselId, sessionId, equipmentId } = useParams<"NewDiagnosis">();
  const session = useRow("sessions", sessionId);
  const photos = useChatPhotos(sessionId ?? vesselId);
  if (!sessionId) return <SymptomPage openedFor={equipmentId} photos={photos} />;
  if (session) return <ChatPage key={sessionId} session={session} photos={photos} />;
  return (
    <Page title={t("common.tabs.diagnose")}>
      <Blank icon="chatbubbles-outline" message={t("common.gone")} />
    </Page>
  );
}
