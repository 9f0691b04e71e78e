import { ActionError } from "@gablemark/domain";
import { useDraftStores } from "../context/DraftStoresContext";
import { announce } from "../utils/announce";
import { describeError } from "../utils/errors";
import { useDraftTask } from "./useDraftAction";
import { useActionSender } from "./useServerAction";
import useTask from "./useTask";

/** Resolves to the server's revision of the draft as the user sees it. Rejects if syncing brings in another device's edit. */
async function resolveDraftRevision(drafts, dealId) {
  const getDraft = () => drafts.store.getState().byId[dealId];
  const getFormJson = () => JSON.stringify(drafts.getPartsById(dealId).deal);
  if (!getDraft()?.revision) {
    const reviewedJson = getFormJson();
    await drafts.sync(dealId);
    if (getFormJson() !== reviewedJson) throw new ActionError("draft_changed");
  }
  return getDraft()?.revision;
}

/** Submits a draft, or resubmits the working copy that answers `rejection`. */
export default function useSendDeal(dealId, rejection) {
  const { drafts } = useDraftStores();
  const actionName = rejection ? "deals.resubmit" : "deals.submit";
  const sendAction = useActionSender(actionName);

  async function sendDeal({ content, replies }) {
    const draftRevision = await resolveDraftRevision(drafts, dealId);
    try {
      await sendAction({
        dealId,
        content,
        ...(draftRevision && { draftRevision }),
        ...(rejection && { version: rejection.version, replies }),
      });
    } catch (error) {
      if (describeError(error).reason === "draft_changed")
        await drafts.sync(dealId);
      throw error;
    }
    announce("Sent. We’ll answer within 24 hours.");
  }

  return useDraftTask(useTask(sendDeal, actionName), dealId);
}
