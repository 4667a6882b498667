import { useEffect, useState } from "react";
import { today } from "./calendar";

const CHECK_EVERY_MS = 30_000;

/** The device's date, for a screen that may stay open past midnight. */
export function useToday(): string {
  const [date, setDate] = useState(today);
  useEffect(() => {
    const timer = setInterval(() => setDate(today()), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return date;
}
