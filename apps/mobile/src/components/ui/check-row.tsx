import { space } from "@/theme";
import { Icon } from "./icon";
import { Column } from "./layout";
import { Text } from "./text";
import { Touch } from "./touch";

interface Props {
  label: string;
  detail?: string;
  checked: boolean;
  onChange(checked: boolean): void;
  /** One of several, of which only one can be chosen. */
  radio?: boolean;
}

export function CheckRow({ label, detail, checked, onChange, radio }: Props) {
  const icons = radio ? (["radio-button-off", "radio-button-on"] as const) : (["square-outline", "checkbox"] as const);
  return (
    <Touch
      role={radio ? "radio" : "checkbox"}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={{ flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: space.xs }}
    >
      <Icon name={icons[checked ? 1 : 0]} size={26} />
      <Column gap="none" grow>
        <Text variant="strong">{label}</Text>
        {detail ? (
          <Text variant="small" ink="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Touch>
  );
}
