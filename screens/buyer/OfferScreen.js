import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import {
  formatDay,
  formatDollars,
  isOfferPending,
  isTakingOffers,
  wasOfferChosen,
} from "@gablemark/domain";
import ContactRow from "../../components/account/ContactRow";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import FactList from "../../components/common/FactList";
import Intro from "../../components/common/Intro";
import ListRow from "../../components/common/ListRow";
import Loaded from "../../components/common/Loaded";
import PillButton from "../../components/common/PillButton";
import RowGroup, { Divider } from "../../components/common/RowGroup";
import Section from "../../components/common/Section";
import { Row } from "../../components/common/Stack";
import StatusChip from "../../components/deals/StatusChip";
import OtherDealsButton from "../../components/feed/OtherDealsButton";
import Footer from "../../components/layout/Footer";
import LoadedScreen from "../../components/layout/LoadedScreen";
import Screen from "../../components/layout/Screen";
import Photo from "../../components/media/Photo";
import ConfirmSheet from "../../components/modals/ConfirmSheet";
import OpenOfferNotice from "../../components/offers/OpenOfferNotice";
import { useDeal } from "../../hooks/useDeal";
import useNow from "../../hooks/useNow";
import {
  useOwnOffer,
  useReviewerContact,
  useWithdrawOffer,
} from "../../hooks/useOffers";
import { displayCity } from "../../utils/deals";
import { displayMoment } from "../../utils/times";

const TITLE = "Your offer";

/** A lapsed offer holds its own reason. */
const STATUS_TEXTS = {
  open: "This is not a contract. If it’s the one, a reviewer will call you to sign.",
  paused:
    "The deal changed and is back in review. Your offer opens again if it’s accepted.",
  chosen: "It’s under contract to you. Your reviewer will arrange the closing.",
  sold: "The sale has closed. Congratulations.",
  fell_through: "The contract fell through, so the sale is off.",
  withdrawn: "You withdrew this offer.",
};

function WithdrawOfferSheet({ offer: { dealId, amount }, onClose }) {
  const withdrawOffer = useWithdrawOffer();

  return (
    <ConfirmSheet
      title={`Withdraw your offer of ${formatDollars(amount)}?`}
      text="You can make a new one while the deal is live."
      confirmLabel="Withdraw offer"
      keepLabel="Keep it"
      task={withdrawOffer}
      onConfirm={() => withdrawOffer.run({ dealId })}
      onClose={onClose}
    />
  );
}

function PendingOfferFooter({ offer, onEdit }) {
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  return (
    <>
      <Footer>
        <PillButton
          label="Withdraw"
          kind="onInk"
          grow
          onPress={() => setIsWithdrawing(true)}
        />
        {offer.status === "open" && (
          <PillButton label="Change offer" grow onPress={onEdit} />
        )}
      </Footer>
      {isWithdrawing && (
        <WithdrawOfferSheet
          offer={offer}
          onClose={() => setIsWithdrawing(false)}
        />
      )}
    </>
  );
}

function NewOfferButton({ dealId, onPress }) {
  const { status, data: deal } = useDeal(dealId);
  const now = useNow();
  if (status !== "loading" && !isTakingOffers(deal, now))
    return <OtherDealsButton grow />;
  return <PillButton label="Make a new offer" grow onPress={onPress} />;
}

function OfferFooter({ offer }) {
  const navigation = useNavigation();
  const { dealId } = offer;
  const handleEdit = () => navigation.navigate("MakeOffer", { dealId });
  if (isOfferPending(offer))
    return <PendingOfferFooter offer={offer} onEdit={handleEdit} />;
  return (
    <Footer>
      {offer.status === "withdrawn" ? (
        <NewOfferButton dealId={dealId} onPress={handleEdit} />
      ) : (
        <OtherDealsButton grow />
      )}
    </Footer>
  );
}

/** Mounted only while the offer is open, since the buyer can't read the deal of a paused or lapsed one. */
function DealChanges({ offer }) {
  const deal = useDeal(offer.dealId).data;
  return deal ? <OpenOfferNotice offer={offer} deal={deal} /> : null;
}

function ReviewerContact({ dealId }) {
  return (
    <Section title="Your reviewer">
      <Loaded queryResult={useReviewerContact(dealId)} rows={1}>
        {(reviewer) => (
          <Card>
            <ContactRow person={reviewer} />
          </Card>
        )}
      </Loaded>
    </Section>
  );
}

function DealLinks({ offer }) {
  const navigation = useNavigation();
  const canReadDeal = offer.status === "open" || wasOfferChosen(offer);
  const openScreen = (screen) =>
    navigation.navigate(screen, { dealId: offer.dealId });
  return (
    <Section title="The deal">
      <RowGroup>
        <ListRow
          strong
          leading={<Photo photoKey={offer.coverKey} />}
          title={offer.address}
          subtitle={displayCity(offer)}
          onPress={canReadDeal ? () => openScreen("DealView") : undefined}
        />
        {canReadDeal && (
          <ListRow
            icon="document-text-outline"
            title="Read the Damage Report"
            onPress={() => openScreen("DamageReport")}
          />
        )}
        {canReadDeal && (
          <ListRow
            icon="calculator-outline"
            title="Run the numbers at your price"
            onPress={() => openScreen("RunNumbers")}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function OfferScreen({ route }) {
  const now = useNow();
  return (
    <LoadedScreen queryResult={useOwnOffer(route.params.dealId)} title={TITLE}>
      {(offer) => (
        <Screen
          lead
          title={TITLE}
          subtitle={offer.address}
          footer={!wasOfferChosen(offer) && <OfferFooter offer={offer} />}
        >
          <Card>
            <Row>
              <StatusChip status={offer.status} />
            </Row>
            <Intro
              title={formatDollars(offer.amount)}
              text={offer.lapseReason ?? STATUS_TEXTS[offer.status]}
            />
            {offer.status === "open" && <DealChanges offer={offer} />}
            <Divider />
            <FactList
              facts={[
                { label: "Closing by", value: formatDay(offer.closingDate) },
                { label: "Sent", value: displayMoment(offer.offeredAt, now) },
              ]}
            />
            {Boolean(offer.note) && (
              <AppText color="ink">{`“${offer.note}”`}</AppText>
            )}
          </Card>
          {wasOfferChosen(offer) && <ReviewerContact dealId={offer.dealId} />}
          <DealLinks offer={offer} />
        </Screen>
      )}
    </LoadedScreen>
  );
}

export default OfferScreen;
