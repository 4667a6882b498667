import { Readable, type PassThrough } from "node:stream";
import { stringify } from "csv-stringify";
import { ZipFile } from "yazl";

/** Short enough for a whole path to unpack on Windows. */
const MAX_NAME_CHARACTERS = 60;

export interface ArchiveEntry {
  path: string;
  open(): Promise<Readable>;
}

/** A user's text as one part of a path that every system can unpack. */
export function fileNameFrom(text: string): string {
  const plain = text.normalize().replace(/[\p{C}\\/:*?"<>|]/gu, "-");
  const name = [...plain].slice(0, MAX_NAME_CHARACTERS).join("");
  return name.replace(/^[. ]+|[. ]+$/g, "").replace(/^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i, "$1-") || "-";
}

/** Gives each path once, numbering those that come again in any case. */
export function distinctPaths(): (stem: string, extension?: string) => string {
  const uses = new Map<string, number>();
  return function claim(stem, extension = ""): string {
    const key = (stem + extension).toLowerCase();
    const use = (uses.get(key) ?? 0) + 1;
    uses.set(key, use);
    return use === 1 ? stem + extension : claim(`${stem} (${use})`, extension);
  };
}

const isText = (value: unknown): boolean => typeof value === "string";

/** A spreadsheet shows every cell as it is: one that would start a formula gets an apostrophe before it. */
export const csvEntry = <Row extends object>(
  path: string,
  columns: NoInfer<keyof Row & string>[],
  load: () => Promise<Row[]>,
): ArchiveEntry => ({
  path,
  open: async () =>
    Readable.from(await load()).pipe(
      stringify({
        columns,
        header: true,
        bom: true,
        quoted_string: true,
        escape_formulas: true,
        record_delimiter: "windows",
        cast: {
          boolean: String,
          date: (date) => date.toISOString(),
          object: (value) => (Array.isArray(value) && value.every(isText) ? value.join("\n") : JSON.stringify(value)),
        },
      }),
    ),
});

/** Opens one entry at a time, as the reader gets to it. If one fails, so does the stream, and the ZIP has no end. */
export function zipOf(entries: ArchiveEntry[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const fail = (error: Error): void => void output.destroy(error);
  let reading: Readable | undefined;
  zip.on("error", fail);
  output.once("close", () => reading?.destroy());
  for (const { path, open } of entries) {
    // PDFs and pictures are compressed already.
    zip.addReadStreamLazy(path, { compress: path.endsWith(".csv") }, (provide) => {
      open().then((source) => {
        if (output.destroyed) return void source.destroy();
        reading = source.once("error", fail);
        provide(null, source);
      }, fail);
    });
  }
  zip.end();
  return output;
}
