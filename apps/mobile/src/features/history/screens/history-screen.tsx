import type { FlatListProps } from "react-native";
import Timeline from "react-native-timeline-flatlist";
import { Blank, Button, Column, pageColumn, PageFrame, Text } from "@/components/ui";
import { usePullToRefresh } from "@/components/ui/page";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useGo, useParams } from "@/lib/screens";
import { space, useTheme } from "@/theme";
import { RecordRow } from "../components/record-row";
import { useRecords, type HistoryRecord } from "../hooks/use-records";

const DOT = 14;

function Entry({ record }: { record: HistoryRecord }) {
  const t = useWords();
  const formats = useFormats();
  return (
    <Column gap="sm">
      <Text variant="caption" ink="primary">
        {formats.date(record.date)}
      </Text>
      <RecordRow record={record} lead={record.equipmentName || t("history.wholeVessel")} />
    </Column>
  );
}

// The timeline keeps the first renderer that it is given, so this one closes over nothing.
const renderEntry = (record: HistoryRecord) => <Entry record={record} />;

export function HistoryScreen() {
  const t = useWords();
  const go = useGo();
  const { colors, helm } = useTheme();
  const { vesselId } = useParams<"History">();
  const records = useRecords();
  const list: Partial<FlatListProps<HistoryRecord>> = {
    keyExtractor: ({ id }) => id,
    windowSize: 5,
    refreshControl: usePullToRefresh(undefined),
    ListEmptyComponent: <Blank icon="git-commit-outline" message={t("history.none")} />,
  };
  return (
    <PageFrame
      title={t("history.title")}
      footer={<Button icon="add" label={t("history.add")} onPress={() => go.navigate("RecordForm", { vesselId })} />}
    >
      <Timeline
        key={String(helm)}
        data={records}
        isUsingFlatlist
        showTime={false}
        renderDetail={renderEntry}
        circleSize={DOT}
        circleColor={colors.primary}
        lineColor={colors.line}
        listViewContainerStyle={pageColumn}
        eventContainerStyle={{ marginLeft: DOT / 2, paddingLeft: space.lg }}
        eventDetailStyle={{ paddingTop: 0, paddingBottom: space.lg }}
        options={list as never}
      />
    </PageFrame>
  );
}
