import { useState } from "react";
import { photosOf, reportToForm } from "@gablemark/domain";
import LoadedScreen from "../../components/layout/LoadedScreen";
import ReportEditor from "../../components/report/ReportEditor";

import { useDeal } from "../../hooks/useDeal";
import { useDraftLoading } from "../../hooks/useDraft";
import { useCorrectReport, useCurrentReport } from "../../hooks/useReport";
import useReviewPolicy from "../../hooks/useReviewPolicy";

import { announce } from "../../utils/announce";
import { combineQueryResults } from "../../utils/queryResults";

function Correction({ deal, report, standard, onDone }) {
  // The version that was opened, so that a colleague's correction is never overwritten unseen.
  const [reportVersion] = useState(report.version);
  const correct = useCorrectReport(deal.id);

  async function handlePublish(corrected) {
    const { status } = await correct.run({
      dealId: deal.id,
      reportVersion,
      report: corrected,
    });
    if (status !== "succeeded") return;

    announce("Buyers now see the corrected report.");
    onDone();
  }

  return (
    <ReportEditor
      deal={{ ...deal, photos: photosOf(deal) }}
      standard={standard}
      draft={{ id: deal.id, round: deal.round }}
      part={`correction${reportVersion}`}
      initial={reportToForm(report)}
      publish={{
        task: correct,
        label: "Publish correction",
        caption:
          "Booked showings stand. Buyers must read the corrected report before they book again.",
      }}
      onPublish={handlePublish}
    />
  );
}

function CorrectReportScreen({ navigation, route }) {
  const { dealId } = route.params;
  const queryResult = combineQueryResults({
    deal: useDeal(dealId),
    report: useCurrentReport(dealId),
    standard: useReviewPolicy(),
    draftKnown: useDraftLoading(dealId),
  });
  return (
    <LoadedScreen queryResult={queryResult} title="Damage Report">
      {(loaded) => <Correction {...loaded} onDone={navigation.goBack} />}
    </LoadedScreen>
  );
}

export default CorrectReportScreen;
