import { fromSnapshot } from "../../functions/domain/index.js";

test("a document gains its id, and timestamps become epoch milliseconds", () => {
  const data = { submittedAt: { toMillis: () => 1_000 }, decidedAt: null };
  expect(fromSnapshot({ id: "deal-1", data: () => data })).toEqual({
    id: "deal-1",
    submittedAt: 1_000,
    decidedAt: null,
  });
});

test("a missing document is null", () => {
  expect(fromSnapshot({ id: "deal-1", data: () => undefined })).toBeNull();
});
