const WHOLESALERS = ["wholesaler", "otherWholesaler"];
const APPROVED_BUYERS = ["buyer", "otherBuyer"];
const BUYERS = [...APPROVED_BUYERS, "pendingBuyer", "deniedBuyer"];
const WITH_ROLE = [...WHOLESALERS, ...BUYERS, "reviewer"];
const SIGNED_IN = ["noRole", ...WITH_ROLE];
const ANYONE = ["signedOut", ...SIGNED_IN];

const mapCallers = (names, outcome) =>
  Object.fromEntries(names.map((name) => [name, outcome]));

/** `refusals` names the callers who pass the role check and are refused later. */
const allowCallers = (names, refusals) => ({
  signedOut: "signed_out",
  ...mapCallers(SIGNED_IN, "not_allowed"),
  ...refusals,
  ...mapCallers(names, "ok"),
});

const REVIEWER = allowCallers(["reviewer"]);
const DEAL_OWNER = allowCallers(["wholesaler"], {
  otherWholesaler: "not_found",
});
const OFFER_OWNER = allowCallers(["buyer"], { otherBuyer: "not_found" });
const SHOWING_OWNER = allowCallers(["buyer"], { otherBuyer: "not_found" });

/** For each action and caller: "ok", or the reason of the refusal. */
export const ACTION_ACCESS = {
  "accounts.requestCode": allowCallers(ANYONE),
  "accounts.verifyCode": allowCallers(ANYONE),
  "accounts.reportError": allowCallers(ANYONE),
  "accounts.getTime": allowCallers(ANYONE),
  "accounts.detachPushToken": allowCallers(ANYONE),
  "accounts.markInboxRead": allowCallers(WITH_ROLE),
  "accounts.listDeleted": allowCallers(ANYONE),
  "accounts.register": allowCallers(SIGNED_IN),
  "accounts.signOut": allowCallers(SIGNED_IN),
  "accounts.deleteAccount": allowCallers(SIGNED_IN),
  "accounts.attachPushToken": allowCallers(WITH_ROLE),
  "accounts.apply": allowCallers(
    ["deniedBuyer"],
    mapCallers(BUYERS, "application_open"),
  ),
  "accounts.decideBuyer": REVIEWER,
  "accounts.withdrawApproval": REVIEWER,

  "deals.submit": allowCallers(WHOLESALERS),
  "deals.resubmit": DEAL_OWNER,
  "deals.revise": DEAL_OWNER,
  "deals.withdraw": DEAL_OWNER,
  "deals.archive": DEAL_OWNER,
  "deals.moveClosingDate": DEAL_OWNER,
  "deals.activity": { ...DEAL_OWNER, reviewer: "ok" },
  "deals.sendMessage": { ...DEAL_OWNER, reviewer: "ok" },
  "deals.markMessagesRead": { ...DEAL_OWNER, reviewer: "ok" },
  "deals.dismissQuestion": REVIEWER,
  "deals.fileComplaint": allowCallers(APPROVED_BUYERS),
  "deals.makeOffer": allowCallers(APPROVED_BUYERS),
  "deals.withdrawOffer": OFFER_OWNER,
  "deals.getReviewerContact": OFFER_OWNER,
  "deals.markUnderContract": REVIEWER,
  "deals.markFellThrough": REVIEWER,
  "deals.markSold": REVIEWER,

  "reviews.claim": REVIEWER,
  "reviews.claimNext": REVIEWER,
  "reviews.release": REVIEWER,
  "reviews.keep": REVIEWER,
  "reviews.recordProgress": REVIEWER,
  "reviews.copyColleagueReport": REVIEWER,
  "reviews.copyEarlierReport": REVIEWER,
  "reviews.earlierSubmissions": REVIEWER,
  "reviews.search": REVIEWER,
  "reviews.evidence": REVIEWER,
  "reviews.demand": REVIEWER,
  "reviews.estimate": REVIEWER,
  "reviews.addNote": REVIEWER,
  "reviews.accept": REVIEWER,
  "reviews.reject": REVIEWER,
  "reviews.correctReport": REVIEWER,

  "searches.save": allowCallers(APPROVED_BUYERS),

  "showings.book": allowCallers(APPROVED_BUYERS),
  "showings.reschedule": SHOWING_OWNER,
  "showings.access": SHOWING_OWNER,
  "showings.cancel": allowCallers(["buyer"], mapCallers(BUYERS, "not_found")),
  "showings.addTimes": REVIEWER,
  "showings.removeTime": REVIEWER,
  "showings.closeSlot": REVIEWER,
  "showings.setAccess": REVIEWER,
  "showings.callOff": REVIEWER,
  "showings.recordOutcome": REVIEWER,

  "places.search": allowCallers(WITH_ROLE),
};

export function getExpectedOutcomes(actionName) {
  if (!ACTION_ACCESS[actionName]) {
    throw new Error(`ACTION_ACCESS has no entry for ${actionName}`);
  }
  const entries = Object.entries(ACTION_ACCESS[actionName]);
  return {
    allowedCallers: entries
      .filter(([, outcome]) => outcome === "ok")
      .map(([callerName]) => callerName),
    refusals: entries.filter(([, outcome]) => outcome !== "ok"),
  };
}
