import fc from "fast-check";
import { expect, test } from "vitest";
import { documentFileName } from "./document-file-name";
import { itemsNamedIn } from "./items-named";

const named = (text, model) => itemsNamedIn(text, [{ model }]).length === 1;

test("a model is found however it is spaced or cased, and not inside a longer one", () => {
  const parts = fc.tuple(
    fc.stringMatching(/^[A-Z]{2,5}$/),
    fc.nat(9999),
    fc.constantFrom("", " ", "-", "_"),
    fc.constantFrom("", " ", "-"),
  );
  fc.assert(
    fc.property(parts, ([letters, digits, inText, inModel]) => {
      const model = `${letters}${inModel}${digits}`;
      expect(named(`manual_${letters.toLowerCase()}${inText}${digits}.pdf`, model)).toBe(true);
      expect(named(`${letters}${inText}${digits}0`, model)).toBe(false);
    }),
    { seed: 1 },
  );
  expect(named("Page 24", "24")).toBe(false);
});

test("any title makes a name that a file system takes", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 200, size: "max" }), (title) => {
      const name = documentFileName({ title, mimeType: "application/pdf" });
      expect(name).toMatch(/^[^\\/\0]*\.pdf$/);
      expect(new TextEncoder().encode(name).length).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
  expect(documentFileName({ title: "IMG_1.HEIC", mimeType: "image/jpeg" })).toBe("IMG_1.jpg");
});
