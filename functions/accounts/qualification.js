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
import { notify } from "../notifications/notify.js";

const draftPath = (uid) => `users/${uid}/applicationDrafts/${uid}`;

export const apply = {
  allowedRoles: ["buyer"],
  input: applicationSchema,
  reads: (input, uid) => ({
    earlier: `buyerQualifications/${uid}`,
    draft: draftPath(uid),
  }),
  change(
    { db, tx, uid, now, input: { markets, documents, ...funds } },
    { earlier, draft },
  ) {
    throwIf(earlier && earlier.status !== "denied", "application_open");
    throwIf(
      documents.some(({ key }) => mediaOwner(key) !== uid),
      "foreign_file",
    );
    tx.set(db.doc(`buyerQualifications/${uid}`), {
      ...funds,
      userId: uid,
      status: "pending",
      markets: markets.map(({ name }) => name),
      marketPlaces: markets,
      documentKeys: documents.map(({ key }) => key),
      documentNames: documents.map(({ name }) => name),
      // Kept so that deleting the account can erase these too.
      earlierDocumentKeys: [...new Set(mediaKeysIn([earlier, draft]))],
      round: (earlier?.round ?? 0) + 1,
      submittedAt: new Date(now),
      decidedBy: null,
      decidedAt: null,
      explanation: null,
    });
    tx.update(db.doc(`users/${uid}`), { buyerStatus: "pending" });
    tx.delete(db.doc(draftPath(uid)));
  },
};

const application = { buyerId: idField, round: z.number().int().min(1) };

export const decideBuyer = {
  allowedRoles: ["reviewer"],
  input: z.discriminatedUnion("status", [
    z.strictObject({ ...application, status: z.literal("approved") }),
    explanationSchema.extend({ ...application, status: z.literal("denied") }),
  ]),
  reads: ({ buyerId }) => ({
    qualification: `buyerQualifications/${buyerId}`,
    buyer: `users/${buyerId}`,
  }),
  change(call, { qualification, buyer }) {
    const { db, tx, uid, now } = call;
    const { buyerId, round, status, explanation = null } = call.input;
    throwIf(
      !qualification || (status === "approved" && !isActive(buyer)),
      "not_found",
    );
    throwIf(
      qualification.status !== "pending" || qualification.round !== round,
      "application_decided",
    );
    tx.update(db.doc(`buyerQualifications/${buyerId}`), {
      status,
      explanation,
      decidedBy: uid,
      decidedAt: new Date(now),
    });
    tx.update(db.doc(`users/${buyerId}`), { buyerStatus: status });
    notify(call, {
      userId: buyerId,
      kind: "qualification_decided",
      ...(status === "approved"
        ? {
            title: "You’re pre-qualified",
            body: "Every live deal is now open to you.",
          }
        : {
            title: "We couldn’t pre-qualify you yet",
            body: `${explanation}\nYou can apply again.`,
          }),
    });
  },
};
