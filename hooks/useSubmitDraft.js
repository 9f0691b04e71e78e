import { ActionError } from "@gablemark/domain";
import { useDraftStores } from "../context/DraftStoresContext";
import { describeError } from "../utils/errors";
import { useDraftTask } from "./useDraftAction";
import { useActionSender } from "./useServerAction";
import useTask from "./useTask";

/** Resolves to the server's revision of the draft as the user sees it. Rejects if syncing brings in another device's edit of `part`. */
async function resolveDraftRevision(drafts, { draftId, part }) {
  const getDraft = () => drafts.store.getState().byId[draftId];
  const getFormJson = () => JSON.stringify(drafts.getPartsById(draftId)[part]);
  if (!getDraft()?.revision) {
    const reviewedJson = getFormJson();
    await drafts.sync(draftId);
    if (getFormJson() !== reviewedJson) throw new ActionError("draft_changed");
  }
  return getDraft()?.revision;
}

/** A task that calls `actionName` with the draft's revision, so that the server refuses an outdated copy of the form in `part`. */
export default function useSubmitDraft(actionName, { draftId, part }) {
  const { drafts } = useDraftStores();
  const sendAction = useActionSender(actionName);

  async function submitDraft(input) {
    const draftRevision = await resolveDraftRevision(drafts, { draftId, part });
    try {
      await sendAction({ ...input, ...(draftRevision && { draftRevision }) });
    } catch (error) {
      if (describeError(error).reason === "draft_changed")
        await drafts.sync(draftId);
      throw error;
    }
  }

  return useDraftTask(useTask(submitDraft, actionName), draftId);
}
