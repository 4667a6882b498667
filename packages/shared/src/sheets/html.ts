import type { Language } from "../locales";

/** Markup that is known to be safe. Only `html` makes one. */
class Html {
  constructor(readonly markup: string) {}
}
export type { Html };

/** `false`, `null` and `undefined` leave nothing, so that `cond && html` works. */
export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (typeof value === "object" && value) return value.map(toMarkup).join("");
  if (value === false || value === null || value === undefined) return "";
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes every value, so that it stays text between tags and inside a quoted attribute. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((string, index) => string.replace(/\s*\n\s*/g, "\n") + toMarkup(values[index])).join(""));
}

export const INK = {
  text: "#1B2638",
  muted: "#526077",
  primary: "#12335F",
  accent: "#C9A227",
  page: "#F8FAFD",
  paper: "#FFFFFF",
  tint: "#EEF3FA",
  line: "#D8E1EE",
  outline: "#7D8CA3",
  good: "#14603A",
  warning: "#6F5000",
  danger: "#A81E1E",
} as const;

const BASE_STYLE = `
*{box-sizing:border-box}
body{margin:0;background:${INK.page};color:${INK.text};font:16px/1.45 system-ui,-apple-system,"Segoe UI",Roboto,sans-serif;overflow-wrap:anywhere;-webkit-text-size-adjust:100%}
main{max-width:720px;margin:0 auto;padding:20px}
h1{margin:0;font-size:24px;line-height:1.25}
h2,h3{margin:0;font-size:16px}
p{margin:8px 0}
a{color:${INK.primary}}
.muted{color:${INK.muted};font-size:14px}
.prose{white-space:pre-wrap}
.card{margin:16px 0;padding:16px;background:${INK.paper};border:1px solid ${INK.line};border-radius:20px;overflow:hidden}
.card>h2:first-child{margin:-16px -16px 12px;padding:12px 16px;background:${INK.tint};border-bottom:1px solid ${INK.line}}
.tag{display:inline-block;margin:2px 0;padding:2px 8px;border:1px solid ${INK.line};border-radius:10px;background:#F0F3F8;font-size:13px;font-weight:700}
.notice{margin:16px 0;padding:12px;border:1px solid #BBD0EE;border-radius:14px;background:#E6EFFB;color:${INK.primary}}
.good{color:${INK.good};background:#E6F6EC;border-color:#B1DFC3}
.warning{color:${INK.warning};background:#FFF6DA;border-color:#E8D089}
.danger{color:${INK.danger};background:#FDEEEE;border-color:#F0BDBD}
dl{display:grid;grid-template-columns:minmax(min-content,1fr) minmax(0,2fr);gap:6px 12px;margin:0}
dt{color:${INK.muted};font-size:14px;overflow-wrap:normal}
dd{margin:0}
table{width:100%;border-collapse:collapse}
th{color:${INK.muted};font-size:13px;text-align:left}
th,td{padding:6px 8px 6px 0;vertical-align:top;border-bottom:1px solid ${INK.line}}
.button{display:block;width:100%;min-height:48px;margin:12px 0 0;padding:12px 16px;border:1px solid ${INK.primary};border-radius:14px;background:${INK.primary};color:${INK.paper};font:inherit;font-weight:700;text-align:center;text-decoration:none;cursor:pointer}
.button.secondary{background:${INK.paper};color:${INK.primary}}
.button:active{opacity:.8}
@media print{body{background:none}main{max-width:none;padding:0}}
`;

export interface PageParts {
  language: Language;
  title: string;
  /** More CSS, after the base style. Never a user's text. */
  style?: string;
  body: Html;
}

/** A whole page that needs no script, font or other request. */
export function htmlPage({ language, title, style = "", body }: PageParts): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        ${new Html(`<style>${BASE_STYLE}${style}</style>`)}
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`.markup;
}

/** Labelled values, leaving out the empty ones. */
export function factList(facts: readonly (readonly [label: string, value: HtmlValue])[]): Html {
  const given = facts.filter(([, value]) => toMarkup(value) !== "");
  return html`<dl>
    ${given.map(
      ([label, value]) =>
        html`<dt>${label}</dt>
          <dd class="prose">${value}</dd>`,
    )}
  </dl>`;
}
