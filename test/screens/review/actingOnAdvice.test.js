import { renderApp, tapControl } from "../../support/app";
import { act, screen } from "@testing-library/react-native";
import { OUTLOOKS, REASONS } from "@gablemark/domain";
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
