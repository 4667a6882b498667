import { Text as NativeText, type TextProps } from "react-native";
import { useTheme, type TextVariant, type Tone } from "@/theme";

export type Ink = "text" | "muted" | "primary" | "onPrimary" | Tone;

export function useInk(ink: Ink): string {
  const { colors, tones } = useTheme();
  return ink in tones ? tones[ink as Tone].text : colors[ink as Exclude<Ink, Tone>];
}

interface Props extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  centred?: boolean;
}

export function Text({ variant = "body", ink = "text", centred, style, ...props }: Props) {
  const { type } = useTheme();
  return (
    <NativeText
      {...props}
      style={[type[variant], { color: useInk(ink), flexShrink: 1 }, centred && { textAlign: "center" }, style]}
    />
  );
}
