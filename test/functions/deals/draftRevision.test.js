import { REVIEW_DRAFT_TTL_MS } from "@gablemark/domain";
import { followUpDealEvent } from "../../../functions/deals/followUp.js";
import {
  buildDealContent,
  createUser,
  getDocument,
  getOwner,
  rejectDeal,
  submitDeal,
} from "../../support/server/index.js";
import { expectActionError, startServer } from "../helpers.js";

let server;

beforeEach(() => {
  server = startServer();
});

describe("a submission that names a draft revision", () => {
  async function submitRevision(storedDraft) {
    const wholesaler = await createUser(server, "wholesaler");
    const path = `users/${wholesaler.uid}/dealDrafts/deal-1`;
    if (storedDraft) await server.db.doc(path).set(storedDraft);
    return server.callAction(wholesaler, "deals.submit", {
      dealId: "deal-1",
      content: buildDealContent(wholesaler),
      draftRevision: "first",
    });
  }

  test("succeeds while that revision is current", async () => {
    await submitRevision({ revision: "first" });
    expect(await getDocument(server, "deals/deal-1")).not.toBeNull();
  });

  test("is refused after another device edited the draft", () =>
    expectActionError(submitRevision({ revision: "second" }), "draft_changed"));

  test("is refused after another device deleted the draft", () =>
    expectActionError(submitRevision(null), "draft_changed"));
});

test("a resubmission is refused after another device discarded the working copy", async () => {
  const deal = await rejectDeal(server, await submitDeal(server));
  const owner = getOwner(deal);

  await expectActionError(
    server.callAction(owner, "deals.resubmit", {
      dealId: deal.id,
      version: deal.version,
      content: buildDealContent(owner),
      replies: {},
      draftRevision: "first",
    }),
    "draft_changed",
  );
});

test("a colleague's review draft expires 90 days after the decision", async () => {
  const deal = await submitDeal(server);
  const colleague = await createUser(server, "reviewer");
  const path = `users/${colleague.uid}/reviewDrafts/${deal.id}`;
  await server.db.doc(path).set({ values: "{}" });
  await rejectDeal(server, deal);
  const event = await getDocument(server, `deals/${deal.id}/events/2`);
  await followUpDealEvent(server, deal.id, event);

  expect(await getDocument(server, path)).toMatchObject({
    expiresAt: server.now + REVIEW_DRAFT_TTL_MS,
  });
});
