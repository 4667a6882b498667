import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { translator, type OrderSheet } from "@ledger/shared";
import { create, type Font } from "fontkit";
import pdfmake from "pdfmake";
import type { TFontDictionary } from "pdfmake/interfaces";
import { layOutOrder } from "../lib/order-pdf/layout";

export interface PdfTask {
  sheet: OrderSheet;
  link: string | null;
  photos: Uint8Array[];
  manualPages: { jpeg: Uint8Array; caption: string }[];
}

function loadFont(name: string): Font {
  const font = create(readFileSync(createRequire(import.meta.url).resolve(`pdfmake/fonts/Roboto/${name}.ttf`))) as Font;
  // fontkit remembers the text of a glyph from its first use. Were that as the part of an accented letter,
  // the plain letter could not be copied or searched in any later PDF.
  for (const point of font.characterSet) font.glyphForCodePoint(point);
  return font;
}

const normal = loadFont("Roboto-Regular");
const bold = loadFont("Roboto-Medium");
// PDFKit takes a parsed font in place of a file, which spares parsing it for every order.
pdfmake.setFonts({ Roboto: { normal: [normal], bold: [bold] } } as unknown as TFontDictionary);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);

/** Signs that mechanics type and the font lacks. */
const STAND_INS: Record<string, string> = { "→": "->", "←": "<-", "⌀": "Ø", "℃": "°C", "℉": "°F", "\u2011": "-" };

/** Shows a character that the font lacks by its code, and notes it in `missing`. */
function printable(text: string, missing: Set<string>): string {
  return text
    .normalize()
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(/\p{Default_Ignorable_Code_Point}/gu, "")
    .replace(/[^\n -~]/gu, (character) => {
      const point = character.codePointAt(0) ?? 0;
      if (character !== "\t" && normal.hasGlyphForCodePoint(point)) return character;
      if (/\s/.test(character)) return " ";
      const standIn = STAND_INS[character];
      if (standIn) return standIn;
      missing.add(character);
      return `[U+${point.toString(16).toUpperCase().padStart(4, "0")}]`;
    });
}

export async function render({
  sheet,
  link,
  photos,
  manualPages,
}: PdfTask): Promise<{ pdf: Uint8Array; unprintable: string }> {
  const missing = new Set<string>();
  const words = JSON.parse(JSON.stringify(sheet), (_key, value: unknown) =>
    typeof value === "string" ? printable(value, missing) : value,
  ) as OrderSheet;
  const images: Record<string, Uint8Array> = {};
  const named = (jpeg: Uint8Array): string => {
    const name = `image${Object.keys(images).length}`;
    images[name] = jpeg;
    return name;
  };
  const definition = layOutOrder({
    sheet: words,
    link,
    photos: photos.map(named),
    manualPages: manualPages.map(({ jpeg, caption }) => ({ image: named(jpeg), caption: printable(caption, missing) })),
    footnote: missing.size ? translator(sheet.language)("dispatch.unprintableNote") : null,
  });
  // The types know only data URLs, but bytes are taken too.
  const pdf = await pdfmake
    .createPdf({ ...definition, images: images as unknown as Record<string, string> })
    .getBuffer();
  return { pdf, unprintable: [...missing].slice(0, 20).join(" ") };
}

/** Asking for this starts the thread, which loads the fonts. */
export const wake = (_task: null): void => {};
