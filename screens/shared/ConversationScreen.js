import { Fragment, useRef, useState } from "react";
import { ScrollView } from "react-native";
import {
  groupDigits,
  MAX_CONVERSATION_FILES,
  MAX_CONVERSATION_MESSAGES,
  MAX_MESSAGE_LENGTH,
} from "@gablemark/domain";
import AppText from "../../components/common/AppText";
import Chip from "../../components/common/Chip";
import EmptyState from "../../components/common/EmptyState";
import IconButton from "../../components/common/IconButton";
import { Column } from "../../components/common/Stack";
import TextButton from "../../components/common/TextButton";
import { WAITING_LABELS } from "../../components/conversation/ConversationRow";
import MessageBubble from "../../components/conversation/MessageBubble";
import MessageComposer from "../../components/conversation/MessageComposer";
import { KEYBOARD_SCROLL_PROPS } from "../../components/layout/FormScrollView";
import LoadedScreen from "../../components/layout/LoadedScreen";
import Page from "../../components/layout/Page";
import ScreenFrame from "../../components/layout/ScreenFrame";
import { useSession } from "../../context/SessionContext";
import {
  useConversation,
  useDismissQuestion,
  useMarkMessagesRead,
  useMessages,
} from "../../hooks/useConversation";
import { useDeal } from "../../hooks/useDeal";
import { useMessageDraftLoading } from "../../hooks/useMessageDraft";
import useNow from "../../hooks/useNow";
import { getDealScreen } from "../../utils/destinations";
import { combineQueryResults } from "../../utils/queryResults";

const EMPTY_STATES = {
  wholesaler: {
    title: "Ask a reviewer",
    text: "Check a price before you renegotiate, or send a document that was missing. You don’t lose your place in the queue.",
  },
  reviewer: {
    title: "Ask the wholesaler",
    text: "A missing contract or an unclear photo needn’t cost a rejection. Files they send appear beside the deal’s documents.",
  },
};

const LIMITS = `Buyers never see this. A message doesn’t change the submission or the 24 hours, and an answer isn’t a decision. Up to ${MAX_CONVERSATION_MESSAGES} messages of ${groupDigits(MAX_MESSAGE_LENGTH)} characters, and ${MAX_CONVERSATION_FILES} files.`;

function WaitingStatus({ dealId, waitingOn, shownCount }) {
  const { role } = useSession().profile;
  const dismiss = useDismissQuestion();
  return (
    <Column align="center">
      <Chip
        label={WAITING_LABELS[role][waitingOn]}
        tone={waitingOn === role ? "caution" : "neutral"}
      />
      {role === "reviewer" && (
        <TextButton
          centered
          label="No answer needed"
          disabled={dismiss.busy}
          onPress={() => dismiss.run({ dealId, messageCount: shownCount })}
        />
      )}
      {dismiss.error && (
        <AppText role="alert" color="danger" align="center">
          {dismiss.error.message}
        </AppText>
      )}
    </Column>
  );
}

function Conversation({ deal, messages, topic, navigation }) {
  const dealId = deal.id;
  const { role } = useSession().profile;
  const now = useNow();
  const conversation = useConversation(dealId);
  const { messageCount, unreadCount, waitingOn } = conversation;
  const shownCount = messages[0]?.number ?? 0;
  useMarkMessagesRead({ dealId, unreadCount, shownCount });

  // Held in state, because the unread count drops to 0 as soon as the messages are shown.
  const [firstUnreadNumber, setFirstUnreadNumber] = useState(null);
  if (firstUnreadNumber === null && unreadCount > 0)
    setFirstUnreadNumber(messageCount - unreadCount + 1);

  const [sentCount, setSentCount] = useState(0);
  const scrollRef = useRef(null);
  const scrollToLatest = () =>
    scrollRef.current.scrollToEnd({ animated: false });

  function handleSent() {
    navigation.setParams({ topic: undefined });
    setSentCount(sentCount + 1);
  }

  return (
    <ScreenFrame
      title={deal.address}
      subtitle="Messages"
      action={
        <IconButton
          icon="home-outline"
          label="Open the deal"
          color="card"
          onPress={() =>
            navigation.navigate(
              getDealScreen(role, deal),
              { dealId },
              { pop: true },
            )
          }
        />
      }
      footer={
        <MessageComposer
          key={sentCount}
          dealId={dealId}
          conversation={conversation}
          messages={messages}
          topic={sentCount === 0 ? topic : undefined}
          onSent={handleSent}
        />
      }
    >
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        {...KEYBOARD_SCROLL_PROPS}
        onLayout={scrollToLatest}
        onContentSizeChange={scrollToLatest}
      >
        <Page>
          {shownCount === 0 && (
            <EmptyState icon="chatbubbles-outline" {...EMPTY_STATES[role]} />
          )}
          <AppText variant="caption" align="center">
            {LIMITS}
          </AppText>
          {[...messages].reverse().map((message) => (
            <Fragment key={message.number}>
              {message.number === firstUnreadNumber && (
                <AppText variant="section" color="caution" align="center">
                  New
                </AppText>
              )}
              <MessageBubble message={message} now={now} />
            </Fragment>
          ))}
          {waitingOn && (
            <WaitingStatus
              dealId={dealId}
              waitingOn={waitingOn}
              shownCount={shownCount}
            />
          )}
        </Page>
      </ScrollView>
    </ScreenFrame>
  );
}

function ConversationScreen({ navigation, route }) {
  const { dealId, topic } = route.params;
  const queryResult = combineQueryResults({
    deal: useDeal(dealId),
    messages: useMessages(dealId),
    isDraftLoaded: useMessageDraftLoading(dealId),
  });
  return (
    <LoadedScreen queryResult={queryResult} title="Messages">
      {({ deal, messages }) => (
        <Conversation
          key={deal.id}
          deal={deal}
          messages={messages}
          topic={topic}
          navigation={navigation}
        />
      )}
    </LoadedScreen>
  );
}

export default ConversationScreen;
