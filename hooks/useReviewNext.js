import { announce } from "../utils/announce";
import useServerAction from "./useServerAction";

/** Claims the oldest deal that nobody else has open, and hands its id to `onOpen`. */
export default function useReviewNext(onOpen) {
  const next = useServerAction("reviews.claimNext");
  async function run() {
    const { status, data } = await next.run();
    if (status !== "succeeded") return;
    if (data.dealId) onOpen(data.dealId);
    else announce("No deal is free to review right now.");
  }
  return { ...next, run };
}
