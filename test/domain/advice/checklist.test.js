import {
  checkAdvice,
  dealToForm,
  openMustFixes,
  REASONS,
  reviewFixes,
  findOpenItems,
} from "../../../functions/domain/index.js";
import {
  buildComp,
  buildContext,
  buildDocument,
  buildFrozenAdvice,
  buildPhoto,
  buildPhotos,
  HOUSE,
  resolveDraft,
} from "../fixtures.js";

/** The state of a `reason` item after the wholesaler's `changes` and `reply`. */
function getState(reason, { changes, reply, edits, ...overrides } = {}) {
  const context = buildContext(overrides);
  const [checked] = checkAdvice({
    items: [resolveDraft(reason, context, edits).item],
    before: context.deal,
    after: { ...context.deal, ...changes },
    replies: { [reason]: reply },
  });
  return checked.state;
}

const attachDocument = (kind) => ({
  documents: [...HOUSE.documents, buildDocument(kind, 1)],
});

test.each(Object.keys(REASONS))(
  "%s is open while nothing has changed",
  (reason) => {
    expect(getState(reason)).toBe("open");
  },
);

test.each(Object.keys(REASONS))(
  "%s is answered by a disagreement",
  (reason) => {
    expect(
      getState(reason, { reply: { text: "I disagree.", disagrees: true } }),
    ).toBe("answered");
  },
);

test.each([
  ["price", { askingPrice: 109_750 }, "met"],
  ["price", { askingPrice: 109_751 }, "open"],
  ["price", { askingPrice: null }, "open"],
  ["arv", { arvEstimate: 225_500 }, "met"],
  ["arv", { arvEstimate: 225_501 }, "open"],
  ["arv", { comps: [buildComp()] }, "added"],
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
  expect(getState(reason, { changes })).toBe(expected);
});

test("raising one's own ARV does not clear a price item", () => {
  const changes = {
    arvEstimate: 400_000,
    repairEstimate: 0,
    comps: [buildComp()],
  };
  expect(getState("price", { changes })).toBe("open");
});

test.each([
  ["comps", { comps: [buildComp()] }],
  ["a bid", attachDocument("bid")],
])("a price item without a target is added by %s", (_, changes) => {
  expect(
    getState("price", { figures: { arv: 60_000, repairs: 70_000 }, changes }),
  ).toBe("added");
});

test("an explained fact is added", () => {
  expect(
    getState("facts", {
      reply: { text: "The attic is finished.", disagrees: false },
    }),
  ).toBe("added");
});

test.each([
  ["repairs", "bid", "added"],
  ["risk", "inspection", "added"],
  ["contract", "contract", "added"],
  ["duplicate", "title", "added"],
  ["access", "lease", "added"],
  ["title", "title", "added"],
  ["title", "bid", "open"],
  ["contract", "other", "open"],
  ["price", "bid", "open"],
])("%s with a new %s document is %s", (reason, kind, expected) => {
  expect(getState(reason, { changes: attachDocument(kind) })).toBe(expected);
});

describe("photos", () => {
  const submitted = buildPhotos(3);
  const [marked, ...unmarked] = submitted;
  const roof = buildPhoto(7, "roof");
  const unlabeled = buildPhoto(8);
  const getPhotosState = (edits, photos) =>
    getState("photos", {
      deal: { photos: submitted },
      edits,
      changes: { photos },
    });

  test.each([
    ["a new photo with that label", "added", [...submitted, roof]],
    ["a new unlabeled photo", "added", [...submitted, unlabeled]],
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
    expect(getPhotosState({ shots: ["roof"] }, photos)).toBe(expected);
  });

  test.each([
    ["replacing it", "added", [...unmarked, unlabeled]],
    ["only removing it", "open", unmarked],
  ])("a marked photo after %s is %s", (_, expected, photos) => {
    expect(getPhotosState({ shots: [], photoKeys: [marked.key] }, photos)).toBe(
      expected,
    );
  });

  test.each([
    ["only the shot", "open", [...submitted, roof]],
    ["the shot and a retake", "added", [...submitted, roof, unlabeled]],
    ["the shot as a replacement", "added", [...unmarked, roof]],
  ])(
    "a missing shot and a marked photo after adding %s is %s",
    (_, expected, photos) => {
      expect(
        getPhotosState({ shots: ["roof"], photoKeys: [marked.key] }, photos),
      ).toBe(expected);
    },
  );
});

test("openMustFixes excludes suggestions and answered items", () => {
  const items = [
    { mustFix: true, state: "open" },
    { mustFix: false, state: "open" },
    { mustFix: true, state: "answered" },
  ];
  expect(openMustFixes(items)).toEqual([items[0]]);
});

test.each([
  ["open", undefined, 1],
  ["open", "confirmed", 0],
  ["answered", undefined, 1],
  ["answered", "confirmed", 0],
  ["added", undefined, 0],
  ["met", "reopened", 1],
])(
  "findOpenItems for state %s and verdict %s has length %i",
  (state, verdict, expected) => {
    expect(
      findOpenItems([{ reason: "price", state }], { price: verdict }),
    ).toHaveLength(expected);
  },
);

describe("reviewFixes", () => {
  const context = buildContext();
  const round = {
    submission: { content: context.deal },
    rejection: { advice: buildFrozenAdvice([{ reason: "price" }], context) },
  };

  test.each([
    ["no edit", {}, false, "open"],
    [
      "the same price spelled differently",
      { askingPrice: "135k" },
      false,
      "open",
    ],
    ["the target", { askingPrice: "109.75k" }, true, "met"],
    ["an ambiguous price", { askingPrice: "109.750" }, true, "open"],
    [
      "a general reply",
      { replies: { general: { text: "Thanks.", disagrees: false } } },
      true,
      "open",
    ],
  ])("reads a working copy with %s", (_, edits, isChanged, state) => {
    expect(
      reviewFixes(round, { ...dealToForm(context.deal), ...edits }),
    ).toMatchObject({ isChanged, checked: [{ state }] });
  });
});
