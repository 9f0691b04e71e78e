import { DEAL_STATUSES, SHOWING_STATUSES } from "@gablemark/domain";
import Chip from "../common/Chip";

const TONES = {
  submitted: "caution",
  rejected: "danger",
  live: "good",
  under_contract: "info",
  sold: "ink",
  booked: "good",
  completed: "info",
  no_show: "danger",
};

/** The status of a deal or a showing. */
function StatusChip({ status }) {
  return (
    <Chip
      label={(DEAL_STATUSES[status] ?? SHOWING_STATUSES[status]).label}
      tone={TONES[status]}
    />
  );
}

export default StatusChip;
