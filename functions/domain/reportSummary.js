import { isSoundItem } from "./report.js";
import { SYSTEMS } from "./vocabulary.js";
import { formatList, joinSentences } from "./words.js";

/** An item belongs to the first group that it matches. */
const GROUPS = [
  { opening: "We couldn’t see the", matches: ({ unseen }) => unseen },
  {
    opening: "Major work is needed on the",
    matches: ({ rating }) => rating <= 2,
  },
  { opening: "Plan on repairs to the", matches: ({ cost }) => cost > 0 },
  { opening: "Expect wear in the", matches: (item) => !isSoundItem(item) },
];

const getNoun = ({ system }) =>
  system === "other" ? "rest of the property" : SYSTEMS[system].noun;

/** A summary of `items`. It quotes no amount, so a reviewer's edit of it survives a change of cost. */
export function draftReportSummary(items) {
  const sortedItems = [...items].sort((a, b) => b.cost - a.cost);
  const findGroup = (item) => GROUPS.find(({ matches }) => matches(item));
  const findings = joinSentences(
    ...GROUPS.map((group) => {
      const nouns = sortedItems
        .filter((item) => findGroup(item) === group)
        .map(getNoun);
      return nouns.length > 0 && `${group.opening} ${formatList(nouns)}.`;
    }),
  );
  if (!items.some(isSoundItem)) return findings;
  return findings
    ? `${findings} The other systems are sound.`
    : "Every system we assessed is sound.";
}
