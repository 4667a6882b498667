import fc from "fast-check";
import { expect, it } from "vitest";
import { readAnswers } from "./read-answers";

const steps = [
  { id: "a", faultOn: "yes", isOpen: true },
  { id: "b", faultOn: "no", isOpen: true },
  { id: "c", faultOn: "yes", isOpen: true },
];
const read = (text, language = "en") =>
  readAnswers(text, steps, language)
    .map(({ stepId, answer }) => `${stepId}:${answer}`)
    .join(" ");

it.each([
  ["Yes", "en", "a:yes"],
  ["no, yes, can't tell", "en", "a:no b:yes c:unknown"],
  ["1 and 3 no, 2 yes", "en", "a:no c:no b:yes"],
  ["all fine", "en", "a:no b:yes c:no"],
  ["no to all", "en", "a:no b:no c:no"],
  ["1. Sí 2. no sé", "es", "a:yes b:unknown"],
  ["sì, non lo so", "it", "a:yes b:unknown"],
  ["non, oui, je ne sais pas", "fr", "a:no b:yes c:unknown"],
  ["alles in Ordnung", "de", "a:no b:yes c:no"],
  ["1: não, 2: sim, 3: não sei", "pt", "a:no b:yes c:unknown"],
])("reads %s", (text, language, answers) => expect(read(text, language)).toBe(answers));

it.each([
  ["no water comes out", "en"],
  ["non parte più", "it"],
  ["si je démarre il cale", "fr"],
  ["I read 12.1 volts", "en"],
  ["is 2 ok?", "en"],
  ["si spegne dopo un minuto", "it"],
])("finds no answer in %s", (text, language) => expect(read(text, language)).toBe(""));

it("reads numbered answers in any order and with any punctuation", () => {
  const words = { yes: "yes", no: "no", unknown: "not sure" };
  const answer = fc.constantFrom("yes", "no", "unknown");
  const property = fc.property(
    fc.shuffledSubarray([0, 1, 2], { minLength: 1 }),
    fc.tuple(answer, answer, answer),
    fc.constantFrom(" ", ": ", ". ", ") ", " - "),
    fc.constantFrom(" ", ", ", "\n", "; "),
    (order, answers, mark, gap) => {
      const text = order.map((at) => `${at + 1}${mark}${words[answers[at]]}`).join(gap);
      expect(read(text)).toBe(order.map((at) => `${steps[at].id}:${answers[at]}`).join(" "));
    },
  );
  fc.assert(property, { seed: 1 });
});
