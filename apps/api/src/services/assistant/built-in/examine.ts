import { equipmentLabel, type Equipment, type ReplyBlock } from "@ledger/shared";
import { blockText } from "../../search";
import type { Context } from "../context";
import { firstOfEach, leaders, withStanding } from "../manual/lines";
import { clip, type ManualPage } from "../manual/pages";
import { topicFit, topicsOf, type Topic } from "../manual/topics";
import { phraseOf } from "../phrases";
import { checkIdsOf } from "../playbook-facts";
import { matchPlaybook, narrowingOptions, walkPlaybook, type Playbook, type Situation } from "../playbooks";
import type { Lead, Progress } from "../progress";
import { CHOICE } from "./choices";
import { explainCode, type Code, type ExplainedCode } from "./codes";
import { subjectFor } from "./consult";
import { earlierLeads, generalLeads, manualLeads, overdueLeads, warningsOf } from "./leads";
import { playbookOf } from "./walk";

/** How well a fault table's symptom must fit to be followed. */
const LEAST_TOPIC_FIT = 0.2;
/** How much of a symptom running text must hold to be worth quoting. */
const LEAST_PASSAGE_COVERAGE = 0.33;
/** A playbook's title restates a symptom in the words that manuals use, but says less than the crew did. */
const RESTATED = 0.55;
const LEAST_PASSAGE_LENGTH = 45;
const SURE_TOPIC_FIT = 0.75;
const MAX_FAULT_OPTIONS = 4;
const SEARCH_SAY = 0.25;
const MAX_SYMPTOM_LENGTH = 200;
const MAX_ITEM_OPTIONS = 12;

export const situationOf = ({ item }: Context, symptom: string): Situation => ({
  symptom,
  category: item?.category,
  itemName: item ? `${item.name} ${item.model}` : undefined,
});

export const playbookFor = (context: Context, symptom: string): Playbook | null =>
  matchPlaybook(situationOf(context, symptom));

const isFault = ({ isFaultFinding, items, title }: Topic): boolean =>
  isFaultFinding && title !== "" && title.length < MAX_SYMPTOM_LENGTH && items.length > 0;

/** The manual's own treatment of a symptom, best first. */
export function faultTopics(
  context: Context,
  text: string,
  pages: ManualPage[],
  playbook: Playbook | null,
): { topic: Topic; score: number }[] {
  const subject = subjectFor(context, text, pages);
  const restated = playbook && subjectFor(context, playbook.title[context.language], pages);
  const scored = pages
    .flatMap(topicsOf)
    .filter(isFault)
    .map((topic) => {
      // A message on a display is typed as the manual prints it.
      const isQuoted = topic.title.includes(" ") && text.toLowerCase().includes(topic.title.toLowerCase());
      const [said, meant] = [
        isQuoted ? 1 : topicFit(topic, subject),
        restated ? topicFit(topic, restated) * RESTATED : 0,
      ];
      const { hit } = topic.page;
      const searchAgrees = topic.blocks.includes(hit.blocks[0] ?? -1) ? hit.coverage * SEARCH_SAY : 0;
      // A code's row is for those who see that code.
      const share = topic.codes.length && !topic.items.some(({ cause }) => cause) ? 0.6 : 1;
      return {
        topic,
        score: share * withStanding(Math.max(said, meant) + Math.min(said, meant) / 3 + searchAgrees, topic.page),
      };
    })
    .filter(({ score }) => score >= LEAST_TOPIC_FIT);
  return leaders(scored, 0);
}

/** The match of a symptom can be wrong, so an uncertain one comes with the manual's next closest faults to pick from. */
function otherFaults(
  { t }: Context,
  ranked: ReturnType<typeof faultTopics>,
  followed: Topic[],
): ReplyBlock | undefined {
  const [best] = ranked;
  if (!best || best.score >= SURE_TOPIC_FIT) return undefined;
  const { page } = best.topic;
  const others = [...ranked.map(({ topic }) => topic), ...topicsOf(page).filter(isFault)].filter(
    (topic) =>
      topic.page.language === page.language &&
      !topic.codes.length &&
      !followed.some(({ title }) => title === topic.title),
  );
  const options = firstOfEach(others, ({ title }) => title)
    .slice(0, MAX_FAULT_OPTIONS)
    .map(({ title }, index) => ({ id: `${CHOICE.topic}${index}`, label: title }));
  return options.length ? { kind: "question", text: t("assistant.ask.otherFault"), options } : undefined;
}

/** Where running text speaks of the symptom. */
function passages({ t }: Context, pages: ManualPage[], quoted: ManualPage[], hasOtherHelp: boolean): ReplyBlock[] {
  return pages
    .slice(0, quoted.length ? 1 : 2)
    .filter(
      (page) =>
        !quoted.includes(page) &&
        page.hit.coverage >= LEAST_PASSAGE_COVERAGE * (hasOtherHelp ? 1.5 : 1) &&
        page.standing > 0.8,
    )
    .flatMap(({ hit, blocks, source }): ReplyBlock[] => {
      const at = hit.blocks[0] ?? 0;
      const text = blocks
        .slice(at, at + (blocks[at]?.kind === "heading" ? 2 : 1))
        .map(blockText)
        .join(": ");
      // A row of specifications, or a bare label, says nothing about a fault.
      const saysSomething =
        text.length >= LEAST_PASSAGE_LENGTH && !(blocks[at]?.kind === "row" && hit.traits.includes("specifications"));
      return saysSomething
        ? [{ kind: "quote", label: t("assistant.label.related"), text: clip(text.replaceAll(" | ", " · ")), source }]
        : [];
    });
}

function sayCode({ t }: Context, { code, meaning, source, topics }: ExplainedCode): ReplyBlock[] {
  if (!meaning || !source) return [{ kind: "notice", text: t("assistant.notice.unknownCode", { code }) }];
  const warnings = topics.flatMap((topic) =>
    warningsOf(topic).map((text): ReplyBlock => ({ kind: "quote", label: "", text, source: topic.page.source })),
  );
  return [
    { kind: "quote", label: t("assistant.label.code", { code }), text: meaning, source },
    ...warnings.slice(0, 1),
  ];
}

export function whichItem({ t, items }: Context, candidates: Equipment[], codes: Code[]): ReplyBlock {
  const options = (candidates.length ? candidates : items)
    .slice(0, MAX_ITEM_OPTIONS)
    .map((item) => ({ id: `${CHOICE.item}${item.id}`, label: equipmentLabel(item) }));
  return {
    kind: "question",
    text: codes.length
      ? t("assistant.ask.itemOfCode", { code: codes.map(({ typed }) => typed).join(", ") })
      : t("assistant.ask.item"),
    options,
  };
}

export function whichFault(context: Context, symptom: string): ReplyBlock {
  const options = narrowingOptions(situationOf(context, symptom)).map(({ playbookId, key }) => ({
    id: `${CHOICE.playbook}${playbookId}`,
    label: phraseOf(key, context.language).text,
  }));
  return { kind: "question", text: context.t(options.length ? "assistant.ask.fault" : "assistant.ask.more"), options };
}

export interface Fault {
  text: string;
  codes: Code[];
  /** The item whose codes they are; without one they stay unexplained. */
  item: Equipment | undefined;
  pages: ManualPage[];
}

export interface Examination {
  blocks: ReplyBlock[];
  hasUnknownCode: boolean;
  question: ReplyBlock | undefined;
}

/** Takes in what the crew says of the fault: explains its codes, and lines up what to check, likeliest first. */
export function examine(context: Context, progress: Progress, { text, codes, item, pages }: Fault): Examination {
  const explained = codes.map((code): ExplainedCode =>
    item ? explainCode(context, item, code, pages) : { code: code.typed, meaning: null, source: null, topics: [] },
  );
  progress.codes = firstOfEach(
    [...explained.map(({ topics, ...code }) => code), ...progress.codes],
    ({ code }) => code,
  );
  progress.symptom = clip(progress.symptom && progress.symptom !== text ? `${progress.symptom}\n${text}` : text, 2000);
  const meanings = explained.flatMap(({ meaning }) => meaning ?? []).join(". ");
  const playbook = playbookFor(context, meanings) ?? playbookFor(context, text);
  progress.playbookId ??= (playbook ?? playbookFor(context, progress.symptom))?.id ?? null;

  const ofCodes = explained.flatMap(({ topics, meaning }) =>
    topics.flatMap((topic) => manualLeads(context, topic, meaning ?? "")),
  );
  // With a code that nothing explains, the words around it ("error", "flashing") would match other codes' rows.
  const describesSymptom = !codes.length || (playbook !== null && !ofCodes.length);
  const ranked = describesSymptom ? faultTopics(context, `${text} ${meanings}`, pages, playbook) : [];
  const [topic, ...alike] = leaders(ranked, 0.9).map((scored) => scored.topic);
  const followed = topic
    ? [
        topic,
        ...alike
          .filter(({ page, title }) => page.language === topic.page.language && title !== topic.title)
          .slice(0, 1),
      ]
    : [];
  const fromManual = [...ofCodes, ...followed.flatMap((one) => manualLeads(context, one))];

  const followedPlaybook = playbookOf(progress);
  const checkKeys = followedPlaybook ? checkIdsOf(followedPlaybook).map((id) => `check.${id}`) : [];
  const about = [
    ...fromManual.map((lead) => lead.text.text),
    ...checkKeys.map((key) => phraseOf(key, context.language).text),
  ];
  const suspects = [...earlierLeads(context, progress), ...overdueLeads(context, about)];
  const specific = [...suspects, ...fromManual, ...progress.leads.filter(({ kind }) => kind !== "general")];
  const isAtALoss = !progress.playbookId && !specific.some(({ source }) => source.kind === "manual");
  // A playbook may open with a single question; a look over the machine is worth making meanwhile.
  const opensThinly = !specific.length && followedPlaybook && walkPlaybook(followedPlaybook, {}).steps.length === 1;
  const general = generalLeads(context).filter(({ id }) => isAtALoss || (opensThinly && id === "general.damage"));
  progress.leads = firstOfEach<Lead>([...specific, ...general], ({ id }) => id);

  const blocks: ReplyBlock[] = [
    ...(item ? explained.flatMap((code) => sayCode(context, code)) : []),
    ...followed.map(({ title, page }): ReplyBlock => ({
      kind: "quote",
      label: context.t("assistant.label.symptom"),
      text: clip(title),
      source: page.source,
    })),
    ...(codes.some(({ normal }) => normal) || meanings
      ? []
      : passages(
          context,
          pages,
          followed.map(({ page }) => page),
          followed.length > 0 || !!playbook,
        )),
  ];
  return {
    blocks,
    hasUnknownCode: codes.some(({ normal }) => normal) && !meanings,
    question: otherFaults(context, ranked, followed),
  };
}
