import {
  BLANK_ADVICE_FORM,
  mergeCarriedFigures,
  mergeCarriedReport,
} from "@gablemark/domain";
import { useWork } from "../context/WorkContext";

/** Figures, report and verdicts are saved per round, so an unsent draft can't hide a colleague's later decision. */
const getPartName = (name, round) =>
  name === "advice" ? name : `${name}${round}`;

/** The latest `name` part that was saved before `round`, or undefined. */
function findUnsentPart(parts, name, round) {
  for (let earlierRound = round - 1; earlierRound > 0; earlierRound--) {
    const part = parts[getPartName(name, earlierRound)];
    if (part) return part;
  }
  return undefined;
}

/**
 * Reads and saves the reviewer's own figures, report, advice and verdicts for a round.
 * @param {import("./useReviewCase").ReviewCase} reviewCase
 */
export default function useReviewDraft({ deal, review, round }) {
  const { drafts } = useWork();
  const draft = { id: deal.id, round };

  /** A part that the reviewer has not edited starts from the previous decision's. */
  function readValues(parts = drafts.partsOf(draft)) {
    return {
      figures:
        parts[getPartName("figures", round)] ??
        mergeCarriedFigures({
          carried: review.carriedFigures,
          unsent: findUnsentPart(parts, "figures", round),
        }),
      report:
        parts[getPartName("report", round)] ??
        mergeCarriedReport({
          carried: review.carriedReport,
          unsent: findUnsentPart(parts, "report", round),
        }),
      advice: parts.advice ?? BLANK_ADVICE_FORM,
      verdicts: parts[getPartName("verdicts", round)] ?? {},
    };
  }

  function saveValues(valuesByName) {
    const parts = Object.entries(valuesByName).map(([name, values]) => [
      getPartName(name, round),
      values,
    ]);
    drafts.save(draft, Object.fromEntries(parts));
  }

  return {
    draft,
    readValues,
    saveValues,
    getPartName: (name) => getPartName(name, round),
  };
}
