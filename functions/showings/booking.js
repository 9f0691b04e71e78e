import { z } from "zod/v3";
import {
  hasReadReport,
  idField,
  MOST_SHOWINGS_PER_DEAL,
  SLOT,
  slotRefusal,
  throwIf,
} from "@gablemark/domain";
import { dealInput, readsDeal } from "../deals/moveDeal.js";
import { notify } from "../notifications/notify.js";
import { aboutShowing, holdsPath, slotPath } from "./cancelShowing.js";
import { readsShowing, requireChangeable } from "./outcomes.js";

const slotInput = dealInput({
  windowId: idField,
  start: z.number().int().min(0).max(1e14),
});

const readsForSlot = (input, buyerId) => ({
  ...readsDeal(input),
  window: `availabilityWindows/${input.windowId}`,
  view: `reportViews/${input.dealId}_${buyerId}`,
  holds: holdsPath({ dealId: input.dealId, buyerId }),
});

function requireBookable({ input, now }, { deal, window, view }) {
  throwIf(deal?.status !== "live", "deal_not_live");
  throwIf(!hasReadReport(view, deal), "report_unread");
  const refusal = slotRefusal({
    start: input.start,
    window: window?.dealId === deal.id ? window : null,
    occupancy: deal.occupancy,
    now,
  });
  throwIf(refusal, refusal);
}

function takeSlot(call, deal, { id, createdAt }, title) {
  const { db, tx, uid } = call;
  const { start } = call.input;
  const {
    address,
    city,
    state,
    zip,
    lat,
    lng,
    pinPlaced,
    timeZone,
    occupancy,
    reviewerId,
  } = deal;
  const showing = {
    address,
    city,
    state,
    zip,
    lat,
    lng,
    pinPlaced,
    timeZone,
    occupancy,
    reviewerId,
    coverKey: deal.photoKeys[0],
    dealId: deal.id,
    buyerId: uid,
    start,
  };
  // Created without being read: racing buyers then fail at commit instead of queueing on a lock.
  tx.create(db.doc(slotPath(showing)), {
    dealId: deal.id,
    start: new Date(start),
  });
  tx.set(
    db.doc(holdsPath(showing)),
    { ends: { [id]: start + SLOT } },
    { merge: true },
  );
  tx.set(db.doc(`showings/${id}`), {
    ...showing,
    start: new Date(start),
    end: new Date(start + SLOT),
    status: "booked",
    cancelReason: null,
    reminded: false,
    createdAt: new Date(createdAt),
  });
  const notice = {
    ...aboutShowing({ ...showing, id }),
    kind: "showing_booked",
    title,
  };
  [uid, reviewerId].forEach((userId) => notify(call, { ...notice, userId }));
  return { showingId: id };
}

export const book = {
  allowedRoles: ["approvedBuyer"],
  input: slotInput,
  reads: readsForSlot,
  whenTaken: "slot_taken",
  change(call, docs) {
    requireBookable(call, docs);
    const held = Object.values(docs.holds?.ends ?? {}).filter(
      (end) => end > call.now,
    );
    throwIf(held.length >= MOST_SHOWINGS_PER_DEAL, "showing_limit");
    return takeSlot(
      call,
      docs.deal,
      { id: call.db.collection("showings").doc().id, createdAt: call.now },
      "Showing booked",
    );
  },
};

export const reschedule = {
  allowedRoles: ["approvedBuyer"],
  input: slotInput.extend({ showingId: idField }),
  reads: (input, uid) => ({
    ...readsForSlot(input, uid),
    ...readsShowing(input),
  }),
  whenTaken: "slot_taken",
  change(call, docs) {
    requireChangeable(call, docs);
    throwIf(docs.showing.dealId !== call.input.dealId, "not_found");
    if (docs.showing.start === call.input.start)
      return { showingId: docs.showing.id };
    requireBookable(call, docs);
    const result = takeSlot(
      call,
      docs.deal,
      docs.showing,
      "Showing rescheduled",
    );
    call.tx.delete(call.db.doc(slotPath(docs.showing)));
    return result;
  },
};
