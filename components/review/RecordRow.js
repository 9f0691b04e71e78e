import { useNavigation } from "@react-navigation/native";
import { formatDollars, getDisplayStatus } from "@gablemark/domain";
import { displayPlace, joinWithDots } from "../../utils/deals";
import { getDealScreen } from "../../utils/destinations";
import { displayAgo } from "../../utils/times";
import AppText from "../common/AppText";
import ClosingChip from "../deals/ClosingChip";
import DealRow from "../deals/DealRow";
import StatusChip from "../deals/StatusChip";

/** A deal of any status in a reviewer's list. A waiting one opens for review, and the rest on their record. */
function RecordRow({ deal, now }) {
  const navigation = useNavigation();
  const screen = getDealScreen("reviewer", deal);
  return (
    <DealRow
      testID="record-row"
      coverKey={deal.photoKeys[0]}
      address={deal.address}
      detail={joinWithDots(displayPlace(deal), formatDollars(deal.askingPrice))}
      onPress={() => navigation.navigate(screen, { dealId: deal.id })}
    >
      <StatusChip status={getDisplayStatus(deal)} />
      <ClosingChip deal={deal} onlyWhenPassed />
      <AppText variant="caption">{displayAgo(deal.updatedAt, now)}</AppText>
    </DealRow>
  );
}

export default RecordRow;
