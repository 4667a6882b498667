import { DUE_TONES, dueReason, type DueState, type LedgerFact } from "@ledger/shared";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { Blank, Button, Fact, Line, Page, Tag, Text } from "./ui";

const SHORT_VALUE = 40;
const MORE_AT_ONCE = 50;

/** Short values side by side, long ones across. */
export function FactGrid({ facts }: { facts: LedgerFact[] }) {
  return (
    <Line wrap top gap="md">
      {facts.map(([label, value], index) => (
        <View
          key={index}
          style={{ flexGrow: 1, flexBasis: value.length > SHORT_VALUE ? "100%" : "45%", minWidth: 130 }}
        >
          <Fact label={label} value={value} />
        </View>
      ))}
    </Line>
  );
}

/** A task's status, with its reason. */
export function DueStatus({ state }: { state: DueState }) {
  const t = useWords();
  const formats = useFormats();
  const tone = DUE_TONES[state.status];
  return (
    <Line wrap>
      <Tag label={t(`ledger.status.${state.status}`)} tone={tone} />
      <Text variant="small" ink={state.status === "ok" ? "muted" : tone}>
        {dueReason(state, t, formats.number)}
      </Text>
    </Line>
  );
}

/** A list inside a scrolling page: its first rows, and more on request. */
export function FirstRows<Row>({
  rows,
  first = 20,
  children,
}: {
  rows: Row[];
  first?: number;
  children(row: Row): ReactElement;
}) {
  const t = useWords();
  const [count, setCount] = useState(first);
  return (
    <>
      {rows.slice(0, count).map((row) => children(row))}
      {rows.length > count && (
        <Button
          look="quiet"
          label={t("items.showMore", { rest: rows.length - count })}
          onPress={() => setCount(count + MORE_AT_ONCE)}
        />
      )}
    </>
  );
}

export function GonePage({ title }: { title: string }) {
  const t = useWords();
  return (
    <Page title={title}>
      <Blank icon="trash-outline" message={t("common.gone")} />
    </Page>
  );
}
