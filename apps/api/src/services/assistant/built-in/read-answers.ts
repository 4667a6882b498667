import type { AnsweredStep, Language, StepAnswer } from "@ledger/shared";

const ANY_LANGUAGE: [StepAnswer | "fine" | "all", string][] = [
  [
    "unknown",
    `(?:i )?(?:can ?not|can t|cant|couldn t|don t|dont|do not) (?:tell|say|know|check|see|reach)|not sure|no idea|unsure|unknown|dunno|skip
    |no (?:lo )?(?:se|puedo|estoy segur.)|ni idea|non (?:lo )?(?:so|saprei|riesco|posso|sono sicur.)|boh
    |(?:je )?(?:ne )?(?:sais|peux) pas|aucune idee|pas sure?|impossible a dire
    |(?:ich )?weiss (?:ich |es )?nicht|keine ahnung|kann ich nicht|unklar|nicht sicher|nao (?:sei|consigo|tenho a certeza)`,
  ],
  [
    "fine",
    `(?:all |everything |(?:it |that |they )?(?:is |s |are |looks? |seems? ))*(?:ok|okay|fine|good|normal)|no problems?|nothing (?:wrong|found|there)
    |(?:todo |esta )*(?:bien|correcto)|(?:tutto )?(?:bene|a posto)|(?:tout (?:est|va) |c est )(?:bon|bien|ok)|ras
    |(?:alles |ist )*(?:gut|in ordnung|ok)|(?:tudo |esta )+(?:bem|ok)|(?:todo|tutto) ok`,
  ],
  ["yes", "yes|yeah|yep|yup|it is|it does|oui|ouais|ja|jawohl|sim"],
  ["no", "no|nope|none|neither|it is not|it isn t|it doesn t|non|nein|nee|nao|ninguno|nessuno|aucun"],
  ["all", "all|both|tod[oa]s|ambos|tutt[ie]|entrambi|tou(?:te)?s|alle[ns]?|beide"],
];

type Verdict = (typeof ANY_LANGUAGE)[number][0];

const PATTERNS = ANY_LANGUAGE.map(
  ([verdict, words]) => [verdict, new RegExp(`^(?:${words.replace(/\s*\n\s*/g, "")})\\b`)] as const,
);
/** With more words after it, or in French, it is "if" or "itself". */
const SI = /^si(?: a)?(?: tod[oa]s?| tutt[oie])?$/;
/** These also open a sentence that answers nothing ("no water comes out"), so they must stand alone. */
const ALSO_DENIES = /^(?:no|non|nao|none|it is|it does|aucun)\b/;
const TO_ALL =
  /\b(?:all|both|none|neither|tod[oa]s?|ambos|ninguno|tutt[oie]|entrambi|nessuno|tou(?:t|te?s|s)|alle[ns]?|beide[ns]?|tudo|everything)\b/;
const STEP_NUMBER = /(?<![\d.,]\d?|\p{L})([1-9])(?!\d|[.,]\d)/gu;
const NUMBER_LEAD = /^(?:step|paso|passo|etape|schritt|and|y|e|et|und|to|a|is|are|ist|sind)\b ?/;

const plain = (text: string): string =>
  text
    .normalize("NFD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replaceAll("ß", "ss")
    .replace(/[^a-z0-9,.;:!?\n]+/g, " ");

function verdictOf(clause: string, language: Language): Verdict | null {
  const words = clause.trim();
  if (language !== "fr" && SI.test(words)) return "yes";
  for (const [verdict, pattern] of PATTERNS) {
    const said = pattern.exec(words)?.[0];
    if (!said) continue;
    const rest = words.slice(said.length).trim();
    if (verdict === "all") return verdictOf(rest.replace(/^(?:three|of them|are)\b/, ""), language);
    return verdict === "unknown" || !rest || !ALSO_DENIES.test(said) || TO_ALL.test(rest) ? verdict : null;
  }
  return null;
}

export interface AskedStep {
  id: string;
  /** The answer that finds a fault. */
  faultOn: "yes" | "no" | null;
  isOpen: boolean;
}

function toAnswer(step: AskedStep | undefined, verdict: Verdict | null): AnsweredStep[] {
  if (!step || !verdict || verdict === "all") return [];
  if (verdict !== "fine") return [{ stepId: step.id, answer: verdict }];
  return step.faultOn ? [{ stepId: step.id, answer: step.faultOn === "yes" ? "no" : "yes" }] : [];
}

/** "1 no, 2 and 3 yes": each number takes the verdict that follows it. */
function byNumber(text: string, steps: AskedStep[], language: Language): AnsweredStep[] {
  const pieces = text.split(STEP_NUMBER);
  const answers: AnsweredStep[] = [];
  let waiting: number[] = [];
  for (let at = 1; at < pieces.length; at += 2) {
    waiting.push(Number(pieces[at]));
    const after = (pieces[at + 1] ?? "").replace(/^[\s,.:;]+/, "").replace(NUMBER_LEAD, "");
    if (!after.trim()) continue;
    if (/^[^,.;\n]*\?/.test(after)) continue;
    const clause = after.split(/[,.;:!?\n]| (?:and|y|e|et|und|step|paso|passo|etape|schritt) /)[0] ?? "";
    answers.push(...waiting.flatMap((number) => toAnswer(steps[number - 1], verdictOf(clause, language))));
    waiting = [];
  }
  return answers;
}

/** The yes, no and can't tell in a typed message. `steps` are those last shown, in order. */
export function readAnswers(typed: string, steps: AskedStep[], language: Language): AnsweredStep[] {
  const text = plain(typed);
  const numbered = byNumber(text, steps, language);
  if (numbered.length) return numbered;
  const open = steps.filter(({ isOpen }) => isOpen);
  const clauses = text.split(/[,.;:!\n]| (?:and|y|e|et|und) /).filter((clause) => clause.trim());
  const verdicts = clauses.map((clause) => (clause.includes("?") ? null : verdictOf(clause, language)));
  const [first = null] = verdicts;
  if (TO_ALL.test(clauses[0] ?? "")) return open.flatMap((step) => toAnswer(step, first));
  const leading = verdicts.includes(null) ? verdicts.slice(0, verdicts.indexOf(null)) : verdicts;
  // "Yes, it's fine" is one answer, not two.
  const inOrder = leading.filter((verdict, index) => !index || verdict !== "fine" || first === "fine");
  return inOrder.flatMap((verdict, index) => toAnswer(open[index], verdict));
}
