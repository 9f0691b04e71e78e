import { useState } from "react";
import {
  canMove,
  findLatestSubmission,
  formatDollars,
} from "@gablemark/domain";
import Card from "../../components/common/Card";
import Intro from "../../components/common/Intro";
import ListRow from "../../components/common/ListRow";
import Loaded from "../../components/common/Loaded";
import PillButton from "../../components/common/PillButton";
import RowGroup from "../../components/common/RowGroup";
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
import Sheet from "../../components/modals/Sheet";
import ReportBody from "../../components/report/ReportBody";
import InternalNotes from "../../components/review/InternalNotes";
import WholesalerSection from "../../components/review/WholesalerSection";
import { useDealActivity } from "../../hooks/useDealActivity";
import useDealHistory from "../../hooks/useDealHistory";
import { useReport } from "../../hooks/useReport";
import { displayPlace, displaySize } from "../../utils/deals";

function ReportSheet({ dealId, onClose }) {
  return (
    <Sheet title="Damage Report" onClose={onClose}>
      <Loaded queryResult={useReport(dealId)}>
        {(report) => <ReportBody report={report} />}
      </Loaded>
    </Sheet>
  );
}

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
      <RowGroup>
        {deal.reportVersion > 0 && (
          <ListRow
            icon="document-text-outline"
            title="Read the Damage Report"
            onPress={() => setSheet("report")}
          />
        )}
        {isLive && (
          <ListRow
            icon="create-outline"
            title="Correct the report"
            onPress={open("CorrectReport")}
          />
        )}
        {deal.reportVersion > 0 && (
          <ListRow
            icon="calendar-outline"
            title="Showing Calendar"
            onPress={open("DealCalendar")}
          />
        )}
      </RowGroup>
      <Timeline events={events} />
      <SubmissionSections
        deal={deal}
        content={findLatestSubmission(events).content}
      />
      <WholesalerSection deal={deal} />
      <InternalNotes dealId={deal.id} />

      {sheet === "report" && (
        <ReportSheet dealId={deal.id} onClose={() => setSheet(null)} />
      )}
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
