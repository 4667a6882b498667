import { useMutation } from "@tanstack/react-query";
import { Button, Notice, Panel, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo, useParams } from "@/lib/screens";
import { HOME_PATH } from "@/lib/start-path";
import { callApi, explain, refusalOf } from "@/services/api";
import { rememberSignIn, useAccount } from "@/store/account-store";
import { AuthForm } from "../components/auth-form";
import { OpenInApp } from "../components/open-in-app";
import { WelcomePage } from "../components/welcome-page";
import { signOut } from "../sign-out";

async function redeem(token: string): Promise<void> {
  const signedIn = await callApi("redeemMagicLink", { token });
  useAccount.setState(({ askPassword }) => ({ askPassword: askPassword || !signedIn.user.hasPassword }));
  await rememberSignIn(signedIn);
}

/** The link is used up by a tap, not by loading: a mail scanner may run this page, and the user may prefer the app. */
export function MagicLinkScreen() {
  const t = useWords();
  const go = useGo();
  const token = useParams<"MagicLink">()?.token ?? "";
  const email = useAccount((account) => account.token && account.user?.email);
  const { mutateAsync, error } = useMutation({
    mutationFn: redeem,
    // Signing in, by this link or the form below, must not lead back here.
    onMutate: () => useAccount.setState(({ destination }) => ({ destination: destination ?? HOME_PATH })),
  });
  const path = `app/magic?token=${encodeURIComponent(token)}`;
  return (
    <WelcomePage>
      {error && <Notice tone="danger" message={explain(error)} />}
      {refusalOf(error) ? (
        <AuthForm start="link" />
      ) : (
        <Panel title={t("auth.magicTitle")} icon="mail-open-outline">
          {email ? (
            <>
              <Text>{t("auth.signedInAs", { email })}</Text>
              <Button label={t("auth.continue")} onPress={() => go.popTo("Tabs")} />
              <Button look="secondary" label={t("auth.signOutAndUse")} onPress={() => signOut(path)} />
            </>
          ) : (
            <Button label={t("auth.signInHere")} onPress={() => mutateAsync(token).catch(() => {})} />
          )}
          <OpenInApp path={path} />
        </Panel>
      )}
    </WelcomePage>
  );
}
