import { useEffect, useEffectEvent, useState } from "react";
import {
  BLANK_MESSAGE_FORM,
  formatMessageTopic,
  listMessageFileKeys,
  messageFormSchema,
} from "@gablemark/domain";
import { useSession } from "../context/SessionContext";
import { useWork } from "../context/WorkContext";
import { useDraftForm, useDraftLoading } from "./useDraft";
import useDraftAction from "./useDraftAction";
import useObservedTask from "./useObservedTask";

const getDraftId = (dealId) => `message_${dealId}`;

export const useMessageDraftLoading = (dealId) =>
  useDraftLoading(getDraftId(dealId));

/**
 * The form and the send task of one message, which is saved as a draft until it is sent.
 * Mount it again after `onSent` for the next one. `messages` has the newest first.
 */
export function useMessageDraft({ dealId, topic, messages, onSent }) {
  const { uid } = useSession();
  const { drafts } = useWork();
  const draft = { id: getDraftId(dealId), round: 0 };
  const form = useDraftForm(draft, "message", {
    schema: messageFormSchema,
    initial: {
      ...BLANK_MESSAGE_FORM,
      topic: topic ? formatMessageTopic(topic) : null,
    },
  });
  const [initialCount] = useState(messages[0]?.number ?? 0);

  function handleSent() {
    drafts.discard(draft.id);
    onSent();
  }

  const task = useObservedTask(
    useDraftAction("deals.sendMessage", draft.id, { keepsDraft: true }),
    {
      isApplied: (input) =>
        messages.some(
          ({ number, authorId, text }) =>
            number > initialCount && authorId === uid && text === input.text,
        ),
      onApplied: handleSent,
    },
  );

  // A saved draft takes the topic that the screen was opened with.
  useEffect(() => {
    if (topic) form.setValue("topic", formatMessageTopic(topic));
  }, [form, topic]);

  // The app can close between sending and clearing the draft. Removing one of its
  // files afterward would delete the file from the sent message.
  const discardIfSent = useEffectEvent(() => {
    const sentKeys = messages.flatMap(listMessageFileKeys);
    const draftKeys = listMessageFileKeys(form.getValues());
    if (draftKeys.some((key) => sentKeys.includes(key))) handleSent();
  });
  useEffect(() => discardIfSent(), [messages]);

  return {
    draft,
    form,
    task,
    sendMessage: form.handleSubmit((message) =>
      task.run({ dealId, ...message }),
    ),
  };
}
