import { space, themedStyles } from "@/theme";
import { Icon, type IconName } from "./icon";
import { Line } from "./layout";
import { raised } from "./panel";
import { Text } from "./text";
import { Touch } from "./touch";

interface Props {
  label: string;
  count: number;
  icon: IconName;
  onPress(): void;
}

export function CountTile({ label, count, icon, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touch aria-label={`${label}: ${count}`} onPress={onPress} style={styles.tile}>
      <Line style={styles.figure}>
        <Text variant="title" ink="primary">
          {count}
        </Text>
        {count < 1000 && <Icon name={icon} ink="muted" />}
      </Line>
      <Text variant="caption" ink="muted">
        {label}
      </Text>
    </Touch>
  );
}

const useStyles = themedStyles((theme) => ({
  tile: {
    ...raised(theme),
    flexGrow: 1,
    flexBasis: theme.helm ? 130 : 96,
    alignSelf: "stretch",
    justifyContent: "flex-start",
    padding: space.md,
  },
  figure: { justifyContent: "space-between" },
}));
