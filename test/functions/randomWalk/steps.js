import {
  hasStandingContract,
  isOfferPending,
  plusDays,
  SLOT,
  utcDay,
} from "@gablemark/domain";
import { runScheduledJobs } from "../../../functions/housekeeping.js";
import {
  acceptDeal,
  addWindow,
  bookShowing,
  buildReport,
  buildSlotInput,
  chooseOffer,
  createApprovedBuyer,
  createUser,
  getOwner,
  makeOffer,
  rejectDeal,
  resubmitDeal,
  submitDeal,
} from "../../support/server/index.js";

/** Few open deals make concurrent steps collide on the same one. */
const MAX_OPEN_DEALS = 3;

const listUsers = (state, role) =>
  state.users
    .filter((user) => user.role === role && !user.deletedAt)
    .filter(({ buyerStatus }) => buyerStatus !== "denied")
    .map(({ id }) => ({ uid: id }));

const pickUser = ({ random, state }, role) =>
  random.pick(listUsers(state, role));
const pickDollars = ({ random }, min, max) =>
  Math.round(random.between(min, max));

const generateId = ({ random }, prefix) =>
  `${prefix}-${Math.floor(random.between(0, 1e9))}`;

/** Buyers are approved by a reviewer in `walk.state`. */
export function addUser(walk, role) {
  const uid = generateId(walk, role);
  return role === "buyer"
    ? createApprovedBuyer(walk.server, {
        uid,
        reviewer: pickUser(walk, "reviewer"),
      })
    : createUser(walk.server, role, { uid });
}

const pickTerms = (walk) => ({
  askingPrice: pickDollars(walk, 60_000, 200_000),
  occupancy: walk.random.chance(0.8) ? "vacant" : "occupied",
});

const pickReport = (walk) => ({
  assessedArv: pickDollars(walk, 120_000, 300_000),
  items: ["roof", "interior"].map((system) => ({
    system,
    rating: 3,
    cost: pickDollars(walk, 0, 30_000),
  })),
});

const pickStart = ({ random }, window) =>
  Math.floor(random.between(window.start, window.end) / SLOT) * SLOT;

const selectDeals =
  (...statuses) =>
  (state) =>
    state.deals.filter(({ status }) => statuses.includes(status));

/** A deleted wholesaler's rejected deals stay rejected, so they don't count. */
const selectOpenDeals = (state) =>
  selectDeals(
    "submitted",
    "rejected",
    "live",
  )(state).filter((deal) =>
    listUsers(state, "wholesaler").some(({ uid }) => uid === deal.wholesalerId),
  );

const selectBookings = (state) =>
  state.showings.filter(({ status }) => status === "booked");

const selectOpenWindows = (state) =>
  state.availabilityWindows.filter(
    ({ dealId, end }) =>
      end > state.now &&
      selectDeals("live")(state).some(({ id }) => id === dealId),
  );

const callAsReviewer = (walk, name, input) =>
  walk.server.callAction(pickUser(walk, "reviewer"), name, input);

const callAsOwner = ({ server }, deal, name, input) =>
  server.callAction(getOwner(deal), name, { dealId: deal.id, ...input });

const callAsBuyer = ({ server }, showing, name, input) =>
  server.callAction({ uid: showing.buyerId }, name, {
    showingId: showing.id,
    ...input,
  });

/**
 * weight         relative frequency
 * selectTargets  (state) => what the step could act on
 * run            ({ server, random, state }, target)
 */
export const STEPS = {
  submit: {
    weight: 12,
    selectTargets: (state) =>
      selectOpenDeals(state).length < MAX_OPEN_DEALS
        ? listUsers(state, "wholesaler")
        : [],
    run: (walk, wholesaler) =>
      submitDeal(walk.server, {
        id: generateId(walk, "deal"),
        wholesaler,
        content: pickTerms(walk),
      }),
  },
  accept: {
    weight: 8,
    selectTargets: selectDeals("submitted"),
    run: (walk, deal) =>
      acceptDeal(walk.server, deal, {
        reviewer: pickUser(walk, "reviewer"),
        report: pickReport(walk),
      }),
  },
  reject: {
    weight: 4,
    selectTargets: selectDeals("submitted"),
    run: (walk, deal) =>
      rejectDeal(walk.server, deal, { reviewer: pickUser(walk, "reviewer") }),
  },
  resubmit: {
    weight: 6,
    selectTargets: (state) =>
      selectOpenDeals(state).filter(({ status }) => status === "rejected"),
    run: (walk, deal) =>
      resubmitDeal(walk.server, deal, { content: pickTerms(walk) }),
  },
  revise: {
    weight: 3,
    selectTargets: selectDeals("live"),
    run: (walk, deal) =>
      callAsOwner(walk, deal, "deals.revise", pickTerms(walk)),
  },
  withdraw: {
    weight: 2,
    selectTargets: selectDeals("submitted", "live"),
    run: (walk, deal) => callAsOwner(walk, deal, "deals.withdraw"),
  },
  makeOffer: {
    weight: 16,
    selectTargets: selectDeals("live"),
    run: (walk, deal) =>
      makeOffer(walk.server, pickUser(walk, "buyer"), deal, {
        amount: pickDollars(walk, 60_000, 200_000),
        closingDate: utcDay(walk.server.now),
      }),
  },
  withdrawOffer: {
    weight: 3,
    selectTargets: (state) => state.offers.filter(isOfferPending),
    run: ({ server }, { buyerId, dealId }) =>
      server.callAction({ uid: buyerId }, "deals.withdrawOffer", { dealId }),
  },
  moveClosingDate: {
    weight: 2,
    selectTargets: selectDeals("live"),
    run: (walk, deal) =>
      callAsOwner(walk, deal, "deals.moveClosingDate", {
        closingDate: plusDays(
          utcDay(walk.server.now),
          walk.random.pick([2, 9]),
        ),
        bookings: walk.random.pick([0, 8]),
      }),
  },
  markUnderContract: {
    weight: 3,
    selectTargets: selectDeals("live"),
    run: ({ server, random, state }, deal) =>
      chooseOffer(
        server,
        deal,
        random.pick([
          null,
          ...state.offers.filter(({ dealId }) => dealId === deal.id),
        ]),
      ),
  },
  endContract: {
    weight: 4,
    selectTargets: (state) => state.deals.filter(hasStandingContract),
    run: (walk, deal) =>
      callAsReviewer(
        walk,
        walk.random.pick(["deals.markSold", "deals.markFellThrough"]),
        { dealId: deal.id },
      ),
  },
  correctReport: {
    weight: 2,
    selectTargets: selectDeals("live"),
    run: (walk, { id: dealId, reportVersion }) =>
      callAsReviewer(walk, "reviews.correctReport", {
        dealId,
        reportVersion,
        report: buildReport(pickReport(walk)),
      }),
  },
  addTimes: {
    weight: 8,
    selectTargets: selectDeals("live"),
    run: ({ server, random }, deal) =>
      addWindow(server, deal, {
        day: plusDays(utcDay(server.now), random.pick([1, 2, 3, 4])),
      }),
  },
  removeTime: {
    weight: 2,
    selectTargets: selectOpenWindows,
    run: (walk, window) =>
      callAsReviewer(walk, "showings.removeTime", {
        windowId: window.id,
        bookings: walk.random.pick([0, 8]),
      }),
  },
  book: {
    weight: 36,
    selectTargets: selectOpenWindows,
    run: (walk, window) =>
      bookShowing(
        walk.server,
        pickUser(walk, "buyer"),
        window,
        pickStart(walk, window),
      ),
  },
  reschedule: {
    weight: 6,
    selectTargets: (state) =>
      selectBookings(state).flatMap((showing) =>
        selectOpenWindows(state)
          .filter(({ dealId }) => dealId === showing.dealId)
          .map((window) => ({ showing, window })),
      ),
    run: (walk, { showing, window }) =>
      callAsBuyer(
        walk,
        showing,
        "showings.reschedule",
        buildSlotInput(window, pickStart(walk, window)),
      ),
  },
  cancel: {
    weight: 3,
    selectTargets: selectBookings,
    run: (walk, showing) => callAsBuyer(walk, showing, "showings.cancel"),
  },
  recordOutcome: {
    weight: 2,
    selectTargets: selectBookings,
    run: (walk, showing) =>
      callAsReviewer(walk, "showings.recordOutcome", {
        showingId: showing.id,
        status: "completed",
      }),
  },
  replaceAccount: {
    weight: 1,
    selectTargets: () => ["wholesaler", "buyer"],
    async run(walk, role) {
      const user = pickUser(walk, role);
      await addUser(walk, role);
      await walk.server.callAction(user, "accounts.deleteAccount");
    },
  },
  withdrawApproval: {
    weight: 1,
    selectTargets: (state) => listUsers(state, "buyer"),
    async run(walk, buyer) {
      await addUser(walk, "buyer");
      await callAsReviewer(walk, "accounts.withdrawApproval", {
        buyerId: buyer.uid,
        round: 1,
        explanation: "The statement was altered.",
      });
    },
  },
  housekeeping: {
    weight: 1,
    selectTargets: () => [null],
    run: ({ server }) => runScheduledJobs(server),
  },
};
