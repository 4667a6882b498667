import type { OrderEvent } from "@ledger/shared";
import { ListRow, Panel, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";

export function OrderEvents({ events }: { events: OrderEvent[] }) {
  const t = useWords();
  const formats = useFormats();
  return (
    <Panel flush title={t("orders.activity")} icon="time-outline">
      {[...events].reverse().map(({ id, kind, at, by, byShop, revision, detail }) => (
        <ListRow
          key={id}
          title={t(`orders.events.${kind}`, { revision })}
          detail={[by, byShop && t("orders.throughLink"), formats.moment(at)].filter(Boolean).join(" · ")}
        >
          {detail ? (
            <Text variant="small" selectable>
              {detail}
            </Text>
          ) : null}
        </ListRow>
      ))}
    </Panel>
  );
}
