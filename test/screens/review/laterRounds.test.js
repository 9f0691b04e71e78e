import {
  callActionAs,
  fillFields,
  renderApp,
  tapControl,
} from "../../support/app";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { BLANK_REPORT_FORM } from "@gablemark/domain";
import { DEAL_IDS, getEmail } from "../../support/screens/scenario.js";
import { getDocument, listDocuments } from "../../support/server/documents.js";

describe("after a colleague decides the round that a reviewer had drafted", () => {
  const dealId = DEAL_IDS.submitted;
  const openRoundOne = () =>
    renderApp({ user: "Renee", path: `queue/${dealId}` });

  /** Sam rejects round 1 with `rejectionFields`, and the wholesaler resubmits. */
  async function advanceToRoundTwo(db, rejectionFields) {
    const [colleague] = await listDocuments({ db }, "users", {
      email: getEmail("Sam"),
    });
    const { wholesalerId } = await getDocument({ db }, `deals/${dealId}`);
    const { content } = await getDocument({ db }, `deals/${dealId}/events/1`);
    await callActionAs({ db }, colleague.id, "reviews.reject", {
      dealId,
      version: 1,
      advice: { text: "The price has to come down." },
      ...rejectionFields,
    });
    await callActionAs({ db }, wholesalerId, "deals.resubmit", {
      dealId,
      version: 2,
      content: { ...content, askingPrice: 109_750 },
    });
    await tapControl("Read round 2");
  }

  test("round 2 uses the figures that the wholesaler was advised on", async () => {
    const { db } = await openRoundOne();
    await fillFields({ "Your after-repair value": "150k" });
    await advanceToRoundTwo(db, { figures: { arv: 205_000, repairs: 44_000 } });

    expect(screen.getByText("Right at the limit")).toBeOnTheScreen();
  });

  test("round 2 uses the colleague's report", async () => {
    const { db } = await openRoundOne();
    await tapControl(/^(Start|Continue|Review) report$/);
    await tapControl("Roof is sound");
    await tapControl("Back");
    const { systems } = BLANK_REPORT_FORM;
    const roof = { ...systems.roof, rating: 2, cost: "11,000" };
    await advanceToRoundTwo(db, {
      reportDraft: { ...BLANK_REPORT_FORM, systems: { ...systems, roof } },
    });
    await tapControl(/^(Start|Continue|Review) report$/);

    expect(screen.getByText("$11,000 in repairs")).toBeOnTheScreen();
  });

  test("round 2 keeps the reviewer's own figure where the colleague gave none", async () => {
    const { db } = await openRoundOne();
    await fillFields({ "Your repairs": "44k" });
    await advanceToRoundTwo(db, { figures: { arv: 205_000, repairs: null } });

    expect(screen.getByLabelText("Your repairs")).toHaveDisplayValue("44k");
  });
});

describe("an item that the wholesaler only replied to", () => {
  const openResubmittedDeal = () =>
    renderApp({ user: "Renee", path: `queue/${DEAL_IDS.resubmitted}` });

  test("shows the advice that the reply answers", async () => {
    await openResubmittedDeal();

    expect(screen.getByTestId("earlier-title")).toHaveTextContent(
      /Ask your title company for a title commitment/,
    );
  });

  test("is in the advice when Reject opens", async () => {
    await openResubmittedDeal();
    await tapControl("Reject");

    expect(screen.getByTestId("item-title")).toBeOnTheScreen();
  });

  test("is left out of the advice once it is resolved", async () => {
    await openResubmittedDeal();
    fireEvent.press(
      within(screen.getByTestId("earlier-title")).getByRole("radio", {
        name: "Resolved",
      }),
    );
    await tapControl("Reject");

    expect(screen.queryByTestId("item-title")).not.toBeOnTheScreen();
  });

  test("is named before the deal is published", async () => {
    await openResubmittedDeal();
    await tapControl("Review report");
    await tapControl("Accept and publish");

    expect(
      screen.getByText(/still open: Show that the title can be cleared/),
    ).toBeOnTheScreen();
  });

  test("has its reply in the timeline", async () => {
    await openResubmittedDeal();
    await tapControl("Earlier rounds");

    expect(screen.getByTestId("timeline")).toHaveTextContent(
      /Reply to “Show that the title can be cleared”: The title company says/,
    );
  });
});

test("a revised deal says that it was live", async () => {
  const { db } = await renderApp({ user: "Renee", path: "queue" });
  const deal = await getDocument({ db }, `deals/${DEAL_IDS.withoutTimes}`);
  await callActionAs({ db }, deal.wholesalerId, "deals.revise", {
    dealId: deal.id,
    askingPrice: deal.askingPrice - 1000,
    occupancy: deal.occupancy,
  });
  await tapControl(new RegExp(deal.address));

  expect(screen.getByText("This deal was live")).toBeOnTheScreen();
});

test("an added item shows its evidence, with neither verdict chosen", async () => {
  await renderApp({ user: "Renee", path: `queue/${DEAL_IDS.resubmitted}` });
  const card = within(screen.getByTestId("earlier-contract"));

  expect(card.getByText(/^Purchase contract\./)).toBeOnTheScreen();
  expect(card.queryByRole("radio", { checked: true })).not.toBeOnTheScreen();
});
