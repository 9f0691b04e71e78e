/** For each reason that an action can fail: its callable error code and the message that users see. */
export const ACTION_ERRORS = {
  invalid_input: [
    "invalid-argument",
    "Something in that wasn’t valid. Check it and try again.",
  ],
  signed_out: ["unauthenticated", "Sign in again to continue."],
  not_allowed: ["permission-denied", "Your account isn’t allowed to do that."],
  account_closed: ["permission-denied", "This account has been deleted."],
  account_suspended: [
    "permission-denied",
    "This account is suspended. Contact support to reopen it.",
  ],
  busy: ["aborted", "Too much is happening at once. Try again."],
  request_reused: [
    "invalid-argument",
    "That wasn’t saved. Close this screen and try again.",
  ],
  draft_changed: [
    "aborted",
    "This draft changed on your other device. Check it, then send it again.",
  ],
  server_error: [
    "internal",
    "Something went wrong on our side. Try again in a moment.",
  ],
  not_found: ["not-found", "We couldn’t find that. It may have been removed."],

  code_too_soon: [
    "resource-exhausted",
    "Wait a minute before asking for another code.",
  ],
  code_limit: [
    "resource-exhausted",
    "Too many tries for this address today. Try again tomorrow.",
  ],
  network_limit: [
    "resource-exhausted",
    "Too many sign-ins from this network. Switch between Wi-Fi and mobile data, or try again in an hour.",
  ],
  mail_busy: [
    "resource-exhausted",
    "We can’t send more codes right now. Try again in an hour.",
  ],
  mail_failed: [
    "unavailable",
    "We couldn’t send the email. Check the address and try again.",
  ],
  mail_slow: [
    "unavailable",
    "We couldn’t confirm that the email went out. If it arrives, its code will work.",
  ],
  code_wrong: [
    "invalid-argument",
    "That code isn’t right. Check the latest email and try again.",
  ],
  code_expired: [
    "failed-precondition",
    "That code no longer works. Ask for a new one.",
  ],
  last_reviewer: [
    "failed-precondition",
    "You’re the only reviewer. Until another is added, nobody will answer deals, buyers or offers, or host showings.",
  ],
  role_taken: [
    "failed-precondition",
    "This account already has a different role.",
  ],

  foreign_file: [
    "permission-denied",
    "One of those files isn’t yours. Remove it and add it again.",
  ],
  wrong_status: [
    "failed-precondition",
    "This deal has moved on, so that’s no longer possible.",
  ],
  deal_changed: [
    "failed-precondition",
    "This deal changed since you opened it. Read the latest version first.",
  ],
  deal_withdrawn: ["failed-precondition", "The wholesaler withdrew this deal."],
  already_accepted: [
    "failed-precondition",
    "This round was already accepted. Your draft is kept.",
  ],
  already_rejected: [
    "failed-precondition",
    "This round was already rejected. Your draft is kept.",
  ],
  keep_expired: [
    "failed-precondition",
    "This deal has waited 20 hours, so it stays open to the whole team.",
  ],
  claim_held: [
    "failed-precondition",
    "A colleague has this deal. Take it over first.",
  ],
  report_unavailable: [
    "not-found",
    "That report was discarded, or is still only on its author’s device.",
  ],
  report_changed: [
    "failed-precondition",
    "Someone corrected this report since you opened it. Read their version first.",
  ],
  report_unchanged: [
    "failed-precondition",
    "Nothing differs from the published report.",
  ],
  nothing_changed: [
    "failed-precondition",
    "Change something or reply to the advice before you resubmit.",
  ],
  closing_passed: [
    "failed-precondition",
    "The closing date has passed. Choose today or later.",
  ],
  submission_limit: [
    "resource-exhausted",
    "You have 25 new deals waiting for review. Your draft is kept: send it once we’ve answered one.",
  ],

  offers_closed: [
    "failed-precondition",
    "This deal’s closing date has passed, so it can’t take offers.",
  ],
  offer_after_closing: [
    "failed-precondition",
    "Choose a date on or before the contract’s closing date.",
  ],
  offer_limit: [
    "resource-exhausted",
    "You’ve sent 20 versions of this offer, which is the limit.",
  ],
  offer_not_pending: ["failed-precondition", "This offer is no longer open."],
  offer_changed: [
    "failed-precondition",
    "The buyer changed this offer since you opened it. Read the new terms and choose again.",
  ],
  already_reported: [
    "already-exists",
    "You’ve already reported this deal. Our reviewers have it.",
  ],

  conversation_closed: [
    "failed-precondition",
    "This wholesaler’s account is closed, so they can’t get messages.",
  ],
  conversation_changed: [
    "failed-precondition",
    "A new message has arrived. Read it first.",
  ],
  message_limit: [
    "resource-exhausted",
    "This conversation has reached its limit of 200 messages.",
  ],
  message_file_limit: [
    "resource-exhausted",
    "A conversation holds up to 60 files. Remove some from this message.",
  ],

  application_open: [
    "failed-precondition",
    "Your application is already with us.",
  ],
  application_decided: [
    "failed-precondition",
    "This application was already decided or has been replaced.",
  ],
  search_limit: [
    "resource-exhausted",
    "You have 20 saved searches. Delete one to save another.",
  ],

  deal_not_live: ["failed-precondition", "This deal is no longer available."],
  report_unread: ["failed-precondition", "Review the Damage Report first."],
  slot_off_grid: [
    "invalid-argument",
    "Showings last 30 minutes and start on the hour or half hour.",
  ],
  slot_outside_window: [
    "failed-precondition",
    "That time is no longer offered. Choose another.",
  ],
  slot_past: [
    "failed-precondition",
    "That time has passed. Choose a later one.",
  ],
  slot_too_far: [
    "failed-precondition",
    "Showings can be booked up to 14 days ahead.",
  ],
  slot_needs_notice: [
    "failed-precondition",
    "This home is occupied, so showings need at least 48 hours’ notice.",
  ],
  slot_after_closing: [
    "failed-precondition",
    "That time is after this deal’s closing date.",
  ],
  slot_taken: [
    "already-exists",
    "Someone just took that time. Choose another.",
  ],
  showing_limit: [
    "resource-exhausted",
    "You already hold two showings for this deal. Cancel or reschedule one.",
  ],
  showing_overlap: [
    "already-exists",
    "You have another showing at that time. Choose a different one.",
  ],
  showing_moved: [
    "failed-precondition",
    "This showing has just moved to another time, so it wasn’t canceled.",
  ],
  showing_started: [
    "failed-precondition",
    "This showing has started, so it can’t be changed.",
  ],
  showing_not_started: [
    "failed-precondition",
    "This showing hasn’t started yet.",
  ],
  showing_closed: ["failed-precondition", "This showing is no longer booked."],
  access_too_early: [
    "failed-precondition",
    "The access instructions appear 24 hours before the showing.",
  ],
  access_changed: [
    "aborted",
    "These changed while you were editing. Check the saved text, then save again to replace it.",
  ],
  access_limit: [
    "resource-exhausted",
    "You’ve opened the instructions for ten houses in 24 hours, which is the limit. Try again nearer the start.",
  ],
  closing_strands_showings: [
    "failed-precondition",
    "Someone has just booked a showing after that date. Check it and try again.",
  ],
  times_overlap: [
    "already-exists",
    "Those times overlap ones that are already open.",
  ],
  times_too_far: [
    "invalid-argument",
    "Times can be opened up to 60 days ahead.",
  ],
  time_skipped: [
    "invalid-argument",
    "The clocks skip that time for daylight saving. Choose another.",
  ],
  times_booked: [
    "failed-precondition",
    "Someone has just booked in that time. Check its bookings and try again.",
  ],
};

export class ActionError extends Error {
  constructor(reason, details = {}) {
    const [code, message] = ACTION_ERRORS[reason];
    super(message);
    Object.assign(this, { name: "ActionError", code, reason, details });
  }
}

export function throwIf(condition, reason, details) {
  if (condition) throw new ActionError(reason, details);
}
