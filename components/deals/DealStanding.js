import { ANSWER_WITHIN, describeClosing, isOverdue } from "@gablemark/domain";
import useNow from "../../hooks/useNow";
import { displayMoment, localDay } from "../../utils/times";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Figures from "../common/Figures";
import FillMeter from "../common/FillMeter";
import Intro from "../common/Intro";
import { Row } from "../common/Stack";
import { SLOW_REVIEW } from "./MyDealRow";
import StatusChip from "./StatusChip";

const STANDINGS = {
  submitted: ({ submittedAt }, now) =>
    isOverdue(submittedAt, now)
      ? {
          title: SLOW_REVIEW,
          color: "caution",
          text: "We’re sorry for the wait. It’s flagged in our queue, and we’ll tell you the moment it’s decided.",
        }
      : {
          title: "With our reviewers",
          text: `We aim to answer within 24 hours.\nDue: ${displayMoment(submittedAt + ANSWER_WITHIN, now)}`,
        },
  rejected: () => ({ title: "Changes needed" }),
  live: () => ({
    title: "In front of buyers",
    text: "Every pre-qualified buyer can read its Damage Report and book a showing.",
  }),
  under_contract: () => ({
    title: "A buyer has signed",
    text: "It’s off the feed while the sale closes.",
  }),
  sold: () => ({
    title: "This deal closed",
    text: "Congratulations. Send us the next one.",
  }),
  withdrawn: () => ({
    title: "Off the market",
    text: "Withdrawal is final. To offer it again, copy it to a new draft.",
  }),
};

/** A deal's status beside the days left on its contract. */
export function StatusLine({ deal }) {
  const today = localDay(useNow());
  const isOver = deal.status === "sold" || deal.status === "withdrawn";
  return (
    <Row spread wrap>
      <StatusChip status={deal.status} />
      {deal.closingDate && !isOver && (
        <AppText variant="caption">
          {describeClosing(deal.closingDate, today)}
        </AppText>
      )}
    </Row>
  );
}

export const ActivityFigures = ({ activity }) => (
  <Figures
    figures={[
      { label: "Read the report", value: activity?.reportViews ?? "–" },
      { label: "Showings booked", value: activity?.bookings ?? "–" },
      { label: "Upcoming", value: activity?.upcoming ?? "–" },
    ]}
  />
);

/** The wholesaler's lead card: where the deal stands and what happens next. */
function DealStanding({ deal, activity }) {
  const now = useNow();
  return (
    <Card>
      <StatusLine deal={deal} />
      <Intro {...STANDINGS[deal.status](deal, now)} />
      {deal.status === "submitted" && (
        <FillMeter
          label="Share of the 24 hours gone"
          share={Math.min(
            1,
            Math.max(0.02, (now - deal.submittedAt) / ANSWER_WITHIN),
          )}
        />
      )}
      {deal.status === "live" && <ActivityFigures activity={activity} />}
    </Card>
  );
}

export default DealStanding;
