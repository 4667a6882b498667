import type { ServiceRecord } from "@ledger/shared";
import { getLocales } from "expo-localization";
import { useController } from "react-hook-form";
import { FormNumber, FormText } from "@/components/form";
import { Column, Line } from "@/components/ui";
import { AttachmentPicker } from "@/features/documents";
import { useWords } from "@/i18n";
import { useRecords } from "../hooks/use-records";

/** Starts with the currency last used aboard, or else the device's. */
export function useBlankBill(): Pick<ServiceRecord, "vendor" | "cost" | "currency" | "documentIds"> {
  const currency = useRecords().find(({ cost }) => cost)?.currency ?? getLocales()[0]?.currencyCode ?? "";
  return { vendor: "", cost: null, currency, documentIds: [] };
}

/** Who did the work, what it cost, and the papers for it. */
export function BillFields() {
  const t = useWords();
  const { field: attached } = useController({ name: "documentIds" });
  return (
    <>
      <FormText name="vendor" label={t("history.vendor")} />
      <Line top>
        <Column grow style={{ flex: 3 }}>
          <FormNumber name="cost" label={t("history.cost")} exact />
        </Column>
        <Column grow style={{ flex: 2 }}>
          <FormText
            name="currency"
            label={t("history.currency")}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={3}
          />
        </Column>
      </Line>
      <AttachmentPicker documentIds={attached.value} onChange={attached.onChange} />
    </>
  );
}
