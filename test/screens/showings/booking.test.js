import { renderWithShowing } from "./support";
import { act, screen } from "@testing-library/react-native";
import { HOUR } from "@gablemark/domain";
import {
  displayClock,
  displayZonedMoment,
  displayZonedRange,
} from "../../../utils/times";
import { callActionAs, tapControl, waitUntilSettled } from "../../support/app";
import { DEAL_IDS } from "../../support/screens/scenario.js";

const SHOWING = { user: "Jordan", path: "showings/:showingId" };
const SCHEDULE = { user: "Jordan", path: `deals/${DEAL_IDS.live}/schedule` };
const NOON = Date.parse("2027-03-03T12:00-05:00");

const selectNoon = () =>
  tapControl(new RegExp(`^${displayClock(NOON)}`), "radio");

async function applyWrite(write) {
  await act(write);
  await waitUntilSettled();
}

describe("a canceled showing", () => {
  test("offers to book another time", async () => {
    const { callOff } = await renderWithShowing(SHOWING);
    await callOff();
    await tapControl("Book another time");
    await selectNoon();
    await tapControl("Confirm");

    expect(screen.getByText("Booked")).toBeVisible();
  });

  test("offers other deals once its deal has left the market", async () => {
    const app = await renderWithShowing(SHOWING);
    const { showing } = app;
    await callActionAs(app, showing.wholesalerId, "deals.withdraw", {
      dealId: showing.dealId,
    });

    expect(
      screen.getByRole("button", { name: "See other deals" }),
    ).toBeVisible();
  });

  test("turns a reschedule in progress into a new booking", async () => {
    const { callOff, getCallInputs } = await renderWithShowing(SHOWING);
    await tapControl("Reschedule");
    await selectNoon();
    await callOff();
    expect(screen.getByText("Your showing was canceled")).toBeVisible();
    await tapControl("Confirm");

    expect(getCallInputs("showings.book")).toMatchObject([{ start: NOON }]);
  });
});

test("a showing that moves under the Cancel sheet is canceled only once its new time is accepted", async () => {
  const { reschedule, getStatus } = await renderWithShowing(SHOWING);
  await tapControl("Cancel this showing");
  await reschedule();
  await tapControl("Cancel showing");
  expect(getStatus()).toBe("booked");

  await tapControl("Continue with the new time");
  await tapControl("Cancel showing");
  expect(getStatus()).toBe("cancelled");
});

describe("Schedule", () => {
  test("stops saying that a time is taken once it is free again", async () => {
    const slotTaken = { details: { reason: "slot_taken" } };
    const { db } = await renderWithShowing({
      ...SCHEDULE,
      backendOverrides: (backend) => ({
        call: (name, ...args) =>
          name === "showings.book"
            ? Promise.reject(slotTaken)
            : backend.call(name, ...args),
      }),
    });
    const slot = db.doc(`bookedSlots/${DEAL_IDS.live}_${NOON}`);
    await selectNoon();
    await tapControl("Confirm");
    await applyWrite(() => slot.set({ dealId: DEAL_IDS.live, start: NOON }));
    expect(screen.getByText(/^Someone just took/)).toBeVisible();

    await applyWrite(() => slot.delete());
    expect(screen.queryByText(/^Someone just took/)).toBeNull();
  });

  test("blocks a time at which the buyer is due at another house", async () => {
    const { db, showing } = await renderWithShowing(SCHEDULE);
    await applyWrite(() =>
      db.doc("showings/other").set({
        ...showing,
        dealId: "other",
        address: "9 Other Rd",
        start: NOON,
        end: NOON + HOUR / 2,
      }),
    );
    await selectNoon();

    expect(screen.getByText(/^You’re due at 9 Other Rd then/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
  });

  test("offers no time once the closing date has passed", async () => {
    const { db } = await renderWithShowing(SCHEDULE);
    await applyWrite(() =>
      db.doc(`deals/${DEAL_IDS.live}`).update({ closingDate: "2027-02-28" }),
    );

    expect(screen.getByText("The closing date has passed")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Confirm" })).toBeNull();
  });
});

test("the inbox tells of a move in the same zones as the showing's card", async () => {
  const { reschedule, showing } = await renderWithShowing({
    user: "Jordan",
    path: "inbox",
  });
  await reschedule();

  const [from, to] = [showing.start, showing.end].map((time) =>
    displayZonedMoment(time, showing.timeZone),
  );
  expect(
    screen.getByText(`1186 Marlowe St moved from ${from} to ${to}.`),
  ).toBeVisible();
});

test("the wholesaler sees booked times without names", async () => {
  const { showing } = await renderWithShowing({
    user: "Marcus",
    path: `my-deals/${DEAL_IDS.live}`,
  });

  expect(
    screen.getByText(displayZonedRange(showing, showing.timeZone), {
      exact: false,
    }),
  ).toBeVisible();
  expect(screen.queryByText(/Jordan/)).toBeNull();
});
