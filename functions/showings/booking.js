import {
  findSlotError,
  getSlotRange,
  hasReadReport,
  idField,
  MAX_SHOWINGS_PER_DEAL,
  overlaps,
  throwIf,
} from "@gablemark/domain";
import { dealInput, readsDeal } from "../deals/transitionDeal.js";
import { upsert } from "../lib/store.js";
import { getSlotPath } from "./cancelShowing.js";
import { buildHolds, getHoldsPath, listHeldShowings } from "./holds.js";
import { readsShowing, requireChangeable, startField } from "./inputs.js";
import { notifyOfShowing, notifyWholesaler } from "./notifications.js";

/** A buyer can't read a deal that has left the market, so a showing has its own copy of these. */
const COPIED_DEAL_FIELDS = [
  "address",
  "city",
  "state",
  "zip",
  "lat",
  "lng",
  "pinPlaced",
  "timeZone",
  "occupancy",
  "reviewerId",
  "wholesalerId",
];

const slotInput = dealInput({ windowId: idField, start: startField });

const getSlotReads = (input, buyerId) => ({
  ...readsDeal(input),
  window: `availabilityWindows/${input.windowId}`,
  view: `reportViews/${input.dealId}_${buyerId}`,
  holds: getHoldsPath(buyerId),
});

function requireBookable(
  { input, now },
  { deal, window, view },
  otherShowings,
) {
  throwIf(deal?.status !== "live", "deal_not_live");
  throwIf(!hasReadReport(view, deal), "report_unread");
  const errorReason = findSlotError({
    ...deal,
    start: input.start,
    window: window?.dealId === deal.id ? window : null,
    now,
  });
  throwIf(errorReason, errorReason);
  const dealShowings = otherShowings.filter(({ dealId }) => dealId === deal.id);
  throwIf(dealShowings.length >= MAX_SHOWINGS_PER_DEAL, "showing_limit");
  throwIf(
    otherShowings.some((other) => overlaps(other, getSlotRange(input.start))),
    "showing_overlap",
  );
}

/** Books the input's slot as the showing `showingId`, which is created with `initialFields` if it is new. */
function takeSlot(context, docs, showingId, initialFields) {
  const { db, tx, uid, now, input } = context;
  const { deal } = docs;
  const otherShowings = listHeldShowings(docs.holds, now).filter(
    ({ id }) => id !== showingId,
  );
  requireBookable(context, docs, otherShowings);

  const fields = {
    ...Object.fromEntries(COPIED_DEAL_FIELDS.map((name) => [name, deal[name]])),
    coverKey: deal.photoKeys[0],
    dealId: deal.id,
    buyerId: uid,
    reminded: false,
  };
  const showing = { ...fields, ...getSlotRange(input.start), id: showingId };
  // Created without being read: racing buyers then fail at commit instead of queueing on a lock.
  tx.create(db.doc(getSlotPath(showing)), {
    dealId: deal.id,
    start: new Date(showing.start),
  });
  tx.set(
    db.doc(getHoldsPath(uid)),
    buildHolds([...otherShowings, showing], now),
  );
  upsert(context, `showings/${showingId}`, {
    ...initialFields,
    ...fields,
    start: new Date(showing.start),
    end: new Date(showing.end),
  });
  return showing;
}

function notifyOfBooking(context, showing, message) {
  notifyOfShowing(context, showing.buyerId, showing, message);
  notifyOfShowing(context, showing.reviewerId, showing, message);
  notifyWholesaler(context, showing, message);
}

export const book = {
  allowedRoles: ["approvedBuyer"],
  input: slotInput,
  reads: getSlotReads,
  whenTaken: "slot_taken",
  change(context, docs) {
    const showingId = context.db.collection("showings").doc().id;
    const showing = takeSlot(context, docs, showingId, {
      status: "booked",
      cancelReason: null,
      createdAt: new Date(context.now),
    });
    notifyOfBooking(context, showing, { kind: "showing_booked" });
    return { showingId };
  },
};

export const reschedule = {
  allowedRoles: ["approvedBuyer"],
  input: slotInput.extend({ showingId: idField }),
  reads: (input, uid) => ({
    ...getSlotReads(input, uid),
    ...readsShowing(input),
  }),
  whenTaken: "slot_taken",
  change(context, docs) {
    const { showingId, dealId, start } = context.input;
    const previous = docs.showing;
    requireChangeable(context, docs);
    throwIf(previous.dealId !== dealId, "not_found");
    if (previous.start === start) return { showingId };

    const showing = takeSlot(context, docs, showingId);
    context.tx.delete(context.db.doc(getSlotPath(previous)));
    notifyOfBooking(context, showing, {
      kind: "showing_moved",
      previousStart: previous.start,
    });
    return { showingId };
  },
};
