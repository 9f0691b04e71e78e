import { findLatestSubmission, formatDollars } from "@gablemark/domain";
import Card from "../../components/common/Card";
import Collapsible from "../../components/common/Collapsible";
import Intro from "../../components/common/Intro";
import PillButton from "../../components/common/PillButton";
import ConversationRow from "../../components/conversation/ConversationRow";
import DealComplaints from "../../components/deals/DealComplaints";
import {
  ActivityError,
  ActivityFigures,
  StatusLine,
} from "../../components/deals/DealStanding";
import SubmissionSections from "../../components/deals/SubmissionSections";
import Timeline from "../../components/deals/Timeline";
import Footer from "../../components/layout/Footer";
import LoadedScreen from "../../components/layout/LoadedScreen";
import Screen from "../../components/layout/Screen";
import PhotoMosaic from "../../components/media/PhotoMosaic";
import SaleFooter, { hasSaleActions } from "../../components/offers/SaleFooter";
import SaleSection from "../../components/offers/SaleSection";
import InternalNotes from "../../components/review/InternalNotes";
import RecordLinks from "../../components/review/RecordLinks";
import WholesalerSection from "../../components/review/WholesalerSection";
import { useDealActivity } from "../../hooks/useDealActivity";
import useDealHistory from "../../hooks/useDealHistory";
import { displayPlace, displaySize, joinWithDots } from "../../utils/deals";

function Record({ deal, events, navigation }) {
  const activity = useDealActivity(deal);
  const { content } = findLatestSubmission(events);
  const isLive = deal.status === "live";
  const reviewFooter = deal.status === "submitted" && (
    <Footer>
      <PillButton
        label="Review this deal"
        grow
        onPress={() => navigation.push("ReviewDeal", { dealId: deal.id })}
      />
    </Footer>
  );

  return (
    <Screen
      lead
      title={deal.address}
      subtitle={displayPlace(deal)}
      onRefresh={activity.retry}
      footer={
        hasSaleActions(deal) ? (
          <SaleFooter deal={deal} contractPrice={content.contractPrice} />
        ) : (
          reviewFooter
        )
      }
    >
      <PhotoMosaic photos={content.photos} />
      <Card>
        <StatusLine deal={deal} />
        <Intro
          title={formatDollars(deal.askingPrice)}
          text={joinWithDots("Asking price", displaySize(deal))}
        />
        {isLive && <ActivityFigures activity={activity} />}
        {isLive && <ActivityError activity={activity} />}
      </Card>
      <DealComplaints dealId={deal.id} />
      <SaleSection deal={deal} />
      <InternalNotes dealId={deal.id} />
      <ConversationRow dealId={deal.id} />
      <RecordLinks deal={deal} />
      <Timeline events={events} />
      <Collapsible
        title="The full submission"
        summary="Numbers, facts, documents and comps"
      >
        <SubmissionSections deal={deal} content={content} />
      </Collapsible>
      <WholesalerSection deal={deal} />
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
