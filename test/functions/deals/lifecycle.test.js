import {
  buildAdvice,
  buildDealContent,
  buildReport,
  createId,
  createUser,
  getDeal,
} from "../../support/server/index.js";
import {
  expectActionError,
  getOutcome,
  getReview,
  listEvents,
  startServer,
} from "../helpers.js";

// Written out here, not imported, so that a wrong edit to the domain's table fails.
const ALLOWED_MOVES = [
  ["draft", "submit", "submitted"],
  ["submitted", "accept", "live"],
  ["submitted", "reject", "rejected"],
  ["submitted", "withdraw", "withdrawn"],
  ["rejected", "resubmit", "submitted"],
  ["live", "revise", "submitted"],
  ["live", "withdraw", "withdrawn"],
  ["live", "markUnderContract", "under_contract"],
  ["under_contract", "markSold", "sold"],
];

const MOVES_TO_REACH = {
  draft: [],
  submitted: ["submit"],
  rejected: ["submit", "reject"],
  live: ["submit", "accept"],
  under_contract: ["submit", "accept", "markUnderContract"],
  sold: ["submit", "accept", "markUnderContract", "markSold"],
  withdrawn: ["submit", "withdraw"],
};

const MOVE_NAMES = [...new Set(ALLOWED_MOVES.map(([, move]) => move))];

let server, wholesaler, reviewer, deal;

beforeEach(async () => {
  server = startServer();
  wholesaler = await createUser(server, "wholesaler");
  reviewer = await createUser(server, "reviewer");
  deal = { id: createId("deal") };
});

async function makeMove(move, { user } = {}) {
  const version = (await getDeal(server, deal))?.version ?? 1;
  const content = buildDealContent(wholesaler);
  const [actor, subject, input] = {
    submit: [wholesaler, "deals", { content }],
    resubmit: [wholesaler, "deals", { version, content }],
    revise: [wholesaler, "deals", { askingPrice: 99_000, occupancy: "vacant" }],
    withdraw: [wholesaler, "deals"],
    accept: [reviewer, "reviews", { version, report: buildReport() }],
    reject: [reviewer, "reviews", { version, advice: buildAdvice() }],
    markUnderContract: [reviewer, "deals"],
    markSold: [reviewer, "deals"],
  }[move];
  return server.callAction(user ?? actor, `${subject}.${move}`, {
    dealId: deal.id,
    ...input,
  });
}

async function advanceTo(status) {
  for (const move of MOVES_TO_REACH[status]) await makeMove(move);
}

function getExpectedRefusal(status, move) {
  if (status === "draft") return "not_found";
  if (move !== "accept" && move !== "reject") return "wrong_status";
  if (status === "withdrawn") return "deal_withdrawn";
  return status === "rejected" ? "already_rejected" : "already_accepted";
}

test.each(ALLOWED_MOVES)(
  "from %s, %s moves the deal, its queue row and its timeline to %s",
  async (from, move, to) => {
    await advanceTo(from);
    const expected = { status: to, version: MOVES_TO_REACH[from].length + 1 };

    await makeMove(move);

    expect(await getDeal(server, deal)).toMatchObject(expected);
    expect(await getReview(server, deal)).toMatchObject(expected);
    const events = await listEvents(server, deal);
    expect(events.map(({ action }) => action)).toEqual([
      ...MOVES_TO_REACH[from],
      move,
    ]);
    expect(events.at(-1)).toMatchObject(expected);
  },
);

test.each(Object.keys(MOVES_TO_REACH))(
  "from %s, every other move is refused and changes nothing",
  async (status) => {
    await advanceTo(status);
    const before = await getDeal(server, deal);
    const forbiddenMoves = MOVE_NAMES.filter(
      (name) =>
        !ALLOWED_MOVES.some(([from, move]) => from === status && move === name),
    );

    for (const move of forbiddenMoves) {
      const outcome = await getOutcome(makeMove(move));
      expect({ move, outcome }).toEqual({
        move,
        outcome: getExpectedRefusal(status, move),
      });
    }

    expect(await getDeal(server, deal)).toEqual(before);
  },
);

test.each([
  ["submit", "submitted"],
  ["resubmit", "rejected"],
  ["revise", "live"],
  ["withdraw", "live"],
])("%s by another wholesaler finds no %s deal", async (move, status) => {
  await advanceTo(status);
  const user = await createUser(server, "wholesaler");

  await expectActionError(makeMove(move, { user }), "not_found");
});
