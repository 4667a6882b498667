export { readFindings } from "./findings";
export { sayPhrase } from "./phrases";
export { requireSession } from "./session.service";
