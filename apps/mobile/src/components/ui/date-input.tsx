import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform } from "react-native";
import { useLanguage, useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { fromCalendarDate, toCalendarDate, today } from "@/lib/calendar";
import { useTheme } from "@/theme";
import { Button, IconButton } from "./button";
import { Captioned, type Captions } from "./input";
import { Line } from "./layout";

export interface DateInputProps extends Captions {
  /** `YYYY-MM-DD`. */
  value: string | null;
  onChange(value: string | null): void;
}

export function DateInput({ value, onChange, ...captions }: DateInputProps) {
  const t = useWords();
  const formats = useFormats();
  const language = useLanguage();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  // Android's picker is a dialog that reports once. That of iOS stays open, and is silent about the day it opens on.
  const inline = Platform.OS === "ios";

  function toggle(): void {
    if (inline && !open && !value) onChange(today());
    setOpen(!open);
  }

  return (
    <Captioned {...captions}>
      <Line>
        <Button
          grow
          look="secondary"
          icon="calendar-outline"
          label={value ? formats.date(value) : t("common.chooseDate")}
          onPress={toggle}
        />
        {value ? (
          <IconButton icon="close-circle-outline" label={t("common.clear")} onPress={() => onChange(null)} />
        ) : null}
      </Line>
      {open && (
        <DateTimePicker
          mode="date"
          display={inline ? "inline" : "default"}
          locale={language}
          themeVariant="light"
          accentColor={colors.primary}
          value={fromCalendarDate(value ?? today())}
          onValueChange={(_event, picked) => {
            setOpen(inline);
            onChange(toCalendarDate(picked));
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </Captioned>
  );
}
