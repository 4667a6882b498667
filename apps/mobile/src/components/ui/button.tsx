import { useRef, useState } from "react";
import { ActivityIndicator } from "react-native-paper";
import { explain } from "@/services/api";
import { radius, space, themedStyles } from "@/theme";
import { Icon, type IconName } from "./icon";
import { Text, useInk, type Ink } from "./text";
import { toast } from "./toast";
import { Touch } from "./touch";

type Look = "primary" | "secondary" | "danger" | "quiet";

interface Props {
  label: string;
  /** While a promise that it returns is pending the button is busy; if that rejects, a toast says why. */
  onPress(): unknown;
  icon?: IconName;
  disabled?: boolean;
}

const INKS: Record<Look, Ink> = { primary: "onPrimary", secondary: "primary", danger: "danger", quiet: "primary" };

function useBusyPress(onPress: Props["onPress"]): [boolean, () => void] {
  const [busy, setBusy] = useState(false);
  const underWay = useRef(false);
  function press(): void {
    if (underWay.current) return;
    const result = onPress();
    if (typeof (result as Promise<unknown> | undefined)?.then !== "function") return;
    setBusy((underWay.current = true));
    Promise.resolve(result)
      .catch((error: unknown) => toast(explain(error)))
      .finally(() => setBusy((underWay.current = false)));
  }
  return [busy, press];
}

export function Button({
  label,
  onPress,
  icon,
  disabled,
  look = "primary",
  grow,
}: Props & { look?: Look; grow?: boolean }) {
  const styles = useStyles();
  const [busy, press] = useBusyPress(onPress);
  const ink = disabled ? "muted" : INKS[look];
  const color = useInk(ink);
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      style={[styles.button, styles[disabled ? "disabled" : look], grow && styles.grow]}
    >
      {busy ? <ActivityIndicator size={20} color={color} aria-hidden /> : icon && <Icon name={icon} ink={ink} />}
      <Text variant="strong" ink={ink} centred>
        {label}
      </Text>
    </Touch>
  );
}

export function IconButton({ label, onPress, icon, disabled, ink = "primary" }: Props & { icon: IconName; ink?: Ink }) {
  const styles = useStyles();
  const [busy, press] = useBusyPress(onPress);
  return (
    <Touch aria-label={label} disabled={disabled} onPress={press} style={[styles.round, disabled && styles.faded]}>
      {busy ? <ActivityIndicator size={20} aria-hidden /> : <Icon name={icon} size={24} ink={ink} />}
    </Touch>
  );
}

const useStyles = themedStyles(({ colors, tones, borderWidth }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth,
  },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderColor: colors.primary },
  danger: { backgroundColor: colors.surface, borderColor: tones.danger.text },
  quiet: { borderColor: "transparent" },
  disabled: { backgroundColor: tones.neutral.fill, borderColor: colors.line, borderStyle: "dashed" },
  grow: { flex: 1 },
  round: { alignItems: "center", borderRadius: radius.round },
  faded: { opacity: 0.4 },
}));
