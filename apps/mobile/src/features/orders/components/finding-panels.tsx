import {
  describeSource,
  orderCheckFields,
  orderCodeFields,
  orderPartFields,
  orderToolFields,
  STEP_ANSWERS,
} from "@ledger/shared";
import { FormChoice, FormNumber, FormText } from "@/components/form";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { newId } from "@/lib/ids";
import type { Draft } from "../hooks/use-draft";
import { EntryPanel } from "./entry-panel";

const lines = (...texts: (string | null)[]): string => texts.filter(Boolean).join("\n");

export function PartsPanel({ draft: { order, save } }: { draft: Draft }) {
  const t = useWords();
  const formats = useFormats();
  return (
    <EntryPanel
      title={t("dispatch.parts")}
      icon="cube-outline"
      addLabel={t("orders.add.part")}
      entries={order.parts}
      describe={({ partNo, desc, qty, source }) => ({
        title: `${formats.number(qty)} × ${desc || partNo}`,
        detail: partNo ? lines(desc && partNo, describeSource(source, t)) : t("dispatch.noNumber"),
      })}
      schema={orderPartFields}
      blank={() => ({ partNo: null, desc: "", qty: 1 })}
      onChange={(parts) => save({ parts })}
    >
      <FormText name="desc" label={t("dispatch.description")} />
      <FormText
        name="partNo"
        label={t("dispatch.partNo")}
        hint={t("orders.partNoHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormNumber name="qty" label={t("dispatch.qty")} />
    </EntryPanel>
  );
}

export function ToolsPanel({ draft: { order, save } }: { draft: Draft }) {
  const t = useWords();
  return (
    <EntryPanel
      title={t("dispatch.tools")}
      icon="construct-outline"
      addLabel={t("orders.add.tool")}
      entries={order.tools.map((name) => ({ name }))}
      describe={({ name }) => ({ title: name })}
      schema={orderToolFields}
      blank={() => ({ name: "" })}
      onChange={(tools) => save({ tools: tools.map(({ name }) => name) })}
    >
      <FormText name="name" label={t("dispatch.name")} />
    </EntryPanel>
  );
}

export function CodesPanel({ draft: { order, save } }: { draft: Draft }) {
  const t = useWords();
  return (
    <EntryPanel
      title={t("dispatch.codes")}
      icon="warning-outline"
      addLabel={t("orders.add.code")}
      entries={order.codes}
      describe={({ code, meaning, source }) => ({
        title: code,
        detail: meaning ? lines(meaning, describeSource(source, t)) : t("dispatch.unknownMeaning"),
      })}
      schema={orderCodeFields}
      blank={() => ({ code: "", meaning: "" })}
      onChange={(codes) => save({ codes })}
    >
      <FormText name="code" label={t("dispatch.code")} autoCapitalize="characters" autoCorrect={false} />
      <FormText name="meaning" label={t("dispatch.meaning")} multiline />
    </EntryPanel>
  );
}

export function ChecksPanel({ draft: { order, save } }: { draft: Draft }) {
  const t = useWords();
  return (
    <EntryPanel
      title={t("dispatch.checks")}
      icon="checkmark-done-outline"
      addLabel={t("orders.add.check")}
      entries={order.checks}
      describe={({ check, answer, remark }) => ({
        title: check,
        detail: lines(answer && t(`dispatch.answers.${answer}`), remark),
      })}
      schema={orderCheckFields}
      blank={() => ({ id: newId(), check: "", answer: null, remark: "" })}
      onChange={(checks) => save({ checks })}
    >
      <FormText name="check" label={t("dispatch.check")} multiline />
      <FormChoice
        name="answer"
        label={t("dispatch.found")}
        choices={STEP_ANSWERS.map((value) => ({ value, label: t(`dispatch.answers.${value}`) }))}
      />
      <FormText name="remark" label={t("orders.remark")} multiline />
    </EntryPanel>
  );
}
