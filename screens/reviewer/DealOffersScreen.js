import {
  describeOfferCount,
  findLatestSubmission,
  formatDollars,
  isOfferPending,
  wasOfferChosen,
} from "@gablemark/domain";
import Card from "../../components/common/Card";
import Intro from "../../components/common/Intro";
import TextButton from "../../components/common/TextButton";
import { StatusLine } from "../../components/deals/DealStanding";
import ListScreen from "../../components/layout/ListScreen";
import LoadedScreen from "../../components/layout/LoadedScreen";
import OfferCard from "../../components/offers/OfferCard";
import OfferTable from "../../components/offers/OfferTable";
import SaleFooter, { hasSaleActions } from "../../components/offers/SaleFooter";
import useDealHistory from "../../hooks/useDealHistory";
import { useDealOffers } from "../../hooks/useOffers";

const TITLE = "Offers";

function DealOffersScreen({ navigation, route }) {
  const { dealId } = route.params;
  const queryResult = useDealHistory(dealId, { offers: useDealOffers(dealId) });

  function renderOffers({ deal, events, offers }) {
    const { contractPrice } = findLatestSubmission(events).content;
    const pendingOffers = offers.filter(isOfferPending);
    const endedOffers = offers.filter(
      (offer) => !isOfferPending(offer) && !wasOfferChosen(offer),
    );
    return (
      <ListScreen
        loose
        title={TITLE}
        subtitle={deal.address}
        queryResult={queryResult}
        sections={[
          { title: "Chosen", rows: offers.filter(wasOfferChosen) },
          { title: "Highest first", rows: pendingOffers },
          { title: "Withdrawn and lapsed", rows: endedOffers },
        ]}
        renderRow={(offer) => (
          <OfferCard offer={offer} deal={deal} contractPrice={contractPrice} />
        )}
        after={
          <TextButton
            centered
            label="Open the deal"
            onPress={() => navigation.popTo("DealRecord", { dealId })}
          />
        }
        footer={
          hasSaleActions(deal) && (
            <SaleFooter deal={deal} contractPrice={contractPrice} />
          )
        }
      >
        <Card>
          <StatusLine deal={deal} />
          <Intro
            title={describeOfferCount(offers)}
            text={`Asking ${formatDollars(deal.askingPrice)}`}
          />
          {pendingOffers.length > 0 && <OfferTable offers={pendingOffers} />}
        </Card>
      </ListScreen>
    );
  }

  return (
    <LoadedScreen queryResult={queryResult} title={TITLE}>
      {renderOffers}
    </LoadedScreen>
  );
}

export default DealOffersScreen;
