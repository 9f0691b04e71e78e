import { getClaimHolder, HOUR, MINUTE } from "@gablemark/domain";
import { suspendUser } from "../../../functions/accounts/closing.js";
import {
  createUser,
  listDocuments,
  rejectDeal,
  resubmitDeal,
  submitDeal,
} from "../../support/server/index.js";
import {
  createMany,
  expectActionError,
  getReview,
  NOW,
  startServer,
} from "../helpers.js";

let server, reviewer, colleague, deal;

beforeEach(async () => {
  server = startServer();
  reviewer = await createUser(server, "reviewer");
  colleague = await createUser(server, "reviewer");
  deal = await submitDeal(server);
});

const claimDeal = (user, input) =>
  server.callAction(user, "reviews.claim", { dealId: deal.id, ...input });
const releaseDeal = (user) =>
  server.callAction(user, "reviews.release", { dealId: deal.id });
const claimNext = async (user) =>
  (await server.callAction(user, "reviews.claimNext")).dealId;
const getHolder = async () =>
  getClaimHolder(await getReview(server, deal), server.now);

function submitNewerDeal() {
  server.advanceClock(1_000);
  return submitDeal(server);
}

describe("a claimed deal", () => {
  beforeEach(() => claimDeal(reviewer));

  test("can't be claimed by a colleague", async () => {
    expect(await claimDeal(colleague)).toEqual({ claimed: false });
    expect(await getHolder()).toBe(reviewer.uid);
  });

  test("can be taken over", async () => {
    await claimDeal(colleague, { takeOver: true });

    expect(await getHolder()).toBe(colleague.uid);
  });

  test("is free after five minutes", async () => {
    server.advanceClock(5 * MINUTE);

    expect(await claimDeal(colleague)).toEqual({ claimed: true });
  });

  test("stays held when the claim is renewed", async () => {
    server.advanceClock(4 * MINUTE);
    await claimDeal(reviewer);
    server.advanceClock(4 * MINUTE);

    expect(await getHolder()).toBe(reviewer.uid);
  });

  test("is free once its holder releases it", async () => {
    await releaseDeal(reviewer);

    expect(await getHolder()).toBeNull();
  });

  test("can't be released by a colleague", async () => {
    await releaseDeal(colleague);

    expect(await getHolder()).toBe(reviewer.uid);
  });

  test("has no holder after a decision, even if a renewal arrives late", async () => {
    await rejectDeal(server, deal, { reviewer });

    expect(await claimDeal(reviewer)).toEqual({ claimed: false });
    expect(await getHolder()).toBeNull();
  });
});

describe("a kept deal", () => {
  const keepDeal = (user, isKept = true) =>
    server.callAction(user, "reviews.keep", { dealId: deal.id, isKept });

  beforeEach(async () => {
    await keepDeal(reviewer);
    await claimDeal(reviewer);
    await releaseDeal(reviewer);
  });

  test("stays held for hours after its screen is closed", async () => {
    server.advanceClock(19 * HOUR);

    expect(await claimDeal(colleague)).toEqual({ claimed: false });
  });

  test("is skipped by Review next, for its keeper too", async () => {
    expect(await claimNext(colleague)).toBeNull();
    expect(await claimNext(reviewer)).toBeNull();
  });

  test("is free once it has waited 20 hours", async () => {
    server.advanceClock(20 * HOUR);

    expect(await getHolder()).toBeNull();
  });

  test("can't be kept again after 20 hours", async () => {
    server.advanceClock(20 * HOUR);

    await expectActionError(keepDeal(reviewer), "keep_expired");
  });

  test("is free once its keeper stops keeping it and leaves", async () => {
    await keepDeal(reviewer, false);
    await releaseDeal(reviewer);

    expect(await getHolder()).toBeNull();
  });

  test("can't be released by a colleague", async () => {
    await expectActionError(keepDeal(colleague, false), "claim_held");
  });

  test("is no longer kept after a takeover", async () => {
    await claimDeal(colleague, { takeOver: true });
    await releaseDeal(colleague);

    expect(await getHolder()).toBeNull();
  });

  test("is free once its keeper's account is closed", async () => {
    await suspendUser(server, reviewer.uid);

    expect(await getHolder()).toBeNull();
  });

  test("is free in its next round", async () => {
    await resubmitDeal(server, await rejectDeal(server, deal, { reviewer }), {
      content: { askingPrice: 120_000 },
    });

    expect(await getHolder()).toBeNull();
  });
});

describe("Review next", () => {
  test("claims the oldest deal", async () => {
    await submitNewerDeal();

    expect(await claimNext(reviewer)).toBe(deal.id);
    expect(await getHolder()).toBe(reviewer.uid);
  });

  test("looks past a whole page of deals that colleagues hold", async () => {
    await claimDeal(colleague);
    for (let count = 0; count < 5; count++) {
      await claimDeal(colleague, { dealId: (await submitNewerDeal()).id });
    }
    const freeDeal = await submitNewerDeal();

    expect(await claimNext(reviewer)).toBe(freeDeal.id);
  });

  test("returns null when every deal is held", async () => {
    await claimDeal(colleague);

    expect(await claimNext(reviewer)).toBeNull();
  });

  test("gives 20 reviewers who tap at once a deal each", async () => {
    await createMany(19, () => submitDeal(server));
    const reviewers = await createMany(20, () =>
      createUser(server, "reviewer"),
    );

    const dealIds = await Promise.all(reviewers.map(claimNext));

    expect(new Set(dealIds.filter(Boolean)).size).toBe(20);
  });
});

test("an internal note is stored under the review with its author and round", async () => {
  const text = "Called the title company.";

  await server.callAction(reviewer, "reviews.addNote", {
    dealId: deal.id,
    text,
  });

  expect(await listDocuments(server, `reviews/${deal.id}/notes`)).toMatchObject(
    [{ text, reviewerId: reviewer.uid, round: 1, at: NOW }],
  );
});
