import { MAX_WAITING_SUBMISSIONS } from "@gablemark/domain";
import {
  acceptDeal,
  createUser,
  getDocument,
  rejectDeal,
  resubmitDeal,
  submitDeal,
} from "../../support/server/index.js";
import {
  expectActionError,
  getOutcome,
  getOutcomes,
  startServer,
} from "../helpers.js";

let server, wholesaler, waitingDeal;

const submitAnotherDeal = (options) =>
  submitDeal(server, { wholesaler, ...options });

// Leaves room for exactly one more submission.
beforeEach(async () => {
  server = startServer();
  wholesaler = await createUser(server, "wholesaler");
  for (let count = 1; count < MAX_WAITING_SUBMISSIONS; count++) {
    waitingDeal = await submitAnotherDeal();
  }
});

test("the 26th waiting submission is refused, and its draft is kept", async () => {
  const draftPath = `users/${wholesaler.uid}/dealDrafts/extra`;
  await submitAnotherDeal();
  await server.db.doc(draftPath).set({ values: "{}", round: 0, savedAt: 1 });

  await expectActionError(
    submitAnotherDeal({ id: "extra" }),
    "submission_limit",
  );

  expect(await getDocument(server, draftPath)).not.toBeNull();
});

test("concurrent submissions can't exceed the limit", async () => {
  const outcomes = await getOutcomes([
    submitAnotherDeal(),
    submitAnotherDeal(),
  ]);

  expect(outcomes.sort()).toEqual(["ok", "submission_limit"]);
});

test("a decision makes room for another", async () => {
  await submitAnotherDeal();

  await acceptDeal(server, waitingDeal);

  expect(await getOutcome(submitAnotherDeal())).toBe("ok");
});

test("a resubmission doesn't count", async () => {
  await submitAnotherDeal();

  await resubmitDeal(server, await rejectDeal(server, waitingDeal), {
    content: { askingPrice: 130_000 },
  });

  expect(await getOutcome(submitAnotherDeal())).toBe("ok");
});
