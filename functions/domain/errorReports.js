import { z } from "zod/v3";
import { appVersionField } from "./appVersion.js";

const MAX_STACK_FRAMES = 20;
const IDENTIFIER = /^[A-Za-z_$][\w$./-]{0,79}$/;
const STACK_LINE =
  /^\s*at (?:(?:async |new )?([\w$.]{1,80}) \()?.*:(\d{1,9}):(\d{1,9})\)?$/gm;

const identifierField = z.string().regex(IDENTIFIER);

/** Holds only code identifiers. An error's message can quote user input, so it is never sent. */
export const errorReportSchema = z.strictObject({
  operation: identifierField,
  name: identifierField.nullable(),
  code: identifierField.nullable(),
  frames: z
    .array(z.string().regex(/^[\w$.]{1,80}:\d{1,9}:\d{1,9}$/))
    .max(MAX_STACK_FRAMES),
  platform: identifierField,
  appVersion: appVersionField,
});

const parseIdentifier = (value) =>
  identifierField.safeParse(value).data ?? null;

/** The `name`, `code` and `frames` ("function:line:column") of an error report. */
export function summarizeError(error) {
  const stack = String(error?.stack).replace(error?.message, "");
  return {
    name: parseIdentifier(error?.name),
    code: parseIdentifier(error?.code),
    frames: [...stack.matchAll(STACK_LINE)]
      .slice(0, MAX_STACK_FRAMES)
      .map(
        ([, name = "anonymous", line, column]) => `${name}:${line}:${column}`,
      ),
  };
}
