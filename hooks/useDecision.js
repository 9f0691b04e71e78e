import { useNavigation } from "@react-navigation/native";
import useDraftAction from "./useDraftAction";
import useReviewDraft from "./useReviewDraft";

/** Sends "accept" or "reject" for the round on screen. */
export default function useDecision(decision, reviewCase) {
  const dealId = reviewCase.deal.id;
  const navigation = useNavigation();
  const reviewDraft = useReviewDraft(reviewCase);
  const action = useDraftAction(`reviews.${decision}`, dealId);

  async function run(fields) {
    const result = await action.run({
      dealId,
      version: reviewCase.submission.version,
      verdicts: reviewDraft.readValues().verdicts,
      ...fields,
    });
    if (result.status === "succeeded") {
      navigation.reset({
        routes: [
          navigation.getState().routes[0],
          { name: "Decided", params: { dealId, decision } },
        ],
      });
    }
    return result;
  }

  return { ...action, run };
}
