import { useState } from "react";
import {
  ANSWER_WITHIN,
  getDisplayStatus,
  isAfterClosing,
  isOverdue,
  needsNewClosingDate,
} from "@gablemark/domain";
import useNow from "../../hooks/useNow";
import { displayMoment } from "../../utils/times";
import Card from "../common/Card";
import Figures from "../common/Figures";
import FillMeter from "../common/FillMeter";
import Intro from "../common/Intro";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import { Row } from "../common/Stack";
import TextButton from "../common/TextButton";
import ReceivedOffers from "../offers/ReceivedOffers";
import SaleFigures from "../offers/SaleFigures";
import ClosingChip from "./ClosingChip";
import ClosingDateSheet from "./ClosingDateSheet";
import { SLOW_REVIEW } from "./MyDealRow";
import SendAgainButton from "./SendAgainButton";
import StatusChip from "./StatusChip";

/** By display status: `(deal, now)` to the props of Intro. */
const INTRO_BUILDERS = {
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
  live: (deal, now) =>
    isAfterClosing(deal, now)
      ? {
          title: "Your contract has run out",
          color: "danger",
          text: "Buyers can’t book showings or make offers. If the seller has extended it, move the date. If not, withdraw the deal.",
        }
      : {
          title: "In front of buyers",
          text: "Every pre-qualified buyer can read its Damage Report, book a showing and make an offer.",
        },
  under_contract: () => ({
    title: "A buyer has signed",
    text: "It’s off the feed while the sale closes.",
  }),
  fell_through: () => ({
    title: "The sale is off",
    color: "danger",
    text: "The buyer’s contract fell through. If yours with the seller still stands, send it again as a new deal.",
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
  return (
    <Row spread wrap>
      <StatusChip status={getDisplayStatus(deal)} />
      <ClosingChip deal={deal} />
    </Row>
  );
}

export const ActivityFigures = ({ activity: { data } }) => (
  <Figures
    figures={[
      { label: "Read the report", value: data?.reportViews ?? "–" },
      { label: "Showings booked", value: data?.bookings ?? "–" },
      { label: "Upcoming", value: data?.upcoming ?? "–" },
    ]}
  />
);

export function ActivityError({ activity: { status, retry } }) {
  if (status !== "failed") return null;
  return (
    <Notice tone="caution" text="The latest activity didn’t load.">
      <TextButton label="Try again" color="caution" onPress={retry} />
    </Notice>
  );
}

/** The wholesaler's lead card, which says where the deal stands and what happens next, and its offers. */
function DealStanding({ deal, content, activity }) {
  const now = useNow();
  const [isEditingDate, setIsEditingDate] = useState(false);
  return (
    <>
      <Card>
        <StatusLine deal={deal} />
        <Intro {...INTRO_BUILDERS[getDisplayStatus(deal)](deal, now)} />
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
        <ActivityError activity={activity} />
        <SaleFigures deal={deal} contractPrice={content.contractPrice} />
        {needsNewClosingDate(deal, now) && (
          <PillButton
            label="Enter a new closing date"
            onPress={() => setIsEditingDate(true)}
          />
        )}
        {deal.fellThrough && <SendAgainButton deal={deal} content={content} />}
      </Card>
      <ReceivedOffers
        deal={deal}
        offers={activity.data?.offers ?? []}
        contractPrice={content.contractPrice}
      />
      {isEditingDate && (
        <ClosingDateSheet deal={deal} onClose={() => setIsEditingDate(false)} />
      )}
    </>
  );
}

export default DealStanding;
