import { useContext, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, RefreshControl, ScrollView, type RefreshControlProps } from "react-native";
import { VesselContext } from "@/services/api/vessels";
import { refreshVessel } from "@/services/offline";
import { space, useTheme } from "@/theme";
import { Column } from "./layout";
import { pageColumn, PageFrame, type FrameProps } from "./page-frame";

interface Refreshable {
  /** On a vessel's screen, pulling down refreshes the vessel unless this is given. */
  onRefresh?(): Promise<unknown>;
}

export function usePullToRefresh(onRefresh: Refreshable["onRefresh"]): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const vessel = useContext(VesselContext);
  const [refreshing, setRefreshing] = useState(false);
  const refresh = onRefresh ?? (vessel && (() => refreshVessel(vessel.id)));
  if (!refresh) return undefined;
  const pulled = (): void => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl refreshing={refreshing} onRefresh={pulled} tintColor={colors.primary} colors={[colors.primary]} />
  );
}

export function Page({ children, onRefresh, ...frame }: FrameProps & Refreshable) {
  return (
    <PageFrame {...frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={[pageColumn, { gap: space.lg }]}
      >
        {children}
      </ScrollView>
    </PageFrame>
  );
}

interface ListProps<Row> extends Omit<FrameProps, "children">, Refreshable {
  rows: readonly Row[];
  renderRow(row: Row): ReactElement;
  /** Search and filters. */
  header?: ReactNode;
  blank: ReactElement;
}

/** A screen that is one list of any length. */
export function ListPage<Row extends { id: string }>({
  rows,
  renderRow,
  header,
  blank,
  onRefresh,
  ...frame
}: ListProps<Row>) {
  return (
    <PageFrame {...frame}>
      <FlatList
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={header ? <Column>{header}</Column> : null}
        ListEmptyComponent={blank}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={[pageColumn, { gap: space.md }]}
      />
    </PageFrame>
  );
}
