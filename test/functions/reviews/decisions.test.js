import { BLANK_REPORT_FORM, HOUR } from "@gablemark/domain";
import {
  acceptDeal,
  buildMediaKey,
  buildReport,
  createUser,
  getDeal,
  getDocument,
  getOwner,
  listDocuments,
  rejectDeal,
  resubmitDeal,
  submitDeal,
} from "../../support/server/index.js";
import {
  expectActionError,
  getOutcomes,
  getReview,
  listEvents,
  listNotifications,
  NOW,
  startServer,
} from "../helpers.js";

const ROOF = { system: "roof", rating: 3, cost: 6_000 };
const LOWER_PRICE = { content: { askingPrice: 109_750 } };

let server, reviewer, deal;

beforeEach(async () => {
  server = startServer();
  reviewer = await createUser(server, "reviewer");
  deal = await submitDeal(server);
});

const getReport = ({ id }) => getDocument(server, `damageReports/${id}`);

describe("accepting", () => {
  test("publishes the report with totals that the server computed", async () => {
    const submitted = await submitDeal(server, {
      content: { askingPrice: 100_000 },
    });
    const items = [
      ROOF,
      { system: "plumbing", rating: 3, cost: 1_200 },
      { system: "hvac", rating: 2, cost: 3_000 },
    ];

    const live = await acceptDeal(server, submitted, {
      report: { items, assessedArv: 150_000 },
    });

    expect(live).toMatchObject({
      totalRepairs: 10_200,
      bigTicketCount: 2,
      spread: 39_800,
    });
    expect(await getReport(live)).toMatchObject({
      version: 1,
      totalRepairs: 10_200,
      items: [{ bigTicket: true }, { bigTicket: false }, { bigTicket: true }],
    });
  });

  test("records who decided and when", async () => {
    server.advanceClock(HOUR);

    expect(await acceptDeal(server, deal, { reviewer })).toMatchObject({
      reviewerId: reviewer.uid,
      decidedAt: NOW + HOUR,
      liveAt: NOW + HOUR,
    });
  });

  test("notifies the wholesaler", async () => {
    await acceptDeal(server, deal, { reviewer });

    expect(await listNotifications(server, "deal_accepted")).toMatchObject([
      { userId: deal.wholesalerId, dealId: deal.id, read: false },
    ]);
  });

  test.each([
    ["no report", {}],
    [
      "a system left out",
      { report: buildReport({ items: [ROOF], notApplicable: [] }) },
    ],
    ["a client's total", { report: buildReport({ totalRepairs: 1 }) }],
    [
      "a client's big-ticket mark",
      { report: buildReport({ items: [{ ...ROOF, bigTicket: false }] }) },
    ],
    ["a client's spread", { report: buildReport(), spread: 99_000 }],
    [
      "a report dated in the future",
      { report: buildReport({ assessedOn: "2027-01-13" }) },
    ],
  ])("with %s is refused and publishes nothing", async (_, fields) => {
    const input = { dealId: deal.id, version: deal.version, ...fields };

    await expectActionError(
      server.callAction(reviewer, "reviews.accept", input),
      "invalid_input",
    );

    expect(await getDeal(server, deal)).toEqual(deal);
    expect(await getReport(deal)).toBeNull();
  });
});

describe("a report's photos", () => {
  const acceptWithPhotos = (submitted, photoKeys) =>
    acceptDeal(server, submitted, {
      reviewer,
      report: { items: [{ ...ROOF, photoKeys }] },
    });

  test("may be the reviewer's own or the submission's", async () => {
    const photoKeys = [buildMediaKey(reviewer), deal.photoKeys[0]];

    await acceptWithPhotos(deal, photoKeys);

    expect((await getReport(deal)).items).toMatchObject([{ photoKeys }]);
  });

  test("may not be the wholesaler's photos of another deal", async () => {
    await expectActionError(
      acceptWithPhotos(deal, [buildMediaKey(getOwner(deal))]),
      "foreign_file",
    );
  });

  test("may come from a colleague's unfinished report of the last round", async () => {
    const colleague = await createUser(server, "reviewer");
    const photoKeys = [buildMediaKey(colleague)];
    const { systems } = BLANK_REPORT_FORM;
    const reportDraft = {
      ...BLANK_REPORT_FORM,
      systems: { ...systems, roof: { ...systems.roof, photoKeys } },
    };
    const rejected = await rejectDeal(server, deal, {
      reviewer: colleague,
      reportDraft,
    });

    await acceptWithPhotos(
      await resubmitDeal(server, rejected, LOWER_PRICE),
      photoKeys,
    );

    expect((await getReport(deal)).items).toMatchObject([{ photoKeys }]);
  });
});

describe("rejecting", () => {
  test.each([
    ["10 characters", "Too pricey"],
    ["10 characters padded with spaces", "  Too            pricey     "],
  ])("with advice of %s is refused", async (_, text) => {
    await expectActionError(
      rejectDeal(server, deal, { reviewer, advice: { text } }),
      "invalid_input",
    );
  });

  test("with 25 characters stores the advice and sends it to the wholesaler", async () => {
    const text = "Please add a roof photo..";

    const rejected = await rejectDeal(server, deal, {
      reviewer,
      advice: { text },
    });

    expect(rejected.advice).toBe(text);
    expect(await listNotifications(server, "deal_rejected")).toMatchObject([
      { userId: deal.wholesalerId, dealId: deal.id, excerpt: text },
    ]);
  });

  test("carries the figures and the unfinished report into the next round", async () => {
    const figures = { arv: 205_000, repairs: null };
    const reportDraft = {
      ...BLANK_REPORT_FORM,
      summary: "The roof is near its end.",
    };
    const rejected = await rejectDeal(server, deal, {
      reviewer,
      figures,
      reportDraft,
    });

    await resubmitDeal(server, rejected, LOWER_PRICE);

    expect(await getReview(server, deal)).toMatchObject({
      carriedFigures: figures,
      carriedReport: reportDraft,
    });
  });
});

describe("conflicting decisions", () => {
  test("of two reviewers deciding at once, one wins", async () => {
    const colleague = await createUser(server, "reviewer");

    const outcomes = await getOutcomes([
      acceptDeal(server, deal, { reviewer }),
      rejectDeal(server, deal, { reviewer: colleague }),
    ]);

    const isLive = (await getDeal(server, deal)).status === "live";
    expect(outcomes).toEqual(
      isLive ? ["ok", "already_accepted"] : ["already_rejected", "ok"],
    );
    expect(await listDocuments(server, "damageReports")).toHaveLength(
      isLive ? 1 : 0,
    );
    expect(await listEvents(server, deal)).toHaveLength(2);
    expect(await listDocuments(server, "notifications")).toHaveLength(1);
  });

  test("the later reviewer is told who decided what", async () => {
    await rejectDeal(server, deal, { reviewer });

    await expect(acceptDeal(server, deal)).rejects.toMatchObject({
      reason: "already_rejected",
      details: { reviewerId: reviewer.uid },
    });
  });

  test("the later reviewer keeps their draft", async () => {
    const draftPath = `users/${reviewer.uid}/reviewDrafts/${deal.id}`;
    const draft = { values: "{}", round: 1, savedAt: NOW };
    await server.db.doc(draftPath).set(draft);
    await acceptDeal(server, deal);

    await expectActionError(
      rejectDeal(server, deal, { reviewer }),
      "already_accepted",
    );

    expect(await getDocument(server, draftPath)).toMatchObject(draft);
  });

  test.each([
    ["accept", acceptDeal],
    ["reject", rejectDeal],
  ])("a reviewer with round 1 open can't %s round 2", async (_, decideDeal) => {
    await resubmitDeal(server, await rejectDeal(server, deal), LOWER_PRICE);

    await expectActionError(
      decideDeal(server, deal, { reviewer }),
      "deal_changed",
    );
  });
});
