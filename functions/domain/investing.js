import { z } from "zod/v3";
import { dollarsField, createInputSchema } from "./fields.js";
import { percentOf } from "./money.js";
import { readMonthlyRent, readQuantity } from "./typing.js";

const share = (amount, percent) => Math.round(percentOf(amount, percent));

export function monthlyPayment({ principal, annualRatePercent, years }) {
  const months = years * 12;
  const rate = annualRatePercent / 1200;
  if (rate === 0) return Math.round(principal / months);
  return Math.round(
    (principal * rate) / -Math.expm1(-months * Math.log1p(rate)),
  );
}

export const flipProfit = ({
  arv,
  price,
  repairs,
  buyingCosts = 0,
  holdingCosts = 0,
  financingCosts = 0,
  sellingPercent = 0,
}) =>
  arv -
  price -
  repairs -
  buyingCosts -
  holdingCosts -
  financingCosts -
  share(arv, sellingPercent);

/** Yearly figures. `cashOnCashPercent` is null when no cash goes in. */
export function rentalReturn({
  annualRent,
  vacancyPercent = 0,
  runningCosts,
  cost,
  loanPayments = 0,
  cashIn = cost,
}) {
  const vacancy = share(annualRent, vacancyPercent);
  const netIncome = annualRent - vacancy - runningCosts;
  const cashFlow = netIncome - loanPayments;
  return {
    vacancy,
    netIncome,
    cashFlow,
    capRatePercent: (netIncome * 100) / cost,
    cashOnCashPercent: cashIn > 0 ? (cashFlow * 100) / cashIn : null,
  };
}

function buildAssumptionField(unit, min, max) {
  const message = `Enter ${min} to ${max}.`;
  return createInputSchema(
    readQuantity("7.5", unit),
    z.number({ message }).min(min, message).max(max, message),
  );
}

const buildDollarAssumptionField = (name) =>
  createInputSchema(readMonthlyRent, dollarsField(name, 0, 1_000_000));

export const flipAssumptionsSchema = z.object({
  buyingPercent: buildAssumptionField("percent", 0, 100),
  sellingPercent: buildAssumptionField("percent", 0, 100),
  months: buildAssumptionField("months", 0, 120),
  monthlyHolding: buildDollarAssumptionField("the monthly cost, or 0"),
  borrowedPercent: buildAssumptionField("percent", 0, 100),
  ratePercent: buildAssumptionField("percent", 0, 100),
});

export const rentalAssumptionsSchema = z.object({
  monthlyRent: buildDollarAssumptionField("the rent you expect"),
  vacancyPercent: buildAssumptionField("percent", 0, 100),
  managementPercent: buildAssumptionField("percent", 0, 100),
  yearlyCosts: buildDollarAssumptionField("the yearly cost, or 0"),
  downPercent: buildAssumptionField("percent", 0, 100),
  ratePercent: buildAssumptionField("percent", 0, 100),
  years: buildAssumptionField("years", 1, 50),
  buyingPercent: buildAssumptionField("percent", 0, 100),
});

export const USUAL_ASSUMPTIONS = {
  flip: {
    buyingPercent: "2",
    sellingPercent: "8",
    months: "5",
    monthlyHolding: "600",
    borrowedPercent: "0",
    ratePercent: "12",
  },
  rental: {
    vacancyPercent: "8",
    managementPercent: "10",
    yearlyCosts: "4,500",
    downPercent: "25",
    ratePercent: "7",
    years: "30",
    buyingPercent: "2",
  },
};

/** Like `safeParse`. With nothing borrowed, the interest rate is ignored and may be blank. */
export function parseFlipAssumptions(values) {
  const { borrowedPercent } = flipAssumptionsSchema.shape;
  const isCash = borrowedPercent.safeParse(values.borrowedPercent).data === 0;
  return flipAssumptionsSchema.safeParse(
    isCash ? { ...values, ratePercent: "0" } : values,
  );
}

/** Like `safeParse`. With 100% down, the loan's rate and years are ignored and may be blank. */
export function parseRentalAssumptions(values) {
  const { downPercent } = rentalAssumptionsSchema.shape;
  const isCash = downPercent.safeParse(values.downPercent).data === 100;
  return rentalAssumptionsSchema.safeParse(
    isCash ? { ...values, ratePercent: "0", years: "1" } : values,
  );
}

/** A flip on a deal's assessed figures, with an interest-only loan. */
export function workFlip(deal, assumptions) {
  const { assessedArv: arv, askingPrice: price, totalRepairs: repairs } = deal;
  const { sellingPercent, months } = assumptions;
  const loan = share(price + repairs, assumptions.borrowedPercent);
  const costs = {
    buyingCosts: share(price, assumptions.buyingPercent),
    holdingCosts: Math.round(assumptions.monthlyHolding * months),
    financingCosts: Math.round(
      (percentOf(loan, assumptions.ratePercent) * months) / 12,
    ),
  };
  return {
    ...costs,
    sellingCosts: share(arv, sellingPercent),
    profit: flipProfit({ arv, price, repairs, sellingPercent, ...costs }),
  };
}

/** A rental on a deal's assessed figures, with repairs paid in cash. */
export function workRental(
  { askingPrice: price, totalRepairs: repairs },
  assumptions,
) {
  const annualRent = assumptions.monthlyRent * 12;
  const down = share(price, assumptions.downPercent);
  const inputs = {
    annualRent,
    vacancyPercent: assumptions.vacancyPercent,
    runningCosts:
      share(annualRent, assumptions.managementPercent) +
      assumptions.yearlyCosts,
    cost: price + repairs,
    loanPayments:
      12 *
      monthlyPayment({
        principal: price - down,
        annualRatePercent: assumptions.ratePercent,
        years: assumptions.years,
      }),
    cashIn: down + repairs + share(price, assumptions.buyingPercent),
  };
  return { ...inputs, ...rentalReturn(inputs) };
}
