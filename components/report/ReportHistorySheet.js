import { useState } from "react";
import { listReportChanges, reportToForm } from "@gablemark/domain";
import useNow from "../../hooks/useNow";
import usePerson from "../../hooks/usePerson";
import { useReportVersions } from "../../hooks/useReport";
import { joinWithDots } from "../../utils/deals";
import { displayMoment } from "../../utils/times";
import AppText from "../common/AppText";
import Loaded from "../common/Loaded";
import Notice from "../common/Notice";
import PillGroup from "../common/PillGroup";
import Sheet from "../modals/Sheet";
import ReportBody from "./ReportBody";
import ReportChangeList from "./ReportChangeList";

function ReportVersions({ reports }) {
  const [version, setVersion] = useState(reports[0].version);
  const findReport = (number) =>
    reports.find((report) => report.version === number);
  const report = findReport(version) ?? reports[0];
  const previousReport = findReport(report.version - 1);
  const changes = previousReport
    ? listReportChanges(reportToForm(previousReport), reportToForm(report))
    : [];
  const author = usePerson(report.reviewerId);
  const now = useNow();

  return (
    <>
      {reports.length > 1 && (
        <PillGroup
          label="Version"
          scrolls
          options={reports.map((each, index) => ({
            value: each.version,
            label: index === 0 ? "Current" : `Version ${each.version}`,
          }))}
          value={report.version}
          onChange={setVersion}
        />
      )}
      <AppText variant="caption">
        {joinWithDots(
          author ? `Published by ${author.name}` : "Published",
          displayMoment(report.publishedAt, now),
        )}
      </AppText>
      {changes.length > 0 && (
        <Notice
          tone="info"
          icon="create-outline"
          title={`Changed since version ${previousReport.version}`}
        >
          <ReportChangeList changes={changes} />
        </Notice>
      )}
      <ReportBody report={report} />
    </>
  );
}

/** Every published version of a deal's report, for reviewers. */
function ReportHistorySheet({ dealId, onClose }) {
  return (
    <Sheet title="Damage Report" onClose={onClose}>
      <Loaded queryResult={useReportVersions(dealId)}>
        {(reports) => <ReportVersions reports={reports} />}
      </Loaded>
    </Sheet>
  );
}

export default ReportHistorySheet;
