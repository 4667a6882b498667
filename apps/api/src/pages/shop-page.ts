import {
  card,
  html,
  INK,
  MAX_PROSE_LENGTH,
  MAX_UPLOAD_MEGABYTES,
  ORDER_STYLE,
  orderBody,
  orderHeading,
  orderTitle,
  shopActionsAt,
  translator,
  type Html,
  type HtmlValue,
  type Language,
  type PageParts,
  type ShopAction,
  type ShopReport,
  type Translate,
} from "@ledger/shared";
import type { ShopLink } from "../services/dispatch/shop-link.service";

export interface RefusedForm {
  message: string;
  typed: Record<string, unknown>;
}

const FORM_STYLE = `
label{display:block;margin-top:12px;font-size:14px;font-weight:700}
input,textarea{display:block;width:100%;min-height:48px;margin-top:4px;padding:11px;border:1px solid ${INK.outline};border-radius:14px;background:${INK.paper};color:inherit;font:400 16px/1.4 system-ui,sans-serif}
.pair{display:grid;grid-template-columns:3fr 2fr;gap:8px}
summary{list-style:none}
summary::-webkit-details-marker{display:none}
details[open]>summary{background:${INK.tint};border-color:${INK.line}}
main>.notice:first-child{margin-top:0}
`;

export function deadLinkPage(language: Language): PageParts {
  const t = translator(language);
  const title = t("dispatch.workOrder");
  return { language, title, body: card(title, html`<p>${t("dispatch.link.dead")}</p>`) };
}

function presentState({ row }: ShopLink, t: Translate): Html {
  const state = row.status === "draft" || row.status === "issued" ? "sent" : row.status;
  const tone = { sent: "", in_progress: "", completed: "good", cancelled: "danger" }[state];
  const report = row.shopReport as ShopReport | null;
  const received = [
    report?.cost && `${report.cost} ${report.currency}`,
    report?.invoiceId && t("dispatch.link.invoiceReceived"),
  ];
  return html`<div class="notice ${tone}" role="status">
    <b>${t(`dispatch.link.state.${state}`)}</b>
    ${row.revising && html`<div>${t("dispatch.link.revising")}</div>`}
    ${[report?.note, ...received].map((line) => line && html`<div class="prose">${line}</div>`)}
  </div>`;
}

function reportForm(action: ShopAction, t: Translate, refused: RefusedForm | undefined): Html {
  const again = refused?.typed.action === action;
  const typed = (name: string): string => (again && typeof refused.typed[name] === "string" ? refused.typed[name] : "");
  const billing = html`<div class="pair">
      <label>${t("dispatch.link.cost")}<input name="cost" inputmode="decimal" value="${typed("cost")}" /></label>
      <label>
        ${t("dispatch.link.currency")}
        <input
          name="currency"
          maxlength="3"
          placeholder="EUR"
          autocapitalize="characters"
          value="${typed("currency")}"
        />
      </label>
    </div>
    <label>
      ${t("dispatch.link.invoice", { limit: MAX_UPLOAD_MEGABYTES })}
      <input type="file" name="file" accept="application/pdf,image/jpeg,image/png,image/heic" />
    </label>`;
  return html`<details ${again && "open"}>
    <summary class="button secondary">${t(`dispatch.link.${action}`)}</summary>
    <form method="post" enctype="multipart/form-data">
      <input type="hidden" name="action" value="${action}" />
      <label>
        ${t(`dispatch.link.note.${action}`)}
        <textarea name="note" rows="3" maxlength="${MAX_PROSE_LENGTH / 4}">${typed("note")}</textarea>
      </label>
      ${action === "finished" && billing}
      <button class="button">${t(`dispatch.link.submit.${action}`)}</button>
    </form>
  </details>`;
}

/** It is in the order's language, and its addresses are relative to its own. */
export function shopPage(link: ShopLink, token: string, refused?: RefusedForm): PageParts {
  const { row, sheet } = link;
  const t = translator(sheet.language);
  const photos = sheet.photoKeys.map(
    (key, index) =>
      html`<a href="${token}/photos/${key}">
        <img
          loading="lazy"
          alt="${t("dispatch.link.photo", { number: index + 1 })}"
          src="${token}/photos/${key}?size=small"
        />
      </a>`,
  );
  const forms = shopActionsAt(row.status).map((action) => reportForm(action, t, refused));
  const refusal: HtmlValue = refused && html`<div class="notice danger" role="alert">${refused.message}</div>`;
  return {
    language: sheet.language,
    title: orderTitle(sheet),
    style: ORDER_STYLE + FORM_STYLE,
    body: html`${presentState(link, t)}${refusal}${orderHeading(sheet)}
      <a class="button" href="${token}/pdf">${t("dispatch.link.pdf")}</a>
      ${forms}${orderBody(sheet, photos)}`,
  };
}
