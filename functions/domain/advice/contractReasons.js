import { joinSentences } from "../words.js";
import { hasDocument } from "./documents.js";

/** @typedef {import("./reasons.js").Reason} Reason */

/** @type {Reason} */
export const contract = {
  label: "Contract not shown",
  field: "documents",
  severity: 2,
  evidence: { label: "Attach the contract", field: "documents" },
  documentKind: "contract",
  getFlag: ({ deal }) =>
    hasDocument(deal, "contract") ? null : "No purchase contract is attached",
  getTitle: () => "Attach the purchase contract",
  draftText: (item, { deal }) =>
    joinSentences(
      hasDocument(deal, "contract")
        ? "The copy you attached doesn’t show us that your contract can be assigned to a buyer."
        : "We need to confirm that your contract can be assigned to a buyer.",
      "Attach every page of the signed purchase contract, showing the price, the closing date and your right to assign. Buyers never see it.",
    ),
};

/** @type {Reason} */
export const duplicate = {
  label: "Already submitted",
  field: "documents",
  severity: 3,
  evidence: { label: "Attach the contract", field: "documents" },
  documentKind: "contract",
  getFlag: ({ isDuplicate }) =>
    isDuplicate ? "Another active deal has this address" : null,
  getTitle: () => "Show that the contract is yours",
  draftText: () =>
    "This address was sent to Gablemark more than once, and we can list it only once. Attach a new copy of your signed contract, with the title company’s receipt for your earnest money, so we can confirm that yours is the one in force. If you sent it twice yourself, just archive this copy.",
  getOutlook: () => "needs_seller",
};

/** @type {Reason} */
export const access = {
  label: "Access unclear",
  field: "accessNote",
  severity: 1,
  evidence: { label: "Explain access", field: "accessNote" },
  documentKind: "lease",
  getFlag: ({ deal }) =>
    deal.occupancy === "occupied" &&
    !deal.accessNote &&
    !hasDocument(deal, "lease")
      ? "Occupied, with no note on access"
      : null,
  getTitle: () => "Explain how showings will work",
  draftText: (item, { deal }) =>
    deal.occupancy === "occupied"
      ? "The property is occupied, so buyers need to know when they can see it and when they get possession. In the access note, give the days and times agreed for showings, and the lease’s end or the move-out date."
      : "We need to know how buyers will get in. In the access note, say whether there’s a lockbox or someone to meet, and any hours when showings can’t happen.",
  checkEvidence: ({ before, after }) =>
    after.accessNote && after.accessNote !== before.accessNote
      ? { state: "added" }
      : null,
};

/** @type {Reason} */
export const title = {
  label: "Title trouble",
  field: "documents",
  severity: 2,
  evidence: { label: "Attach the title report", field: "documents" },
  documentKind: "title",
  getFlag: () => null,
  getTitle: () => "Show that the title can be cleared",
  draftText: (item, { deal }) =>
    `We can’t yet confirm that the seller can deliver clear title. Ask your title company for ${hasDocument(deal, "title") ? "an updated" : "a"} title commitment, with a payoff letter for each lien, and attach it.`,
  getOutlook: () => "needs_seller",
};

function draftMarketAdvice(item, { deal, demand }) {
  const nextStep = "Offer it elsewhere while your contract runs";
  if (demand?.buyerCount > 0 && !demand.existsAtAnyPrice) {
    return `Our buyers around ${deal.city} want lighter repairs or a wider spread than this property can offer at any price, so editing it won’t help. ${nextStep}, and send us one that needs less work.`;
  }
  return joinSentences(
    `Our buyers aren’t looking for ${deal.propertyType === "land" ? "land" : "a property like this"} around ${deal.city} right now, so editing it won’t help.`,
    `${nextStep}.`,
    deal.propertyType === "single_family"
      ? "They do buy houses to fix and resell or rent, so send us your next one in another area or of another size."
      : "Houses to fix and resell or rent are the likeliest fit, so send us your next one.",
  );
}

/** @type {Reason} */
export const market = {
  label: "Outside our market",
  field: null,
  severity: 3,
  getFlag: ({ demand }) =>
    demand && !demand.existsAtAnyPrice
      ? "No buyer is looking for this at any price"
      : null,
  getTitle: () => "Our buyers aren’t looking for this",
  draftText: draftMarketAdvice,
  getOutlook: () => "unlikely",
};
