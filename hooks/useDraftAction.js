import { mediaKeysIn } from "@gablemark/domain";
import { useDraftStores } from "../context/DraftStoresContext";
import useServerAction from "./useServerAction";
import { usePendingUploads } from "./useUploads";

/**
 * Wraps a task that sends a draft: it runs only once the draft's files are uploaded, and
 * discards the draft if it succeeds. With `keepsDraft`, the caller removes it.
 */
export function useDraftTask(task, draftId, { keepsDraft } = {}) {
  const { drafts, uploads } = useDraftStores();
  const pendingUploads = usePendingUploads(draftId);

  async function run(input) {
    if (pendingUploads.check(mediaKeysIn(input))) return { status: "failed" };
    const result = await task.run(input);
    if (result.status === "succeeded") {
      uploads.clearRejections(draftId);
      if (!keepsDraft) drafts.discard(draftId);
    }
    return result;
  }

  return { run, busy: task.busy, error: pendingUploads.error ?? task.error };
}

export default function useDraftAction(name, draftId, options) {
  return useDraftTask(useServerAction(name), draftId, options);
}
