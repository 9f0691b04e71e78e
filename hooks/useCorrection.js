import {
  getCorrectionPartName,
  listCorrectionPartNames,
  rebaseCorrection,
  reportToForm,
} from "@gablemark/domain";
import { useSession } from "../context/SessionContext";
import { useDraftStores } from "../context/DraftStoresContext";
import useDraftAction from "./useDraftAction";
import useObservedTask from "./useObservedTask";

/** Returns a function that removes the named parts of a draft, and the draft once it holds no other form. */
export function useRemoveDraftParts(draft) {
  const { drafts } = useDraftStores();
  return (partNames) => {
    const hasOtherParts = Object.entries(drafts.getParts(draft)).some(
      ([name, part]) => part && name !== "files" && !partNames.includes(name),
    );
    if (!hasOtherParts) return drafts.discard(draft.id);
    const removedParts = partNames.map((name) => [name, undefined]);
    return drafts.save(draft, Object.fromEntries(removedParts));
  };
}

/** The reviewer's correction of the published `report`. It shares a draft with their unsent reviews of the deal. */
export function useCorrectionDraft(review, report) {
  const { drafts } = useDraftStores();
  const draft = { id: review.id, round: review.round };
  const part = getCorrectionPartName(report.version);
  const removeParts = useRemoveDraftParts(draft);
  const publishedForm = reportToForm(report);

  return {
    draft,
    part,
    publishedForm,
    readForm: (parts = drafts.getParts(draft)) => ({
      ...rebaseCorrection(parts, review, publishedForm),
      round: review.round,
      base: publishedForm,
    }),
    saveForm: (form) => drafts.save(draft, { [part]: form }),
    discard: () => removeParts(listCorrectionPartNames(drafts.getParts(draft))),
  };
}

/** A task that replaces the published `report` with the one that `run` is given. */
export function usePublishCorrection(report, { discardDraft, onPublished }) {
  const { dealId, version, reviewerId } = report;
  const { uid } = useSession();
  const task = useObservedTask(
    useDraftAction("reviews.correctReport", dealId, { keepsDraft: true }),
    {
      isApplied: (input) => version > input.reportVersion && reviewerId === uid,
      discardDraft,
      onApplied: onPublished,
    },
  );
  return {
    ...task,
    run: (corrected) =>
      task.run({ dealId, reportVersion: version, report: corrected }),
  };
}
