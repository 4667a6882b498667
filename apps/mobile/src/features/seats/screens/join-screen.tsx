import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { Button, Fact, Loaded, Notice, Panel, Text } from "@/components/ui";
import { AuthForm, OpenInApp, signOut, WelcomePage } from "@/features/auth";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useGo, useParams } from "@/lib/screens";
import { callApi, explain, refusalOf } from "@/services/api";
import { changeFleet } from "@/services/api/workspaces";
import { chooseVessel, useAccount } from "@/store/account-store";

/** Whoever signs in under an invitation has said yes to it, and is not asked again. */
let shownSignedOut: string | undefined;

export function JoinScreen() {
  const t = useWords();
  const go = useGo();
  const { day } = useFormats();
  const token = useParams<"Join">()?.token ?? "";
  const path = `app/join?token=${encodeURIComponent(token)}`;
  const email = useAccount((account) => account.token && account.user?.email);
  const invitation = useQuery({
    queryKey: ["invitation", token],
    queryFn: () => callApi("previewInvitation", { token }),
  });
  const {
    mutate: accept,
    error,
    isPending,
  } = useMutation({
    mutationFn: () => changeFleet(callApi("acceptSeat", { token })),
    onSuccess({ vesselId }) {
      if (vesselId) chooseVessel(vesselId);
      go.popTo("Tabs", { screen: "Home" });
    },
  });

  useEffect(() => {
    if (email && shownSignedOut === token) accept();
    shownSignedOut = email ? undefined : token;
    if (!email && invitation.isSuccess) useAccount.setState({ destination: path });
  }, [email, token, path, accept, invitation.isSuccess]);

  const leave = <Button look="quiet" label={t("seats.toApp")} onPress={() => go.popTo(email ? "Tabs" : "SignIn")} />;
  if (refusalOf(invitation.error))
    return (
      <WelcomePage>
        <Notice tone="danger" message={t("fleet.deadInvitation")} />
        {leave}
      </WelcomePage>
    );
  return (
    <WelcomePage>
      <Loaded query={invitation}>
        {({ invitedBy, workspaceName, role, vesselNames, endsAt, inviteEmail }) => (
          <>
            <Panel
              title={t("fleet.mail.subject", { inviter: invitedBy, workspace: workspaceName })}
              icon="boat-outline"
            >
              <Fact label={t("seats.vessels")} value={vesselNames.join(", ")} />
              <Fact
                label={t("seats.role")}
                value={[t(`fleet.roles.${role}`), endsAt && t("seats.until", { date: day(endsAt) })]
                  .filter(Boolean)
                  .join(" · ")}
              />
              {email ? (
                <>
                  {error && <Notice tone="danger" message={explain(error)} />}
                  <Text ink="muted">{t("auth.signedInAs", { email })}</Text>
                  <Button label={t("seats.accept")} disabled={isPending} onPress={() => accept()} />
                  <Button look="secondary" label={t("auth.signOutAndUse")} onPress={() => signOut(path)} />
                  {leave}
                </>
              ) : null}
              <OpenInApp path={path} />
            </Panel>
            {!email && <AuthForm start="signUp" email={inviteEmail} />}
          </>
        )}
      </Loaded>
    </WelcomePage>
  );
}
