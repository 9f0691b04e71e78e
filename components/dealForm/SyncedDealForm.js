import useDealFormExit from "../../hooks/useDealFormExit";
import Skeleton from "../common/Skeleton";
import Screen from "../layout/Screen";
import DealForm from "./DealForm";

/** A DealForm that takes no more edits once any device has submitted or deleted its draft. */
function SyncedDealForm({ dealId, rejected, openAt, onSubmitted }) {
  const round = rejected?.rejection.round ?? 0;
  const { isOpen, onSent } = useDealFormExit(
    { id: dealId, round },
    onSubmitted,
  );
  if (!isOpen)
    return (
      <Screen lead title="Deal">
        <Skeleton />
      </Screen>
    );
  return (
    <DealForm
      dealId={dealId}
      rejected={rejected}
      openAt={openAt}
      onSent={onSent}
    />
  );
}

export default SyncedDealForm;
