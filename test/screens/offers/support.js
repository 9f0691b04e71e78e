import { act } from "@testing-library/react-native";
import { waitUntilSettled } from "../../support/app";
import { runNamedAction } from "../../../functions/actions.js";

/** Runs an action as another user while the app is open. */
export async function callActionAs({ db }, uid, name, input) {
  await act(() =>
    runNamedAction({ db, now: Date.now() }, name, { uid, input }),
  );
  await waitUntilSettled();
}
