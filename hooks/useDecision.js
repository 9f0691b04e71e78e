import { useNavigation } from "@react-navigation/native";
import useDraftAction from "./useDraftAction";

/** Sends "accept" or "reject" for the round on screen. */
export default function useDecision(
  decision,
  { deal: { id: dealId }, submission, readWork },
) {
  const navigation = useNavigation();
  const action = useDraftAction(`reviews.${decision}`, dealId);

  async function run(fields) {
    if (
      await action.run({
        dealId,
        version: submission.version,
        verdicts: readWork().verdicts,
        ...fields,
      })
    ) {
      navigation.reset({
        routes: [
          navigation.getState().routes[0],
          { name: "Decided", params: { dealId, decision } },
        ],
      });
    }
  }

  return { ...action, run };
}
