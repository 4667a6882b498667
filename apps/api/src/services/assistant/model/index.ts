import { mentionsFaultCode, type ReplyBlock, type Source } from "@ledger/shared";
import { settings } from "../../../config/settings";
import { db, type Rows } from "../../../lib/database";
import { log } from "../../../lib/log";
import { modelLines, type ModelMessage } from "../../../lib/model-client";
import { loadPhotos } from "../../vault";
import type { Understanding } from "../built-in";
import { fromLead } from "../built-in/conclusions";
import { pagesFor } from "../built-in/consult";
import { leadId } from "../built-in/leads";
import { showConclusion, showStep } from "../built-in/walk";
import type { Context } from "../context";
import { clip } from "../manual/pages";
import { answerTo, type Lead, type Progress } from "../progress";
import { blockText } from "../reply-text";
import { figureGuard } from "./guard";
import { buildPrompt, PHOTO_TOKENS, REPLY_TOKENS, type Prompt } from "./prompt";

const MESSAGES_REMEMBERED = 12;
const MAX_PHOTOS = 2;
const PHOTO_EDGE = 768;
const MAX_BLOCKS = 8;
const MARK = /\s*\[(?:M\d+|L|ON|OFF)\]/g;

async function prepare(
  context: Context,
  progress: Progress,
  understanding: Understanding,
  message: Rows.ChatMessage,
): Promise<{ prompt: Prompt; messages: ModelMessage[] }> {
  const { MODEL_CONTEXT_TOKENS, MODEL_PHOTOS } = settings();
  const rows = await db().chatMessage.findMany({
    where: { sessionId: message.sessionId, position: { lte: message.position } },
    orderBy: { position: "desc" },
    take: MESSAGES_REMEMBERED,
    select: { role: true, text: true, photoKeys: true },
  });
  const roomForPhotos = Math.min(MAX_PHOTOS, Math.floor(MODEL_CONTEXT_TOKENS / 4 / PHOTO_TOKENS));
  const keys = MODEL_PHOTOS ? rows.flatMap(({ photoKeys }) => photoKeys).slice(0, roomForPhotos) : [];
  const photos = await loadPhotos(message.vesselId, keys, PHOTO_EDGE);
  const pages = understanding.pages.length
    ? understanding.pages
    : await pagesFor(context, progress.symptom, context.session.faultCode ?? undefined);
  const alreadyShown = understanding.blocks.map((block) => blockText(block, context.t));
  const prompt = buildPrompt(
    context,
    progress,
    { pages, chat: rows, alreadyShown },
    MODEL_CONTEXT_TOKENS - REPLY_TOKENS - photos.length * PHOTO_TOKENS,
  );
  const images = photos.map(({ bytes }) => ({
    type: "image_url" as const,
    image_url: { url: `data:image/jpeg;base64,${bytes.toString("base64")}` },
  }));
  const content = images.length ? [{ type: "text" as const, text: prompt.record }, ...images] : prompt.record;
  return {
    prompt,
    messages: [
      { role: "system", content: prompt.system },
      { role: "user", content },
    ],
  };
}

/** The model's line as blocks. Its checks and its cause join the diagnosis like any other. */
async function adopt(
  context: Context,
  progress: Progress,
  line: string,
  text: string,
  source: Source,
  shownBefore: string[],
): Promise<ReplyBlock[]> {
  const lead: Lead = {
    id: leadId("model", text),
    kind: "model",
    text: { text },
    cause: { text },
    remedy: "",
    forSpecialist: false,
    source,
  };
  if (/^CAUSE:/.test(line)) {
    const stated = progress.conclusion?.certainty === "confirmed" ? progress.conclusion : null;
    progress.conclusion = stated ?? (await fromLead(context, progress, lead));
    return showConclusion(context, progress.conclusion).slice(0, 1);
  }
  if (!/^\d{1,2}[.)]\s/.test(line)) return [{ kind: "note", text, source }];
  // A reply numbers its steps from 1, also when it answers a question asked between checks.
  if (progress.shown === shownBefore) progress.shown = [];
  if (answerTo(progress, lead.id) || progress.shown.includes(lead.id)) return [];
  if (!progress.leads.some(({ id }) => id === lead.id)) progress.leads.push(lead);
  return [
    showStep(progress, {
      id: lead.id,
      text: lead.text,
      question: "",
      mode: line.includes("[ON]") ? "running" : "isolated",
      source,
    }),
  ];
}

/** Yields the language model's answer, each line checked before it is shown. False if the built-in engine must answer. */
export async function* modelReply(
  context: Context,
  progress: Progress,
  understanding: Understanding,
  message: Rows.ChatMessage,
  signal: AbortSignal,
): AsyncGenerator<ReplyBlock, boolean> {
  const { prompt, messages } = await prepare(context, progress, understanding, message);
  const isVouchedFor = figureGuard(prompt.records, prompt.crewsWords);
  const unexplained = progress.codes.filter(({ meaning }) => !meaning);
  const notice = (key: "modelDown" | "withheld"): ReplyBlock => ({
    kind: "notice",
    text: context.t(`assistant.notice.${key}`),
  });
  const shownBefore = progress.shown;
  let [shown, withheld] = [0, 0];
  try {
    for await (const written of modelLines(messages, REPLY_TOKENS, signal)) {
      const line = written.replace(/[*`]|^#+|[\p{Cc}\p{Cs}]/gu, "").trim();
      const text = clip(
        line
          .replace(/^(?:\d{1,2}[.)]\s|CAUSE:)/, "")
          .replace(MARK, "")
          .trim(),
        500,
      );
      if (!text || shown >= MAX_BLOCKS) continue;
      if (!isVouchedFor(text) || unexplained.some(({ code }) => mentionsFaultCode(text, code))) {
        withheld += 1;
        continue;
      }
      const source = [...prompt.sources].find(([mark]) => line.includes(mark))?.[1] ?? { kind: "playbook" };

      const blocks = await adopt(context, progress, line, text, source, shownBefore);
      shown += blocks.length;
      yield* blocks;
    }
  } catch (error) {
    signal.throwIfAborted();
    // A server's error message can echo the prompt, so only its kind is logged.
    log.warn(
      { kind: (error as Error).constructor.name, status: (error as { status?: number }).status },
      "the language model did not answer",
    );
    shown = 0;
  }
  if (withheld) yield notice("withheld");
  if (!shown) yield notice("modelDown");
  return shown > 0;
}
