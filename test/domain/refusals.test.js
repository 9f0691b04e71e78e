import { Refusal, REFUSALS, refuseIf } from "../../functions/domain/index.js";

const CALLABLE_ERROR_CODES = [
  "aborted",
  "already-exists",
  "failed-precondition",
  "invalid-argument",
  "not-found",
  "permission-denied",
  "resource-exhausted",
  "unauthenticated",
  "unavailable",
];

test.each(Object.keys(REFUSALS))(
  "%s has a callable error code and a sentence for users",
  (reason) => {
    const { code, message } = new Refusal(reason);
    expect(CALLABLE_ERROR_CODES).toContain(code);
    expect(message).toMatch(/^[A-Z][^_]+\.$/);
  },
);

test("no two reasons share a message", () => {
  const messages = Object.values(REFUSALS).map(([, message]) => message);
  expect([...new Set(messages)]).toEqual(messages);
});

test("refuseIf throws the reason and details for a true condition", () => {
  const details = { field: "zip" };
  expect(() => refuseIf(true, "invalid_input", details)).toThrow(
    expect.objectContaining({
      name: "Refusal",
      reason: "invalid_input",
      details,
    }),
  );
});

test("refuseIf returns for a false condition", () => {
  expect(() => refuseIf(false, "invalid_input")).not.toThrow();
});
