import { useState } from "react";
import { Icon, Line, Notice, Text, Touch } from "@/components/ui";
import { radius, space, themedStyles } from "@/theme";

const ICON = "shield-checkmark-outline";

/** In full when it is new. A repeat keeps its opening in view, and leaves the room to the next check. */
export function SafetyLine({ text, isRepeat }: { text: string; isRepeat: boolean }) {
  const styles = useStyles();
  const [opened, setOpened] = useState(false);
  if (!isRepeat || opened) return <Notice tone="warning" icon={ICON} message={text} />;
  return (
    <Touch aria-expanded={false} onPress={() => setOpened(true)} style={styles.folded}>
      <Line>
        <Icon name={ICON} ink="warning" />
        <Text variant="small" ink="warning" numberOfLines={2} style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-down" ink="warning" />
      </Line>
    </Touch>
  );
}

const useStyles = themedStyles(({ tones, borderWidth }) => ({
  folded: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth,
    borderColor: tones.warning.line,
    backgroundColor: tones.warning.fill,
  },
  text: { flex: 1 },
}));
