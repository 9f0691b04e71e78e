import { renderWithShowing } from "./support";
import { screen } from "@testing-library/react-native";
import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from "expo-calendar/legacy";
import { Platform } from "react-native";
import { takeErrorReports, tapControl } from "../../support/app";

const OPTIONS = { user: "Jordan", path: "showings/:showingId" };
const IS_IOS = Platform.OS === "ios";

const answerForm = (action) =>
  createEventInCalendarAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(() => resolve({ action }), 500)),
  );

const setSystemVersion = (version) =>
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);

beforeEach(() => {
  createEventInCalendarAsync.mockReset();
  requestCalendarPermissionsAsync.mockReset();
  setSystemVersion(IS_IOS ? "17.0" : 34);
  answerForm(IS_IOS ? "saved" : "done");
});

async function addToCalendar() {
  const app = await renderWithShowing(OPTIONS);
  await tapControl("Add to calendar");
  return app;
}

test("opens the system's form without a permission or the access code", async () => {
  await addToCalendar();

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: "Showing: 1186 Marlowe St",
    location: expect.stringMatching(/^1186 Marlowe St, Columbus, OH/),
    notes: "The access instructions are in Gablemark under Showings.",
    startDate: new Date("2027-03-03T09:30-05:00"),
    endDate: new Date("2027-03-03T10:00-05:00"),
  });
});

test("says so when the form can't open", async () => {
  createEventInCalendarAsync.mockRejectedValue(new Error("No calendar app"));
  await addToCalendar();

  expect(
    screen.getByText("Your calendar couldn’t be opened."),
  ).toBeOnTheScreen();
  expect(takeErrorReports()).toEqual(["addToCalendar"]);
});

test.each([
  ["reschedule", "Move it in your calendar too"],
  ["callOff", "Delete it from your calendar too"],
])("after %s, an added showing says “%s”", async (change, expected) => {
  const app = await addToCalendar();
  await app[change]();

  expect(screen.getByText(expected)).toBeVisible();
});

test("a showing that was never added says nothing of the calendar", async () => {
  const { callOff } = await renderWithShowing(OPTIONS);
  await callOff();

  expect(screen.queryByText(/your calendar/)).toBeNull();
});

if (IS_IOS) {
  test("a form that was canceled doesn't count as added", async () => {
    answerForm("canceled");
    const { callOff } = await addToCalendar();
    await callOff();

    expect(screen.queryByText(/your calendar/)).toBeNull();
  });

  test("iOS 16 offers Settings when permission is denied", async () => {
    setSystemVersion("16.7");
    requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });
    await addToCalendar();

    expect(createEventInCalendarAsync).not.toHaveBeenCalled();
    expect(screen.getByRole("button", { name: "Open Settings" })).toBeVisible();
  });
}
