import { useEffect } from "react";
import { useDebouncedCallback } from "use-debounce";
import { useStore } from "zustand";
import {
  applyCorrection,
  getReviewPartName,
  listReportChanges,
  listStartedReports,
  readReportForm,
} from "@gablemark/domain";
import { useAdapters } from "../context/AdaptersContext";
import { useConnectivity } from "../context/ConnectivityContext";
import { useSession } from "../context/SessionContext";
import { useDraftStores } from "../context/DraftStoresContext";
import { reportError } from "../utils/errors";
import useLookup from "./useLookup";
import usePerson from "./usePerson";
import useReviewDraft from "./useReviewDraft";
import useServerAction from "./useServerAction";

const PROGRESS_DEBOUNCE_MS = 500;

/** While `isEnabled`, sends `countSystems(parts)` of the reviewer's draft whenever the queue row has another count. */
function useProgressSync({ review, isCorrection, isEnabled, countSystems }) {
  const { id: dealId, round } = review;
  const { backend } = useAdapters();
  const { uid } = useSession();
  const { drafts } = useDraftStores();

  const sendProgress = useDebouncedCallback(() => {
    const systemsDone = countSystems(drafts.getPartsById(dealId));
    if (systemsDone === (review.startedReports[uid] ?? 0)) return;
    backend
      .call("reviews.recordProgress", {
        dealId,
        round,
        systemsDone,
        isCorrection,
      })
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

function countCorrectedSystems(publishedForm, form) {
  const hasChanges = listReportChanges(publishedForm, form).length > 0;
  return hasChanges ? readReportForm(form).systemsDone : 0;
}

/** Shows colleagues how many systems the reviewer's own report has. On a deal that was live, only a changed report counts. */
export function useReportProgress({ review }, isEnabled) {
  function countSystems(parts) {
    const report = parts[getReviewPartName("report", review.round)];
    if (review.isRevision)
      return countCorrectedSystems(
        review.carriedReport,
        report ?? applyCorrection(parts, review).carriedReport,
      );
    return report ? readReportForm(report).systemsDone : 0;
  }
  useProgressSync({ review, isCorrection: false, isEnabled, countSystems });
}

/** Shows colleagues whether `correction`, from useCorrectionDraft, has unpublished changes. */
export function useCorrectionProgress(review, { publishedForm, readForm }) {
  const isEnabled = useConnectivity().isOnline && review.status === "live";
  const countSystems = (parts) =>
    countCorrectedSystems(publishedForm, readForm(parts));
  useProgressSync({ review, isCorrection: true, isEnabled, countSystems });
}

/** A task that replaces the reviewer's figures and report with those that the action `name` returns. */
function useReportCopy(name, reviewCase) {
  const action = useServerAction(name);
  const { saveValues } = useReviewDraft(reviewCase);

  async function run(source) {
    const result = await action.run({ dealId: reviewCase.deal.id, ...source });
    if (result.status === "succeeded") {
      const { figures, report } = result.data;
      saveValues({ figures, ...(report && { report }), copySource: source });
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

/** The profile of a colleague whose edits of a published report the reviewer has not copied, if there is one. */
export function useUncopiedEditsAuthor({ review, round }) {
  const { uid } = useSession();
  const { drafts } = useDraftStores();
  const partName = getReviewPartName("copySource", round);
  const copiedId = useStore(
    drafts.store,
    () => drafts.getPartsById(review.id)[partName]?.reviewerId,
  );
  const startedReport = listStartedReports(review).find(
    ({ reviewerId }) => ![uid, copiedId].includes(reviewerId),
  );
  return usePerson(review.isRevision && startedReport?.reviewerId);
}

export const useEarlierSubmissions = ({ deal, round }) =>
  useLookup("reviews.earlierSubmissions", { dealId: deal.id }, round);
