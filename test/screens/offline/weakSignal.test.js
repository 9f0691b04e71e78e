import {
  createConnectionError,
  fillFields,
  renderApp,
  tapControl,
  waitUntilSettled,
} from "../../support/app";
import { screen } from "@testing-library/react-native";
import { DAY } from "@gablemark/domain";
import { ACTIONS } from "../../../functions/actions";
import { ACTIONS_AWAITING_NOTIFICATION } from "../../../hooks/useServerAction";
import { getServerTime } from "../../../services/ClockService";
import { APPENDING_ACTIONS } from "../../../services/RequestService";
import { DEAL_IDS } from "../../support/screens/scenario";
import {
  advanceSeconds,
  dropFirstResponse,
  neverSettle,
} from "./support/network";
import { listDocuments } from "../../support/server/documents";

test("a server that does not answer shows Offline and disables Schedule", async () => {
  await renderApp({
    user: "Jordan",
    path: `deals/${DEAL_IDS.live}`,
    backendOverrides: () => ({ ping: neverSettle }),
  });
  await advanceSeconds(10);

  expect(screen.getByText("Offline")).toBeVisible();
  expect(screen.getByRole("button", { name: /^Schedule/ })).toBeDisabled();
});

test("the inbox does not claim to be empty before the server has answered", async () => {
  await renderApp({
    user: "Dana",
    path: "inbox",
    backendOverrides: (backend) => ({
      watch(query, onData, onError) {
        if (query.collection !== "notifications")
          return backend.watch(query, onData, onError);
        onData({ data: [], confirmed: false });
        return () => {};
      },
    }),
  });

  expect(screen.getByText("Inbox")).toBeVisible();
  expect(screen.queryByText("All caught up")).toBeNull();
});

describe("a notification switch", () => {
  const LABEL = "New matches: Email";
  const getSwitch = () => screen.getByRole("switch", { name: LABEL });

  test("does not move until the server has saved it", async () => {
    await renderApp({
      user: "Jordan",
      path: "profile",
      backendOverrides: () => ({ transact: neverSettle }),
    });
    await tapControl(LABEL, "switch");

    expect(getSwitch()).toBeChecked();
    expect(screen.getByLabelText("Saving")).toBeVisible();
  });

  test("says that its save failed", async () => {
    const transact = () => Promise.reject(createConnectionError());
    await renderApp({
      user: "Jordan",
      path: "profile",
      backendOverrides: () => ({ transact }),
    });
    await tapControl(LABEL, "switch");

    expect(screen.getByText(/^We couldn’t reach/)).toBeOnTheScreen();
  });

  test("asks for a connection while offline", async () => {
    const { setOnline } = await renderApp({ user: "Jordan", path: "profile" });
    await setOnline(false);
    await tapControl(LABEL, "switch");

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });
});

test("a deal that goes live again returns to its open screen", async () => {
  let isLive = false;
  await renderApp({
    user: "Jordan",
    path: `deals/${DEAL_IDS.live}`,
    backendOverrides: (backend) => ({
      watch(query, onData, onError) {
        if (isLive || !query.doc?.endsWith(`/${DEAL_IDS.live}`))
          return backend.watch(query, onData, onError);
        onError({ code: "permission-denied" });
        return () => {};
      },
    }),
  });
  expect(screen.getByText("No longer available")).toBeVisible();

  isLive = true;
  await advanceSeconds(4);
  await waitUntilSettled();
  expect(screen.getByText("Open the Damage Report")).toBeVisible();
});

describe("on a device whose clock is a month fast", () => {
  const CLOCK_ERROR = 30 * DAY;

  async function openShowing() {
    jest.setSystemTime(Date.now() + CLOCK_ERROR);
    await renderApp({
      user: "Jordan",
      path: "showings/:showingId",
      backendOverrides: (backend) => ({
        call: async (name, ...args) =>
          name === "accounts.getTime"
            ? { now: Date.now() - CLOCK_ERROR }
            : backend.call(name, ...args),
      }),
    });
  }

  test("an upcoming showing can be canceled", async () => {
    await openShowing();
    expect(screen.getByLabelText("Cancel this showing")).toBeEnabled();
  });

  test("a lost response is asked for again", async () => {
    const call = jest
      .fn(async () => ({ now: Date.now() - CLOCK_ERROR }))
      .mockRejectedValueOnce(createConnectionError());
    await renderApp({ backendOverrides: () => ({ call }) });
    await advanceSeconds(1);

    expect(getServerTime()).toBe(Date.now() - CLOCK_ERROR);
  });

  test("the correction survives a restart without a connection", async () => {
    await openShowing();
    screen.unmount();
    await renderApp({ backendOverrides: () => ({ call: neverSettle }) });

    expect(getServerTime()).toBe(Date.now() - CLOCK_ERROR);
  });
});

describe("a request whose response is lost", () => {
  const listPaths = (db, pattern) =>
    [...db.documents.keys()].filter((path) => pattern.test(path));

  async function addNote() {
    await tapControl(/^Add a note/);
    await fillFields({ Note: "Called the title company." });
    await tapControl("Save note");
  }

  const REVIEW_SCREEN = { user: "Renee", path: `queue/${DEAL_IDS.submitted}` };

  async function loseNoteResponseAndRestart() {
    const { db } = await renderApp({
      ...REVIEW_SCREEN,
      backendOverrides: dropFirstResponse("reviews.addNote"),
    });
    await addNote();
    screen.unmount();
    await renderApp({ ...REVIEW_SCREEN, db });
    return () => listPaths(db, /\/notes\//).length;
  }

  test("is not repeated by a retry after a restart", async () => {
    const countNotes = await loseNoteResponseAndRestart();
    const noteCount = countNotes();
    await addNote();

    expect(countNotes()).toBe(noteCount);
  });

  test("can be made again once its retry is answered", async () => {
    const countNotes = await loseNoteResponseAndRestart();
    const noteCount = countNotes();
    await addNote();
    await addNote();

    expect(countNotes()).toBe(noteCount + 1);
  });
});

test.each([...APPENDING_ACTIONS, ...ACTIONS_AWAITING_NOTIFICATION])(
  "%s is a server action",
  (name) => expect(ACTIONS).toHaveProperty(name),
);

test("a change is sent again after its response was lost and another screen undid it", async () => {
  const app = await renderApp({
    user: "Jordan",
    path: "saved",
    backendOverrides: dropFirstResponse("searches.save"),
  });
  await tapControl("Alerts for Columbus flips", "switch");
  await tapControl("Edit Columbus flips");
  await tapControl("Alert me to new matches", "switch");
  await tapControl("Save changes");
  await tapControl("Alerts for Columbus flips", "switch");

  expect(
    await listDocuments(app, "savedCriteria", { label: "Columbus flips" }),
  ).toMatchObject([{ notify: false }]);
});
