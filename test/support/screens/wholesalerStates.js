import { defineStates, tapOn, typeInto } from "./defineStates.js";
import { DEAL_IDS } from "./scenario.js";

const LIVE = `my-deals/${DEAL_IDS.live}`;
const REJECTED = `my-deals/${DEAL_IDS.rejected}`;
const OVERPRICED = `my-deals/${DEAL_IDS.overpriced}`;
const EXTREME = `my-deals/${DEAL_IDS.extremeRejected}`;
const EDIT_FIELD = `${REJECTED}/edit?field=`;

export const WHOLESALER_STATES = [
  ...defineStates({ audience: "wholesaler", user: "Dana" }, [
    ["my-deals", "my-deals", "2 deals need changes"],
    [
      "submitted",
      `my-deals/${DEAL_IDS.submitted}`,
      "Review taking longer than usual.",
    ],
    ["messages", `messages/${DEAL_IDS.overpriced}`, "Waiting on your answer"],
    [
      "messages-attach",
      `messages/${DEAL_IDS.submitted}`,
      "Attach to your message",
      tapOn("Attach photos or documents"),
    ],
    ["live", LIVE, "In front of buyers"],
    [
      "live-revise",
      LIVE,
      "This cancels 3 upcoming showings",
      tapOn(/^Change price or occupancy/),
    ],
    ["live-closing", LIVE, "Save the date", tapOn(/^Move the closing date/)],
    [
      "live-withdraw",
      LIVE,
      "This cancels 3 upcoming showings",
      tapOn(/^Withdraw deal/),
    ],
    [
      "live-old-advice",
      LIVE,
      "Advice from round 1",
      tapOn(/^Rejected with advice/),
    ],
    [
      "live-discard",
      LIVE,
      "Discard what you entered?",
      tapOn(/^Change price or occupancy/),
      typeInto("Asking price", "125,000"),
      tapOn("Close"),
    ],
    ["advice", REJECTED, "three-bed houses here sell fast"],
    ["advice-math", REJECTED, "Price ceiling", tapOn("See the math")],
    ["advice-reprice", REJECTED, "New asking price", tapOn("Enter new price")],
    [
      "advice-seller-note",
      REJECTED,
      "It leaves out your fee",
      tapOn("Share with the seller"),
    ],
    ["advice-reply", REJECTED, "Save reply", tapOn(/^Reply to/)],
    ["form-new", "drafts/new-deal", "Where is it?"],
    ["form-draft", `drafts/${DEAL_IDS.draft}`, "What are the numbers?"],
    [
      "form-pin",
      `${EDIT_FIELD}address`,
      "Put the pin here",
      tapOn("Move the pin"),
    ],
    ["form-property", `${EDIT_FIELD}beds`, "Year built"],
    ["form-picker", `${EDIT_FIELD}beds`, "Townhouse", tapOn(/^Property type/)],
    ["form-numbers", `${EDIT_FIELD}askingPrice`, "Must fix: Ask $"],
    ["form-photos", `${EDIT_FIELD}photos`, "10 of 30 photos"],
    [
      "form-photo-options",
      `${EDIT_FIELD}photos`,
      "What does it show?",
      tapOn(/^Photo 2,/),
    ],
    ["form-evidence", `${EDIT_FIELD}comps`, "Help the reviewer"],
    ["form-comp", `${EDIT_FIELD}comps`, "Sale price", tapOn("Add a comp")],
    ["form-summary", `${REJECTED}/edit`, "Check and send"],
    [
      "form-discard",
      `drafts/${DEAL_IDS.draft}`,
      "Keep editing",
      tapOn("Delete draft"),
    ],
    ["inbox", "inbox", "Your deal needs changes"],
    ["profile", "profile", "dana@gablemark.test"],
    ["profile-contact", "profile", "Full name", tapOn("Edit name or phone")],
    ["profile-sign-out", "profile", "Sign out?", tapOn(/^Sign out/)],
    [
      "profile-delete",
      "profile",
      "Delete your account?",
      tapOn(/^Delete account/),
    ],
    // Last, because its toast would cover the next state.
    [
      "advice-resubmit",
      OVERPRICED,
      "Ready to resubmit?",
      tapOn(/^Use \$/),
      tapOn("Resubmit"),
    ],
  ]),
  ...defineStates({ audience: "wholesaler", user: "Owen" }, [
    [
      "my-deals-empty",
      "my-deals",
      "No deals yet — submit your first property.",
    ],
  ]),
  ...defineStates({ audience: "wholesaler", user: "Teresa" }, [
    ["my-deals-extreme", "my-deals", "$50,000,000"],
    ["advice-extreme", EXTREME, "Reviewer’s advice"],
    ["advice-math-extreme", EXTREME, "Price ceiling", tapOn("See the math")],
  ]),
];
