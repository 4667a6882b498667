import { expect, test } from "vitest";
import { safeError } from "./safe-error";

const caught = (work) => {
  try {
    work();
  } catch (error) {
    return error;
  }
};

test.each([
  caught(() => JSON.parse("secret")),
  new Error('Invalid invocation:\n{\n    at secret\n  text: "secret"\n}\n\nArgument `role` is missing.'),
  new Error("550 <secret@example.test>: no such mailbox"),
  new Error("could not fetch https://example.test/t/secret"),
  Object.assign(new Error("refused"), { body: "secret", detail: "secret" }),
  new Error("outer", { cause: new Error('invalid input syntax for type uuid: "secret"') }),
  "secret",
])("the values in an error are left out (%#)", (error) => {
  const safe = safeError(error);
  expect(JSON.stringify(safe)).not.toContain("secret");
  expect(safe.message).not.toBe("");
  expect(safe.stack).toMatch(/^ {4}at /);
});
