import { z } from "zod/v3";
import { dayField, readLeniently, typedDollars } from "./fields.js";
import { REPORT_FIELDS, reportItemSchema, summarizeReport } from "./report.js";
import { draftReportSummary } from "./reportSummary.js";
import { asTyped } from "./typing.js";
import { SYSTEMS } from "./vocabulary.js";

const { rating, cost, notes, photoKeys, unseen } = reportItemSchema.shape;

const systemFormSchema = z.object({
  rating,
  cost: typedDollars(cost),
  notes,
  photoKeys,
  unseen,
});

const overviewFormSchema = z.object({
  ...REPORT_FIELDS,
  asIsValue: typedDollars(REPORT_FIELDS.asIsValue),
  assessedArv: typedDollars(REPORT_FIELDS.assessedArv),
});

export const SYSTEM_COUNT = Object.keys(SYSTEMS).length;

/** Builds a form's `systems`. */
export const mapSystems = (getValues) =>
  Object.fromEntries(
    Object.keys(SYSTEMS).map((system) => [system, getValues(system)]),
  );

const BLANK_SYSTEM = {
  rating: null,
  cost: "",
  notes: "",
  photoKeys: [],
  unseen: false,
  notApplicable: false,
};

/** A null `summary` is drafted from the systems, and follows them. */
export const BLANK_REPORT_FORM = {
  systems: mapSystems(() => BLANK_SYSTEM),
  summary: null,
  asIsValue: "",
  assessedArv: "",
  basis: null,
  assessedOn: null,
};

// Firestore rejects a lone surrogate, and a draft's 23 texts must fit in its 1 MiB document.
const unfinishedText = z
  .string()
  .max(10_000)
  .transform((text) => text.replace(/\p{Cs}/gu, ""));

/** An unfinished report, as it is handed on to the next round's reviewer. */
export const reportDraftSchema = z.strictObject({
  systems: z.strictObject(
    mapSystems(() =>
      z.strictObject({
        rating: rating.nullable(),
        cost: unfinishedText,
        notes: unfinishedText,
        photoKeys,
        unseen,
        notApplicable: z.boolean(),
      }),
    ),
  ),
  summary: unfinishedText.nullable(),
  asIsValue: unfinishedText,
  assessedArv: unfinishedText,
  basis: REPORT_FIELDS.basis.nullable(),
  assessedOn: dayField.nullable(),
});

export const reportToForm = (report) => ({
  systems: mapSystems((name) => {
    const item = report.items.find(({ system }) => system === name);
    if (!item) return { ...BLANK_SYSTEM, notApplicable: true };
    const { system, bigTicket, ...entered } = item;
    return { ...BLANK_SYSTEM, ...entered, cost: asTyped(item.cost) };
  }),
  summary:
    report.summary === draftReportSummary(report.items) ? null : report.summary,
  asIsValue: asTyped(report.asIsValue),
  assessedArv: asTyped(report.assessedArv),
  basis: report.basis,
  assessedOn: report.assessedOn,
});

/** `form` without the notes, photos and summary, which can describe one wholesaler's submission. */
export const pickReportFigures = (form) => ({
  ...BLANK_REPORT_FORM,
  systems: mapSystems((system) => ({
    ...form.systems[system],
    notes: "",
    photoKeys: [],
  })),
  asIsValue: form.asIsValue,
  assessedArv: form.assessedArv,
});

export const isSystemBlank = ({ rating, cost, notApplicable }) =>
  rating === null && cost === "" && !notApplicable;

export const isSystemUntouched = (values) =>
  isSystemBlank(values) &&
  !values.unseen &&
  values.notes === "" &&
  values.photoKeys.length === 0;

/** `report` is a report form, or null. */
export const hasEditedSystems = (report) =>
  report !== null && !Object.values(report.systems).every(isSystemUntouched);

const listValidationErrors = ({ error }) =>
  (error?.issues ?? []).map(({ path, message }) => ({
    field: path[0],
    message,
  }));

/** One system of the form: its `item` once complete, and its `errors` until then. */
export function readSystemForm(system, values) {
  if (values.notApplicable) return { item: null, errors: [] };
  const parsed = systemFormSchema.safeParse(values);
  return {
    item: parsed.success ? { system, ...parsed.data } : null,
    errors: listValidationErrors(parsed).map((error) => ({ system, ...error })),
  };
}

const readSystemForms = (values) =>
  Object.keys(SYSTEMS).map((system) =>
    readSystemForm(system, values.systems[system]),
  );

const listItems = (systems) => systems.flatMap(({ item }) => item ?? []);

export const getSummaryText = (values) =>
  values.summary ?? draftReportSummary(listItems(readSystemForms(values)));

const NO_SYSTEM_ERROR = {
  system: "other",
  field: "notApplicable",
  message: "At least one system has to apply.",
};

/** The report so far. It can be published once there are no `errors`. */
export function readReportForm(values) {
  const systems = readSystemForms(values);
  const items = listItems(systems);
  const notApplicable = Object.keys(SYSTEMS).filter(
    (system) => values.systems[system].notApplicable,
  );
  const overview = {
    ...values,
    summary: values.summary ?? draftReportSummary(items),
  };
  // A drafted summary is empty only until a system is done.
  const overviewErrors = listValidationErrors(
    overviewFormSchema.safeParse(overview),
  ).filter(({ field }) => field !== "summary" || values.summary !== null);
  return {
    report: {
      ...readLeniently(overviewFormSchema.shape, overview),
      items,
      notApplicable,
    },
    totalRepairs: summarizeReport(items).totalRepairs,
    systemsDone: items.length + notApplicable.length,
    errors: [
      ...systems.flatMap(({ errors }) => errors),
      ...(notApplicable.length === SYSTEM_COUNT ? [NO_SYSTEM_ERROR] : []),
      ...overviewErrors,
    ],
  };
}

/** The label of the button that opens the editor on the form `values`. */
export function getReportButtonLabel(values) {
  const { systemsDone } = readReportForm(values);
  if (systemsDone === 0) return "Start report";
  return systemsDone < SYSTEM_COUNT ? "Continue report" : "Review report";
}

export const reportFormSchema = z.any().transform((values, context) => {
  const { report, errors } = readReportForm(values);
  for (const { system, field, message } of errors) {
    context.addIssue({
      code: "custom",
      path: system ? ["systems", system, field] : [field],
      message,
    });
  }
  return report;
});
