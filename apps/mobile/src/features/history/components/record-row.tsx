import { memo } from "react";
import { ListRow, Tag } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useGo } from "@/lib/screens";
import { useCostText, type HistoryRecord } from "../hooks/use-records";

const MAX_TITLE_LENGTH = 140;

export const RecordRow = memo(function RecordRow({ record, lead }: { record: HistoryRecord; lead: string }) {
  const t = useWords();
  const go = useGo();
  const formats = useFormats();
  const cost = useCostText()(record);
  const { id, vesselId, description, vendor, documentIds, noteStamps, deletedAt, unsent } = record;
  if (deletedAt)
    return (
      <ListRow
        card
        icon="trash-outline"
        title={t("history.deletedOn", { date: formats.day(deletedAt) })}
        detail={lead}
        unsent={unsent}
      />
    );
  const tags = [
    cost && <Tag key="cost" label={cost} tone="info" />,
    documentIds.length > 0 && (
      <Tag key="files" icon="attach" label={t("history.attachmentCount", { count: documentIds.length })} />
    ),
    noteStamps.length > 0 && (
      <Tag
        key="notes"
        icon="chatbox-outline"
        label={t("history.noteCount", { count: new Set(noteStamps.map((stamp) => stamp.id)).size })}
      />
    ),
  ].filter(Boolean);
  return (
    <ListRow
      card
      title={description.length > MAX_TITLE_LENGTH ? `${description.slice(0, MAX_TITLE_LENGTH)}…` : description}
      detail={[lead, vendor].filter(Boolean).join(" · ")}
      tags={tags.length > 0 && tags}
      unsent={unsent}
      onPress={() => go.navigate("ServiceRecord", { vesselId, recordId: id })}
    />
  );
});
