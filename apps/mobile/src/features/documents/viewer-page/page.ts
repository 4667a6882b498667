// Runs inside a WebView or an iframe, bundled by scripts/lib/viewer-step.mjs. It draws pages and has no controls.
import {
  AnnotationMode,
  getDocument,
  GlobalWorkerOptions,
  PasswordException,
  type PDFDocumentLoadingTask,
  type PDFDocumentProxy,
} from "pdfjs-dist/legacy/build/pdf.mjs";
import {
  EventBus,
  FindState,
  PDFFindController,
  PDFLinkService,
  PDFViewer,
} from "pdfjs-dist/legacy/web/pdf_viewer.mjs";
import type { ViewerCommand, ViewerEvent } from "./messages";
import { onPinch } from "./pinch";

declare const EMBEDDED: { worker: string; styles: string; binaries: Record<string, string> };

const REDRAW_AFTER_MS = 250;
/** Above this, iOS gives a blank canvas or ends the page. */
const MAX_CANVAS_PIXELS = 4096 * 2048;
const WIDEST_FIT = 1.25;

const host = (window as { ReactNativeWebView?: { postMessage(text: string): void } }).ReactNativeWebView ?? parent;
const tell = (event: ViewerEvent): void => host.postMessage(JSON.stringify(event));

class EmbeddedBinaries {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = EMBEDDED.binaries[filename];
    if (!base64) throw new Error(`${filename} is not embedded.`);
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  }
}

document.head.appendChild(document.createElement("style")).textContent = EMBEDDED.styles;
const container = document.body.appendChild(document.createElement("div"));
container.tabIndex = 0;
container.id = "scroller";
container.appendChild(document.createElement("div")).className = "pdfViewer";
GlobalWorkerOptions.workerPort = new Worker(
  URL.createObjectURL(new Blob([EMBEDDED.worker], { type: "text/javascript" })),
);

const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
linkService.externalLinkEnabled = false;
const findController = new PDFFindController({ eventBus, linkService });
const viewer = new PDFViewer({
  container,
  eventBus,
  linkService,
  findController,
  annotationMode: AnnotationMode.ENABLE,
  maxCanvasPixels: MAX_CANVAS_PIXELS,
  removePageBorders: true,
});
linkService.setViewer(viewer);

let loading: PDFDocumentLoadingTask | undefined;
let fitted = true;

/** `fetch` cannot read a file:// address. */
const bytesAt = (uri: string): Promise<ArrayBuffer> =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("GET", uri);
    request.responseType = "arraybuffer";
    request.onload = () => resolve(request.response as ArrayBuffer);
    request.onerror = reject;
    request.send();
  });

function fit(): void {
  fitted = true;
  viewer.currentScaleValue = "page-width";
  if (viewer.currentScale > WIDEST_FIT) viewer.currentScale = WIDEST_FIT;
}

function zoom(scaleFactor: number, origin = [container.clientWidth / 2, container.clientHeight / 2]): void {
  fitted = false;
  viewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_AFTER_MS });
}

const goTo = (page: number): void => void (viewer.currentPageNumber = Math.min(Math.max(1, page), viewer.pagesCount));
const tellPage = (): void => tell({ type: "page", page: viewer.currentPageNumber, pages: viewer.pagesCount });

const find = (query: string | string[], step?: string): void =>
  eventBus.dispatch("find", {
    type: step ? "again" : "",
    query,
    highlightAll: true,
    findPrevious: step === "previous",
  });

/** Finding jumps to the next match, so only words that stand on the page are marked: a scan has none. */
async function markOnPage(pdf: PDFDocumentProxy, words: string[]): Promise<void> {
  const { items } = await (await pdf.getPage(viewer.currentPageNumber)).getTextContent();
  const text = items
    .map((item) => ("str" in item ? item.str : ""))
    .join("")
    .toLowerCase();
  const present = words.filter((word) => text.includes(word.toLowerCase()));
  if (present.length) find(present);
}

async function open({ uri, page, words, password }: Extract<ViewerCommand, { type: "open" }>): Promise<void> {
  await loading?.destroy();
  loading = getDocument({
    data: await bytesAt(uri),
    password,
    BinaryDataFactory: EmbeddedBinaries,
    useWorkerFetch: false,
  });
  const pdf = await loading.promise;
  const laidOut = new Promise((resolve) => eventBus.on("pagesinit", resolve, { once: true }));
  viewer.setDocument(pdf);
  linkService.setDocument(pdf);
  await laidOut;
  // Every page starts out the size of the first, and the one asked for may differ.
  const number = Math.min(Math.max(1, page), pdf.numPages);
  viewer.getPageView(number - 1).setPdfPage(await pdf.getPage(number));
  goTo(number);
  fit();
  goTo(number);
  tellPage();
  if (words.length) await markOnPage(pdf, words);
}

function obey(command: ViewerCommand): void {
  switch (command.type) {
    case "open":
      return void open(command).catch((error: unknown) =>
        tell(
          error instanceof PasswordException
            ? { type: "locked", wrong: Boolean(command.password) }
            : { type: "failed" },
        ),
      );
    case "paint":
      container.style.setProperty("--ground", command.ground);
      container.style.setProperty("--mark", command.mark);
      return container.style.setProperty("--line", command.line);
    case "goTo":
      return goTo(command.page);
    case "zoom":
      return zoom(command.factor);
    case "fit":
      return fit();
    case "find":
      return find(command.query, command.step);
  }
}

function tellMatches({
  matchesCount,
  state,
}: {
  matchesCount: { current: number; total: number };
  state?: number;
}): void {
  tell({ type: "matches", ...matchesCount, searching: state === FindState.PENDING });
}

eventBus.on("pagechanging", tellPage);
eventBus.on("updatefindmatchescount", tellMatches);
eventBus.on("updatefindcontrolstate", tellMatches);
onPinch(container, zoom);
addEventListener("resize", () => fitted && viewer.pagesCount && container.clientWidth && fit());
Object.assign(window, { obey });
tell({ type: "ready" });
