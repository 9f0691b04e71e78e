import {
  BLANK_ADVICE_FORM,
  buildReviewParts,
  getReviewPartName,
  readReviewValues,
} from "@gablemark/domain";
import { useDraftStores } from "../context/DraftStoresContext";

/**
 * Reads and saves the reviewer's own figures, report and advice for a round.
 * @param {import("./useReviewCase").ReviewCase} reviewCase
 */
export default function useReviewDraft({ deal, review, round }) {
  const { drafts } = useDraftStores();
  const draft = { id: deal.id, round };
  return {
    draft,
    readValues: (parts = drafts.getParts(draft)) =>
      readReviewValues({ parts, round, review }),
    saveValues: (changes) =>
      drafts.save(
        draft,
        buildReviewParts({ parts: drafts.getParts(draft), round }, changes),
        { [getReviewPartName("advice", round)]: BLANK_ADVICE_FORM },
      ),
    getPartName: (name) => getReviewPartName(name, round),
  };
}
