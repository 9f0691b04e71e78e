import { useState } from "react";
import {
  canChangeShowing,
  canRecordOutcome,
  overlaps,
} from "@gablemark/domain";
import { useLacksAccessInstructions } from "../../hooks/useAccessInstructions";
import {
  useBookableWindows,
  useCloseSlot,
  useTakenSlots,
} from "../../hooks/useAvailability";
import usePerson from "../../hooks/usePerson";
import { useRecordOutcome } from "../../hooks/useShowings";
import { announce } from "../../utils/announce";
import {
  displayDate,
  displayZonedMoment,
  displayZonedRange,
} from "../../utils/times";
import ContactRow from "../account/ContactRow";
import AppText from "../common/AppText";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import { Column } from "../common/Stack";
import ConfirmSheet from "../modals/ConfirmSheet";
import SendButton from "../modals/SendButton";
import Sheet from "../modals/Sheet";
import CallOffSheet from "./CallOffSheet";

/** Renders only while the canceled showing's slot is open and free. */
function CloseSlotButton({ showing, onClosed }) {
  const { dealId, start } = showing;
  const windows = useBookableWindows(dealId).data;
  const takenSlots = useTakenSlots(dealId).data;
  const closing = useCloseSlot();
  const isOpen =
    windows?.some((window) => overlaps(window, showing)) &&
    takenSlots?.every((slot) => slot.start !== start);

  async function handleClose() {
    const { status } = await closing.run({ dealId, start });
    if (status !== "succeeded") return;
    announce("That half hour is closed.");
    onClosed();
  }

  if (!isOpen && !closing.busy) return null;
  return (
    <SendButton
      task={closing}
      label="Close this time"
      kind="dangerOutline"
      onPress={handleClose}
    />
  );
}

function AccessNotice({ showing, now }) {
  const { accessReadAt, timeZone } = showing;
  const lacksInstructions = useLacksAccessInstructions(showing, now);
  if (lacksInstructions)
    return (
      <Notice
        tone="caution"
        icon="key-outline"
        text="This house has no access instructions. Add them on its calendar."
      />
    );
  if (!accessReadAt) return null;
  return (
    <Notice
      tone={showing.status === "cancelled" ? "caution" : "good"}
      icon="key-outline"
      text={`Read the access instructions on ${displayZonedMoment(accessReadAt, timeZone)}.`}
    />
  );
}

/** One booking as a reviewer handles it. */
function BookingSheet({ showing, now, onOpenDeal, onClose }) {
  const buyer = usePerson(showing.buyerId);
  const outcome = useRecordOutcome();
  const [step, setStep] = useState("details");
  const canRecord = (status) =>
    canRecordOutcome(showing, now) && showing.status !== status;
  const verb = showing.status === "booked" ? "Mark" : "Change to";

  async function recordOutcome(status) {
    const result = await outcome.run({ showingId: showing.id, status });
    if (result.status === "succeeded") onClose();
  }

  if (step === "callOff")
    return <CallOffSheet showing={showing} onClose={onClose} />;
  if (step === "noShow")
    return (
      <ConfirmSheet
        title={`Mark ${buyer?.name ?? "this buyer"} as a no-show?`}
        text="The buyer sees this on their showing. You can correct it under History."
        confirmLabel="They didn’t come"
        task={outcome}
        onConfirm={() => recordOutcome("no_show")}
        onClose={() => setStep("details")}
      />
    );
  return (
    <Sheet title={showing.address} onClose={onClose}>
      <AppText color="ink">
        {`${displayDate(showing.start)}, ${displayZonedRange(showing, showing.timeZone)}`}
      </AppText>
      <ContactRow person={buyer} />
      <Notice tone="caution" text={showing.cancelReason} />
      <AccessNotice showing={showing} now={now} />
      <Column gap="sm">
        {onOpenDeal && (
          <PillButton
            label="Open this deal’s calendar"
            kind="outline"
            onPress={onOpenDeal}
          />
        )}
        {canRecord("completed") && (
          <SendButton
            task={outcome}
            label={`${verb} completed`}
            onPress={() => recordOutcome("completed")}
          />
        )}
        {/* Last, so that a double tap lands on the confirmation's "Not now". */}
        {canRecord("no_show") && (
          <PillButton
            label={`${verb} no-show`}
            kind="dangerOutline"
            disabled={outcome.busy}
            onPress={() => setStep("noShow")}
          />
        )}
        {canChangeShowing(showing, now) && (
          <PillButton
            label="Cancel showing"
            kind="dangerOutline"
            onPress={() => setStep("callOff")}
          />
        )}
        {showing.status === "cancelled" && showing.start > now && (
          <CloseSlotButton showing={showing} onClosed={onClose} />
        )}
      </Column>
    </Sheet>
  );
}

export default BookingSheet;
