import { z } from "zod";
import { CERTAINTIES, citationSchema, partSchema, phraseSchema, sourceSchema, STEP_ANSWERS } from "./findings";
import { id, instant, optionalText, requiredText, text } from "./primitives";

export const DAILY_MESSAGE_LIMIT = 60;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_MESSAGE_PHOTOS = 12;

export const SESSION_STATUSES = ["open", "resolved", "dispatched", "closed"] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export const sessionFields = z.object({
  /** Left out for the whole vessel. */
  equipmentId: id.nullish(),
  symptom: requiredText(MAX_MESSAGE_LENGTH),
  faultCode: optionalText(),
});

export const sessionSchema = z.object({
  id,
  vesselId: id,
  equipmentId: id.nullable(),
  symptom: z.string(),
  faultCode: z.string().nullable(),
  status: z.enum(SESSION_STATUSES),
  /** What fixed it, in the crew's words. */
  resolution: z.string(),
  resolvedAt: instant.nullable(),
  serviceRecordId: id.nullable(),
  createdBy: id.nullable(),
  createdAt: instant,
});
export type DiagnosticSession = z.infer<typeof sessionSchema>;

export const GROUNDINGS = ["manual", "not_in_manual", "no_manual", "manual_unreadable"] as const;
export type Grounding = (typeof GROUNDINGS)[number];

/** `isolated`: with power or fuel off. `running`: switched on, with hands clear. */
export const STEP_MODES = ["isolated", "running"] as const;
export type StepMode = (typeof STEP_MODES)[number];

/** A reply is a list of these. Each `text` is ready to show, in the reply's language unless it quotes. */
export const replyBlockSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("emergency"), emergency: z.string(), text: z.string() }),
  z.object({ kind: z.literal("safety"), text: z.string() }),
  /** About the reply itself: no manual is linked, the manual does not say, the model was out of reach. */
  z.object({ kind: z.literal("notice"), text: z.string() }),
  z.object({ kind: z.literal("note"), text: z.string(), source: sourceSchema.nullable() }),
  /** Words of a manual or the ledger, as they stand there. */
  z.object({ kind: z.literal("quote"), label: z.string(), text: z.string(), source: sourceSchema }),
  z.object({
    kind: z.literal("step"),
    id: z.string(),
    number: z.int(),
    text: z.string(),
    /** What yes and no answer; empty where `text` itself ends in the question. */
    question: z.string(),
    mode: z.enum(STEP_MODES).nullable(),
    source: sourceSchema,
  }),
  z.object({
    kind: z.literal("outcome"),
    text: z.string(),
    certainty: z.enum(CERTAINTIES),
    needsSpecialist: z.boolean(),
    parts: z.array(partSchema),
    tools: z.array(phraseSchema),
    source: sourceSchema.nullable(),
  }),
  /** Answered by sending an option's `label` as the text and its `id` as `choice`. */
  z.object({
    kind: z.literal("question"),
    text: z.string(),
    options: z.array(z.object({ id: z.string(), label: z.string() })),
  }),
  /** Manuals aboard that are linked to nothing. */
  z.object({
    kind: z.literal("offer"),
    text: z.string(),
    manuals: z.array(z.object({ documentId: id, title: z.string() })),
  }),
]);
export type ReplyBlock = z.infer<typeof replyBlockSchema>;
export type BlockOf<Kind extends ReplyBlock["kind"]> = Extract<ReplyBlock, { kind: Kind }>;

export const stepAnswerSchema = z.object({ stepId: requiredText(), answer: z.enum(STEP_ANSWERS) });
export type AnsweredStep = z.infer<typeof stepAnswerSchema>;

export const photoKeys = z.array(id).max(MAX_MESSAGE_PHOTOS);

export const messageFields = z.object({
  /** After a tap, the words that stand for it in the chat, such as "1: Yes". */
  text: requiredText(MAX_MESSAGE_LENGTH),
  photoKeys: photoKeys.nullish(),
  answers: z.array(stepAnswerSchema).max(20).nullish(),
  /** The `id` of an option of the last question. */
  choice: text().nullish(),
  /** Dismisses the emergency of the last reply, and goes on with the fault. */
  notEmergency: z.boolean().nullish(),
});

export const messageSchema = z.object({
  id,
  sessionId: id,
  /** Orders the chat, from 0. */
  position: z.int(),
  role: z.enum(["user", "assistant"]),
  text: z.string(),
  photoKeys: z.array(z.string()),
  /** Of a user's message: the steps that it answered, by tap or in words. */
  answers: z.array(stepAnswerSchema),
  /** Of a reply: the user's message. One that no reply names can be sent again under its `id`. */
  replyTo: id.nullable(),
  blocks: z.array(replyBlockSchema),
  citations: z.array(citationSchema),
  grounding: z.enum(GROUNDINGS).nullable(),
  engine: z.enum(["built_in", "model"]).nullable(),
  createdBy: id.nullable(),
  createdAt: instant,
});
export type ChatMessage = z.infer<typeof messageSchema>;

/** The events of the reply stream. Each delta is one whole block, with its share of the message's `text`. */
export type ReplyEvent =
  | { event: "delta"; data: { text: string; block: ReplyBlock } }
  | { event: "done"; data: ChatMessage }
  | { event: "error"; data: { code: string; message: string } };

export const messageAllowanceSchema = z.object({ limit: z.int(), remaining: z.int(), resetsAt: instant });
export type MessageAllowance = z.infer<typeof messageAllowanceSchema>;
