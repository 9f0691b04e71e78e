import {
  CLOSING_SOON_DAYS,
  daysBetween,
  describeClosing,
  getDisplayStatus,
} from "@gablemark/domain";
import usePropertyToday from "../../hooks/usePropertyToday";
import Chip from "../common/Chip";

const FINAL_STATUSES = ["sold", "withdrawn", "fell_through"];

function getClosingTone(daysLeft) {
  if (daysLeft < 0) return "danger";
  return daysLeft <= CLOSING_SOON_DAYS ? "caution" : "neutral";
}

/** The days left on a deal's contract. Renders nothing without a date, or once the deal has ended. */
function ClosingChip({ deal, onlyWhenPassed }) {
  const today = usePropertyToday(deal);
  if (!deal.closingDate || FINAL_STATUSES.includes(getDisplayStatus(deal)))
    return null;
  const daysLeft = daysBetween(today, deal.closingDate);
  if (onlyWhenPassed && daysLeft >= 0) return null;
  return (
    <Chip
      label={describeClosing(deal.closingDate, today)}
      tone={getClosingTone(daysLeft)}
    />
  );
}

export default ClosingChip;
