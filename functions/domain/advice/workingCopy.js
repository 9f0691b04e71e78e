import { diffContent } from "../changes.js";
import { readDealForm } from "../dealForm.js";
import { roundOf } from "../lifecycle.js";
import { isItemFixed } from "./checklist.js";
import { listOutstandingItems } from "./history.js";
import { GENERAL_REASON } from "./reasons.js";

/**
 * Checks a working copy, as the Deal Form holds it, against the advice so far.
 * `events` is the timeline up to the rejection of `submission`.
 */
export function checkWorkingCopy({ events, submission }, values, today) {
  const { replies } = values;
  const content = readDealForm(values);
  const changes = diffContent(submission.content, content);
  const items = listOutstandingItems({ events, content, replies, today });
  // Only a reviewer can tell whether free text was followed, so it is not counted.
  const checked = items.filter(({ reason }) => reason !== GENERAL_REASON);
  const replyCount = Object.keys(replies).length;
  return {
    content,
    changes,
    replyCount,
    isChanged: changes.any || replyCount > 0,
    items,
    checked,
    openMustFixes: checked.filter((item) => item.mustFix && !isItemFixed(item)),
  };
}

/** A rejected round as { submission, rejection, events }. `rejection` is undefined for any other round. */
export const getRejectedRound = (events, round) => ({
  ...roundOf(events, round),
  events: events.filter((event) => event.round <= round),
});
