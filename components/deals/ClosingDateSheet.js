import { useWatch } from "react-hook-form";
import {
  closingFormSchema,
  formatCount,
  isAfterClosing,
} from "@gablemark/domain";
import { useTakenSlots } from "../../hooks/useAvailability";
import { useMoveClosingDate } from "../../hooks/useDealActions";
import usePropertyToday from "../../hooks/usePropertyToday";
import Notice from "../common/Notice";
import DayField from "../fields/DayField";
import FormSheet from "../modals/FormSheet";

function LateBookingsNotice({ countLateBookings }) {
  const count = countLateBookings(useWatch({ name: "closingDate" }));
  if (count === 0) return null;
  return (
    <Notice
      tone="caution"
      icon="calendar-outline"
      text={`This cancels ${formatCount(count, "showing")} booked after that date. We’ll tell the ${count === 1 ? "buyer" : "buyers"}.`}
    />
  );
}

function ClosingDateSheet({ deal, onClose }) {
  const moveClosingDate = useMoveClosingDate();
  const today = usePropertyToday(deal);
  const takenSlots = useTakenSlots(deal.id).data ?? [];
  const countLateBookings = (closingDate) =>
    takenSlots.filter(({ start }) =>
      isAfterClosing({ ...deal, closingDate }, start),
    ).length;

  const handleSubmit = ({ closingDate }) =>
    moveClosingDate.run({
      dealId: deal.id,
      closingDate,
      bookings: countLateBookings(closingDate),
    });

  return (
    <FormSheet
      title="Move the closing date"
      schema={closingFormSchema}
      values={{ closingDate: deal.closingDate }}
      submitLabel="Save the date"
      task={moveClosingDate}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <DayField
        name="closingDate"
        label="Closing date"
        from={today}
        hint="The deal stays live. Buyers can book and make offers until this date."
      />
      <LateBookingsNotice countLateBookings={countLateBookings} />
    </FormSheet>
  );
}

export default ClosingDateSheet;
