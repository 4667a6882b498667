import { QR_LIFETIMES, QR_SCOPES, qrAccessFields, type QrAccess } from "@ledger/shared";
import { useWatch } from "react-hook-form";
import type { z } from "zod";
import { FormChoice, FormSheet, useSchemaForm } from "@/components/form";
import { Captioned, CheckRow } from "@/components/ui";
import { useWords } from "@/i18n";
import { callApi } from "@/services/api";
import { useVessel } from "@/services/api/vessels";

export function NewCodeSheet({ onMade, onClose }: { onMade(code: QrAccess): void; onClose(): void }) {
  const t = useWords();
  const { id: vesselId } = useVessel();
  const form = useSchemaForm(qrAccessFields, { scope: "specs", expiresInDays: 90 });
  const chosen = useWatch({ control: form.control, name: "scope" });
  const lifetimes = [
    ...QR_LIFETIMES.map((days) => ({ value: days, label: t("qr.days", { days }) })),
    { value: null, label: t("technician.placard.noExpiry") },
  ];
  const make = async (fields: z.output<typeof qrAccessFields>): Promise<void> =>
    onMade(await callApi("createQrAccess", { ...fields, vesselId }));
  return (
    <FormSheet title={t("qr.new")} submitLabel={t("qr.generate")} form={form} onSubmit={make} onClose={onClose}>
      <Captioned label={t("qr.scope")}>
        {QR_SCOPES.map((scope) => (
          <CheckRow
            radio
            key={scope}
            label={t(`technician.scopes.${scope}`)}
            detail={t(`qr.scopeHints.${scope}`)}
            checked={scope === chosen}
            onChange={() => form.setValue("scope", scope)}
          />
        ))}
      </Captioned>
      <FormChoice<number | null> name="expiresInDays" label={t("qr.expiry")} choices={lifetimes} />
    </FormSheet>
  );
}
