import {
  formatCount,
  formatDay,
  formatDollars,
  joinSentences,
} from "@gablemark/domain";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import FeeChip from "./FeeChip";

/** A wholesaler's view of the pending offers: `{ amount, closingDate }`, with no buyer. */
function ReceivedOffers({ deal, offers, contractPrice }) {
  if (offers.length === 0) return null;
  const isLive = deal.status === "live";
  return (
    <Section
      title={formatCount(offers.length, isLive ? "open offer" : "paused offer")}
    >
      <RowGroup>
        {offers.map(({ amount, closingDate }, index) => (
          <ListRow
            key={index}
            strong
            icon="pricetag-outline"
            title={formatDollars(amount)}
            badge={<FeeChip amount={amount} contractPrice={contractPrice} />}
            subtitle={`Would close by ${formatDay(closingDate)}`}
          />
        ))}
      </RowGroup>
      <AppText variant="caption">
        {joinSentences(
          isLive
            ? "An offer isn’t a contract. Our reviewers deal with the buyers, and we’ll tell you when one signs."
            : "Offers open again if the deal is accepted.",
          contractPrice === null &&
            "You gave no contract price, so we can’t work out your fee.",
        )}
      </AppText>
    </Section>
  );
}

export default ReceivedOffers;
