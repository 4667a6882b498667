import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { unzipSync } from "fflate";
import { expect, test } from "vitest";
import { csvEntry, distinctPaths, fileNameFrom, zipOf } from "./archive";

const awkward = fc.oneof(
  fc.string({ unit: "grapheme" }),
  fc.constantFrom("..", "../up", "C:\\x", "NUL", "a", "A", "a (2)", "=1+1", "@x", "-5", 'a,"b"\r\nc', "⚓".repeat(200)),
);

test("any titles become distinct files inside their folder, and any text a cell that is no formula", () =>
  fc.assert(
    fc.asyncProperty(fc.array(awkward, { maxLength: 12 }), async (titles) => {
      const claim = distinctPaths();
      const rows = titles.map((title) => ({ title }));
      const entries = titles.map((title) =>
        csvEntry(claim(`in/${fileNameFrom(title)}`, ".csv"), ["title"], async () => rows),
      );
      const files = Object.entries(unzipSync(await buffer(zipOf(entries))));
      expect(new Set(files.map(([path]) => path.toLowerCase())).size).toBe(titles.length);
      for (const [path, bytes] of files) {
        expect(path).toMatch(/^in\/(?!\.|nul\.)[^\\/:]+$/i);
        const cells = parse(Buffer.from(bytes), { bom: true, columns: true }).map(({ title }) => title);
        expect(cells).toEqual(titles.map((title) => title.replace(/^(?=[=+\-@\t\r＝＋－＠])/, "'")));
      }
    }),
    { seed: 9, numRuns: 60 },
  ));

test.each([
  ["cannot be opened", () => Promise.reject(new Error("gone"))],
  [
    "breaks off",
    async () =>
      new Readable({
        read() {
          this.destroy(new Error("gone"));
        },
      }),
  ],
])("a file that %s fails the whole ZIP", async (_name, open) => {
  await expect(buffer(zipOf([{ path: "manual.pdf", open }]))).rejects.toThrow("gone");
});
