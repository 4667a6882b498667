import { LANGUAGES } from "@ledger/shared";
import fc from "fast-check";
import { expect, test } from "vitest";
import { tidy } from "../page-layout/blocks";
import { GLOSSARY } from "./glossary";
import { languageOf } from "./language-of";
import { packIndex, Postings } from "./postings";
import { terms, tokensOf } from "./terms";

const check = (property) => fc.assert(property, { seed: 7, numRuns: 100 });

test("every concept has a name of its own, and is found by each of its words in six languages", () => {
  expect(GLOSSARY.length - new Set(GLOSSARY.map((entry) => entry[0][0])).size).toBe(0);
  const lost = GLOSSARY.flatMap((entry) =>
    LANGUAGES.flatMap((language, column) =>
      entry[column].filter((phrase) => !terms(phrase, language).includes(`#${entry[0][0].replaceAll(" ", "-")}`)),
    ),
  );
  expect(lost).toEqual([]);
});

test.each([
  ["overheating", "overheats", "en"],
  ["batteries", "battery", "en"],
  ["won’t start", "does not start", "en"],
  ["démarrage", "demarrer", "fr"],
  ["válvulas", "valvula", "es"],
  ["Pumpen", "Pumpe", "de"],
])("%s and %s have the same stems", (one, other, language) => {
  const stems = (text) => tokensOf(text, language).map(({ stem }) => stem);
  expect(stems(one)).toEqual(stems(other));
});

test("a compound holds its parts", () => {
  expect(terms("Seewasserpumpendichtung", "de")).toEqual(expect.arrayContaining(["#seawater", "#pump", "#seal"]));
});

test("a short question keeps the reader's language unless it is clearly in another", () => {
  expect(languageOf("filter", "it")).toBe("it");
  expect(languageOf("the pump is leaking at the seal", "it")).toBe("en");
  expect(languageOf("De pomp moet worden gereinigd met een doek", "en")).toBe("other");
});

test("ligatures and dashes are folded, and what the database refuses is dropped", () => {
  expect(tidy("ﬁlter\u0000 E–42 \ud800.......... 7")).toBe("filter E-42 … 7");
});

test("tokens lie within their text", () =>
  check(
    fc.property(fc.string({ unit: "grapheme" }), fc.constantFrom(...LANGUAGES), (text, language) =>
      tokensOf(text, language).every(({ start, end }) => start >= 0 && start < end && end <= text.length),
    ),
  ));

test("a packed index gives back the pages of each term, with its count", () => {
  const words = ["pump", "12v", "zzz", "größe"];
  check(
    fc.property(fc.array(fc.array(fc.constantFrom(...words))), (pages) => {
      const contents = pages.map((texts, index) => ({
        page: index + 1,
        language: "en",
        blocks: texts.map((text) => ({ kind: "paragraph", text })),
      }));
      const postings = new Postings(packIndex(contents));
      for (const word of words) {
        const counts = pages.map((texts, place) => [place, texts.filter((text) => text === word).length]);
        expect([...postings.of(terms(word, "en")[0])]).toEqual(counts.filter(([, count]) => count).flat());
      }
    }),
  );
});
