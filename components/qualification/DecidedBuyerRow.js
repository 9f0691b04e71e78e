import { useState } from "react";
import usePerson from "../../hooks/usePerson";
import { useWithdrawApproval } from "../../hooks/useQualification";
import { announce } from "../../utils/announce";
import { joinWithDots } from "../../utils/deals";
import { displayAgo } from "../../utils/times";
import ContactRow from "../account/ContactRow";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import ListRow from "../common/ListRow";
import PillButton from "../common/PillButton";
import Sheet from "../modals/Sheet";
import ApplicationFacts, { describeFunds } from "./ApplicationFacts";
import DenialNotice from "./DenialNotice";
import DenialSheet from "./DenialSheet";

function WithdrawApprovalSheet({ application, name, onClose }) {
  const withdrawApproval = useWithdrawApproval();

  async function handleSubmit({ explanation }) {
    const result = await withdrawApproval.run({
      buyerId: application.id,
      round: application.round,
      explanation,
    });
    if (result.status === "succeeded")
      announce(`${name} is no longer approved.`);
    return result;
  }

  return (
    <DenialSheet
      title={`Withdraw ${name}’s approval?`}
      submitLabel="Withdraw with this reason"
      task={withdrawApproval}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <AppText>
        They stop seeing deals at once. Their upcoming showings are canceled and
        their open offers lapse. A contract they have signed stands.
      </AppText>
    </DenialSheet>
  );
}

/** An approved or denied buyer. Opens their application. */
function DecidedBuyerRow({ application, now }) {
  const buyer = usePerson(application.id);
  const [openSheet, setOpenSheet] = useState(null);
  const name = buyer?.name ?? "Buyer";
  const isApproved = application.status === "approved";
  const decisionText = joinWithDots(
    `${isApproved ? "Approved" : "Denied"} ${displayAgo(application.decidedAt, now)}`,
    buyer?.suspendedAt && "Suspended",
  );
  const handleClose = () => setOpenSheet(null);

  return (
    <>
      <ListRow
        strong
        leading={<Avatar name={name} />}
        title={name}
        subtitle={decisionText}
        onPress={() => setOpenSheet("application")}
      >
        <AppText numberOfLines={2}>
          {isApproved ? describeFunds(application) : application.explanation}
        </AppText>
      </ListRow>
      {openSheet === "application" && (
        <Sheet
          title={isApproved ? "Approved buyer" : "Denied buyer"}
          footer={
            isApproved && (
              <PillButton
                label="Withdraw approval"
                kind="dangerOutline"
                onPress={() => setOpenSheet("withdraw")}
              />
            )
          }
          onClose={handleClose}
        >
          <ContactRow person={buyer} detail={isApproved && decisionText} />
          <DenialNotice
            denial={isApproved ? application.earlierDenial : application}
            now={now}
          />
          <ApplicationFacts application={application} />
        </Sheet>
      )}
      {openSheet === "withdraw" && (
        <WithdrawApprovalSheet
          application={application}
          name={name}
          onClose={handleClose}
        />
      )}
    </>
  );
}

export default DecidedBuyerRow;
