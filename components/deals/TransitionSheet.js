import { useDealTransition } from "../../hooks/useDealActions";
import ConfirmSheet from "../modals/ConfirmSheet";
import ShowingsAtStake from "./ShowingsAtStake";

const SHEET_PROPS = {
  withdraw: {
    confirmLabel: "Withdraw deal",
    title: "Withdraw this deal?",
    text: "It leaves Gablemark for good. You can still copy it to a new draft.",
    kind: "danger",
  },
  markSold: {
    confirmLabel: "Mark sold",
    title: "Mark sold?",
    text: "Do this once the sale has closed. It’s final.",
    kind: "solid",
  },
};

/** Confirms a transition that needs nothing but the deal. */
function TransitionSheet({ deal, action, onClose }) {
  const transition = useDealTransition(action);

  return (
    <ConfirmSheet
      {...SHEET_PROPS[action]}
      task={transition}
      onConfirm={() => transition.run({ dealId: deal.id })}
      onClose={onClose}
    >
      <ShowingsAtStake deal={deal} offersVerb="ends" />
    </ConfirmSheet>
  );
}

export default TransitionSheet;
