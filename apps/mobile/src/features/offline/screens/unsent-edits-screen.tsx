import { Blank, ListPage } from "@/components/ui";
import { useWords } from "@/i18n";
import { useQueuedEdits } from "@/services/offline";
import { UnsentEdit } from "../components/unsent-edit";

export function UnsentEditsScreen() {
  const t = useWords();
  const edits = useQueuedEdits();
  return (
    <ListPage
      title={t("offline.title")}
      rows={["refused", "waiting"].flatMap((wanted) => edits.filter(({ state }) => state === wanted))}
      renderRow={(edit) => <UnsentEdit edit={edit} />}
      blank={<Blank icon="cloud-done-outline" message={t("offline.nothingWaits")} />}
    />
  );
}
