import { describeBasis, hasReadReport } from "@gablemark/domain";
import ListingScreen from "../../components/feed/ListingScreen";
import ScheduleFooter from "../../components/feed/ScheduleFooter";
import Screen from "../../components/layout/Screen";
import ReportBody from "../../components/report/ReportBody";
import { useDeal } from "../../hooks/useDeal";
import { useReport } from "../../hooks/useReport";
import { useRecordedReportView } from "../../hooks/useReportView";
import { joinWithDots } from "../../utils/deals";
import { combineQueryResults } from "../../utils/queryResults";

function DamageReportScreen({ route }) {
  const { dealId } = route.params;
  const reportResult = useReport(dealId);
  const reportView = useRecordedReportView(dealId, reportResult).data;

  return (
    <ListingScreen
      queryResult={combineQueryResults({
        deal: useDeal(dealId),
        report: reportResult,
      })}
      title="Damage Report"
    >
      {({ deal, report }) => (
        <Screen
          lead
          title="Damage Report"
          subtitle={joinWithDots(deal.address, describeBasis(report))}
          footer={
            <ScheduleFooter
              deal={deal}
              hasRead={hasReadReport(reportView, deal)}
            />
          }
        >
          <ReportBody report={report} />
        </Screen>
      )}
    </ListingScreen>
  );
}

export default DamageReportScreen;
