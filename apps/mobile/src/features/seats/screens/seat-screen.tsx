import type { Seat } from "@ledger/shared";
import { useState } from "react";
import { FormPage, useSchemaForm } from "@/components/form";
import { ask, Blank, Button, Loaded, Page, Panel, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo, useParams } from "@/lib/screens";
import { callApi } from "@/services/api";
import { useServerStatus } from "@/services/api/server-status";
import { changeFleet } from "@/services/api/workspaces";
import { InvitationLink, type IssuedLink } from "../components/invitation-link";
import { TermsFields } from "../components/terms-fields";
import { useSeats, useSeatWords } from "../hooks/use-seats";
import { termsForm, termsOf, toRequest } from "../seat-form";

function OpenInvitation({ id }: { id: string }) {
  const t = useWords();
  const canMail = useServerStatus()?.mail;
  const [issued, setIssued] = useState<IssuedLink>();
  const renew = async (mail: boolean): Promise<void> =>
    setIssued({ seat: await changeFleet(callApi("resendSeat", { id, mail })), mail });
  if (issued) return <InvitationLink {...issued} />;
  return (
    <Panel title={t("seats.status.invited")} icon="mail-outline">
      <Text ink="muted">{t("seats.renewHint")}</Text>
      {canMail && <Button look="secondary" icon="send-outline" label={t("seats.resend")} onPress={() => renew(true)} />}
      <Button look="secondary" icon="link-outline" label={t("seats.newLink")} onPress={() => renew(false)} />
    </Panel>
  );
}

function EditSeat({ seat }: { seat: Seat }) {
  const t = useWords();
  const go = useGo();
  const { id, workspaceId } = seat;
  const name = useSeatWords(workspaceId).who(seat);
  const form = useSchemaForm(termsForm, termsOf(seat));
  const ending = seat.status === "invited" ? "cancel" : "revoke";

  async function end(): Promise<void> {
    const yes = t(`seats.${ending}`);
    if (!(await ask({ title: yes, body: t(`seats.${ending}Body`, { name }), yes, danger: true }))) return;
    await changeFleet(callApi("revokeSeat", { id }));
    go.popTo("Seats", { workspaceId });
  }

  return (
    <FormPage
      title={name}
      form={form}
      onSubmit={async (terms) => {
        const changed = form.changed(terms);
        const { endsAt, ...access } = toRequest(terms);
        if (Object.keys(changed).length)
          await changeFleet(callApi("updateSeat", { id, ...access, ...("lastDay" in changed && { endsAt }) }));
        go.popTo("Seats", { workspaceId });
      }}
    >
      {seat.status === "invited" && <OpenInvitation id={id} />}
      <TermsFields workspaceId={workspaceId} />
      <Button look="danger" icon="person-remove-outline" label={t(`seats.${ending}`)} onPress={end} />
    </FormPage>
  );
}

export function SeatScreen() {
  const t = useWords();
  const { workspaceId, seatId } = useParams<"Seat">();
  const seats = useSeats(workspaceId);
  const seat = seats.data?.find(({ id }) => id === seatId);
  if (seat && seat.status !== "revoked") return <EditSeat seat={seat} />;
  return (
    <Page title={t("seats.title")}>
      <Loaded query={seats}>{() => <Blank icon="person-remove-outline" message={t("fleet.seatEnded")} />}</Loaded>
    </Page>
  );
}
