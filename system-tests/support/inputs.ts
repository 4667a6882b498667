import fc from "fast-check";
import { z } from "zod";

/** Goes into a body as it stands, for what JSON.stringify cannot write. */
export const RAW_JSON = Symbol("raw JSON");
const raw = (text) => ({ [RAW_JSON]: text });

const TEXTS = [
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "\r\nX-Added: 1",
    "%",
    "_\\",
    "'; --",
    "<b>",
    "{{x}} $t(a)",
    "../..",
    "__proto__",
  ],
  ...["(", "[a-", "ǅ\u202e⚓", "-1", "1e999", "9".repeat(400), "x".repeat(3000), "x".repeat(200_000)],
  ...[
    "2025-02-30",
    "0000-01-01",
    "9999-12-31",
    "0000-01-01T00:00:00Z",
    "9999-12-31T23:59:59-23:59",
    "2025-01-01T24:00:60Z",
  ],
  "00000000-0000-0000-0000-000000000000",
];
const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308, raw("1e999")];
const SHAPES = [
  ...[null, true, [], {}, [null], [[]], { set: "x" }, Array(20_000).fill("x")],
  raw("[".repeat(100_000) + "]".repeat(100_000)),
  raw(`${'{"a":'.repeat(50_000)}1${"}".repeat(50_000)}`),
];
const malformed = fc.oneof(...[TEXTS, TEXTS, NUMBERS, SHAPES].map((values) => fc.constantFrom(...values)));

/** Optional to the schema, but not to the service. */
const PROOFS = ["confirmName", "currentPassword"];
const FORMATS = { date: "2025-05-17", "date-time": "2025-05-17T10:00:00Z" };
const PLAUSIBLE = ["Impeller", "mate@example.test", "12.50", "EUR", "2025-05-17", "a long passphrase", 100];

/** The JSON Schema of what a route takes. */
const shapeOf = (route) => z.toJSONSchema(route.input, { io: "input", unrepresentable: "any" });

/** A value of the schema's type. `known` gives the stored value, if any, that a field of that name refers to. */
function ordinary(schema, name, known) {
  if (schema.anyOf ?? schema.oneOf) return ordinary((schema.anyOf ?? schema.oneOf)[0], name, known);
  if (schema.enum ?? schema.const) return schema.enum?.[0] ?? schema.const;
  const [type] = [schema.type].flat();
  if (type === "array") return [ordinary(schema.items, name.replace(/s$/, ""), known)];
  if (type === "object") {
    const fields = Object.entries(schema.properties ?? {});
    return Object.fromEntries(fields.map(([key, field]) => [key, ordinary(field, key, known)]));
  }
  if (type === "boolean") return false;
  if (type !== "string") return Math.max(schema.minimum ?? 1, 1);
  return known(name) ?? FORMATS[schema.format] ?? PLAUSIBLE[0];
}

/** The edges of what the schema allows, which get past validation, and malformed values at any depth. */
function awkward(schema, name, known) {
  if (schema.anyOf ?? schema.oneOf) {
    return fc.oneof(...(schema.anyOf ?? schema.oneOf).map((option) => awkward(option, name, known)));
  }
  const usual = ordinary(schema, name, known);
  const edges = [schema.minimum, schema.maximum, ...(schema.enum ?? [])];
  if (schema.maxLength) edges.push("W".repeat(schema.maxLength), "ß ".repeat(schema.maxLength / 2));
  if (schema.maxItems) edges.push(Array(schema.maxItems).fill(usual[0]));
  const inner = schema.items
    ? [awkward(schema.items, name.replace(/s$/, ""), known).map((item) => [item])]
    : Object.entries(schema.properties ?? {}).map(([key, field]) =>
        awkward(field, key, known).map((value) => ({ ...usual, [key]: value })),
      );
  const edge = fc.constantFrom(usual, ...edges.filter((value) => value !== undefined));
  return fc.oneof({ weight: 3, arbitrary: malformed }, edge, ...inner);
}

/** An input that the route's schema accepts, with as few fields as that takes. */
export function goodInput(route, known) {
  const { properties = {}, required = [] } = shapeOf(route);
  const valueOf = (name) =>
    [ordinary(properties[name], name, known), ...PLAUSIBLE].find(
      (value) => route.input.shape[name].safeParse(value).success,
    );
  const needed = [...required, ...PROOFS.filter((name) => name in properties)];
  const least = Object.fromEntries(needed.map((name) => [name, valueOf(name)]));
  const withOneMore = Object.keys(properties).map((name) => ({ ...least, [name]: valueOf(name) }));
  return [least, ...withOneMore].find((input) => route.input.safeParse(input).success);
}

/** For each field of the route, `count` good inputs with that one field spoiled. */
export function badInputs(route, known, count, seed) {
  return Object.entries(shapeOf(route).properties ?? {}).flatMap(([name, field], index) => {
    const values = fc.sample(fc.noBias(awkward(field, name, known)), { numRuns: count, seed: seed + index });
    return ["a\0b", ...values].map((value) => ({ ...goodInput(route, known), [name]: value }));
  });
}
