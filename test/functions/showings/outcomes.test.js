import { HOUR, MINUTE } from "@gablemark/domain";
import { runScheduledJobs } from "../../../functions/housekeeping.js";
import { isShowingNotificationCurrent } from "../../../functions/showings/notifications.js";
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
  expectActionError,
  getShowing,
  getSortedUids,
  listNotifications,
  listRecipients,
  startServer,
} from "../helpers.js";

let server, buyer, reviewer, deal, window, showing;

beforeEach(async () => {
  server = startServer();
  deal = await createLiveDeal(server);
  reviewer = getReviewer(deal);
  buyer = await createApprovedBuyer(server, { reviewer });
  window = await addWindow(server, deal);
  showing = await bookShowing(server, buyer, window);
});

const callOnShowing = (user, action, input) =>
  server.callAction(user, `showings.${action}`, {
    showingId: showing.id,
    ...input,
  });

const rescheduleTo = (start) =>
  callOnShowing(buyer, "reschedule", buildSlotInput(window, start));

describe("cancelling", () => {
  test("works until the start and tells the host and wholesaler", async () => {
    server.setClock(showing.start - 1);

    await callOnShowing(buyer, "cancel");

    expect(await getShowing(server, showing)).toMatchObject({
      status: "cancelled",
    });
    expect(await listRecipients(server, "showing_cancelled")).toEqual(
      getSortedUids([reviewer, getOwner(deal)]),
    );
  });

  test("is refused from the start on", async () => {
    server.setClock(showing.start);

    await expectActionError(callOnShowing(buyer, "cancel"), "showing_started");
  });

  test("is refused for another buyer", async () => {
    await expectActionError(
      callOnShowing(await createApprovedBuyer(server), "cancel"),
      "not_found",
    );
  });

  test("a second time doesn't free the slot that another buyer has since taken", async () => {
    await callOnShowing(buyer, "cancel");
    await bookShowing(server, await createApprovedBuyer(server), window);

    await expectActionError(callOnShowing(buyer, "cancel"), "showing_closed");

    expect(await listDocuments(server, "bookedSlots")).toHaveLength(1);
  });

  test("by a reviewer gives the reason to the buyer alone", async () => {
    const explanation = "The street is closed for repairs.";

    await callOnShowing(reviewer, "callOff", { explanation });

    expect(await getShowing(server, showing)).toMatchObject({
      status: "cancelled",
      cancelReason: explanation,
    });
    const notifications = await listNotifications(server, "showing_cancelled");
    expect(
      notifications.filter((notification) =>
        JSON.stringify(notification).includes(explanation),
      ),
    ).toMatchObject([{ userId: buyer.uid }]);
  });

  test("by a reviewer can close the slot to other buyers", async () => {
    await callOnShowing(reviewer, "callOff", {
      explanation: "The seller is away.",
      closesSlot: true,
    });

    expect(await listDocuments(server, "availabilityWindows")).toMatchObject([
      { start: showing.end, end: window.end },
    ]);
  });

  test.each([
    ["cancel", () => buyer, {}],
    ["callOff", () => reviewer, { explanation: "The seller is away." }],
  ])(
    "by %s is refused if the showing has moved from the time seen",
    async (action, getUser, input) => {
      await rescheduleTo(showing.start + HOUR);

      await expectActionError(
        callOnShowing(getUser(), action, { ...input, start: showing.start }),
        "showing_moved",
      );
    },
  );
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

  test("can be corrected", async () => {
    server.setClock(showing.end);
    await callOnShowing(reviewer, "recordOutcome", { status: "no_show" });

    await callOnShowing(reviewer, "recordOutcome", { status: "completed" });

    expect(await getShowing(server, showing)).toMatchObject({
      status: "completed",
    });
  });

  test("is refused for a canceled showing", async () => {
    await callOnShowing(buyer, "cancel");
    server.setClock(showing.end);

    await expectActionError(
      callOnShowing(reviewer, "recordOutcome", { status: "no_show" }),
      "showing_closed",
    );
  });

  test("is refused before the start", async () => {
    await expectActionError(
      callOnShowing(reviewer, "recordOutcome", { status: "no_show" }),
      "showing_not_started",
    );
  });
});

describe("a booking's notification", () => {
  async function isCurrent() {
    const [notification] = await listNotifications(server, "showing_booked");
    return isShowingNotificationCurrent(server, notification);
  }

  test("is current while the booking stands", async () => {
    expect(await isCurrent()).toBe(true);
  });

  test.each([
    ["is canceled", () => callOnShowing(buyer, "cancel")],
    ["moves", () => rescheduleTo(showing.start + HOUR)],
    ["starts", () => server.setClock(showing.start)],
  ])("is outdated once the showing %s", async (_, changeShowing) => {
    await changeShowing();

    expect(await isCurrent()).toBe(false);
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
    await rescheduleTo(newStart);

    await runHousekeepingAt(newStart - HOUR);

    expect(await listReminded()).toEqual([buyer.uid, buyer.uid]);
  });
});
