import { useState } from "react";
import { SYSTEM_COUNT } from "@gablemark/domain";
import { useCopyColleagueReport } from "../../hooks/useHandOver";
import usePerson from "../../hooks/usePerson";
import { announce } from "../../utils/announce";
import { firstName } from "../../utils/people";
import ListRow from "../common/ListRow";
import ConfirmSheet from "../modals/ConfirmSheet";

/** A colleague's unfinished report, which the reviewer can continue from a copy. */
function StartedReportRow({ reviewCase, reviewerId, systemsDone }) {
  const { isRevision } = reviewCase.review;
  const colleague = usePerson(reviewerId);
  const copyReport = useCopyColleagueReport(reviewCase);
  const [isConfirming, setIsConfirming] = useState(false);
  const isNamed = colleague && !colleague.deletedAt;
  const name = isNamed ? firstName(colleague.name) : "A colleague";

  async function handleConfirm() {
    const { status } = await copyReport.run({ reviewerId });
    if (status !== "succeeded") return;
    setIsConfirming(false);
    announce("Their figures and report are now in your draft.");
  }

  return (
    <>
      <ListRow
        icon="document-text-outline"
        iconColor="info"
        title={
          isRevision
            ? `${name} has unpublished changes to the report`
            : `${name} started the report: ${systemsDone} of ${SYSTEM_COUNT} done`
        }
        subtitle="Continue from a copy"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Continue from their report?"
          text={`A copy replaces your own figures and report for this round. ${name} keeps theirs.`}
          confirmLabel="Continue from a copy"
          kind="solid"
          task={copyReport}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export default StartedReportRow;
