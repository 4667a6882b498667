import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ServerFile } from "@/components/server-file";
import { Blank, Button, Input, Loading } from "@/components/ui";
import { useWords } from "@/i18n";
import { useOnline } from "@/store/connection-store";
import { useTheme } from "@/theme";
import type { ViewerCommand, ViewerEvent, ViewerHandle } from "../viewer-page/messages";
import { PdfControls, type Matches } from "./pdf-controls";
import { ViewerFrame } from "./viewer-frame";

interface Props {
  /** From `urlOf`. Its bytes must never change, so name a work order's revision. */
  url: string;
  label: string;
  page?: number;
  /** Words to mark on that page. */
  find?: string;
}

/** Fills its parent, which needs a height: put it in a `PageFrame`, not in a scrolling `Page`. */
export function PdfView({ url, ...props }: Props) {
  return (
    <ServerFile url={url}>
      {(uri) => <Pdf key={`${uri} ${props.page} ${props.find}`} uri={uri} {...props} />}
    </ServerFile>
  );
}

function PasswordPrompt({ wrong, onEnter }: { wrong: boolean; onEnter(password: string): void }) {
  const t = useWords();
  const [password, setPassword] = useState("");
  return (
    <Blank icon="lock-closed-outline" message={t("documents.viewer.locked")}>
      <Input
        secureTextEntry
        autoCapitalize="none"
        label={t("documents.viewer.password")}
        error={wrong ? t("documents.viewer.wrongPassword") : undefined}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => onEnter(password)}
      />
      <Button label={t("documents.open")} onPress={() => onEnter(password)} />
    </Blank>
  );
}

function Pdf({ uri, label, page = 1, find = "" }: Omit<Props, "url"> & { uri: string }) {
  const t = useWords();
  const { colors, helm } = useTheme();
  const online = useOnline();
  const frame = useRef<ViewerHandle>(null);
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<Exclude<ViewerEvent, Matches>>();
  const [matches, setMatches] = useState<Matches>();
  const send = (command: ViewerCommand): void => frame.current?.send(command);
  const open = (password?: string): void =>
    send({
      type: "open",
      uri,
      password,
      page: state?.type === "page" ? state.page : page,
      words: find.split(" ").filter(Boolean),
    });

  function onEvent(event: ViewerEvent): void {
    if (event.type === "matches") return setMatches(event);
    if (event.type === "ready") open();
    setState(event);
  }

  function retry(): void {
    setState(undefined);
    setAttempt(attempt + 1);
  }

  useEffect(
    () =>
      frame.current?.send({
        type: "paint",
        ground: colors.line,
        line: colors.outline,
        mark: helm ? colors.mark : colors.accent,
      }),
    [colors, helm, state?.type],
  );

  return (
    <View style={{ flex: 1 }}>
      <ViewerFrame key={attempt} ref={frame} label={label} onEvent={onEvent} />
      {state?.type === "page" ? (
        <PdfControls page={state.page} pages={state.pages} matches={matches} send={send} />
      ) : (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>
          {state?.type === "locked" ? (
            <PasswordPrompt wrong={state.wrong} onEnter={open} />
          ) : state?.type === "failed" ? (
            <Blank
              icon="alert-circle-outline"
              message={t(online ? "documents.viewer.failed" : "documents.offline.whenOnline")}
            >
              <Button look="secondary" label={t("common.retry")} onPress={retry} />
            </Blank>
          ) : (
            <Loading />
          )}
        </View>
      )}
    </View>
  );
}
