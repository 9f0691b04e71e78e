import { SLOT } from "@gablemark/domain";
import {
  addWindow,
  bookShowing,
  buildSlotInput,
  createApprovedBuyer,
  createLiveDeal,
  listDocuments,
} from "../../support/server/index.js";
import {
  expectActionError,
  getShowing,
  listNotifications,
  startServer,
} from "../helpers.js";

let server, buyer, deal, window;

beforeEach(async () => {
  server = startServer();
  buyer = await createApprovedBuyer(server);
  deal = await createLiveDeal(server);
  window = await addWindow(server, deal);
});

const getSlotStart = (index) => window.start + index * SLOT;
const bookSlot = (index, user = buyer) =>
  bookShowing(server, user, window, getSlotStart(index));
const listTakenStarts = async () =>
  (await listDocuments(server, "bookedSlots")).map(({ start }) => start);

describe("a buyer who holds two showings", () => {
  let first;

  beforeEach(async () => {
    first = await bookSlot(0);
    await bookSlot(1);
  });

  const rescheduleFirst = (slotInput) =>
    server.callAction(buyer, "showings.reschedule", {
      showingId: first.id,
      ...slotInput,
    });
  const rescheduleTo = (index) =>
    rescheduleFirst(buildSlotInput(window, getSlotStart(index)));

  test("can't book a third", async () => {
    await expectActionError(bookSlot(2), "showing_limit");
  });

  test("can book another deal", async () => {
    const otherWindow = await addWindow(server, await createLiveDeal(server));

    expect(
      await bookShowing(server, buyer, otherWindow, getSlotStart(2)),
    ).toMatchObject({
      status: "booked",
    });
  });

  test("can't book another deal at the same time", async () => {
    const otherWindow = await addWindow(server, await createLiveDeal(server));

    await expectActionError(
      bookShowing(server, buyer, otherWindow),
      "showing_overlap",
    );
  });

  test("can't reschedule one onto the time of a showing of another deal", async () => {
    const otherWindow = await addWindow(server, await createLiveDeal(server));
    await bookShowing(server, buyer, otherWindow, getSlotStart(4));

    await expectActionError(rescheduleTo(4), "showing_overlap");
  });

  test("is told from when to when a showing moved, like the host and wholesaler", async () => {
    await rescheduleTo(4);

    const body = expect.stringMatching(
      /^418 Alder Street moved from Thu, Jan 14, 10:00\sAM EST to Thu, Jan 14, 12:00\sPM EST\.$/,
    );
    expect(await listNotifications(server, "showing_moved")).toMatchObject([
      { body },
      { body },
      { body },
    ]);
  });

  test("can book the same slot again after cancelling it", async () => {
    await server.callAction(buyer, "showings.cancel", { showingId: first.id });

    expect(await bookSlot(0)).toMatchObject({ status: "booked" });
  });

  test("can book again once one has ended", async () => {
    server.setClock(first.end);

    expect(await bookSlot(4)).toMatchObject({ status: "booked" });
  });

  test("can reschedule one, which frees its slot", async () => {
    await rescheduleTo(4);

    expect(await getShowing(server, first)).toMatchObject({
      status: "booked",
      start: getSlotStart(4),
    });
    expect(await listTakenStarts()).toEqual([getSlotStart(1), getSlotStart(4)]);
  });

  test("still holds two after the rescheduled one's old time has passed", async () => {
    await rescheduleTo(4);
    server.setClock(first.end);

    await expectActionError(bookSlot(6), "showing_limit");
  });

  test("keeps the old booking when rescheduling to a taken slot", async () => {
    await bookSlot(4, await createApprovedBuyer(server));

    await expectActionError(rescheduleTo(4), "slot_taken");

    expect(await getShowing(server, first)).toEqual(first);
    expect(await listTakenStarts()).toEqual([0, 1, 4].map(getSlotStart));
  });

  test("keeps the slot when rescheduling to the same time", async () => {
    expect(await rescheduleTo(0)).toEqual({ showingId: first.id });

    expect(await listTakenStarts()).toEqual([0, 1].map(getSlotStart));
  });

  test("can't reschedule one that has started", async () => {
    server.setClock(first.start);

    await expectActionError(rescheduleTo(4), "showing_started");
  });

  test("can't reschedule one onto another deal", async () => {
    const otherWindow = await addWindow(server, await createLiveDeal(server));

    await expectActionError(
      rescheduleFirst(buildSlotInput(otherWindow)),
      "not_found",
    );
  });
});
