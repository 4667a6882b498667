import { z } from "zod";
import { LANGUAGES } from "../locales";
import { CERTAINTIES, citationSchema, phraseSchema, sourceSchema, STEP_ANSWERS, URGENCIES } from "./findings";
import { calendarDate, hours, id, instant, MAX_PROSE_LENGTH, optionalText, requiredText, text } from "./primitives";
import { wholeRecordFields } from "./service-record";
import { shopSchema } from "./shop";

export const WORK_ORDER_STATUSES = ["draft", "issued", "sent", "in_progress", "completed", "cancelled"] as const;
export type WorkOrderStatus = (typeof WORK_ORDER_STATUSES)[number];

export const OPEN_ORDER_STATUSES = ["draft", "issued", "sent", "in_progress"] satisfies WorkOrderStatus[];

export const PAPER_SIZES = ["A4", "Letter"] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const PAPER_POINTS = { A4: { width: 595.28, height: 841.89 }, Letter: { width: 612, height: 792 } };

export const MAX_ORDER_ENTRIES = 200;
export const MAX_ORDER_PHOTOS = 40;
export const MAX_ORDER_NOTE_LENGTH = 4000;

const textOrEmpty = (max?: number) =>
  text(max)
    .nullish()
    .transform((value) => value ?? "");

// Entries come without their source: the server alone says where a number came from.
export const orderPartFields = z
  .object({
    partNo: text()
      .nullish()
      .transform((value) => value || null),
    desc: textOrEmpty(500),
    qty: z.number().positive().max(100_000).default(1),
  })
  .refine(({ partNo, desc }) => partNo || desc, { path: ["desc"], message: "validation.required" });

export const orderCodeFields = z.object({ code: requiredText(), meaning: textOrEmpty(MAX_ORDER_NOTE_LENGTH) });

export const orderCheckFields = z.object({
  id: requiredText(),
  check: requiredText(MAX_ORDER_NOTE_LENGTH),
  answer: z.enum(STEP_ANSWERS).nullable().default(null),
  remark: textOrEmpty(MAX_ORDER_NOTE_LENGTH),
});

export const orderToolFields = z.object({ name: requiredText(500) });

const entries = <Entry extends z.ZodType>(entry: Entry, max = MAX_ORDER_ENTRIES) =>
  z
    .array(entry)
    .max(max)
    .nullable()
    .transform((list) => list ?? [])
    .optional();

/** A draft is saved as it is typed, so any text may be empty. */
export const workOrderFields = z.object({
  shopId: id.nullish(),
  equipmentId: id.nullish(),
  faultSummary: optionalText(MAX_PROSE_LENGTH),
  codes: entries(orderCodeFields),
  checks: entries(orderCheckFields),
  rootCause: optionalText(MAX_PROSE_LENGTH),
  certainty: z.enum(CERTAINTIES).optional(),
  parts: entries(orderPartFields),
  tools: entries(orderToolFields.shape.name),
  photoKeys: entries(requiredText(), MAX_ORDER_PHOTOS),
  urgency: z.enum(URGENCIES).optional(),
  location: optionalText(),
  accessNotes: optionalText(MAX_ORDER_NOTE_LENGTH),
  contactName: optionalText(),
  contactPhone: optionalText(),
  contactEmail: optionalText(254),
  approver: optionalText(),
  wantedBy: calendarDate.nullish(),
  underWarranty: z.boolean().optional(),
  estimateFirst: z.boolean().optional(),
  withManualPages: z.boolean().optional(),
  paper: z.enum(PAPER_SIZES).optional(),
});
export type WorkOrderEdit = z.output<typeof workOrderFields>;

/** The service record that a completed order offers, and the tasks that its work has done. */
export const orderRecordFields = wholeRecordFields.safeExtend({
  taskIds: entries(id),
  hours: hours.nullish(),
});

const source = sourceSchema.nullable();

/** The part of an order that is drafted from the chat. */
const chatContentSchema = z.object({
  equipmentId: id.nullable(),
  faultSummary: z.string(),
  codes: z.array(z.object({ code: z.string(), meaning: z.string(), source })),
  checks: z.array(
    z.object({
      id: z.string(),
      check: z.string(),
      answer: z.enum(STEP_ANSWERS).nullable(),
      remark: z.string(),
      source,
    }),
  ),
  rootCause: z.string(),
  certainty: z.enum(CERTAINTIES),
  parts: z.array(z.object({ partNo: z.string().nullable(), desc: z.string(), qty: z.number(), source })),
  tools: z.array(z.string()),
  photoKeys: z.array(z.string()),
  urgency: z.enum(URGENCIES),
  citations: z.array(citationSchema),
});
export type ChatContent = z.infer<typeof chatContentSchema>;

export const ORDER_EVENT_KINDS = [
  "drafted",
  "issued",
  "mailed",
  "shared",
  "started",
  "completed",
  "cancelled",
  "cancellation_mailed",
  "shop_changed",
  "link_revoked",
  "record_saved",
  "record_declined",
] as const;

const orderEventSchema = z.object({
  id,
  kind: z.enum(ORDER_EVENT_KINDS),
  at: instant,
  /** A member's name, or the shop's; empty once an account is deleted. */
  by: z.string(),
  byShop: z.boolean(),
  revision: z.int(),
  /** The shop's note, or the address that a mail went to. */
  detail: z.string(),
});
export type OrderEvent = z.infer<typeof orderEventSchema>;

const orderMailSchema = z.object({
  id,
  about: z.enum(["order", "cancellation"]),
  to: z.string(),
  state: z.enum(["queued", "sent", "failed"]),
  /** Why the last try failed; a queued mail is tried again. */
  problem: z.enum(["refused", "deferred", "unreachable"]).nullable(),
  /** The mail server's own words. */
  serverReply: z.string(),
});
export type OrderMail = z.infer<typeof orderMailSchema>;

const shopReportSchema = z.object({
  note: z.string(),
  cost: z.string().nullable(),
  currency: z.string().nullable(),
  invoiceId: id.nullable(),
});
export type ShopReport = z.infer<typeof shopReportSchema>;

export const workOrderSchema = chatContentSchema.extend({
  id,
  sessionId: id,
  vesselId: id,
  shopId: id.nullable(),
  shop: shopSchema.nullable(),
  /** Texts that came from a playbook. While one stands unedited, it is issued in the shop's language. */
  playbookPhrases: z.array(phraseSchema),
  /** How many of the chat's messages and photos the order has taken in. */
  messagesRead: z.int(),
  photosRead: z.int(),
  location: z.string(),
  accessNotes: z.string(),
  contactName: z.string(),
  contactPhone: z.string(),
  contactEmail: z.string(),
  approver: z.string(),
  wantedBy: calendarDate.nullable(),
  underWarranty: z.boolean(),
  estimateFirst: z.boolean(),
  withManualPages: z.boolean(),
  paper: z.enum(PAPER_SIZES),
  status: z.enum(WORK_ORDER_STATUSES),
  number: z.string().nullable(),
  /** The last one issued; 0 for a draft. */
  revision: z.int(),
  /** Edited since then: the next revision is open. */
  revising: z.boolean(),
  pdfKey: z.string().nullable(),
  revisions: z.array(
    z.object({
      revision: z.int(),
      pdfKey: z.string(),
      language: z.enum(LANGUAGES),
      /** Characters that the PDF shows by their code, for want of a glyph. */
      unprintable: z.string(),
      issuedAt: instant,
    }),
  ),
  /** The last revision that this shop was given. */
  sentRevision: z.int().nullable(),
  mail: orderMailSchema.nullable(),
  /** Whether the shop's link has been made and not revoked. */
  hasLink: z.boolean(),
  closedAt: instant.nullable(),
  shopReport: shopReportSchema.nullable(),
  /** What became of the service record that completing the order offers. */
  recordState: z.enum(["offered", "saved", "declined"]).nullable(),
  serviceRecordId: id.nullable(),
  events: z.array(orderEventSchema),
  createdAt: instant,
  updatedAt: instant,
});
export type WorkOrder = z.infer<typeof workOrderSchema>;
