import { defineStates, tapOn, typeInto } from "./defineStates.js";
import { DEAL_IDS } from "./scenario.js";

const REVIEW = `queue/${DEAL_IDS.submitted}`;
const EXTREME = `queue/${DEAL_IDS.extremeSubmitted}`;
const RECORD = `records/${DEAL_IDS.live}`;
const CALENDAR = `calendar/${DEAL_IDS.live}`;

export const REVIEWER_STATES = defineStates(
  { audience: "reviewer", user: "Renee" },
  [
    ["queue", "queue", "3 deals waiting"],
    ["review", REVIEW, "looking for this deal"],
    ["review-math", REVIEW, "Price ceiling", tapOn("See the math")],
    ["review-note", REVIEW, "Save note", tapOn(/^Add a note/)],
    [
      "review-round-2",
      `queue/${DEAL_IDS.resubmitted}`,
      "Changed since round 1",
    ],
    ["review-extreme", EXTREME, "Asking is $50,000,000"],
    ["review-take-over", EXTREME, "Take this deal over?", tapOn("Take over")],
    ["advice-blank", `${REVIEW}/1/advice`, "What needs to change"],
    [
      "advice-items",
      `${REVIEW}/1/advice`,
      "Photos to retake",
      tapOn("Photos missing or unclear", "checkbox"),
    ],
    [
      "advice-preview",
      `${EXTREME}/1/advice`,
      "As the wholesaler will see it",
      tapOn("Price too high", "checkbox"),
      tapOn("Preview"),
    ],
    [
      "advice-carried",
      `queue/${DEAL_IDS.resubmitted}/2/advice`,
      "Still open from round 1",
    ],
    ["comps", `${REVIEW}/1/comps`, "for typical condition"],
    [
      "comps-renovated",
      `${REVIEW}/1/comps`,
      "Use $205,000 as the ARV",
      tapOn("Renovated end", "radio"),
    ],
    ["comps-none", `${EXTREME}/1/comps`, "Too few sales nearby"],
    ["comps-own-sale", `${REVIEW}/1/comps`, "Save comp", tapOn("Enter a sale")],
    ["report-blank", `${REVIEW}/1/report`, "$0 in repairs"],
    [
      "report-system",
      `${REVIEW}/1/report`,
      "Repair cost",
      tapOn("Accept and publish"),
    ],
    [
      "accepted",
      `decided/${DEAL_IDS.withoutTimes}/accept`,
      "1215 Cinder Path is live",
    ],
    ["rejected", `decided/${DEAL_IDS.rejected}/reject`, "Advice sent"],
    ["records", "records", "1186 Marlowe St"],
    ["records-empty", "records", "None right now", tapOn("Sold", "radio")],
    ["record", RECORD, "Correct the report"],
    [
      "record-report",
      RECORD,
      "$39,500 in repairs",
      tapOn(/^Read the Damage Report/),
    ],
    [
      "record-under-contract",
      RECORD,
      "This cancels 3 upcoming showings",
      tapOn("Mark under contract"),
    ],
    ["correction", `${RECORD}/report`, "$39,500 in repairs"],
    [
      "correction-preview",
      `${RECORD}/report`,
      "As buyers will see it",
      tapOn("Preview"),
    ],
    [
      "correction-confirm",
      `records/${DEAL_IDS.occupied}/report`,
      "things to check first",
      typeInto("After-repair value", "14,200"),
      tapOn("Publish correction"),
    ],
    [
      "correction-extreme",
      `records/${DEAL_IDS.extremeLive}/report`,
      "$11,150,000 in repairs",
    ],
    ["stats", "last-30-days", "By reviewer"],
    ["search", "search", "Find any deal or wholesaler"],
    ["search-results", "search", "1186 Marlowe St", typeInto("Search", "mar")],
    ["wholesaler", "wholesalers/:wholesalerId", "Their deals"],
    ["applicants", "buyers", "Priya Raman"],
    [
      "applicants-deny",
      "buyers",
      "Deny with this reason",
      tapOn("Deny Priya Raman"),
    ],
    ["calendar", "calendar", "1 deal needs times"],
    [
      "calendar-without-times",
      "calendar",
      "1215 Cinder Path",
      tapOn(/^1 deal needs times/),
    ],
    [
      "calendar-no-show",
      "calendar",
      "They didn’t come",
      tapOn(/Grant Holloway/),
      tapOn("Mark no-show"),
    ],
    ["calendar-outcome", "calendar", "Mark no-show", tapOn(/Grant Holloway/)],
    [
      "calendar-cancel",
      "calendar",
      "The buyer reads this.",
      tapOn(/Alicia Thornton/),
      tapOn("Cancel showing"),
    ],
    ["deal-calendar", CALENDAR, "code 4172"],
    [
      "deal-calendar-access",
      CALENDAR,
      "How to get in",
      tapOn(/^Access instructions/),
    ],
    ["deal-calendar-remove", CALENDAR, "Remove this time?", tapOn(/^Remove /)],
    [
      "deal-calendar-readers",
      CALENDAR,
      "Who has read the instructions",
      tapOn(/Read by 1 buyer/),
    ],
    ["add-times-vacant", `${CALENDAR}/add`, "Until"],
    [
      "add-times-occupied",
      `calendar/${DEAL_IDS.occupied}/add`,
      "Fixed 30-minute slots",
    ],
    ["inbox", "inbox", "Showing booked"],
    ["profile", "profile", "renee@gablemark.test"],
  ],
);
