import {
  buildPricePlan,
  formatDollars,
  listRepairLines,
  priceDeal,
} from "@gablemark/domain";
import { buildMoneyFact } from "../../utils/facts";
import AppText from "../common/AppText";
import FactList from "../common/FactList";
import Section from "../common/Section";
import FrozenComps from "../valuation/FrozenComps";

function TargetSection({ target, deal, reviewPolicy, buyerSpread }) {
  const plan = buildPricePlan({ target, deal, reviewPolicy });
  const feeFacts = [
    buildMoneyFact("New asking price", target, { total: true }),
    plan.sellerPrice === null
      ? buildMoneyFact("Contract price", -plan.contractPrice)
      : buildMoneyFact("Price to ask the seller for", -plan.sellerPrice),
    buildMoneyFact("Fee", plan.fee, { total: true }),
  ];
  return (
    <Section title={`At ${formatDollars(target)}`}>
      <FactList
        facts={[
          buildMoneyFact("Buyer’s spread", buyerSpread),
          ...(plan.fee === null ? [] : feeFacts),
        ]}
      />
    </Section>
  );
}

/** How the figures lead to a target price, and what that target leaves the wholesaler. `reviewerArv` is null while the ARV is theirs. */
function PriceWorking({
  figures: { arv, repairs },
  reviewerArv,
  reviewPolicy,
  repairList,
  valuation,
  deal,
  target,
}) {
  const { askingPrice } = deal;
  const { ceilingPercent, leastSpread } = reviewPolicy;
  const pricing = priceDeal({
    askingPrice,
    arv,
    repairs,
    standard: reviewPolicy,
  });
  const repairLines = listRepairLines(repairList, repairs);
  const hasTarget = target !== null;
  const gap = askingPrice - target;

  return (
    <>
      <AppText>{`Buyers pay at most ${ceilingPercent}% of the after-repair value (ARV), less repairs, and need a spread of at least ${formatDollars(leastSpread)}. The rest covers their closing, holding and selling costs, and their profit.`}</AppText>
      <FactList
        facts={[
          buildMoneyFact("After-repair value", arv),
          buildMoneyFact(
            `${ceilingPercent}% of that`,
            pricing.ceiling + repairs,
          ),
          buildMoneyFact("Repairs", -repairs),
          buildMoneyFact("Price ceiling", pricing.ceiling, { total: true }),
          pricing.spreadLimit < pricing.ceiling &&
            buildMoneyFact(
              `Most that leaves a ${formatDollars(leastSpread)} spread`,
              pricing.spreadLimit,
              { total: true },
            ),
          target !== pricing.target &&
            buildMoneyFact("Target set by the reviewer", target, {
              total: true,
            }),
          buildMoneyFact("Asking price", askingPrice),
          hasTarget &&
            buildMoneyFact(gap > 0 ? "Over by" : "Under by", Math.abs(gap), {
              color: gap > 0 ? "danger" : "action",
            }),
        ]}
      />
      {hasTarget && gap > 0 && (
        <TargetSection
          target={target}
          deal={deal}
          reviewPolicy={reviewPolicy}
          buyerSpread={pricing.spread + gap}
        />
      )}
      {repairLines.length > 0 && (
        <Section title="Repairs">
          <FactList
            facts={repairLines.map(({ label, cost }) =>
              buildMoneyFact(label, cost),
            )}
          />
        </Section>
      )}
      {valuation && (
        <Section title="Comparable sales">
          <FrozenComps valuation={valuation} arv={reviewerArv} />
        </Section>
      )}
    </>
  );
}

export default PriceWorking;
