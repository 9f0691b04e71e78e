import { useNavigation } from "@react-navigation/native";
import {
  describeOfferCount,
  formatDollars,
  isOfferPending,
  wasOfferChosen,
} from "@gablemark/domain";
import { useDealOffers } from "../../hooks/useOffers";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import TextButton from "../common/TextButton";
import OfferCard from "./OfferCard";

/** A deal's chosen buyer, or a row that leads to its offers. For reviewers. */
function SaleSection({ deal }) {
  const navigation = useNavigation();
  const offers = useDealOffers(deal.id).data ?? [];
  const chosenOffer = offers.find(wasOfferChosen);
  const bestOffer = offers.find(isOfferPending);
  const handleOpen = () => navigation.push("DealOffers", { dealId: deal.id });

  if (offers.length === 0) return null;
  if (chosenOffer) {
    return (
      <Section
        title="Buyer"
        action={
          offers.length > 1 && (
            <TextButton label="All offers" onPress={handleOpen} />
          )
        }
      >
        <OfferCard offer={chosenOffer} deal={deal} />
      </Section>
    );
  }
  return (
    <RowGroup>
      <ListRow
        strong
        icon="pricetag-outline"
        title={describeOfferCount(offers)}
        subtitle={
          bestOffer
            ? `The highest is ${formatDollars(bestOffer.amount)}`
            : "See the earlier ones"
        }
        onPress={handleOpen}
      />
    </RowGroup>
  );
}

export default SaleSection;
