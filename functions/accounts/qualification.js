import { z } from "zod/v3";
import {
  applicationSchema,
  explanationSchema,
  idField,
  isActive,
  mediaKeysIn,
  mediaOwner,
  throwIf,
} from "@gablemark/domain";
import {
  draftRevisionField,
  requireCurrentDraft,
} from "../lib/draftRevision.js";
import { notify } from "../notifications/notify.js";
import { endBuyerOffers, readBuyerOffers } from "../offers/accounts.js";
import {
  cancelShowing,
  readBuyerFutureShowings,
} from "../showings/cancelShowing.js";
import { listActiveReviewerIds } from "./reviewers.js";

const getDraftPath = (uid) => `users/${uid}/applicationDrafts/${uid}`;

export const apply = {
  allowedRoles: ["buyer"],
  input: applicationSchema.extend({ draftRevision: draftRevisionField }),
  reads: (input, uid) => ({
    earlier: `buyerQualifications/${uid}`,
    draft: getDraftPath(uid),
  }),
  change(context, { earlier, draft }) {
    const { db, tx, uid, now } = context;
    const { fundsType, maxPurchase, markets, documents } = context.input;
    throwIf(earlier && earlier.status !== "denied", "application_open");
    requireCurrentDraft(context, { draft });
    throwIf(
      documents.some(({ key }) => mediaOwner(key) !== uid),
      "foreign_file",
    );
    tx.set(db.doc(`buyerQualifications/${uid}`), {
      fundsType,
      maxPurchase,
      userId: uid,
      status: "pending",
      markets: markets.map(({ name }) => name),
      marketPlaces: markets,
      documentKeys: documents.map(({ key }) => key),
      documentNames: documents.map(({ name }) => name),
      // Kept so that deleting the account can erase these too.
      earlierDocumentKeys: [...new Set(mediaKeysIn([earlier, draft]))],
      earlierDenial: earlier && {
        explanation: earlier.explanation,
        decidedAt: earlier.decidedAt,
      },
      round: (earlier?.round ?? 0) + 1,
      submittedAt: new Date(now),
      decidedBy: null,
      decidedAt: null,
      explanation: null,
    });
    tx.update(db.doc(`users/${uid}`), { buyerStatus: "pending" });
    tx.delete(db.doc(getDraftPath(uid)));
  },
};

const APPLICATION_FIELDS = { buyerId: idField, round: z.number().int().min(1) };

const getApplicationReads = ({ buyerId }) => ({
  qualification: `buyerQualifications/${buyerId}`,
  buyer: `users/${buyerId}`,
});

function requireApplicationStatus({ input }, qualification, expectedStatus) {
  throwIf(!qualification, "not_found");
  throwIf(
    qualification.status !== expectedStatus ||
      qualification.round !== input.round,
    "application_decided",
  );
}

function recordBuyerDecision(context, status, title) {
  const { db, tx, uid, now } = context;
  const { buyerId, explanation = null } = context.input;
  tx.update(db.doc(`buyerQualifications/${buyerId}`), {
    status,
    explanation,
    decidedBy: uid,
    decidedAt: new Date(now),
  });
  tx.update(db.doc(`users/${buyerId}`), { buyerStatus: status });
  notify(context, {
    userId: buyerId,
    kind: "qualification_decided",
    title,
    body:
      status === "approved"
        ? "Every live deal is now open to you."
        : `${explanation}\nYou can apply again.`,
  });
}

const DECISION_TITLES = {
  approved: "You’re pre-qualified",
  denied: "We couldn’t pre-qualify you yet",
};

export const decideBuyer = {
  allowedRoles: ["reviewer"],
  input: z.discriminatedUnion("status", [
    z.strictObject({ ...APPLICATION_FIELDS, status: z.literal("approved") }),
    explanationSchema.extend({
      ...APPLICATION_FIELDS,
      status: z.literal("denied"),
    }),
  ]),
  reads: getApplicationReads,
  change(context, { qualification, buyer }) {
    const { status } = context.input;
    throwIf(status === "approved" && !isActive(buyer), "not_found");
    requireApplicationStatus(context, qualification, "pending");
    recordBuyerDecision(context, status, DECISION_TITLES[status]);
  },
};

/** Denies an approved buyer, cancels their showings and lapses their offers. */
export const withdrawApproval = {
  allowedRoles: ["reviewer"],
  input: explanationSchema.extend(APPLICATION_FIELDS),
  reads: getApplicationReads,
  async change(context, { qualification }) {
    const { buyerId } = context.input;
    requireApplicationStatus(context, qualification, "approved");
    const [showings, offers, reviewerIds] = await Promise.all([
      readBuyerFutureShowings(context, buyerId),
      readBuyerOffers(context, buyerId),
      listActiveReviewerIds({ db: context.db }),
    ]);
    for (const showing of showings) {
      cancelShowing(context, showing, "The buyer is no longer pre-qualified.");
    }
    endBuyerOffers(context, offers, reviewerIds);
    recordBuyerDecision(
      context,
      "denied",
      "Your pre-qualification was withdrawn",
    );
  },
};
