import { ScrollView } from "react-native";
import { radius, space, themedStyles } from "@/theme";
import { Icon } from "./icon";
import { Line } from "./layout";
import { Text } from "./text";
import { Touch } from "./touch";

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  isChosen(value: Value): boolean;
  onChoose(value: Value): void;
  many?: boolean;
  /** One sideways-scrolling line, for filters and tabs. */
  scroll?: boolean;
}

export function Chips<Value>({ label, choices, isChosen, onChoose, many, scroll }: Props<Value>) {
  const styles = useStyles();
  const chips = (
    <Line wrap={!scroll} role={many ? "group" : "radiogroup"} aria-label={label}>
      {choices.map(({ value, label }) => {
        const chosen = isChosen(value);
        return (
          <Touch
            key={String(value)}
            role={many ? "checkbox" : "radio"}
            aria-checked={chosen}
            aria-label={label}
            onPress={() => onChoose(value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            {chosen && <Icon name="checkmark" size={16} ink="onPrimary" />}
            <Text variant="small" ink={chosen ? "onPrimary" : "text"}>
              {label}
            </Text>
          </Touch>
        );
      })}
    </Line>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.margin}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors, borderWidth, target }) => ({
  chip: {
    minHeight: target - 4,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  bleed: { flexGrow: 0, marginHorizontal: -space.page },
  margin: { paddingHorizontal: space.page },
}));
