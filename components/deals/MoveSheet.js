import { useDealTransition } from "../../hooks/useDealActions";
import ConfirmSheet from "../modals/ConfirmSheet";
import ShowingsAtStake from "./ShowingsAtStake";

export const PLAIN_MOVES = {
  withdraw: {
    label: "Withdraw deal",
    title: "Withdraw this deal?",
    text: "It leaves Gablemark for good. You can still copy it to a new draft.",
    kind: "danger",
  },
  markUnderContract: {
    label: "Mark under contract",
    title: "Mark under contract?",
    text: "It leaves the feed and can’t go live again.",
    kind: "solid",
  },
  markSold: {
    label: "Mark sold",
    title: "Mark sold?",
    text: "Do this once the sale has closed. It’s final.",
    kind: "solid",
  },
};

/** Confirms a move that needs nothing but the deal. */
function MoveSheet({ deal, action, onClose }) {
  const transition = useDealTransition(action);
  const { label, ...wording } = PLAIN_MOVES[action];

  async function handleConfirm() {
    const { status } = await transition.run({ dealId: deal.id });
    if (status === "succeeded") onClose();
  }

  return (
    <ConfirmSheet
      {...wording}
      confirmLabel={label}
      task={transition}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <ShowingsAtStake deal={deal} />
    </ConfirmSheet>
  );
}

export default MoveSheet;
