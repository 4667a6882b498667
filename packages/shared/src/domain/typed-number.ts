import type { Language } from "../locales";

const PLAIN = /^\d+$/;
const GROUPED_BY = { ".": /^[1-9]\d{0,2}(\.\d{3})+$/, ",": /^[1-9]\d{0,2}(,\d{3})+$/ };

/**
 * Reads a number as people type it, giving an exact decimal string, or null if it is none.
 * The language decides only what is truly ambiguous: `1.250` and `1,250`. `12,5` is 12.5 everywhere.
 */
export function readTypedNumber(typed: string, language: Language): string | null {
  const compact = typed.trim().replace(/[\s'’](?=\d{3}(\D|$))/g, "");
  const sign = compact.startsWith("-") ? "-" : "";
  const digits = compact.slice(sign.length);
  const lastMark = digits.match(/[.,](?=\d*$)/)?.[0] as "." | "," | undefined;
  if (!lastMark) return PLAIN.test(digits) ? sign + trimZeros(digits) : null;

  const decimalMark = language === "en" ? "." : ",";
  const repeated = digits.indexOf(lastMark) !== digits.lastIndexOf(lastMark);
  if (GROUPED_BY[lastMark].test(digits) && (repeated || lastMark !== decimalMark)) {
    return sign + digits.replace(/[.,]/g, "");
  }

  const whole = digits.slice(0, digits.lastIndexOf(lastMark));
  const fraction = digits.slice(whole.length + 1);
  const wholeIsSound = PLAIN.test(whole) || GROUPED_BY[lastMark === "." ? "," : "."].test(whole);
  if (whole ? !wholeIsSound : !fraction) return null;
  return sign + trimZeros(whole.replace(/[.,]/g, "") || "0") + (fraction && `.${fraction}`);
}

const trimZeros = (digits: string): string => digits.replace(/^0+(?=\d)/, "");
