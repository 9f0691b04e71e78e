import { dequal } from "dequal";
import { listRaisedItems } from "./history.js";
import { GENERAL_REASON, REASONS, resolveOutlook } from "./reasons.js";
import { RESOLVED, STILL_OPEN, UNCHECKED } from "./schema.js";

// The app's preview and the server's rejection both come from composeAdvice. A reviewer
// sends only their choices, so text and targets can't disagree with the figures.

/**
 * @typedef {import("./schema.js").ItemRequest & {
 *   text: string,
 *   isNew: boolean,
 *   plan?: import("../pricing.js").PricePlan,
 *   suppliedShots?: string[],
 * }} AdviceItem A format 1 item has no `note`, `plan` or `suppliedShots`.
 *
 * @typedef {object} Advice A rejection's advice, frozen with its round.
 * @property {AdviceItem[]} items Must-fix items first.
 * @property {string} text
 * @property {string} praise
 * @property {?string} outlook
 * @property {{ arv: number, repairs: number }} figures What the targets rest on.
 * @property {{ arv: ?number, repairs: ?number }} [reviewerFigures] Those of `figures` that are ours.
 * @property {object} standard The review policy in force.
 * @property {{ system: string, cost: number, photoKeys?: string[] }[]} repairList
 * @property {?{ atAsking: number, atTarget: number }} demand
 * @property {?object} [valuation] The reviewer's chosen comps.
 */

const findEarlierItem = (reason, context) =>
  context.earlierItems.find((item) => item.reason === reason);

/** @returns {import("./schema.js").ItemRequest} */
export function buildDefaultRequest(reason, context) {
  const earlierItem = findEarlierItem(reason, context);
  return {
    reason,
    mustFix: earlierItem?.mustFix ?? true,
    note: "",
    target: null,
    field: REASONS[reason].field,
    shots: [],
    photoKeys: [],
    ...REASONS[reason].getDefaults?.(context, earlierItem),
  };
}

/** The item that `request` gives, and the `error` that stops it being sent, or null. */
export function draftItem(request, context) {
  const reason = REASONS[request.reason];
  const item = { ...request, ...reason.deriveFields?.(request, context) };
  return {
    item: { ...item, text: reason.draftText(item, context) },
    error: reason.findError?.(item, context) ?? null,
  };
}

/** True if the figures have changed since `item` was met, and the deal fails its check on the new ones. */
function hasTargetMoved({ reason, target, advice }, context) {
  const { arv, repairs } = context.pricing;
  return (
    typeof target === "number" &&
    !dequal(advice.figures, { arv, repairs }) &&
    REASONS[reason].getFlag(context) !== null
  );
}

/** An earlier item resolves by itself only if it is met, or the reviewer's figures no longer support it. */
export function getDefaultVerdict(item, context) {
  const { reason, state } = item;
  if (reason === GENERAL_REASON) return STILL_OPEN;
  if (state === "met")
    return hasTargetMoved(item, context) ? STILL_OPEN : RESOLVED;

  const { error } = draftItem(buildDefaultRequest(reason, context), context);
  const isSuperseded = error !== null;
  if (reason === "price") {
    // Neither evidence nor the wholesaler's own figures settle a price.
    if (!isSuperseded) return STILL_OPEN;
    return Object.values(context.figures).includes(null) ? UNCHECKED : RESOLVED;
  }
  if (isSuperseded) return RESOLVED;
  return state === "added" ? UNCHECKED : STILL_OPEN;
}

/** `text` after the earlier free text, if that is still open. */
export function carryGeneralText({ text, verdicts }, context) {
  if (verdicts[GENERAL_REASON] !== STILL_OPEN) return text;
  const earlierText = findEarlierItem(GENERAL_REASON, context).text;
  return text.includes(earlierText)
    ? text
    : `${earlierText}\n\n${text}`.trimEnd();
}

/** A verdict for every earlier item. One that is raised again is still open. */
const completeVerdicts = ({ advice, verdicts }, context) =>
  Object.fromEntries(
    context.earlierItems.map((item) => [
      item.reason,
      advice.items.some(({ reason }) => reason === item.reason)
        ? STILL_OPEN
        : (verdicts[item.reason] ?? getDefaultVerdict(item, context)),
    ]),
  );

/** The reviewer's requests, and a default one for each other item that is still open. */
const listRequests = ({ advice, verdicts }, context) =>
  Object.keys(REASONS).flatMap((reason) => {
    const request = advice.items.find((item) => item.reason === reason);
    if (request) return request;
    return verdicts[reason] === STILL_OPEN
      ? buildDefaultRequest(reason, context)
      : [];
  });

/** The target that a price item has in `requests`, or would have by default. */
export function getPriceTarget(requests, context) {
  const request =
    requests.find(({ reason }) => reason === "price") ??
    buildDefaultRequest("price", context);
  return request.target ?? context.pricing.target;
}

function freezeDemand(items, { demand }) {
  const target = items.find(({ reason }) => reason === "price")?.target;
  return target && demand?.target === target
    ? { atAsking: demand.atAsking, atTarget: demand.atTarget }
    : null;
}

/**
 * Drafts and freezes a rejection from what the reviewer chose.
 * @returns {{ advice: Advice, verdicts: Record<string, string>, invalidReason: ?string }}
 */
export function composeAdvice(rejection, context) {
  const { earlierEvents, pricing } = context;
  const { advice } = rejection;
  const verdicts = completeVerdicts(rejection, context);
  const drafts = listRequests({ advice, verdicts }, context).map((request) =>
    draftItem(request, context),
  );
  const raisedItems = listRaisedItems(earlierEvents);
  const items = drafts
    .map(({ item }) => ({
      ...item,
      isNew:
        earlierEvents.length > 0 &&
        !raisedItems.some(({ reason }) => reason === item.reason),
    }))
    .sort((first, second) => second.mustFix - first.mustFix);
  return {
    advice: {
      items,
      text: carryGeneralText({ text: advice.text, verdicts }, context),
      praise: advice.praise,
      outlook: resolveOutlook(advice.outlook, items),
      figures: { arv: pricing.arv, repairs: pricing.repairs },
      reviewerFigures: context.figures,
      standard: context.reviewPolicy,
      repairList: context.repairList,
      demand: freezeDemand(items, context),
      valuation: context.valuation,
    },
    verdicts,
    invalidReason: drafts.find(({ error }) => error)?.item.reason ?? null,
  };
}
