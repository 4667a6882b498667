import type { ReactNode, Ref } from "react";
import type { TextInput as NativeInput } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { radius, space, useTheme } from "@/theme";
import { Column } from "./layout";
import { Text } from "./text";

export interface Captions {
  label: string;
  hint?: string;
  error?: string;
}

export function Captioned({ label, hint, error, children }: Partial<Captions> & { children: ReactNode }) {
  return (
    <Column gap="xs">
      {label ? (
        <Text variant="caption" ink="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="small" ink="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" ink="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export interface InputProps extends Captions, Omit<TextInputProps, "label" | "error" | "ref"> {
  /** Shows the label inside the empty box instead of above it, as for a search or a chat line. */
  bare?: boolean;
  ref?: Ref<NativeInput>;
}

export function Input({ label, hint, error, bare, multiline, ...props }: InputProps) {
  const { colors, tones, type, target, borderWidth } = useTheme();
  return (
    <Captioned label={bare ? undefined : label} hint={hint} error={error}>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        placeholder={bare ? label : undefined}
        placeholderTextColor={colors.muted}
        multiline={multiline}
        numberOfLines={multiline && !bare ? 4 : undefined}
        outlineColor={error ? tones.danger.text : colors.outline}
        outlineStyle={{ borderRadius: radius.control, ...(borderWidth > 1 && { borderWidth }) }}
        // Under 16, Safari zooms the page when the field takes focus.
        style={{
          fontSize: Math.max(16, type.body.fontSize ?? 0),
          ...(multiline ? { minHeight: target } : { height: target }),
        }}
        contentStyle={{
          fontFamily: type.body.fontFamily,
          ...(multiline && { paddingTop: space.md, paddingBottom: space.md }),
        }}
        {...props}
      />
    </Captioned>
  );
}
