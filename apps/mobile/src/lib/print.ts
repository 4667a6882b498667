import { PAPER_POINTS, PDF_TYPE, type PaperSize } from "@ledger/shared";
import { printAsync, printToFileAsync } from "expo-print";
import { shareFile } from "./share";

/** iOS rejects with this when the user closes the dialog without printing. */
const CLOSED_UNPRINTED = "ERR_PRINT_INCOMPLETE";

/** Opens the print dialog for a whole page of HTML. Its images must be inline: iOS loads no local files. */
export async function printHtml(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== CLOSED_UNPRINTED) throw error;
  });
}

/** iOS takes no margins from a page's CSS; Android takes only those. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export type SharePrinted = (html: string, file: { name: string; paper: PaperSize }) => Promise<void>;

/** Makes a PDF of a page and opens the share sheet with it. Undefined where the platform cannot. */
export const sharePrinted: SharePrinted | undefined = async (html, { name, paper }) => {
  const { width, height } = PAPER_POINTS[paper];
  const { uri } = await printToFileAsync({
    html,
    width: Math.round(width),
    height: Math.round(height),
    margins: MARGINS,
  });
  await shareFile({ uri, name, mimeType: PDF_TYPE });
};
