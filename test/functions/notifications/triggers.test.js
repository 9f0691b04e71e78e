import {
  buildAdvice,
  createApprovedBuyer,
  createLiveDeal,
  createUser,
  saveSearch,
  submitDeal,
} from "../../support/server/index.js";
import {
  call,
  mailTo,
  PROJECT_ID,
  sessionFor,
} from "../../support/stack/index.js";
import { startServer } from "../helpers.js";

// These run in the stack's own project, the only one whose writes fire the deployed triggers.

let server;

beforeEach(() => {
  server = startServer({ projectId: PROJECT_ID, now: null });
});

/** Resolves to the subjects in the user's mailbox once a notification of `kind` is emailed. */
async function waitForEmail(user, kind) {
  const emailed = server.db
    .collection("notifications")
    .where("userId", "==", user.uid)
    .where("kind", "==", kind);
  let unsubscribe;
  await new Promise((resolve, reject) => {
    unsubscribe = emailed.onSnapshot(({ docs }) => {
      if (docs.some((doc) => doc.get("deliveredBy").includes("email")))
        resolve();
    }, reject);
  });
  unsubscribe();
  return (await mailTo(user.email)).map(({ subject }) => subject);
}

async function rejectOverHttp(reviewer, deal) {
  return call(await sessionFor(reviewer.email), "reviews", {
    action: "reject",
    input: { dealId: deal.id, version: deal.version, advice: buildAdvice() },
  });
}

test("a rejection sent over HTTP reaches the wholesaler's mailbox", async () => {
  const wholesaler = await createUser(server, "wholesaler");
  const deal = await submitDeal(server, { wholesaler });

  await rejectOverHttp(await createUser(server, "reviewer"), deal);

  expect(await waitForEmail(wholesaler, "deal_rejected")).toEqual([
    "Your deal needs changes: 418 Alder Street",
  ]);
});

test("a refusal over HTTP carries its reason and details", async () => {
  const deal = await createLiveDeal(server);

  await expect(
    rejectOverHttp(await createUser(server, "reviewer"), deal),
  ).rejects.toMatchObject({
    code: "failed-precondition",
    details: { reason: "already_accepted", reviewerId: deal.reviewerId },
  });
});

test("an acceptance alerts a matching buyer", async () => {
  const boise = { lat: 43.615, lng: -116.2023 };
  const buyer = await createApprovedBuyer(server);
  await saveSearch(server, buyer, {
    centerLat: boise.lat,
    centerLng: boise.lng,
  });

  await createLiveDeal(server, { content: boise });

  expect(await waitForEmail(buyer, "new_match")).toContain(
    "A new deal matches your search: 418 Alder Street",
  );
});
