import { z } from "zod/v3";
import { dayField, readLeniently, typedDollars } from "./fields.js";
import { REPORT_FIELDS, reportItemSchema, summarizeReport } from "./report.js";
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

const eachSystem = (make) =>
  Object.fromEntries(
    Object.keys(SYSTEMS).map((system) => [system, make(system)]),
  );

const BLANK_SYSTEM = {
  rating: null,
  cost: "",
  notes: "",
  photoKeys: [],
  unseen: false,
  notApplicable: false,
};

export const SOUND_SYSTEM = {
  rating: 4,
  cost: "0",
  unseen: false,
  notApplicable: false,
};

export const BLANK_REPORT_FORM = {
  systems: eachSystem(() => BLANK_SYSTEM),
  summary: "",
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
    eachSystem(() =>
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
  summary: unfinishedText,
  asIsValue: unfinishedText,
  assessedArv: unfinishedText,
  basis: REPORT_FIELDS.basis.nullable(),
  assessedOn: dayField.nullable(),
});

export const reportToForm = (report) => ({
  systems: eachSystem((name) => {
    const item = report.items.find(({ system }) => system === name);
    if (!item) return { ...BLANK_SYSTEM, notApplicable: true };
    const { system, bigTicket, ...entered } = item;
    return { ...BLANK_SYSTEM, ...entered, cost: asTyped(item.cost) };
  }),
  summary: report.summary,
  asIsValue: asTyped(report.asIsValue),
  assessedArv: asTyped(report.assessedArv),
  basis: report.basis,
  assessedOn: report.assessedOn,
});

const problemsOf = ({ error }) =>
  (error?.issues ?? []).map(({ path, message }) => ({
    field: path[0],
    message,
  }));

/** One system of the form: its `item` once complete, and its `problems` until then. */
export function readSystemForm(system, values) {
  if (values.notApplicable) return { item: null, problems: [] };
  const parsed = systemFormSchema.safeParse(values);
  return {
    item: parsed.success ? { system, ...parsed.data } : null,
    problems: problemsOf(parsed).map((problem) => ({ system, ...problem })),
  };
}

/** The report so far. It can be published once there are no `problems`. */
export function readReportForm(values) {
  const names = Object.keys(SYSTEMS);
  const systems = names.map((system) =>
    readSystemForm(system, values.systems[system]),
  );
  const items = systems.flatMap(({ item }) => item ?? []);
  const notApplicable = names.filter(
    (system) => values.systems[system].notApplicable,
  );
  const problems = [
    ...systems.flatMap((system) => system.problems),
    ...(notApplicable.length === names.length
      ? [
          {
            system: "other",
            field: "notApplicable",
            message: "At least one system has to apply.",
          },
        ]
      : []),
    ...problemsOf(overviewFormSchema.safeParse(values)),
  ];
  return {
    report: {
      ...readLeniently(overviewFormSchema.shape, values),
      items,
      notApplicable,
    },
    totalRepairs: summarizeReport(items).totalRepairs,
    systemsDone: items.length + notApplicable.length,
    problems,
  };
}

export const reportFormSchema = z.any().transform((values, check) => {
  const { report, problems } = readReportForm(values);
  for (const { system, field, message } of problems) {
    check.addIssue({
      code: "custom",
      path: system ? ["systems", system, field] : [field],
      message,
    });
  }
  return report;
});
