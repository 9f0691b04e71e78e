import { formatCount } from "@gablemark/domain";
import { useDraftStores } from "../../context/DraftStoresContext";
import { useDraftUploads } from "../../hooks/useUploads";
import { displayAgo } from "../../utils/times";
import AppText from "../common/AppText";
import DraftStatus from "../layout/DraftStatus";
import DealRow from "./DealRow";
import StatusChip from "./StatusChip";

function DraftRow({ draft, now, onPress }) {
  const { drafts, uploads } = useDraftStores();
  const { pendingCount } = useDraftUploads(draft.id);
  const { deal, files } = drafts.getPartsById(draft.id);
  // A covered My Deals screen keeps the row of a draft that has been sent or deleted.
  if (!deal) return null;
  const cover = deal.photos.find(
    ({ key }) =>
      files?.[key] !== false || key in uploads.store.getState().byKey,
  );
  return (
    <DealRow
      coverKey={cover?.key}
      address={deal.address.trim() || "New deal"}
      detail={<DraftStatus id={draft.id} />}
      remark={
        pendingCount > 0 &&
        `${formatCount(pendingCount, "file")} not uploaded yet`
      }
      onPress={onPress}
    >
      <StatusChip status="draft" />
      <AppText variant="caption">
        {`Edited ${displayAgo(draft.savedAt, now)}`}
      </AppText>
    </DealRow>
  );
}

export default DraftRow;
