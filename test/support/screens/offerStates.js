import { defineStates, tapOn } from "./defineStates.js";
import { DEAL_IDS } from "./scenario.js";

const { live, occupied, underContract, fellThrough, extremeLive } = DEAL_IDS;

export const OFFER_STATES = [
  ...defineStates({ audience: "buyer", user: "Jordan" }, [
    ["offers", "offers", "Your offer was chosen"],
    ["offer-form", `deals/${live}/offer`, "This is not a contract."],
    ["offer-form-unread", `deals/${occupied}/offer`, "Read the current report"],
    ["offer-form-extreme", `deals/${extremeLive}/offer`, "pre-qualified for"],
    ["offer-open", `offers/${extremeLive}`, "This is not a contract."],
    [
      "offer-withdraw",
      `offers/${extremeLive}`,
      "Withdraw your offer of $49,500,000?",
      tapOn("Withdraw"),
    ],
    ["offer-chosen", `offers/${underContract}`, "Renee Okafor"],
    ["offer-chosen-deal", `deals/${underContract}`, "Your offer: $89,500"],
    [
      "deal-complaint",
      `deals/${live}`,
      "What’s wrong?",
      tapOn("Report this deal"),
    ],
  ]),
  ...defineStates({ audience: "buyer", user: "Lucia" }, [
    ["offers-empty", "offers", "No offers yet"],
  ]),
  ...defineStates({ audience: "reviewer", user: "Renee" }, [
    ["offers", `records/${live}/offers`, "$7,000 fee"],
    ["offers-extreme", `records/${extremeLive}/offers`, "proof of funds"],
    [
      "offers-choose",
      `records/${extremeLive}`,
      "proof of funds",
      tapOn("Mark under contract"),
      tapOn(/Jordan Mercer/, "radio"),
    ],
    ["record-contract", `records/${underContract}`, "Jordan Mercer"],
    [
      "record-fell-through",
      `records/${underContract}`,
      "Did the contract fall through?",
      tapOn("Fell through"),
    ],
    ["record-complaint", `records/${occupied}`, "Ben Kowalczyk"],
    [
      "applicants-approve",
      "buyers",
      "Approve Priya Raman?",
      tapOn("Approve Priya Raman"),
    ],
    [
      "applicants-approved",
      "buyers",
      "Jordan Mercer",
      tapOn("Approved", "radio"),
    ],
    [
      "applicants-denied-buyer",
      "buyers",
      "Denied buyer",
      tapOn("Denied", "radio"),
      tapOn(/Caleb Dunmore/),
    ],
    [
      "applicants-withdraw",
      "buyers",
      "Withdraw with this reason",
      tapOn("Approved", "radio"),
      tapOn(/Jordan Mercer/),
      tapOn("Withdraw approval"),
    ],
  ]),
  ...defineStates({ audience: "wholesaler", user: "Dana" }, [
    [
      "my-deals-filtered",
      "my-deals",
      "Show all deals",
      tapOn(/^Live: \d/, "checkbox"),
    ],
    ["contract", `my-deals/${underContract}`, "Your fee"],
    ["fell-through", `my-deals/${fellThrough}`, "The sale is off"],
  ]),
];
