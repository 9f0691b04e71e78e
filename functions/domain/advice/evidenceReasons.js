import { hasNewComp } from "../changes.js";
import { findCompFaults } from "../comps.js";
import { formatDollars, sum } from "../money.js";
import { FACTS, PROPERTY_TYPES, SYSTEMS } from "../vocabulary.js";
import {
  formatCount,
  groupDigits,
  formatList,
  joinSentences,
} from "../words.js";

const LEAST_SHORTFALL = 5_000;

const unusableComps = ({ deal, today }) =>
  deal.comps
    .map((comp) => ({
      ...comp,
      faults: findCompFaults(comp, { sqft: deal.sqft, today }),
    }))
    .filter(({ faults }) => faults.length > 0);

export const arv = {
  label: "ARV unsupported",
  field: "arvEstimate",
  targetKind: "dollars",
  targetLabel: "Our after-repair value",
  targetPhrases: ["we put the after-repair value at"],
  evidence: { label: "Add comps", field: "comps" },

  flag(context) {
    const { deal } = context;
    const target = arv.target(context);
    if (target !== null)
      return `After-repair value is ${formatDollars(deal.arvEstimate - target)} above ours`;
    const unusable = unusableComps(context).length;
    return (
      unusable > 0 &&
      deal.comps.length - unusable < 3 &&
      `${unusable} of ${formatCount(deal.comps.length, "comp")} can’t be used`
    );
  },

  target: ({ deal, figures }) =>
    figures.arv === null || arv.meets(deal.arvEstimate, figures.arv)
      ? null
      : figures.arv,

  title: ({ target }) =>
    target === null
      ? "Support your after-repair value"
      : `Bring the ARV near ${formatDollars(target)}`,

  draft({ target }, context) {
    const theirs = formatDollars(context.deal.arvEstimate);
    const comps =
      "three sales that closed in the last six months, within a mile and within 20% of this property’s size.";
    return joinSentences(
      target === null
        ? `We can’t yet confirm your after-repair value of ${theirs}.`
        : `We put the after-repair value at ${formatDollars(target)}; you have ${theirs}.`,
      ...unusableComps(context).map(
        ({ address, faults }) =>
          `We can’t use the comp at ${address}: it ${formatList(faults)}.`,
      ),
      target === null
        ? `Back it up with ${comps}`
        : `Use our figure, or back up yours with ${comps}`,
    );
  },

  meets: (estimate, target) => estimate * 100 <= target * 110,

  supplied: hasNewComp,
};

/** Null when `repairList` is empty, or adds up to more than `total` and so would contradict it. */
function describeRepairList(repairList, total) {
  const itemizedTotal = sum(repairList.map(({ cost }) => cost));
  if (repairList.length === 0 || itemizedTotal > total) return null;
  const costs = repairList.map(
    ({ system, cost }) => `${SYSTEMS[system].noun} ${formatDollars(cost)}`,
  );
  return `Our figure ${itemizedTotal < total ? "includes" : "is made up of"} ${formatList(costs)}.`;
}

export const repairs = {
  label: "Repairs understated",
  field: "repairEstimate",
  targetKind: "dollars",
  targetLabel: "Our repair estimate",
  targetPhrases: ["we estimate repairs at"],
  evidence: { label: "Attach a bid", field: "documents" },
  documentKinds: ["bid"],

  flag(context) {
    const shortfall =
      (repairs.target(context) ?? 0) - context.deal.repairEstimate;
    return (
      shortfall > LEAST_SHORTFALL &&
      `Repairs are ${formatDollars(shortfall)} under ours`
    );
  },

  target: ({ deal, figures }) =>
    figures.repairs === null ||
    repairs.meets(deal.repairEstimate, figures.repairs)
      ? null
      : figures.repairs,

  title: ({ target }) =>
    target === null
      ? "Support your repair estimate"
      : `Allow about ${formatDollars(target)} for repairs`,

  draft({ target }, { deal, repairList }) {
    const theirs = formatDollars(deal.repairEstimate);
    if (target === null) {
      return `We can’t yet confirm your repair estimate of ${theirs}. Walk the property with a contractor and attach their written bid.`;
    }
    return joinSentences(
      `We estimate repairs at ${formatDollars(target)}; you have ${theirs}.`,
      describeRepairList(repairList, target),
      "Use our figure and show it to the seller, or attach a contractor’s written bid that supports yours.",
    );
  },

  meets: (estimate, target) => estimate * 100 >= target * 80,
};

const MAJOR_RISKS = {
  foundation: { name: "foundation", proof: "a structural engineer’s letter" },
  roof: { name: "roof", proof: "a roofer’s written inspection" },
  plumbing: { name: "sewer line", proof: "a plumber’s sewer-camera report" },
};

const risksUnseen = ({ unseen }) =>
  unseen.flatMap((system) => MAJOR_RISKS[system] ?? []);

export const risk = {
  label: "Major risk unknown",
  field: "documents",
  evidence: { label: "Attach the report", field: "documents" },
  documentKinds: ["inspection", "bid"],

  flag(context) {
    const names = risksUnseen(context).map(({ name }) => name);
    return names.length > 0 && `Nobody has seen the ${formatList(names, "or")}`;
  },

  title: () => "Get a specialist’s report",

  draft(item, context) {
    const unseen = risksUnseen(context);
    if (unseen.length === 0 && context.deal.propertyType === "land") {
      return "We couldn’t confirm that this lot can be built on, and buyers price an unknown at its worst. Attach a survey and a zoning letter from the city or county.";
    }
    if (unseen.length === 0 && context.deal.propertyType === "condo") {
      return "We couldn’t judge the building’s structure, and buyers price an unknown at its worst. Ask the condo association for its latest inspection or reserve study and any planned assessments, and attach them.";
    }
    const risks = unseen.length > 0 ? unseen : [MAJOR_RISKS.foundation];
    return `We couldn’t judge the ${formatList(
      risks.map(({ name }) => name),
      "or",
    )}, and buyers price an unknown at its worst. Attach ${formatList(risks.map(({ proof }) => proof))}, with the cost of any work needed.`;
  },
};

function doubtsAbout({ propertyType, sqft, beds, baths, yearBuilt }) {
  if (propertyType === "land") return [];
  const area = `${groupDigits(sqft)} sq ft`;
  const rooms = formatCount(beds, "bedroom");
  return [
    sqft < 200 * Math.max(beds, 1) && {
      field: "sqft",
      doubt: `${area} is small for ${beds ? rooms : "a home"}`,
    },
    beds > 0 &&
      sqft > 1500 * (beds + 1) && {
        field: "sqft",
        doubt: `${area} is large for ${rooms}`,
      },
    beds === 0 &&
      propertyType !== "condo" && {
        field: "beds",
        doubt: "No bedrooms are listed",
      },
    baths === 0 && { field: "baths", doubt: "No bathrooms are listed" },
    baths > beds + 2 && {
      field: "baths",
      doubt: `${baths} bathrooms is a lot for ${rooms}`,
    },
    yearBuilt < 1850 && {
      field: "yearBuilt",
      doubt: `Few homes date from ${yearBuilt}`,
    },
  ].filter(Boolean);
}

/** "square footage (1,400)", or the noun alone when `deal[field]` is null. */
function describeFact(deal, field) {
  const { noun } = FACTS[field];
  const value = deal[field];
  if (value === null) return noun;
  if (field === "propertyType")
    return `${noun} (${PROPERTY_TYPES[value].label})`;
  return `${noun} (${field === "sqft" ? groupDigits(value) : value})`;
}

export const facts = {
  label: "Facts don’t add up",
  field: "sqft",
  evidence: { label: "Correct it" },

  flag: ({ deal }) => doubtsAbout(deal)[0]?.doubt,

  pointers: ({ deal }) => ({
    field: doubtsAbout(deal)[0]?.field ?? facts.field,
  }),

  title: ({ field }) => `Check the ${FACTS[field].noun}`,

  draft({ field }, { deal }) {
    const { noun } = FACTS[field];
    const doubt = doubtsAbout(deal).find((each) => each.field === field)?.doubt;
    return joinSentences(
      doubt
        ? `${doubt}. Check the ${noun}`
        : `We couldn’t confirm the ${describeFact(deal, field)}. Check it`,
      "against the county’s property record and correct it, or reply to tell us why it’s right.",
    );
  },

  corrected: ({ item: { field }, before, after }) =>
    after[field] !== null && after[field] !== before[field],

  supplied: ({ reply }) => Boolean(reply) && !reply.disagrees,
};
