import { hasNewDocument } from "../changes.js";
import { REASONS } from "./reasons.js";

export const ITEM_STATES = {
  met: { label: "Met" },
  added: { label: "Added" },
  answered: { label: "Answered" },
  open: { label: "Open" },
};

function getItemState(change) {
  const { item, after, reply } = change;
  const {
    field,
    meets,
    corrected,
    supplied,
    documentKinds = [],
  } = REASONS[item.reason];
  const reached =
    item.target !== null &&
    after[field] !== null &&
    meets(after[field], item.target);
  if (reached || corrected?.(change)) return "met";
  if (hasNewDocument(change, documentKinds) || supplied?.(change))
    return "added";
  return reply ? "answered" : "open";
}

/** Each item with its `state` and `reply`, given the content it was about and the content now. */
export const checkAdvice = ({ items, before, after, replies }) =>
  items.map((item) => {
    const reply = replies[item.reason] ?? null;
    return {
      ...item,
      reply,
      state: getItemState({ item, before, after, reply }),
    };
  });

export const openMustFixes = (checked) =>
  checked.filter(({ mustFix, state }) => mustFix && state === "open");

/** The earlier items that the reviewer reopened, or that are unfixed. A reply alone fixes nothing. */
export const findOpenItems = (earlier, verdicts) =>
  earlier.filter(({ reason, state }) =>
    verdicts[reason]
      ? verdicts[reason] === "reopened"
      : ["open", "answered"].includes(state),
  );
