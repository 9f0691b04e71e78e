import {
  createConnectionError,
  fillFields,
  renderApp,
  tapControl,
} from "../support/app";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { errorReportSchema } from "@gablemark/domain";
import {
  createServerErrorReporter,
  reportUncaughtErrors,
} from "../../services/ErrorReportService";
import { DEAL_IDS } from "../support/screens/scenario.js";

const createCallableError = (message, details) =>
  Object.assign(new Error(message), { code: "functions/internal", details });

describe.each([
  [
    "a TypeError",
    new TypeError("x is undefined"),
    "Something went wrong. Try again.",
    1,
  ],
  ["no response", createConnectionError(), /Check your connection/, 0],
  [
    "an HTTP 500",
    createCallableError("INTERNAL [500]"),
    "Something went wrong. Try again.",
    1,
  ],
  [
    "an error that the server logged",
    createCallableError("Failed [500]", { reason: "server_error" }),
    /on our side/,
    0,
  ],
])(
  "a request that fails with %s",
  (description, error, expectedText, reportCount) => {
    const errorReporter = jest.fn();

    beforeEach(async () => {
      await renderApp({
        adapters: { errorReporter: errorReporter.mockClear() },
        backendOverrides: (backend) => ({
          call: (name) =>
            name === "accounts.requestCode"
              ? Promise.reject(error)
              : backend.call(name),
        }),
      });
      await fillFields({ Email: "noah@example.com" });
      await tapControl("Send code");
    });

    test(`shows ${expectedText}`, () => {
      expect(screen.getByText(expectedText)).toBeVisible();
    });

    test(`is reported ${reportCount} times`, () => {
      expect(errorReporter).toHaveBeenCalledTimes(reportCount);
    });
  },
);

test("an error during rendering is reported", async () => {
  const error = new TypeError("region is undefined");
  const errorReporter = jest.fn();
  function MapView() {
    throw error;
  }
  // React logs each error that a boundary catches.
  await console.error.withImplementation(
    () => {},
    () =>
      renderApp({
        user: "Jordan",
        path: `deals/${DEAL_IDS.live}`,
        adapters: { errorReporter, MapView },
      }),
  );
  console.error.mockClear();

  expect(errorReporter).toHaveBeenCalledWith(error, "render");
});

describe("the production reporter", () => {
  const error = new TypeError("dana@example.com is not a function");
  let call;
  let errorReporter;

  beforeEach(() => {
    call = jest.fn();
    errorReporter = createServerErrorReporter({
      backend: { call },
      appVersion: "2.0.0",
    });
  });

  test("sends a report that the server accepts", async () => {
    await errorReporter(error, "deals.submit");

    const [actionName, report] = call.mock.lastCall;
    expect(actionName).toBe("accounts.reportError");
    expect(errorReportSchema.parse(report)).toMatchObject({
      name: "TypeError",
      operation: "deals.submit",
      platform: Platform.OS,
    });
  });

  test("sends a repeated error once", async () => {
    await errorReporter(error, "render");
    await errorReporter(error, "render");

    expect(call).toHaveBeenCalledTimes(1);
  });

  test("sends an error again if its first report failed", async () => {
    call.mockRejectedValueOnce(createConnectionError());
    await errorReporter(error, "render");
    await errorReporter(error, "render");

    expect(call).toHaveBeenCalledTimes(2);
  });

  test("passes a fatal error to the default handler even if its report stalls", async () => {
    const defaultHandler = jest.fn();
    globalThis.HermesInternal = { enablePromiseRejectionTracker() {} };
    ErrorUtils.setGlobalHandler(defaultHandler);
    call.mockReturnValue(new Promise(() => {}));
    reportUncaughtErrors(errorReporter);

    ErrorUtils.reportFatalError(error);
    await jest.runOnlyPendingTimersAsync();

    expect(call).toHaveBeenCalledTimes(1);
    expect(defaultHandler).toHaveBeenCalledWith(error, true);
  });
});
