import { useState } from "react";
import { explanationSchema } from "@gablemark/domain";
import { useConnectivity } from "../../context/ConnectivityContext";
import usePerson from "../../hooks/usePerson";
import { useDecideBuyer } from "../../hooks/useQualification";
import { announce } from "../../utils/announce";
import { displayAgo } from "../../utils/times";
import ContactRow from "../account/ContactRow";
import Card from "../common/Card";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import { Divider } from "../common/RowGroup";
import { Row } from "../common/Stack";
import TextField from "../fields/TextField";
import FormSheet from "../modals/FormSheet";
import ApplicationFacts from "./ApplicationFacts";

function ApplicantCard({ application, now }) {
  const { id: buyerId, round, submittedAt } = application;
  const { isOnline } = useConnectivity();
  const buyer = usePerson(buyerId);
  const decision = useDecideBuyer();
  const [denying, setDenying] = useState(false);
  const name = buyer?.name ?? "This buyer";

  async function decide(verdict) {
    const result = await decision.run({ buyerId, round, ...verdict });
    if (result.status === "succeeded")
      announce(`${name} is ${verdict.status}.`);
    return result;
  }

  return (
    <Card testID="applicant">
      <ContactRow
        person={buyer}
        detail={`${round > 1 ? "Applied again" : "Applied"} ${displayAgo(submittedAt, now)}`}
      />
      <Divider />
      <ApplicationFacts application={application} />
      {!denying && <Notice tone="danger" text={decision.error?.message} />}
      <Row>
        <PillButton
          label="Deny"
          spokenLabel={`Deny ${name}`}
          kind="dangerOutline"
          grow
          disabled={!isOnline}
          onPress={() => setDenying(true)}
        />
        <PillButton
          label="Approve"
          spokenLabel={`Approve ${name}`}
          grow
          disabled={!isOnline}
          busy={decision.busy && !denying}
          onPress={() => decide({ status: "approved" })}
        />
      </Row>
      {denying && (
        <FormSheet
          title={`Deny ${name}?`}
          schema={explanationSchema}
          values={{ explanation: "" }}
          submitLabel="Deny with this reason"
          kind="danger"
          task={decision}
          onSubmit={(why) => decide({ status: "denied", ...why })}
          onClose={() => setDenying(false)}
        >
          <TextField
            name="explanation"
            label="Reason"
            hint="Say what would get them approved. They can apply again."
            multiline
            tall
            autoFocus
          />
        </FormSheet>
      )}
    </Card>
  );
}

export default ApplicantCard;
