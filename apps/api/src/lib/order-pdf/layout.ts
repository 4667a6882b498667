import {
  INK,
  PAPER_POINTS,
  shortened,
  translator,
  type OrderSheet,
  type SheetFacts,
  type SheetTable,
} from "@ledger/shared";
import type { Content, CustomTableLayout, TDocumentDefinitions } from "pdfmake/interfaces";

export interface OrderDocument {
  sheet: OrderSheet;
  link: string | null;
  /** The names of their images. */
  photos: string[];
  manualPages: { image: string; caption: string }[];
  /** Says how characters with no glyph are shown, if there are any. */
  footnote: string | null;
}

const MARGIN = 40;
const GUTTER = 16;
const CELL_PADDING = 5;
const LABEL_WIDTH = 78;
const PHOTO_HEIGHT = 187;
const CHARACTERS_PER_LINE = 95;
/** How many lines the fault and the cause may each take before the rest moves behind page one. */
const PASSAGE_LINES = 7;

const ruled: CustomTableLayout = {
  hLineWidth: (line) => (line > 1 ? 0.5 : 0),
  vLineWidth: () => 0,
  hLineColor: () => INK.line,
  fillColor: (row) => (row === 1 ? INK.tint : null),
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: (row) => (row ? 3.5 : 0),
  paddingBottom: () => 3.5,
};

const heading = (text: string): Content => ({ text, style: "heading" });

// Every width is a number: given `*`, pdfmake lets a long unbroken word push the column off the page.
function factsColumn({ title, facts }: SheetFacts, width: number): Content & { width: number } {
  const rule = { type: "line", x1: 0, y1: 0, x2: width, y2: 0, lineWidth: 0.75, lineColor: INK.primary } as const;
  const rows = facts.map(([label, value]): Content => ({
    columns: [
      { width: LABEL_WIDTH, text: label, style: "label", marginTop: 1 },
      { width: width - LABEL_WIDTH - 4, text: value },
    ],
    columnGap: 4,
    marginTop: 2.5,
  }));
  return { width, stack: rows.length ? [heading(title), { canvas: [rule], marginBottom: 2 }, ...rows] : [] };
}

function table({ title, columns, rows }: SheetTable, width: number): Content {
  if (!rows.length) return [];
  const titleRow = [
    {
      text: title,
      style: "heading",
      marginTop: 0,
      marginBottom: 0,
      marginLeft: -CELL_PADDING,
      colSpan: columns.length,
    },
    ...columns.slice(1).map(() => ""),
  ];
  return {
    marginTop: 12,
    layout: ruled,
    // The title is a header row, so it repeats on each page and is never left alone at the foot of one.
    table: {
      headerRows: 2,
      keepWithHeaderRows: 1,
      dontBreakRows: rows.every((row) => row.every((cell) => linesOf(cell) < 8)),
      widths: columns.map(({ share }) => share * width - 2 * CELL_PADDING),
      body: [titleRow, columns.map(({ label }) => ({ text: label, style: "label", bold: true })), ...rows],
    },
  };
}

const linesOf = (text: string): number =>
  text.split("\n").reduce((lines, line) => lines + Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE)), 0);

const passage = (title: string, text: string, width: number): Content => ({
  unbreakable: linesOf(text) <= PASSAGE_LINES,
  stack: [heading(title), { columns: [{ width, text, fontSize: 10.5 }] }],
});

function masthead(sheet: OrderSheet, width: number): Content {
  const banner = (text: string, fillColor: string, color: string) =>
    ({ text, fillColor, color, bold: true, margin: [8, 4, 8, 4] }) as Content;
  return [
    {
      columns: [
        [
          { text: translator(sheet.language)("dispatch.workOrder"), color: INK.muted, fontSize: 11, bold: true },
          { text: sheet.number ?? "", fontSize: 24, bold: true, color: INK.primary, lineHeight: 1 },
        ],
        { text: sheet.stamp, alignment: "right", color: INK.muted, marginTop: 28 },
      ],
    },
    { columns: [{ width, text: sheet.subject, fontSize: 13, bold: true }], margin: [0, 4, 0, 8] },
    {
      layout: "noBorders",
      table: {
        widths: ["auto", "*"],
        body: [
          [
            banner(sheet.urgency, sheet.urgent ? INK.danger : INK.primary, INK.paper),
            banner(sheet.terms.join("  ·  "), INK.tint, INK.primary),
          ],
        ],
      },
    },
  ];
}

function photoRows(title: string, photos: string[], width: number): Content[] {
  const cell = (image: string, index: number) => ({
    width,
    stack: [
      { image, fit: [width, PHOTO_HEIGHT] as [number, number] },
      { text: String(index + 1), style: "label", margin: [0, 2, 0, 6] as [number, number, number, number] },
    ],
  });
  const cells = photos.map(cell);
  return Array.from({ length: Math.ceil(cells.length / 2) }, (_, row) => ({
    unbreakable: true,
    stack: [row ? [] : heading(title), { columns: cells.slice(row * 2, row * 2 + 2), columnGap: GUTTER }],
  }));
}

export function layOutOrder({ sheet, link, photos, manualPages, footnote }: OrderDocument): TDocumentDefinitions {
  const t = translator(sheet.language);
  const page = { ...PAPER_POINTS[sheet.paper] };
  const width = page.width - 2 * MARGIN;
  const half = (width - GUTTER) / 2;
  const pair = (...blocks: SheetFacts[]): Content => ({
    columns: blocks.filter(({ facts }) => facts.length).map((block) => factsColumn(block, half)),
    columnGap: GUTTER,
  });
  const overlong = sheet.passages.filter(({ text }) => linesOf(text) > PASSAGE_LINES);
  const opening = (text: string): string =>
    `${shortened(text, (PASSAGE_LINES - 1) * CHARACTERS_PER_LINE)} ${t("dispatch.fullTextBelow")}`;
  return {
    pageSize: page,
    pageMargins: [MARGIN, MARGIN, MARGIN, 54],
    language: sheet.language,
    info: { title: `${sheet.number} ${sheet.subject}`, creator: "Marine Equipment Ledger" },
    defaultStyle: { fontSize: 9.5, lineHeight: 1.1, color: INK.text },
    styles: {
      heading: { fontSize: 10.5, bold: true, color: INK.primary, marginTop: 12, marginBottom: 3 },
      label: { fontSize: 8.5, color: INK.muted },
    },
    footer: (current, count) => ({
      margin: [MARGIN, 14, MARGIN, 0],
      fontSize: 8,
      color: INK.muted,
      stack: [
        {
          columns: [
            `${sheet.number} · ${sheet.stamp}`,
            { text: t("dispatch.page", { page: current, pages: count }), alignment: "right" },
          ],
        },
        link ? { text: [`${t("dispatch.onlineAt")} `, { text: link, link, color: INK.primary }] } : "",
      ],
    }),
    content: [
      masthead(sheet, width),
      pair(sheet.shop, sheet.contact),
      pair(sheet.vessel, sheet.equipment),
      sheet.passages.map((each) =>
        passage(each.title, overlong.includes(each) ? opening(each.text) : each.text, width),
      ),
      footnote ? { text: footnote, style: "label", marginTop: 8 } : [],
      table(sheet.codes, width),
      table(sheet.parts, width),
      sheet.tools.length ? passage(t("dispatch.tools"), sheet.tools.join("  ·  "), width) : [],
      table(sheet.checks, width),
      table(sheet.service, width),
      overlong.map(({ title, text }) => passage(t("dispatch.fullText", { title }), text, width)),
      photoRows(t("dispatch.photos"), photos, half),
      manualPages.map(({ image, caption }): Content => ({
        pageBreak: "before",
        stack: [heading(shortened(caption, 160)), { image, fit: [width, page.height - 160] }],
      })),
    ],
  };
}
