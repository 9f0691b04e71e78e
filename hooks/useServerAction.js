import { useMemo } from "react";
import { useAdapters } from "../context/AdaptersContext";
import { usePush } from "../context/PushContext";
import { useSession } from "../context/SessionContext";
import { createRequestSender } from "../services/RequestService";
import useTask from "./useTask";

/** After one of these the user is waiting for news, so the reason for a push permission prompt is clear. */
export const ACTIONS_AWAITING_NOTIFICATION = [
  "accounts.apply",
  "deals.makeOffer",
  "deals.resubmit",
  "deals.sendMessage",
  "deals.submit",
  "searches.save",
  "showings.addTimes",
  "showings.book",
];

/** Returns a function that calls the action `name` and rejects on failure, for a task with several steps. */
export function useActionSender(name) {
  const { backend } = useAdapters();
  const { storage } = useSession();
  const { requestPermission } = usePush();
  const sendRequest = useMemo(
    () => createRequestSender({ backend, storage }, name),
    [backend, storage, name],
  );

  return async function sendAction(input) {
    const result = await sendRequest(input);
    if (ACTIONS_AWAITING_NOTIFICATION.includes(name)) requestPermission();
    return result;
  };
}

/** A task that calls the action `name`. Retrying it after a lost response is safe. */
export default function useServerAction(name) {
  return useTask(useActionSender(name), name);
}
