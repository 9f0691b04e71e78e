import {
  isAssessed,
  listArvDoubts,
  prefillReport,
  reportToForm,
} from "@gablemark/domain";
import LoadedScreen from "../../components/layout/LoadedScreen";
import ReportEditor from "../../components/report/ReportEditor";
import UnpublishedChanges from "../../components/report/UnpublishedChanges";
import CaseBanner from "../../components/review/CaseBanner";
import { useClaim } from "../../hooks/useClaim";
import useDecision from "../../hooks/useDecision";
import { useUncopiedEditsAuthor } from "../../hooks/useHandOver";
import { useCurrentReport } from "../../hooks/useReport";
import useReviewAdvice from "../../hooks/useReviewAdvice";
import useReviewCase from "../../hooks/useReviewCase";
import useReviewDraft from "../../hooks/useReviewDraft";
import useToday from "../../hooks/useToday";
import { useValuation } from "../../hooks/useValuation";

function Acceptance({ reviewCase, navigation }) {
  const { deal, round, submission, isOpen } = reviewCase;
  const today = useToday();
  const reviewDraft = useReviewDraft(reviewCase);
  const reviewAdvice = useReviewAdvice(reviewCase);
  const { estimate } = useValuation(reviewCase);
  const editsAuthor = useUncopiedEditsAuthor(reviewCase);
  const colleague = useClaim(reviewCase);
  const accept = useDecision("accept", reviewCase);
  const publishedReport = useCurrentReport(
    isOpen && isAssessed(deal) ? deal.id : null,
  ).data;
  const publishedForm = publishedReport && reportToForm(publishedReport);

  function listReviewWarnings(report) {
    const arvDoubts = listArvDoubts({
      deal: submission.content,
      figures: { arv: report.assessedArv },
      estimate,
      today,
    });
    const openMustFixes = reviewAdvice
      .listOpenMustFixes()
      .map((title) => `Must-fix advice is still open: ${title}`);
    const uncopiedEdits = editsAuthor
      ? [`${editsAuthor.name} has unpublished changes to this report`]
      : [];
    return [...uncopiedEdits, ...arvDoubts, ...openMustFixes].map(
      (text) => `${text}.`,
    );
  }

  function handleReject() {
    reviewAdvice.addFigureItems();
    navigation.navigate("Advice", { dealId: deal.id, round });
  }

  return (
    <ReportEditor
      deal={{ ...submission.content, timeZone: deal.timeZone }}
      reviewPolicy={reviewCase.reviewPolicy}
      draft={reviewDraft.draft}
      part={reviewDraft.getPartName("report")}
      initial={prefillReport(reviewDraft.readValues(), {
        propertyType: submission.content.propertyType,
        today,
      })}
      publishedForm={publishedForm}
      notice={<CaseBanner reviewCase={reviewCase} colleague={colleague} />}
      publish={{ task: accept, label: "Accept and publish", disabled: !isOpen }}
      confirmation={{
        title: `Publish ${submission.content.address}?`,
        text: "Buyers see it and are alerted at once. This can’t be undone.",
        listReviewWarnings,
      }}
      onPublish={(finished) => accept.run({ report: finished })}
      onReject={isOpen && handleReject}
    >
      {publishedForm && (
        <UnpublishedChanges
          publishedForm={publishedForm}
          onDiscard={() => reviewDraft.saveValues({ report: publishedForm })}
        />
      )}
    </ReportEditor>
  );
}

function ReportEditorScreen({ navigation, route: { params } }) {
  return (
    <LoadedScreen
      queryResult={useReviewCase(params.dealId, params.round)}
      title="Damage Report"
    >
      {(reviewCase) => (
        <Acceptance reviewCase={reviewCase} navigation={navigation} />
      )}
    </LoadedScreen>
  );
}

export default ReportEditorScreen;
