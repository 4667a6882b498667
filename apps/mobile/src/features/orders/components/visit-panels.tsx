import { calendarDate, MAX_ORDER_NOTE_LENGTH, PAPER_SIZES } from "@ledger/shared";
import { useState } from "react";
import { Button, Captioned, CheckRow, Chips, DateInput, Notice, Panel, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useRows } from "@/services/offline";
import { newestFirst } from "../hooks/order-actions";
import type { Draft } from "../hooks/use-draft";
import { DraftText } from "./draft-text";

/** Boats move, so where the last order found this one is only offered. */
function LastPlace({ draft: { order, set } }: { draft: Draft }) {
  const t = useWords();
  const formats = useFormats();
  const last = useRows("workOrders")
    .filter(({ id, location, accessNotes }) => id !== order.id && (location || accessNotes))
    .sort(newestFirst)[0];
  if (!last || order.location || order.accessNotes) return null;
  const { location, accessNotes } = last;
  return (
    <Notice icon="location-outline" message={t("orders.lastPlace", { date: formats.day(last.createdAt) })}>
      <Text>{[location, accessNotes].filter(Boolean).join("\n")}</Text>
      <Button look="secondary" label={t("orders.stillThere")} onPress={() => set({ location, accessNotes })} />
    </Notice>
  );
}

export function VisitPanels({ draft }: { draft: Draft }) {
  const t = useWords();
  const { order, set } = draft;
  // A browser reports a year digit by digit, and 0002 is no date to save.
  const [halfTyped, setHalfTyped] = useState<string>();
  return (
    <>
      <Panel title={t("orders.visit")} icon="location-outline">
        <LastPlace draft={draft} />
        <DraftText draft={draft} field="location" label={t("dispatch.location")} hint={t("orders.locationHint")} />
        <DraftText
          draft={draft}
          field="accessNotes"
          label={t("dispatch.access")}
          hint={t("orders.accessHint")}
          maxLength={MAX_ORDER_NOTE_LENGTH}
          multiline
        />
        <DateInput
          label={t("orders.wantedBy")}
          value={halfTyped ?? order.wantedBy}
          error={halfTyped && t("validation.date")}
          onChange={(wantedBy) => {
            const sound = !wantedBy || calendarDate.safeParse(wantedBy).success;
            setHalfTyped(sound ? undefined : wantedBy);
            if (sound) set({ wantedBy });
          }}
        />
        <CheckRow
          label={t("dispatch.estimateFirst")}
          checked={order.estimateFirst}
          onChange={(estimateFirst) => set({ estimateFirst })}
        />
        <CheckRow
          label={t("dispatch.underWarranty")}
          checked={order.underWarranty}
          onChange={(underWarranty) => set({ underWarranty })}
        />
      </Panel>
      <Panel title={t("dispatch.contact")} icon="person-outline">
        <DraftText draft={draft} field="contactName" label={t("orders.contactName")} autoCapitalize="words" />
        <DraftText draft={draft} field="contactPhone" label={t("orders.contactPhone")} inputMode="tel" />
        <DraftText
          draft={draft}
          field="contactEmail"
          label={t("orders.contactEmail")}
          inputMode="email"
          autoCapitalize="none"
        />
        <DraftText draft={draft} field="approver" label={t("dispatch.approver")} autoCapitalize="words" />
      </Panel>
    </>
  );
}

export function PaperChoices({ draft: { order, set } }: { draft: Draft }) {
  const t = useWords();
  const cites =
    order.citations.length > 0 || [...order.parts, ...order.codes].some(({ source }) => source?.kind === "manual");
  return (
    <>
      <Captioned label={t("orders.paper")}>
        <Chips
          label={t("orders.paper")}
          choices={PAPER_SIZES.map((value) => ({ value, label: value }))}
          isChosen={(value) => value === order.paper}
          onChoose={(paper) => set({ paper })}
        />
      </Captioned>
      {cites && (
        <CheckRow
          label={t("orders.withManualPages")}
          checked={order.withManualPages}
          onChange={(withManualPages) => set({ withManualPages })}
        />
      )}
    </>
  );
}
