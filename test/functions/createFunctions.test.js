import { createFunctions } from "../../functions/createFunctions.js";

const cloudFunctions = createFunctions({ secrets: ["ADAPTER_KEY"] });

// `__endpoint` is the manifest entry that a deploy reads.
test.each(["accounts", "deliverNotification", "housekeeping"])(
  "%s, which calls an adapter, is deployed with the secrets",
  (functionName) => {
    expect(
      cloudFunctions[functionName].__endpoint.secretEnvironmentVariables,
    ).toEqual([{ key: "ADAPTER_KEY" }]);
  },
);
