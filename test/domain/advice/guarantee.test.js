import * as fc from "fast-check";
import {
  buildReviewContext,
  buildSellerPage,
  canShareWithSeller,
  formatAdvice,
  formatSellerPage,
  getOfferTerms,
  isItemFixed,
  listOutstandingItems,
  listSuggestedReasons,
  parseDollars,
  sum,
} from "@gablemark/domain";
import { renderAdvice } from "../../../functions/notifications/adviceHtml.js";
import { PROPERTY_OPTIONS } from "../fixtures.js";
import { anyScenario } from "./arbitraries.js";
import {
  followAdvice,
  playScenario,
  readAmounts,
  readPriceTable,
} from "./simulation.js";

const SCENARIO_COUNT = Number(process.env.ADVICE_SCENARIOS ?? 300);

/** The standard, written without the domain's code. */
const calculateMaxPrice = ({ figures: { arv, repairs }, standard }) =>
  Math.min(
    Math.floor((arv * standard.ceilingPercent) / 100) - repairs,
    arv - repairs - standard.leastSpread,
  );

const findItem = ({ items }, reason) =>
  items.find((item) => item.reason === reason);

const listUnchangedItems = ({ context: { deal, today }, events }) =>
  listOutstandingItems({ events, content: deal, today });

const isUnlikely = ({ reason, plan }) =>
  reason === "market" || plan?.outlook === "unlikely";

/** Following the advice passes the check behind every item, unless it is unlikely to fit. */
function expectFollowedAdviceToPass({
  advice,
  context,
  values,
  events,
  round,
}) {
  const items = advice.items.filter((item) => !isUnlikely(item));
  const nextContext = buildReviewContext({
    ...context,
    report: values.report,
    deal: followAdvice(items, context.deal, round),
    earlierEvents: events,
  });

  const fixedReasons = nextContext.earlierItems
    .filter(isItemFixed)
    .map(({ reason }) => reason);
  for (const { reason } of items) {
    expect(fixedReasons).toContain(reason);
    // A reviewer can ask for fewer shots than the flag names.
    if (reason === "photos") continue;
    expect(listSuggestedReasons(nextContext)).not.toContain(reason);
  }
}

/** Following a price item meets the standard and keeps the fee that it names. */
function expectPriceToMeetStandard({ advice, context, round }) {
  const item = findItem(advice, "price");
  if (!item || advice.outlook === "unlikely") return;
  const { askingPrice, contractPrice } = followAdvice(
    [item],
    context.deal,
    round,
  );

  expect(askingPrice).toBeLessThanOrEqual(calculateMaxPrice(advice));
  if (contractPrice === null) return;
  expect(askingPrice - contractPrice).toBe(readPriceTable(item)["Your fee"]);
  expect(askingPrice - contractPrice).toBeGreaterThanOrEqual(1_000);
}

/** The figures are the last ARV typed anywhere, and a finished report's total. */
function expectOneSetOfFigures({ advice, edits, values }) {
  const arvEdit = edits.findLast(({ type }) => type.startsWith("setArv"));
  const systems = Object.values(values.report.systems);

  if (arvEdit) expect(advice.reviewerFigures.arv).toBe(arvEdit.amount);
  if (systems.every(({ rating }) => rating !== null))
    expect(advice.figures.repairs).toBe(
      sum(systems.map(({ cost }) => parseDollars(cost))),
    );
}

/** Every amount in the advice, the mail and the seller's page agrees. */
function expectAmountsToAgree({ advice, context: { deal } }) {
  const { arv, repairs } = advice.figures;
  const priceItem = findItem(advice, "price");

  expect(findItem(advice, "arv")?.target ?? arv).toBe(arv);
  expect(findItem(advice, "repairs")?.target ?? repairs).toBe(repairs);
  if (priceItem) expect(readAmounts(priceItem.text)).toEqual([arv, repairs]);
  expect(readAmounts(renderAdvice(advice))).toEqual(
    readAmounts(formatAdvice(advice)),
  );

  if (!priceItem || !canShareWithSeller(advice)) return;
  const offer = getOfferTerms(advice, deal).advisedOffer;
  const page = buildSellerPage({ advice, deal, offer });
  const costs = page.lines.map(({ cost }) => cost);
  const sellerPrice = readPriceTable(priceItem)["Ask the seller for"];
  expect(readAmounts(formatSellerPage(page))).toEqual(
    [repairs, ...costs, sellerPrice].filter(Boolean),
  );
  if (costs.length > 0) expect(sum(costs)).toBe(repairs);
}

/** Our figures, or else the least favorable of the wholesaler's. */
function getConcededFigures({ figures, reviewerFigures }, content) {
  return {
    arv: reviewerFigures.arv ?? Math.min(figures.arv, content.arvEstimate),
    repairs:
      reviewerFigures.repairs ??
      Math.max(figures.repairs, content.repairEstimate),
  };
}

/** An item of an earlier round, unjudged or reopened by `content`, rests on the latest figures. */
function expectEarlierItemsToAgree({ advice, context, events }, content) {
  const { today } = context;
  const items = listOutstandingItems({ events, content, today });
  const { arv, repairs } = advice.figures;
  const priceItem = findItem({ items }, "price");

  expect(findItem({ items }, "arv")?.target ?? arv).toBe(arv);
  expect(findItem({ items }, "repairs")?.target ?? repairs).toBe(repairs);
  if (!priceItem) return;
  const concededFigures = getConcededFigures(advice, content);
  expect([
    [arv, repairs],
    [concededFigures.arv, concededFigures.repairs],
  ]).toContainEqual(readAmounts(priceItem.text));
  if (priceItem.target)
    expect(priceItem.target).toBeLessThanOrEqual(
      calculateMaxPrice({ ...advice, figures: concededFigures }),
    );
}

/** No item is ticked before the deal changes. */
function expectNothingTickedUnchanged({ context, events, round }) {
  const tickedItems = listUnchangedItems({ context, events }).filter(
    (item) => item.round === round && item.state !== "open",
  );

  expect(tickedItems).toEqual([]);
}

/** True if the reviewer's current figures leave nothing to ask under `reason`. */
function isSuperseded(reason, { advice, context: { deal } }) {
  const { arv, repairs } = advice.reviewerFigures;
  const isLand = deal.propertyType === "land";
  const conditions = {
    price: deal.askingPrice <= calculateMaxPrice(advice),
    arv: arv !== null && deal.arvEstimate * 10 <= arv * 11,
    repairs: repairs === null ? isLand : deal.repairEstimate * 5 >= repairs * 4,
    facts: isLand,
  };
  return conditions[reason] ?? false;
}

/** No item is dropped unless it was met, resolved or superseded. */
function expectNothingDropped(rejection, previous) {
  if (!previous) return;
  const { context, form } = rejection;
  const listReasons = (items) => items.map(({ reason }) => reason);
  const remainingReasons = listReasons(listUnchangedItems(rejection));
  const hasCause = (reason) =>
    context.earlierItems.find((item) => item.reason === reason).state ===
      "met" ||
    form.items[reason]?.isIncluded === false ||
    isSuperseded(reason, rejection);

  const droppedReasons = listReasons(listUnchangedItems(previous)).filter(
    (reason) => !remainingReasons.includes(reason) && !hasCause(reason),
  );

  expect(droppedReasons).toEqual([]);
}

/** No item or note comes from an earlier round's unsent draft. */
function expectNothingStale({ advice, context, edits, round }) {
  const expectedReasons = [...edits, ...context.earlierItems].map(
    ({ reason }) => reason,
  );

  for (const { reason, note } of advice.items) {
    expect(expectedReasons).toContain(reason);
    expect(["", `Note of round ${round}`]).toContain(note);
  }
}

test("the guarantee holds over edits, several rounds and two reviewers", () => {
  const property = fc.property(anyScenario, (scenario) => {
    playScenario(scenario).forEach((rejection, index, rejections) => {
      expectFollowedAdviceToPass(rejection);
      expectPriceToMeetStandard(rejection);
      expectOneSetOfFigures(rejection);
      expectAmountsToAgree(rejection);
      expectEarlierItemsToAgree(rejection, rejections[0].context.deal);
      expectNothingTickedUnchanged(rejection);
      expectNothingDropped(rejection, rejections[index - 1]);
      expectNothingStale(rejection);
    });
  });

  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: SCENARIO_COUNT });
});
