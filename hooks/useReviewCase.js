import { useState } from "react";
import {
  BLANK_ADVICE_FORM,
  BLANK_REPORT_FORM,
  asTyped,
  figuresFormSchema,
  judgingContext,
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

/**
 * Everything a reviewer needs to judge one round. Without a `wantedRound` it is
 * the round that was current on opening, and it stays that round whatever arrives.
 */
export default function useReviewCase(dealId, wantedRound) {
  const { drafts } = useWork();
  const today = useToday();
  const live = useDealHistory(dealId, {
    review: useLive(reviewSource(dealId), { copy: `deal/${dealId}/review` }),
    standard: useStandard(),
  });
  const [pinnedRound, setPinnedRound] = useState(
    wantedRound && Number(wantedRound),
  );
  if (!pinnedRound && live.confirmed && live.data)
    setPinnedRound(live.data.deal.round);

  const round = pinnedRound ?? live.data?.deal.round;
  // The screens above Review Deal reuse the answer that it got.
  const evidence = useLookup(
    "reviews.evidence",
    pinnedRound && { dealId },
    round,
    { revalidateIfStale: !wantedRound },
  );
  if (!live.data) return live;

  const { deal, review, events, standard } = live.data;
  const { submission } = roundOf(events, round);
  if (!submission)
    return { ...live, status: round <= deal.round ? "loading" : "denied" };

  const draft = { id: dealId, round };
  const verdictsPart = `verdicts${round}`;

  /** The reviewer's own work, starting from what the last round handed on. */
  function readWork(parts = drafts.partsOf(draft)) {
    return {
      figures: parts.figures ?? {
        arv: asTyped(review.carriedFigures?.arv),
        repairs: asTyped(review.carriedFigures?.repairs),
      },
      report: parts.report ?? review.carriedReport ?? BLANK_REPORT_FORM,
      advice: parts.advice ?? BLANK_ADVICE_FORM,
      verdicts: parts[verdictsPart] ?? {},
    };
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
    saveWork: ({ verdicts, ...parts }) =>
      drafts.save(draft, {
        ...parts,
        ...(verdicts && { [verdictsPart]: verdicts }),
      }),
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
