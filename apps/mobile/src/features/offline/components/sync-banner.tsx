import { useRoute } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Icon, Line, Text, Touch } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { useQueuedEdits, type QueuedEdit } from "@/services/offline";
import { serverNow } from "@/store/clock-store";
import { useOnline } from "@/store/connection-store";
import { space, useTheme } from "@/theme";

/** An edit that has waited for less than this online is merely on its way. */
const IN_FLIGHT_MS = 10_000;

function useOverdue(edit: QueuedEdit | undefined): boolean {
  const [now, setNow] = useState(serverNow);
  const dueAt = edit && edit.madeAt + IN_FLIGHT_MS;
  useEffect(() => {
    if (dueAt === undefined) return;
    const timer = setTimeout(() => setNow(dueAt), Math.max(0, dueAt - serverNow()));
    return () => clearTimeout(timer);
  }, [dueAt]);
  return dueAt !== undefined && now >= dueAt;
}

export function SyncBanner() {
  const t = useWords();
  const go = useGo();
  const onList = useRoute().name === "UnsentEdits";
  const { tones } = useTheme();
  const online = useOnline();
  const edits = useQueuedEdits();
  const waiting = edits.filter(({ state }) => state === "waiting");
  const refused = edits.filter(({ state }) => state === "refused").length;
  const unsent = useOverdue(waiting[0]) || !online ? waiting.length : 0;
  const opens = unsent + refused > 0 && !onList;
  if (online && !opens) return null;

  const tone = refused && opens ? "danger" : "warning";
  const parts = [
    !online && t("offline.offline"),
    opens && unsent > 0 && t("offline.unsentCount", { count: unsent }),
    opens && refused > 0 && t("offline.refusedCount", { count: refused }),
  ].filter((part) => part !== false);
  const fill = { backgroundColor: tones[tone].fill };
  const strip = (
    <Line style={[!opens && fill, { paddingHorizontal: space.page, paddingVertical: space.xs }]}>
      <Icon name={online ? "alert-circle-outline" : "cloud-offline-outline"} size={16} ink={tone} />
      <Line grow wrap>
        {parts.map((part, index) => (
          <Line key={part} style={{ flexShrink: 1 }}>
            {index > 0 && (
              <Text variant="small" ink={tone} aria-hidden>
                ·
              </Text>
            )}
            <Text variant="small" ink={tone}>
              {part}
            </Text>
          </Line>
        ))}
      </Line>
      {opens && <Icon name="chevron-forward" size={16} ink={tone} />}
    </Line>
  );
  if (!opens) return strip;
  return (
    <Touch aria-label={parts.join(", ")} onPress={() => go.navigate("UnsentEdits")} style={fill}>
      {strip}
    </Touch>
  );
}
