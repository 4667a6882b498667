import {
  equipmentFacts,
  equipmentLabel,
  taskFacts,
  technicianItems,
  vesselFacts,
  type TechnicianItem,
  type TechnicianView as View,
} from "@ledger/shared";
import { openURL } from "expo-linking";
import { useMemo, useState } from "react";
import { DueStatus, FactGrid, FirstRows } from "@/components/ledger-parts";
import { Blank, Failed, ListPage, ListRow, Loading, Page, Panel, Sheet, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { refusalOf } from "@/services/api";
import { useTechnicianView, type TechnicianLink } from "@/services/api/qr-access";

function Files({ documents, link }: { documents: View["documents"]; link: TechnicianLink }) {
  const t = useWords();
  if (!documents.length) return null;
  // The address is built here, so that a stranger's server cannot name one of its own choosing.
  const open = (id: string) => openURL(`${link.origin}/t/${link.token}/documents/${encodeURIComponent(id)}`);
  return (
    <Panel flush title={t("technician.documents")} icon="document-text-outline">
      <FirstRows rows={documents} first={3}>
        {({ id, title, kind }) => (
          <ListRow key={id} title={title} detail={t(`technician.kinds.${kind}`)} onPress={() => void open(id)} />
        )}
      </FirstRows>
    </Panel>
  );
}

function ItemSheet({ item, link, onClose }: { item: TechnicianItem; link: TechnicianLink; onClose(): void }) {
  const t = useWords();
  const formats = useFormats();
  return (
    <Sheet title={equipmentLabel(item)} onClose={onClose}>
      <FactGrid facts={equipmentFacts(item, t, formats)} />
      {item.tasks.map((task) => (
        <Panel key={task.id} title={task.title} icon="calendar-outline">
          <DueStatus state={task} />
          <FactGrid facts={taskFacts(task, t, formats)} />
        </Panel>
      ))}
      {item.faultCodes.length > 0 && (
        <Panel title={t("technician.faultCodes")} icon="alert-circle-outline">
          <FactGrid facts={item.faultCodes.map(({ code, meaning }) => [code, meaning])} />
        </Panel>
      )}
      <Files documents={item.documents} link={link} />
    </Sheet>
  );
}

export function TechnicianView({ link }: { link: TechnicianLink }) {
  const t = useWords();
  const formats = useFormats();
  const { data: view, error, refetch } = useTechnicianView(link);
  const items = useMemo(() => (view ? technicianItems(view) : []), [view]);
  const [opened, setOpened] = useState<TechnicianItem>();
  const title = t("technician.title");
  if (refusalOf(error)?.status === 410) {
    return (
      <Page title={title}>
        <Blank icon="lock-closed-outline" message={t("technician.expired")} />
      </Page>
    );
  }
  if (!view) return <Page title={title}>{error ? <Failed error={error} onRetry={refetch} /> : <Loading />}</Page>;
  return (
    <ListPage
      title={title}
      onRefresh={refetch}
      rows={items}
      header={
        <>
          <Panel title={view.vessel.name} icon="boat-outline">
            <FactGrid facts={vesselFacts(view.vessel, t, formats)} />
            <Text variant="small" ink="muted">
              {t("technician.readOnly")}
            </Text>
          </Panel>
          <Files documents={view.documents} link={link} />
          {opened && <ItemSheet item={opened} link={link} onClose={() => setOpened(undefined)} />}
        </>
      }
      renderRow={(item) => (
        <ListRow
          card
          title={equipmentLabel(item)}
          detail={[t(`equipment.categories.${item.category}`), item.compartment, item.serial]
            .filter(Boolean)
            .join(" · ")}
          onPress={() => setOpened(item)}
        />
      )}
      blank={<Blank icon="construct-outline" message={t("technician.noEquipment")} />}
    />
  );
}
