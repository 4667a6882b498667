import type { SharePrinted } from "./print";

let lastFrame: HTMLIFrameElement | undefined;

/** expo-print would print the app itself here, so the page goes into a frame of its own. */
export async function printHtml(html: string): Promise<void> {
  // Some browsers return from print() while the dialog still reads the frame, so it stays until the next time.
  lastFrame?.remove();
  const frame = (lastFrame = document.createElement("iframe"));
  frame.style.cssText = "position:fixed;width:0;height:0;border:0;visibility:hidden";
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** A browser makes a PDF of a page only through its print dialog. */
export const sharePrinted: SharePrinted | undefined = undefined;
