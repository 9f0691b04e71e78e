import { formatDollars } from "./money.js";
import { priceDeal } from "./pricing.js";
import { bigTicketCauses, summarizeReport } from "./report.js";
import { formatDay } from "./time.js";
import { RATINGS, SYSTEMS } from "./vocabulary.js";

/** Values this far apart suggest a missing or extra digit. */
const MAX_PLAUSIBLE_RATIO = 2.5;

const areFarApart = (first, second) =>
  Math.max(first, second) > Math.min(first, second) * MAX_PLAUSIBLE_RATIO;

function findPriceWarning({ target, gap }) {
  if (target === null) return "No asking price works on these figures.";
  if (gap <= 0) return null;
  return `The asking price is ${formatDollars(gap)} over the ${formatDollars(target)} that buyers can pay.`;
}

function findAsIsWarning({ asIsValue, assessedArv }, { askingPrice }) {
  if (asIsValue > assessedArv)
    return "The as-is value is higher than the after-repair value.";
  if (!areFarApart(asIsValue, askingPrice)) return null;
  return `The as-is value is far from the ${formatDollars(askingPrice)} asking price.`;
}

/** What to check before a finished `report` on `deal` reaches buyers, as sentences. */
export function listReportWarnings({ report, deal, reviewPolicy, today }) {
  const pricing = priceDeal({
    askingPrice: deal.askingPrice,
    arv: report.assessedArv,
    repairs: summarizeReport(report.items).totalRepairs,
    standard: reviewPolicy,
  });
  const unpricedDefects = report.items.filter(
    (item) => item.cost === 0 && bigTicketCauses(item).length > 0,
  );
  return [
    findAsIsWarning(report, deal),
    areFarApart(report.assessedArv, deal.arvEstimate) &&
      `The after-repair value is far from the wholesaler’s ${formatDollars(deal.arvEstimate)}.`,
    ...unpricedDefects.map(
      ({ system, rating }) =>
        `${SYSTEMS[system].label}: rated ${RATINGS[rating].label.toLowerCase()}, with no repair cost.`,
    ),
    pricing.spread < 0 &&
      `A buyer would lose ${formatDollars(-pricing.spread)}.`,
    findPriceWarning(pricing),
    deal.closingDate !== null &&
      deal.closingDate < today &&
      `The contract’s closing date, ${formatDay(deal.closingDate)}, has passed.`,
  ].filter(Boolean);
}
