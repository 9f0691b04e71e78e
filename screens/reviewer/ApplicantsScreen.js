import { useState } from "react";
import CapsuleSwitch from "../../components/common/CapsuleSwitch";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import Intro from "../../components/common/Intro";
import ListScreen from "../../components/layout/ListScreen";
import ApplicantCard from "../../components/qualification/ApplicantCard";
import DecidedBuyerRow from "../../components/qualification/DecidedBuyerRow";
import useNow from "../../hooks/useNow";
import { useApplications } from "../../hooks/useQualification";
import { formatPagedCount, optionsOf } from "../../utils/deals";

/** By application status. */
const LISTS = {
  pending: {
    label: "Waiting",
    text: "Check that each document is recent, is in their name and covers what they say they can spend.",
    emptyText: "New applications appear here the moment they’re sent.",
  },
  approved: {
    label: "Approved",
    text: "Open one to reach them or to withdraw their approval.",
    emptyText: "Buyers you approve appear here.",
  },
  denied: {
    label: "Denied",
    text: "Each was told why, and can apply again.",
    emptyText: "Buyers you deny stay here until they apply again.",
  },
};

function ApplicantsScreen() {
  const now = useNow();
  const [status, setStatus] = useState("pending");
  const queryResult = useApplications(status);
  const rows = queryResult.data ?? [];
  const { label, text, emptyText } = LISTS[status];
  const isPending = status === "pending";
  const ApplicationRow = isPending ? ApplicantCard : DecidedBuyerRow;
  const countText = formatPagedCount(
    { count: rows.length, hasMore: queryResult.hasMore },
    "buyer",
  );

  return (
    <ListScreen
      home
      loose={isPending}
      title="Buyer Qualification"
      queryResult={queryResult}
      sections={[{ title: isPending ? "Oldest first" : "Latest first", rows }]}
      renderRow={(application) => (
        <ApplicationRow application={application} now={now} />
      )}
      empty={
        <EmptyState
          icon="people-outline"
          title={`No buyers ${label.toLowerCase()}`}
          text={emptyText}
        />
      }
    >
      <Card>
        <CapsuleSwitch
          label="Application status"
          options={optionsOf(LISTS)}
          value={status}
          onChange={setStatus}
        />
        {rows.length > 0 && (
          <Intro title={`${countText} ${label.toLowerCase()}`} text={text} />
        )}
      </Card>
    </ListScreen>
  );
}

export default ApplicantsScreen;
