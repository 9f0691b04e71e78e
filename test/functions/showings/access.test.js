import { DAY, HOUR, SLOT } from "@gablemark/domain";
import { remindBuyers } from "../../../functions/showings/reminders.js";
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
  getOutcomes,
  getShowing,
  listNotifications,
  startServer,
} from "../helpers.js";

const INSTRUCTIONS = "Lockbox on the side door, code 4821.";

let server, buyer, reviewer, deal, window, showing;

const setInstructions = (instructions, { id: dealId } = deal) =>
  server.callAction(reviewer, "showings.setAccess", { dealId, instructions });

const readInstructions = ({ id: showingId } = showing) =>
  server.callAction(
    buyer,
    "showings.access",
    { showingId },
    { requestId: "request-1" },
  );

const cancel = ({ id: showingId } = showing) =>
  server.callAction(buyer, "showings.cancel", { showingId });

beforeEach(async () => {
  server = startServer();
  deal = await createLiveDeal(server);
  reviewer = getReviewer(deal);
  buyer = await createApprovedBuyer(server, { reviewer });
  window = await addWindow(server, deal);
  await setInstructions(INSTRUCTIONS);
  showing = await bookShowing(server, buyer, window);
  server.setClock(showing.start - DAY);
});

describe("access instructions", () => {
  test.each([
    ["24 hours before the start", -DAY],
    ["until the showing ends", SLOT - 1],
  ])("are released %s", async (_, offset) => {
    server.setClock(showing.start + offset);

    expect(await readInstructions()).toEqual({
      instructions: INSTRUCTIONS,
      accessRevision: 0,
      fetchedAt: server.now,
    });
  });

  test("are refused a millisecond earlier", async () => {
    server.advanceClock(-1);

    await expectActionError(readInstructions(), "access_too_early");
  });

  test.each([
    ["the showing ends", () => server.setClock(showing.end)],
    ["the buyer cancels", () => cancel()],
    [
      "the deal is withdrawn",
      () =>
        server.callAction(getOwner(deal), "deals.withdraw", {
          dealId: deal.id,
        }),
    ],
  ])("are refused once %s", async (_, endBooking) => {
    await endBooking();

    await expectActionError(readInstructions(), "showing_closed");
  });

  test("are refused to another buyer", async () => {
    buyer = await createApprovedBuyer(server);

    await expectActionError(readInstructions(), "not_found");
  });

  test("are refused for a stored booking that lies after the closing date", async () => {
    await server.db
      .doc(`deals/${deal.id}`)
      .update({ closingDate: "2027-01-13" });

    await expectActionError(readInstructions(), "slot_after_closing");
  });

  test("are stored nowhere but on the review", async () => {
    await setInstructions("Lockbox code 7733.");
    server.setClock(showing.start - HOUR);
    await remindBuyers(server);
    await readInstructions();

    const collectionsWithCode = [];
    for (const { id } of await server.db.listCollections()) {
      if (
        JSON.stringify(await listDocuments(server, id)).includes("Lockbox code")
      )
        collectionsWithCode.push(id);
    }

    expect(collectionsWithCode).toEqual(["reviews"]);
  });
});

describe("the time of a read", () => {
  test("isn't recorded while there are no instructions", async () => {
    await setInstructions("");

    await readInstructions();

    expect(await getShowing(server, showing)).toMatchObject({
      accessReadAt: null,
    });
  });

  test.each([
    ["a cancellation", () => cancel()],
    [
      "a reschedule",
      () =>
        server.callAction(buyer, "showings.reschedule", {
          showingId: showing.id,
          ...buildSlotInput(window, showing.end),
        }),
    ],
  ])("stays on the showing after %s", async (_, changeShowing) => {
    await readInstructions();

    await changeShowing();

    expect(await getShowing(server, showing)).toMatchObject({
      accessReadAt: server.now,
    });
  });
});

describe("saving instructions", () => {
  const listAccessNotifications = () =>
    listNotifications(server, "access_changed");

  test("tells a buyer with two bookings once", async () => {
    await bookShowing(server, buyer, window, showing.end);

    await setInstructions("Code 7733.");

    expect(await listAccessNotifications()).toMatchObject([
      {
        userId: buyer.uid,
        showingId: showing.id,
        title: "Access instructions changed",
      },
    ]);
  });

  test("tells a buyer whose showing is under way", async () => {
    server.setClock(showing.end - 1);

    await setInstructions("Code 7733.");

    expect(await listAccessNotifications()).toHaveLength(1);
  });

  test("tells nobody if they are unchanged", async () => {
    await setInstructions(INSTRUCTIONS);

    expect(await listAccessNotifications()).toEqual([]);
  });

  test("doesn't tell a buyer who canceled", async () => {
    await cancel();

    await setInstructions("Code 7733.");

    expect(await listAccessNotifications()).toEqual([]);
  });
});

describe("a buyer with showings of eleven houses in one day", () => {
  let laterShowings;

  beforeEach(async () => {
    laterShowings = [];
    for (let index = 0; index < 10; index++) {
      const otherDeal = await createLiveDeal(server, { reviewer });
      await setInstructions(INSTRUCTIONS, otherDeal);
      const otherWindow = await addWindow(server, otherDeal, {
        day: "2027-01-14",
        from: 11 * 60 + index * 30,
      });
      laterShowings.push(await bookShowing(server, buyer, otherWindow));
    }
    server.setClock(showing.start - HOUR);
  });

  test("is refused the eleventh, although the other ten were canceled", async () => {
    for (const laterShowing of laterShowings) {
      await readInstructions(laterShowing);
      await cancel(laterShowing);
    }

    await expectActionError(readInstructions(), "access_limit");
  });

  test("can read one of the ten again at the door", async () => {
    for (const laterShowing of laterShowings)
      await readInstructions(laterShowing);
    server.setClock(laterShowings[0].start);

    expect(await readInstructions(laterShowings[0])).toMatchObject({
      instructions: INSTRUCTIONS,
    });
  });

  test("gets only one of the last two when asking for both at once", async () => {
    const [tenth, ...firstNine] = laterShowings;
    for (const laterShowing of firstNine) await readInstructions(laterShowing);

    const outcomes = await getOutcomes([
      readInstructions(tenth),
      readInstructions(),
    ]);

    expect(outcomes.sort()).toEqual(["access_limit", "ok"]);
  });

  test("can read another house 24 hours later", async () => {
    for (const laterShowing of laterShowings)
      await readInstructions(laterShowing);
    const nextWindow = await addWindow(server, deal, { day: "2027-01-15" });
    const nextShowing = await bookShowing(server, buyer, nextWindow);
    server.advanceClock(DAY);

    expect(await readInstructions(nextShowing)).toMatchObject({
      instructions: INSTRUCTIONS,
    });
  });
});
