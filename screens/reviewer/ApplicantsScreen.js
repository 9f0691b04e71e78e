import { formatCount } from "@gablemark/domain";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import Intro from "../../components/common/Intro";
import ListScreen from "../../components/layout/ListScreen";
import ApplicantCard from "../../components/qualification/ApplicantCard";
import useNow from "../../hooks/useNow";
import { useApplicants } from "../../hooks/useQualification";

function ApplicantsScreen() {
  const now = useNow();
  const applicants = useApplicants();
  const rows = applicants.data ?? [];
  return (
    <ListScreen
      home
      loose
      title="Buyer Qualification"
      queryResult={applicants}
      sections={[{ title: "Oldest first", rows }]}
      renderRow={(application) => (
        <ApplicantCard application={application} now={now} />
      )}
      empty={
        <EmptyState
          icon="people-outline"
          title="No buyers waiting"
          text="New applications appear here the moment they’re sent."
        />
      }
    >
      {rows.length > 0 && (
        <Card>
          <Intro
            title={
              applicants.hasMore
                ? `${rows.length}+ buyers waiting`
                : `${formatCount(rows.length, "buyer")} waiting`
            }
            text="Check that each document is recent, is in their name and covers what they say they can spend."
          />
        </Card>
      )}
    </ListScreen>
  );
}

export default ApplicantsScreen;
