import { useState } from "react";
import {
  BLANK_ADVICE_FORM,
  figuresFormSchema,
  judgingContext,
  mergeCarriedFigures,
  mergeCarriedReport,
  readLeniently,
  readReportForm,
  roundOf,
} from "@gablemark/domain";
import { useWork } from "../context/WorkContext";
import { reviewSource } from "../services/ReviewService";
import useDealHistory from "./useDealHistory";
import useLive from "./useLive";
import useLookup from "./useLookup";
import useStandard from "./useStandard";
import useToday from "./useToday";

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
 * Everything a reviewer needs to judge one round. Without a `requestedRound` it is
 * the round that was current on opening, and it stays that round whatever arrives.
 */
export default function useReviewCase(dealId, requestedRound) {
  const { drafts } = useWork();
  const today = useToday();
  const live = useDealHistory(dealId, {
    review: useLive(reviewSource(dealId), { copy: `deal/${dealId}/review` }),
    standard: useStandard(),
  });
  const [pinnedRound, setPinnedRound] = useState(
    requestedRound && Number(requestedRound),
  );
  if (!pinnedRound && live.confirmed && live.data)
    setPinnedRound(live.data.deal.round);

  const round = pinnedRound ?? live.data?.deal.round;
  // The screens above Review Deal reuse the answer that it got.
  const evidence = useLookup(
    "reviews.evidence",
    pinnedRound && { dealId },
    round,
    { revalidateIfStale: !requestedRound },
  );
  if (!live.data) return live;

  const { deal, review, events, standard } = live.data;
  const { submission } = roundOf(events, round);
  if (!submission)
    return { ...live, status: round <= deal.round ? "loading" : "denied" };

  const draft = { id: dealId, round };

  /** The reviewer's own work, starting from what the last round handed on. */
  function readWork(parts = drafts.partsOf(draft)) {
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

  function saveWork(work) {
    const parts = Object.entries(work).map(([name, values]) => [
      getPartName(name, round),
      values,
    ]);
    drafts.save(draft, Object.fromEntries(parts));
  }

  const data = {
    deal,
    review,
    events,
    round,
    submission,
    draft,
    evidence,
    standard,
    today,
    isOpen: deal.status === "submitted" && deal.round === round,
    readLatestRound: () => setPinnedRound(deal.round),
    readWork,
    saveWork,
    getPartName: (name) => getPartName(name, round),
    contextFor: ({ figures, report }) =>
      judgingContext({
        deal: submission.content,
        standard,
        today,
        figures: readLeniently(figuresFormSchema.shape, figures),
        reportItems: readReportForm(report).report.items,
        appetite: evidence.data?.appetite,
        isDuplicate: evidence.data?.duplicates.length > 0,
      }),
  };
  return { ...live, data };
}
