import {
  callActionAs,
  fillFields,
  renderApp,
  tapControl,
  waitUntilSettled,
} from "../../support/app";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { listApplicationDocuments } from "@gablemark/domain";
import { stallListener } from "./support/network";

const APPLICATION_PATH = "buyerQualifications/caleb";
const DRAFT_PATH = "users/caleb/applicationDrafts/caleb";
const MISSED_EDIT = "Most you can spend: $333,000";

async function openDeniedApplication(options) {
  const app = await renderApp({ user: "Caleb", ...options });
  await tapControl("Apply again");
  return app;
}

test("a draft that another device changed is not sent by one whose listener has stalled", async () => {
  const { db, backend } = await openDeniedApplication({
    backendOverrides: stallListener("applicationDrafts"),
  });
  await fillFields({ "Most you can spend": "333k" });
  await act(() => db.doc(DRAFT_PATH).update({ revision: "other-device-1" }));
  await tapControl("Apply");

  expect(screen.getByText(/changed on your other device/)).toBeVisible();
  expect((await backend.read(APPLICATION_PATH)).status).toBe("denied");
});

test("an unedited form is not sent over a draft that its listener has missed", async () => {
  const { db } = await openDeniedApplication({
    backendOverrides: stallListener("applicationDrafts"),
  });
  const values = JSON.stringify({ application: { maxPurchase: "333,000" } });
  await act(() =>
    db.doc(DRAFT_PATH).set({ round: 1, revision: "other-device-1", values }),
  );
  await tapControl("Apply");

  expect(screen.getByLabelText("Most you can spend")).toHaveDisplayValue(
    "333,000",
  );
});

test("the form takes no tap while it is being sent", async () => {
  await openDeniedApplication({
    backendOverrides: (backend) => ({
      call: (name, ...args) =>
        name === "accounts.apply"
          ? new Promise(() => {})
          : backend.call(name, ...args),
    }),
  });
  await tapControl("Apply");
  const [otherFundsType] = screen.getAllByRole("radio", { checked: false });
  fireEvent.press(otherFundsType);

  expect(otherFundsType).not.toBeChecked();
});

test("an application sent from this device leaves no missed edits", async () => {
  await openDeniedApplication();
  await fillFields({ "Most you can spend": "333k" });
  await tapControl("Apply");
  await waitUntilSettled();

  expect(screen.getByText("We’re checking your application")).toBeVisible();
  expect(screen.queryByText(/missed the submission/)).toBeNull();
});

describe("an offline edit that missed the application", () => {
  let app;

  beforeEach(async () => {
    app = await openDeniedApplication();
    const denied = await app.backend.read(APPLICATION_PATH);
    await app.setOnline(false);
    await fillFields({ "Most you can spend": "333k" });
    await callActionAs(app, "caleb", "accounts.apply", {
      fundsType: denied.fundsType,
      maxPurchase: denied.maxPurchase,
      markets: denied.marketPlaces,
      documents: listApplicationDocuments(denied),
    });
    await app.setOnline(true);
  });

  test("is the only field named under the application", () => {
    expect(
      screen.getByText(
        /^(Proof of funds|Most you can spend|Markets):|^Removed/,
      ),
    ).toHaveTextContent(MISSED_EDIT);
  });

  test("is named in Profile after approval", async () => {
    await callActionAs(app, "renee", "accounts.decideBuyer", {
      buyerId: "caleb",
      round: 2,
      status: "approved",
    });
    await tapControl(/Profile/, "tab");

    expect(screen.getByText(MISSED_EDIT)).toBeVisible();
  });

  test("can be discarded", async () => {
    await tapControl("Discard these edits");
    await tapControl("Discard");

    expect(screen.queryByText(MISSED_EDIT)).toBeNull();
  });
});
