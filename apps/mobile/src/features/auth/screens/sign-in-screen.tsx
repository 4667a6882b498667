import { useState } from "react";
import { Button, Column, Notice } from "@/components/ui";
import { useWords } from "@/i18n";
import { phoneLink } from "@/lib/phone-link";
import { useGo } from "@/lib/screens";
import { HOME_PATH } from "@/lib/start-path";
import { useAccount } from "@/store/account-store";
import { AuthForm } from "../components/auth-form";
import { OpenInApp } from "../components/open-in-app";
import { ServerPanel } from "../components/server-panel";
import { WelcomePage } from "../components/welcome-page";

/** The web app always talks to the server that it came from. */
const canChooseServer = phoneLink === undefined;

export function SignInScreen() {
  const t = useWords();
  const go = useGo();
  const { origin, user, token, destination } = useAccount();
  const [choosingServer, setChoosingServer] = useState(false);
  return (
    <WelcomePage>
      {user && !token && <Notice message={t("auth.expired")} />}
      {choosingServer || !origin ? (
        <ServerPanel onDone={() => setChoosingServer(false)} />
      ) : (
        <AuthForm email={user?.email} />
      )}
      <Column gap="none">
        <Button look="quiet" icon="qr-code-outline" label={t("auth.scan")} onPress={() => go.navigate("ScanQr")} />
        {canChooseServer && origin && !choosingServer ? (
          <Button
            look="quiet"
            icon="server-outline"
            label={t("auth.server.change", { origin })}
            onPress={() => setChoosingServer(true)}
          />
        ) : null}
        <OpenInApp path={destination ?? HOME_PATH} />
      </Column>
    </WelcomePage>
  );
}
