import { isHeld } from "@gablemark/domain";
import { displayZonedRange } from "../../utils/times";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import DealRow from "../deals/DealRow";
import StatusChip from "../deals/StatusChip";

/** A booking that is over, but that no reviewer has marked, isn't called booked. */
export const ShowingChip = ({ showing, now }) =>
  showing.status === "booked" && !isHeld(showing, now) ? (
    <Chip label="Ended" />
  ) : (
    <StatusChip status={showing.status} />
  );

function ShowingRow({ showing, now, date, buyerName, remark, onPress }) {
  const { coverKey, address, timeZone } = showing;
  const range = displayZonedRange(showing, timeZone);
  return (
    <DealRow
      testID="showing-row"
      coverKey={coverKey}
      address={address}
      detail={date ? `${date}\n${range}` : range}
      remark={remark}
      onPress={onPress}
    >
      <ShowingChip showing={showing} now={now} />
      {Boolean(buyerName) && (
        <AppText variant="caption" color="ink">
          {buyerName}
        </AppText>
      )}
    </DealRow>
  );
}

export default ShowingRow;
