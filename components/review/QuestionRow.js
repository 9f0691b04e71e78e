import { getDisplayStatus } from "@gablemark/domain";
import usePerson from "../../hooks/usePerson";
import { displayCity, joinWithDots } from "../../utils/deals";
import { displayAgo } from "../../utils/times";
import AppText from "../common/AppText";
import DealRow from "../deals/DealRow";
import StatusChip from "../deals/StatusChip";

/** A deal of any status whose wholesaler is waiting for an answer. */
function QuestionRow({ review, now, onPress }) {
  const wholesaler = usePerson(review.wholesalerId);
  return (
    <DealRow
      testID="question-row"
      coverKey={review.coverKey}
      address={review.address}
      detail={joinWithDots(displayCity(review), wholesaler?.name)}
      onPress={onPress}
    >
      <StatusChip status={getDisplayStatus(review)} />
      <AppText variant="caption">{`Asked ${displayAgo(review.lastMessageAt, now)}`}</AppText>
    </DealRow>
  );
}

export default QuestionRow;
