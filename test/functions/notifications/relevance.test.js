import { HOUR, MINUTE } from "@gablemark/domain";
import { runScheduledJobs } from "../../../functions/housekeeping.js";
import { deliverNotification } from "../../../functions/notifications/deliver.js";
import { alertMatchingBuyers } from "../../../functions/searches/alerts.js";
import {
  addWindow,
  bookShowing,
  buildApplication,
  buildReport,
  createApprovedBuyer,
  createDeniedBuyer,
  createLiveDeal,
  createUser,
  getOwner,
  getReviewer,
  rejectDeal,
  resubmitDeal,
  saveSearch,
  submitDeal,
} from "../../support/server/index.js";
import { listNotifications, startServer } from "../helpers.js";

let server;

beforeEach(() => {
  server = startServer();
});

/** Runs the triggers that an outage held back. Returns the subjects of the mails that they sent. */
async function deliverLate(...kinds) {
  for (const kind of kinds) {
    for (const { id } of await listNotifications(server, kind))
      await deliverNotification(server, id);
  }
  return server.mailer.calls.map(({ subject }) => subject);
}

describe("a booked showing", () => {
  let buyer, showing;

  beforeEach(async () => {
    buyer = await createApprovedBuyer(server);
    const window = await addWindow(server, await createLiveDeal(server));
    showing = await bookShowing(server, buyer, window);
  });

  test("that was canceled since is mailed only as canceled", async () => {
    await server.callAction(buyer, "showings.cancel", {
      showingId: showing.id,
    });

    const subjects = await deliverLate("showing_cancelled", "showing_booked");

    expect(new Set(subjects)).toEqual(
      new Set(["Showing canceled: 418 Alder Street"]),
    );
  });

  test.each([
    [0, 1],
    [5, 0],
  ])("whose reminder is %i hours late sends %i", async (hours, expected) => {
    server.setClock(showing.start - 2 * HOUR);
    await runScheduledJobs(server);
    server.advanceClock(hours * HOUR);

    expect(await deliverLate("showing_reminder")).toHaveLength(expected);
  });
});

test("a deal that was withdrawn since is not announced as live", async () => {
  const deal = await createLiveDeal(server);
  await server.callAction(getOwner(deal), "deals.withdraw", {
    dealId: deal.id,
  });

  expect(await deliverLate("deal_accepted")).toEqual([]);
});

test("only the latest round's advice is mailed", async () => {
  const rejected = await rejectDeal(server, await submitDeal(server));
  server.advanceClock(MINUTE);
  const content = { askingPrice: 109_750 };
  const text = "The second round needs a photo of the roof.";
  await rejectDeal(server, await resubmitDeal(server, rejected, { content }), {
    advice: { text },
  });

  await deliverLate("deal_rejected");

  expect(server.mailer.calls).toMatchObject([
    { text: expect.stringContaining(text) },
  ]);
});

test("a denial is mailed while it stands", async () => {
  await createDeniedBuyer(server);

  expect(await deliverLate("qualification_decided")).toHaveLength(1);
});

test("a denial is not mailed after the buyer applied again", async () => {
  const buyer = await createDeniedBuyer(server);
  await server.callAction(buyer, "accounts.apply", buildApplication(buyer));

  expect(await deliverLate("qualification_decided")).toEqual([]);
});

describe("a reminder of two waiting deals", () => {
  let reviewer, newerDeal;

  beforeEach(async () => {
    reviewer = await createUser(server, "reviewer");
    await submitDeal(server);
    server.advanceClock(MINUTE);
    newerDeal = await submitDeal(server);
    server.advanceClock(20 * HOUR);
    await runScheduledJobs(server);
  });

  test("is mailed while both wait", async () => {
    expect(await deliverLate("review_due")).toEqual([
      "2 deals have waited 20 hours",
    ]);
  });

  test("is not mailed once one is answered", async () => {
    await rejectDeal(server, newerDeal, { reviewer });

    expect(await deliverLate("review_due")).toEqual([]);
  });
});

describe("a live deal whose report is corrected", () => {
  let deal;

  const correctReport = (reportVersion, cost, fields) =>
    server.callAction(getReviewer(deal), "reviews.correctReport", {
      dealId: deal.id,
      reportVersion,
      report: buildReport({
        items: [{ system: "roof", rating: 2, cost }],
        ...fields,
      }),
    });

  beforeEach(async () => {
    deal = await createLiveDeal(server);
  });

  test("is not announced with its earlier spread", async () => {
    await saveSearch(server, await createApprovedBuyer(server));
    await alertMatchingBuyers(server, deal);
    await correctReport(1, 74_000);

    expect(await listNotifications(server, "new_match")).toHaveLength(1);
    expect(await deliverLate("new_match")).toEqual([]);
  });

  test("twice in its ARV sends only the second mail", async () => {
    await correctReport(1, 74_000, { assessedArv: 310_000 });
    await correctReport(2, 74_000, { assessedArv: 210_000 });

    expect(await deliverLate("report_corrected")).toHaveLength(1);
  });

  test.each([
    [74_000, 2],
    [80_000, 1],
  ])("to $74,000 and then to %i sends %i mails", async (cost, expected) => {
    await correctReport(1, 74_000);
    server.advanceClock(MINUTE);
    await correctReport(2, cost, {
      summary: "The roof and its decking both need replacing.",
    });

    expect(await deliverLate("report_corrected")).toHaveLength(expected);
  });
});
