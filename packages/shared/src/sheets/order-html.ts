import { translator } from "../locales";
import { factList, html, htmlPage, INK, type Html, type HtmlValue } from "./html";
import type { OrderSheet, SheetFacts, SheetTable } from "./order-sheet";

export const ORDER_STYLE = `
.entry{padding:8px 0;border-top:1px solid ${INK.line};break-inside:avoid}
h2+.entry{padding-top:0;border:0}
.photos{display:grid;grid-template-columns:1fr 1fr;gap:8px}
.photos img{display:block;width:100%;aspect-ratio:4/3;object-fit:contain;background:${INK.tint};break-inside:avoid}
`;

const PRINT_STYLE = `
@page{margin:14mm}
body{font-size:12px}
dt,.muted{font-size:11px}
h2{font-size:13px;break-after:avoid}
dl{gap:2px 8px}
.card{margin:8px 0;padding:10px;border-radius:6px;overflow:visible}
.card>h2:first-child{margin:-10px -10px 8px;padding:5px 10px}
.entry{display:flex;gap:12px;padding:3px 0}
.entry>*{flex:1}
.parties{display:grid;grid-template-columns:1fr 1fr;gap:0 8px}
.parties .card{margin-bottom:0}
`;

export const card = (title: string, body: HtmlValue): Html =>
  html`<section class="card">
    <h2>${title}</h2>
    ${body}
  </section>`;

const factsCard = ({ title, facts }: SheetFacts): HtmlValue => facts.length > 0 && card(title, factList(facts));

/** A phone is too narrow for four columns, so each row becomes a short entry. */
function tableCard({ title, columns, rows }: SheetTable): HtmlValue {
  const entry = ([first, second, ...rest]: string[]): Html =>
    html`<div class="entry">
      <div class="prose">${columns.length > 2 ? html`<b>${first}</b>` : first}</div>
      <div class="prose">${columns.length > 2 ? second : html`<b>${second}</b>`}</div>
      ${rest.map((cell, index) => html`<div class="muted">${cell && `${columns[index + 2]?.label}: ${cell}`}</div>`)}
    </div>`;
  return rows.length > 0 && card(title, rows.map(entry));
}

export function orderTitle({ language, number }: OrderSheet): string {
  const t = translator(language);
  return number ? `${t("dispatch.workOrder")} ${number}` : t("dispatch.draftMark");
}

export const orderHeading = (sheet: OrderSheet): Html =>
  html`<h1>${orderTitle(sheet)}</h1>
    <p><b>${sheet.subject}</b><br /><span class="muted">${sheet.stamp}</span></p>
    <p>
      <span class="tag ${sheet.urgent && "danger"}">${sheet.urgency}</span>
      ${sheet.terms.map((term) => html`<span class="tag">${term}</span> `)}
    </p>`;

export function orderBody(sheet: OrderSheet, photos: Html[]): Html {
  const t = translator(sheet.language);
  return html`${sheet.passages.map(({ title, text }) => card(title, html`<div class="prose">${text}</div>`))}
    <div class="parties">${[sheet.vessel, sheet.equipment, sheet.contact, sheet.shop].map(factsCard)}</div>
    ${[sheet.codes, sheet.parts].map(tableCard)}
    ${sheet.tools.length > 0 && card(t("dispatch.tools"), sheet.tools.join(" · "))}
    ${[sheet.checks, sheet.service].map(tableCard)}
    ${photos.length > 0 && card(t("dispatch.photos"), html`<div class="photos">${photos}</div>`)}`;
}

/** The whole sheet for a print engine. The photos are base64 JPEGs, since iOS loads no files while printing. */
export function printableOrder(sheet: OrderSheet, photos: string[]): string {
  const images = photos.map((photo) => html`<img alt="" src="data:image/jpeg;base64,${photo}" />`);
  return htmlPage({
    language: sheet.language,
    title: orderTitle(sheet),
    style: `${ORDER_STYLE}${PRINT_STYLE}@page{size:${sheet.paper}}`,
    body: html`${orderHeading(sheet)}${orderBody(sheet, images)}`,
  });
}
