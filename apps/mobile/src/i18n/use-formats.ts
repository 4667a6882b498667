import { getLocales } from "expo-localization";
import { useMemo } from "react";
import { fromCalendarDate } from "@/lib/calendar";
import { useLanguage } from "./index";

export interface Formats {
  /** A calendar date, `YYYY-MM-DD`. */
  date(date: string): string;
  /** The day of an instant. */
  day(instant: string): string;
  moment(instant: string): string;
  number(value: number): string;
}

export function useFormats(): Formats {
  const language = useLanguage();
  return useMemo(() => {
    const device = getLocales()[0];
    const locale = device?.languageCode === language ? device.languageTag : language;
    const days = new Intl.DateTimeFormat(locale, { year: "numeric", month: "short", day: "numeric" });
    const moments = new Intl.DateTimeFormat(locale, {
      year: "numeric",
      month: "short",
      day: "numeric",
      hour: "numeric",
      minute: "2-digit",
    });
    // By language alone, as typed numbers are read.
    const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 4 });
    return {
      date: (date) => days.format(fromCalendarDate(date)),
      day: (instant) => days.format(new Date(instant)),
      moment: (instant) => moments.format(new Date(instant)),
      number: (value) => numbers.format(value),
    };
  }, [language]);
}
