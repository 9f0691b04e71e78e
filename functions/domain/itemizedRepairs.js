import { typedDollars } from "./fields.js";
import { sum } from "./money.js";
import { reportItemSchema } from "./report.js";

const costField = typedDollars(reportItemSchema.shape.cost);

/** A report form's costs, largest first. One counts before its system is rated, so that the largest systems can be named quickly. */
export const listItemizedRepairs = (report) =>
  Object.entries(report.systems)
    .filter(([, { notApplicable }]) => !notApplicable)
    .map(([system, { cost, photoKeys }]) => ({
      system,
      cost: costField.safeParse(cost).data ?? 0,
      photoKeys,
    }))
    .filter(({ cost }) => cost > 0)
    .sort((first, second) => second.cost - first.cost);

const sumItemizedRepairs = (report) =>
  sum(listItemizedRepairs(report).map(({ cost }) => cost));

/** True if the latest decision's repair figure was its report's total, and so is not a typed figure. */
export const wereRepairsItemized = ({ carriedFigures, carriedReport }) =>
  Boolean(carriedReport) &&
  carriedFigures?.repairs === sumItemizedRepairs(carriedReport);
