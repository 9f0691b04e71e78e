import { useState } from "react";
import {
  ANSWER_WITHIN,
  buildCarriedItem,
  draftItem,
  figuresFormSchema,
  appendItems,
} from "@gablemark/domain";
import Loaded from "../../components/common/Loaded";
import PillButton from "../../components/common/PillButton";
import Section from "../../components/common/Section";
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
import { useDraftValues } from "../../hooks/useDraft";
import useNow from "../../hooks/useNow";
import useReviewCase from "../../hooks/useReviewCase";
import useReviewDraft from "../../hooks/useReviewDraft";
import useReviewEvidence from "../../hooks/useReviewEvidence";
import useReviewPricing from "../../hooks/useReviewPricing";
import { joinWithDots } from "../../utils/deals";
import { displayWait } from "../../utils/times";

function TimeToAnswer({ reviewCase: { round, isOpen, submission } }) {
  const left = submission.at + ANSWER_WITHIN - useNow();
  return joinWithDots(
    `Round ${round}`,
    isOpen &&
      (left < 0
        ? `${displayWait(-left)} overdue`
        : `${displayWait(left)} left to answer`),
  );
}

function TakeOverButton({ dealId }) {
  const claim = useClaimDeal();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <PillButton
        label="Take over"
        kind="onInk"
        grow
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title="Take this deal over?"
          text="Your colleague sees at once that you have it, and keeps their draft. Whoever decides first is the one that counts."
          confirmLabel="Take it over"
          kind="solid"
          task={claim}
          onConfirm={() => claim.run({ dealId, takeOver: true })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function Review({ reviewCase, navigation }) {
  const { deal, events, round, submission, isOpen } = reviewCase;
  const { content } = submission;
  const colleague = useClaim(reviewCase);
  const evidence = useReviewEvidence(reviewCase, { shouldRefresh: true });
  const reviewDraft = useReviewDraft(reviewCase);
  const buildContext = useReviewPricing(reviewCase);
  const values = reviewDraft.readValues(useDraftValues(reviewDraft.draft));
  const context = buildContext(values);
  const [triedWith, setTriedWith] = useState(null);
  const figuresError = figuresFormSchema.safeParse(values.figures).error
    ?.issues[0].message;
  const canDecide = isOpen && !colleague;

  /** A figure that can't be read would otherwise fall back, unnoticed, to the wholesaler's. */
  function proceed(screen, items = []) {
    if (figuresError) return setTriedWith(figuresError);
    if (items.length > 0)
      reviewDraft.saveValues({ advice: appendItems(values.advice, items) });
    return navigation.navigate(screen, { dealId: deal.id, round });
  }

  const footer = (
    <Footer
      error={
        triedWith === figuresError && `Check your figures. ${figuresError}`
      }
    >
      {canDecide && (
        <PillButton
          label="Reject"
          kind="onInk"
          grow
          onPress={() => proceed("Advice")}
        />
      )}
      {canDecide && (
        <PillButton
          label="Accept"
          grow
          onPress={() => proceed("ReportEditor")}
        />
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

  return (
    <Screen
      lead={round === 1}
      title={content.address}
      subtitle={<TimeToAnswer reviewCase={reviewCase} />}
      notice={<CaseBanner reviewCase={reviewCase} colleague={colleague} />}
      footer={footer}
    >
      {round === 1 ? (
        <PhotoMosaic photos={content.photos} />
      ) : (
        <>
          <SinceLastRound
            reviewCase={reviewCase}
            verdicts={values.verdicts}
            onCarry={
              canDecide &&
              ((open) =>
                proceed(
                  "Advice",
                  open.map((item) => buildCarriedItem(item, context)),
                ))
            }
          />
          <Section title="This round">
            <PhotoMosaic photos={content.photos} />
          </Section>
        </>
      )}
      <TeamSection reviewCase={reviewCase} />
      <NumbersCard reviewCase={reviewCase} values={values} context={context} />
      <Loaded queryResult={evidence} rows={1}>
        {() => <DemandCard context={context} />}
      </Loaded>
      <FlagList
        context={context}
        onAdvise={
          canDecide &&
          ((reason) => proceed("Advice", [draftItem(reason, context)]))
        }
      />
      <PropertySections deal={content} />
      <PrivateSection content={content} />
      <CompsSection content={content} />
      {evidence.data && <OtherDeals evidence={evidence.data} />}
      <WholesalerSection deal={deal} record={evidence.data?.record} />
      {round > 1 && <Timeline events={events} />}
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
