import { Column } from "./layout";
import { Text } from "./text";

/** A labelled value; nothing at all if there is none. */
export function Fact({ label, value }: { label: string; value: string | null | undefined }) {
  if (!value) return null;
  return (
    <Column gap="none">
      <Text variant="caption" ink="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Column>
  );
}
