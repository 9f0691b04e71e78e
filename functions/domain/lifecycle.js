export const DEAL_STATUSES = {
  draft: { label: "Draft" },
  submitted: { label: "Submitted" },
  rejected: { label: "Rejected" },
  live: { label: "Live" },
  under_contract: { label: "Under contract" },
  sold: { label: "Sold" },
  withdrawn: { label: "Withdrawn" },
};

/** What lists and chips show. "Fell through" is not a status: such a deal stays under_contract. */
export const DISPLAY_STATUSES = {
  ...DEAL_STATUSES,
  fell_through: { label: "Fell through" },
};

/** A key of DISPLAY_STATUSES, for a deal or its review row. */
export const getDisplayStatus = ({ status, fellThrough }) =>
  fellThrough ? "fell_through" : status;

export const hasStandingContract = (deal) =>
  getDisplayStatus(deal) === "under_contract";

/** For each account. Later rounds don't count, since a reviewer has asked for them. */
export const MAX_WAITING_SUBMISSIONS = 25;

/** The server's checks and the buttons on screen both come from this table. */
export const MOVES = {
  submit: { actor: "wholesaler", from: ["draft"], to: "submitted" },
  resubmit: { actor: "wholesaler", from: ["rejected"], to: "submitted" },
  revise: { actor: "wholesaler", from: ["live"], to: "submitted" },
  withdraw: {
    actor: "wholesaler",
    from: ["submitted", "live"],
    to: "withdrawn",
  },
  accept: { actor: "reviewer", from: ["submitted"], to: "live" },
  reject: { actor: "reviewer", from: ["submitted"], to: "rejected" },
  markUnderContract: {
    actor: "reviewer",
    from: ["live"],
    to: "under_contract",
  },
  markSold: { actor: "reviewer", from: ["under_contract"], to: "sold" },
};

export const DECISION_ACTIONS = ["accept", "reject"];

/** The actions that publish a version of the Damage Report. */
export const PUBLICATION_ACTIONS = ["accept", "correctReport"];

export const canMove = ({ action, role, status }) =>
  MOVES[action].actor === role && MOVES[action].from.includes(status);

/** One round of a timeline: what was submitted and, if it was rejected, the rejection. */
export const roundOf = (events, round) => ({
  submission: events.find((event) => event.round === round && event.content),
  rejection: events.find((event) => event.round === round && event.advice),
});

/** @param {import("./typedefs.js").DealEvent[]} events Newest first. */
export const findLatestSubmission = (events) =>
  events.find((event) => event.content);
