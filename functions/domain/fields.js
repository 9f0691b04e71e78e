import { z } from "zod/v3";
import { formatDollars } from "./money.js";
import { readDollars } from "./typing.js";
import { groupDigits, tidyLine, tidyParagraphs } from "./words.js";

export const LEAST_PRICE = 1_000;
export const MOST_PRICE = 50_000_000;
export const MOST_VALUE = 100_000_000;

export const idField = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const versionField = z.number().int().min(1).max(1_000_000);

export const dayField = z
  .string({ message: "Choose a date." })
  .date("Choose a date.")
  .regex(/^20/, "Choose a date in this century.");

export const latField = (message) => z.number({ message }).min(-90).max(90);
export const lngField = (message) => z.number({ message }).min(-180).max(180);

/** One of a vocabulary table's keys. */
export const keyOf = (table, message) =>
  z.enum(Object.keys(table), message && { errorMap: () => ({ message }) });

export function dollarsField(name, least, most) {
  const range = `Enter an amount from ${formatDollars(least)} to ${formatDollars(most)}.`;
  return z
    .number({ message: `Enter ${name}.` })
    .int("Use whole dollars, without cents.")
    .min(least, range)
    .max(most, range);
}

const textField = (tidy) => (most, whenEmpty) => {
  const bounded = z
    .string()
    .max(most, `Keep this to ${groupDigits(most)} characters or fewer.`);
  return z
    .string()
    .transform(tidy)
    .pipe(whenEmpty ? bounded.min(1, whenEmpty) : bounded);
};

export const lineField = textField(tidyLine);
export const paragraphsField = textField(tidyParagraphs);

export const allDistinct = (values) => new Set(values).size === values.length;

/** The form's side of a server field: reads typed text, then applies the same rules. Blank is null. */
export const createInputSchema = (read, field) =>
  z
    .string()
    .transform((text, context) => {
      if (text.trim() === "") return null;
      const { value, validationError } = read(text);
      if (validationError)
        context.addIssue({ code: "custom", message: validationError });
      return value;
    })
    .pipe(field);

export const typedDollars = (field) => createInputSchema(readDollars, field);

/** Reads each field by itself, so that a half-filled form still gives its figures. */
export const readLeniently = (shape, values) =>
  Object.fromEntries(
    Object.entries(shape).map(([name, field]) => [
      name,
      field.safeParse(values[name]).data ?? null,
    ]),
  );
