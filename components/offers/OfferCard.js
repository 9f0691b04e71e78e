import { formatDay, formatDollars } from "@gablemark/domain";
import useNow from "../../hooks/useNow";
import usePerson from "../../hooks/usePerson";
import { displayAgo } from "../../utils/times";
import ContactRow from "../account/ContactRow";
import AppText from "../common/AppText";
import Card from "../common/Card";
import { Divider } from "../common/RowGroup";
import { Column, Row } from "../common/Stack";
import StatusChip from "../deals/StatusChip";
import FeeChip from "./FeeChip";
import OfferWarnings from "./OfferWarnings";

/** One offer with its note and its buyer's contact. For reviewers. */
function OfferCard({ offer, deal, contractPrice = null }) {
  const now = useNow();
  const buyer = usePerson(offer.buyerId);
  return (
    <Card testID="offer">
      <Row spread wrap>
        <Column gap="none">
          <AppText variant="figure">{formatDollars(offer.amount)}</AppText>
          <AppText variant="caption">{`Closing by ${formatDay(offer.closingDate)}`}</AppText>
        </Column>
        {offer.status === "open" ? (
          <FeeChip amount={offer.amount} contractPrice={contractPrice} />
        ) : (
          <StatusChip status={offer.status} />
        )}
      </Row>
      {Boolean(offer.note) && <AppText selectable>{offer.note}</AppText>}
      <OfferWarnings offer={offer} deal={deal} />
      <Divider />
      <ContactRow
        person={buyer}
        detail={`${offer.revision > 1 ? "Changed" : "Offered"} ${displayAgo(offer.offeredAt, now)}`}
      />
    </Card>
  );
}

export default OfferCard;
