import { contract } from "@ledger/shared";
import { ask, Button, IconButton, Line, Notice, Panel, Tag, Text, toast } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { shareFile } from "@/lib/share";
import { useVessels } from "@/services/api/vessels";
import type { QueuedEdit } from "@/services/offline";
import { canBecomeNote, discardEdit, keepAsNote, retryEdit } from "../refused-edits";
import { typedWords } from "../typed-words";

export function UnsentEdit({ edit }: { edit: QueuedEdit }) {
  const t = useWords();
  const formats = useFormats();
  const vessel = useVessels().data?.find(({ id }) => id === edit.vesselId);
  const { label, refusal } = edit;
  const words = typedWords(edit);
  const origin = [vessel?.name, formats.moment(new Date(edit.madeAt).toISOString())].filter(Boolean).join(" · ");

  const share = (): Promise<void> =>
    shareFile({
      name: `${t("offline.title")}.txt`,
      mimeType: "text/plain",
      bytes: new TextEncoder().encode(`${label}\n${origin}\n\n${words}\n`),
    });

  async function retry(): Promise<void> {
    if ((await retryEdit(edit))?.state === "refused") toast(t("offline.refusedAgain"));
  }

  async function keep(): Promise<void> {
    await keepAsNote(edit);
    toast(t("offline.keptAsNote"));
  }

  async function discard(): Promise<void> {
    const question = { title: t("offline.discardTitle"), body: t("offline.discardBody"), yes: t("common.discard") };
    if (await ask({ ...question, danger: true })) await discardEdit(edit);
  }

  return (
    <Panel
      title={label}
      aside={words ? <IconButton icon="share-outline" label={t("common.share")} onPress={share} /> : null}
    >
      <Line wrap>
        <Tag label={t(refusal ? "offline.refused" : "offline.unsent")} tone={refusal ? "danger" : "warning"} />
        {contract[edit.route].method === "DELETE" && <Tag label={t("offline.deletion")} icon="trash-outline" />}
        <Text variant="caption" ink="muted">
          {origin}
        </Text>
      </Line>
      {words ? <Text selectable>{words}</Text> : null}
      {refusal && (
        <>
          <Notice
            tone="danger"
            message={[...new Set([refusal.message, ...Object.values(refusal.details?.fields ?? {})])].join("\n")}
          />
          {vessel && canBecomeNote(edit) && <Button label={t("offline.keepAsNote")} onPress={keep} />}
          <Button look="secondary" label={t("common.retry")} onPress={retry} />
          <Button look="danger" label={t("common.discard")} onPress={discard} />
        </>
      )}
    </Panel>
  );
}
