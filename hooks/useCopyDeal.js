import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { dealToForm, isAfterClosing, mediaKeysIn } from "@gablemark/domain";
import { useDraftStores } from "../context/DraftStoresContext";
import { announce, announceFailure } from "../utils/announce";
import useNow from "./useNow";

/**
 * Returns a function that copies a deal to a new draft and opens its summary, ready to submit.
 * `unsentValues`, the Deal Form values of a working copy, are copied in place of `content`.
 */
export default function useCopyDeal(deal, content, unsentValues) {
  const navigation = useNavigation();
  const { drafts, uploads } = useDraftStores();
  const now = useNow();

  function copyDeal() {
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
  }

  async function copyWorkingCopy() {
    const workingCopy = { id: deal.id, round: deal.round };
    try {
      if (await uploads.shareFiles(workingCopy, mediaKeysIn(unsentValues)))
        copyDeal();
      else
        announce(
          "Some files aren’t uploaded yet. Copy the deal once they are.",
        );
    } catch (error) {
      announceFailure(error, "copyDeal");
    }
  }

  return unsentValues ? copyWorkingCopy : copyDeal;
}
