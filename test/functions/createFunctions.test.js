import { error as logError } from "firebase-functions/logger";
import { createFunctions } from "../../functions/createFunctions.js";
import { runAction } from "../../functions/lib/runAction.js";

jest.mock("firebase-functions/logger");
jest.mock("../../functions/lib/runAction.js");

const cloudFunctions = createFunctions({ secrets: ["ADAPTER_KEY"] });

// `__endpoint` is the manifest entry that a deploy reads.
test.each([
  "accounts",
  "links",
  "deliverNotification",
  "deliverAlert",
  "housekeeping",
])(
  "%s, which calls an adapter, is deployed with the secrets",
  (functionName) => {
    expect(
      cloudFunctions[functionName].__endpoint.secretEnvironmentVariables,
    ).toEqual([{ key: "ADAPTER_KEY" }]);
  },
);

test("an action receives the client's address from the last hop", async () => {
  await cloudFunctions.accounts.run({
    data: { action: "requestCode" },
    rawRequest: { headers: { "x-forwarded-for": "198.51.100.7, 192.0.2.1" } },
  });

  expect(runAction.mock.lastCall[0].clientNetwork).toBe("192.0.2.1");
});

describe("an unexpected error in an action", () => {
  const error = new TypeError("deal.photos is undefined");
  const submitDeal = () =>
    cloudFunctions.deals.run({
      auth: { uid: "dana" },
      data: { action: "submit" },
      rawRequest: { headers: {} },
    });

  beforeEach(() => {
    logError.mockClear();
    runAction.mockRejectedValue(error);
  });

  test("reaches the app as server_error", () =>
    expect(submitDeal()).rejects.toMatchObject({
      code: "internal",
      details: { reason: "server_error" },
    }));

  test("is logged with the action and uid", async () => {
    await expect(submitDeal()).rejects.toThrow();
    expect(logError).toHaveBeenCalledWith("Action failed", error, {
      action: "deals.submit",
      uid: "dana",
    });
  });
});
