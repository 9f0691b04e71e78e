import { dequal } from "dequal";
import { BLANK_REPORT_FORM, readReportForm } from "./reportForm.js";
import { asTyped } from "./typing.js";
import { SYSTEMS } from "./vocabulary.js";

const mapSystems = (report, getValues) =>
  Object.fromEntries(
    Object.keys(SYSTEMS).map((system) => [
      system,
      getValues(report.systems[system], system),
    ]),
  );

/** The figures form that a round starts from. `unsent` fills only the figures that `carried` lacks. */
export const mergeCarriedFigures = ({ carried, unsent }) => ({
  arv: asTyped(carried?.arv) || (unsent?.arv ?? ""),
  repairs: asTyped(carried?.repairs) || (unsent?.repairs ?? ""),
});

/** The report form that a round starts from. `unsent` fills only the systems and fields that `carried` left blank. */
export function mergeCarriedReport({ carried, unsent }) {
  if (!carried || !unsent) return carried ?? unsent ?? BLANK_REPORT_FORM;
  const filledFields = Object.entries(carried).filter(([, value]) => value);
  return {
    ...unsent,
    ...Object.fromEntries(filledFields),
    systems: mapSystems(carried, (values, system) =>
      dequal(values, BLANK_REPORT_FORM.systems[system])
        ? unsent.systems[system]
        : values,
    ),
  };
}

export const isReportStarted = (report) => !dequal(report, BLANK_REPORT_FORM);

/** Land has no building, so only "other" applies. */
const BLANK_LAND_SYSTEMS = mapSystems(BLANK_REPORT_FORM, (values, system) => ({
  ...values,
  notApplicable: system !== "other",
}));

/** `report` with the defaults that the editor opens on. */
export function prefillReport({ report, figures }, { propertyType, today }) {
  const isNewLandReport = propertyType === "land" && !isReportStarted(report);
  return {
    ...report,
    systems: isNewLandReport ? BLANK_LAND_SYSTEMS : report.systems,
    assessedArv: report.assessedArv || figures.arv,
    assessedOn: report.assessedOn ?? today,
  };
}

/**
 * The figures form updated from `report`. An unfinished report's total is only a
 * lower bound, so it replaces `currentRepairs` only when it is higher.
 */
export function getFiguresFromReport({ report, figures }, currentRepairs) {
  const { report: parsed, totalRepairs, systemsDone } = readReportForm(report);
  const isEverySystemDone = systemsDone === Object.keys(SYSTEMS).length;
  return {
    arv: asTyped(parsed.assessedArv) || figures.arv,
    repairs:
      isEverySystemDone || totalRepairs > currentRepairs
        ? asTyped(totalRepairs)
        : figures.repairs,
  };
}
