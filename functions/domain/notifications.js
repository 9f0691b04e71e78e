/** Each kind of notification: its push title, the Profile switch that it belongs to, and who gets it. */
export const NOTIFICATION_KINDS = {
  deal_accepted: {
    title: "Your deal is live",
    setting: "Deal accepted",
    roles: ["wholesaler"],
  },
  deal_rejected: {
    title: "Your deal needs changes",
    setting: "Deal rejected",
    roles: ["wholesaler"],
  },
  report_corrected: {
    title: "A Damage Report was corrected",
    setting: "Report corrections",
    roles: ["wholesaler", "buyer"],
  },
  deal_status_changed: {
    title: "There’s news of your deal",
    setting: "Offers and contracts",
    roles: ["wholesaler"],
  },
  closing_reminder: {
    title: "Your closing date is near",
    setting: "Offers and contracts",
    roles: ["wholesaler"],
  },
  offer_received: {
    title: "There’s news of an offer",
    setting: "Offers and contracts",
    roles: ["wholesaler", "reviewer"],
  },
  offer_updated: {
    title: "There’s news of your offer",
    setting: "Offers and contracts",
    roles: ["buyer"],
  },
  offer_invited: {
    title: "Do you want this house?",
    setting: "Offers and contracts",
    roles: ["buyer"],
  },
  deal_reported: {
    title: "A buyer reported a deal",
    setting: "Review queue",
    roles: ["reviewer"],
  },
  new_message: {
    title: "You have a new message",
    setting: "Messages",
    roles: ["wholesaler", "reviewer"],
  },
  new_match: {
    title: "A new deal matches your search",
    setting: "New matches",
    roles: ["buyer"],
  },
  showing_booked: {
    title: "Showing booked",
    setting: "Showings",
    roles: ["buyer", "reviewer", "wholesaler"],
  },
  showing_moved: {
    title: "Showing moved",
    setting: "Showings",
    roles: ["buyer", "reviewer", "wholesaler"],
  },
  showing_cancelled: {
    title: "Showing canceled",
    setting: "Showings",
    roles: ["buyer", "reviewer", "wholesaler"],
  },
  access_changed: {
    title: "Access instructions changed",
    setting: "Showings",
    roles: ["buyer"],
  },
  showing_reminder: {
    title: "Your showing is coming up",
    setting: "Showing reminders",
    roles: ["buyer"],
  },
  qualification_decided: {
    title: "Your application was reviewed",
    setting: "Pre-qualification",
    roles: ["buyer"],
  },
  review_due: {
    title: "A deal has waited 20 hours",
    setting: "Review queue",
    roles: ["reviewer"],
  },
};

/** Settings list what is muted, by channel ("push" or "email"), so a new kind starts on. */
export const wantsNotice = (user, channel, kind) =>
  !user.notificationSettings.muted[channel].includes(kind);
