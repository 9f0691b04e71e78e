import {
  draftItem,
  flagsFor,
  getFiguresFromReport,
  prefillReport,
  REASONS,
  appendItems,
} from "@gablemark/domain";
import LoadedScreen from "../../components/layout/LoadedScreen";
import ReportEditor from "../../components/report/ReportEditor";
import CaseBanner from "../../components/review/CaseBanner";
import { useClaim } from "../../hooks/useClaim";
import useDecision from "../../hooks/useDecision";
import useReviewCase from "../../hooks/useReviewCase";

function Acceptance({ reviewCase, navigation }) {
  const { deal, round, submission, draft, today, isOpen } = reviewCase;
  const colleague = useClaim(reviewCase);
  const accept = useDecision("accept", reviewCase);

  function handleReject() {
    const work = reviewCase.readWork();
    const currentRepairs = reviewCase.contextFor(work).pricing.repairs;
    const figures = getFiguresFromReport(work, currentRepairs);
    const context = reviewCase.contextFor({ ...work, figures });
    const dollarFlags = flagsFor(context).filter(
      ({ reason }) => REASONS[reason]?.targetKind === "dollars",
    );
    reviewCase.saveWork({
      figures,
      advice: appendItems(
        work.advice,
        dollarFlags.map(({ reason }) => draftItem(reason, context)),
      ),
    });
    navigation.navigate("Advice", { dealId: deal.id, round });
  }

  return (
    <ReportEditor
      deal={submission.content}
      standard={reviewCase.standard}
      draft={draft}
      part={reviewCase.getPartName("report")}
      initial={prefillReport(reviewCase.readWork(), {
        propertyType: submission.content.propertyType,
        today,
      })}
      notice={<CaseBanner reviewCase={reviewCase} colleague={colleague} />}
      publish={{ task: accept, label: "Accept and publish", disabled: !isOpen }}
      onPublish={(finished) => accept.run({ report: finished })}
      onReject={isOpen && handleReject}
    />
  );
}

function ReportEditorScreen({ navigation, route: { params } }) {
  return (
    <LoadedScreen
      live={useReviewCase(params.dealId, params.round)}
      title="Damage Report"
    >
      {(reviewCase) => (
        <Acceptance reviewCase={reviewCase} navigation={navigation} />
      )}
    </LoadedScreen>
  );
}

export default ReportEditorScreen;
