import { equipmentLabel } from "@ledger/shared";
import { useState } from "react";
import { useWords } from "@/i18n";
import { useRows } from "@/services/offline";
import { Button, Captioned, CheckRow, Input, Sheet, Text } from "./ui";

const SEARCH_FROM = 8;
const MOST_SHOWN = 50;

interface Props {
  label: string;
  /** What choosing no item means, such as "Whole vessel". */
  noneLabel: string;
  chosenIds: string[];
  onChange(ids: string[]): void;
  many?: boolean;
}

/** Picks among this vessel's equipment, however much there is. */
export function EquipmentPicker({ label, noneLabel, chosenIds, onChange, many }: Props) {
  const t = useWords();
  const items = useRows("equipment");
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState("");
  const summary = items
    .filter(({ id }) => chosenIds.includes(id))
    .map(equipmentLabel)
    .join(", ");
  const matching = (open ? items : [])
    .map((item) => ({ ...item, title: equipmentLabel(item) }))
    .filter(({ title, serial }) => `${title} ${serial}`.toLowerCase().includes(search.trim().toLowerCase()))
    .sort((a, b) => a.title.localeCompare(b.title));

  function choose(ids: string[]): void {
    onChange(ids);
    if (!many) setOpen(false);
  }

  return (
    <Captioned label={label}>
      <Button look="secondary" icon="construct-outline" label={summary || noneLabel} onPress={() => setOpen(true)} />
      {open && (
        <Sheet
          title={label}
          onClose={() => setOpen(false)}
          footer={many && <Button label={t("common.done")} onPress={() => setOpen(false)} />}
        >
          {items.length > SEARCH_FROM && (
            <Input bare label={t("common.search")} value={search} onChangeText={setSearch} />
          )}
          {!many && <CheckRow radio label={noneLabel} checked={!chosenIds.length} onChange={() => choose([])} />}
          {matching.slice(0, MOST_SHOWN).map(({ id, title, compartment }) => (
            <CheckRow
              key={id}
              radio={!many}
              label={title}
              detail={compartment}
              checked={chosenIds.includes(id)}
              onChange={(checked) =>
                choose(!many ? [id] : checked ? [...chosenIds, id] : chosenIds.filter((other) => other !== id))
              }
            />
          ))}
          {matching.length > MOST_SHOWN && <Text ink="muted">{t("common.searchForMore")}</Text>}
        </Sheet>
      )}
    </Captioned>
  );
}
