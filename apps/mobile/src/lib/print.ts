import { printAsync } from "expo-print";

/** iOS rejects with this when the user closes the dialog without printing. */
const CLOSED_UNPRINTED = "ERR_PRINT_INCOMPLETE";

/** Opens the print dialog for a whole page of HTML. Its images must be inline: iOS loads no local files. */
export async function printHtml(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== CLOSED_UNPRINTED) throw error;
  });
}
