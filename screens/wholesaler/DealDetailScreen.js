import { useState } from "react";

import {
  canMove,
  findLatestSubmission,
  getRejectedRound,
} from "@gablemark/domain";
import AdviceChecklist from "../../components/advice/AdviceChecklist";
import { EditList } from "../../components/advice/FixesSummary";
import ResubmitSheet from "../../components/advice/ResubmitSheet";
import Notice from "../../components/common/Notice";
import PillButton from "../../components/common/PillButton";
import Section from "../../components/common/Section";
import ConversationRow from "../../components/conversation/ConversationRow";
import DealStanding from "../../components/deals/DealStanding";
import OwnerActions from "../../components/deals/OwnerActions";
import SubmissionSections from "../../components/deals/SubmissionSections";
import Timeline from "../../components/deals/Timeline";
import { UnsentDealEdits } from "../../components/deals/UnsentEdits";
import Footer from "../../components/layout/Footer";
import LoadedScreen from "../../components/layout/LoadedScreen";
import Screen from "../../components/layout/Screen";
import PhotoMosaic from "../../components/media/PhotoMosaic";
import BookedTimes from "../../components/showings/BookedTimes";
import { useDealActivity } from "../../hooks/useDealActivity";
import useDealHistory from "../../hooks/useDealHistory";
import useWorkingCopy from "../../hooks/useWorkingCopy";
import { displayPlace } from "../../utils/deals";

function Detail({ deal, events, unsentValues, children, ...screen }) {
  const { content } = findLatestSubmission(events);
  return (
    <Screen
      lead
      title={deal.address}
      subtitle={displayPlace(deal)}
      scrollKey={deal.status}
      {...screen}
    >
      <UnsentDealEdits dealId={deal.id} />
      {children}
      <ConversationRow dealId={deal.id} />
      <Timeline events={events} />
      {unsentValues && (
        <Notice
          tone="info"
          text="Below is the deal as you submitted it, without your unsent edits."
        />
      )}
      <Section title="Photos">
        <PhotoMosaic photos={content.photos} />
      </Section>
      <SubmissionSections deal={deal} content={content} />
      <OwnerActions
        deal={deal}
        events={events}
        content={content}
        unsentValues={unsentValues}
      />
    </Screen>
  );
}

function RejectedDeal({ deal, events, rejected, onEdit }) {
  const working = useWorkingCopy(deal.id, rejected);
  const [isConfirming, setIsConfirming] = useState(false);
  const footer = (
    <Footer>
      <PillButton
        label={working.isChanged ? "Edit" : "Edit and resubmit"}
        kind={working.isChanged ? "onInk" : "solid"}
        grow={!working.isChanged}
        onPress={onEdit}
      />
      {working.isChanged && (
        <PillButton
          label="Resubmit"
          grow
          onPress={() => setIsConfirming(true)}
        />
      )}
    </Footer>
  );
  return (
    <Detail
      deal={deal}
      events={events}
      unsentValues={working.changes.any ? working.values : undefined}
      footer={footer}
    >
      <AdviceChecklist deal={deal} working={working} onEdit={onEdit} />
      {working.isChanged && <EditList title="Not sent yet" fixes={working} />}
      {isConfirming && (
        <ResubmitSheet
          working={working}
          rejected={rejected}
          onEdit={onEdit}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Detail>
  );
}

function StandingDeal({ deal, events }) {
  const activity = useDealActivity(deal);
  return (
    <Detail
      deal={deal}
      events={events}
      onRefresh={deal.status === "live" ? activity.retry : undefined}
    >
      <DealStanding
        deal={deal}
        content={findLatestSubmission(events).content}
        activity={activity}
      />
      {deal.status === "live" && <BookedTimes deal={deal} />}
    </Detail>
  );
}

function DealDetailScreen({ navigation, route }) {
  const { dealId } = route.params;
  return (
    <LoadedScreen queryResult={useDealHistory(dealId)} title="Deal">
      {({ deal, events }) => {
        const round = getRejectedRound(events, deal.round);
        const isFixable =
          canMove({
            action: "resubmit",
            role: "wholesaler",
            status: deal.status,
          }) && round.rejection;
        return isFixable ? (
          <RejectedDeal
            deal={deal}
            events={events}
            rejected={round}
            onEdit={(field, reason) =>
              navigation.navigate("FixDeal", { dealId, field, reason })
            }
          />
        ) : (
          <StandingDeal deal={deal} events={events} />
        );
      }}
    </LoadedScreen>
  );
}

export default DealDetailScreen;
