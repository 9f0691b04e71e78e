import { useState } from "react";
import { useConnectivity } from "../../context/ConnectivityContext";
import usePerson from "../../hooks/usePerson";
import { useDecideBuyer } from "../../hooks/useQualification";
import { announce } from "../../utils/announce";
import { displayAgo } from "../../utils/times";
import ContactRow from "../account/ContactRow";
import Card from "../common/Card";
import PillButton from "../common/PillButton";
import { Divider } from "../common/RowGroup";
import { Row } from "../common/Stack";
import ConfirmSheet from "../modals/ConfirmSheet";
import ApplicationFacts, { describeFunds } from "./ApplicationFacts";
import DenialNotice from "./DenialNotice";
import DenialSheet from "./DenialSheet";

/** Both decisions are confirmed by name, because the next applicant's buttons move to where these were. */
function ApplicantCard({ application, now }) {
  const { id: buyerId, round, submittedAt, earlierDenial } = application;
  const { isOnline } = useConnectivity();
  const buyer = usePerson(buyerId);
  const decision = useDecideBuyer();
  const [openSheet, setOpenSheet] = useState(null);
  const name = buyer?.name ?? "This buyer";
  const isDisabled = !isOnline || !buyer;

  async function decideBuyer(verdict) {
    const result = await decision.run({ buyerId, round, ...verdict });
    if (result.status === "succeeded")
      announce(`${name} is ${verdict.status}.`);
    return result;
  }

  function handleClose() {
    decision.clearError();
    setOpenSheet(null);
  }

  return (
    <Card testID="applicant">
      <ContactRow
        person={buyer}
        detail={`${round > 1 ? "Applied again" : "Applied"} ${displayAgo(submittedAt, now)}`}
      />
      <DenialNotice denial={earlierDenial} now={now} />
      <Divider />
      <ApplicationFacts application={application} />
      <Row>
        <PillButton
          label="Deny"
          spokenLabel={`Deny ${name}`}
          kind="dangerOutline"
          grow
          disabled={isDisabled}
          onPress={() => setOpenSheet("deny")}
        />
        <PillButton
          label="Approve"
          spokenLabel={`Approve ${name}`}
          grow
          disabled={isDisabled}
          onPress={() => setOpenSheet("approve")}
        />
      </Row>
      {openSheet === "approve" && (
        <ConfirmSheet
          title={`Approve ${name}?`}
          text={`${describeFunds(application)}. They’ll see every live deal, and can book showings and make offers.`}
          confirmLabel="Approve this buyer"
          kind="solid"
          task={decision}
          onConfirm={() => decideBuyer({ status: "approved" })}
          onClose={handleClose}
        />
      )}
      {openSheet === "deny" && (
        <DenialSheet
          title={`Deny ${name}?`}
          submitLabel="Deny with this reason"
          task={decision}
          onSubmit={(values) => decideBuyer({ status: "denied", ...values })}
          onClose={handleClose}
        />
      )}
    </Card>
  );
}

export default ApplicantCard;
