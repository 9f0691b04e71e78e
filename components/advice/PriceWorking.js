import {
  formatDollars,
  planForTarget,
  priceDeal,
  buildRepairLines,
} from "@gablemark/domain";
import AppText from "../common/AppText";
import FactList from "../common/FactList";
import Section from "../common/Section";

const line = (label, amount, more) => ({
  label,
  value: formatDollars(amount),
  ...more,
});

/** How the figures lead to a target price, and what that target leaves the wholesaler. */
function PriceWorking({
  figures: { arv, repairs },
  standard,
  repairList,
  deal,
  target,
}) {
  const pricing = priceDeal({
    askingPrice: deal.askingPrice,
    arv,
    repairs,
    standard,
  });
  const plan =
    target !== null &&
    planForTarget({ target, contractPrice: deal.contractPrice, standard });
  const costs = buildRepairLines({ repairList, figures: { repairs } });
  const over = deal.askingPrice - target;

  return (
    <>
      <AppText>{`Buyers pay at most ${standard.ceilingPercent}% of the after-repair value (ARV), less repairs, and need a spread of at least ${formatDollars(standard.leastSpread)}. The rest covers their closing, holding and selling costs, and their profit.`}</AppText>
      <FactList
        facts={[
          line("After-repair value", arv),
          line(
            `${standard.ceilingPercent}% of that`,
            pricing.ceiling + repairs,
          ),
          line("Repairs", -repairs),
          line("Price ceiling", pricing.ceiling, { total: true }),
          pricing.spreadLimit < pricing.ceiling &&
            line(
              `Most that leaves a ${formatDollars(standard.leastSpread)} spread`,
              pricing.spreadLimit,
              { total: true },
            ),
          plan &&
            target !== pricing.target &&
            line("Target set by the reviewer", target, { total: true }),
          line("Asking price", deal.askingPrice),
          plan &&
            line(over > 0 ? "Over by" : "Under by", Math.abs(over), {
              color: over > 0 ? "danger" : "action",
            }),
        ]}
      />
      {plan && over > 0 && (
        <Section title={`At ${formatDollars(target)}`}>
          <FactList
            facts={[
              line("Buyer’s spread", pricing.spread + over),
              plan.fee !== null && line("Contract price", deal.contractPrice),
              plan.fee !== null &&
                line("Fee left", plan.fee, {
                  color: plan.alone ? "action" : "danger",
                }),
              plan.sellerPrice !== null &&
                !(plan.fee >= standard.feeToKeep) &&
                line(
                  `Contract price that keeps a ${formatDollars(standard.feeToKeep)} fee`,
                  plan.sellerPrice,
                  { total: true },
                ),
            ]}
          />
        </Section>
      )}
      {costs.length > 0 && (
        <Section title="Repairs">
          <FactList facts={costs.map(({ label, cost }) => line(label, cost))} />
        </Section>
      )}
    </>
  );
}

export default PriceWorking;
