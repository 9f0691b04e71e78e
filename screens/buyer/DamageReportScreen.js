import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import ListingScreen from "../../components/feed/ListingScreen";
import ScheduleFooter from "../../components/feed/ScheduleFooter";
import Screen from "../../components/layout/Screen";
import ReportBody, { describeBasis } from "../../components/report/ReportBody";
import { useAdapters } from "../../context/AdaptersContext";
import { useSession } from "../../context/SessionContext";
import { useListing, useReportView } from "../../hooks/useListing";
import useLive, { together } from "../../hooks/useLive";
import { recordReportView, reportSource } from "../../services/FeedService";
import { dotted } from "../../utils/deals";

function DamageReportScreen({ route }) {
  const { dealId } = route.params;
  const { backend } = useAdapters();
  const { uid } = useSession();
  const liveReport = useLive(reportSource(dealId), {
    copy: `deal/${dealId}/report`,
  });
  const reportView = useReportView(dealId);
  const versionRead = reportView.data?.reportVersion;
  // Waits for reportView's first snapshot, since a late "document missing" could mask the write.
  const versionShown =
    useIsFocused() &&
    reportView.confirmed &&
    liveReport.confirmed &&
    liveReport.data?.version;

  useEffect(() => {
    // Refused only if the report was replaced or the deal left the market, and the screen follows both.
    if (versionShown)
      recordReportView(backend, {
        dealId,
        buyerId: uid,
        reportVersion: versionShown,
      }).catch(() => {});
  }, [backend, dealId, uid, versionShown]);

  return (
    <ListingScreen
      live={together({ deal: useListing(dealId), report: liveReport })}
      title="Damage Report"
    >
      {({ deal, report }) => (
        <Screen
          lead
          title="Damage Report"
          subtitle={dotted(deal.address, describeBasis(report))}
          footer={
            <ScheduleFooter
              dealId={dealId}
              hasRead={versionRead === report.version}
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
