import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import {
  findUnsentRound,
  formatCount,
  isAssessed,
  listReportChanges,
} from "@gablemark/domain";
import { useCorrectionDraft } from "../../hooks/useCorrection";
import { useDraftValues } from "../../hooks/useDraft";
import { useReport } from "../../hooks/useReport";
import { useReview } from "../../hooks/useReview";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import ReportHistorySheet from "../report/ReportHistorySheet";
import UnsentDraftSheet from "./UnsentDraftSheet";

function UnpublishedCount({ review, report, parts }) {
  const { publishedForm, readForm } = useCorrectionDraft(review, report);
  const { length } = listReportChanges(publishedForm, readForm(parts));
  if (length === 0) return null;
  return (
    <AppText variant="tag" color="caution">
      {formatCount(length, "unpublished change")}
    </AppText>
  );
}

function CorrectionRow({ deal, parts, onPress }) {
  const report = useReport(deal.id).data;
  const review = useReview(deal.id).data;
  return (
    <ListRow icon="create-outline" title="Correct the report" onPress={onPress}>
      {report && review && (
        <UnpublishedCount review={review} report={report} parts={parts} />
      )}
    </ListRow>
  );
}

/** Where a reviewer goes from a deal's record. */
function RecordLinks({ deal }) {
  const navigation = useNavigation();
  const parts = useDraftValues({ id: deal.id, round: deal.round });
  const [sheet, setSheet] = useState(null);
  const unsentRound = findUnsentRound(parts, deal);
  const wasLive = deal.reportVersion > 0;
  const openScreen = (screen) =>
    navigation.navigate(screen, { dealId: deal.id });
  const closeSheet = () => setSheet(null);

  return (
    <>
      <RowGroup>
        {unsentRound && (
          <ListRow
            icon="document-outline"
            iconColor="caution"
            title="Your unsent draft"
            subtitle={`From round ${unsentRound}`}
            onPress={() => setSheet("draft")}
          />
        )}
        {isAssessed(deal) && (
          <ListRow
            icon="document-text-outline"
            title="Read the Damage Report"
            subtitle={deal.reportVersion > 1 && `Version ${deal.reportVersion}`}
            onPress={() => setSheet("report")}
          />
        )}
        {deal.status === "live" && (
          <CorrectionRow
            deal={deal}
            parts={parts}
            onPress={() => openScreen("CorrectReport")}
          />
        )}
        {wasLive && (
          <ListRow
            icon="calendar-outline"
            title="Showing Calendar"
            onPress={() => openScreen("DealCalendar")}
          />
        )}
      </RowGroup>
      {sheet === "report" && (
        <ReportHistorySheet dealId={deal.id} onClose={closeSheet} />
      )}
      {sheet === "draft" && unsentRound && (
        <UnsentDraftSheet
          dealId={deal.id}
          round={unsentRound}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export default RecordLinks;
