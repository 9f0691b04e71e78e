import { MOVES, sum } from "@gablemark/domain";

const DECISION_KINDS = { accept: "deal_accepted", reject: "deal_rejected" };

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
    // Corrections and closing-date changes aren't lifecycle moves, and need a live deal.
    const move = MOVES[action] ?? { from: ["live"], to: "live" };
    if (!move.from.includes(status)) return false;
    status = move.to;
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
    name: "a future booking's buyer isn't deleted",
    select: listFutureBookings,
    isValid: (showing, state) =>
      !findById(state.users, showing.buyerId).deletedAt,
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
