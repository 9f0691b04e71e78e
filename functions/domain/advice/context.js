import { isSameAddress } from "../addressKey.js";
import { listItemizedRepairs } from "../itemizedRepairs.js";
import { roundOf } from "../lifecycle.js";
import { sum } from "../money.js";
import { priceDeal } from "../pricing.js";
import { BLANK_REPORT_FORM, readSystemForm } from "../reportForm.js";
import { listOutstandingItems } from "./history.js";

/**
 * @typedef {object} ReviewContext Everything that flags and advice are derived from.
 * @property {import("../typedefs.js").DealContent} deal
 * @property {object} reviewPolicy
 * @property {string} today
 * @property {{ arv: ?number, repairs: ?number }} figures The reviewer's own; null where they have none.
 * @property {object} pricing The result of priceDeal on `figures`, with the wholesaler's in the gaps.
 * @property {boolean} isReportComplete True when every system is done, so that repairs is their sum.
 * @property {{ system: string, cost: number, photoKeys: string[] }[]} repairList Largest first. It never exceeds `pricing.repairs`.
 * @property {string[]} unseenSystems
 * @property {import("../typedefs.js").DealEvent[]} earlierEvents The timeline of earlier rounds.
 * @property {import("./history.js").OutstandingItem[]} earlierItems
 * @property {?import("./demand.js").Demand} demand
 * @property {?{ value: number, low: number, high: number }} estimate
 * @property {?{ value: number, comps: object[] }} valuation The reviewer's chosen comps.
 * @property {boolean} isDuplicate
 */

/** The wholesaler's least favorable estimates of this house since a price item, so that improving them never clears it. */
function getClaimedFigures(deal, earlierEvents) {
  const overpricedContents = earlierEvents
    .filter(({ advice }) =>
      advice?.items.some(({ reason }) => reason === "price"),
    )
    .map(({ round }) => roundOf(earlierEvents, round).submission.content)
    .filter((content) => isSameAddress(content, deal));
  const contents = [deal, ...overpricedContents];
  return {
    arv: Math.min(...contents.map(({ arvEstimate }) => arvEstimate)),
    repairs: Math.max(...contents.map(({ repairEstimate }) => repairEstimate)),
  };
}

/**
 * `figures` holds what the reviewer typed, and `report` is their report form.
 * @returns {ReviewContext}
 */
export function buildReviewContext({
  deal,
  reviewPolicy,
  today,
  figures: typedFigures = { arv: null, repairs: null },
  report = BLANK_REPORT_FORM,
  earlierEvents = [],
  replies,
  demand = null,
  estimate = null,
  valuation = null,
  isDuplicate = false,
}) {
  const claimed = getClaimedFigures(deal, earlierEvents);
  const systems = Object.entries(report.systems).filter(
    ([, { notApplicable }]) => !notApplicable,
  );
  const repairList = listItemizedRepairs(report);
  const itemizedTotal = sum(repairList.map(({ cost }) => cost));
  const isReportComplete = systems.every(
    ([system, values]) =>
      values.rating !== null && readSystemForm(system, values).item !== null,
  );
  // An unfinished report's total is a lower bound.
  const usesItemizedTotal =
    isReportComplete ||
    (itemizedTotal > 0 &&
      itemizedTotal >= (typedFigures.repairs ?? claimed.repairs));
  const figures = {
    arv: typedFigures.arv,
    repairs: usesItemizedTotal ? itemizedTotal : typedFigures.repairs,
  };
  return {
    deal,
    reviewPolicy,
    today,
    figures,
    pricing: priceDeal({
      askingPrice: deal.askingPrice,
      arv: figures.arv ?? claimed.arv,
      repairs: figures.repairs ?? claimed.repairs,
      standard: reviewPolicy,
    }),
    isReportComplete,
    repairList,
    unseenSystems: systems
      .filter(([, { unseen }]) => unseen)
      .map(([system]) => system),
    earlierEvents,
    earlierItems: listOutstandingItems({
      events: earlierEvents,
      content: deal,
      replies,
      today,
    }),
    demand,
    estimate,
    valuation,
    isDuplicate,
  };
}
