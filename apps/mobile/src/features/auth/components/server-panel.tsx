import { useState } from "react";
import { Button, Input, Panel } from "@/components/ui";
import { useWords } from "@/i18n";
import { readServerAddress } from "@/lib/server-address";
import { send } from "@/services/api/transport";
import { useAccount } from "@/store/account-store";
import { chooseServer } from "../sign-out";

export function ServerPanel({ onDone }: { onDone(): void }) {
  const t = useWords();
  const current = useAccount(({ origin }) => origin);
  const [typed, setTyped] = useState(current);
  const [error, setError] = useState<string>();

  async function connect(): Promise<void> {
    const address = readServerAddress(typed);
    if ("fault" in address) return setError(t(`auth.server.${address.fault}`));
    const { origin } = address;
    if (origin === current) return onDone();
    await send({ origin, headers: {} }, "getHealth", {}).then(
      () => chooseServer(origin),
      () => setError(t("auth.server.silent", { origin })),
    );
  }

  return (
    <Panel title={t("auth.server.title")} icon="server-outline">
      <Input
        label={t("auth.server.address")}
        hint={t("auth.server.hint")}
        error={error}
        value={typed}
        onChangeText={setTyped}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label={t("auth.server.use")} onPress={connect} />
      {current ? <Button look="quiet" label={t("common.cancel")} onPress={onDone} /> : null}
    </Panel>
  );
}
