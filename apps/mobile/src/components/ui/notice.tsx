import type { ReactNode } from "react";
import { radius, space, useTheme, type Tone } from "@/theme";
import { Icon, type IconName } from "./icon";
import { Column, Line } from "./layout";
import { Text } from "./text";

const ICONS: Record<Tone, IconName> = {
  neutral: "information-circle-outline",
  info: "information-circle-outline",
  good: "checkmark-circle-outline",
  warning: "warning-outline",
  danger: "alert-circle-outline",
};

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({ message, tone = "info", icon = ICONS[tone], children }: Props) {
  const { tones, borderWidth } = useTheme();
  const { fill, line } = tones[tone];
  return (
    <Column
      gap="sm"
      role={tone === "danger" ? "alert" : undefined}
      style={{ backgroundColor: fill, borderColor: line, borderWidth, borderRadius: radius.control, padding: space.md }}
    >
      <Line top>
        <Icon name={icon} ink={tone} />
        <Text variant="small" ink={tone} selectable>
          {message}
        </Text>
      </Line>
      {children}
    </Column>
  );
}
