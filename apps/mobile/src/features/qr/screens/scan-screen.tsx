import { lazy, Suspense, useState } from "react";
import { Button, Input, Loading, Notice, Page, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { readTechnicianLink, type TechnicianLink } from "@/services/api/qr-access";
import { useAccount } from "@/store/account-store";
import { TechnicianView } from "../components/technician-view";

const Scanner = lazy(async () => ({ default: (await import("../components/scanner")).Scanner }));

/** The token stays in this screen's state, out of the address bar and its history. */
export function ScanScreen() {
  const t = useWords();
  const ownOrigin = useAccount(({ origin }) => origin);
  const [link, setLink] = useState<TechnicianLink>();
  const [trusted, setTrusted] = useState(false);
  const [typed, setTyped] = useState("");
  const [wrong, setWrong] = useState(false);

  function follow(text: string): void {
    const read = readTechnicianLink(text);
    setWrong(!read);
    setLink(read);
  }

  if (link && (trusted || link.origin === ownOrigin)) return <TechnicianView link={link} />;
  if (link) {
    return (
      <Page title={t("qr.scan")}>
        <Notice message={t("qr.otherServer", { origin: link.origin })} />
        <Button label={t("qr.open")} onPress={() => setTrusted(true)} />
        <Button look="quiet" label={t("common.cancel")} onPress={() => setLink(undefined)} />
      </Page>
    );
  }
  return (
    <Page title={t("qr.scan")}>
      <Text ink="muted">{t("qr.scanHint")}</Text>
      <Suspense fallback={<Loading />}>
        <Scanner onScanned={follow} />
      </Suspense>
      <Input
        label={t("qr.paste")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        error={wrong ? t("qr.notOurs") : undefined}
      />
      <Button look="secondary" label={t("qr.open")} onPress={() => follow(typed)} />
    </Page>
  );
}
