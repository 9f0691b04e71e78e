import { renderWithShowing } from "./support";
import { screen } from "@testing-library/react-native";
import { DAY, overlaps } from "@gablemark/domain";
import {
  callActionAs,
  fillFields,
  getTopLayer,
  renderApp,
  tapControl,
} from "../../support/app";
import { DEAL_IDS } from "../../support/screens/scenario.js";
import { listDocuments } from "../../support/server/documents.js";

const CALENDAR = { user: "Renee", path: "calendar" };
const DEAL_CALENDAR = { user: "Renee", path: `calendar/${DEAL_IDS.live}` };
const ADD_TIMES = { user: "Renee", path: `calendar/${DEAL_IDS.live}/add` };

describe("a no-show", () => {
  test("isn't recorded by one tap", async () => {
    const { getCallInputs } = await renderApp(CALENDAR);
    await tapControl(/Grant Holloway/);
    await tapControl("Mark no-show");

    expect(screen.getByText("Mark Grant Holloway as a no-show?")).toBeVisible();
    expect(getCallInputs("showings.recordOutcome")).toEqual([]);
  });

  test("can be corrected from the history", async () => {
    await renderApp(CALENDAR);
    await tapControl(/Grant Holloway/);
    await tapControl("Mark no-show");
    await tapControl("They didn’t come");
    await tapControl("History", "radio");
    await tapControl(/No-show/);
    await tapControl("Change to completed");

    expect(screen.getAllByTestId("showing-row")[0]).toHaveTextContent(
      /Completed/,
    );
  });
});

test("each booking of a house without access instructions is flagged", async () => {
  const { setInstructions } = await renderWithShowing(CALENDAR);
  expect(screen.queryByText("No access instructions yet")).toBeNull();

  await setInstructions("");
  expect(screen.getAllByText("No access instructions yet")).toHaveLength(3);
});

test("a buyer who read the instructions stays listed after a cancellation", async () => {
  const { callOff } = await renderWithShowing(DEAL_CALENDAR);
  await callOff();
  await tapControl(/Read by 1 buyer/);

  expect(getTopLayer().getByText(/^Jordan/)).toBeVisible();
  expect(getTopLayer().getByText("Canceled")).toBeVisible();
});

test("a time that was called off can be closed from the history", async () => {
  const app = await renderWithShowing(CALENDAR);
  await app.callOff();
  await tapControl("History", "radio");
  await tapControl(/Jordan/);
  await tapControl("Close this time");

  const windows = await listDocuments(app, "availabilityWindows", {
    dealId: DEAL_IDS.live,
  });
  expect(windows.filter((window) => overlaps(window, app.showing))).toEqual([]);
});

describe("Every day until closing, over days that have times already,", () => {
  let app;

  beforeEach(async () => {
    app = await renderApp(ADD_TIMES);
    await tapControl("Every day until closing", "checkbox");
    await tapControl("Open these times");
  });

  test("names the first time at fault and the open time that it overlaps", () => {
    expect(
      screen.getByText("Wed, Mar 3, 9:00 AM to 5:00 PM EST"),
    ).toBeVisible();
    expect(
      screen.getByText(/^It overlaps what is already open: \d/),
    ).toBeVisible();
  });

  test("opens the other days after leaving those out", async () => {
    await tapControl("Leave out the 6 days that don’t fit");
    await tapControl("Open these times");

    const { closingDate } = app.db.documents.get(`deals/${DEAL_IDS.live}`);
    expect(app.getCallInputs("showings.addTimes")[1].days.at(-1)).toBe(
      closingDate,
    );
    expect(screen.getByText("Open times")).toBeVisible();
  });

  test("names both zones when the clocks change in between", () => {
    expect(screen.getByText(/\(EST, then EDT\)/)).toBeVisible();
  });
});

describe("instructions that a colleague changes during an edit", () => {
  const dealId = DEAL_IDS.live;
  let app;
  const readInstructions = async () =>
    (await app.backend.read(`reviews/${dealId}`)).accessInstructions;

  beforeEach(async () => {
    app = await renderApp({ user: "Renee", path: `calendar/${dealId}` });
    await tapControl(/^Access instructions/);
    await fillFields({ "How to get in": "Code 4172. Park in the alley." });
    await callActionAs(app, "sam", "showings.setAccess", {
      dealId,
      instructions: "Code 9001.",
    });
    await tapControl("Save");
  });

  test("are not overwritten by the first save", async () => {
    expect(await readInstructions()).toBe("Code 9001.");
  });

  test("are replaced by a second save", async () => {
    await tapControl("Save");

    expect(await readInstructions()).toBe("Code 4172. Park in the alley.");
  });
});

describe("showings that have had no outcome for days", () => {
  beforeEach(async () => {
    jest.setSystemTime(Date.now() + 20 * DAY);
    await renderApp({ user: "Renee", path: "calendar" });
  });

  test("are not listed among the bookings", () => {
    expect(screen.getByText("No showings booked")).toBeVisible();
  });

  test("are listed under To mark", async () => {
    await tapControl("To mark", "radio");

    expect(screen.getAllByText("Mark completed or no-show")[0]).toBeVisible();
  });
});
