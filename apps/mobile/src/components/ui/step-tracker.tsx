import { View } from "react-native";
import { radius, space, themedStyles } from "@/theme";
import { Icon } from "./icon";
import { Column, Line } from "./layout";
import { Text } from "./text";

interface Props {
  /** Names it for screen readers. */
  label: string;
  steps: readonly string[];
  /** The index of the step reached. */
  current: number;
  /** Says what comes after it. */
  caption?: string;
}

/** Dots on a line. Only the step reached is named, since five labels do not fit a phone in German. */
export function StepTracker({ label, steps, current, caption }: Props) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Line
        gap="none"
        role="progressbar"
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={steps.length}
        aria-valuenow={current + 1}
        aria-valuetext={steps[current]}
      >
        {steps.map((step, index) => (
          <Line key={step} gap="none" grow={index > 0}>
            {index > 0 && <View style={[styles.link, index <= current && styles.linkReached]} />}
            <View style={[styles.dot, index <= current && styles.dotReached]}>
              {index <= current ? (
                <Icon name="checkmark" size={16} ink="onPrimary" />
              ) : (
                <Text variant="caption" ink="muted">
                  {index + 1}
                </Text>
              )}
            </View>
          </Line>
        ))}
      </Line>
      <Line wrap style={styles.words}>
        <Text variant="subheading">{steps[current]}</Text>
        {caption ? (
          <Text variant="small" ink="muted">
            {caption}
          </Text>
        ) : null}
      </Line>
    </Column>
  );
}

const useStyles = themedStyles(({ colors, borderWidth }) => ({
  dot: {
    minWidth: 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth,
    borderColor: colors.outline,
  },
  dotReached: { backgroundColor: colors.primary, borderColor: colors.primary },
  link: { flex: 1, height: borderWidth, marginHorizontal: space.xs, backgroundColor: colors.outline },
  linkReached: { height: 4, borderRadius: radius.round, backgroundColor: colors.primary },
  words: { justifyContent: "space-between" },
}));
