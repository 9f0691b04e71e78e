import { useState } from "react";
import {
  formatDollars,
  prefillReport,
  readSystemForm,
  sum,
  SYSTEMS,
} from "@gablemark/domain";
import { optionsOf } from "../../utils/deals";
import AppText from "../common/AppText";
import PillButton from "../common/PillButton";
import PillGroup from "../common/PillGroup";
import TextButton from "../common/TextButton";
import Sheet from "../modals/Sheet";
import AmountField from "./AmountField";

function findCostError(system, values) {
  if (values.cost === "") return undefined;
  const { errors } = readSystemForm(system, values);
  return errors.find(({ field }) => field === "cost")?.message;
}

/** Puts costs on a few systems. They are saved in the report, which stays the only list of repairs. */
function LargestRepairsSheet({ reviewState, onClose }) {
  const { values, context, editor, refresh } = reviewState;
  const { deal, today, repairList, pricing } = context;
  const [chosenSystems, setChosenSystems] = useState(
    repairList.map(({ system }) => system),
  );
  const itemizedTotal = sum(repairList.map(({ cost }) => cost));

  function saveCost(system, cost) {
    const report = prefillReport(editor.readValues(), {
      propertyType: deal.propertyType,
      today,
    });
    const systems = {
      ...report.systems,
      [system]: { ...report.systems[system], cost, notApplicable: false },
    };
    editor.saveValues({ report: { ...report, systems } });
  }

  function handleChoose(systems) {
    const removed = chosenSystems.find((system) => !systems.includes(system));
    if (removed) saveCost(removed, "");
    setChosenSystems(systems);
    refresh();
  }

  const footer = (
    <>
      <AppText variant="caption" align="center">
        {`${formatDollars(itemizedTotal)} of ${formatDollars(pricing.repairs)} named`}
      </AppText>
      <PillButton label="Done" onPress={onClose} />
    </>
  );

  return (
    <Sheet title="The largest repairs" footer={footer} onClose={onClose}>
      <AppText>
        These costs go into the advice and the seller’s page, and start the
        Damage Report.
      </AppText>
      <PillGroup
        label="Systems"
        options={optionsOf(SYSTEMS)}
        value={chosenSystems}
        onChange={handleChoose}
      />
      {chosenSystems.map((system) => (
        <AmountField
          key={system}
          label={`${SYSTEMS[system].label} cost`}
          text={values.report.systems[system].cost}
          error={findCostError(system, values.report.systems[system])}
          onChangeText={(cost) => saveCost(system, cost)}
          onBlur={refresh}
        />
      ))}
    </Sheet>
  );
}

/** Shows when the reviewer has raised repairs without a finished report. */
function LargestRepairsButton({ reviewState }) {
  const { deal, figures, isReportComplete } = reviewState.context;
  const [isOpen, setIsOpen] = useState(false);
  const canItemize =
    !isReportComplete &&
    figures.repairs > deal.repairEstimate &&
    deal.propertyType !== "land";
  return (
    <>
      {canItemize && (
        <TextButton
          label="Name the largest repairs"
          icon="hammer-outline"
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <LargestRepairsSheet
          reviewState={reviewState}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export default LargestRepairsButton;
