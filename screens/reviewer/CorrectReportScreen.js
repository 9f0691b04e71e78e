import { useState } from "react";
import { photosOf, reportToForm } from "@gablemark/domain";
import LoadedScreen from "../../components/layout/LoadedScreen";
import ReportEditor from "../../components/report/ReportEditor";

import { useDraftLoading } from "../../hooks/useDraft";
import useDraftAction from "../../hooks/useDraftAction";
import useLive, { together } from "../../hooks/useLive";
import useStandard from "../../hooks/useStandard";

import { dealSource } from "../../services/DealService";
import { reportSource } from "../../services/FeedService";
import { announce } from "../../utils/announce";

function Correction({ deal, report, standard, onDone }) {
  // The version that was opened, so that a colleague's correction is never overwritten unseen.
  const [reportVersion] = useState(report.version);
  const correct = useDraftAction("reviews.correctReport", deal.id);

  async function handlePublish(corrected) {
    if (
      !(await correct.run({
        dealId: deal.id,
        reportVersion,
        report: corrected,
      }))
    )
      return;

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
  const live = together({
    deal: useLive(dealSource(dealId)),
    report: useLive(reportSource(dealId)),
    standard: useStandard(),
    draftKnown: useDraftLoading(dealId),
  });
  return (
    <LoadedScreen live={live} title="Damage Report">
      {(loaded) => <Correction {...loaded} onDone={navigation.goBack} />}
    </LoadedScreen>
  );
}

export default CorrectReportScreen;
