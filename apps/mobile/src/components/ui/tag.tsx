import { radius, space, useTheme, type Tone } from "@/theme";
import { Icon, type IconName } from "./icon";
import { Line } from "./layout";
import { Text } from "./text";

/** A status in a word; the colour only repeats it. */
export function Tag({ label, tone = "neutral", icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { tones, borderWidth } = useTheme();
  const { fill, line } = tones[tone];
  return (
    <Line
      gap="xs"
      style={{
        backgroundColor: fill,
        borderColor: line,
        borderWidth,
        borderRadius: radius.tag,
        paddingHorizontal: space.sm,
        paddingVertical: 2,
        maxWidth: "100%",
      }}
    >
      {icon && <Icon name={icon} size={14} ink={tone} />}
      <Text variant="caption" ink={tone}>
        {label}
      </Text>
    </Line>
  );
}
