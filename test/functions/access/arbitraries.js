import * as fc from "fast-check";

const EDGE_NUMBERS = [
  0,
  -0,
  1,
  -1,
  0.5,
  2,
  30,
  90,
  -90,
  180,
  -180,
  1_000,
  1_440,
  50_000_000,
  1e14,
  2 ** 53,
  1e308,
  Infinity,
];

const EDGE_STRINGS = [
  ...["", " ", "\u0000", "\ud800", "\r\nBcc: a@example.com", "<b>&", "😀"],
  ...["..", "a/b", "missing", "__proto__", "constructor", "__name__"],
  ...["0", "-1", "1e999", "NaN", "9".repeat(30), "125k", "12,50"],
  ...["2000-01-01", "2027-02-30", "2099-12-31", "land", "withdrawn"],
];

const anyValue = fc.oneof(
  fc.constantFrom(null, undefined, [], {}, ...EDGE_NUMBERS, ...EDGE_STRINGS),
  fc.jsonValue({ maxDepth: 3 }),
);

/** Values of the same type often pass the schema, and so reach the action's own code. */
function generateSameType(value) {
  if (typeof value === "number")
    return fc.oneof(fc.constantFrom(...EDGE_NUMBERS), fc.integer());
  if (typeof value === "string")
    return fc.oneof(
      fc.constantFrom(...EDGE_STRINGS),
      fc.string({ unit: "binary" }),
    );
  if (typeof value === "boolean") return fc.boolean();
  if (Array.isArray(value))
    return fc.constantFrom([], value.slice(1), [...value, ...value]);
  return fc
    .tuple(fc.constantFrom("plan", "__proto__", "a.b", ""), anyValue)
    .map(([key, added]) => ({ ...value, [key]: added }));
}

function nestValue(value, depth, wrap) {
  let nested = value;
  for (let level = 0; level < depth; level++) nested = wrap(nested);
  return nested;
}

/** Each takes a valid value and returns an arbitrary of replacements for it. */
export const MUTATIONS = {
  malformed: (value) => fc.oneof(anyValue, generateSameType(value)),

  oversize: (value) =>
    fc.constantFrom(300, 5_000, 20_000).map((size) => {
      if (Array.isArray(value)) return Array(size).fill(value[0] ?? "x");
      if (typeof value !== "object")
        return String(value).padEnd(size * 100, "1 x");
      const addedKeys = Array.from({ length: size }, (_, index) => [
        `key${index}`,
        index,
      ]);
      return { ...value, ...Object.fromEntries(addedKeys) };
    }),

  "deeply nested": (value) =>
    fc
      .tuple(
        fc.constantFrom(25, 1_000, 20_000),
        fc.constantFrom(
          (inner) => [inner],
          (inner) => ({ inner }),
        ),
      )
      .map(([depth, wrap]) => nestValue(value, depth, wrap)),
};

/** An arbitrary of copies of `value` in which `mutate` replaces one node, at any depth. */
export function mutateOneNode(value, mutate) {
  const keys = value && typeof value === "object" ? Object.keys(value) : [];
  const withMutatedChild = keys.map((key) =>
    mutateOneNode(value[key], mutate).map((child) =>
      Array.isArray(value)
        ? value.with(Number(key), child)
        : { ...value, [key]: child },
    ),
  );
  return fc.oneof(
    { weight: 1, arbitrary: mutate(value) },
    ...withMutatedChild.map((arbitrary) => ({ weight: 3, arbitrary })),
  );
}
