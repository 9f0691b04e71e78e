import { getDocument } from "./documents.js";
import { buildAdvice, buildDealContent, buildReport } from "./inputs.js";
import { createId } from "./testServer.js";
import { createUser } from "./users.js";

// Each function returns the stored deal, and creates the wholesaler or reviewer
// that its options leave out. `content`, `advice` and `report` are overrides.

export const getDeal = (server, { id }) => getDocument(server, `deals/${id}`);

/** The deal's wholesaler, as a `user` argument for callAction. */
export const getOwner = (deal) => ({ uid: deal.wholesalerId });

/** The reviewer who decided the deal, as a `user` argument for callAction. */
export const getReviewer = (deal) => ({ uid: deal.reviewerId });

export async function submitDeal(
  server,
  { wholesaler, content, id = createId("deal") } = {},
) {
  const owner = wholesaler ?? (await createUser(server, "wholesaler"));
  await server.callAction(owner, "deals.submit", {
    dealId: id,
    content: buildDealContent(owner, content),
  });
  return getDeal(server, { id });
}

async function decideDeal(server, deal, action, { reviewer, ...input }) {
  await server.callAction(
    reviewer ?? (await createUser(server, "reviewer")),
    action,
    { dealId: deal.id, version: deal.version, ...input },
  );
  return getDeal(server, deal);
}

/** Other options (`figures`, `reportDraft`, `verdicts`) pass through to the action. */
export const rejectDeal = (server, deal, { advice, ...options } = {}) =>
  decideDeal(server, deal, "reviews.reject", {
    ...options,
    advice: buildAdvice(advice),
  });

export const acceptDeal = (server, deal, { report, ...options } = {}) =>
  decideDeal(server, deal, "reviews.accept", {
    ...options,
    report: buildReport(report),
  });

/** `content` overrides the fields of the rejected submission. */
export async function resubmitDeal(server, deal, { content, replies } = {}) {
  const submission = await getDocument(
    server,
    `deals/${deal.id}/events/${deal.submissionVersion}`,
  );
  await server.callAction(getOwner(deal), "deals.resubmit", {
    dealId: deal.id,
    version: deal.version,
    content: { ...submission.content, ...content },
    replies,
  });
  return getDeal(server, deal);
}

export async function createLiveDeal(
  server,
  { wholesaler, content, reviewer, report } = {},
) {
  const deal = await submitDeal(server, { wholesaler, content });
  return acceptDeal(server, deal, { reviewer, report });
}
