import { radius, space, useTheme } from "@/theme";
import type { DateInputProps } from "./date-input";
import { Captioned } from "./input";

export function DateInput({ value, onChange, ...captions }: DateInputProps) {
  const { colors, type, target, borderWidth } = useTheme();
  const style = {
    boxSizing: "border-box",
    height: target,
    padding: `0 ${space.lg}px`,
    border: `${borderWidth}px solid ${colors.outline}`,
    borderRadius: radius.control,
    background: colors.surface,
    color: colors.text,
    font: `${Math.max(16, type.body.fontSize ?? 0)}px ${type.body.fontFamily}`,
  } as const;
  return (
    <Captioned {...captions}>
      <input
        type="date"
        aria-label={captions.label}
        max="2199-12-31"
        value={value ?? ""}
        onChange={({ target }) => onChange(target.value || null)}
        style={style}
      />
    </Captioned>
  );
}
