import type { ReactNode } from "react";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useWords } from "@/i18n";
import { explain, OfflineError } from "@/services/api";
import { radius, space, themedStyles } from "@/theme";
import { Button } from "./button";
import { Icon, type IconName } from "./icon";
import { Column } from "./layout";
import { Text } from "./text";

/** Nothing to show: an icon, a line, and as children the next action. */
export function Blank({ icon, message, children }: { icon: IconName; message: string; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <Column gap="lg" style={styles.blank}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} />
      </View>
      <Text ink="muted" centred>
        {message}
      </Text>
      {children}
    </Column>
  );
}

export function Loading() {
  const t = useWords();
  return <ActivityIndicator size="large" aria-label={t("common.loading")} style={useStyles().blank} />;
}

export function Failed({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const t = useWords();
  return (
    <Blank
      icon={error instanceof OfflineError ? "cloud-offline-outline" : "alert-circle-outline"}
      message={explain(error)}
    >
      <Button look="secondary" label={t("common.retry")} onPress={onRetry} />
    </Blank>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** A query's data if there is any, even stale; otherwise its error or a spinner. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <Failed error={query.error} onRetry={() => query.refetch()} /> : <Loading />;
}

const useStyles = themedStyles(({ colors, borderWidth }) => ({
  blank: {
    width: "100%",
    maxWidth: 380,
    alignSelf: "center",
    paddingVertical: space.xxl,
    paddingHorizontal: space.page,
  },
  disc: {
    width: 72,
    height: 72,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.tint,
    borderWidth,
    borderColor: colors.line,
  },
}));
