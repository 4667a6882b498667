import { MAX_MESSAGE_LENGTH, text } from "@ledger/shared";
import { z } from "zod";
import { FormCheck, FormSheet, FormText, useSchemaForm } from "@/components/form";
import { useWords } from "@/i18n";
import { today } from "@/lib/calendar";
import { callApi } from "@/services/api";
import { writeOnline } from "@/services/offline";
import { useDraft } from "../chat-store";
import type { Chat } from "../hooks/use-chat";

const resolutionForm = z.object({ resolution: text(MAX_MESSAGE_LENGTH), addRecord: z.boolean() });

export function ResolveSheet({ chat, onClose }: { chat: Chat; onClose(): void }) {
  const t = useWords();
  const { id, vesselId, resolution, serviceRecordId } = chat.session;
  const [draft, setDraft] = useDraft(`${id}.resolution`);
  const form = useSchemaForm(resolutionForm, { resolution: draft || resolution, addRecord: !serviceRecordId });

  async function resolve({ resolution, addRecord }: z.infer<typeof resolutionForm>): Promise<void> {
    const serviceDate = addRecord ? today() : null;
    await writeOnline(vesselId, () => callApi("updateSession", { id, status: "resolved", resolution, serviceDate }));
    setDraft("");
    onClose();
  }

  function leave(): void {
    setDraft(form.getValues("resolution"));
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t("diagnose.resolve.action")}
      submitLabel={t("diagnose.resolve.action")}
      onSubmit={resolve}
      onClose={leave}
    >
      <FormText multiline name="resolution" label={t("diagnose.resolve.what")} hint={t("diagnose.resolve.hint")} />
      <FormCheck name="addRecord" label={t("diagnose.resolve.record")} />
    </FormSheet>
  );
}
