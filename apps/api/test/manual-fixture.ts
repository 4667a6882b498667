import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import pdfmake from "pdfmake";
import sharp from "sharp";
import { drawPage, withPdf } from "../src/lib/pdf/pdfium";

const roboto = join(dirname(createRequire(import.meta.url).resolve("pdfmake/package.json")), "fonts/Roboto");
pdfmake.addFonts({ Roboto: { normal: join(roboto, "Roboto-Regular.ttf"), bold: join(roboto, "Roboto-Medium.ttf") } });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => path.startsWith(roboto));

export const heading = (text) => ({ text, fontSize: 16, bold: true, margin: [0, 0, 0, 10] });
export const paragraph = (text) => ({ text, margin: [0, 0, 0, 10] });

/** `layout` is pdfmake's: a full grid unless it is "lightHorizontalLines" or "noBorders". */
export const table = ([header, ...rows], layout = undefined) => ({
  layout,
  margin: [0, 0, 0, 10],
  table: {
    widths: header.map(() => "*"),
    body: [header.map((text) => ({ text, bold: true })), ...rows.map((row) => [...row])],
  },
});

/** A PDF with one page for each list of pdfmake content. `options` may hold `userPassword` or `pageOrientation`. */
export function pdfOf(pages, options = {}) {
  const content = pages.map((stack, index) => ({ stack, pageBreak: index ? "before" : undefined }));
  return pdfmake.createPdf({ content, defaultStyle: { fontSize: 11 }, ...options }).getBuffer();
}

/** Where each subject lies in `manualPdf()`. */
export const MANUAL_PAGES = {
  cover: 1,
  contents: 2,
  impeller: 3,
  faultCodes: 4,
  troubleshooting: 5,
  specifications: 6,
  parts: 7,
  schedule: 8,
};

/** The manual of a generator that does not exist. */
export const manualPages = () => [
  [heading("Tidewell TG-12 marine generator"), paragraph("Owner's manual. Keep this book aboard with the set.")],
  [
    heading("Contents"),
    ...[
      "Changing the impeller",
      "Fault codes",
      "Troubleshooting",
      "Specifications",
      "Spare parts",
      "Service schedule",
    ].map((title, index) => paragraph(`${title} ${".".repeat(40)} ${index + 3}`)),
  ],
  [
    heading("Changing the impeller"),
    paragraph(
      "The seawater pump sits at the front of the engine, below the alternator belt. A worn impeller moves too little water, and the set then runs hot under load.",
    ),
    paragraph("1. Close the seacock and isolate the start battery."),
    paragraph("2. Remove the four cover screws and pull the impeller out with pliers."),
    paragraph("3. Grease the new impeller, fit a new gasket and tighten the cover screws to 4 Nm."),
  ],
  [
    heading("Fault codes"),
    table([
      ["Code", "Meaning", "Action"],
      ["E-04", "Low oil pressure", "Check the oil level. Do not restart until the cause is found."],
      ["E-42", "Loss of seawater flow", "Clean the seawater strainer. Inspect the impeller for missing vanes."],
      ["E-43", "High coolant temperature", "Let the engine cool, then check the coolant level."],
      ["LOB", "Start battery voltage too low", "Charge the battery and clean its terminals."],
    ]),
  ],
  [
    heading("Troubleshooting"),
    table(
      [
        ["Symptom", "Probable cause", "Remedy"],
        ["Engine cranks but does not start", "Air in the fuel system", "Bleed the fuel system at the filter head."],
        ["Black smoke from the exhaust", "Air filter clogged", "Replace the air filter element and reduce the load."],
        ["No AC output", "Main breaker tripped", "Switch off the loads, then reset the breaker."],
      ],
      "lightHorizontalLines",
    ),
  ],
  [
    heading("Specifications"),
    table(
      [
        ["Item", "Value"],
        ["Rated output", "12 kW at 1500 rpm"],
        ["Engine oil capacity", "4.7 litres"],
        ["Coolant capacity", "6.2 litres"],
        ["Valve clearance, cold", "0.20 mm"],
        ["Dry weight", "265 kg"],
      ],
      "noBorders",
    ),
  ],
  [
    heading("Spare parts"),
    table([
      ["Description", "Part number", "Qty"],
      ["Impeller kit", "TW-4471-02", "1"],
      ["Oil filter", "TW-1180-15", "1"],
      ["Fuel filter element", "TW-2093-40", "1"],
      ["Zinc anode", "TW-7730-08", "2"],
    ]),
  ],
  [
    heading("Service schedule"),
    table([
      ["Task", "Interval"],
      ["Change the engine oil and filter", "Every 250 hours or 12 months"],
      ["Replace the impeller", "Every 500 hours"],
      ["Inspect the zinc anode", "Every 3 months"],
    ]),
  ],
];

export const manualPdf = () => pdfOf(manualPages());

/** One page of a PDF as a photograph of it would be, turned clockwise by `degrees`. */
export async function pictureOf(pdf, page = 1, degrees = 0) {
  const { data, ...raw } = await withPdf(pdf, (document) => drawPage(document, page, () => 1400));
  return sharp(data, { raw }).rotate(degrees).jpeg({ quality: 80 }).toBuffer();
}

/** Pages of the manual as a scan with no text layer. Reading one takes a second or two. */
export async function scannedManualPdf(pages = [MANUAL_PAGES.faultCodes], degrees = 0) {
  const pdf = await manualPdf();
  const pictures = await Promise.all(pages.map((page) => pictureOf(pdf, page, degrees)));
  return pdfOf(
    pictures.map((jpeg) => [{ image: `data:image/jpeg;base64,${jpeg.toString("base64")}`, fit: [820, 820] }]),
    { pageMargins: 0, pageOrientation: degrees % 180 ? "landscape" : "portrait" },
  );
}

/** For the `file` field of an upload. */
export const asFile = (bytes, name = "Tidewell TG-12 manual.pdf") => new File([bytes], name);
