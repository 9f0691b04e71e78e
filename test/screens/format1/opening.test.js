import { renderUpgradedApp, tapControl } from "../../support/app";
import { screen } from "@testing-library/react-native";

const INVALID_TEXT = /NaN|undefined|\bnull\b|Invalid Date|\[object/;

const DEAL_ADDRESSES = {
  submitted: "10 Oak Ridge",
  rejected: "30 Oak Ridge",
  "third-round": "40 Oak Ridge",
  live: "50 Oak Ridge",
  revised: "60 Oak Ridge",
  "under-contract": "70 Oak Ridge",
  sold: "80 Oak Ridge",
  withdrawn: "90 Oak Ridge",
};

/** Rows are [user, path, expectedText]. */
const CACHED_SCREENS = [
  ["Wes", "my-deals", "9 Elm St"],
  ["Wes", "my-deals/rejected", "Ask $109,750"],
  ["Rita", "queue", "40 Oak Ridge"],
  ["Rita", "queue/submitted", "$25,250 over"],
  ["Bea", "deals", "$105,000"],
  ["Bea", "deals/live", "$130,000"],
  ["Bea", "showings", "50 Oak Ridge"],
  ["Bea", "saved", "Near downtown"],
  ["Dev", "deals", "The statement is over 90 days old."],
];

const SCREENS = [
  ...CACHED_SCREENS,
  ...Object.entries(DEAL_ADDRESSES).flatMap(([dealId, address]) => [
    ["Wes", `my-deals/${dealId}`, address],
    ["Rita", `records/${dealId}`, address],
  ]),
  ["Wes", "inbox", "Your deal is live"],
  ["Rita", "queue/third-round", "Right at the limit"],
  ["Rita", "queue/revised", "This deal was live"],
  ["Rita", "calendar/live", "Lockbox code 4821."],
  ["Rita", "buyers", "Pat Lindqvist"],
  ["Rita", "last-30-days", "Price too high"],
  ["Bea", "deals/live/report", "Sound structure."],
  ["Pat", "deals", "We’re checking your application"],
];

function expectWholeScreen(expectedText) {
  expect(
    screen.getAllByText(expectedText, { exact: false })[0],
  ).toBeOnTheScreen();
  expect(screen.queryByText(INVALID_TEXT)).not.toBeOnTheScreen();
}

test.each(SCREENS)("%s opens %s", async (user, path, expectedText) => {
  await renderUpgradedApp({ user, path });
  expectWholeScreen(expectedText);
});

test.each(CACHED_SCREENS)(
  "%s opens %s offline",
  async (user, path, expectedText) => {
    const { setOnline } = await renderUpgradedApp({
      user,
      path,
      backendOverrides: () => ({ watch: () => () => {} }),
    });
    await setOnline(false);
    expectWholeScreen(expectedText);
  },
);

test("advice that was edited and sent shows as it was sent", async () => {
  const { db } = await renderUpgradedApp({
    user: "Wes",
    path: "my-deals/rejected",
  });
  await tapControl(/^Rejected with advice/);

  const [item] = db.documents.get("deals/rejected/events/2").advice.items;
  expect(screen.getByText(item.text)).toHaveTextContent(
    /Call us if the seller hesitates\.$/,
  );
});
