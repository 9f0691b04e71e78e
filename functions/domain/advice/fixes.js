import { changesBetween } from "../changes.js";
import { readDealForm } from "../dealForm.js";
import { checkAdvice } from "./checklist.js";

/** A working copy, as the Deal Form holds it, against the round that was rejected. */
export function reviewFixes({ submission, rejection }, values) {
  const before = submission.content;
  const content = readDealForm(values);
  const changes = changesBetween(before, content);
  const replyCount = Object.keys(values.replies).length;
  return {
    before,
    content,
    changes,
    replyCount,
    isChanged: changes.any || replyCount > 0,
    checked: checkAdvice({
      items: rejection.advice.items,
      before,
      after: content,
      replies: values.replies,
    }),
  };
}
