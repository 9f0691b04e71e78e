import { useState } from "react";
import { listStartedReports } from "@gablemark/domain";
import { useSession } from "../../context/SessionContext";
import { useEarlierSubmissions } from "../../hooks/useHandOver";
import ListRow from "../common/ListRow";
import EarlierSubmissionSheet, {
  EarlierSubmissionRow,
} from "./EarlierSubmissionSheet";
import InternalNotes from "./InternalNotes";
import KeepButton from "./KeepButton";
import StartedReportRow from "./StartedReportRow";

/** What colleagues know of a deal: their notes, their started reports and other submissions of its address. */
function TeamSection({ reviewCase }) {
  const { deal, review, isOpen } = reviewCase;
  const { uid } = useSession();
  const earlier = useEarlierSubmissions(reviewCase);
  const [openSubmission, setOpenSubmission] = useState(null);
  const startedReports = listStartedReports(review).filter(
    ({ reviewerId }) => isOpen && reviewerId !== uid,
  );

  return (
    <>
      <InternalNotes
        dealId={deal.id}
        action={isOpen && <KeepButton review={review} />}
      >
        {startedReports.map((startedReport) => (
          <StartedReportRow
            key={startedReport.reviewerId}
            reviewCase={reviewCase}
            {...startedReport}
          />
        ))}
        {earlier.data?.submissions.map((submission) => (
          <EarlierSubmissionRow
            key={submission.deal.id}
            submission={submission}
            currentDeal={deal}
            onPress={() => setOpenSubmission(submission)}
          />
        ))}
        {earlier.status === "failed" && (
          <ListRow
            icon="warning-outline"
            iconColor="caution"
            title="Earlier submissions didn’t load. Tap to try again."
            trailing={null}
            onPress={earlier.retry}
          />
        )}
      </InternalNotes>
      {openSubmission && (
        <EarlierSubmissionSheet
          reviewCase={reviewCase}
          submission={openSubmission}
          onClose={() => setOpenSubmission(null)}
        />
      )}
    </>
  );
}

export default TeamSection;
