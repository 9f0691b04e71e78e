import {
  describeOfferCount,
  formatDollars,
  isOfferPending,
} from "@gablemark/domain";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import Intro from "../../components/common/Intro";
import PillButton from "../../components/common/PillButton";
import DealRow from "../../components/deals/DealRow";
import StatusChip from "../../components/deals/StatusChip";
import ListScreen from "../../components/layout/ListScreen";
import useNow from "../../hooks/useNow";
import { useOwnOffers } from "../../hooks/useOffers";
import { displayCity, joinWithDots } from "../../utils/deals";
import { toTab } from "../../utils/destinations";
import { displayAgo } from "../../utils/times";

const isUnderContract = ({ status }) => status === "chosen";

function OffersOverview({ offers, onOpen }) {
  const chosenOffer = offers.find(isUnderContract);
  if (!chosenOffer) {
    return (
      <Card>
        <Intro
          title={describeOfferCount(offers)}
          text="An offer isn’t a contract. You can change or withdraw one until it’s chosen."
        />
      </Card>
    );
  }
  return (
    <Card>
      <Intro
        title="Your offer was chosen"
        text={`${chosenOffer.address}, at ${formatDollars(chosenOffer.amount)}`}
      />
      <PillButton
        label="Contact your reviewer"
        icon="call-outline"
        onPress={() => onOpen(chosenOffer)}
      />
    </Card>
  );
}

function MyOffersScreen({ navigation }) {
  const now = useNow();
  const queryResult = useOwnOffers();
  const offers = queryResult.data ?? [];
  const pastOffers = offers.filter(
    (offer) => !isOfferPending(offer) && !isUnderContract(offer),
  );
  const handleOpen = ({ dealId }) => navigation.navigate("Offer", { dealId });

  return (
    <ListScreen
      home
      title="My Offers"
      queryResult={queryResult}
      sections={[
        { title: "Under contract", rows: offers.filter(isUnderContract) },
        { title: "Waiting for an answer", rows: offers.filter(isOfferPending) },
        { title: "Past", rows: pastOffers },
      ]}
      renderRow={(offer) => (
        <DealRow
          coverKey={offer.coverKey}
          address={offer.address}
          detail={joinWithDots(displayCity(offer), formatDollars(offer.amount))}
          onPress={() => handleOpen(offer)}
        >
          <StatusChip status={offer.status} />
          <AppText variant="caption">
            {displayAgo(offer.updatedAt, now)}
          </AppText>
        </DealRow>
      )}
      empty={
        <EmptyState
          icon="pricetag-outline"
          title="No offers yet"
          text="Read a deal’s Damage Report, then tell us what you’d pay."
        >
          <PillButton
            label="Find deals"
            onPress={() => navigation.navigate(...toTab("Feed"))}
          />
        </EmptyState>
      }
    >
      {offers.length > 0 && (
        <OffersOverview offers={offers} onOpen={handleOpen} />
      )}
    </ListScreen>
  );
}

export default MyOffersScreen;
