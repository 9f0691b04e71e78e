import { dequal } from "dequal";
import { filesNotIn } from "../changes.js";
import { compFaults } from "../comps.js";
import { formatDollars } from "../money.js";
import { FACTS, SHOTS, SYSTEMS } from "../vocabulary.js";
import { counted, groupDigits, listed, sentences } from "../words.js";

const LEAST_SHORTFALL = 5_000;

const unusableComps = ({ deal, today }) =>
  deal.comps
    .map((comp) => ({
      ...comp,
      faults: compFaults(comp, { sqft: deal.sqft, today }),
    }))
    .filter(({ faults }) => faults.length > 0);

export const arv = {
  label: "ARV unsupported",
  field: "arvEstimate",
  targetKind: "dollars",
  targetLabel: "Our after-repair value",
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
      `${unusable} of ${counted(deal.comps.length, "comp")} can’t be used`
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
      "three sales from the last six months, within a mile and within 20% of its size.";
    return sentences(
      target === null
        ? `We can’t yet confirm your after-repair value of ${theirs}.`
        : `We put the after-repair value at ${formatDollars(target)}; you have ${theirs}.`,
      ...unusableComps(context).map(
        ({ address, faults }) => `${address} ${listed(faults)}.`,
      ),
      target === null ? `Add ${comps}` : `Use our figure, or add ${comps}`,
    );
  },

  meets: (estimate, target) => estimate * 100 <= target * 110,

  supplied: ({ before, after }) =>
    after.comps.some((comp) => !before.comps.some((old) => dequal(old, comp))),
};

export const repairs = {
  label: "Repairs understated",
  field: "repairEstimate",
  targetKind: "dollars",
  targetLabel: "Our repair estimate",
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
      return `We can’t yet confirm that ${theirs} covers the work. Walk the property with a contractor and attach their written bid.`;
    }
    const costs = repairList.map(
      ({ system, cost }) => `${SYSTEMS[system].noun} ${formatDollars(cost)}`,
    );
    return sentences(
      `We estimate ${formatDollars(target)} in repairs; you have ${theirs}.`,
      costs.length > 0 && `We counted ${listed(costs)}.`,
      "Use our figure and show it to the seller, or attach a contractor’s written bid that supports yours.",
    );
  },

  meets: (estimate, target) => estimate * 100 >= target * 80,
};

const INDOOR_SHOTS = ["front", "kitchen", "bathroom", "panel", "furnace"];
const KEY_SHOTS = { land: ["front"], condo: INDOOR_SHOTS };

/** The shots buyers always look for that no photo is labeled as. */
export const missingShots = (deal) =>
  (KEY_SHOTS[deal.propertyType] ?? [...INDOOR_SHOTS, "roof"]).filter(
    (shot) => !deal.photos.some((photo) => photo.shot === shot),
  );

const shotNames = (shots, conjunction) =>
  listed(
    shots.map((shot) => SHOTS[shot].label.toLowerCase()),
    conjunction,
  );

/** The shots an item asked for that no photo has been added or labeled as since. */
export const shotsStillWanted = ({ item, before, after }) =>
  item.shots.filter(
    (shot) =>
      !after.photos.some(
        (photo) =>
          photo.shot === shot &&
          !before.photos.some((old) => dequal(old, photo)),
      ),
  );

export const photos = {
  label: "Photos missing or unclear",
  field: "photos",
  evidence: { label: "Add photos", field: "photos" },

  flag({ deal }) {
    const missing = missingShots(deal);
    const lacks = deal.photos.every(({ shot }) => shot)
      ? "No photo of the"
      : "No photo is labeled";
    return missing.length > 0 && `${lacks} ${shotNames(missing, "or")}`;
  },

  pointers: ({ deal }) => ({ shots: missingShots(deal) }),

  title({ shots, photoKeys }) {
    if (shots.length > 2) return `Add ${shots.length} missing photos`;
    if (shots.length > 0)
      return `${shots.length > 1 ? "Photos" : "A photo"} of the ${shotNames(shots)}`;
    return photoKeys.length > 0
      ? `Retake ${counted(photoKeys.length, "photo")}`
      : "Add clearer photos";
  },

  draft({ shots, photoKeys }, { deal }) {
    const numbers = deal.photos.flatMap(({ key }, at) =>
      photoKeys.includes(key) ? [at + 1] : [],
    );
    return sentences(
      "Buyers assume the worst about what they can’t see.",
      shots.length > 0 &&
        `Add ${shots.length > 1 ? "photos" : "a photo"} of ${listed(shots.map((shot) => SHOTS[shot].ask))}.`,
      numbers.length > 0 &&
        `We can’t judge the condition from ${numbers.length > 1 ? "photos" : "photo"} ${listed(numbers)}: replace ${numbers.length > 1 ? "them" : "it"}, in good light and with the whole subject in frame.`,
      shots.length + numbers.length === 0 &&
        "Add sharp, well-lit photos of every part of the property, including any damage.",
    );
  },

  supplied({ item, before, after }) {
    const added = filesNotIn(after.photos, before.photos);
    // Labels are optional, so a new photo without one may be any wanted shot.
    const unlabeled = added.filter(({ shot }) => !shot).length;
    const leastAdded = item.photoKeys.length || (item.shots.length > 0 ? 0 : 1);
    return (
      shotsStillWanted({ item, before, after }).length <= unlabeled &&
      added.length >= leastAdded
    );
  },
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
    return names.length > 0 && `Nobody has seen the ${listed(names, "or")}`;
  },

  title: () => "Get a specialist’s report",

  draft(item, context) {
    const unseen = risksUnseen(context);
    if (unseen.length === 0 && context.deal.propertyType === "land") {
      return "We couldn’t confirm that this lot can be built on, and buyers price an unknown at its worst. Attach a survey and a zoning letter from the city or county.";
    }
    const risks = unseen.length > 0 ? unseen : [MAJOR_RISKS.foundation];
    return `We couldn’t judge the ${listed(
      risks.map(({ name }) => name),
      "or",
    )}, and buyers price an unknown at its worst. Attach ${listed(risks.map(({ proof }) => proof))}, with the cost of any work needed.`;
  },
};

function doubtsAbout({ propertyType, sqft, beds, baths, yearBuilt }) {
  if (propertyType === "land") return [];
  const area = `${groupDigits(sqft)} sq ft`;
  const rooms = counted(beds, "bedroom");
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
    return sentences(
      doubt
        ? `${doubt}. Check the ${noun}`
        : `We couldn’t confirm the ${noun}. Check it`,
      "against the county’s property record and correct it, or reply to tell us why it’s right.",
    );
  },

  corrected: ({ item: { field }, before, after }) =>
    after[field] !== null && after[field] !== before[field],

  supplied: ({ reply }) => Boolean(reply) && !reply.disagrees,
};
