import { MAX_ORDER_ENTRIES } from "@ledger/shared";
import { useState, type ReactNode } from "react";
import type { DefaultValues, FieldValues } from "react-hook-form";
import type { z } from "zod";
import { FormSheet, useSchemaForm } from "@/components/form";
import { Button, IconButton, ListRow, Panel, type IconName } from "@/components/ui";
import { useWords } from "@/i18n";

interface Props<Entry, Shown extends Entry, Values extends FieldValues> {
  title: string;
  icon: IconName;
  addLabel: string;
  entries: Shown[];
  describe(entry: Shown): { title: string; detail?: string };
  schema: z.ZodType<Entry, Values>;
  blank(): Entry;
  onChange(entries: Entry[]): Promise<unknown>;
  /** The fields of one entry. */
  children: ReactNode;
}

interface SheetProps<Entry, Values extends FieldValues> {
  title: string;
  schema: z.ZodType<Entry, Values>;
  entry: Entry;
  /** With none, the entry is removed. */
  onSave(...entry: Entry[]): Promise<unknown>;
  removable: boolean;
  onClose(): void;
  children: ReactNode;
}

function EntrySheet<Entry, Values extends FieldValues>(props: SheetProps<Entry, Values>) {
  const { title, schema, entry, onSave, removable, onClose, children } = props;
  const t = useWords();
  const form = useSchemaForm(schema, entry as DefaultValues<Values>);
  return (
    <FormSheet title={title} form={form} onClose={onClose} onSubmit={(edited) => onSave(edited).then(onClose)}>
      {children}
      {removable && (
        <Button look="danger" icon="trash-outline" label={t("common.remove")} onPress={() => onSave().then(onClose)} />
      )}
    </FormSheet>
  );
}

/** A list in the draft whose entries are added, edited and removed in a sheet. */
export function EntryPanel<Entry, Shown extends Entry, Values extends FieldValues>(props: Props<Entry, Shown, Values>) {
  const { title, icon, addLabel, entries, describe, schema, blank, onChange, children } = props;
  // The list as it stood on opening: a save shows at once, and a retry must not apply it twice.
  const [open, setOpen] = useState<{ entry: Entry; index: number; list: Entry[] }>();
  const edit = (entry: Entry, index: number): void => setOpen({ entry, index, list: entries });
  const full = entries.length >= MAX_ORDER_ENTRIES;
  return (
    <Panel
      flush
      title={title}
      icon={icon}
      aside={<IconButton icon="add" label={addLabel} disabled={full} onPress={() => edit(blank(), entries.length)} />}
    >
      {entries.map((entry, index) => (
        <ListRow key={index} {...describe(entry)} onPress={() => edit(entry, index)} />
      ))}
      {open && (
        <EntrySheet
          title={open.index < open.list.length ? title : addLabel}
          schema={schema}
          entry={open.entry}
          removable={open.index < open.list.length}
          onSave={(...entry) =>
            onChange([...open.list.slice(0, open.index), ...entry, ...open.list.slice(open.index + 1)])
          }
          onClose={() => setOpen(undefined)}
        >
          {children}
        </EntrySheet>
      )}
    </Panel>
  );
}
