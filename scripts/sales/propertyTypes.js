/** Lower case, with single spaces for punctuation. "+" stays, for "5+ units". */
export const normalizeLabel = (label) =>
  label
    .toLowerCase()
    .replace(/[^\p{L}\p{N}+]+/gu, " ")
    .trim();

const UNLISTED_PATTERNS = [
  /mobile|manufactured|timeshare|lease|rental/,
  /commercial|industrial|office|retail|hotel|parking|storage|common area/,
  /^(condo\w* |detached )?garage/,
  /(?<!\d)([5-9]|\d{2,}) ?(\+|plus|or more|units?|family)|family ?[5-9]\b/,
];

/** The first match wins. A null type is a home whose kind the label doesn't give. */
// prettier-ignore
const TYPE_PATTERNS = [
  ["land", /vacant|unimproved|^(residential )?(land|lots?)( (and )?(land|lots?|acreage))?$/],
  ["townhouse", /town ?(house|home)|row ?(house|home)|twnhs|single family attached|(half|1 2) duplex/],
  ["condo", /condo/],
  ["multi_2_4", /(du|tri|four|quad|quadru) ?plex|multi ?(fam|unit|$)|\b([234]|two|three|four) (units?|family)|residential income/],
  ["single_family", /(single|\b1|\bone) ?fam|^(sfr|sfh|sfd|sf|house)$|(?<!semi )detached/],
  [null, /^(residential|res|resi|dwelling|home)$/],
];

/**
 * Returns a key of PROPERTY_TYPES, null for an unspecified home, or undefined for a
 * type that Gablemark doesn't list.
 * @param {Map<string, string>} namedTypes The operator's types, by normalized label.
 */
export function parsePropertyType(text, namedTypes) {
  const label = normalizeLabel(text);
  if (namedTypes.has(label)) return namedTypes.get(label);
  if (label === "") return null;
  if (UNLISTED_PATTERNS.some((pattern) => pattern.test(label)))
    return undefined;
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0];
}
