import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import {
  ANSWER_WITHIN,
  getReportButtonLabel,
  listFlags,
} from "@gablemark/domain";
import Collapsible from "../../components/common/Collapsible";
import Loaded from "../../components/common/Loaded";
import PillButton from "../../components/common/PillButton";
import Section from "../../components/common/Section";
import ConversationRow from "../../components/conversation/ConversationRow";
import CompsSection from "../../components/deals/CompsSection";
import PrivateSection from "../../components/deals/PrivateSection";
import PropertySections from "../../components/deals/PropertySections";
import Timeline from "../../components/deals/Timeline";
import Footer from "../../components/layout/Footer";
import LoadedScreen from "../../components/layout/LoadedScreen";
import Screen from "../../components/layout/Screen";
import PhotoMosaic from "../../components/media/PhotoMosaic";
import ConfirmSheet from "../../components/modals/ConfirmSheet";
import CaseBanner from "../../components/review/CaseBanner";
import DemandCard from "../../components/review/DemandCard";
import FlagList from "../../components/review/FlagList";
import NumbersCard from "../../components/review/NumbersCard";
import OtherDeals from "../../components/review/OtherDeals";
import SinceLastRound from "../../components/review/SinceLastRound";
import TeamSection from "../../components/review/TeamSection";
import WholesalerSection from "../../components/review/WholesalerSection";
import {
  useClaim,
  useClaimDeal,
  useReleaseOnLeaving,
} from "../../hooks/useClaim";
import useNow from "../../hooks/useNow";
import useReviewCase from "../../hooks/useReviewCase";
import useReviewEvidence from "../../hooks/useReviewEvidence";
import useReviewState from "../../hooks/useReviewState";
import { joinWithDots } from "../../utils/deals";
import { displayWait } from "../../utils/times";

function TimeToAnswer({ reviewCase: { round, isOpen, submission } }) {
  const timeLeft = submission.at + ANSWER_WITHIN - useNow();
  return joinWithDots(
    `Round ${round}`,
    isOpen &&
      (timeLeft < 0
        ? `${displayWait(-timeLeft)} overdue`
        : `${displayWait(timeLeft)} left to answer`),
  );
}

function TakeOverButton({ dealId }) {
  const claim = useClaimDeal();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <PillButton
        label="Take over"
        kind="onInk"
        grow
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Take this deal over?"
          text="Your colleague sees at once that you have it, and keeps their draft. Whoever decides first is the one that counts."
          confirmLabel="Take it over"
          kind="solid"
          task={claim}
          onConfirm={() => claim.run({ dealId, takeOver: true })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function Submission({ reviewCase: { deal, submission }, evidence }) {
  const { content } = submission;
  return (
    <>
      <PropertySections deal={content} />
      <PrivateSection content={content} dealId={deal.id} />
      <CompsSection content={content} />
      {evidence && <OtherDeals evidence={evidence} />}
      <WholesalerSection deal={deal} record={evidence?.record} />
    </>
  );
}

function ReviewFooter({
  reviewCase,
  colleague,
  reportLabel,
  error,
  onProceed,
}) {
  const { deal, isOpen } = reviewCase;
  const navigation = useNavigation();
  return (
    <Footer error={error}>
      {isOpen && !colleague && (
        <>
          <PillButton
            label="Reject"
            kind="onInk"
            grow
            onPress={() => onProceed("Advice")}
          />
          <PillButton
            label={reportLabel}
            grow
            onPress={() => onProceed("ReportEditor")}
          />
        </>
      )}
      {colleague && <TakeOverButton dealId={deal.id} />}
      {!isOpen && deal.status === "submitted" && (
        <PillButton
          label={`Read round ${deal.round}`}
          grow
          onPress={reviewCase.showLatestRound}
        />
      )}
      {deal.status !== "submitted" && (
        <PillButton
          label="Open its record"
          kind="onInk"
          grow
          onPress={() => navigation.replace("DealRecord", { dealId: deal.id })}
        />
      )}
    </Footer>
  );
}

function Review({ reviewCase, navigation }) {
  const { deal, events, round, submission, isOpen } = reviewCase;
  const colleague = useClaim(reviewCase);
  const evidence = useReviewEvidence(reviewCase, { shouldRefresh: true }).data;
  const reviewState = useReviewState(reviewCase);
  const { context, figuresError, editor } = reviewState;
  const [blockingError, setBlockingError] = useState(null);
  const flags = listFlags(context);

  /** An unreadable figure would otherwise fall back, unnoticed, to the wholesaler's. */
  function openScreen(screen, reason) {
    const error = editor.readState().figuresError;
    setBlockingError(error);
    if (error) return;
    if (reason) editor.addItems([reason]);
    navigation.navigate(screen, { dealId: deal.id, round });
  }

  const photos = <PhotoMosaic photos={submission.content.photos} />;
  const team = <TeamSection reviewCase={reviewCase} />;
  const numbers = (
    <NumbersCard reviewCase={reviewCase} reviewState={reviewState} />
  );
  const demand = (
    <Loaded queryResult={reviewState.demandResult} rows={1}>
      {() => <DemandCard context={context} />}
    </Loaded>
  );
  const flagList = (
    <FlagList
      dealId={deal.id}
      flags={flags}
      onAdvise={
        isOpen && !colleague && ((reason) => openScreen("Advice", reason))
      }
    />
  );
  const details = <Submission reviewCase={reviewCase} evidence={evidence} />;

  return (
    <Screen
      lead
      title={submission.content.address}
      subtitle={<TimeToAnswer reviewCase={reviewCase} />}
      notice={<CaseBanner reviewCase={reviewCase} colleague={colleague} />}
      footer={
        <ReviewFooter
          reviewCase={reviewCase}
          colleague={colleague}
          reportLabel={getReportButtonLabel(reviewState.values.report)}
          error={
            figuresError &&
            blockingError === figuresError &&
            `Check your figures. ${figuresError}`
          }
          onProceed={openScreen}
        />
      }
    >
      {round === 1 ? (
        <>
          {photos}
          {team}
          {numbers}
          {demand}
          <Section title="Worth a look">{flagList}</Section>
          <ConversationRow dealId={deal.id} />
          {details}
        </>
      ) : (
        <>
          {numbers}
          {team}
          <ConversationRow dealId={deal.id} />
          <SinceLastRound reviewCase={reviewCase} reviewState={reviewState} />
          <Collapsible
            title="Worth a look"
            summary={joinWithDots(
              flags[0]?.text ?? "Nothing stands out",
              flags.length > 1 && `${flags.length - 1} more`,
            )}
          >
            {flagList}
            {demand}
          </Collapsible>
          <Collapsible
            title="The full submission"
            summary="Photos, facts, documents and comps"
          >
            {photos}
            {details}
          </Collapsible>
          <Collapsible title="Earlier rounds">
            <Timeline events={events} />
          </Collapsible>
        </>
      )}
    </Screen>
  );
}

function ReviewDealScreen({ navigation, route }) {
  const { dealId } = route.params;
  useReleaseOnLeaving(navigation, dealId);
  return (
    <LoadedScreen queryResult={useReviewCase(dealId)} title="Review deal">
      {(reviewCase) => (
        <Review
          key={reviewCase.round}
          reviewCase={reviewCase}
          navigation={navigation}
        />
      )}
    </LoadedScreen>
  );
}

export default ReviewDealScreen;
