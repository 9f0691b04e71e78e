import { claimHolder, MINUTE } from "@gablemark/domain";
import {
  createUser,
  listDocuments,
  rejectDeal,
  submitDeal,
} from "../../support/server/index.js";
import { getReview, NOW, startServer } from "../helpers.js";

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
  claimHolder(await getReview(server, deal), server.now);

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

  test("gives two reviewers who tap at once different deals", async () => {
    const newerDeal = await submitNewerDeal();

    const dealIds = await Promise.all([
      claimNext(reviewer),
      claimNext(colleague),
    ]);

    expect(dealIds.sort()).toEqual([deal.id, newerDeal.id].sort());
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
