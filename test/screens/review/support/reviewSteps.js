import { fillFields, tapControl } from "../../../support/app";

/** Completes the open report editor. `values` overrides fields by label. */
export async function finishReport(values) {
  await tapControl("The rest are sound");
  await fillFields({
    "As-is value": "150,000",
    "After-repair value": "230,000",
    ...values,
  });
  await tapControl("A visit", "radio");
}
