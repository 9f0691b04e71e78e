import { announce } from "../utils/announce";
import useSubmitDraft from "./useSubmitDraft";

/** Submits a draft, or resubmits the working copy that answers `rejection`. */
export default function useSendDeal(dealId, rejection) {
  const task = useSubmitDraft(rejection ? "deals.resubmit" : "deals.submit", {
    draftId: dealId,
    part: "deal",
  });

  async function sendDeal({ content, replies }) {
    const result = await task.run({
      dealId,
      content,
      ...(rejection && { version: rejection.version, replies }),
    });
    if (result.status === "succeeded")
      announce("Sent. We’ll answer within 24 hours.");
    return result;
  }

  return { ...task, run: sendDeal };
}
