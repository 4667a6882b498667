import { noteFields, type ServiceRecord } from "@ledger/shared";
import { FormProvider } from "react-hook-form";
import { FormText, SubmitButton, useLeaveGuard, useSchemaForm } from "@/components/form";
import { Fact, Panel } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { saveEdit } from "@/services/offline";
import { addServiceNoteEdit } from "@/services/offline/ledger-edits";
import { newStamp } from "@/services/offline/stamp";

export function RecordNotes({ record }: { record: ServiceRecord }) {
  const t = useWords();
  const formats = useFormats();
  const form = useSchemaForm(noteFields, { text: "" });
  useLeaveGuard(form);
  // By id, since a note whose reply was lost is both in the server's row and still in the queue.
  const notes = new Map(record.noteStamps.map(({ id, at }, index) => [id, { at, text: record.notes[index] }]));

  async function add({ text }: { text: string }): Promise<void> {
    await saveEdit(addServiceNoteEdit(record, text, newStamp()));
    form.reset();
  }

  return (
    <Panel title={t("items.notes")} icon="chatbox-outline">
      {[...notes].map(([id, { at, text }]) => (
        <Fact key={id} label={formats.moment(at)} value={text} />
      ))}
      <FormProvider {...form}>
        <FormText name="text" label={t("history.newNote")} multiline />
        <SubmitButton form={form} submitLabel={t("history.addNote")} onSubmit={add} />
      </FormProvider>
    </Panel>
  );
}
