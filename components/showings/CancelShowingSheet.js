import { useCancelShowing } from "../../hooks/useShowings";
import AppText from "../common/AppText";
import ConfirmSheet from "../modals/ConfirmSheet";
import TimeToCancel from "./TimeToCancel";

function CancelShowingSheet({ showing, onClose }) {
  const cancellation = useCancelShowing(showing);

  return (
    <ConfirmSheet
      title="Cancel this showing?"
      confirmLabel="Cancel showing"
      keepLabel="Keep it"
      task={cancellation}
      onConfirm={cancellation.run}
      onClose={onClose}
    >
      <TimeToCancel
        showing={showing}
        start={cancellation.start}
        onChange={cancellation.changeStart}
      />
      <AppText>The time opens up for other buyers.</AppText>
    </ConfirmSheet>
  );
}

export default CancelShowingSheet;
