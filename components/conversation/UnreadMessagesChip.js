import { formatCount } from "@gablemark/domain";
import { useOwnUnreadMessageCount } from "../../hooks/useConversation";
import Chip from "../common/Chip";

function UnreadMessagesChip({ dealId }) {
  const count = useOwnUnreadMessageCount(dealId);
  if (count === 0) return null;
  return <Chip label={formatCount(count, "new message")} tone="info" />;
}

export default UnreadMessagesChip;
