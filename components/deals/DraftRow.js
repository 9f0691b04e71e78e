import { useWork } from "../../context/WorkContext";
import { displayAgo } from "../../utils/times";
import AppText from "../common/AppText";
import DraftStatus from "../layout/DraftStatus";
import DealRow from "./DealRow";
import StatusChip from "./StatusChip";

function DraftRow({ draft, now, onPress }) {
  const { deal, files } = useWork().drafts.valuesOf(draft.id);
  const cover = deal.photos.find(({ key }) => files?.[key] !== false);
  return (
    <DealRow
      coverKey={cover?.key}
      address={deal.address.trim() || "New deal"}
      detail={`Edited ${displayAgo(draft.savedAt, now)}`}
      onPress={onPress}
    >
      <StatusChip status="draft" />
      <AppText variant="caption">
        <DraftStatus id={draft.id} />
      </AppText>
    </DealRow>
  );
}

export default DraftRow;
