import { readdirSync, readFileSync } from "node:fs";
import { LANGUAGES } from "@ledger/shared";
import { expect, test } from "vitest";

const FOLDERS = ["packages/shared/src/locales", "apps/mobile/src/locales"];

const entriesOf = (tree, path) =>
  typeof tree === "string"
    ? [[path, tree]]
    : Object.entries(tree).flatMap(([key, branch]) => entriesOf(branch, `${path}.${key}`));

/** Each key with the placeholders that its text uses. */
function outline(folder, language) {
  const files = readdirSync(`${folder}/${language}`).filter((name) => name.endsWith(".json"));
  const entries = files.flatMap((name) => entriesOf(JSON.parse(readFileSync(`${folder}/${language}/${name}`)), name));
  return Object.fromEntries(
    entries.map(([key, text]) => [key, text.trim() && [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );
}

test.each(FOLDERS.flatMap((folder) => LANGUAGES.slice(1).map((language) => [folder, language])))(
  "%s has every key and placeholder in %s",
  (folder, language) => expect(outline(folder, language)).toEqual(outline(folder, "en")),
);
