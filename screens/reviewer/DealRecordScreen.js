import { useState } from "react";
import {
  canMove,
  findLatestSubmission,
  formatDollars,
} from "@gablemark/domain";
import Card from "../../components/common/Card";
import Intro from "../../components/common/Intro";
import PillButton from "../../components/common/PillButton";
import {
  ActivityFigures,
  StatusLine,
} from "../../components/deals/DealStanding";
import MoveSheet, { PLAIN_MOVES } from "../../components/deals/MoveSheet";
import SubmissionSections from "../../components/deals/SubmissionSections";
import Timeline from "../../components/deals/Timeline";
import Footer from "../../components/layout/Footer";
import LoadedScreen from "../../components/layout/LoadedScreen";
import Screen from "../../components/layout/Screen";
import InternalNotes from "../../components/review/InternalNotes";
import RecordLinks from "../../components/review/RecordLinks";
import WholesalerSection from "../../components/review/WholesalerSection";
import { useDealActivity } from "../../hooks/useDealActivity";
import useDealHistory from "../../hooks/useDealHistory";
import { displayPlace, displaySize } from "../../utils/deals";

function Record({ deal, events, navigation }) {
  const activity = useDealActivity(deal);
  const [sheet, setSheet] = useState(null);
  const isLive = deal.status === "live";
  const move = Object.keys(PLAIN_MOVES).find((action) =>
    canMove({ action, role: "reviewer", status: deal.status }),
  );
  const open = (screen) => () => navigation.push(screen, { dealId: deal.id });
  const mainAction = move
    ? { label: PLAIN_MOVES[move].label, onPress: () => setSheet(move) }
    : deal.status === "submitted" && {
        label: "Review this deal",
        onPress: open("ReviewDeal"),
      };

  return (
    <Screen
      lead
      title={deal.address}
      subtitle={displayPlace(deal)}
      onRefresh={activity.retry}
      footer={
        mainAction && (
          <Footer>
            <PillButton grow {...mainAction} />
          </Footer>
        )
      }
    >
      <Card>
        <StatusLine deal={deal} />
        <Intro
          title={formatDollars(deal.askingPrice)}
          text={displaySize(deal)}
        />
        {isLive && <ActivityFigures activity={activity.data} />}
      </Card>
      <InternalNotes dealId={deal.id} />
      <RecordLinks deal={deal} />
      <Timeline events={events} />
      <SubmissionSections
        deal={deal}
        content={findLatestSubmission(events).content}
      />
      <WholesalerSection deal={deal} />

      {sheet in PLAIN_MOVES && (
        <MoveSheet deal={deal} action={sheet} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}

function DealRecordScreen({ navigation, route }) {
  return (
    <LoadedScreen
      queryResult={useDealHistory(route.params.dealId)}
      title="Deal"
    >
      {({ deal, events }) => (
        <Record deal={deal} events={events} navigation={navigation} />
      )}
    </LoadedScreen>
  );
}

export default DealRecordScreen;
