import { formatDay, formatDollars, listOfferWarnings } from "@gablemark/domain";
import useNow from "../../hooks/useNow";
import usePerson from "../../hooks/usePerson";
import usePropertyToday from "../../hooks/usePropertyToday";
import { useBuyerQualification } from "../../hooks/useQualification";
import { displayAgo } from "../../utils/times";
import ContactRow from "../account/ContactRow";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Notice from "../common/Notice";
import { Divider } from "../common/RowGroup";
import { Column, Row } from "../common/Stack";
import StatusChip from "../deals/StatusChip";
import FeeChip from "./FeeChip";

/** One offer with its note and its buyer's contact. For reviewers. */
function OfferCard({ offer, deal, contractPrice = null }) {
  const now = useNow();
  const today = usePropertyToday(deal);
  const buyer = usePerson(offer.buyerId);
  const qualification = useBuyerQualification(offer.buyerId).data;
  const warnings = listOfferWarnings({ offer, deal, qualification, today });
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
      <Notice tone="caution" text={warnings.join(" ")} />
      <Divider />
      <ContactRow
        person={buyer}
        detail={`${offer.revision > 1 ? "Changed" : "Offered"} ${displayAgo(offer.offeredAt, now)}`}
      />
    </Card>
  );
}

export default OfferCard;
