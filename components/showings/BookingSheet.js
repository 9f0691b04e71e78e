import { useState } from "react";
import { canChangeShowing, explanationSchema } from "@gablemark/domain";
import { useConnectivity } from "../../context/ConnectivityContext";
import usePerson from "../../hooks/usePerson";
import { useCallOffShowing, useRecordOutcome } from "../../hooks/useShowings";
import { joinWithDots } from "../../utils/deals";
import {
  displayDate,
  displayPropertyClock,
  displayRange,
} from "../../utils/times";
import ContactRow from "../account/ContactRow";
import AppText from "../common/AppText";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import { Column } from "../common/Stack";
import TextField from "../fields/TextField";
import FormSheet from "../modals/FormSheet";
import SendButton from "../modals/SendButton";
import Sheet from "../modals/Sheet";

/** One booking as a reviewer handles it. */
function BookingSheet({ showing, now, onOpenDeal, onClose }) {
  const { id: showingId, start } = showing;
  const buyer = usePerson(showing.buyerId);
  const outcome = useRecordOutcome();
  const callOff = useCallOffShowing();
  const [cancelling, setCancelling] = useState(false);
  const [pendingStatus, setPendingStatus] = useState(null);
  const { isOnline } = useConnectivity();

  async function recordOutcome(status) {
    setPendingStatus(status);
    const result = await outcome.run({ showingId, status });
    if (result.status === "failed") setPendingStatus(null);
    if (result.status === "succeeded") onClose();
  }

  if (cancelling) {
    return (
      <FormSheet
        title="Cancel this showing?"
        schema={explanationSchema}
        values={{ explanation: "" }}
        submitLabel="Cancel and tell the buyer"
        kind="danger"
        task={callOff}
        onSubmit={(why) => callOff.run({ showingId, ...why })}
        onClose={onClose}
      >
        <TextField
          name="explanation"
          label="Reason"
          hint="The buyer reads this."
          multiline
          tall
          autoFocus
        />
      </FormSheet>
    );
  }
  return (
    <Sheet title={showing.address} onClose={onClose}>
      <AppText color="ink">
        {joinWithDots(
          `${displayDate(start)}, ${displayRange(showing)}`,
          displayPropertyClock(start, showing.timeZone),
        )}
      </AppText>
      <ContactRow person={buyer} />
      <Notice tone="caution" text={showing.cancelReason} />
      <Column gap="sm">
        {showing.status === "booked" && start <= now && (
          <>
            <SendButton
              task={outcome}
              label="Mark completed"
              busy={pendingStatus === "completed"}
              disabled={pendingStatus === "no_show"}
              onPress={() => recordOutcome("completed")}
            />
            <PillButton
              label="Mark no-show"
              kind="dangerOutline"
              busy={pendingStatus === "no_show"}
              disabled={pendingStatus === "completed" || !isOnline}
              onPress={() => recordOutcome("no_show")}
            />
          </>
        )}
        {canChangeShowing(showing, now) && (
          <PillButton
            label="Cancel showing"
            kind="dangerOutline"
            onPress={() => setCancelling(true)}
          />
        )}
        {onOpenDeal && (
          <PillButton
            label="Open this deal’s calendar"
            kind="outline"
            onPress={onOpenDeal}
          />
        )}
      </Column>
    </Sheet>
  );
}

export default BookingSheet;
