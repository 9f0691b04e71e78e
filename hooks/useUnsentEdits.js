import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { buildUnsentEditMessages, mediaKeysIn } from "@gablemark/domain";
import { useDraftStores } from "../context/DraftStoresContext";
import { announce } from "../utils/announce";
import { useActionSender } from "./useServerAction";
import useTask from "./useTask";

/** @returns {import("../services/UnsentEditsService").UnsentEdits[]} */
export const useUnsentEdits = () =>
  useStore(
    useDraftStores().unsentEdits.store,
    useShallow(({ byId }) => Object.values(byId)),
  );

/** Sends the edits to the deal's conversation. A retry continues after the last message that was sent. */
export function useSendUnsentEdits(edits) {
  const { unsentEdits } = useDraftStores();
  const sendMessage = useActionSender("deals.sendMessage");
  return useTask(async () => {
    const messages = buildUnsentEditMessages(edits);
    const firstIndex = edits.sentMessageCount ?? 0;
    for (let index = firstIndex; index < messages.length; index++) {
      await unsentEdits.save({ ...edits, sentMessageCount: index });
      await sendMessage({ dealId: edits.draftId, ...messages[index] });
    }
    await unsentEdits.remove(edits.id);
    announce("Sent to the reviewers. You’ll find it in Messages.");
  }, "sendUnsentEdits");
}

export function useDiscardUnsentEdits({
  id,
  photos,
  documents,
  ownFileKeys,
  sentMessageCount,
}) {
  const { unsentEdits, uploads } = useDraftStores();
  return useTask(async () => {
    await unsentEdits.remove(id);
    // After an attempt to send them, a message may list the files.
    if (sentMessageCount !== undefined) return;
    const keys = mediaKeysIn([photos, documents]);
    uploads.removeUnused(keys.filter((key) => ownFileKeys.includes(key)));
  }, "discardUnsentEdits");
}
