import {
  canMove,
  DEAL_STATUSES,
  MOVES,
  roundOf,
} from "../../functions/domain/index.js";

const STATUSES = [
  "draft",
  "submitted",
  "rejected",
  "live",
  "under_contract",
  "sold",
  "withdrawn",
];
const ROLES = ["wholesaler", "buyer", "reviewer", undefined];

const TRANSITIONS = [
  ["draft", "submit", "wholesaler", "submitted"],
  ["submitted", "accept", "reviewer", "live"],
  ["submitted", "reject", "reviewer", "rejected"],
  ["submitted", "withdraw", "wholesaler", "withdrawn"],
  ["rejected", "resubmit", "wholesaler", "submitted"],
  ["live", "revise", "wholesaler", "submitted"],
  ["live", "withdraw", "wholesaler", "withdrawn"],
  ["live", "markUnderContract", "reviewer", "under_contract"],
  ["under_contract", "markSold", "reviewer", "sold"],
];
const ACTIONS = [...new Set(TRANSITIONS.map(([, action]) => action))];

test("there are no statuses beyond the seven", () => {
  expect(Object.keys(DEAL_STATUSES)).toEqual(STATUSES);
});

test("there are no actions beyond the listed transitions", () => {
  expect(new Set(Object.keys(MOVES))).toEqual(new Set(ACTIONS));
});

test.each(TRANSITIONS)(
  "from %s, %s by a %s leads to %s",
  (status, action, role, expected) => {
    expect(MOVES[action].to).toBe(expected);
  },
);

describe.each(STATUSES)("a deal in status %s", (status) => {
  test.each(ROLES)("allows role %s only its listed actions", (role) => {
    const expected = TRANSITIONS.filter(
      ([from, , actor]) => from === status && actor === role,
    ).map(([, action]) => action);
    const allowed = ACTIONS.filter((action) =>
      canMove({ action, role, status }),
    );
    expect(new Set(allowed)).toEqual(new Set(expected));
  });
});

describe("roundOf", () => {
  const events = [
    { round: 1, content: { askingPrice: 135_000 } },
    { round: 1, advice: { items: [] } },
    { round: 2, content: { askingPrice: 109_750 } },
  ];

  test("pairs a submission with its rejection", () => {
    expect(roundOf(events, 1)).toEqual({
      submission: events[0],
      rejection: events[1],
    });
  });

  test("does not return an earlier round's rejection", () => {
    expect(roundOf(events, 2)).toEqual({
      submission: events[2],
      rejection: undefined,
    });
  });
});
