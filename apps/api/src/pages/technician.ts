import {
  DUE_TONES,
  dueReason,
  equipmentFacts,
  equipmentLabel,
  factList,
  html,
  INK,
  taskFacts,
  technicianItems,
  translator,
  vesselFacts,
  type FactFormats,
  type Html,
  type Language,
  type TechnicianItem,
  type TechnicianView,
  type Translate,
} from "@ledger/shared";
import compression from "compression";
import { Router, type ErrorRequestHandler } from "express";
import { ApiError } from "../lib/api-error";
import { visitorOf } from "../middlewares/visitor";
import { technicianView } from "../services/ledger/technician.service";
import { keepLinkPrivate, sendNoAccountPage } from "./no-account";

const STYLE = `
dl{grid-template-columns:repeat(2,minmax(0,1fr))}
dt{hyphens:auto}
details{border-top:1px solid ${INK.line}}
h2+details{border:0;margin-top:-12px}
details:last-child{margin-bottom:-16px}
details[open]{padding-bottom:16px}
summary{min-height:48px;padding:12px 0;cursor:pointer}
summary .muted{display:block}
h3{margin:20px 0 8px;color:${INK.primary}}
.task{margin:8px 0;padding:12px;border:1px solid ${INK.line};border-radius:14px}
.task p{margin:0 0 8px}
.file{display:block;min-height:48px;padding:12px 0}
`;

function formatsOf(language: Language): FactFormats {
  const days = new Intl.DateTimeFormat(language, { dateStyle: "medium", timeZone: "UTC" });
  const day = (moment: string): string => days.format(new Date(moment));
  return { date: day, day, number: new Intl.NumberFormat(language, { maximumFractionDigits: 4 }).format };
}

const fileLinks = (documents: TechnicianView["documents"], t: Translate): Html[] =>
  documents.map(
    ({ url, title, kind }) =>
      html`<a class="file" href="${url}">${title} <span class="tag">${t(`technician.kinds.${kind}`)}</span></a>`,
  );

const part = (title: string, rows: unknown[], body: Html | Html[]): Html | false =>
  rows.length > 0 &&
  html`<h3>${title}</h3>
    ${body}`;

function itemDetails(item: TechnicianItem, t: Translate, formats: FactFormats): Html {
  const tasks = item.tasks.map(
    (task) =>
      html`<div class="task">
        <p>
          <b>${task.title}</b> <span class="tag ${DUE_TONES[task.status]}">${t(`ledger.status.${task.status}`)}</span>
          <span class="muted">${dueReason(task, t, formats.number)}</span>
        </p>
        ${factList(taskFacts(task, t, formats))}
      </div>`,
  );
  return html`<details>
    <summary>
      <b>${equipmentLabel(item)}</b
      ><span class="muted">${[item.compartment, item.serial].filter(Boolean).join(" · ")}</span>
    </summary>
    ${factList(equipmentFacts(item, t, formats))} ${part(t("technician.tasks"), tasks, tasks)}
    ${part(t("technician.faultCodes"), item.faultCodes, factList(item.faultCodes.map(({ code, meaning }) => [code, meaning])))}
    ${part(t("technician.documents"), item.documents, fileLinks(item.documents, t))}
  </details>`;
}

function technicianBody(view: TechnicianView, t: Translate, formats: FactFormats): Html {
  const items = technicianItems(view);
  const facts = vesselFacts(view.vessel, t, formats);
  const systems = [...new Set(items.map(({ category }) => category))].map(
    (system) =>
      html`<section class="card">
        <h2>${t(`equipment.categories.${system}`)}</h2>
        ${items.filter(({ category }) => category === system).map((item) => itemDetails(item, t, formats))}
      </section>`,
  );
  return html`<p class="muted">${t("technician.title")} · ${t("technician.readOnly")}</p>
    <h1>${view.vessel.name}</h1>
    ${facts.length > 0 && html`<section class="card">${factList(facts)}</section>`}
    ${items.length ? systems : html`<p class="notice">${t("technician.noEquipment")}</p>`}
    ${
      view.documents.length > 0 &&
      html`<section class="card">
        <h2>${t("technician.documents")}</h2>
        ${fileLinks(view.documents, t)}
      </section>`
    }`;
}

/** The page behind a QR code. A request for JSON, and a document's file, go on to the API's routes. */
export function technicianPageRouter(): Router {
  const router = Router();
  const compress = compression();
  router.use("/t", (_request, response, next) => {
    keepLinkPrivate(response);
    next();
  });
  router.get("/t/:token", async (request, response, next) => {
    if (request.accepts("html", "json") === "json") return compress(request, response, next);
    const { language } = visitorOf(request);
    const t = translator(language);
    const view = await technicianView(request.params.token);
    const body = technicianBody(view, t, formatsOf(language));
    sendNoAccountPage({ request, response }, { title: view.vessel.name, style: STYLE, body });
  });
  return router;
}

/** A browser that follows a dead code, to the page or to one of its files, gets a page that says so. */
export const showExpiredPage: ErrorRequestHandler = (error, request, response, next) => {
  if (!(error instanceof ApiError && error.status === 410) || request.accepts("html", "json") === "json")
    return next(error);
  const title = translator(visitorOf(request).language)("technician.expired");
  sendNoAccountPage(
    { request, response },
    { status: 410, title, body: html`<section class="card"><h1>${title}</h1></section>` },
  );
};
