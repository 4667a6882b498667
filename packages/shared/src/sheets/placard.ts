import type { Language, Translate } from "../locales";
import type { QrAccess } from "../schemas/qr-access";
import { html, htmlPage } from "./html";
import type { FactFormats } from "./ledger-facts";

export const PLACARD = { width: 600, height: 840, band: 150, code: { x: 50, y: 170, size: 500 } } as const;

const TEXT_WIDTH = 540;
const MAX_NAME_SHOWN = 48;
/** Of the font size; on the wide side for a bold sans-serif, since an image cannot measure or wrap its text. */
const LETTER_WIDTH = 0.56;
const CAPITAL_WIDTH = 0.78;

export interface PlacardLine {
  text: string;
  y: number;
  size: number;
  bold: boolean;
  onBand: boolean;
}

function line(text: string, y: number, largest: number, bold: boolean): PlacardLine {
  const width = [...text].reduce(
    (sum, letter) => sum + (letter === letter.toLowerCase() ? LETTER_WIDTH : CAPITAL_WIDTH),
    0,
  );
  return { text, y, size: Math.min(largest, Math.floor(TEXT_WIDTH / width)), bold, onBand: y < PLACARD.band };
}

/** The words around a QR code, each line sized to fit. */
export function placardLines(vesselName: string, code: QrAccess, t: Translate, formats: FactFormats): PlacardLine[] {
  const letters = [...vesselName];
  const name = letters.length > MAX_NAME_SHOWN ? `${letters.slice(0, MAX_NAME_SHOWN).join("")}…` : vesselName;
  return [
    line(t("technician.title"), 50, 24, false),
    line(name, 112, 54, true),
    line(t("technician.placard.scan"), 715, 30, true),
    line(t(`technician.scopes.${code.scope}`), 760, 22, false),
    line(qrValidity(code, t, formats), 795, 22, false),
  ];
}

export const qrValidity = ({ expiresAt }: QrAccess, t: Translate, formats: FactFormats): string =>
  expiresAt ? t("technician.placard.validUntil", { date: formats.day(expiresAt) }) : t("technician.placard.noExpiry");

/** The placard's PNG on a page of its own, for printing. */
export const placardPage = (language: Language, title: string, pngBase64: string): string =>
  htmlPage({
    language,
    title,
    style: "img{display:block;width:120mm;margin:10mm auto}",
    body: html`<img alt="${title}" src="data:image/png;base64,${pngBase64}" />`,
  });
