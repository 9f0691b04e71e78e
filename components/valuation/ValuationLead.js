import {
  formatCount,
  formatDollars,
  listChosenIds,
  listRenovatedIds,
} from "@gablemark/domain";
import AppText from "../common/AppText";
import CapsuleSwitch from "../common/CapsuleSwitch";
import Card from "../common/Card";
import Intro from "../common/Intro";
import TextButton from "../common/TextButton";
import RangeBar from "./RangeBar";

const PRESETS = [
  { value: "typical", label: "Typical" },
  { value: "renovated", label: "Renovated end" },
];

const hasSameIds = (left, right) =>
  left.length === right.length && left.every((id) => right.includes(id));

function describeValuation(valuation, preset, hasEstimate) {
  if (!valuation) {
    return hasEstimate
      ? { title: "No comps chosen", text: "Add a sale below to get a value." }
      : {
          title: "Too few sales nearby",
          text: "There aren’t enough imported sales for an estimate. Add comps of your own to get a value.",
        };
  }
  const sales = formatCount(valuation.comps.length, "sale");
  const texts = {
    typical: `From ${sales}, for typical condition. A renovated home sells for more.`,
    renovated: `From the top ${sales}. Records don’t show condition, so check they were renovated.`,
  };
  return {
    title: formatDollars(valuation.value),
    text: texts[preset] ?? `From ${sales} that you chose.`,
  };
}

/** The value of the chosen comps against the estimate's range, with the two ready-made choices. */
function ValuationLead({
  roundEstimate,
  selection,
  valuation,
  claim,
  onChooseSales,
}) {
  const { estimate, suggestedIds } = roundEstimate;
  const chosenIds = listChosenIds(roundEstimate, selection);
  const presetIds = {
    typical: suggestedIds,
    renovated: listRenovatedIds(roundEstimate),
  };
  const preset = Object.keys(presetIds).find(
    (name) => chosenIds.length > 0 && hasSameIds(presetIds[name], chosenIds),
  );
  const hasPresets = presetIds.renovated.length > 0;
  const hasOwnSales = selection.ownSales.length > 0;

  return (
    <Card>
      <Intro
        {...describeValuation(
          valuation,
          hasOwnSales ? undefined : preset,
          Boolean(estimate),
        )}
      />
      {hasPresets && (
        <CapsuleSwitch
          label="Which sales to use"
          options={PRESETS}
          value={preset}
          onChange={(name) =>
            onChooseSales(name === "typical" ? null : presetIds[name])
          }
        />
      )}
      {estimate && (
        <>
          <RangeBar
            estimate={estimate}
            claim={claim}
            chosenValue={valuation?.value}
          />
          <AppText variant="caption">
            {`In typical condition we estimate ${formatDollars(estimate.value)}. Four in five such properties sell for ${formatDollars(estimate.low)} to ${formatDollars(estimate.high)}.`}
          </AppText>
          {!hasPresets && preset !== "typical" && (
            <TextButton
              label="Use the estimate’s sales"
              icon="refresh"
              onPress={() => onChooseSales(null)}
            />
          )}
        </>
      )}
    </Card>
  );
}

export default ValuationLead;
