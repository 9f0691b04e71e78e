import { sum } from "../money.js";
import { priceDeal } from "../pricing.js";
import { REASONS } from "./reasons.js";

export const LEAD_PAINT_BANNED = 1978;

const YEAR_PROMPTS = [
  { hazard: "lead paint", from: 0, to: LEAD_PAINT_BANNED - 1 },
  { hazard: "knob-and-tube wiring", from: 0, to: 1949 },
  { hazard: "aluminum wiring", from: 1964, to: 1976 },
  { hazard: "polybutylene pipe", from: 1978, to: 1997 },
];

/**
 * Everything that flags and advice are worked out from. Where the reviewer has
 * no figure of their own, the wholesaler's stands.
 */
export function judgingContext({
  deal,
  standard,
  today,
  figures = { arv: null, repairs: null },
  reportItems = [],
  appetite = null,
  isDuplicate = false,
}) {
  const pricing = priceDeal({
    askingPrice: deal.askingPrice,
    arv: figures.arv ?? deal.arvEstimate,
    repairs: figures.repairs ?? deal.repairEstimate,
    standard,
  });
  const costs = reportItems
    .filter(({ cost }) => cost > 0)
    .map(({ system, cost }) => ({ system, cost }))
    .sort((a, b) => b.cost - a.cost);
  return {
    deal,
    standard,
    today,
    figures,
    pricing,
    appetite,
    isDuplicate,
    // A list that adds up to more than the figure beside it would contradict the advice.
    repairList:
      sum(costs.map(({ cost }) => cost)) <= pricing.repairs ? costs : [],
    unseen: reportItems
      .filter((item) => item.unseen)
      .map(({ system }) => system),
  };
}

/** What deserves a look. A flag with a `reason` suggests that advice; the rest are prompts. None decides. */
export function flagsFor(context) {
  const { yearBuilt } = context.deal;
  const suggested = Object.entries(REASONS).map(([reason, { flag }]) => ({
    reason,
    text: flag(context),
  }));
  const prompts = YEAR_PROMPTS.map(({ hazard, from, to }) => ({
    reason: null,
    text:
      yearBuilt !== null &&
      yearBuilt >= from &&
      yearBuilt <= to &&
      `Built ${yearBuilt}: ask about ${hazard}`,
  }));
  return [...suggested, ...prompts].filter(({ text }) => text);
}
