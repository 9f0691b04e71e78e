import {
  formatCount,
  listReportChanges,
  listReportWarnings,
  reportToForm,
  spread,
  summarizeReport,
} from "@gablemark/domain";
import usePropertyToday from "../../hooks/usePropertyToday";
import { getActionErrorMessage } from "../../utils/errors";
import { buildMoneyFact } from "../../utils/facts";
import AppText from "../common/AppText";
import FactList from "../common/FactList";
import Notice from "../common/Notice";
import { Row } from "../common/Stack";
import ConfirmSheet from "../modals/ConfirmSheet";
import ReportChangeList from "./ReportChangeList";
import { describeFailedUploads } from "./reportMessages";

/** The last look at a finished `report` before buyers get it. `listReviewWarnings(report)` adds what only the round's review knows. */
function PublishSheet({
  report,
  publishedForm,
  requiresChange = false,
  deal,
  reviewPolicy,
  failedKeys,
  listReviewWarnings = () => [],
  ...sheet
}) {
  const today = usePropertyToday(deal);
  const { totalRepairs } = summarizeReport(report.items);
  const buyerSpread = spread({
    arv: report.assessedArv,
    askingPrice: deal.askingPrice,
    repairs: totalRepairs,
  });
  const changes =
    publishedForm && listReportChanges(publishedForm, reportToForm(report));
  const error =
    requiresChange && changes.length === 0
      ? getActionErrorMessage("report_unchanged")
      : describeFailedUploads(report.items, failedKeys);
  const warnings = [
    ...listReportWarnings({ report, deal, reviewPolicy, today }),
    ...listReviewWarnings(report),
  ];

  return (
    <ConfirmSheet
      confirmLabel="Publish to buyers"
      keepLabel="Keep editing"
      kind={warnings.length > 0 ? "danger" : "solid"}
      disabled={error !== null}
      {...sheet}
    >
      {changes?.length > 0 && (
        <Notice tone="info" icon="create-outline" title="What changes">
          <ReportChangeList changes={changes} />
        </Notice>
      )}
      {changes?.some(({ system }) => system) &&
        publishedForm.summary === report.summary && (
          <AppText>{`The summary still reads: “${report.summary}”`}</AppText>
        )}
      <FactList
        facts={[
          buildMoneyFact("As-is value", report.asIsValue),
          buildMoneyFact("After-repair value", report.assessedArv),
          buildMoneyFact("Asking price", deal.askingPrice),
          buildMoneyFact("Repairs", totalRepairs),
          buildMoneyFact("Spread", buyerSpread, {
            color: buyerSpread < 0 ? "danger" : "ink",
            total: true,
          }),
        ]}
      />
      {warnings.length > 0 && (
        <Notice
          tone="caution"
          title={`${formatCount(warnings.length, "thing")} to check first`}
        >
          {warnings.map((warning) => (
            <Row key={warning} gap="xs" align="flex-start">
              <AppText aria-hidden color="ink">
                •
              </AppText>
              <AppText color="ink" grow>
                {warning}
              </AppText>
            </Row>
          ))}
        </Notice>
      )}
      <Notice tone="danger" text={error} />
    </ConfirmSheet>
  );
}

export default PublishSheet;
