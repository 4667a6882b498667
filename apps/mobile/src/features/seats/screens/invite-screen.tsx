import type { Workspace } from "@ledger/shared";
import { useState } from "react";
import { useFormState } from "react-hook-form";
import { FormPage, FormText, useSchemaForm } from "@/components/form";
import { Button, CheckRow, Page, Panel } from "@/components/ui";
import { LimitNotice, PlanMeter, WorkspaceScope } from "@/features/vessels";
import { useWords } from "@/i18n";
import { useGo, useParams } from "@/lib/screens";
import { callApi } from "@/services/api";
import { useServerStatus } from "@/services/api/server-status";
import { changeFleet } from "@/services/api/workspaces";
import { useAccount } from "@/store/account-store";
import { InvitationLink, type IssuedLink } from "../components/invitation-link";
import { TermsFields } from "../components/terms-fields";
import { useVesselsOf } from "../hooks/use-seats";
import { invitationForm, toRequest } from "../seat-form";

function Invite({ workspace }: { workspace: Workspace }) {
  const t = useWords();
  const go = useGo();
  const canMail = useServerStatus()?.mail;
  const [mail, setMail] = useState(true);
  const [issued, setIssued] = useState<IssuedLink>();
  const activeId = useAccount(({ activeVesselId }) => activeVesselId);
  const vesselIds = useVesselsOf(workspace.id).flatMap(({ id }) => (id === activeId ? id : []));
  const form = useSchemaForm(invitationForm, {
    inviteEmail: "",
    role: "member",
    scope: "chosen",
    vesselIds,
    lastDay: null,
  });
  const { isDirty } = useFormState({ control: form.control });
  const title = t("seats.invite");
  if (issued)
    return (
      <Page
        title={title}
        footer={<Button label={t("common.done")} onPress={() => go.popTo("Seats", { workspaceId: workspace.id })} />}
      >
        <InvitationLink {...issued} />
      </Page>
    );
  if (workspace.seatsUsed >= workspace.seatLimit && !isDirty)
    return (
      <Page title={title}>
        <Panel title={workspace.name} icon="people-outline">
          <PlanMeter workspace={workspace} limited="seats" />
          <LimitNotice workspace={workspace} limited="seats" />
        </Panel>
      </Page>
    );
  return (
    <FormPage
      title={title}
      submitLabel={t(mail && canMail ? "seats.send" : "seats.makeLink")}
      form={form}
      onSubmit={async ({ inviteEmail, ...terms }) => {
        const request = { workspaceId: workspace.id, inviteEmail, mail, ...toRequest(terms) };
        setIssued({ seat: await changeFleet(callApi("createSeat", request)), mail });
      }}
    >
      <Panel title={t("seats.who")} icon="person-add-outline">
        <FormText
          name="inviteEmail"
          label={t("auth.email")}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {canMail && (
          <CheckRow label={t("seats.byMail")} detail={t("seats.byMailHint")} checked={mail} onChange={setMail} />
        )}
      </Panel>
      <TermsFields workspaceId={workspace.id} />
    </FormPage>
  );
}

export function InviteScreen() {
  const t = useWords();
  return (
    <WorkspaceScope workspaceId={useParams<"Invite">().workspaceId} title={t("seats.invite")} adminOnly>
      {(workspace) => <Invite workspace={workspace} />}
    </WorkspaceScope>
  );
}
