import { CERTAINTIES, MAX_PROSE_LENGTH, URGENCIES } from "@ledger/shared";
import { EquipmentPicker } from "@/components/equipment-picker";
import { Captioned, Chips, Panel } from "@/components/ui";
import { useWords } from "@/i18n";
import type { Draft } from "../hooks/use-draft";
import { DraftText } from "./draft-text";

export function FaultPanel({ draft }: { draft: Draft }) {
  const t = useWords();
  const { order, set } = draft;
  return (
    <Panel title={t("dispatch.fault")} icon="pulse-outline">
      <EquipmentPicker
        label={t("dispatch.equipment")}
        noneLabel={t("dispatch.wholeVessel")}
        chosenIds={order.equipmentId ? [order.equipmentId] : []}
        onChange={([equipmentId = null]) => set({ equipmentId })}
      />
      <DraftText
        draft={draft}
        field="faultSummary"
        label={t("orders.faultSummary")}
        error={order.faultSummary.trim() ? undefined : t("dispatch.errors.noFault")}
        maxLength={MAX_PROSE_LENGTH}
        multiline
      />
      <DraftText
        draft={draft}
        field="rootCause"
        label={t("dispatch.cause")}
        hint={order.rootCause ? undefined : t("orders.causeHint")}
        maxLength={MAX_PROSE_LENGTH}
        multiline
      />
      {order.rootCause ? (
        <Chips
          label={t("orders.certainty")}
          choices={CERTAINTIES.map((value) => ({ value, label: t(`dispatch.certainty.${value}`) }))}
          isChosen={(value) => value === order.certainty}
          onChoose={(certainty) => set({ certainty })}
        />
      ) : null}
      <Captioned label={t("orders.urgency.label")}>
        <Chips
          label={t("orders.urgency.label")}
          choices={URGENCIES.map((value) => ({ value, label: t(`orders.urgency.${value}`) }))}
          isChosen={(value) => value === order.urgency}
          onChoose={(urgency) => set({ urgency })}
        />
      </Captioned>
    </Panel>
  );
}
