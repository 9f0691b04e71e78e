import { announce } from "../utils/announce";
import useServerAction from "./useServerAction";

/** Claims the oldest deal that nobody else has open, and hands its id to `onOpen`. */
export default function useReviewNext(onOpen) {
  const next = useServerAction("reviews.claimNext");
  async function run() {
    const found = await next.run();
    if (found?.dealId) onOpen(found.dealId);
    else if (found) announce("No deal is free to review right now.");
  }
  return { ...next, run };
}
