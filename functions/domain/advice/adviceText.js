import { formatDollars, sum } from "../money.js";
import { formatDay } from "../time.js";
import { OUTLOOKS, SYSTEMS } from "../vocabulary.js";
import { formatCount } from "../words.js";
import { getItemTitle } from "./reasons.js";

// The wording that the screens, the mail and the deal's `advice` field share.

export const getItemWeight = (item) =>
  item.mustFix ? "Must fix" : "Suggestion";

export const formatTarget = (target) =>
  typeof target === "number" ? formatDollars(target) : formatDay(target);

/** The price item's table as { label, value } rows. Empty for other items. */
export function listPriceRows({ target, plan }) {
  if (!plan || target === null) return [];
  const rows = [
    ["Buyers can pay", target],
    ["Your contract", plan.contractPrice],
    ["Ask the seller for", plan.sellerPrice],
    ["Your fee", plan.fee],
  ];
  return rows
    .filter(([, amount]) => amount !== null)
    .map(([label, amount]) => ({ label, value: formatDollars(amount) }));
}

/** The reviewer's comps as { label, detail, value } rows under the value that they give, for the ARV item in text and mail. */
function listCompRows(item, { valuation }) {
  if (item.reason !== "arv" || !valuation) return [];
  const differsFromComps =
    item.target !== null && item.target !== valuation.value;
  return [
    {
      label: "Our comps, adjusted to match",
      value: formatDollars(valuation.value),
    },
    ...valuation.comps.map(({ address, price, soldOn, adjustedPrice }) => ({
      label: address ?? "A nearby home",
      detail: `${formatDollars(price)} on ${formatDay(soldOn)}`,
      value: formatDollars(adjustedPrice),
    })),
    ...(differsFromComps
      ? [
          {
            label: "Our value, allowing for condition",
            value: formatDollars(item.target),
          },
        ]
      : []),
  ];
}

export const listItemRows = (item, advice) => [
  ...listPriceRows(item),
  ...listCompRows(item, advice),
];

/** The line under the price item, or null unless the target reaches more buyers. */
export function describeDemandGain(item, { demand }) {
  if (item.reason !== "price" || !demand) return null;
  const { atAsking, atTarget } = demand;
  if (atTarget <= atAsking) return null;
  return `${formatCount(atTarget, "buyer is", "buyers are")} looking at that price; ${atAsking} ${atAsking === 1 ? "is" : "are"} at yours.`;
}

/** Corrects a price item's table for `plan`, the plan on today's contract price. Null while the table's fee holds. */
export function describeChangedFee(item, plan) {
  if (plan.outlook !== "quick_fix" || plan.fee === null) return null;
  if (!item.plan || plan.fee === item.plan.fee) return null;
  return `With your contract now at ${formatDollars(plan.contractPrice)}, asking ${formatDollars(item.target)} leaves you a ${formatDollars(plan.fee)} fee.`;
}

/** `repairList` as labeled lines that add up to `total`. Empty when it exceeds the total, as format 1 allowed. */
export function listRepairLines(repairList, total) {
  const lines = repairList.map((repair) => ({
    ...repair,
    label: SYSTEMS[repair.system].label,
  }));
  const remainder = total - sum(lines.map(({ cost }) => cost));
  if (remainder < 0) return [];
  return lines.length > 0 && remainder > 0
    ? [...lines, { label: "Not itemized", cost: remainder }]
    : lines;
}

const formatRow = ({ label, detail, value }) =>
  detail ? `${label} (${detail}): ${value}` : `${label}: ${value}`;

const formatItem = (item, advice) =>
  [
    `${getItemWeight(item)}: ${getItemTitle(item)}`,
    item.text,
    ...listItemRows(item, advice).map(formatRow),
    describeDemandGain(item, advice),
    item.note && `Reviewer’s note: ${item.note}`,
  ]
    .filter(Boolean)
    .join("\n");

/** @param {import("./compose.js").Advice} advice */
export function formatAdvice(advice) {
  const { outlook, praise, items, text } = advice;
  return [
    outlook && `${OUTLOOKS[outlook].label}. ${OUTLOOKS[outlook].meaning}`,
    praise,
    ...items.map((item) => formatItem(item, advice)),
    text,
  ]
    .filter(Boolean)
    .join("\n\n");
}
