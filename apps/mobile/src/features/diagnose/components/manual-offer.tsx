import type { BlockOf } from "@ledger/shared";
import { Button, Column, ListRow, Panel, Text, toast } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { callApi } from "@/services/api";
import { useMay } from "@/services/api/vessels";
import { useRows, writeOnline } from "@/services/offline";
import type { Chat } from "../hooks/use-chat";

/** The vessel's unlinked manuals. Linking one puts the symptom again, now with the manual to draw on. */
export function ManualOffer({ offer, chat }: { offer: BlockOf<"offer">; chat: Chat }) {
  const t = useWords();
  const go = useGo();
  const { vesselId, equipmentId, symptom } = chat.session;
  const mayLink = useMay("editLedger") && chat.canSend;
  const unlinked = useRows("documents").filter(
    ({ id, equipmentIds }) => !equipmentIds.length && offer.manuals.some(({ documentId }) => documentId === id),
  );
  if (!unlinked.length) return null;

  async function link(id: string, itemId: string): Promise<void> {
    await writeOnline(vesselId, () => callApi("updateDocument", { id, equipmentIds: [itemId] }));
    toast(t("diagnose.linked"));
    chat.send({ text: symptom });
  }

  return (
    <Column gap="sm">
      <Text variant="small">{offer.text}</Text>
      <Panel flush>
        {unlinked.map(({ id, title }) => (
          <ListRow
            key={id}
            title={title}
            onPress={() => go.navigate("DocumentViewer", { vesselId, documentId: id })}
            action={
              mayLink &&
              equipmentId && (
                <Button
                  look="quiet"
                  icon="link-outline"
                  label={t("diagnose.link")}
                  onPress={() => link(id, equipmentId)}
                />
              )
            }
          />
        ))}
      </Panel>
    </Column>
  );
}
