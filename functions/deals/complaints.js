import { COMPLAINT_REASONS, complaintSchema, throwIf } from "@gablemark/domain";
import { listActiveReviewerIds } from "../accounts/reviewers.js";
import { notifyOfDeal } from "./notifications.js";
import { dealInput, readsDeal } from "./transitionDeal.js";

const getComplaintPath = (dealId, buyerId) => `complaints/${dealId}_${buyerId}`;

/** A buyer reports a live deal to the reviewers, once. */
export const fileComplaint = {
  allowedRoles: ["approvedBuyer"],
  input: dealInput(complaintSchema.shape),
  reads: (input, uid) => ({
    ...readsDeal(input),
    complaint: getComplaintPath(input.dealId, uid),
  }),
  async change(context, { deal, complaint }) {
    const { db, tx, uid, now, input } = context;
    throwIf(deal?.status !== "live", "deal_not_live");
    throwIf(complaint, "already_reported");
    const reviewerIds = await listActiveReviewerIds({ db });
    tx.set(db.doc(getComplaintPath(deal.id, uid)), {
      ...input,
      buyerId: uid,
      createdAt: new Date(now),
    });
    notifyOfDeal(context, reviewerIds, deal, {
      kind: "deal_reported",
      body: `${deal.address}: ${COMPLAINT_REASONS[input.reason].label}.`,
    });
  },
};
