import { useState } from "react";
import { canChangeShowing, isAfterClosing, isHeld } from "@gablemark/domain";
import Card from "../../components/common/Card";
import Intro from "../../components/common/Intro";
import ListRow from "../../components/common/ListRow";
import Notice from "../../components/common/Notice";
import PillButton from "../../components/common/PillButton";
import RowGroup from "../../components/common/RowGroup";
import Section from "../../components/common/Section";
import { Row } from "../../components/common/Stack";
import OtherDealsButton from "../../components/feed/OtherDealsButton";
import Footer from "../../components/layout/Footer";
import LoadedScreen from "../../components/layout/LoadedScreen";
import Screen from "../../components/layout/Screen";
import PinnedMap from "../../components/map/PinnedMap";
import Photo from "../../components/media/Photo";
import OfferInvitation from "../../components/offers/OfferInvitation";
import AccessSection from "../../components/showings/AccessSection";
import {
  AddToCalendarRow,
  OutdatedEventNotice,
} from "../../components/showings/CalendarEvent";
import CancelShowingSheet from "../../components/showings/CancelShowingSheet";
import { ShowingChip } from "../../components/showings/ShowingRow";
import { useDeal } from "../../hooks/useDeal";
import useNow from "../../hooks/useNow";
import { useShowing } from "../../hooks/useShowings";
import { displayPlace } from "../../utils/deals";
import { directionsLink, openLink } from "../../utils/links";
import { displayDate, displayZonedRange } from "../../utils/times";

function ChangeFooter({ showing, navigation }) {
  const { id: showingId, dealId } = showing;
  const [isCanceling, setIsCanceling] = useState(false);
  return (
    <Footer>
      <PillButton
        label="Cancel"
        spokenLabel="Cancel this showing"
        kind="onInk"
        grow
        onPress={() => setIsCanceling(true)}
      />
      <PillButton
        label="Reschedule"
        grow
        onPress={() => navigation.push("Schedule", { dealId, showingId })}
      />
      {isCanceling && (
        <CancelShowingSheet
          showing={showing}
          onClose={() => setIsCanceling(false)}
        />
      )}
    </Footer>
  );
}

function RebookFooter({ dealId, now, navigation }) {
  const { status, data: deal } = useDeal(dealId);
  if (status === "loading") return null;
  const isBookable = deal?.status === "live" && !isAfterClosing(deal, now);
  return isBookable ? (
    <Footer>
      <PillButton
        label="Book another time"
        grow
        onPress={() => navigation.push("Schedule", { dealId })}
      />
    </Footer>
  ) : (
    <Footer>
      <OtherDealsButton grow />
    </Footer>
  );
}

function Showing({ showing, navigation }) {
  const { dealId } = showing;
  const now = useNow();
  const isUpcoming = isHeld(showing, now);

  function renderFooter() {
    if (canChangeShowing(showing, now))
      return <ChangeFooter showing={showing} navigation={navigation} />;
    if (["cancelled", "no_show"].includes(showing.status))
      return <RebookFooter dealId={dealId} now={now} navigation={navigation} />;
    return null;
  }

  return (
    <Screen
      lead
      title="Your showing"
      subtitle={showing.address}
      footer={renderFooter()}
    >
      <Card>
        <Row>
          <ShowingChip showing={showing} now={now} />
        </Row>
        <Intro
          title={displayDate(showing.start)}
          color={isUpcoming ? "action" : "ink"}
          text={displayZonedRange(showing, showing.timeZone)}
        />
        <Notice tone="caution" text={showing.cancelReason} />
        <OutdatedEventNotice showing={showing} now={now} />
      </Card>
      {isUpcoming && <AccessSection showing={showing} now={now} />}
      {showing.status === "completed" && <OfferInvitation dealId={dealId} />}
      <Section title="Where">
        {isUpcoming && (
          <Card flush>
            <PinnedMap place={showing} />
          </Card>
        )}
        <RowGroup>
          <ListRow
            strong
            leading={<Photo photoKey={showing.coverKey} />}
            title={showing.address}
            subtitle={displayPlace(showing)}
            onPress={() => navigation.push("DealView", { dealId })}
          />
          {isUpcoming && (
            <ListRow
              role="link"
              icon="navigate-outline"
              title="Directions"
              onPress={() => openLink(directionsLink(showing))}
            />
          )}
          {isUpcoming && <AddToCalendarRow showing={showing} now={now} />}
        </RowGroup>
      </Section>
    </Screen>
  );
}

function ShowingScreen({ navigation, route }) {
  const { showingId } = route.params;
  return (
    <LoadedScreen queryResult={useShowing(showingId)} title="Your showing">
      {(showing) => (
        <Showing key={showing.id} showing={showing} navigation={navigation} />
      )}
    </LoadedScreen>
  );
}

export default ShowingScreen;
