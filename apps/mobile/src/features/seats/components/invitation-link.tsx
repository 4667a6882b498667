import type { InvitedSeat } from "@ledger/shared";
import { setStringAsync } from "expo-clipboard";
import { Button, Fact, Notice, Panel, toast } from "@/components/ui";
import { useWords } from "@/i18n";
import { useServerStatus } from "@/services/api/server-status";

export interface IssuedLink {
  seat: InvitedSeat;
  mail: boolean;
}

export function InvitationLink({ seat: { inviteEmail: email, inviteUrl }, mail }: IssuedLink) {
  const t = useWords();
  const server = useServerStatus();
  const copy = async (): Promise<void> =>
    toast(t((await setStringAsync(inviteUrl)) ? "seats.copied" : "common.unexpected"));
  return (
    <Panel title={t("seats.ready")} icon="link-outline">
      {mail && server?.mail && <Notice tone="good" message={t("seats.mailed", { email })} />}
      {server?.mail === false && <Notice tone="warning" message={t("seats.notMailed")} />}
      {server?.localLinks && <Notice tone="warning" message={t("common.localLinks")} />}
      <Fact label={t("seats.linkHint")} value={inviteUrl} />
      <Button look="secondary" icon="copy-outline" label={t("seats.copy")} onPress={copy} />
    </Panel>
  );
}
