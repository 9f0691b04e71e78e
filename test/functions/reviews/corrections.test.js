import { HOUR, reportToForm, SLOT } from "@gablemark/domain";
import {
  acceptDeal,
  addWindow,
  bookShowing,
  buildReport,
  createApprovedBuyer,
  createLiveDeal,
  createUser,
  getDeal,
  getDocument,
  getOwner,
  getReviewer,
  listDocuments,
  makeOffer,
} from "../../support/server/index.js";
import {
  expectActionError,
  getLastEvent,
  getReview,
  getSortedUids,
  listNotifications,
  listRecipients,
  NOW,
  startServer,
} from "../helpers.js";

const ROOF = { system: "roof", rating: 3, cost: 1_200 };
const CORRECTION = {
  items: [{ ...ROOF, rating: 2, cost: 6_000 }],
  assessedArv: 190_000,
};

let server, reviewer, deal;

beforeEach(async () => {
  server = startServer();
  reviewer = await createUser(server, "reviewer");
  deal = await createLiveDeal(server, { report: { items: [ROOF] } });
});

const correctReport = (overrides = CORRECTION) =>
  server.callAction(reviewer, "reviews.correctReport", {
    dealId: deal.id,
    reportVersion: 1,
    report: buildReport(overrides),
  });

const callAsOwner = (action, input) =>
  server.callAction(getOwner(deal), action, { dealId: deal.id, ...input });

const changePrice = () =>
  callAsOwner("deals.revise", { askingPrice: 130_000, occupancy: "vacant" });

describe("a correction", () => {
  test("raises the version and recomputes the live deal's figures", async () => {
    server.advanceClock(HOUR);

    await correctReport();

    expect(await getDocument(server, `damageReports/${deal.id}`)).toMatchObject(
      {
        version: 2,
        totalRepairs: 6_000,
      },
    );
    expect(await getDeal(server, deal)).toMatchObject({
      status: "live",
      liveAt: NOW,
      reportVersion: 2,
      totalRepairs: 6_000,
      spread: 49_000,
    });
  });

  test("names its reviewer in the timeline", async () => {
    await correctReport();

    expect((await getLastEvent(server, deal)).reviewerId).toBe(reviewer.uid);
  });

  test("notifies the wholesaler and each booked buyer once", async () => {
    const buyer = await createApprovedBuyer(server);
    await createApprovedBuyer(server);
    const window = await addWindow(server, deal);
    await bookShowing(server, buyer, window);
    await bookShowing(server, buyer, window, window.start + SLOT);

    await correctReport();

    expect(await listRecipients(server, "report_corrected")).toEqual(
      getSortedUids([getOwner(deal), buyer]),
    );
  });

  test("notifies a buyer with an open offer", async () => {
    const buyer = await createApprovedBuyer(server);
    await makeOffer(server, buyer, deal);

    await correctReport();

    expect(await listRecipients(server, "report_corrected")).toContain(
      buyer.uid,
    );
  });

  test("says what changed", async () => {
    await correctReport();

    const [{ body }] = await listNotifications(server, "report_corrected");
    expect(body).toBe(
      "We corrected the report on 418 Alder Street. Roof: Poor, $6,000 (was Fair, $1,200). After-repair value: $190,000 (was $205,000). Repairs now total $6,000.",
    );
  });

  test("is refused when it changes nothing", async () => {
    await expectActionError(
      correctReport({ items: [ROOF] }),
      "report_unchanged",
    );
  });

  test("is refused when a colleague corrected the report first", async () => {
    await correctReport();

    await expectActionError(correctReport(), "report_changed");
  });

  test("is refused once the deal has left the market", async () => {
    await callAsOwner("deals.withdraw");

    await expectActionError(correctReport(), "wrong_status");
  });
});

test("every replaced version is kept, through corrections and later rounds", async () => {
  server.advanceClock(HOUR);
  await correctReport();
  await changePrice();
  await acceptDeal(server, await getDeal(server, deal));

  expect(
    await listDocuments(server, `damageReports/${deal.id}/earlierVersions`),
  ).toMatchObject([
    {
      version: 1,
      totalRepairs: 1_200,
      reviewerId: deal.reviewerId,
      publishedAt: NOW,
    },
    { version: 2, totalRepairs: 6_000, reviewerId: reviewer.uid },
  ]);
});

describe("a correction in progress when the price changes", () => {
  beforeEach(async () => {
    const correction1 = {
      ...reportToForm(buildReport(CORRECTION)),
      base: reportToForm(buildReport({ items: [ROOF] })),
    };
    await server.db
      .doc(`users/${reviewer.uid}/reviewDrafts/${deal.id}`)
      .set({ round: 1, values: JSON.stringify({ correction1 }) });
    await server.callAction(reviewer, "reviews.recordProgress", {
      dealId: deal.id,
      round: 1,
      systemsDone: 10,
      isCorrection: true,
    });
    await changePrice();
  });

  test("shows on the queue row", async () => {
    expect((await getReview(server, deal)).startedReports).toEqual({
      [reviewer.uid]: 10,
    });
  });

  test("can be copied by the colleague who reviews the new price", async () => {
    const { report } = await server.callAction(
      getReviewer(deal),
      "reviews.copyColleagueReport",
      { dealId: deal.id, reviewerId: reviewer.uid },
    );

    expect(report).toEqual(reportToForm(buildReport(CORRECTION)));
  });
});
