import { equipmentLabel, SESSION_STATUSES, type SessionStatus } from "@ledger/shared";
import { useState } from "react";
import { Blank, Button, Chips, ListPage, ListRow } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useGo } from "@/lib/screens";
import { useVessel } from "@/services/api/vessels";
import { useRows } from "@/services/offline";
import { SessionTags } from "../components/session-tags";

export function DiagnoseTab() {
  const t = useWords();
  const go = useGo();
  const formats = useFormats();
  const { id: vesselId } = useVessel();
  const sessions = useRows("sessions");
  const itemNames = new Map<string | null, string>(useRows("equipment").map((item) => [item.id, equipmentLabel(item)]));
  const [status, setStatus] = useState<SessionStatus | null>(null);
  const withStatus = (wanted: SessionStatus | null) =>
    sessions.filter((session) => !wanted || session.status === wanted);
  const choices = [null, ...SESSION_STATUSES].map((value) => ({
    value,
    label: `${t(value ? `diagnose.status.${value}` : "common.all")} · ${withStatus(value).length}`,
  }));

  return (
    <ListPage
      header={
        sessions.length > 0 && (
          <Chips
            scroll
            label={t("diagnose.filter")}
            choices={choices}
            isChosen={(value) => value === status}
            onChoose={setStatus}
          />
        )
      }
      rows={withStatus(status).sort((a, b) => b.createdAt.localeCompare(a.createdAt))}
      renderRow={(session) => (
        <ListRow
          card
          icon="chatbubbles-outline"
          title={itemNames.get(session.equipmentId) ?? t("diagnose.wholeVessel")}
          detail={`${formats.day(session.createdAt)} · ${session.symptom}`}
          tags={<SessionTags session={session} />}
          onPress={() => go.navigate("Chat", { vesselId, sessionId: session.id })}
        />
      )}
      blank={
        <Blank icon="chatbubbles-outline" message={t(sessions.length ? "diagnose.noneOfStatus" : "diagnose.none")} />
      }
      footer={<Button icon="add" label={t("diagnose.new")} onPress={() => go.navigate("NewDiagnosis", { vesselId })} />}
    />
  );
}
