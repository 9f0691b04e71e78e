import { useState } from "react";
import { formatDollars, parseDollars } from "@gablemark/domain";
import AppText from "../common/AppText";
import TextButton from "../common/TextButton";
import LargestRepairsSheet from "./LargestRepairsSheet";

/** Says when the repair figure comes from the report, and offers to itemize one that was raised without it. */
function RepairsSource({ reviewState }) {
  const { values, context } = reviewState;
  const { deal, figures, isReportComplete } = context;
  const [isItemizing, setIsItemizing] = useState(false);
  if (isReportComplete)
    return (
      <AppText variant="caption">
        Repairs are the total of your report. Change them there.
      </AppText>
    );

  const isItemizedTotal =
    figures.repairs !== null &&
    figures.repairs !== parseDollars(values.figures.repairs);
  const canItemize =
    figures.repairs > deal.repairEstimate && deal.propertyType !== "land";
  return (
    <>
      {isItemizedTotal && (
        <AppText variant="caption">{`The systems in your report already come to ${formatDollars(figures.repairs)}, so that is your repair figure.`}</AppText>
      )}
      {canItemize && (
        <TextButton
          label="Name the largest repairs"
          icon="hammer-outline"
          onPress={() => setIsItemizing(true)}
        />
      )}
      {isItemizing && (
        <LargestRepairsSheet
          reviewState={reviewState}
          onClose={() => setIsItemizing(false)}
        />
      )}
    </>
  );
}

export default RepairsSource;
