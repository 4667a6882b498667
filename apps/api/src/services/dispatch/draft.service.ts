import {
  MAX_ORDER_ENTRIES,
  MAX_ORDER_PHOTOS,
  mergeChatContent,
  sameJson,
  toLanguage,
  withSources,
  type ChatContent,
  type Language,
  type Phrase,
  type RouteInput,
  type WorkOrder,
  type WorkOrderEdit,
} from "@ledger/shared";
import { requireAll, requireVessel, type Caller, type VesselGrant } from "../../access";
import { notFound } from "../../lib/api-error";
import { db, Prisma, type Rows } from "../../lib/database";
import { readFindings, requireSession } from "../assistant";
import { commit } from "../commit.service";
import { winningFields } from "../edits";
import { requireEquipmentAboard } from "../ledger";
import { requirePhotosAboard } from "../vault";
import { changeOrder, contentChanged, currentOrder, requireOpenOrder, requireOrder, wrongState } from "./order-rows";
import { wakeRenderer } from "./render";

interface ChatReading {
  content: ChatContent;
  playbookPhrases: Phrase[];
  messagesRead: number;
  photosRead: number;
}

const contentOf = (row: Rows.WorkOrder): ChatContent => row as unknown as ChatContent;

const differing = <Fields extends object>(row: Rows.WorkOrder, fields: Fields): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => !sameJson(value, row[name as keyof typeof row])),
  ) as Partial<Fields>;

async function readChat(session: Rows.DiagnosticSession, language: Language): Promise<ChatReading> {
  const messages = await db().chatMessage.findMany({
    where: { sessionId: session.id },
    select: { photoKeys: true },
    orderBy: { createdAt: "asc" },
  });
  const { codes, checks, cause, certainty, parts, tools, urgency, citations } = await readFindings(
    session.id,
    language,
  );
  const phrases = [
    ...(cause ? [cause] : []),
    ...checks.map(({ check }) => check),
    ...parts.map(({ desc, descKey }) => ({ text: desc, key: descKey })),
    ...tools,
  ];
  const photoKeys = messages.flatMap((message) => message.photoKeys);
  return {
    content: {
      equipmentId: session.equipmentId,
      faultSummary: session.symptom,
      codes: codes.map((code) => ({ ...code, meaning: code.meaning ?? "" })),
      checks: checks.slice(0, MAX_ORDER_ENTRIES).map((check) => ({ ...check, check: check.check.text })),
      rootCause: cause?.text ?? "",
      certainty,
      parts: parts.map(({ partNo, desc, qty, source }) => ({
        partNo: partNo || null,
        desc,
        qty,
        source: (partNo && source) || null,
      })),
      tools: tools.map(({ text }) => text),
      photoKeys: [...new Set(photoKeys)].slice(0, MAX_ORDER_PHOTOS),
      urgency,
      citations,
    },
    playbookPhrases: phrases.filter(({ key }) => key),
    messagesRead: messages.length,
    photosRead: photoKeys.length,
  };
}

/** An edit with its sources, once every id that it brings in has proved to belong here. */
async function checked(row: Rows.WorkOrder, { workspaceId }: VesselGrant, edit: WorkOrderEdit) {
  const { shopId, equipmentId, photoKeys } = differing(row, edit);
  await requireAll(shopId ? [shopId] : [], (ids) =>
    db().repairShop.count({ where: { id: { in: ids }, workspaceId, deletedAt: null } }),
  );
  await requireEquipmentAboard(row.vesselId, equipmentId ? [equipmentId] : []);
  await requirePhotosAboard(row.vesselId, photoKeys);
  // A cause that someone has typed in is no longer "not found".
  const causeTyped = edit.rootCause && !edit.certainty && row.certainty === "not_found";
  const known = [contentOf(row), row.drafted as ChatContent];
  return withSources(causeTyped ? { ...edit, certainty: "suspected" } : edit, known);
}

export async function createWorkOrder(
  caller: Caller,
  { id, sessionId, vesselId, ...edit }: RouteInput<"createWorkOrder">,
): Promise<WorkOrder> {
  const session = await requireSession(caller, sessionId, "dispatch");
  if (vesselId && vesselId !== session.vesselId) throw notFound();
  wakeRenderer();
  const { content, ...reading } = await readChat(session, caller.language);
  return commit(caller, async () => {
    const grant = await requireVessel(caller, session.vesselId, "dispatch");
    const existing = await db().workOrder.findFirst({ where: { sessionId, status: { not: "cancelled" } } });
    if (existing) return currentOrder(existing.id);
    const { displayName, email } = await db().user.findUniqueOrThrow({ where: { id: caller.userId } });
    const theirLast = await db().workOrder.findFirst({
      where: { vesselId: session.vesselId, contactEmail: email },
      orderBy: { createdAt: "desc" },
    });
    const row = await db().workOrder.create({
      data: {
        ...content,
        ...reading,
        id,
        sessionId,
        vesselId: session.vesselId,
        drafted: content,
        draftLanguage: caller.language,
        contactName: theirLast?.contactName || displayName,
        contactPhone: theirLast?.contactPhone,
        contactEmail: email,
        createdAt: new Date(),
      },
    });
    return changeOrder(row, await checked(row, grant, edit), { kind: "drafted", userId: caller.userId });
  });
}

export async function updateWorkOrder(
  caller: Caller,
  { id, editedAt, ...edit }: RouteInput<"updateWorkOrder">,
): Promise<WorkOrder> {
  const { row, grant } = await requireOpenOrder(caller, id);
  const { fieldTimes, ...winners } = winningFields(row, await checked(row, grant, edit), editedAt);
  const changes = differing(row, winners);
  const change = { ...changes, fieldTimes, ...(Object.keys(changes).length > 0 && contentChanged(row)) };
  if (!row.revision || !("shopId" in changes)) return changeOrder(row, change);
  // The old shop's link ends, and the new shop has been given nothing yet.
  const parted = { linkToken: null, sentRevision: null, mail: Prisma.DbNull };
  return changeOrder(row, { ...change, ...parted }, { kind: "shop_changed", userId: caller.userId });
}

export async function catchUpWorkOrder(caller: Caller, { id }: RouteInput<"catchUpWorkOrder">): Promise<WorkOrder> {
  const { sessionId, draftLanguage } = (await requireOpenOrder(caller, id)).row;
  const session = await requireSession(caller, sessionId, "dispatch");
  const { content, playbookPhrases, ...counts } = await readChat(session, toLanguage(draftLanguage));
  return commit(caller, async () => {
    const { row } = await requireOpenOrder(caller, id);
    // No field times are set, so an edit still on its way from a device wins over this.
    const changes = differing(row, mergeChatContent(row.drafted as ChatContent, contentOf(row), content));
    const phrases = [...(row.playbookPhrases as Phrase[]), ...playbookPhrases];
    return changeOrder(row, {
      ...changes,
      ...(Object.keys(changes).length > 0 && contentChanged(row)),
      drafted: content,
      playbookPhrases: [...new Map(phrases.map((phrase) => [phrase.text, phrase])).values()],
      ...counts,
    });
  });
}

export async function deleteWorkOrder(
  caller: Caller,
  { id }: RouteInput<"deleteWorkOrder">,
): Promise<Record<string, never>> {
  if ((await requireOrder(caller, id, "dispatch")).row.revision) throw wrongState();
  await db().workOrder.delete({ where: { id } });
  return {};
}
