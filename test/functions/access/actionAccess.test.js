import { dumpDatabase } from "../../support/stack/dumpDatabase.js";
import { setUpServer } from "../accounts/helpers.js";
import { expectActionError, getOutcome } from "../helpers.js";
import { ACTION_ACCESS, getExpectedOutcomes } from "./actionAccess.js";
import { ACTION_NAMES, setUpCallers } from "./callers.js";
import { VALID_INPUTS } from "./validInputs.js";

const copyCallersTo = setUpCallers();

test("the access table lists exactly the server's actions", () => {
  expect(Object.keys(ACTION_ACCESS).sort()).toEqual(ACTION_NAMES.toSorted());
});

describe.each(ACTION_NAMES)("%s", (actionName) => {
  const { allowedCallers, refusals } = getExpectedOutcomes(actionName);
  const server = setUpServer();
  let users;

  const prepareInput = (callerName) =>
    VALID_INPUTS[actionName](server, users, users[callerName]);

  const callAs = (callerName, input) =>
    server.callAction(users[callerName], actionName, input);

  async function updateAllProfiles(fields) {
    const references = await server.db.collection("users").listDocuments();
    await Promise.all(references.map((reference) => reference.update(fields)));
  }

  beforeAll(async () => {
    users = await copyCallersTo(server);
  });

  if (refusals.length > 0) {
    describe("refuses", () => {
      let input;
      let initialDump;

      beforeAll(async () => {
        input = await prepareInput(allowedCallers[0]);
        initialDump = await dumpDatabase(server);
      });

      test.each(refusals)(
        "%s with %s, and writes nothing",
        async (callerName, reason) => {
          await expectActionError(callAs(callerName, input), reason);
          expect(await dumpDatabase(server)).toEqual(initialDump);
        },
      );

      describe.each([
        ["deletedAt", "account_closed"],
        ["suspendedAt", "account_suspended"],
      ])("with %s set", (field, reason) => {
        beforeAll(() => updateAllProfiles({ [field]: new Date() }));
        afterAll(() => updateAllProfiles({ [field]: null }));

        test.each(allowedCallers.filter((name) => name !== "noRole"))(
          "%s",
          (callerName) => expectActionError(callAs(callerName, input), reason),
        );
      });
    });
  }

  test.each(allowedCallers)("allows %s", async (callerName) => {
    const input = await prepareInput(callerName);
    expect(await getOutcome(callAs(callerName, input))).toBe("ok");
  });
});
