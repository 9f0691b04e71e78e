import { useState } from "react";
import { photosOf } from "@gablemark/domain";
import TextButton from "../../components/common/TextButton";
import LoadedScreen from "../../components/layout/LoadedScreen";
import PinnedNotice from "../../components/layout/PinnedNotice";
import ReportEditor from "../../components/report/ReportEditor";
import UnpublishedChanges from "../../components/report/UnpublishedChanges";
import {
  useCorrectionDraft,
  usePublishCorrection,
} from "../../hooks/useCorrection";
import { useDeal } from "../../hooks/useDeal";
import { useDraftLoading } from "../../hooks/useDraft";
import { useCorrectionProgress } from "../../hooks/useHandOver";
import usePerson from "../../hooks/usePerson";
import { useCurrentReport } from "../../hooks/useReport";
import { useReview } from "../../hooks/useReview";
import useReviewPolicy from "../../hooks/useReviewPolicy";
import { announce } from "../../utils/announce";
import { combineQueryResults } from "../../utils/queryResults";

/** Says what happened to the deal or its report since `openedVersion` was opened. */
function CorrectionNotice({ deal, report, openedVersion, navigation }) {
  const isReplaced = report.version > openedVersion;
  const author = usePerson(isReplaced && report.reviewerId);
  if (deal.status === "submitted")
    return (
      <PinnedNotice
        tone="caution"
        title="This deal is back in review"
        text="Your changes carry into the report for the new round."
      >
        <TextButton
          label="Review this deal"
          color="caution"
          onPress={() => navigation.replace("ReviewDeal", { dealId: deal.id })}
        />
      </PinnedNotice>
    );
  if (deal.status !== "live")
    return (
      <PinnedNotice
        tone="caution"
        title="This deal is no longer live"
        text="Its report can’t be corrected."
      />
    );
  if (!isReplaced) return null;
  return (
    <PinnedNotice
      tone="info"
      title={`${author?.name ?? "A colleague"} published a new version`}
      text="Your changes are carried over onto it."
    />
  );
}

function Correction({ deal, report, review, reviewPolicy, navigation }) {
  const correction = useCorrectionDraft(review, report);
  const [openedVersion] = useState(report.version);
  const [discardCount, setDiscardCount] = useState(0);
  const publishTask = usePublishCorrection(report, {
    discardDraft: correction.discard,
    onPublished: handlePublished,
  });
  useCorrectionProgress(review, correction);

  function handlePublished() {
    announce("Buyers now see the corrected report.");
    navigation.popTo("DealRecord", { dealId: deal.id });
  }

  function handleDiscard() {
    correction.discard();
    setDiscardCount(discardCount + 1);
  }

  return (
    <ReportEditor
      key={`${report.version}/${discardCount}`}
      deal={{ ...deal, photos: photosOf(deal) }}
      reviewPolicy={reviewPolicy}
      draft={correction.draft}
      part={correction.part}
      initial={correction.readForm()}
      publishedForm={correction.publishedForm}
      notice={
        <CorrectionNotice
          deal={deal}
          report={report}
          openedVersion={openedVersion}
          navigation={navigation}
        />
      }
      publish={{
        task: publishTask,
        label: "Publish correction",
        disabled: deal.status !== "live",
      }}
      confirmation={{
        title: "Publish this correction?",
        text: "Showings and offers stand. Their buyers and the wholesaler are told what changed.",
        requiresChange: true,
      }}
      onPublish={publishTask.run}
    >
      <UnpublishedChanges
        publishedForm={correction.publishedForm}
        onDiscard={handleDiscard}
      />
    </ReportEditor>
  );
}

function CorrectReportScreen({ navigation, route }) {
  const { dealId } = route.params;
  const queryResult = combineQueryResults({
    deal: useDeal(dealId),
    report: useCurrentReport(dealId),
    review: useReview(dealId),
    reviewPolicy: useReviewPolicy(),
    draftKnown: useDraftLoading(dealId),
  });
  return (
    <LoadedScreen queryResult={queryResult} title="Damage Report">
      {(loaded) => <Correction {...loaded} navigation={navigation} />}
    </LoadedScreen>
  );
}

export default CorrectReportScreen;
