import { fillFields, renderApp, tapControl } from "../../support/app";
import { screen } from "@testing-library/react-native";
import { SYSTEMS } from "@gablemark/domain";
import { DEAL_IDS } from "../../support/screens/scenario.js";

const openSubmittedDeal = () =>
  renderApp({ user: "Renee", path: `queue/${DEAL_IDS.submitted}` });

describe("rejecting", () => {
  test("sends the reviewer's figures and the chosen reasons", async () => {
    const { getCallInputs } = await openSubmittedDeal();
    await fillFields({
      "Your after-repair value": "205,000",
      "Your repairs": "44,000",
    });
    await tapControl("Reject");
    await tapControl("Price too high", "checkbox");
    await tapControl("Reject with advice");

    expect(getCallInputs("reviews.reject")).toMatchObject([
      {
        dealId: DEAL_IDS.submitted,
        version: 1,
        figures: { arv: 205_000, repairs: 44_000 },
        advice: {
          items: [{ reason: "price", mustFix: true }],
        },
      },
    ]);
    expect(screen.getByText("Advice sent")).toBeOnTheScreen();
  });

  test("sends nothing when the advice is under 20 characters", async () => {
    const { getCallInputs } = await openSubmittedDeal();
    await tapControl("Reject");
    await fillFields({ "Advice in your own words": "Too pricey" });
    await tapControl("Reject with advice");

    expect(
      screen.getByText("Advice must be at least 20 characters."),
    ).toBeOnTheScreen();
    expect(getCallInputs("reviews.reject")).toEqual([]);
  });
});

describe("resubmitting", () => {
  const openRejectedDeal = () =>
    renderApp({ user: "Dana", path: `my-deals/${DEAL_IDS.overpriced}` });

  async function sendResubmission() {
    await tapControl("Resubmit");
    await tapControl("Send to the reviewers");
  }

  test("sends the target price with the version that was rejected", async () => {
    const { getCallInputs } = await openRejectedDeal();
    await tapControl("Use $98,000");
    await sendResubmission();

    expect(getCallInputs("deals.resubmit")).toMatchObject([
      {
        dealId: DEAL_IDS.overpriced,
        version: 2,
        content: { askingPrice: 98_000 },
      },
    ]);
    expect(screen.getByText("Resubmitted at $98,000")).toBeOnTheScreen();
  });

  test("sends a reply under the reason that it answers", async () => {
    const { getCallInputs } = await openRejectedDeal();
    await tapControl(/^Reply to/);
    await fillFields({ "Your reply": "Next door sold for $175,000." });
    await tapControl("Save reply");
    await sendResubmission();

    expect(getCallInputs("deals.resubmit")[0].replies).toEqual({
      price: { text: "Next door sold for $175,000.", disagrees: false },
    });
  });
});

describe("accepting", () => {
  test("sends the completed Damage Report", async () => {
    const { getCallInputs } = await openSubmittedDeal();
    const { roof, ...otherSystems } = SYSTEMS;
    await tapControl("Start report");
    await tapControl(roof.label);
    await tapControl("2 Poor", "radio");
    await fillFields({ "Repair cost": "12,000" });
    await tapControl("Done");
    for (const { label } of Object.values(otherSystems)) {
      await tapControl(`${label} is sound`);
    }
    await fillFields({
      Summary: "A solid house that needs a roof.",
      "As-is value": "150,000",
      "After-repair value": "230,000",
    });
    await tapControl("A visit", "radio");
    await tapControl("Accept and publish");
    await tapControl("Publish to buyers");

    expect(getCallInputs("reviews.accept")).toMatchObject([
      {
        dealId: DEAL_IDS.submitted,
        version: 1,
        report: {
          asIsValue: 150_000,
          assessedArv: 230_000,
          items: [
            { system: "roof", rating: 2, cost: 12_000 },
            ...Object.keys(otherSystems).map((system) => ({ system, cost: 0 })),
          ],
        },
      },
    ]);
    expect(screen.getByText("412 Alder Row is live")).toBeOnTheScreen();
  });

  test("sends nothing while the report is incomplete", async () => {
    const { getCallInputs } = await openSubmittedDeal();
    await tapControl("Start report");
    await tapControl("Accept and publish");

    expect(
      screen.getAllByText(/^The report still needs: roof/)[0],
    ).toBeOnTheScreen();
    expect(getCallInputs("reviews.accept")).toEqual([]);
  });
});

test("a deal that was opened before reopens offline under the default standard", async () => {
  const watch = jest.fn();
  const { setOnline } = await renderApp({
    user: "Renee",
    path: `queue/${DEAL_IDS.submitted}`,
    backendOverrides: (backend) => ({
      watch: watch.mockImplementation(backend.watch),
    }),
  });
  await setOnline(false);
  // Offline, a new listener receives no confirmed snapshot.
  watch.mockImplementation(() => () => {});
  await tapControl("Start report");

  expect(screen.getByText("$0 in repairs")).toBeOnTheScreen();
});
