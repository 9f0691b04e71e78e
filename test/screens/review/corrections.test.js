import {
  callActionAs,
  fillFields,
  getTopLayer,
  renderApp,
  tapControl,
  waitUntilSettled,
} from "../../support/app";
import { fireEvent, screen } from "@testing-library/react-native";
import {
  pickReportFigures,
  reportFormSchema,
  reportToForm,
} from "@gablemark/domain";
import { DEAL_IDS } from "../../support/screens/scenario.js";
import { getDocument } from "../../support/server/documents.js";

const FOUNDATION_CHANGE = "Failed, $15,000 (was Good, $0)";

const getReport = (app, dealId = DEAL_IDS.live) =>
  getDocument(app, `damageReports/${dealId}`);

/** The live deal's report as an action's input. */
const getReportInput = async (app) =>
  reportFormSchema.parse(reportToForm(await getReport(app)));

const getFoundationCost = ({ items }) =>
  items.find(({ system }) => system === "foundation").cost;

async function changePrice(app) {
  const dealId = DEAL_IDS.live;
  const deal = await getDocument(app, `deals/${dealId}`);
  await callActionAs(app, deal.wholesalerId, "deals.revise", {
    dealId,
    askingPrice: deal.askingPrice - 1_000,
    occupancy: deal.occupancy,
  });
  return getDocument(app, `deals/${dealId}`);
}

async function openRepricedReport(app) {
  await changePrice(app);
  await tapControl("Review this deal");
  await tapControl("Review report");
}

async function publishCorrection() {
  await tapControl("Publish correction");
  await tapControl("Publish to buyers");
}

describe("a correction in progress", () => {
  const dealId = DEAL_IDS.live;
  let app;

  beforeEach(async () => {
    app = await renderApp({ user: "Renee", path: `records/${dealId}` });
    await tapControl(/Correct the report/);
    fireEvent.press(screen.getByTestId("system-foundation"));
    await waitUntilSettled();
    await tapControl("Foundation: Rebuild $15,000");
    await tapControl("Done");
  });

  test("shows on the record and to colleagues when it is abandoned", async () => {
    await tapControl("Back");

    expect(screen.getByText("1 unpublished change")).toBeOnTheScreen();
    expect(await getDocument(app, `reviews/${dealId}`)).toMatchObject({
      startedReports: { renee: 10 },
    });
  });

  test("can be discarded", async () => {
    await tapControl("Discard");
    await tapControl("Discard changes");

    expect(screen.getByTestId("system-foundation")).toHaveTextContent(/\$0$/);
    expect(screen.queryByText(FOUNDATION_CHANGE)).toBeNull();
  });

  test("is published on top of a colleague's", async () => {
    await callActionAs(app, "sam", "reviews.correctReport", {
      dealId,
      reportVersion: 1,
      report: { ...(await getReportInput(app)), asIsValue: 111_000 },
    });
    await publishCorrection();

    const report = await getReport(app);
    expect(report).toMatchObject({ version: 3, asIsValue: 111_000 });
    expect(getFoundationCost(report)).toBe(15_000);
  });

  test("carries into the round that a price change opens", async () => {
    await openRepricedReport(app);

    expect(screen.getByTestId("system-foundation")).toHaveTextContent(
      /\$15,000$/,
    );
  });

  test("still shows to colleagues after its author opens that round", async () => {
    await changePrice(app);
    await tapControl("Review this deal");

    expect(await getDocument(app, `reviews/${dealId}`)).toMatchObject({
      startedReports: { renee: 10 },
    });
  });

  test("is named before that round is accepted", async () => {
    await openRepricedReport(app);
    await tapControl("Accept and publish");

    expect(getTopLayer().getByText(FOUNDATION_CHANGE)).toBeVisible();
  });

  test("stops showing to colleagues once it is discarded in that round", async () => {
    await openRepricedReport(app);
    await tapControl("Discard");
    await tapControl("Discard changes");

    expect(await getDocument(app, `reviews/${dealId}`)).toMatchObject({
      startedReports: { renee: 0 },
    });
  });

  test("can be discarded in that round", async () => {
    await openRepricedReport(app);
    await tapControl("Discard");
    await tapControl("Discard changes");
    await tapControl("Accept and publish");
    await tapControl("Publish to buyers");

    const report = await getReport(app);
    expect([report.version, getFoundationCost(report)]).toEqual([2, 0]);
  });

  test("stays unpublished when a colleague accepts the new price", async () => {
    const { version } = await changePrice(app);
    await callActionAs(app, "sam", "reviews.accept", {
      dealId,
      version,
      report: await getReportInput(app),
    });

    expect(screen.getByText(FOUNDATION_CHANGE)).toBeOnTheScreen();
  });

  test("leaves the earlier version readable once published", async () => {
    await publishCorrection();
    await tapControl(/Read the Damage Report/);
    await tapControl("Version 1", "radio");

    expect(getTopLayer().getByText("$39,500 in repairs")).toBeVisible();
  });
});

describe("a draft that lost the race to a colleague's accept", () => {
  const dealId = DEAL_IDS.submitted;
  let app;

  beforeEach(async () => {
    app = await renderApp({ user: "Renee", path: `queue/${dealId}` });
    await tapControl("Start report");
    await tapControl("Foundation: Rebuild $15,000");
    await callActionAs(app, "sam", "reviews.accept", {
      dealId,
      version: 1,
      report: reportFormSchema.parse({
        ...pickReportFigures(reportToForm(await getReport(app))),
        basis: "visit",
        assessedOn: "2027-03-01",
      }),
    });
    await tapControl("Back");
    await tapControl("Open its record");
  });

  test("can be published as a correction", async () => {
    await tapControl(/Your unsent draft/);
    await tapControl("Use Foundation", "switch");
    await tapControl("Use in a correction");
    await publishCorrection();

    expect(getFoundationCost(await getReport(app, dealId))).toBe(15_000);
  });

  test("survives an unrelated correction", async () => {
    await tapControl(/Correct the report/);
    await fillFields({ "As-is value": "111,000" });
    await publishCorrection();

    expect(screen.getByText("Your unsent draft")).toBeOnTheScreen();
  });

  test("can be discarded", async () => {
    await tapControl(/Your unsent draft/);
    await tapControl("Discard this draft");
    await tapControl("Discard");

    expect(screen.queryByText("Your unsent draft")).toBeNull();
  });
});

test("accepting a new price warns of a colleague's correction in progress", async () => {
  const dealId = DEAL_IDS.live;
  const app = await renderApp({ user: "Sam", path: `records/${dealId}` });
  await callActionAs(app, "renee", "reviews.recordProgress", {
    dealId,
    round: 2,
    systemsDone: 10,
    isCorrection: true,
  });
  await openRepricedReport(app);
  await tapControl("Accept and publish");

  expect(
    getTopLayer().getByText(/^Renee \w+ has unpublished changes/),
  ).toBeVisible();
});
