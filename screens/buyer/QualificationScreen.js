import { useState } from "react";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import Loaded from "../../components/common/Loaded";
import PillButton from "../../components/common/PillButton";
import Section from "../../components/common/Section";
import { UnsentApplicationEdits } from "../../components/deals/UnsentEdits";
import Screen from "../../components/layout/Screen";
import ApplicationFacts from "../../components/qualification/ApplicationFacts";
import ApplicationForm from "../../components/qualification/ApplicationForm";
import { useSession } from "../../context/SessionContext";
import { useDraftLoading } from "../../hooks/useDraft";
import { useClearDealCache } from "../../hooks/useStoredDeals";
import { useOwnQualification } from "../../hooks/useQualification";
import {
  allowMissingDocument,
  combineQueryResults,
} from "../../utils/queryResults";

function Standing({ application }) {
  const [reapplying, setReapplying] = useState(false);
  if (!application || reapplying)
    return <ApplicationForm earlier={application} />;
  return (
    <>
      {application.status === "denied" ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="caution"
          title="We couldn’t pre-qualify you yet"
          text={application.explanation}
        >
          <PillButton label="Apply again" onPress={() => setReapplying(true)} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="hourglass-outline"
          tone="caution"
          title="We’re checking your application"
          text="Deals appear here the moment a reviewer approves it. We’ll also send you a notification."
        />
      )}
      <Section title="What you sent">
        <Card>
          <ApplicationFacts application={application} />
        </Card>
      </Section>
    </>
  );
}

function QualificationScreen() {
  const { uid } = useSession();
  const queryResult = combineQueryResults({
    application: allowMissingDocument(useOwnQualification()),
    draftKnown: useDraftLoading(uid),
  });

  useClearDealCache();

  return (
    <Screen
      home
      lead
      title="Pre-qualification"
      scrollKey={queryResult.data?.application?.status}
    >
      <Loaded queryResult={queryResult}>
        {({ application }) => (
          <Standing key={application?.round} application={application} />
        )}
      </Loaded>
      <UnsentApplicationEdits />
    </Screen>
  );
}

export default QualificationScreen;
