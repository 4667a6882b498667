import { orderFileName, PDF_TYPE, printableOrder, type RouteInput, type WorkOrder } from "@ledger/shared";
import type { Caller } from "../../access";
import { invalid, notFound } from "../../lib/api-error";
import { db, type Prisma, type Rows } from "../../lib/database";
import { fileStore } from "../../lib/file-store";
import { linksAreLocal, publicUrl } from "../../lib/links";
import { newToken } from "../../lib/tokens";
import { commit } from "../commit.service";
import { keepFile, withNewFile } from "../files.service";
import { renderPage } from "../search";
import { loadPhotos } from "../vault";
import { busy, Overtaken, withNextNumber } from "./numbers";
import { changeOrder, currentOrder, requireOpenOrder, requireOrder, wholeOrder } from "./order-rows";
import { citedPages, prepareSheet, renderer } from "./render";
import { presentOrder } from "./synced-rows";

const MAX_TRIES = 4;
const PREVIEW_WIDTH = 1100;
/** What the photos of one PDF may weigh, so that it passes any mail server. */
const PHOTO_BUDGET_BYTES = 3_500_000;
const SMALLER_EDGES = [800, 560];

export const shopLinkUrl = (token: string): string => `${publicUrl()}/w/${token}`;

async function photosWithinBudget({ vesselId, photoKeys }: WorkOrder): Promise<Buffer[]> {
  let photos = await loadPhotos(vesselId, photoKeys);
  for (const edge of SMALLER_EDGES) {
    if (photos.reduce((sum, { bytes }) => sum + bytes.length, 0) <= PHOTO_BUDGET_BYTES) break;
    photos = await loadPhotos(vesselId, photoKeys, edge);
  }
  return photos.map(({ bytes }) => bytes);
}

async function tryToIssue(caller: Caller, id: string): Promise<WorkOrder> {
  const { grant } = await requireOpenOrder(caller, id);
  const read = await wholeOrder(id);
  const order = presentOrder(read);
  if (order.revision && !order.revising && order.hasLink) return commit(caller, async () => order);
  if (!order.faultSummary) throw invalid("faultSummary", "dispatch.errors.noFault");

  const [word, photos, manualPages] = await Promise.all([
    prepareSheet(order, caller.language),
    photosWithinBudget(order),
    citedPages(order, order.shop?.language ?? caller.language),
  ]);
  const linkToken = read.linkToken ?? newToken();
  const link = linksAreLocal() ? null : shopLinkUrl(linkToken);
  const revision = order.revision + 1;

  async function renderAndStore(number: string, keepNumber?: () => Promise<void>): Promise<WorkOrder> {
    const issuedAt = new Date();
    const sheet = word({ number, revision }, issuedAt);
    const { pdf, unprintable } = await renderer.run("render", { sheet, link, photos, manualPages });
    return withNewFile(grant, async (pdfKey) => {
      await fileStore().write(pdfKey, pdf);
      return commit(caller, async () => {
        const { row } = await requireOpenOrder(caller, id);
        if (row.version !== read.version) throw new Overtaken();
        await keepNumber?.();
        await keepFile(pdfKey);
        const stored = { language: sheet.language, sheet: sheet as unknown as Prisma.InputJsonValue, unprintable };
        await db().workOrderRevision.createMany({ data: { orderId: id, revision, pdfKey, issuedAt, ...stored } });
        const first = row.status === "draft";
        if (first)
          await db().diagnosticSession.updateMany({ where: { id: row.sessionId }, data: { status: "dispatched" } });
        const status = first ? "issued" : row.status;
        const change = { number, revision, pdfKey, linkToken, status, revising: false, version: row.version + 1 };
        return changeOrder(row, change, { kind: "issued", userId: caller.userId, revision });
      });
    });
  }
  return order.number ? renderAndStore(order.number) : withNextNumber(grant.workspaceId, renderAndStore);
}

/** No transaction spans the render, so the commit checks that the order is still the one that was rendered. */
export async function issueWorkOrder(caller: Caller, { id }: RouteInput<"issueWorkOrder">): Promise<WorkOrder> {
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    try {
      return await tryToIssue(caller, id);
    } catch (error) {
      if (!(error instanceof Overtaken)) throw error;
    }
  }
  throw busy();
}

export async function revisionFile({ id: orderId, number, revision: last }: Rows.WorkOrder, revision = last) {
  const stored = await db().workOrderRevision.findUnique({
    where: { orderId_revision: { orderId, revision } },
    select: { pdfKey: true },
  });
  if (!stored) throw notFound();
  return { fileKey: stored.pdfKey, mimeType: PDF_TYPE, name: orderFileName(number, revision) };
}

export async function previewWorkOrder(
  caller: Caller,
  { id, revision }: RouteInput<"getWorkOrderPreview">,
): Promise<Buffer> {
  const { fileKey } = await revisionFile((await requireOrder(caller, id, "read")).row, revision);
  return renderPage(fileKey, 1, PREVIEW_WIDTH);
}

export async function getDraftSheet(caller: Caller, { id }: RouteInput<"getDraftSheet">): Promise<{ html: string }> {
  await requireOrder(caller, id, "read");
  const order = await currentOrder(id);
  const [word, photos] = await Promise.all([prepareSheet(order, caller.language), photosWithinBudget(order)]);
  const inline = photos.map((photo) => photo.toString("base64"));
  return { html: printableOrder(word(null, new Date()), inline) };
}
