import { act } from "@testing-library/react-native";
import { runNamedAction } from "../../../../functions/actions.js";
import { fillFields, tapControl, waitUntilSettled } from "../../../support/app";

/** Runs the action `name` as another user, and lets the rendered `app` see the result. */
export async function callAs({ db }, uid, name, input) {
  await act(() =>
    runNamedAction({ db, now: Date.now() }, name, { uid, input }),
  );
  await waitUntilSettled();
}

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
