import {
  acceptDeal,
  buildMediaKey,
  getOwner,
  rejectDeal,
  resubmitDeal,
  submitDeal,
} from "../../support/server/index.js";
import {
  draftRejection,
  expectRefusal,
  getLastEvent,
  listEvents,
  startServer,
} from "../helpers.js";

let server, deal;

beforeEach(async () => {
  server = startServer();
  deal = await submitDeal(server);
});

const rejectFor = async (submitted, reasons) =>
  rejectDeal(
    server,
    submitted,
    await draftRejection(server, submitted, reasons),
  );

const setCeilingPercent = (ceilingPercent) =>
  server.db.doc("settings/review").set({ ceilingPercent });

async function getEarlierStates() {
  const { earlier } = await getLastEvent(server, deal);
  return Object.fromEntries(
    earlier.map(({ reason, state }) => [reason, state]),
  );
}

test("the worked deal's advice gives $109,750 to ask and $104,750 for the seller", async () => {
  const rejected = await rejectFor(deal, ["price"]);

  expect(rejected.advice).toContain("$109,750");
  expect(rejected.advice).toContain("$104,750");
  expect((await getLastEvent(server, deal)).advice).toMatchObject({
    figures: { arv: 205_000, repairs: 44_000 },
    items: [{ reason: "price", target: 109_750, wasEdited: false }],
  });
});

test("the worked deal, fixed and accepted, has a spread of $51,250 and both rounds in its timeline", async () => {
  const rejected = await rejectFor(deal, ["price"]);
  const content = { askingPrice: 109_750, contractPrice: 104_750 };
  const resubmitted = await resubmitDeal(server, rejected, { content });

  const live = await acceptDeal(server, resubmitted, {
    verdicts: { price: "confirmed" },
  });

  expect(live).toMatchObject({ status: "live", spread: 51_250, advice: null });
  expect(await listEvents(server, deal)).toMatchObject([
    { round: 1, action: "submit" },
    { round: 1, action: "reject" },
    { round: 2, action: "resubmit", content },
    { round: 2, action: "accept", verdicts: { price: "confirmed" } },
  ]);
});

test("the server marks each earlier item met, added, answered or open", async () => {
  const rejected = await rejectFor(deal, [
    "price",
    "contract",
    "arv",
    "repairs",
  ]);
  const contract = {
    key: buildMediaKey(getOwner(deal), "paper"),
    name: "contract.pdf",
    kind: "contract",
  };

  await resubmitDeal(server, rejected, {
    content: { askingPrice: 109_750, documents: [contract] },
    replies: { arv: { text: "Next door sold for more.", disagrees: true } },
  });

  expect(await getEarlierStates()).toEqual({
    price: "met",
    contract: "added",
    arv: "answered",
    repairs: "open",
  });
});

test.each([
  ["raising one's own ARV", { arvEstimate: 400_000 }],
  ["asking one dollar over the target", { askingPrice: 109_751 }],
])("%s leaves a price item open", async (_, content) => {
  await resubmitDeal(server, await rejectFor(deal, ["price"]), { content });

  expect(await getEarlierStates()).toEqual({ price: "open" });
});

test("a stricter standard doesn't alter advice already given", async () => {
  const rejected = await rejectFor(deal, ["price"]);
  await setCeilingPercent(65);

  await resubmitDeal(server, rejected, { content: { askingPrice: 109_750 } });

  const [, rejection, resubmission] = await listEvents(server, deal);
  expect(rejection.advice.standard.ceilingPercent).toBe(75);
  expect(resubmission.earlier).toMatchObject([
    { target: 109_750, state: "met" },
  ]);
});

test("new advice records the standard in force", async () => {
  await setCeilingPercent(70);

  await rejectFor(deal, ["price"]);

  expect((await getLastEvent(server, deal)).advice).toMatchObject({
    standard: { ceilingPercent: 70 },
    items: [{ target: 99_500 }],
  });
});

test("only an item first raised in a later round is marked new", async () => {
  const rejected = await rejectFor(deal, ["price"]);
  const resubmitted = await resubmitDeal(server, rejected, {
    content: { askingPrice: 130_000 },
  });

  await rejectFor(resubmitted, ["price", "contract"]);

  const [, firstRejection, , secondRejection] = await listEvents(server, deal);
  expect(firstRejection.advice.items).toMatchObject([{ isNew: false }]);
  expect(secondRejection.advice.items).toMatchObject([
    { reason: "price", isNew: false },
    { reason: "contract", isNew: true },
  ]);
});

test.each([
  [
    "text that names another amount than its target",
    "price",
    { text: "Please bring your price down to $100,000." },
  ],
  [
    "a target that the deal already meets",
    "price",
    { target: 140_000, text: "Please bring your price down a little." },
  ],
  [
    "a photo of another deal",
    "photos",
    { photoKeys: [buildMediaKey({ uid: "someone-else" })] },
  ],
])("an item with %s is refused", async (_, reason, edits) => {
  const { advice, figures } = await draftRejection(server, deal, [reason]);
  const items = [{ ...advice.items[0], ...edits }];

  await expectRefusal(
    rejectDeal(server, deal, { figures, advice: { items } }),
    "invalid_input",
  );
});
