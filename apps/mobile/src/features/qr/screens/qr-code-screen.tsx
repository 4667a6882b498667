import { placardPage, type QrAccess } from "@ledger/shared";
import { setStringAsync } from "expo-clipboard";
import { useRef } from "react";
import type Svg from "react-native-svg";
import { ask, Blank, Button, Loaded, Notice, Page, toast } from "@/components/ui";
import { useLanguage, useWords } from "@/i18n";
import { printHtml } from "@/lib/print";
import { useGo, useParams } from "@/lib/screens";
import { shareFile } from "@/lib/share";
import { callApi } from "@/services/api";
import { keepQrCode, qrState, useQrCodes } from "@/services/api/qr-access";
import { useServerStatus } from "@/services/api/server-status";
import { useVessel } from "@/services/api/vessels";
import { Placard, placardPng } from "../components/placard";

export function QrCodeScreen() {
  const t = useWords();
  const { vesselId, codeId } = useParams<"QrCode">();
  const codes = useQrCodes(vesselId);
  const code = codes.data?.find(({ id }) => id === codeId);
  return (
    <Page title={t("qr.title")} onRefresh={codes.refetch}>
      <Loaded query={codes}>
        {() =>
          code && qrState(code) === "live" ? (
            <LiveCode code={code} />
          ) : (
            <Blank icon="qr-code-outline" message={t("qr.dead")} />
          )
        }
      </Loaded>
    </Page>
  );
}

function LiveCode({ code }: { code: QrAccess }) {
  const t = useWords();
  const go = useGo();
  const language = useLanguage();
  const vessel = useVessel();
  const local = useServerStatus()?.localLinks;
  const placard = useRef<Svg>(null);

  async function withPng(send: (base64: string) => Promise<unknown>): Promise<void> {
    if (local && !(await ask({ title: t("qr.localTitle"), body: t("common.localLinks"), yes: t("qr.goOn") }))) return;
    if (placard.current) await send(await placardPng(placard.current));
  }

  const share = (base64: string): Promise<void> =>
    shareFile({
      name: `QR ${vessel.name}.png`,
      mimeType: "image/png",
      bytes: Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)),
    });

  async function copy(): Promise<void> {
    await setStringAsync(code.url);
    toast(t("qr.copied"));
  }

  async function revoke(): Promise<void> {
    if (!(await ask({ title: t("qr.revokeTitle"), body: t("qr.revokeBody"), yes: t("qr.revoke"), danger: true })))
      return;
    keepQrCode(await callApi("revokeQrAccess", { id: code.id }));
    go.goBack();
  }

  return (
    <>
      {local && <Notice tone="warning" message={t("common.localLinks")} />}
      <Placard ref={placard} code={code} />
      <Button
        icon="print-outline"
        label={t("qr.print")}
        onPress={() => withPng((png) => printHtml(placardPage(language, vessel.name, png)))}
      />
      <Button look="secondary" icon="share-outline" label={t("qr.sharePng")} onPress={() => withPng(share)} />
      <Button look="secondary" icon="link-outline" label={t("qr.copy")} onPress={copy} />
      <Button look="danger" label={t("qr.revoke")} onPress={revoke} />
    </>
  );
}
