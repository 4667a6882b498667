export { readFindings, sayPhrase } from "./findings";
export { requireSession } from "./session.service";
