/** Lower case, with single spaces for punctuation. "+" stays, for "5+ units". */
export const normalizeLabel = (label) =>
  label
    .toLowerCase()
    .replace(/[^\p{L}\p{N}+]+/gu, " ")
    .trim();

const UNLISTED =
  /mobile|manufactured|commercial|industrial|lease|rental|timeshare|parking|\b([5-9]|\d{2,}) ?(\+|or more|units?|family)/;

/** The first match wins. A null type is a home whose kind the label doesn't give. */
// prettier-ignore
const TYPE_PATTERNS = [
  ["townhouse", /town ?(house|home)|row ?(house|home)|twnhs|single family attached/],
  ["condo", /condo/],
  ["multi_2_4", /(du|tri|four|quad|quadru) ?plex|multi|\b([234]|two|three|four) (units?|family)|residential income/],
  ["land", /vacant|unimproved|^(residential )?(land|lots?)( (and )?(land|lots?|acreage))?$/],
  ["single_family", /single ?fam|\b(1|one) family|^(sfr|sfh|sfd|sf|house)$|(?<!semi )detached/],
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
  if (UNLISTED.test(label)) return undefined;
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0];
}
