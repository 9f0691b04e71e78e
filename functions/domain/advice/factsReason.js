import { FACTS, PROPERTY_TYPES } from "../vocabulary.js";
import { formatCount, groupDigits, joinSentences } from "../words.js";

function listImplausibleFacts({ propertyType, sqft, beds, baths, yearBuilt }) {
  if (propertyType === "land") return [];
  const area = `${groupDigits(sqft)} sq ft`;
  const rooms = formatCount(beds, "bedroom");
  const checks = [
    {
      field: "sqft",
      isImplausible: sqft < 200 * Math.max(beds, 1),
      text: `${area} is small for ${beds ? rooms : "a home"}`,
    },
    {
      field: "sqft",
      isImplausible: beds > 0 && sqft > 1500 * (beds + 1),
      text: `${area} is large for ${rooms}`,
    },
    {
      field: "beds",
      isImplausible: beds === 0 && propertyType !== "condo",
      text: "No bedrooms are listed",
    },
    {
      field: "baths",
      isImplausible: baths === 0,
      text: "No bathrooms are listed",
    },
    {
      field: "baths",
      isImplausible: baths > beds + 2,
      text: `${baths} bathrooms is a lot for ${rooms}`,
    },
    {
      field: "yearBuilt",
      isImplausible: yearBuilt < 1850,
      text: `Few homes date from ${yearBuilt}`,
    },
  ];
  return checks.filter(({ isImplausible }) => isImplausible);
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

const FACTS_OF_LAND = ["sqft", "propertyType"];

/** @type {import("./reasons.js").Reason} */
export const facts = {
  label: "Facts don’t add up",
  field: "sqft",
  severity: 2,
  evidence: { label: "Correct it" },

  getFlag: ({ deal }) => listImplausibleFacts(deal)[0]?.text ?? null,

  getDefaults({ deal }, earlierItem) {
    if (earlierItem && earlierItem.state !== "met")
      return { field: earlierItem.field };
    const [implausibleFact] = listImplausibleFacts(deal);
    return { field: (implausibleFact ?? earlierItem ?? facts).field };
  },

  findError: ({ field }, { deal }) =>
    deal.propertyType === "land" && !FACTS_OF_LAND.includes(field)
      ? `Land has no ${FACTS[field].noun}. Choose another fact.`
      : null,

  getTitle: ({ field }) => `Check the ${FACTS[field].noun}`,

  draftText({ field }, { deal }) {
    const findings = listImplausibleFacts(deal);
    const finding = findings.find((fact) => fact.field === field);
    return joinSentences(
      finding
        ? `${finding.text}. Check the ${FACTS[field].noun}`
        : `We couldn’t confirm the ${describeFact(deal, field)}. Check it`,
      "against the county’s property record and correct it, or reply to tell us why it’s right.",
      ...findings
        .filter((fact) => fact !== finding)
        .map(({ text }) => `${text}, so check that too.`),
    );
  },

  checkEvidence({ item: { field }, before, after }) {
    if (after[field] === null || after[field] === before[field]) return null;
    const earlierFields = listImplausibleFacts(before).map(
      (fact) => fact.field,
    );
    // A new number of bedrooms can make the size implausible, which is no correction.
    const finding = listImplausibleFacts(after).find(
      (fact) =>
        fact.field === field ||
        (after[fact.field] === before[fact.field] &&
          !earlierFields.includes(fact.field)),
    );
    return finding ? { shortfall: `${finding.text}.` } : { state: "met" };
  },
};
