import { View, type FlatListProps } from "react-native";
import Timeline from "react-native-timeline-flatlist";
import { Blank, Button, Column, pageColumn, PageFrame, Text } from "@/components/ui";
import { usePullToRefresh } from "@/components/ui/page";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useGo, useParams } from "@/lib/screens";
import { space, themedStyles, useTheme } from "@/theme";
import { RecordRow } from "../components/record-row";
import { useRecords, type HistoryRecord } from "../hooks/use-records";

const DOT = 14;
const RAIL = 2;

function Entry({ record }: { record: HistoryRecord }) {
  const t = useWords();
  const formats = useFormats();
  const styles = useStyles();
  return (
    <Column gap="sm" grow style={styles.entry}>
      <View style={styles.dot} />
      <Text variant="caption" ink="primary">
        {formats.date(record.date)}
      </Text>
      <RecordRow record={record} lead={record.equipmentName || t("history.wholeVessel")} />
    </Column>
  );
}

// The timeline wraps its detail in a touchable of its own, which screen readers announce as disabled.
// So the detail stays empty and draws only the rail, and an entry is drawn with its dot.
const renderNothing = () => null;
const renderEntry = (record: HistoryRecord) => <Entry record={record} />;

export function HistoryScreen() {
  const t = useWords();
  const go = useGo();
  const { colors } = useTheme();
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
        data={records}
        isUsingFlatlist
        showTime={false}
        renderDetail={renderNothing}
        renderCircle={renderEntry}
        lineWidth={RAIL}
        lineColor={colors.line}
        listViewContainerStyle={pageColumn}
        eventContainerStyle={{ flex: 0, marginLeft: DOT / 2, paddingLeft: 0 }}
        eventDetailStyle={{ paddingTop: 0, paddingBottom: 0 }}
        options={list as never}
      />
    </PageFrame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  entry: { paddingLeft: space.lg, paddingBottom: space.lg },
  dot: {
    position: "absolute",
    left: -(DOT + RAIL) / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    backgroundColor: colors.primary,
  },
}));
