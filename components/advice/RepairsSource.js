import { formatDollars, parseDollars } from "@gablemark/domain";
import AppText from "../common/AppText";

/** Says when the repair figure comes from the report and not from what was typed. */
function RepairsSource({ reviewState: { values, context } }) {
  const { repairs } = context.figures;
  if (context.isReportComplete)
    return (
      <AppText variant="caption">
        Repairs are the total of your report. Change them there.
      </AppText>
    );
  if (repairs === parseDollars(values.figures.repairs) || repairs === null)
    return null;
  return (
    <AppText variant="caption">{`The systems in your report already come to ${formatDollars(repairs)}, so that is your repair figure.`}</AppText>
  );
}

export default RepairsSource;
