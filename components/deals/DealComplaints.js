import { COMPLAINT_REASONS } from "@gablemark/domain";
import { useComplaints } from "../../hooks/useComplaints";
import useNow from "../../hooks/useNow";
import usePerson from "../../hooks/usePerson";
import { displayAgo } from "../../utils/times";
import ContactRow from "../account/ContactRow";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Notice from "../common/Notice";
import Section from "../common/Section";

function ComplaintCard({ complaint: { buyerId, reason, text, createdAt } }) {
  const buyer = usePerson(buyerId);
  const now = useNow();
  return (
    <Card>
      <Notice
        tone="caution"
        icon="flag"
        title={COMPLAINT_REASONS[reason].label}
        text={text}
      />
      <ContactRow
        person={buyer}
        detail={`Reported ${displayAgo(createdAt, now)}`}
      />
    </Card>
  );
}

/** What buyers have reported about a deal. For reviewers. */
function DealComplaints({ dealId }) {
  const complaints = useComplaints(dealId).data ?? [];
  if (complaints.length === 0) return null;
  return (
    <Section title="Reported by buyers">
      {complaints.map((complaint) => (
        <ComplaintCard key={complaint.id} complaint={complaint} />
      ))}
      <AppText variant="caption" selectable>
        {`To have it withdrawn, give your operator this reference: ${dealId}`}
      </AppText>
    </Section>
  );
}

export default DealComplaints;
