import { error as logError } from "firebase-functions/logger";
import { HOUR } from "@gablemark/domain";
import { MAX_ERROR_REPORTS_PER_HOUR } from "../../../functions/accounts/errorReports.js";
import { buildErrorReport } from "../../support/server/index.js";
import { expectActionError } from "../helpers.js";
import { setUpServer } from "./helpers.js";

jest.mock("firebase-functions/logger");

const server = setUpServer();

const sendReport = (uid, overrides) =>
  server.callAction(
    uid && { uid },
    "accounts.reportError",
    buildErrorReport(overrides),
  );

async function reachLimit(uid) {
  for (let count = 0; count < MAX_ERROR_REPORTS_PER_HOUR; count++)
    await sendReport(uid);
  logError.mockClear();
}

beforeEach(() => {
  server.advanceClock(HOUR);
  logError.mockClear();
});

test("a report is logged without its sender", async () => {
  await sendReport("dana");
  expect(logError.mock.calls).toEqual([["App error", buildErrorReport()]]);
});

test.each(["dana", null])(
  "a report from %s beyond the hourly limit is not logged",
  async (uid) => {
    await reachLimit(uid);
    await sendReport(uid);
    expect(logError).not.toHaveBeenCalled();
  },
);

test("one user's limit does not affect another's reports", async () => {
  await reachLimit("dana");
  await sendReport("owen");
  expect(logError).toHaveBeenCalledTimes(1);
});

test("free text is invalid input", () =>
  expectActionError(
    sendReport("dana", { operation: "Call 614-555-0142" }),
    "invalid_input",
  ));
