import { useState } from "react";
import { View } from "react-native";
import { Column, IconButton, Input, Line, Text, Touch } from "@/components/ui";
import { useWords } from "@/i18n";
import { COLUMN_WIDTH, radius, space, themedStyles } from "@/theme";
import type { ViewerCommand, ViewerEvent } from "../viewer-page/messages";

const ZOOM_STEP = 1.4;

export type Matches = Extract<ViewerEvent, { type: "matches" }>;

interface Props {
  page: number;
  pages: number;
  matches?: Matches;
  send(command: ViewerCommand): void;
}

type BarProps = Props & { onClose(): void };

function FindBar({ matches, send, onClose }: BarProps) {
  const t = useWords();
  const [query, setQuery] = useState("");
  const step = (step: "next" | "previous") => () => send({ type: "find", query: query.trim(), step });
  function type(text: string): void {
    setQuery(text);
    send({ type: "find", query: text.trim() });
  }
  function close(): void {
    type("");
    onClose();
  }
  const outcome = matches?.total
    ? t("documents.viewer.matches", { current: matches.current, total: matches.total })
    : t(matches?.searching === false ? "documents.viewer.noMatches" : "common.loading");
  return (
    <Column gap="xs">
      {query.trim() ? (
        <Text variant="caption" ink="muted" aria-live="polite">
          {outcome}
        </Text>
      ) : null}
      <Line gap="none">
        <Column grow>
          <Input
            bare
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            label={t("documents.viewer.find")}
            value={query}
            onChangeText={type}
            onSubmitEditing={step("next")}
          />
        </Column>
        <IconButton icon="chevron-up" label={t("documents.viewer.previousMatch")} onPress={step("previous")} />
        <IconButton icon="chevron-down" label={t("documents.viewer.nextMatch")} onPress={step("next")} />
        <IconButton icon="close" label={t("common.close")} onPress={close} />
      </Line>
    </Column>
  );
}

function GoToBar({ send, onClose }: BarProps) {
  const t = useWords();
  const [typed, setTyped] = useState("");
  function go(): void {
    if (typed) send({ type: "goTo", page: Number(typed) });
    onClose();
  }
  return (
    <Line gap="none">
      <Column grow>
        <Input
          bare
          autoFocus
          inputMode="numeric"
          maxLength={6}
          label={t("documents.viewer.goTo")}
          value={typed}
          onChangeText={(text) => setTyped(text.replace(/\D/g, ""))}
          onSubmitEditing={go}
        />
      </Column>
      <IconButton icon="arrow-forward" label={t("documents.open")} onPress={go} />
      <IconButton icon="close" label={t("common.close")} onPress={onClose} />
    </Line>
  );
}

export function PdfControls(props: Props) {
  const t = useWords();
  const styles = useStyles();
  const [bar, setBar] = useState<"find" | "goTo">();
  const { page, pages, send } = props;
  const Bar = bar && { find: FindBar, goTo: GoToBar }[bar];
  return (
    <View style={styles.bar}>
      <View style={styles.column}>
        {Bar ? (
          <Bar {...props} onClose={() => setBar(undefined)} />
        ) : (
          <Line gap="none">
            <Touch
              aria-label={t("documents.viewer.pageOf", { page, pages })}
              onPress={() => setBar("goTo")}
              style={styles.place}
            >
              <Text variant="strong" centred numberOfLines={1}>{`${page} / ${pages}`}</Text>
            </Touch>
            <Column grow />
            <IconButton
              icon="remove"
              label={t("documents.viewer.zoomOut")}
              onPress={() => send({ type: "zoom", factor: 1 / ZOOM_STEP })}
            />
            <IconButton icon="scan-outline" label={t("documents.viewer.fit")} onPress={() => send({ type: "fit" })} />
            <IconButton
              icon="add"
              label={t("documents.viewer.zoomIn")}
              onPress={() => send({ type: "zoom", factor: ZOOM_STEP })}
            />
            <IconButton icon="search" label={t("documents.viewer.find")} onPress={() => setBar("find")} />
          </Line>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, borderWidth }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: borderWidth, borderColor: colors.line },
  column: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center", padding: space.sm },
  place: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth,
    borderColor: colors.outline,
  },
}));
