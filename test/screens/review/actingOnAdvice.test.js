import { fillFields, renderApp, tapControl } from "../../support/app";
import { act, screen } from "@testing-library/react-native";
import { dealToForm, OUTLOOKS, REASONS } from "@gablemark/domain";
import { DEAL_IDS } from "../../support/screens/scenario.js";
import { getDocument } from "../../support/server/documents.js";

const buildItem = (reason, target = null) => ({
  reason,
  field: REASONS[reason].field,
  mustFix: true,
  text: "The reviewer’s advice on this item.",
  target,
  shots: [],
  photoKeys: [],
});

/** Opens a deal that was rejected for its price, with `adviceOverrides` applied. */
async function openRejectedDeal(adviceOverrides) {
  const { db } = await renderApp({ user: "Dana", path: "my-deals" });
  const eventPath = `deals/${DEAL_IDS.overpriced}/events/2`;
  const { advice } = await getDocument({ db }, eventPath);
  await act(() =>
    db.doc(eventPath).update({ advice: { ...advice, ...adviceOverrides } }),
  );
  await tapControl(/88 Quarry Bend/);
}

test("the outlook goes once every must-fix item is met", async () => {
  await openRejectedDeal({ outlook: "needs_seller" });
  await tapControl("Use $98,000");

  expect(screen.getByText("Ready to resubmit")).toBeOnTheScreen();
  expect(
    screen.queryByText(/conversation with the seller/),
  ).not.toBeOnTheScreen();
});

test("an unlikely outlook stays once every must-fix item is met", async () => {
  await openRejectedDeal({ outlook: "unlikely" });
  await tapControl("Use $98,000");

  expect(screen.getByText("You can resubmit")).toBeOnTheScreen();
  expect(screen.getByText(OUTLOOKS.unlikely.meaning)).toBeOnTheScreen();
});

test("an item that no edit can meet is not called a fix to go", async () => {
  await openRejectedDeal({
    outlook: "unlikely",
    items: [buildItem("price", 98_000), buildItem("market")],
  });
  await tapControl("Use $98,000");

  expect(screen.getByText(OUTLOOKS.unlikely.label)).toBeOnTheScreen();
});

test("the days to closing follow an applied date", async () => {
  await openRejectedDeal({ items: [buildItem("time", "2027-04-11")] });
  await tapControl("Use Apr 11, 2027");

  expect(screen.getByText("Closes in 40 days")).toBeOnTheScreen();
});

test("free-text advice shows in the form", async () => {
  const text = "Please come back at about $98,000.";
  await openRejectedDeal({ items: [], text });
  await tapControl("Edit and resubmit");

  expect(screen.getByText("Check and send")).toBeOnTheScreen();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("Add comps opens the form on a new comp", async () => {
  await openRejectedDeal({ items: [buildItem("arv")] });
  await tapControl("Add comps");

  expect(screen.getByLabelText("Sale price")).toBeOnTheScreen();
});

describe("an unsent edit", () => {
  beforeEach(async () => {
    await openRejectedDeal();
    await tapControl("Use $98,000");
  });

  test("is listed as not sent", () => {
    expect(screen.getByTestId("edit-list")).toHaveTextContent(
      /Not sent yet.*\$104,000.*\$98,000/,
    );
  });

  test("is in a copy of the deal", async () => {
    await tapControl(/^Copy to a new draft/);
    await tapControl("Edit numbers");

    expect(screen.getByLabelText("Asking price")).toHaveDisplayValue("98,000");
  });
});

test("discarding the changes keeps a new photo that a copy of the deal lists", async () => {
  const { db, adapters } = await renderApp({ user: "Dana", path: "my-deals" });
  const dealId = DEAL_IDS.overpriced;
  const key = "photo/dana/12345678.jpg";
  const { content } = await getDocument({ db }, `deals/${dealId}/events/1`);
  const photos = [...content.photos, { key, shot: null }];
  const parts = {
    deal: dealToForm({ ...content, photos }),
    files: { [key]: true },
  };
  await act(() =>
    db
      .doc(`users/dana/dealDrafts/${dealId}`)
      .set({ values: JSON.stringify(parts), round: 1, savedAt: 1 }),
  );
  await tapControl(/88 Quarry Bend/);
  await tapControl(/^Copy to a new draft/);
  await tapControl("Back");
  await tapControl(/^Edit/);
  await tapControl("Discard changes");
  await tapControl("Discard changes");

  expect(db.documents.has(`users/dana/dealDrafts/${dealId}`)).toBe(false);
  expect(adapters.mediaStore.remove).not.toHaveBeenCalled();
});

test("a target that leaves a $100 fee is not applied in one tap", async () => {
  await openRejectedDeal({ items: [buildItem("price", 88_100)] });

  expect(screen.queryByText("Use $88,100")).not.toBeOnTheScreen();
  expect(screen.getByText("Enter new price")).toBeOnTheScreen();
});

describe("asking under the contract price warns", () => {
  test("before resubmitting", async () => {
    await renderApp({
      user: "Dana",
      path: `my-deals/${DEAL_IDS.overpriced}/edit?field=askingPrice`,
    });
    await fillFields({ "Asking price": "80k" });
    await tapControl("Done");

    expect(screen.getByText(/contract loses \$8,000/)).toBeOnTheScreen();
  });

  test("on a live deal", async () => {
    await renderApp({ user: "Dana", path: `my-deals/${DEAL_IDS.live}` });
    await tapControl(/^Change price or occupancy/);
    await fillFields({ "Asking price": "50k" });

    expect(screen.getByText(/contract loses/)).toBeOnTheScreen();
  });
});

test("the Numbers step shows the price ceiling of the typed estimates", async () => {
  await renderApp({ user: "Dana", path: `drafts/${DEAL_IDS.draft}` });

  await fillFields({
    "After-repair value (ARV)": "205k",
    "Estimated repairs": "44k",
  });

  expect(screen.getByText("Buyers can pay up to $109,750")).toBeOnTheScreen();
});

test("the seller's PDF has the photos and the offer that a typed fee gives, and not the fee", async () => {
  const { adapters } = await renderApp({
    user: "Dana",
    path: `my-deals/${DEAL_IDS.rejected}`,
  });
  await tapControl("Share with the seller");
  await fillFields({ "Your fee": "7,654" });
  await tapControl("Share PDF");

  const [[{ html }]] = adapters.sharePdf.mock.calls;
  expect(html).toMatch(/<img.*I can offer is \$93,846/s);
  expect(html).not.toContain("7,654");
});

test("the math shows the sales behind the after-repair value", async () => {
  await openRejectedDeal();
  await tapControl("See the math");

  expect(screen.getByText(/these \d sales point to/)).toBeOnTheScreen();
});

test("the math doesn't credit the wholesaler's own ARV to us", async () => {
  await openRejectedDeal({
    figures: { arv: 230_000, repairs: 25_000 },
    reviewerFigures: { arv: null, repairs: null },
  });
  await tapControl("See the math");

  expect(screen.getByText(/sales point to/)).not.toHaveTextContent(/We put/);
});

test("raising a live deal's price says that it reopens earlier advice", async () => {
  await renderApp({ user: "Dana", path: `my-deals/${DEAL_IDS.live}` });
  await tapControl(/^Change price or occupancy/);

  await fillFields({ "Asking price": "200k" });

  expect(screen.getByText(/reopens our advice from round 1/)).toBeOnTheScreen();
});
