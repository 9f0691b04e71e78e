import { useEffect, useEffectEvent, useState } from "react";
import {
  getSlotRange,
  hasReadReport,
  isHeld,
  listOfferedSlots,
  MAX_SHOWINGS_PER_DEAL,
  overlaps,
} from "@gablemark/domain";
import { useBookShowing } from "./useShowings";

/**
 * Choosing and confirming a slot of `deal`: a new booking, or a new time for `movedShowing`.
 * Each of the returned `slots` has the `heldShowing` that the buyer has at that time, if any.
 * `confirmedId` is the showing's id once it is booked.
 */
export default function useSlotBooking({
  deal,
  reportView,
  windows,
  takenSlots,
  upcomingShowings,
  movedShowing,
  now,
}) {
  const task = useBookShowing({ isRescheduling: Boolean(movedShowing) });
  const [selectedStart, selectStart] = useState(null);
  const [submission, setSubmission] = useState(null);

  // The listeners report the buyer's own booking before its reply does.
  const isSettled = ({ start }) => !(task.busy && start === submission.start);
  const heldShowings = upcomingShowings.filter(
    (showing) => isHeld(showing, now) && isSettled(showing),
  );
  const slots = listOfferedSlots({
    ...deal,
    windows,
    takenStarts: takenSlots.filter(isSettled).map(({ start }) => start),
    now,
  }).map((slot) => {
    const heldShowing = heldShowings.find((showing) =>
      overlaps(showing, getSlotRange(slot.start)),
    );
    return heldShowing
      ? { ...slot, heldShowing, errorReason: "showing_overlap" }
      : slot;
  });
  const selectedSlot = slots.find(({ start }) => start === selectedStart);
  const hasRead = hasReadReport(reportView, deal);
  const isAtLimit =
    !movedShowing &&
    heldShowings.filter(({ dealId }) => dealId === deal.id).length >=
      MAX_SHOWINGS_PER_DEAL;
  const canConfirm =
    Boolean(selectedSlot) && !selectedSlot.errorReason && hasRead && !isAtLimit;

  // Once the listeners report a refusal's cause, the screen shows it for only as long as it lasts.
  const clearError = useEffectEvent(task.clearError);
  useEffect(() => {
    clearError();
  }, [selectedStart, canConfirm]);

  async function confirm() {
    const { start, windowId } = selectedSlot;
    setSubmission({ start });
    const result = await task.run({
      dealId: deal.id,
      windowId,
      start,
      ...(movedShowing && { showingId: movedShowing.id }),
    });
    if (result.status === "succeeded") setSubmission({ start, ...result.data });
  }

  // The listener reports the booking even when the reply is lost.
  const confirmedId =
    submission?.showingId ??
    upcomingShowings.find(
      ({ dealId, start }) => dealId === deal.id && start === submission?.start,
    )?.id;

  return {
    task,
    slots,
    selectedSlot,
    selectStart,
    hasRead,
    isAtLimit,
    canConfirm,
    confirm,
    confirmedId,
  };
}
