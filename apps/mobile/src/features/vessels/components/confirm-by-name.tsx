import { isSameName } from "@ledger/shared";
import { useState } from "react";
import { Button, Input, Sheet, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { explain } from "@/services/api";

interface Props {
  action: string;
  consequences: string;
  name: string;
  onConfirm(typed: string): Promise<void>;
  onClose(): void;
}

export function ConfirmByName({ action, consequences, name, onConfirm, onClose }: Props) {
  const t = useWords();
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string>();
  const confirm = (): Promise<void> => onConfirm(typed).then(onClose, (failure: unknown) => setError(explain(failure)));
  return (
    <Sheet
      title={action}
      onClose={onClose}
      footer={<Button look="danger" label={action} disabled={!isSameName(typed, name)} onPress={confirm} />}
    >
      <Text>{consequences}</Text>
      <Input
        label={t("fleet.wrongName", { name })}
        value={typed}
        onChangeText={setTyped}
        error={error}
        autoCorrect={false}
      />
    </Sheet>
  );
}
