import { dequal } from "dequal";
import { filesNotIn } from "../changes.js";
import { SHOTS } from "../vocabulary.js";
import { formatCount, formatList, joinSentences } from "../words.js";

const INDOOR_SHOTS = ["front", "kitchen", "bathroom", "panel", "furnace"];
const KEY_SHOTS = { land: ["front"], condo: INDOOR_SHOTS };

/** The shots buyers always look for that no photo is labeled as. */
export const findMissingShots = (deal) =>
  (KEY_SHOTS[deal.propertyType] ?? [...INDOOR_SHOTS, "roof"]).filter(
    (shot) => !deal.photos.some((photo) => photo.shot === shot),
  );

const listShotNames = (shots, conjunction) =>
  formatList(
    shots.map((shot) => SHOTS[shot].label.toLowerCase()),
    conjunction,
  );

/** The shots an item asked for that no photo has been added or labeled as since. */
export const findPendingShots = ({ item, before, after }) =>
  item.shots.filter(
    (shot) =>
      !after.photos.some(
        (photo) =>
          photo.shot === shot &&
          !before.photos.some((old) => dequal(old, photo)),
      ),
  );

function describeShots(shots) {
  const requests = shots.map((shot) => SHOTS[shot].ask);
  return requests.length === 1
    ? `Add a photo of ${requests[0]}.`
    : `Add these photos: ${requests.join("; ")}.`;
}

export const photos = {
  label: "Photos missing or unclear",
  field: "photos",
  evidence: { label: "Add photos", field: "photos" },

  flag({ deal }) {
    const missing = findMissingShots(deal);
    const lacks = deal.photos.every(({ shot }) => shot)
      ? "No photo of the"
      : "No photo is labeled";
    return missing.length > 0 && `${lacks} ${listShotNames(missing, "or")}`;
  },

  pointers: ({ deal }) => ({ shots: findMissingShots(deal) }),

  title({ shots, photoKeys }) {
    if (shots.length > 2) return `Add ${shots.length} missing photos`;
    if (shots.length > 0)
      return `${shots.length > 1 ? "Photos" : "A photo"} of the ${listShotNames(shots)}`;
    return photoKeys.length > 0
      ? `Retake ${formatCount(photoKeys.length, "photo")}`
      : "Add clearer photos";
  },

  draft({ shots, photoKeys }, { deal }) {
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

  supplied({ item, before, after }) {
    const added = filesNotIn(after.photos, before.photos);
    // Labels are optional, so a new photo without one may be any requested shot.
    const unlabeled = added.filter(({ shot }) => !shot).length;
    const pendingShots = findPendingShots({ item, before, after });
    if (pendingShots.length > unlabeled) return false;
    if (item.photoKeys.length === 0)
      return item.shots.length > 0 || added.length > 0;

    // A photo added for a missing shot isn't also the retake of a photo that is still there.
    const addedForShotsCount = item.shots.filter(
      (shot) =>
        pendingShots.includes(shot) ||
        added.some((photo) => photo.shot === shot),
    ).length;
    const unreplacedCount = after.photos.filter(({ key }) =>
      item.photoKeys.includes(key),
    ).length;
    return (
      added.length >=
      Math.max(item.photoKeys.length, addedForShotsCount + unreplacedCount)
    );
  },
};
