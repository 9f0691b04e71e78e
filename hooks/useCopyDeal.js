import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { dealToForm, isAfterClosing } from "@gablemark/domain";
import { useDraftStores } from "../context/DraftStoresContext";
import useNow from "./useNow";

/**
 * Returns a function that copies a deal to a new draft and opens its summary, ready to submit.
 * `unsentValues`, the Deal Form values of a working copy, are copied in place of `content`.
 */
export default function useCopyDeal(deal, content, unsentValues) {
  const navigation = useNavigation();
  const { drafts } = useDraftStores();
  const now = useNow();

  return function copyDeal() {
    // The first tap of a double tap has already opened a copy.
    if (!navigation.isFocused()) return;
    const id = randomUUID();
    const closingDate = isAfterClosing(deal, now) ? null : deal.closingDate;
    drafts.save(
      { id, round: 0 },
      {
        deal: unsentValues
          ? { ...unsentValues, replies: {} }
          : dealToForm({ ...content, closingDate }),
        step: "summary",
      },
    );
    navigation.navigate("NewDeal", { dealId: id });
  };
}
