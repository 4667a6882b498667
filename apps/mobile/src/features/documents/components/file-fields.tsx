import { DOCUMENT_KINDS, type DocumentKind } from "@ledger/shared";
import { EquipmentPicker } from "@/components/equipment-picker";
import { Button, Chips, IconButton, Line } from "@/components/ui";
import { useWords } from "@/i18n";
import type { PickedFile } from "@/lib/file-transfer";
import { pickDocuments } from "@/lib/pick-files";
import { choosePictures } from "@/services/api/upload";

/** Enough for the small print of a photographed schematic. */
const MAX_EDGE = 4096;
const MOST_PICTURES = 20;

export function FileButtons({ onPicked, disabled }: { onPicked(files: PickedFile[]): void; disabled?: boolean }) {
  const t = useWords();
  const pictures = (from: "camera" | "library") => () =>
    choosePictures({ from, most: MOST_PICTURES, maxEdge: MAX_EDGE }).then(onPicked);
  return (
    <Line gap="xs">
      <Button
        grow
        look="secondary"
        icon="folder-open-outline"
        label={t("documents.upload.choose")}
        disabled={disabled}
        onPress={() => pickDocuments().then(onPicked)}
      />
      <IconButton
        icon="camera-outline"
        label={t("documents.photos.take")}
        disabled={disabled}
        onPress={pictures("camera")}
      />
      <IconButton
        icon="images-outline"
        label={t("documents.photos.choose")}
        disabled={disabled}
        onPress={pictures("library")}
      />
    </Line>
  );
}

interface KindProps {
  kinds?: readonly DocumentKind[];
  value: DocumentKind;
  onChange(kind: DocumentKind): void;
}

export function KindChips({ kinds = DOCUMENT_KINDS, value, onChange }: KindProps) {
  const t = useWords();
  const choices = kinds.map((kind) => ({ value: kind, label: t(`documents.kind.${kind}`) }));
  return (
    <Chips
      label={t("documents.fields.kind")}
      choices={choices}
      isChosen={(kind) => kind === value}
      onChoose={onChange}
    />
  );
}

export function LinkPicker({ value, onChange }: { value: string[]; onChange(ids: string[]): void }) {
  const t = useWords();
  return (
    <EquipmentPicker
      many
      label={t("documents.fields.equipment")}
      noneLabel={t("documents.fields.notLinked")}
      chosenIds={value}
      onChange={onChange}
    />
  );
}
