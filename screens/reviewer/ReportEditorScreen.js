import {
  asTyped,
  draftItem,
  flagsFor,
  REASONS,
  withItems,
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
  const { report, figures } = reviewCase.readWork();

  function handleReject({ arv, repairs }) {
    const work = {
      ...reviewCase.readWork(),
      figures: { arv: asTyped(arv), repairs: asTyped(repairs) },
    };
    const context = reviewCase.contextFor(work);
    const aboutMoney = flagsFor(context).filter(
      ({ reason }) => REASONS[reason]?.targetKind === "dollars",
    );
    reviewCase.saveWork({
      figures: work.figures,
      advice: withItems(
        work.advice,
        aboutMoney.map(({ reason }) => draftItem(reason, context)),
      ),
    });
    navigation.navigate("Advice", { dealId: deal.id, round });
  }

  return (
    <ReportEditor
      deal={submission.content}
      standard={reviewCase.standard}
      draft={draft}
      part="report"
      initial={{
        ...report,
        assessedArv: report.assessedArv || figures.arv,
        assessedOn: report.assessedOn ?? today,
      }}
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
