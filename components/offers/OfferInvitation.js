import { useNavigation } from "@react-navigation/native";
import {
  formatDollars,
  isOfferPending,
  isTakingOffers,
  wasOfferChosen,
} from "@gablemark/domain";
import { useDeal } from "../../hooks/useDeal";
import useNow from "../../hooks/useNow";
import { useOwnOffer } from "../../hooks/useOffers";
import AppText from "../common/AppText";
import Card from "../common/Card";
import PillButton from "../common/PillButton";
import Section from "../common/Section";
import OwnOfferRow from "./OwnOfferRow";

/** Follows a completed showing: asks for an offer, or leads to the one that the buyer made. */
function OfferInvitation({ dealId }) {
  const navigation = useNavigation();
  const now = useNow();
  const deal = useDeal(dealId).data;
  const { status, data: offer } = useOwnOffer(dealId);
  if (isOfferPending(offer) || wasOfferChosen(offer))
    return <OwnOfferRow offer={offer} />;
  if (status !== "ready" || !isTakingOffers(deal, now)) return null;
  return (
    <Section title="Do you want it?">
      <Card>
        <AppText>
          {`The asking price is ${formatDollars(deal.askingPrice)}. Tell us what you’d pay. An offer isn’t a contract.`}
        </AppText>
        <PillButton
          label="Make an offer"
          icon="pricetag-outline"
          onPress={() => navigation.navigate("MakeOffer", { dealId })}
        />
      </Card>
    </Section>
  );
}

export default OfferInvitation;
