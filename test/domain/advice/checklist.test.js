import { checkAdvice, describeFullList, REASONS } from "@gablemark/domain";
import {
  buildComp,
  buildContext,
  buildDocument,
  buildPhoto,
  buildPhotos,
  draftReason,
  HOUSE,
  STANDARD,
  TODAY,
} from "../fixtures.js";

/** A `reason` item after the wholesaler's `changes` and `reply`, checked on `today`. */
function checkReason(
  reason,
  { changes, reply, edits, today = TODAY, ...overrides } = {},
) {
  const context = buildContext(overrides);
  const [checked] = checkAdvice({
    items: [draftReason(reason, context, edits).item],
    before: context.deal,
    after: { ...context.deal, ...changes },
    replies: { [reason]: reply },
    standard: STANDARD,
    today,
  });
  return checked;
}

const attachDocument = (kind) => ({
  documents: [...HOUSE.documents, buildDocument(kind, 1)],
});

const buildComps = (price, numbers = [1, 2, 3]) =>
  numbers.map((number) => buildComp({ address: `${number} Birch St`, price }));

test.each(Object.keys(REASONS))(
  "%s is open while nothing has changed",
  (reason) => {
    expect(checkReason(reason)).toMatchObject({
      state: "open",
      shortfall: null,
    });
  },
);

test.each(Object.keys(REASONS))("%s is only answered by a reply", (reason) => {
  const reply = { text: "I have not had time to check", disagrees: false };

  expect(checkReason(reason, { reply }).state).toBe("answered");
});

test.each([
  ["price", { askingPrice: 109_750 }, "met"],
  ["price", { askingPrice: 109_751 }, "open"],
  ["price", { askingPrice: null }, "open"],
  ["price", { arvEstimate: 400_000, repairEstimate: 0 }, "open"],
  ["arv", { arvEstimate: 225_500 }, "met"],
  ["arv", { arvEstimate: 225_501 }, "open"],
  ["repairs", { repairEstimate: 35_200 }, "met"],
  ["repairs", { repairEstimate: 35_199 }, "open"],
  ["facts", { sqft: 1_450 }, "met"],
  ["facts", { sqft: null }, "open"],
  ["facts", { beds: 4 }, "open"],
  ["time", { closingDate: "2027-02-19" }, "met"],
  ["time", { closingDate: "2027-02-18" }, "open"],
  ["time", { closingDate: null }, "open"],
  ["access", { accessNote: "Lockbox on the side door." }, "added"],
  ["market", { askingPrice: 1_000 }, "open"],
])("%s after %j is %s", (reason, changes, expected) => {
  expect(checkReason(reason, { changes }).state).toBe(expected);
});

test("a fact that is changed and still implausible stays open, and says why", () => {
  expect(
    checkReason("facts", { deal: { sqft: 420 }, changes: { sqft: 142 } }),
  ).toMatchObject({
    state: "open",
    shortfall: "142 sq ft is small for 3 bedrooms.",
  });
});

test("a fact whose change makes another implausible stays open", () => {
  expect(
    checkReason("facts", { deal: { beds: 0 }, changes: { beds: 30 } }).state,
  ).toBe("open");
});

test("a target date that has come too near is open, with a new date to aim for", () => {
  expect(
    checkReason("time", {
      changes: { closingDate: "2027-02-19" },
      today: "2027-02-15",
    }),
  ).toMatchObject({
    state: "open",
    shortfall: "Feb 19, 2027 no longer leaves enough time.",
    currentTarget: "2027-03-01",
  });
});

test("a date item's text asks for the new date to aim for", () => {
  expect(checkReason("time", { today: "2027-02-15" }).text).toContain(
    "close on Mar 1, 2027 or later",
  );
});

test("a date item's text names the closing date that is still too early", () => {
  expect(
    checkReason("time", { changes: { closingDate: "2027-02-10" } }).text,
  ).toContain("Your contract closes on Feb 10, 2027");
});

test("a format 1 date item keeps the reviewer's text", () => {
  const [checked] = checkAdvice({
    items: [
      { reason: "time", target: "2027-02-19", text: "Ask for two more weeks." },
    ],
    before: HOUSE,
    after: HOUSE,
    standard: STANDARD,
    today: "2027-02-15",
  });

  expect(checked).toMatchObject({
    currentTarget: "2027-03-01",
    text: "Ask for two more weeks.",
  });
});

describe("comps for an ARV of $230,000", () => {
  test.each([207_000, 300_000])("at %i are added", (price) => {
    const changes = { comps: buildComps(price) };

    expect(checkReason("arv", { changes }).state).toBe("added");
  });

  test.each([
    ["0 of 3 usable sales.", [buildComp({ miles: 40 })]],
    [
      "2 of 3 usable sales.",
      [
        ...buildComps(230_000, [1, 2]),
        buildComp({ address: "2 birch street" }),
      ],
    ],
    [
      "These sales point to $206,999, over 10% under the $230,000 ARV.",
      buildComps(206_999),
    ],
  ])("can fall short with %j", (shortfall, comps) => {
    expect(checkReason("arv", { changes: { comps } })).toMatchObject({
      state: "open",
      shortfall,
    });
  });

  test("that are only repriced are not new", () => {
    expect(
      checkReason("arv", {
        deal: { comps: buildComps(200_000) },
        changes: { comps: buildComps(230_000) },
      }).shortfall,
    ).toBe("None of the usable sales is new.");
  });
});

test.each([
  ["supporting comps", "added", { comps: buildComps(230_000) }],
  ["one comp", "open", { comps: [buildComp()] }],
  ["a bid", "added", attachDocument("bid")],
])("when no price works, %s leave the item %s", (_, expected, changes) => {
  const figures = { arv: 60_000, repairs: 70_000 };

  expect(checkReason("price", { figures, changes }).state).toBe(expected);
});

test.each([
  ["repairs", "bid", "added"],
  ["risk", "inspection", "added"],
  ["risk", "bid", "open"],
  ["contract", "contract", "added"],
  ["contract", "other", "open"],
  ["duplicate", "contract", "added"],
  ["duplicate", "title", "open"],
  ["access", "lease", "added"],
  ["title", "title", "added"],
  ["price", "bid", "open"],
])("%s with a new %s document is %s", (reason, kind, expected) => {
  expect(checkReason(reason, { changes: attachDocument(kind) }).state).toBe(
    expected,
  );
});

test("a document of the wrong kind is explained", () => {
  expect(
    checkReason("risk", { changes: attachDocument("bid") }).shortfall,
  ).toBe(
    "bid.pdf is labeled “contractor’s bid”, and this needs a specialist’s report.",
  );
});

test.each([
  [4, null],
  [5, expect.stringContaining("Remove one that we didn’t ask for")],
])(
  "with %i documents, an item that asks for one says %p",
  (length, expected) => {
    const documents = Array.from({ length }, (_, index) =>
      buildDocument("other", index),
    );

    expect(describeFullList(checkReason("title"), { documents })).toEqual(
      expected,
    );
  },
);

describe("photos", () => {
  const submitted = buildPhotos(3);
  const [marked, ...unmarked] = submitted;
  const roof = buildPhoto(7, "roof");
  const unlabeled = buildPhoto(8);
  const checkPhotos = (edits, photos) =>
    checkReason("photos", {
      deal: { photos: submitted },
      edits,
      changes: { photos },
    });

  test.each([
    ["a new photo with that label", "added", [...submitted, roof]],
    [
      "labeling an old photo",
      "added",
      [{ ...marked, shot: "roof" }, ...unmarked],
    ],
    [
      "a new photo of another shot",
      "open",
      [...submitted, buildPhoto(7, "back")],
    ],
  ])("a missing shot after %s is %s", (_, expected, photos) => {
    expect(checkPhotos({ shots: ["roof"] }, photos).state).toBe(expected);
  });

  test("an unlabeled photo doesn't count as a named shot, and the item says so", () => {
    expect(
      checkPhotos({ shots: ["roof"] }, [...submitted, unlabeled]),
    ).toMatchObject({
      state: "open",
      shortfall: expect.stringContaining("Label these photos"),
    });
  });

  test.each([
    ["replacing it", "added", [...unmarked, unlabeled]],
    ["only removing it", "open", unmarked],
    ["only adding another", "open", [...submitted, unlabeled]],
  ])("a marked photo after %s is %s", (_, expected, photos) => {
    const edits = { shots: [], photoKeys: [marked.key] };

    expect(checkPhotos(edits, photos).state).toBe(expected);
  });

  test.each([
    ["only the shot", "open", [...unmarked, roof]],
    ["the shot and a retake", "added", [...unmarked, roof, unlabeled]],
  ])(
    "a missing shot and a marked photo after adding %s is %s",
    (_, expected, photos) => {
      const edits = { shots: ["roof"], photoKeys: [marked.key] };

      expect(checkPhotos(edits, photos).state).toBe(expected);
    },
  );
});
