import {
  orderSheet,
  translator,
  type Language,
  type OrderSheet,
  type SheetSources,
  type WorkOrder,
} from "@ledger/shared";
import { db } from "../../lib/database";
import { log } from "../../lib/log";
import { workerPool } from "../../lib/worker-pool";
import type * as PdfWorker from "../../workers/order-pdf.worker";
import { sayPhrase } from "../assistant";
import { presentEquipment } from "../ledger";
import { renderPage } from "../search";

const RECENT_RECORDS = 3;
const MAX_MANUAL_PAGES = 8;
const MANUAL_PAGE_WIDTH = 1100;

// One thread stays for good once started, with its fonts loaded.
export const renderer = workerPool<typeof PdfWorker>("order-pdf", { minThreads: 1, maxThreads: 2 });

/** Call when an issue is likely soon. Should the thread fail to start, the issue itself reports that. */
export const wakeRenderer = (): void => void renderer.run("wake", null).catch(() => {});

/** Gathers what the ledger adds to an order. The result words it, in the shop's language if it has one. */
export async function prepareSheet(
  order: WorkOrder,
  sendersLanguage: Language,
): Promise<(issue: SheetSources["issue"], at: Date) => OrderSheet> {
  const { vesselId, equipmentId } = order;
  const language = order.shop?.language ?? sendersLanguage;
  const [vessel, item, recentService] = await Promise.all([
    db().vessel.findUniqueOrThrow({ where: { id: vesselId } }),
    equipmentId ? db().equipment.findUnique({ where: { id: equipmentId } }) : null,
    db().serviceRecord.findMany({
      where: { vesselId, equipmentId, deletedAt: null },
      orderBy: [{ date: "desc" }, { createdAt: "desc" }],
      take: RECENT_RECORDS,
    }),
  ]);
  const phrases = new Map(order.playbookPhrases.map((phrase) => [phrase.text, phrase]));
  const say = (text: string): string => sayPhrase(phrases.get(text) ?? { text }, language).text;
  const equipment = item && presentEquipment(item);
  return (issue, at) => orderSheet({ order, vessel, equipment, recentService, language, say, at, issue });
}

/** The pages that the parts, codes and chat cite. One that is gone or cannot be drawn is still named on the sheet. */
export async function citedPages(order: WorkOrder, language: Language): Promise<PdfWorker.PdfTask["manualPages"]> {
  if (!order.withManualPages) return [];
  const sources = [...order.parts, ...order.codes].flatMap(({ source }) => (source?.kind === "manual" ? [source] : []));
  const cited = new Map([...sources, ...order.citations].map((page) => [`${page.documentId}/${page.page}`, page]));
  const pages = [...cited.values()].slice(0, MAX_MANUAL_PAGES).map(async ({ documentId, page }) => {
    const document = await db().document.findUnique({ where: { id: documentId, vesselId: order.vesselId } });
    if (!document) return [];
    const caption = translator(language)("dispatch.sources.manual", { title: document.title, page });
    try {
      return [{ caption, jpeg: await renderPage(document.fileKey, page, MANUAL_PAGE_WIDTH) }];
    } catch (err) {
      log.warn({ err, documentId, page }, "cited page not drawn");
      return [];
    }
  });
  return (await Promise.all(pages)).flat();
}
