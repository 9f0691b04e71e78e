import {
  dealSpread,
  flipAssumptionsSchema,
  formatDollars,
  parseFlipAssumptions,
  parseRentalAssumptions,
  rentalAssumptionsSchema,
  workFlip,
  workRental,
} from "@gablemark/domain";

const line = (label, amount, total) => ({
  label,
  value: formatDollars(amount),
  total,
  color: total && amount < 0 ? "danger" : "ink",
});

const percent = (value) => `${value.toFixed(1).replace("-", "−")}%`;

function explainFlip(deal, assumptions) {
  const flip = workFlip(deal, assumptions);
  return {
    result: flip.profit,
    title: `${formatDollars(Math.abs(flip.profit))} ${flip.profit < 0 ? "loss" : "profit"}`,
    text: `The ${formatDollars(dealSpread(deal))} spread less your costs, before tax.`,
    facts: [
      line("After-repair value", deal.assessedArv),
      line("Price", -deal.askingPrice),
      line("Repairs", -deal.totalRepairs),
      line("Buying costs", -flip.buyingCosts),
      line("Holding costs", -flip.holdingCosts),
      line("Interest", -flip.financingCosts),
      line("Selling costs", -flip.sellingCosts),
      line("Profit", flip.profit, true),
    ],
  };
}

function explainRental(deal, assumptions) {
  const rental = workRental(deal, assumptions);
  return {
    result: rental.cashFlow,
    title: `${formatDollars(Math.round(rental.cashFlow / 12))} a month`,
    text: "Cash flow after costs and the loan, before tax.",
    facts: [
      line("Rent", rental.annualRent),
      line("Vacancy", -rental.vacancy),
      line("Running costs", -rental.runningCosts),
      line("Net operating income", rental.netIncome, true),
      line("Loan payments", -rental.loanPayments),
      line("Cash flow", rental.cashFlow, true),
      {
        label: `Cap rate, on ${formatDollars(rental.cost)} of price and repairs`,
        value: percent(rental.capRatePercent),
      },
      {
        label: `Cash-on-cash, on ${formatDollars(rental.cashIn)} put in`,
        value:
          rental.cashOnCashPercent === null
            ? "No cash in"
            : percent(rental.cashOnCashPercent),
      },
    ],
  };
}

const BUYING = { name: "buyingPercent", label: "Buying, % of price" };
const RATE = { name: "ratePercent", label: "Interest, % a year" };

/** The ways to profit from a deal. `rows` lays out the assumptions each one takes. */
const STRATEGIES = {
  flip: {
    label: "Flip",
    workingTitle: "How it adds up",
    schema: flipAssumptionsSchema,
    parse: parseFlipAssumptions,
    explain: explainFlip,
    rows: [
      [BUYING, { name: "sellingPercent", label: "Selling, % of ARV" }],
      [
        { name: "months", label: "Months held" },
        { name: "monthlyHolding", label: "Holding, a month", dollars: true },
      ],
      [{ name: "borrowedPercent", label: "Borrowed, %" }, RATE],
    ],
  },
  rental: {
    label: "Rental",
    workingTitle: "How a year adds up",
    schema: rentalAssumptionsSchema,
    parse: parseRentalAssumptions,
    explain: explainRental,
    rows: [
      [{ name: "monthlyRent", label: "Monthly rent", dollars: true }],
      [
        { name: "vacancyPercent", label: "Vacancy, %" },
        { name: "managementPercent", label: "Management, %" },
      ],
      [
        {
          name: "yearlyCosts",
          label: "Tax, insurance and upkeep, a year",
          dollars: true,
        },
      ],
      [{ name: "downPercent", label: "Down payment, %" }, BUYING],
      [RATE, { name: "years", label: "Loan years" }],
    ],
  },
};

export default STRATEGIES;
