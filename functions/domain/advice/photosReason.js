import { dequal } from "dequal";
import { subtractFiles } from "../changes.js";
import { SHOTS } from "../vocabulary.js";
import { formatCount, formatList, joinSentences } from "../words.js";

const INDOOR_SHOTS = ["front", "kitchen", "bathroom", "panel", "furnace"];
const KEY_SHOTS = { land: ["front"], condo: INDOOR_SHOTS };

const hasShot = (photos, shot) => photos.some((photo) => photo.shot === shot);

/** The shots buyers always look for that no photo is labeled as. */
export const findMissingShots = (deal) =>
  (KEY_SHOTS[deal.propertyType] ?? [...INDOOR_SHOTS, "roof"]).filter(
    (shot) => !hasShot(deal.photos, shot),
  );

/** The shots that `item` asked for and that no photo has been added or labeled as, or that were supplied and are gone. */
export function findPendingShots({ item, before, after }) {
  const { shots, suppliedShots = [] } = item;
  const newlyLabeled = after.photos.filter(
    (photo) => !before.photos.some((old) => dequal(old, photo)),
  );
  return [
    ...shots.filter((shot) => !hasShot(newlyLabeled, shot)),
    ...suppliedShots.filter((shot) => !hasShot(after.photos, shot)),
  ];
}

/** A marked photo is replaced once it is gone and a new photo, not needed for another shot, is there. */
function countUnreplacedPhotos({ item, before, after }) {
  const marked = before.photos.filter(({ key }) =>
    item.photoKeys.includes(key),
  );
  const added = subtractFiles(after.photos, before.photos);
  const otherShots = item.shots.filter(
    (shot) => hasShot(added, shot) && !hasShot(marked, shot),
  );
  const replacedCount = Math.min(
    subtractFiles(marked, after.photos).length,
    added.length - otherShots.length,
  );
  return marked.length - replacedCount;
}

const formatShotNames = (shots, conjunction) =>
  formatList(
    shots.map((shot) => SHOTS[shot].label.toLowerCase()),
    conjunction,
  );

function describeShots(shots) {
  const requests = shots.map((shot) => SHOTS[shot].ask);
  return requests.length === 1
    ? `Add a labeled photo of ${requests[0]}.`
    : `Add these photos, each with its label: ${requests.join("; ")}.`;
}

/** @type {import("./reasons.js").Reason} */
export const photos = {
  label: "Photos missing or unclear",
  field: "photos",
  severity: 1,
  evidence: { label: "Add photos", field: "photos" },

  getFlag({ deal }) {
    const missingShots = findMissingShots(deal);
    if (missingShots.length === 0) return null;
    const prefix = deal.photos.every(({ shot }) => shot)
      ? "No photo of the"
      : "No photo is labeled";
    return `${prefix} ${formatShotNames(missingShots, "or")}`;
  },

  /** A carried item asks only for what has not been supplied. */
  getDefaults({ deal }, earlierItem) {
    if (!earlierItem || earlierItem.state === "added")
      return { shots: findMissingShots(deal) };
    const { before, photoKeys } = earlierItem;
    return {
      shots: findPendingShots({ item: earlierItem, before, after: deal }),
      photoKeys,
    };
  },

  deriveFields({ shots, photoKeys }, { deal, earlierItems }) {
    const earlierItem = earlierItems.find(({ reason }) => reason === "photos");
    const { shots: earlierShots = [], suppliedShots = [] } = earlierItem ?? {};
    return {
      photoKeys: photoKeys.filter((key) =>
        deal.photos.some((photo) => photo.key === key),
      ),
      suppliedShots: [...earlierShots, ...suppliedShots].filter(
        (shot) => !shots.includes(shot) && hasShot(deal.photos, shot),
      ),
    };
  },

  getTitle({ shots, photoKeys }) {
    if (shots.length > 2) return `Add ${shots.length} missing photos`;
    if (shots.length > 0)
      return `${shots.length > 1 ? "Photos" : "A photo"} of the ${formatShotNames(shots)}`;
    return photoKeys.length > 0
      ? `Retake ${formatCount(photoKeys.length, "photo")}`
      : "Add clearer photos";
  },

  draftText({ shots, photoKeys }, { deal }) {
    const numbers = deal.photos.flatMap(({ key }, index) =>
      photoKeys.includes(key) ? [index + 1] : [],
    );
    return joinSentences(
      "Buyers assume the worst about what they can’t see.",
      shots.length > 0 && describeShots(shots),
      shots.length > 0 &&
        deal.photos.some(({ shot }) => !shot) &&
        "If you already sent one that fits, just label it.",
      numbers.length > 0 &&
        `We can’t judge the condition from ${numbers.length > 1 ? "photos" : "photo"} ${formatList(numbers)}: replace ${numbers.length > 1 ? "them" : "it"}, in good light and with the whole subject in frame.`,
      shots.length + numbers.length === 0 &&
        "Add sharp, well-lit photos of every part of the property, including any damage.",
    );
  },

  checkEvidence(change) {
    const { item, before, after } = change;
    if (dequal(before.photos, after.photos)) return null;
    const added = subtractFiles(after.photos, before.photos);
    const pendingShots = findPendingShots(change);
    const unreplacedCount = countUnreplacedPhotos(change);
    const shortfall = joinSentences(
      pendingShots.length > 0 &&
        `No photo is labeled ${formatShotNames(pendingShots, "or")} yet.`,
      pendingShots.length > 0 &&
        added.some(({ shot }) => !shot) &&
        "Label these photos, so that they count.",
      unreplacedCount > 0 &&
        `${formatCount(unreplacedCount, "marked photo is", "marked photos are")} still to be removed and retaken.`,
    );
    if (shortfall) return { shortfall };
    return item.shots.length > 0 || added.length > 0
      ? { state: "added" }
      : null;
  },
};
