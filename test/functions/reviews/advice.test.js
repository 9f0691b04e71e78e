import { reportToForm } from "@gablemark/domain";
import {
  acceptDeal,
  buildMediaKey,
  buildReport,
  rejectDeal,
  resubmitDeal,
  submitDeal,
} from "../../support/server/index.js";
import {
  buildRejection,
  expectActionError,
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
  rejectDeal(server, submitted, buildRejection(reasons));

const setCeilingPercent = (ceilingPercent) =>
  server.db.doc("settings/review").set({ ceilingPercent });

const getReasons = ({ advice }) => advice.items.map(({ reason }) => reason);

test("the worked deal's advice gives $109,750 to ask and $104,750 for the seller", async () => {
  const rejected = await rejectFor(deal, ["price"]);

  expect(rejected.advice).toContain("$109,750");
  expect(rejected.advice).toContain("$104,750");
  expect((await getLastEvent(server, deal)).advice).toMatchObject({
    figures: { arv: 205_000, repairs: 44_000 },
    items: [{ reason: "price", target: 109_750 }],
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

test("a finished report's total replaces the typed repair figure", async () => {
  await rejectDeal(server, deal, {
    ...buildRejection(["price"]),
    figures: { arv: 205_000, repairs: 9_000 },
    reportDraft: reportToForm(buildReport()),
  });

  expect((await getLastEvent(server, deal)).advice).toMatchObject({
    figures: { repairs: 44_000 },
    items: [{ target: 109_750 }],
  });
});

describe("a later rejection with only free text", () => {
  let resubmitted;

  beforeEach(async () => {
    const rejected = await rejectFor(deal, ["price", "contract", "title"]);
    resubmitted = await resubmitDeal(server, rejected, {
      content: { askingPrice: 109_750 },
      replies: { title: { text: "I will look into it.", disagrees: false } },
    });
  });

  test("carries every item that is still open", async () => {
    await rejectDeal(server, resubmitted);

    expect(getReasons(await getLastEvent(server, deal))).toEqual([
      "contract",
      "title",
    ]);
  });

  test("records a verdict on every earlier item", async () => {
    await rejectDeal(server, resubmitted, { verdicts: { title: "confirmed" } });

    expect((await getLastEvent(server, deal)).verdicts).toEqual({
      price: "confirmed",
      contract: "reopened",
      title: "confirmed",
    });
  });
});

test("a stricter standard doesn't reopen a target that was met", async () => {
  const rejected = await rejectFor(deal, ["price"]);
  await setCeilingPercent(65);
  const resubmitted = await resubmitDeal(server, rejected, {
    content: { askingPrice: 109_750 },
  });

  await rejectFor(resubmitted, ["title"]);

  expect(getReasons(await getLastEvent(server, deal))).toEqual(["title"]);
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
  ["text of its own", { reason: "price", text: "Please ask for $100,000." }],
  ["a price over the standard's", { reason: "price", target: 109_751 }],
  ["an ARV target apart from the figures", { reason: "arv", target: 200_000 }],
  [
    "a date nearer than the standard allows",
    { reason: "time", target: "2027-01-17" },
  ],
])("an item with %s is refused", async (_, item) => {
  await expectActionError(
    rejectDeal(server, deal, {
      ...buildRejection([]),
      advice: { items: [item] },
    }),
    "invalid_input",
  );
});

test("an item can't point at a photo of another deal", async () => {
  const photoKeys = [deal.photoKeys[0], buildMediaKey({ uid: "someone-else" })];

  await rejectDeal(server, deal, {
    advice: { items: [{ reason: "photos", photoKeys }] },
  });

  const [item] = (await getLastEvent(server, deal)).advice.items;
  expect(item.photoKeys).toEqual([deal.photoKeys[0]]);
});
