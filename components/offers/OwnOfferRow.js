import { useNavigation } from "@react-navigation/native";
import { formatDollars } from "@gablemark/domain";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import StatusChip from "../deals/StatusChip";

/** Leads from a deal or a showing to the buyer's offer on it. */
function OwnOfferRow({ offer: { dealId, amount, status } }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        strong
        icon="pricetag-outline"
        title={`Your offer: ${formatDollars(amount)}`}
        badge={<StatusChip status={status} />}
        onPress={() => navigation.navigate("Offer", { dealId }, { pop: true })}
      />
    </RowGroup>
  );
}

export default OwnOfferRow;
