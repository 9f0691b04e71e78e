import { leastDaysToClosing } from "../pricing.js";
import { hasDemandAtAnyPrice } from "../search.js";
import { daysBetween, formatDay, plusDays } from "../time.js";
import { formatCount, joinSentences } from "../words.js";

// Time to get the extension signed, so that the next round isn't short again.
const DAYS_TO_RESUBMIT = 7;

/** "Closes in 5 days" */
export function describeClosing(closingDate, today) {
  const days = daysBetween(today, closingDate);
  if (days < 0) return "Closing date has passed";
  return days === 0 ? "Closes today" : `Closes in ${formatCount(days, "day")}`;
}

export const closesTooSoon = ({ deal, standard, today }) =>
  deal.closingDate !== null &&
  daysBetween(today, deal.closingDate) <
    leastDaysToClosing(standard, deal.occupancy);

export const contract = {
  label: "Contract not shown",
  field: "documents",
  evidence: { label: "Attach the contract", field: "documents" },
  documentKinds: ["contract"],
  flag: ({ deal }) =>
    !deal.documents.some(({ kind }) => kind === "contract") &&
    "No purchase contract is attached",
  title: () => "Attach the purchase contract",
  draft: () =>
    "We need to confirm that your contract can be assigned to a buyer. Attach every page of the signed purchase contract, showing the price, the closing date and your right to assign. Buyers never see it.",
};

export const duplicate = {
  label: "Already submitted",
  field: "documents",
  evidence: { label: "Attach proof", field: "documents" },
  documentKinds: ["contract", "title"],
  flag: ({ isDuplicate }) =>
    isDuplicate && "Another active deal has this address",
  title: () => "Show that the contract is yours",
  draft: () =>
    "This address is already active on Gablemark, and we can list it only once. Attach your signed contract and the title company’s receipt for your earnest money, so we can confirm that yours is the one in force. If you sent it twice yourself, just archive this copy.",
  outlook: () => "needs_seller",
};

function describeTimeShortage({ deal, standard, today }) {
  const requiredDays = leastDaysToClosing(standard, deal.occupancy);
  const requirement = `buyers need at least ${formatCount(requiredDays, "day")} to see the property and fund it`;
  if (deal.closingDate === null)
    return `We don’t have your closing date, and ${requirement}.`;
  const closingDay = formatDay(deal.closingDate);
  if (deal.closingDate < today)
    return `Your closing date, ${closingDay}, has passed, and ${requirement}.`;
  return closesTooSoon({ deal, standard, today })
    ? `Your contract closes on ${closingDay}, and ${requirement}.`
    : `Your contract closes on ${closingDay}, and we expect buyers to need longer to see this property and fund it.`;
}

export const time = {
  label: "Too little time",
  field: "closingDate",
  targetKind: "day",
  targetLabel: "Extend closing to",

  flag: (context) =>
    closesTooSoon(context) &&
    describeClosing(context.deal.closingDate, context.today),

  target({ deal, standard, today }) {
    const earliest = plusDays(
      today,
      leastDaysToClosing(standard, deal.occupancy),
    );
    return plusDays(
      deal.closingDate > earliest ? deal.closingDate : earliest,
      DAYS_TO_RESUBMIT,
    );
  },

  title: ({ target }) => `Extend closing to ${formatDay(target)}`,

  draft: ({ target }, context) =>
    joinSentences(
      describeTimeShortage(context),
      `Get the seller’s written agreement to close on ${formatDay(target)} or later, which also leaves time for our next review. Then enter the new date.`,
    ),

  outlook: () => "needs_seller",

  meets: (closingDate, target) => closingDate >= target,
};

export const access = {
  label: "Access unclear",
  field: "accessNote",
  evidence: { label: "Explain access", field: "accessNote" },
  documentKinds: ["lease"],
  flag: ({ deal }) =>
    deal.occupancy === "occupied" &&
    !deal.accessNote &&
    "Occupied, with no note on access",
  title: () => "Explain how showings will work",
  draft: (item, { deal }) =>
    deal.occupancy === "occupied"
      ? "The property is occupied, so buyers need to know when they can see it and when they get possession. In the access note, give the days and times agreed for showings, and the lease’s end or the move-out date."
      : "We need to know how buyers will get in. In the access note, say whether there’s a lockbox or someone to meet, and any hours when showings can’t happen.",
  supplied: ({ before, after }) =>
    (Boolean(after.accessNote) && after.accessNote !== before.accessNote) ||
    (before.occupancy === "occupied" && after.occupancy === "vacant"),
};

export const title = {
  label: "Title trouble",
  field: "documents",
  evidence: { label: "Attach the title report", field: "documents" },
  documentKinds: ["title"],
  flag: () => false,
  title: () => "Show that the title can be cleared",
  draft: () =>
    "We can’t yet confirm that the seller can deliver clear title. Ask your title company for a title commitment, with a payoff letter for each lien, and attach it.",
  outlook: () => "needs_seller",
};

function draftMarketAdvice(item, { deal, appetite, pricing }) {
  const nextStep = "Offer it elsewhere while your contract runs";
  if (appetite?.length > 0 && !hasDemandAtAnyPrice(appetite, pricing)) {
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

export const market = {
  label: "Outside our market",
  field: null,
  flag: ({ appetite, pricing }) =>
    appetite !== null &&
    !hasDemandAtAnyPrice(appetite, pricing) &&
    "No buyer is looking for this at any price",
  title: () => "Our buyers aren’t looking for this",
  draft: draftMarketAdvice,
  outlook: () => "unlikely",
};
