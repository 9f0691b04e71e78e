import { announce } from "../utils/announce";
import useDraftAction from "./useDraftAction";

/** Submits a draft, or resubmits the working copy that answers `rejection`. */
export default function useSendDeal(dealId, rejection) {
  const action = useDraftAction(
    rejection ? "deals.resubmit" : "deals.submit",
    dealId,
  );

  async function run({ content, replies }) {
    const result = await action.run({
      dealId,
      content,
      ...(rejection && { version: rejection.version, replies }),
    });
    if (result.status === "succeeded")
      announce("Sent. We’ll answer within 24 hours.");
    return result;
  }

  return { ...action, run };
}
