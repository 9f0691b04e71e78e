import { useNavigation } from "@react-navigation/native";
import { MOVES } from "@gablemark/domain";
import { useSession } from "../context/SessionContext";
import { useDraftStores } from "../context/DraftStoresContext";
import useDraftAction from "./useDraftAction";
import useObservedTask from "./useObservedTask";
import useReviewAdvice from "./useReviewAdvice";
import { useCompSelection } from "./useValuation";

/** Sends "accept" or "reject" for the round on screen. */
export default function useDecision(decision, reviewCase) {
  const { deal, round, submission } = reviewCase;
  const dealId = deal.id;
  const navigation = useNavigation();
  const { uid } = useSession();
  const { drafts } = useDraftStores();
  const reviewAdvice = useReviewAdvice(reviewCase);
  const { selection } = useCompSelection(reviewCase);

  function handleDecided() {
    navigation.reset({
      routes: [
        navigation.getState().routes[0],
        { name: "Decided", params: { dealId, decision } },
      ],
    });
  }

  const task = useObservedTask(
    useDraftAction(`reviews.${decision}`, dealId, { keepsDraft: true }),
    {
      isApplied: () =>
        deal.round === round &&
        deal.reviewerId === uid &&
        deal.status === MOVES[decision].to,
      discardDraft: () => drafts.discard(dealId),
      onApplied: handleDecided,
    },
  );

  const run = (fields) =>
    task.run({
      dealId,
      compSelection: selection,
      version: submission.version,
      verdicts: reviewAdvice.getVerdicts(),
      ...fields,
    });

  return { ...task, run };
}
