import type { BlockOf, Part } from "@ledger/shared";
import { Captioned, Column, Line, Panel, Tag, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { SourceChip } from "./source-chip";

const ICONS = {
  suspected: "search-outline",
  confirmed: "checkmark-circle-outline",
  not_found: "help-circle-outline",
} as const;

function PartLine({ part: { desc, partNo, source } }: { part: Part }) {
  return (
    <Column gap="xs">
      <Text selectable>{[desc, partNo].filter(Boolean).join(" · ")}</Text>
      {partNo && source ? (
        <Line>
          <SourceChip source={source} />
        </Line>
      ) : null}
    </Column>
  );
}

export function OutcomeCard({ outcome }: { outcome: BlockOf<"outcome"> }) {
  const t = useWords();
  const { certainty, text, needsSpecialist, source, parts, tools } = outcome;
  return (
    <Panel icon={ICONS[certainty]} title={t(`diagnose.outcome.${certainty}`)}>
      <Text variant="strong" selectable>
        {text}
      </Text>
      <Line wrap gap="xs">
        {needsSpecialist && <Tag tone="warning" icon="build-outline" label={t("diagnose.outcome.specialist")} />}
        {source && <SourceChip source={source} />}
      </Line>
      {parts.length > 0 && (
        <Captioned label={t("diagnose.outcome.parts")}>
          {parts.map((part) => (
            <PartLine key={`${part.desc} ${part.partNo}`} part={part} />
          ))}
        </Captioned>
      )}
      {tools.length > 0 && (
        <Captioned label={t("diagnose.outcome.tools")}>
          <Text>{tools.map((tool) => tool.text).join(" · ")}</Text>
        </Captioned>
      )}
    </Panel>
  );
}
