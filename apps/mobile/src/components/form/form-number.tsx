import { readTypedNumber } from "@ledger/shared";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useLanguage, useWords } from "@/i18n";
import { Input, type InputProps } from "../ui";

interface Props extends InputProps {
  name: string;
  /** Keeps the value as a decimal string, for money. */
  exact?: boolean;
  whole?: boolean;
}

/** Reads a number in the app's language, and shows what it understood. Empty is null. */
export function FormNumber({ name, exact, whole, hint, ...props }: Props) {
  const t = useWords();
  const language = useLanguage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  const [typed, setTyped] = useState<string>();
  // Without grouping, so that the only mark left is the decimal one.
  const plainly = (number: string): string => (language === "en" ? number : number.replace(".", ","));

  function valueOf(text: string): string | number | null {
    if (!text.trim()) return null;
    const read = readTypedNumber(text, language);
    return exact ? (read ?? text) : Number(read ?? NaN);
  }

  const text = typed !== undefined && Object.is(valueOf(typed), value) ? typed : plainly(String(value ?? ""));
  const read = readTypedNumber(text, language);
  const understood =
    read && plainly(read) !== text.replace(/[.,]$/, "").trim()
      ? t("common.readAs", { value: plainly(read) })
      : undefined;
  return (
    <Input
      ref={ref}
      inputMode={whole ? "numeric" : "decimal"}
      value={text}
      onChangeText={(next) => {
        setTyped(next);
        onChange(valueOf(next));
      }}
      onBlur={onBlur}
      hint={understood ?? hint}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
