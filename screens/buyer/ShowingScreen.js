import { useState } from "react";
import { canChangeShowing, isHeld } from "@gablemark/domain";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import Intro from "../../components/common/Intro";
import ListRow from "../../components/common/ListRow";
import Loaded from "../../components/common/Loaded";
import Notice from "../../components/common/Notice";
import PillButton from "../../components/common/PillButton";
import RowGroup from "../../components/common/RowGroup";
import Section from "../../components/common/Section";
import { Row } from "../../components/common/Stack";
import Footer from "../../components/layout/Footer";
import LoadedScreen from "../../components/layout/LoadedScreen";
import Screen from "../../components/layout/Screen";
import PinnedMap from "../../components/map/PinnedMap";
import Photo from "../../components/media/Photo";
import ConfirmSheet from "../../components/modals/ConfirmSheet";
import { ShowingChip } from "../../components/showings/ShowingRow";
import { useAdapters } from "../../context/AdaptersContext";
import useNow from "../../hooks/useNow";
import {
  useAccessInstructions,
  useCancelShowing,
  useShowing,
} from "../../hooks/useShowings";
import { announce } from "../../utils/announce";
import { buildCalendarFile } from "../../utils/calendarFile";
import { displayPlace, joinWithDots } from "../../utils/deals";
import { directionsLink, openLink } from "../../utils/links";
import {
  displayDate,
  displayPropertyClock,
  displayRange,
} from "../../utils/times";

const NO_INSTRUCTIONS =
  "We haven’t posted the access instructions yet. Check back here before you go.";

function Showing({ showing, navigation }) {
  const { id: showingId, dealId, start } = showing;
  const { device } = useAdapters();
  const now = useNow();
  const held = isHeld(showing, now);
  const access = useAccessInstructions(held ? showingId : null);
  const cancel = useCancelShowing();
  const [cancelling, setCancelling] = useState(false);

  async function handleCancel() {
    const { status } = await cancel.run({ showingId });
    if (status === "succeeded") setCancelling(false);
  }

  const footer = canChangeShowing(showing, now) && (
    <Footer>
      <PillButton
        label="Cancel"
        spokenLabel="Cancel this showing"
        kind="onInk"
        grow
        onPress={() => setCancelling(true)}
      />
      <PillButton
        label="Reschedule"
        grow
        onPress={() => navigation.push("Schedule", { dealId, showingId })}
      />
    </Footer>
  );

  return (
    <Screen
      lead
      title="Your showing"
      subtitle={showing.address}
      footer={footer}
      onRefresh={access.retry}
    >
      <Card>
        <Row>
          <ShowingChip showing={showing} now={now} />
        </Row>
        <Intro
          title={displayDate(start)}
          color={held ? "action" : "ink"}
          text={joinWithDots(
            displayRange(showing),
            displayPropertyClock(start, showing.timeZone),
          )}
        />
        <Notice tone="caution" text={showing.cancelReason} />
      </Card>
      {held && (
        <Section title="Getting in">
          <Loaded queryResult={access} rows={1}>
            {({ instructions }) => (
              <Card>
                <AppText
                  variant="input"
                  color={instructions ? "ink" : "body"}
                  selectable
                >
                  {instructions || NO_INSTRUCTIONS}
                </AppText>
                {showing.occupancy === "occupied" && (
                  <Notice
                    icon="people-outline"
                    text="People live here. Please arrive on time and keep to your 30 minutes."
                  />
                )}
              </Card>
            )}
          </Loaded>
        </Section>
      )}
      <Section title="Where">
        {held && (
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
          {held && (
            <ListRow
              role="link"
              icon="navigate-outline"
              title="Directions"
              onPress={() => openLink(directionsLink(showing))}
            />
          )}
          {held && (
            <ListRow
              icon="calendar-outline"
              title="Add to calendar"
              onPress={() =>
                device
                  .shareFile(buildCalendarFile(showing, Date.now()))
                  .catch(() =>
                    announce("The calendar file couldn’t be shared."),
                  )
              }
            />
          )}
        </RowGroup>
      </Section>
      {cancelling && (
        <ConfirmSheet
          title="Cancel this showing?"
          text="The time opens up for other buyers."
          confirmLabel="Cancel showing"
          keepLabel="Keep it"
          task={cancel}
          onConfirm={handleCancel}
          onClose={() => setCancelling(false)}
        />
      )}
    </Screen>
  );
}

function ShowingScreen({ navigation, route }) {
  const { showingId } = route.params;
  return (
    <LoadedScreen queryResult={useShowing(showingId)} title="Your showing">
      {(showing) => <Showing showing={showing} navigation={navigation} />}
    </LoadedScreen>
  );
}

export default ShowingScreen;
