import {
  deleteUser,
  suspendUser,
} from "../../../functions/accounts/closing.js";
import { deliverNotification } from "../../../functions/notifications/deliver.js";
import {
  addWindow,
  bookShowing,
  createApprovedBuyer,
  createLiveDeal,
  createUser,
  listDocuments,
} from "../../support/server/index.js";
import { startServer } from "../helpers.js";

let server, reviewer, colleague, buyer, window;

beforeEach(async () => {
  server = startServer();
  reviewer = await createUser(server, "reviewer");
  colleague = await createUser(server, "reviewer");
  buyer = await createApprovedBuyer(server, { reviewer });
  window = await addWindow(server, await createLiveDeal(server, { reviewer }));
});

const listInbox = ({ uid }) =>
  listDocuments(server, "notifications", { userId: uid });

async function deliverToReviewer() {
  const [notification] = await listInbox(reviewer);
  await deliverNotification(server, notification.id);
}

test.each([
  ["deleted", deleteUser],
  ["suspended", suspendUser],
])(
  "a booking on a %s reviewer's deal notifies each colleague once",
  async (state, closeAccount) => {
    await closeAccount(server, reviewer.uid);
    const showing = await bookShowing(server, buyer, window);
    await deliverToReviewer();
    await deliverToReviewer();

    expect(await listInbox(colleague)).toMatchObject([
      { kind: "showing_booked", showingId: showing.id },
    ]);
  },
);

test("a booking on an active reviewer's deal notifies no colleague", async () => {
  await bookShowing(server, buyer, window);
  await deliverToReviewer();

  expect(await listInbox(colleague)).toEqual([]);
});
