import { mediaKeysIn } from "@gablemark/domain";
import { useWork } from "../context/WorkContext";
import useServerAction from "./useServerAction";
import { usePendingUploads } from "./useUploads";

/** A server action that sends a draft: only once its files have arrived, and the draft goes only if it succeeds. With `keepsDraft`, the caller removes it. */
export default function useDraftAction(name, draftId, { keepsDraft } = {}) {
  const { drafts } = useWork();
  const action = useServerAction(name);
  const pendingUploads = usePendingUploads(draftId);

  async function run(input) {
    if (pendingUploads.check(mediaKeysIn(input))) return { status: "failed" };
    const result = await action.run(input);
    if (result.status === "succeeded" && !keepsDraft) drafts.discard(draftId);
    return result;
  }

  return {
    run,
    busy: action.busy,
    error: pendingUploads.error ?? action.error,
  };
}
