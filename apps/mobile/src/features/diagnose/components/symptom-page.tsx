import { describeIssue, MAX_MESSAGE_PHOTOS, sessionFields } from "@ledger/shared";
import { useRef, useState } from "react";
import { EquipmentPicker } from "@/components/equipment-picker";
import { Button, Captioned, Input, Notice, Page } from "@/components/ui";
import { PhotoStrip } from "@/features/photos";
import { useWords } from "@/i18n";
import { newId } from "@/lib/ids";
import { useGo } from "@/lib/screens";
import { callApi, explain } from "@/services/api";
import { useVessel } from "@/services/api/vessels";
import { writeOnline } from "@/services/offline";
import { useOnline } from "@/store/connection-store";
import { useDraft } from "../chat-store";
import type { ChatPhotos } from "../hooks/use-chat-photos";
import { useTypedEmergencies } from "../hooks/use-typed-emergencies";
import { sendMessage } from "../outbox";
import { openingMessage } from "../turns";
import { EmergencyCard } from "./emergency-card";
import { SendingNote } from "./sending-note";

export function SymptomPage({ openedFor, photos }: { openedFor?: string; photos: ChatPhotos }) {
  const t = useWords();
  const go = useGo();
  const online = useOnline();
  const { id: vesselId } = useVessel();
  const attempt = useRef({ asked: "", id: "" });
  const [equipmentId, setEquipmentId] = useState(openedFor);
  const [symptom, setSymptom] = useDraft(`${vesselId}.symptom`);
  const [faultCode, setFaultCode] = useDraft(`${vesselId}.faultCode`);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<string>();
  const emergencies = useTypedEmergencies(symptom);

  // A code on the display may be all that the crew has.
  const described = symptom.trim() || (faultCode.trim() && t("diagnose.code", { code: faultCode.trim() }));
  const fields = sessionFields.safeParse({ equipmentId, symptom: described, faultCode }, { reportInput: true });
  function errorOf(name: "symptom" | "faultCode"): string | undefined {
    const issue = fields.error?.issues.find(({ path }) => path[0] === name);
    return tried && issue ? describeIssue(issue, t) : undefined;
  }

  async function start(): Promise<void> {
    setTried(true);
    if (!fields.success) return;
    // The same words again are the same request, in case only its answer was lost.
    const asked = JSON.stringify(fields.data);
    if (attempt.current.asked !== asked) attempt.current = { asked, id: newId() };
    const { id } = attempt.current;
    try {
      const session = await writeOnline(vesselId, () =>
        callApi("createSession", { ...fields.data, id, vesselId }, { idempotencyKey: id }),
      );
      void sendMessage(vesselId, {
        ...openingMessage(session),
        photoKeys: photos.giveTo(id, id),
        notEmergency: emergencies.takeDismissal(),
      });
    } catch (error) {
      return setFailure(explain(error));
    }
    go.setParams({ sessionId: id });
    setSymptom("");
    setFaultCode("");
  }

  const footer = (
    <>
      {failure && online ? <Notice tone="danger" message={failure} /> : <SendingNote />}
      <Button label={t("diagnose.start")} disabled={!online} onPress={start} />
    </>
  );
  return (
    <Page title={t("diagnose.new")} footer={footer}>
      <EquipmentPicker
        label={t("diagnose.item")}
        noneLabel={t("diagnose.wholeVessel")}
        chosenIds={equipmentId ? [equipmentId] : []}
        onChange={([chosen]) => setEquipmentId(chosen)}
      />
      <Input
        multiline
        label={t("diagnose.symptom")}
        hint={t("diagnose.symptomHint")}
        error={errorOf("symptom")}
        value={symptom}
        onChangeText={setSymptom}
      />
      <EmergencyCard emergencies={emergencies.shown} onDismiss={emergencies.dismiss} />
      <Input
        label={t("diagnose.faultCode")}
        hint={t("diagnose.faultCodeHint")}
        error={errorOf("faultCode")}
        autoCapitalize="characters"
        autoCorrect={false}
        value={faultCode}
        onChangeText={setFaultCode}
      />
      <Captioned label={t("diagnose.photos.label")}>
        <PhotoStrip
          photoKeys={photos.unsent}
          uploads={photos.uploads}
          onRemove={photos.remove}
          addUpTo={MAX_MESSAGE_PHOTOS}
        />
      </Captioned>
    </Page>
  );
}
