import { qrValidity, type QrAccess } from "@ledger/shared";
import { useState } from "react";
import { Blank, Button, ListRow, Loaded, Page, Tag, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useGo, useParams } from "@/lib/screens";
import { keepQrCode, qrState, useQrCodes } from "@/services/api/qr-access";
import { NewCodeSheet } from "../components/new-code-sheet";

const liveThenNewest = (a: QrAccess, b: QrAccess): number =>
  Number(qrState(b) === "live") - Number(qrState(a) === "live") || b.createdAt.localeCompare(a.createdAt);

export function QrAccessScreen() {
  const t = useWords();
  const go = useGo();
  const formats = useFormats();
  const { vesselId } = useParams<"QrAccess">();
  const codes = useQrCodes(vesselId);
  const [making, setMaking] = useState(false);
  const open = ({ id }: QrAccess): void => go.navigate("QrCode", { vesselId, codeId: id });

  function made(code: QrAccess): void {
    keepQrCode(code);
    setMaking(false);
    open(code);
  }

  function row(code: QrAccess) {
    const state = qrState(code);
    const scanned = code.lastScanAt
      ? t("qr.lastScan", { moment: formats.moment(code.lastScanAt) })
      : t("qr.neverScanned");
    return (
      <ListRow
        card
        key={code.id}
        icon="qr-code-outline"
        title={t(`technician.scopes.${code.scope}`)}
        detail={state === "revoked" ? scanned : `${qrValidity(code, t, formats)}\n${scanned}`}
        tags={<Tag label={t(`qr.states.${state}`)} tone={state === "live" ? "good" : "neutral"} />}
        onPress={state === "live" ? () => open(code) : undefined}
      />
    );
  }

  return (
    <Page
      title={t("qr.title")}
      onRefresh={codes.refetch}
      footer={codes.data && <Button icon="add" label={t("qr.new")} onPress={() => setMaking(true)} />}
    >
      <Text ink="muted">{t("qr.intro")}</Text>
      <Loaded query={codes}>
        {(all) =>
          all.length ? [...all].sort(liveThenNewest).map(row) : <Blank icon="qr-code-outline" message={t("qr.none")} />
        }
      </Loaded>
      {making && <NewCodeSheet onMade={made} onClose={() => setMaking(false)} />}
    </Page>
  );
}
