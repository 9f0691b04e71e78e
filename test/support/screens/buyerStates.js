import { defineStates, tapOn } from "./defineStates.js";
import { DEAL_IDS } from "./scenario.js";

const LIVE = `deals/${DEAL_IDS.live}`;
const EXTREME = `deals/${DEAL_IDS.extremeLive}`;

export const BUYER_STATES = [
  ...defineStates({ audience: "buyer", user: "Jordan" }, [
    ["feed", "deals", "1215 Cinder Path"],
    ["feed-sort", "deals", "Sort by", tapOn(/^Sort:/)],
    ["feed-save", "deals", "Save this search", tapOn("Save search")],
    ["feed-map", "deals", "Anywhere", tapOn("Map", "radio")],
    ["filters", "filters", "City or ZIP"],
    ["saved", "saved", "Columbus flips"],
    ["saved-edit", "saved/:searchId", "Save changes"],
    [
      "saved-delete",
      "saved/:searchId",
      "Delete “Columbus flips”?",
      tapOn("Delete search"),
    ],
    [
      "deal-comps",
      LIVE,
      "these 4 sales point to",
      tapOn("See 4 comparable sales"),
    ],
    ["deal", `deals/${DEAL_IDS.occupied}`, "Review the Damage Report first."],
    ["deal-photos", LIVE, "1 of 12", tapOn(/^Photo 1,/)],
    ["deal-extreme", EXTREME, "$50,000,000"],
    ["deal-gone", "deals/unknown-deal", "No longer available"],
    ["report", `${LIVE}/report`, "$39,500 in repairs"],
    ["report-extreme", `${EXTREME}/report`, "$11,150,000 in repairs"],
    ["numbers-flip", `${LIVE}/numbers`, "Selling costs"],
    [
      "numbers-rental",
      `${LIVE}/numbers`,
      "Net operating income",
      tapOn("Rental", "radio"),
    ],
    ["numbers-extreme", `${EXTREME}/numbers`, " loss"],
    [
      "schedule-vacant",
      `${LIVE}/schedule`,
      "3:00 to 3:30 PM",
      tapOn(/^3:00 PM/, "radio"),
    ],
    ["schedule-occupied", `${EXTREME}/schedule`, "48 hours’ notice"],
    [
      "schedule-empty",
      `deals/${DEAL_IDS.withoutTimes}/schedule`,
      "No showing times yet",
    ],
    ["showings", "showings", "Next showing"],
    ["showing", "showings/:showingId", "code 4172"],
    [
      "showing-later",
      "showings",
      "Instructions come 24 hours ahead",
      tapOn(/14803 North/),
    ],
    [
      "showing-cancel",
      "showings/:showingId",
      "Cancel this showing?",
      tapOn("Cancel this showing"),
    ],
    ["inbox", "inbox", "A new deal matches your search"],
    ["profile", "profile", "jordan@gablemark.test"],
    // Last, because the device keeps the filter that it applies.
    [
      "feed-empty",
      "saved",
      "No deals match — widen your filters.",
      tapOn("Show deals for Indy rentals"),
    ],
  ]),
  ...defineStates({ audience: "buyer", user: "Lucia" }, [
    ["showings-empty", "showings", "No showings yet"],
    [
      "saved-empty",
      "saved",
      "No saved searches yet",
      tapOn("Edit Kansas City"),
      tapOn("Delete search"),
      tapOn("Delete"),
    ],
  ]),
];
