import { useEffect, useEffectEvent, useState } from "react";
import {
  BLANK_MESSAGE_FORM,
  formatMessageTopic,
  listMessageFileKeys,
  messageFormSchema,
} from "@gablemark/domain";
import { useSession } from "../context/SessionContext";
import { useDraftStores } from "../context/DraftStoresContext";
import { removeStoredRequest } from "../services/RequestService";
import { useDraftForm, useDraftLoading } from "./useDraft";
import useDraftAction from "./useDraftAction";
import useObservedTask from "./useObservedTask";

const SEND_ACTION = "deals.sendMessage";

const getDraftId = (dealId) => `message_${dealId}`;

export const useMessageDraftLoading = (dealId) =>
  useDraftLoading(getDraftId(dealId));

/**
 * The form and the send task of one message, which is saved as a draft until it is sent.
 * Mount it again after `onSent` for the next one. `messages` has the newest first.
 */
export function useMessageDraft({ dealId, topic, messages, onSent }) {
  const { uid, storage } = useSession();
  const { drafts } = useDraftStores();
  const draft = { id: getDraftId(dealId), round: 0 };
  const form = useDraftForm(draft, "message", {
    schema: messageFormSchema,
    initial: {
      ...BLANK_MESSAGE_FORM,
      topic: topic ? formatMessageTopic(topic) : null,
    },
  });
  // Saved with the draft on Send, so that the message is recognized after the screen has closed.
  const [initialCount] = useState(
    drafts.getParts(draft).initialCount ?? messages[0]?.number ?? 0,
  );

  /** A file is uploaded for one message, so it identifies that message even after a restart. */
  function isSent(message) {
    const sentKeys = messages.flatMap(listMessageFileKeys);
    const keys = listMessageFileKeys(message);
    if (keys.length > 0) return keys.some((key) => sentKeys.includes(key));
    return messages.some(
      ({ number, authorId, text }) =>
        number > initialCount && authorId === uid && text === message.text,
    );
  }

  function discardDraft() {
    drafts.discard(draft.id);
    // After a lost reply, the same text would otherwise count as a retry of this message.
    removeStoredRequest(storage, SEND_ACTION);
  }

  const task = useObservedTask(
    useDraftAction(SEND_ACTION, draft.id, { keepsDraft: true }),
    { isApplied: isSent, discardDraft, onApplied: onSent },
  );

  // The draft may have been sent by another device, or just before the app closed.
  const discardIfSent = useEffectEvent(() => {
    const { data: message } = messageFormSchema.safeParse(form.getValues());
    if (!message || !isSent(message)) return;
    discardDraft();
    onSent();
  });
  useEffect(() => discardIfSent(), [messages]);

  // A saved draft takes the topic that the screen was opened with.
  useEffect(() => {
    if (topic) form.setValue("topic", formatMessageTopic(topic));
  }, [form, topic]);

  function sendMessage(message) {
    drafts.save(draft, { initialCount });
    return task.run({ dealId, ...message });
  }

  return { draft, form, task, sendMessage: form.handleSubmit(sendMessage) };
}
