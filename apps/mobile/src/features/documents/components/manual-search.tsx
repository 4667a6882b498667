import type { SearchHit } from "@ledger/shared";
import { useEffect, useState } from "react";
import { Blank, Column, IconButton, Input, Line, ListRow, Loaded, Tag, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { useVessel } from "@/services/api/vessels";
import { useTheme } from "@/theme";
import { useManualSearch } from "../hooks/document-queries";
import { excerptOf } from "../hooks/excerpt";

const TYPING_PAUSE_MS = 250;

export function SearchField({ value, onChange }: { value: string; onChange(text: string): void }) {
  const t = useWords();
  return (
    <Line gap="none">
      <Column grow>
        <Input
          bare
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={500}
          label={t("documents.search.label")}
          value={value}
          onChangeText={onChange}
        />
      </Column>
      {value ? <IconButton icon="close" label={t("common.clear")} onPress={() => onChange("")} /> : null}
    </Line>
  );
}

function Hit({ hit }: { hit: SearchHit }) {
  const t = useWords();
  const go = useGo();
  const { colors } = useTheme();
  const { id: vesselId } = useVessel();
  const { documentId, page, title } = hit;
  const pieces = excerptOf(hit);
  const find = [...new Set(pieces.filter(({ marked }) => marked).map(({ text }) => text))].join(" ");
  return (
    <ListRow
      card
      title={title}
      tags={<Tag tone="info" label={t("documents.page", { page })} />}
      onPress={() => go.navigate("DocumentViewer", { vesselId, documentId, page, find })}
    >
      <Text variant="small">
        {pieces.map(({ text, marked }, index) =>
          marked ? (
            <Text key={index} variant="small" style={{ backgroundColor: colors.mark, textDecorationLine: "underline" }}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </ListRow>
  );
}

export function SearchHits({ typed, equipmentId }: { typed: string; equipmentId?: string }) {
  const t = useWords();
  const [q, setQ] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return (
    <Loaded query={useManualSearch({ vesselId: useVessel().id, equipmentId, q })}>
      {(hits) =>
        hits.length ? (
          hits.map((hit) => <Hit key={`${hit.documentId} ${hit.page}`} hit={hit} />)
        ) : (
          <Blank icon="search-outline" message={t("documents.search.none")} />
        )
      }
    </Loaded>
  );
}
