import { isHeld } from "@gablemark/domain";
import { displayPropertyClock, displayRange } from "../../utils/times";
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

function ShowingRow({ showing, now, date, who, remark, onPress }) {
  const { coverKey, address, start, timeZone } = showing;
  const when = [
    date,
    displayRange(showing),
    displayPropertyClock(start, timeZone),
  ];
  return (
    <DealRow
      testID="showing-row"
      coverKey={coverKey}
      address={address}
      detail={when.filter(Boolean).join("\n")}
      remark={remark}
      onPress={onPress}
    >
      <ShowingChip showing={showing} now={now} />
      {Boolean(who) && (
        <AppText variant="caption" color="ink">
          {who}
        </AppText>
      )}
    </DealRow>
  );
}

export default ShowingRow;
