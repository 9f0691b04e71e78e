import * as fc from "fast-check";
import { ActionError } from "@gablemark/domain";
import {
  dumpDatabase,
  restoreDatabase,
} from "../../support/stack/dumpDatabase.js";
import { setUpServer } from "../accounts/helpers.js";
import { getExpectedOutcomes } from "./actionAccess.js";
import { mutateOneNode, MUTATIONS } from "./arbitraries.js";
import { ACTION_NAMES, setUpCallers } from "./callers.js";
import { VALID_INPUTS } from "./validInputs.js";

// For a longer search: FUZZ_SEED=7 FUZZ_SCALE=20 npm run test:server -- invalidInput
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const SCALE = Number(process.env.FUZZ_SCALE ?? 1);

const RUN_COUNTS = { malformed: 20, oversize: 5, "deeply nested": 5 };

const copyCallersTo = setUpCallers();

describe.each(ACTION_NAMES)("%s", (actionName) => {
  const server = setUpServer();
  let caller;
  let validInput;
  let initialDump;

  beforeAll(async () => {
    const users = await copyCallersTo(server);
    caller = users[getExpectedOutcomes(actionName).allowedCallers[0]];
    validInput = await VALID_INPUTS[actionName](server, users, caller);
    initialDump = await dumpDatabase(server);
  });

  async function expectRefusalOrValidResult(input) {
    const outcome = await server
      .callAction(caller, actionName, input)
      .catch((error) =>
        error instanceof ActionError ? error : Promise.reject(error),
      );

    if (!(outcome instanceof ActionError)) {
      // A callable cannot encode NaN or Infinity, and would answer "internal".
      expect(JSON.parse(JSON.stringify(outcome))).toEqual(outcome);
      await restoreDatabase(server, initialDump);
    } else if (outcome.reason === "code_wrong") {
      // The one refusal that writes: it counts the attempt.
      await restoreDatabase(server, initialDump);
    } else {
      expect(await dumpDatabase(server)).toEqual(initialDump);
    }
  }

  test.each(Object.keys(MUTATIONS))(
    "%s input gives a valid result, or a refusal and no write",
    (kind) =>
      fc.assert(
        fc.asyncProperty(
          mutateOneNode(validInput, MUTATIONS[kind]),
          expectRefusalOrValidResult,
        ),
        { seed: SEED, numRuns: RUN_COUNTS[kind] * SCALE },
      ),
  );
});
