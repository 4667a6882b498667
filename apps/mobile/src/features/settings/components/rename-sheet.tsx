import { workspaceFields } from "@ledger/shared";
import { FormSheet, FormText, useSchemaForm } from "@/components/form";

interface Props {
  label: string;
  name: string;
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

export function RenameSheet({ label, name, onSave, onClose }: Props) {
  const form = useSchemaForm(workspaceFields, { name });
  return (
    <FormSheet title={label} form={form} onClose={onClose} onSubmit={(fields) => onSave(fields.name).then(onClose)}>
      <FormText name="name" label={label} />
    </FormSheet>
  );
}
