import { useEffect } from "react";
import { useDebouncedCallback } from "use-debounce";
import { readReportForm } from "@gablemark/domain";
import { useAdapters } from "../context/AdaptersContext";
import { useSession } from "../context/SessionContext";
import { useWork } from "../context/WorkContext";
import { reportError } from "../utils/errors";
import useLookup from "./useLookup";
import useReviewDraft from "./useReviewDraft";
import useServerAction from "./useServerAction";

const PROGRESS_DEBOUNCE_MS = 500;

/** While `isEnabled`, keeps the queue row's count of the systems in the reviewer's own report current. */
export function useReportProgress(reviewCase, isEnabled) {
  const { review, round } = reviewCase;
  const { backend } = useAdapters();
  const { uid } = useSession();
  const { drafts } = useWork();
  const { draft, getPartName } = useReviewDraft(reviewCase);

  const sendProgress = useDebouncedCallback(() => {
    const report = drafts.partsOf(draft)[getPartName("report")];
    const systemsDone = report ? readReportForm(report).systemsDone : 0;
    if (systemsDone === (review.startedReports[uid] ?? 0)) return;
    backend
      .call("reviews.recordProgress", { dealId: review.id, round, systemsDone })
      .catch((error) => reportError(error, "recordProgress"));
  }, PROGRESS_DEBOUNCE_MS);

  useEffect(() => {
    if (!isEnabled) return undefined;
    sendProgress();
    const unsubscribe = drafts.store.subscribe(() => sendProgress());
    return () => {
      unsubscribe();
      sendProgress.flush();
    };
  }, [drafts, isEnabled, sendProgress]);
}

/** A task that replaces the reviewer's figures and report with those that the action `name` returns. */
function useReportCopy(name, reviewCase) {
  const action = useServerAction(name);
  const { saveValues } = useReviewDraft(reviewCase);

  async function run(source) {
    const result = await action.run({ dealId: reviewCase.deal.id, ...source });
    if (result.status === "succeeded") {
      const { figures, report } = result.data;
      saveValues(report ? { figures, report } : { figures });
    }
    return result;
  }

  return { ...action, run };
}

/** `run` takes { reviewerId }. */
export const useCopyColleagueReport = (reviewCase) =>
  useReportCopy("reviews.copyColleagueReport", reviewCase);

/** `run` takes { sourceDealId }. */
export const useCopyEarlierReport = (reviewCase) =>
  useReportCopy("reviews.copyEarlierReport", reviewCase);

export const useEarlierSubmissions = ({ deal, round }) =>
  useLookup("reviews.earlierSubmissions", { dealId: deal.id }, round);
