import { useNavigation } from "@react-navigation/native";
import useCopyDeal from "../../hooks/useCopyDeal";
import { useReplacementDeal } from "../../hooks/useOwnDeals";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import TextButton from "../common/TextButton";

/** Copies a deal that fell through to a new one. Once that is sent, it leads there instead. */
function SendAgainButton({ deal, content }) {
  const navigation = useNavigation();
  const copyDeal = useCopyDeal(deal, content);
  const newDeal = useReplacementDeal(deal);
  if (!newDeal) return <PillButton label="Send it again" onPress={copyDeal} />;
  return (
    <Notice text="You’ve sent this house again.">
      <TextButton
        label="Open the new deal"
        onPress={() => navigation.push("DealDetail", { dealId: newDeal.id })}
      />
    </Notice>
  );
}

export default SendAgainButton;
