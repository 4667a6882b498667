import { dueReason, sameFaultCode } from "@ledger/shared";
import { sha256 } from "../../../lib/tokens";
import { dateOf, type Context } from "../context";
import { clip, sentencesOf } from "../manual/pages";
import { likeness } from "../manual/subject";
import type { Topic } from "../manual/topics";
import { GENERAL_CHECKS, phraseOf } from "../phrases";
import { matchPlaybook } from "../playbooks";
import type { Lead, Progress } from "../progress";

const MAX_LEADS_OF_A_TOPIC = 10;
const MAX_OVERDUE = 2;
const ALIKE = 0.5;

const FOR_SPECIALIST =
  /\b(?:contact|consult|call|see|return|refer|contact[ae]r?|contatt\w+|rivolg\w+|appele[rz]|wenden|kontakt\w*)\b.{0,60}?(?:deal|distribut|servi[czç]|supplier|factory|technic|t[eé]cnic|support|retail|conces|revend|rivend|händler|kundendienst|assist|\d{3})|\bbypass|\bjumper|überbrück|ponticell|puente/i;
const WARNING =
  /^(?:do not|don't|never|note|nb|caution|warning|should not|n[e'’] ?\w+ (?:pas|jamais)|non |no |nie(?:mals)? |não |\(?\*)/i;

const DESCRIPTION =
  /^(?:the|it|this|these|there|indicates|happens|occurs|generally|usually|der|das|dies\w*|el|la|le|les|il|est[ea]|quest[oa]|ce\w*|o|a)\s/i;
const INSTRUCTION =
  /^\W*(?:check|inspect|verify|make sure|ensure|comprueb|compruebe|controlla|verifi|v[ée]rifie|prüfen)/i;

export const leadId = (kind: string, words: string): string => `${kind}.${sha256(words.toLowerCase()).slice(0, 12)}`;

/** A topic's rows as checks. A row with a cause is one check; a remedy alone is one check a sentence. */
export function manualLeads({ t }: Context, { title, items, page: { source } }: Topic, meaning = title): Lead[] {
  const leads = items.flatMap(({ cause, remedy }): Lead[] => {
    if (cause && !INSTRUCTION.test(cause)) {
      const forSpecialist = FOR_SPECIALIST.test(remedy);
      const text = clip(remedy && !forSpecialist ? `${cause} → ${remedy}` : cause);
      return [
        {
          id: leadId("manual", cause),
          kind: "cause",
          text: { text },
          cause: { text: clip(cause) },
          remedy: clip(remedy),
          forSpecialist,
          source,
        },
      ];
    }
    return (cause ? [cause.replace(/^\W+/, "")] : sentencesOf(remedy))
      .filter((action) => !WARNING.test(action) && !DESCRIPTION.test(action) && !meaning.includes(action))
      .map((action) => {
        const forSpecialist = FOR_SPECIALIST.test(action);
        const fault = forSpecialist
          ? clip(meaning)
          : t("assistant.lead.foundBy", { fault: clip(meaning), check: clip(action) });
        return {
          id: leadId("manual", action),
          kind: "action",
          text: { text: clip(action) },
          cause: { text: fault },
          remedy: clip(forSpecialist ? action : cause && remedy),
          forSpecialist,
          source,
        };
      });
  });
  return leads.slice(0, MAX_LEADS_OF_A_TOPIC);
}

/** What a manual says not to do, which is no check but must not be lost. */
export const warningsOf = ({ items }: Topic): string[] =>
  items
    .flatMap(({ cause, remedy }) => (cause ? [] : sentencesOf(remedy)))
    .filter((action) => /^(?:do not|don't|never)\b/i.test(action));

/** The last repair of a fault like this one. */
export function earlierLeads(
  { earlier, item, language, t }: Context,
  { symptom, codes, playbookId }: Progress,
): Lead[] {
  const like = earlier.find(
    (before) =>
      codes.some(({ code }) => sameFaultCode(code, before.faultCode ?? "")) ||
      (playbookId
        ? matchPlaybook({ symptom: before.symptom, category: item?.category })?.id === playbookId
        : likeness(before.symptom, symptom, language) > ALIKE),
  );
  if (!like?.resolvedAt) return [];
  const resolution = clip(like.resolution);
  const text = t("assistant.lead.earlier", { date: dateOf(like.resolvedAt), resolution });
  const cause = t("assistant.lead.earlierCause", { resolution });
  return [
    {
      id: `earlier.${like.id}`,
      kind: "earlier",
      text: { text },
      cause: { text: cause },
      remedy: "",
      forSpecialist: false,
      source: { kind: "ledger" },
    },
  ];
}

/** Overdue tasks that touch on what is about to be checked; with nothing to go by, any that are overdue. */
export function overdueLeads({ tasks, item, language, t }: Context, about: string[]): Lead[] {
  const number = (value: number): string => value.toLocaleString(language);
  return tasks
    .filter(
      ({ due, title }) =>
        due.status === "due" && (about.length ? about.some((text) => likeness(title, text, language) >= ALIKE) : item),
    )
    .slice(0, MAX_OVERDUE)
    .map(({ id, title, due }) => ({
      id: `task.${id}`,
      kind: "task",
      text: { text: t("assistant.lead.overdue", { title, reason: dueReason(due, t, number) }) },
      cause: { text: t("assistant.lead.overdueCause", { title }) },
      remedy: "",
      forSpecialist: false,
      source: { kind: "task", taskId: id, title },
    }));
}

export const generalLeads = ({ language }: Context): Lead[] =>
  GENERAL_CHECKS.map((id) => ({
    id: `general.${id}`,
    kind: "general",
    text: phraseOf(`general.${id}.check`, language),
    cause: phraseOf(`general.${id}.cause`, language),
    remedy: "",
    forSpecialist: false,
    source: { kind: "playbook" },
  }));
