import {
  DISPLAY_STATUSES,
  OFFER_STATUSES,
  SHOWING_STATUSES,
} from "@gablemark/domain";
import Chip from "../common/Chip";

const STATUSES = {
  ...OFFER_STATUSES,
  ...SHOWING_STATUSES,
  ...DISPLAY_STATUSES,
};

const TONES = {
  submitted: "caution",
  rejected: "danger",
  live: "good",
  under_contract: "info",
  fell_through: "danger",
  sold: "ink",
  booked: "good",
  completed: "info",
  no_show: "danger",
  open: "good",
  paused: "caution",
  chosen: "info",
};

/** The status of a deal, a showing or an offer. */
function StatusChip({ status }) {
  return <Chip label={STATUSES[status].label} tone={TONES[status]} />;
}

export default StatusChip;
