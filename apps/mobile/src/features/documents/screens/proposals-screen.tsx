import type { Equipment, Proposals } from "@ledger/shared";
import { useState } from "react";
import { Blank, Button, CheckRow, Column, Line, Loaded, Notice, Page, Panel, toast } from "@/components/ui";
import { useWords, type Words } from "@/i18n";
import { useGo, useParams } from "@/lib/screens";
import { saveEdit, useRow, type Edit } from "@/services/offline";
import { createFaultCodeEdit, createTaskEdit, type Stamp } from "@/services/offline/ledger-edits";
import { newStamp } from "@/services/offline/stamp";
import { useProposals } from "../hooks/document-queries";
import { GonePage } from "./gone-page";

const GROUPS = ["tasks", "faultCodes"] as const;

interface Offer {
  key: string;
  group: (typeof GROUPS)[number];
  label: string;
  detail: string;
  documentId: string;
  page: number;
  edit(stamp: Stamp): Edit;
}

function offersOf(item: Equipment, { tasks, faultCodes }: Proposals, t: Words): Offer[] {
  return [
    ...tasks.map(({ documentId, page, ...task }): Offer => {
      const intervals = [
        task.intervalHours && t("documents.proposals.hours", { hours: task.intervalHours }),
        task.intervalMonths && t("documents.proposals.months", { count: task.intervalMonths }),
      ];
      const detail = intervals.filter(Boolean).join(" · ");
      return {
        key: task.title + detail,
        group: "tasks",
        label: task.title,
        detail,
        documentId,
        page,
        edit: (stamp) => createTaskEdit(item, task, stamp),
      };
    }),
    ...faultCodes.map(({ documentId, page, ...code }): Offer => ({
      key: code.code + code.meaning,
      group: "faultCodes",
      label: code.code,
      detail: code.meaning,
      documentId,
      page,
      edit: (stamp) => createFaultCodeEdit(item, code, stamp),
    })),
  ];
}

export function ProposalsScreen() {
  const t = useWords();
  const go = useGo();
  const { vesselId, equipmentId } = useParams<"ManualProposals">();
  const item = useRow("equipment", equipmentId);
  const query = useProposals(equipmentId);
  const [ticked, setTicked] = useState<string[]>([]);
  if (!item) return <GonePage />;
  const offers = query.data ? offersOf(item, query.data, t) : [];
  const chosen = offers.filter(({ key }) => ticked.includes(key));
  const tick = (keys: string[], on: boolean): void =>
    setTicked((before) => [...before.filter((key) => !keys.includes(key)), ...(on ? keys : [])]);

  async function accept(): Promise<void> {
    for (const { key, edit } of chosen) {
      await saveEdit(edit(newStamp()));
      // Should a later one fail, trying again must not add this one twice.
      tick([key], false);
    }
    toast(t("documents.proposals.added", { count: chosen.length }));
    go.goBack();
  }

  function panel(group: Offer["group"]) {
    const own = offers.filter((offer) => offer.group === group);
    if (!own.length) return null;
    const keys = own.map(({ key }) => key);
    return (
      <Panel
        key={group}
        title={t(`documents.proposals.${group}`)}
        icon={group === "tasks" ? "time-outline" : "alert-circle-outline"}
      >
        <CheckRow
          label={t("common.all")}
          checked={keys.every((key) => ticked.includes(key))}
          onChange={(on) => tick(keys, on)}
        />
        {own.map(({ key, label, detail, documentId, page }) => (
          <Line key={key} gap="none">
            <Column grow>
              <CheckRow
                label={label}
                detail={detail}
                checked={ticked.includes(key)}
                onChange={(on) => tick([key], on)}
              />
            </Column>
            <Button
              look="quiet"
              label={t("documents.pageShort", { page })}
              onPress={() => go.navigate("DocumentViewer", { vesselId, documentId, page })}
            />
          </Line>
        ))}
      </Panel>
    );
  }

  return (
    <Page
      title={t("documents.proposals.title")}
      footer={
        offers.length > 0 && (
          <Button
            label={t("documents.proposals.accept", { number: chosen.length })}
            disabled={!chosen.length}
            onPress={accept}
          />
        )
      }
    >
      <Loaded query={query}>
        {() =>
          offers.length ? (
            <>
              <Notice message={t("documents.proposals.hint")} />
              {GROUPS.map(panel)}
            </>
          ) : (
            <Blank icon="book-outline" message={t("documents.proposals.none")} />
          )
        }
      </Loaded>
    </Page>
  );
}
