import {
  getDisplayStatus,
  isAfterClosing,
  isApprovedBuyer,
  isOfferPending,
  MOVES,
  sum,
  wasOfferChosen,
} from "@gablemark/domain";

const DECISION_KINDS = { accept: "deal_accepted", reject: "deal_rejected" };

/** The events that are not transitions, each with the status that it needs and keeps. */
const STATUS_BY_EVENT = {
  correctReport: "live",
  moveClosingDate: "live",
  markFellThrough: "under_contract",
};

const DEAL_STATUSES_BY_OFFER_STATUS = {
  open: ["live"],
  paused: ["submitted", "rejected"],
  chosen: ["under_contract"],
  sold: ["sold"],
  fell_through: ["fell_through"],
};

const findById = (documents, id) =>
  documents.find((document) => document.id === id);
const filterByDeal = (documents, dealId) =>
  documents.filter((document) => document.dealId === dealId);
const listStanding = (state) =>
  state.showings.filter(({ status }) => status !== "cancelled");
const listFutureBookings = (state) =>
  state.showings.filter(
    ({ status, start }) => status === "booked" && start > state.now,
  );

function hasReportAndSpread(deal, state) {
  const report = findById(state.damageReports, deal.id);
  if (!report) return false;
  const repairs = sum(report.items.map(({ cost }) => cost));
  return deal.spread === report.assessedArv - deal.askingPrice - repairs;
}

function replaysToStatus(deal, state) {
  const events = filterByDeal(state.events, deal.id);
  let status = "draft";
  for (const { action } of events) {
    const keptStatus = STATUS_BY_EVENT[action];
    const transition = MOVES[action] ?? { from: [keptStatus], to: keptStatus };
    if (!transition.from.includes(status)) return false;
    status = transition.to;
  }
  return status === deal.status && events.length === deal.version;
}

function hasOneNotificationPerDecision(deal, state) {
  const events = filterByDeal(state.events, deal.id);
  const notifications = filterByDeal(state.notifications, deal.id);
  return Object.entries(DECISION_KINDS).every(
    ([action, kind]) =>
      events.filter((event) => event.action === action).length ===
      notifications.filter((notification) => notification.kind === kind).length,
  );
}

function hasSalePriceOfChosenOffer(deal, state) {
  const offers = filterByDeal(state.offers, deal.id).filter(wasOfferChosen);
  return offers.length <= 1 && deal.salePrice === (offers[0]?.amount ?? null);
}

function hidesBuyerFromWholesaler({ dealId, buyerId, wholesalerId }, state) {
  const readableDocuments = [
    findById(state.deals, dealId),
    filterByDeal(state.events, dealId),
    state.notifications.filter(({ userId }) => userId === wholesalerId),
  ];
  return !JSON.stringify(readableDocuments).includes(buyerId);
}

function isInQuotaWhileWaiting(deal, state) {
  const quota = findById(state.submissionQuotas, deal.wholesalerId);
  const isWaiting = deal.status === "submitted" && deal.round === 1;
  // Deleting an account erases its quota.
  return Boolean(quota?.dealIds[deal.id]) === isWaiting;
}

/** `isValid` must hold for every document that `select` returns. */
const INVARIANTS = [
  {
    name: "a live deal has a report and the right spread",
    select: (state) => state.deals.filter(({ status }) => status === "live"),
    isValid: hasReportAndSpread,
  },
  {
    name: "the timeline replays to the deal's status",
    select: (state) => state.deals,
    isValid: replaysToStatus,
  },
  {
    name: "the queue row has the deal's status",
    select: (state) => state.deals,
    isValid: (deal, state) =>
      findById(state.reviews, deal.id).status === deal.status,
  },
  {
    name: "each decision has one notification",
    // Deleting an account erases its notifications.
    select: (state) =>
      state.deals.filter(
        (deal) => !findById(state.users, deal.wholesalerId).deletedAt,
      ),
    isValid: hasOneNotificationPerDecision,
  },
  {
    name: "the quota holds exactly the waiting first submissions",
    select: (state) => state.deals,
    isValid: isInQuotaWhileWaiting,
  },
  {
    name: "an offer's status agrees with its deal's",
    select: (state) =>
      state.offers.filter(
        ({ status }) => status in DEAL_STATUSES_BY_OFFER_STATUS,
      ),
    isValid: (offer, state) =>
      DEAL_STATUSES_BY_OFFER_STATUS[offer.status].includes(
        getDisplayStatus(findById(state.deals, offer.dealId)),
      ),
  },
  {
    name: "a pending offer's buyer is approved",
    select: (state) => state.offers.filter(isOfferPending),
    isValid: (offer, state) =>
      isApprovedBuyer(findById(state.users, offer.buyerId)),
  },
  {
    name: "the sale price is the amount of the one chosen offer",
    select: (state) => state.deals,
    isValid: hasSalePriceOfChosenOffer,
  },
  {
    name: "the wholesaler can't read who made an offer",
    select: (state) => state.offers,
    isValid: hidesBuyerFromWholesaler,
  },
  {
    name: "a future booking is no later than the closing date",
    select: listFutureBookings,
    isValid: (showing, state) =>
      !isAfterClosing(findById(state.deals, showing.dealId), showing.start),
  },
  {
    name: "no two bookings overlap",
    select: listStanding,
    isValid: (showing, state) =>
      filterByDeal(listStanding(state), showing.dealId).every(
        (other) =>
          other === showing ||
          other.end <= showing.start ||
          other.start >= showing.end,
      ),
  },
  {
    name: "a future booking is on a live deal",
    select: listFutureBookings,
    isValid: (showing, state) =>
      findById(state.deals, showing.dealId).status === "live",
  },
  {
    name: "a future booking is inside a window",
    select: listFutureBookings,
    isValid: (showing, state) =>
      filterByDeal(state.availabilityWindows, showing.dealId).some(
        ({ start, end }) => start <= showing.start && showing.end <= end,
      ),
  },
  {
    name: "a future booking's buyer is approved",
    select: listFutureBookings,
    isValid: (showing, state) =>
      isApprovedBuyer(findById(state.users, showing.buyerId)),
  },
  {
    name: "a buyer holds at most two showings of a deal",
    select: listFutureBookings,
    isValid: (showing, state) =>
      filterByDeal(listFutureBookings(state), showing.dealId).filter(
        ({ buyerId }) => buyerId === showing.buyerId,
      ).length <= 2,
  },
  {
    name: "a buyer holds one showing at a time",
    select: listFutureBookings,
    isValid: (showing, state) =>
      listFutureBookings(state).filter(
        ({ buyerId, start }) =>
          buyerId === showing.buyerId && start === showing.start,
      ).length === 1,
  },
  {
    name: "a taken slot has a booking",
    select: (state) => state.bookedSlots,
    isValid: (slot, state) =>
      filterByDeal(listStanding(state), slot.dealId).some(
        ({ start }) => start === slot.start,
      ),
  },
];

/** Returns "invariant name: document id" for each violation. */
export const findViolations = (state) =>
  INVARIANTS.flatMap(({ name, select, isValid }) =>
    select(state)
      .filter((document) => !isValid(document, state))
      .map(({ id }) => `${name}: ${id}`),
  );
