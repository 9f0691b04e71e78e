import { dequal } from "dequal";
import {
  BLANK_REPORT_FORM,
  isSystemUntouched,
  mapSystems,
  readReportForm,
} from "./reportForm.js";

/** The report form that a round starts from. `unsent` fills only the systems and fields that `carried` left blank. */
export function mergeCarriedReport({ carried, unsent }) {
  if (!carried || !unsent) return carried ?? unsent ?? BLANK_REPORT_FORM;
  if (readReportForm(carried).errors.length === 0) return carried;
  const filledFields = Object.entries(carried).filter(([, value]) => value);
  return {
    ...unsent,
    ...Object.fromEntries(filledFields),
    systems: mapSystems((system) =>
      isSystemUntouched(carried.systems[system])
        ? unsent.systems[system]
        : carried.systems[system],
    ),
  };
}

/** The ARV alone doesn't count, because it is also one of the reviewer's figures. */
const isReportStarted = (report) =>
  !dequal({ ...report, assessedArv: "" }, BLANK_REPORT_FORM);

/** Land has no building, so only "other" applies. */
const BLANK_LAND_SYSTEMS = mapSystems((system) => ({
  ...BLANK_REPORT_FORM.systems[system],
  notApplicable: system !== "other",
}));

/** `report` with the defaults that the editor opens on. */
export function prefillReport({ report }, { propertyType, today }) {
  const isNewLandReport = propertyType === "land" && !isReportStarted(report);
  return {
    ...report,
    systems: isNewLandReport ? BLANK_LAND_SYSTEMS : report.systems,
    assessedOn: report.assessedOn ?? today,
  };
}
