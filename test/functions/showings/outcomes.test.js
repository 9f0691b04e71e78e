import { HOUR, MINUTE } from "@gablemark/domain";
import { runScheduledJobs } from "../../../functions/housekeeping.js";
import { deliverNotification } from "../../../functions/notifications/deliver.js";
import {
  addWindow,
  bookShowing,
  buildSlotInput,
  createApprovedBuyer,
  createLiveDeal,
  getOwner,
  getReviewer,
  listDocuments,
} from "../../support/server/index.js";
import {
  expectRefusal,
  getShowing,
  listNotifications,
  listRecipients,
  startServer,
} from "../helpers.js";

const INSTRUCTIONS = "Lockbox on the side door, code 4821.";

let server, buyer, reviewer, deal, window, showing;

beforeEach(async () => {
  server = startServer();
  deal = await createLiveDeal(server);
  reviewer = getReviewer(deal);
  buyer = await createApprovedBuyer(server, { reviewer });
  window = await addWindow(server, deal);
  await server.callAction(reviewer, "showings.setAccess", {
    dealId: deal.id,
    instructions: INSTRUCTIONS,
  });
  showing = await bookShowing(server, buyer, window);
});

const callOnShowing = (user, action, input) =>
  server.callAction(user, `showings.${action}`, {
    showingId: showing.id,
    ...input,
  });

describe("cancelling", () => {
  test("works until the start and tells the reviewer", async () => {
    server.setClock(showing.start - 1);

    await callOnShowing(buyer, "cancel");

    expect(await getShowing(server, showing)).toMatchObject({
      status: "cancelled",
    });
    expect(await listRecipients(server, "showing_cancelled")).toEqual([
      reviewer.uid,
    ]);
  });

  test("is refused from the start on", async () => {
    server.setClock(showing.start);

    await expectRefusal(callOnShowing(buyer, "cancel"), "showing_started");
  });

  test("is refused for another buyer", async () => {
    await expectRefusal(
      callOnShowing(await createApprovedBuyer(server), "cancel"),
      "not_found",
    );
  });

  test("a second time doesn't free the slot that another buyer has since taken", async () => {
    await callOnShowing(buyer, "cancel");
    await bookShowing(server, await createApprovedBuyer(server), window);

    await expectRefusal(callOnShowing(buyer, "cancel"), "showing_closed");

    expect(await listDocuments(server, "bookedSlots")).toHaveLength(1);
  });

  test("by a reviewer gives the buyer the reason", async () => {
    const explanation = "The street is closed for repairs.";

    await callOnShowing(reviewer, "callOff", { explanation });

    expect(await getShowing(server, showing)).toMatchObject({
      status: "cancelled",
      cancelReason: explanation,
    });
    expect(await listNotifications(server, "showing_cancelled")).toMatchObject([
      { userId: buyer.uid, body: expect.stringContaining(explanation) },
    ]);
  });
});

describe("an outcome", () => {
  test.each(["completed", "no_show"])(
    "of %s is recorded once the showing has started",
    async (status) => {
      server.setClock(showing.start);

      await callOnShowing(reviewer, "recordOutcome", { status });

      expect(await getShowing(server, showing)).toMatchObject({ status });
    },
  );

  test("is refused before the start", async () => {
    await expectRefusal(
      callOnShowing(reviewer, "recordOutcome", { status: "no_show" }),
      "showing_not_started",
    );
  });
});

describe("access instructions", () => {
  test("are readable by the booked buyer until the showing ends", async () => {
    server.setClock(showing.end - 1);

    expect(await callOnShowing(buyer, "access")).toEqual({
      instructions: INSTRUCTIONS,
    });
  });

  test.each([
    ["the showing ends", () => server.setClock(showing.end)],
    ["the buyer cancels", () => callOnShowing(buyer, "cancel")],
    [
      "the deal is withdrawn",
      () =>
        server.callAction(getOwner(deal), "deals.withdraw", {
          dealId: deal.id,
        }),
    ],
  ])("are refused once %s", async (_, endBooking) => {
    await endBooking();

    await expectRefusal(callOnShowing(buyer, "access"), "showing_closed");
  });

  test("are refused to another buyer", async () => {
    await expectRefusal(
      callOnShowing(await createApprovedBuyer(server), "access"),
      "not_found",
    );
  });

  test("appear in no email and no document that a buyer can read", async () => {
    server.setClock(showing.start - HOUR);
    await runScheduledJobs(server);
    const [reminder] = await listNotifications(server, "showing_reminder");
    await deliverNotification(server, reminder.id);

    const documents = await Promise.all(
      [
        "deals",
        "damageReports",
        "availabilityWindows",
        "showings",
        "notifications",
      ].map((name) => listDocuments(server, name)),
    );

    expect(server.mailer.calls).toHaveLength(1);
    expect(JSON.stringify([documents, server.mailer.calls])).not.toContain(
      "Lockbox",
    );
  });
});

describe("the reminder", () => {
  async function runHousekeepingAt(time) {
    server.setClock(time);
    await runScheduledJobs(server);
  }

  const listReminded = () => listRecipients(server, "showing_reminder");

  test("isn't sent over two hours ahead", async () => {
    await runHousekeepingAt(showing.start - 2 * HOUR - 1);

    expect(await listReminded()).toEqual([]);
  });

  test("is sent once, however many runs follow", async () => {
    await runHousekeepingAt(showing.start - 2 * HOUR);
    await runHousekeepingAt(showing.start - 5 * MINUTE);

    expect(await listReminded()).toEqual([buyer.uid]);
  });

  test("is sent once by two overlapping runs", async () => {
    server.setClock(showing.start - HOUR);

    await Promise.all([runScheduledJobs(server), runScheduledJobs(server)]);

    expect(await listReminded()).toEqual([buyer.uid]);
  });

  test("isn't sent after the start", async () => {
    await runHousekeepingAt(showing.start);

    expect(await listReminded()).toEqual([]);
  });

  test("isn't sent for a cancelled showing", async () => {
    await callOnShowing(buyer, "cancel");

    await runHousekeepingAt(showing.start - HOUR);

    expect(await listReminded()).toEqual([]);
  });

  test("is sent again for a rescheduled time", async () => {
    const newStart = showing.start + 3 * HOUR;
    await runHousekeepingAt(showing.start - HOUR);
    await callOnShowing(buyer, "reschedule", buildSlotInput(window, newStart));

    await runHousekeepingAt(newStart - HOUR);

    expect(await listReminded()).toEqual([buyer.uid, buyer.uid]);
  });
});
