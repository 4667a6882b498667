import { html, INK, orderTitle, shortened, translator, type OrderSheet, type SheetFacts } from "@ledger/shared";
import type { Mail } from "../../lib/mailer";

type Words = Pick<Mail, "subject" | "text" | "html">;
type Section = { title: string; text: string };

const SUBJECT_LENGTH = 160;

const factsSection = ({ title, facts }: SheetFacts): Section => ({
  title,
  text: facts.map(([label, value]) => `${label}: ${value}`).join("\n"),
});

/** Styles are inline, since mail programs drop a style sheet. */
function compose(sheet: OrderSheet, marks: string[], lead: string[], link: string | null, sections: Section[]): Words {
  const t = translator(sheet.language);
  const shown = sections.filter(({ text }) => text);
  const lines = (text: string) => text.split("\n").map((line, index) => [index > 0 && html`<br />`, line]);
  const button = `display:inline-block;padding:12px 20px;border-radius:10px;background:${INK.primary};color:${INK.paper};font-weight:700;text-decoration:none`;
  return {
    subject: shortened([...marks, orderTitle(sheet), sheet.subject].join(" · "), SUBJECT_LENGTH),
    text: [
      `${orderTitle(sheet)}\n${sheet.subject}\n${sheet.stamp}`,
      ...lead,
      ...(link ? [`${t("dispatch.onlineAt")}\n${link}`] : []),
      ...shown.map(({ title, text }) => `${title}\n${text}`),
    ].join("\n\n"),
    html: html`<div lang="${sheet.language}" style="max-width:600px;font:15px/1.45 Arial,sans-serif;color:${INK.text}">
      <h1 style="margin:0;font-size:22px;color:${INK.primary}">${orderTitle(sheet)}</h1>
      <p style="margin:4px 0"><b>${sheet.subject}</b><br /><span style="color:${INK.muted}">${sheet.stamp}</span></p>
      ${lead.map((line) => html`<p>${line}</p>`)}
      ${link && html`<p><a href="${link}" style="${button}">${t("dispatch.mail.open")}</a></p>`}
      ${shown.map(
        ({ title, text }) =>
          html`<p style="margin:0;padding:10px 0;border-top:1px solid ${INK.line}">
            <b style="color:${INK.primary}">${title}</b><br />${lines(text)}
          </p>`,
      )}
    </div>`.markup,
  };
}

export function orderMailWords(sheet: OrderSheet, revision: number, sender: string, link: string | null): Words {
  const t = translator(sheet.language);
  const revised = revision > 1;
  const marks = [...(sheet.urgent ? [sheet.urgency] : []), ...(revised ? [t("dispatch.revision", { revision })] : [])];
  const lead = [
    t("dispatch.mail.lead", { sender }) + (revised ? ` ${t("dispatch.mail.replaces")}` : ""),
    [sheet.urgency, ...sheet.terms].join(" · "),
  ];
  const parts = sheet.parts.rows.map(([partNo, desc, qty]) => `${qty} × ${desc} (${partNo})`);
  return compose(sheet, marks, lead, link, [
    ...sheet.passages,
    ...[sheet.vessel, sheet.equipment].map(factsSection),
    { title: sheet.parts.title, text: parts.join("\n") },
    factsSection(sheet.contact),
  ]);
}

export function cancellationWords(sheet: OrderSheet, sender: string): Words {
  const t = translator(sheet.language);
  const lead = [t("dispatch.mail.cancelled", { sender })];
  return compose(sheet, [t("dispatch.status.cancelled")], lead, null, [factsSection(sheet.contact)]);
}
