import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@gablemark/domain";
import { useSession } from "../../context/SessionContext";
import { useConversation } from "../../hooks/useConversation";
import { joinWithDots } from "../../utils/deals";
import Chip from "../common/Chip";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";

const INVITATIONS = {
  wholesaler: "Ask a reviewer",
  reviewer: "Ask the wholesaler",
};

/** By the reader's role, then by the side that owes an answer. */
export const WAITING_LABELS = {
  wholesaler: {
    wholesaler: "Waiting on your answer",
    reviewer: "Waiting on a reviewer",
  },
  reviewer: {
    wholesaler: "Waiting on wholesaler",
    reviewer: "Unanswered",
  },
};

/** A card that opens a deal's conversation. */
function ConversationRow({ dealId }) {
  const navigation = useNavigation();
  const { role } = useSession().profile;
  const { messageCount, unreadCount, waitingOn } = useConversation(dealId);
  const hasMessages = messageCount > 0;
  return (
    <RowGroup>
      <ListRow
        icon={unreadCount > 0 ? "chatbubbles" : "chatbubbles-outline"}
        title={hasMessages ? "Messages" : INVITATIONS[role]}
        subtitle={
          hasMessages &&
          joinWithDots(
            formatCount(messageCount, "message"),
            WAITING_LABELS[role][waitingOn],
          )
        }
        trailing={
          unreadCount > 0 ? (
            <Chip label={`${unreadCount} new`} tone="caution" />
          ) : undefined
        }
        onPress={() => navigation.navigate("Conversation", { dealId })}
      />
    </RowGroup>
  );
}

export default ConversationRow;
