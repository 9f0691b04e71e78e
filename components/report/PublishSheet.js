import {
  ACTION_ERRORS,
  formatCount,
  formatDollars,
  listReportChanges,
  listReportWarnings,
  reportToForm,
  spread,
  summarizeReport,
} from "@gablemark/domain";
import usePropertyToday from "../../hooks/usePropertyToday";
import AppText from "../common/AppText";
import FactList from "../common/FactList";
import Notice from "../common/Notice";
import { Row } from "../common/Stack";
import ConfirmSheet from "../modals/ConfirmSheet";
import ReportChangeList from "./ReportChangeList";
import { describeFailedUploads } from "./reportMessages";

const [, UNCHANGED_MESSAGE] = ACTION_ERRORS.report_unchanged;

/** The last look at a finished `report` before buyers get it. `listReviewWarnings(report)` adds what only the round's review knows. */
function PublishSheet({
  report,
  publishedForm,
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
    changes?.length === 0
      ? UNCHANGED_MESSAGE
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
          { label: "As-is value", value: formatDollars(report.asIsValue) },
          {
            label: "After-repair value",
            value: formatDollars(report.assessedArv),
          },
          { label: "Asking price", value: formatDollars(deal.askingPrice) },
          { label: "Repairs", value: formatDollars(totalRepairs) },
          {
            label: "Spread",
            value: formatDollars(buyerSpread),
            color: buyerSpread < 0 ? "danger" : "ink",
            total: true,
          },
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
