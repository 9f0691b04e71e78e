import {
  ActionError,
  ACTION_ERRORS,
  throwIf,
} from "../../functions/domain/index.js";

const CALLABLE_ERROR_CODES = [
  "aborted",
  "already-exists",
  "failed-precondition",
  "internal",
  "invalid-argument",
  "not-found",
  "permission-denied",
  "resource-exhausted",
  "unauthenticated",
  "unavailable",
];

test.each(Object.keys(ACTION_ERRORS))(
  "%s has a callable error code and a sentence for users",
  (reason) => {
    const { code, message } = new ActionError(reason);
    expect(CALLABLE_ERROR_CODES).toContain(code);
    expect(message).toMatch(/^[A-Z][^_]+\.$/);
  },
);

test("no two reasons share a message", () => {
  const messages = Object.values(ACTION_ERRORS).map(([, message]) => message);
  expect([...new Set(messages)]).toEqual(messages);
});

test("throwIf throws the reason and details for a true condition", () => {
  const details = { field: "zip" };
  expect(() => throwIf(true, "invalid_input", details)).toThrow(
    expect.objectContaining({
      name: "ActionError",
      reason: "invalid_input",
      details,
    }),
  );
});

test("throwIf returns for a false condition", () => {
  expect(() => throwIf(false, "invalid_input")).not.toThrow();
});
