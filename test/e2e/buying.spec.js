import {
  createApprovedBuyer,
  createLiveDeal,
  createPendingBuyer,
  createUser,
  DEAL_POSITION,
  getOwner,
  listDocuments,
  offsetPosition,
  saveSearch,
} from "../support/server/index.js";
import { expect, test } from "./fixtures.js";
import {
  dumpDeviceStorage,
  expectFeed,
  openAsBuyer,
} from "./support/buyers.js";
import {
  fillFields,
  getByTestId,
  getControl,
  getField,
  getSheet,
  getText,
  tapControl,
} from "./support/controls.js";

const NO_MATCHES = "No deals match — widen your filters.";
const HOUSE = "1 House St";
const CONDO = "2 Condo Ct";
const DISTANT_LOT = "3 Lot Rd";

/** The spreads are $26,000, $71,000 and $160,000. */
async function createListings(server) {
  await createLiveDeal(server, { content: { address: HOUSE } });
  await createLiveDeal(server, {
    content: {
      address: CONDO,
      propertyType: "condo",
      beds: 2,
      askingPrice: 90_000,
      contractPrice: null,
      ...offsetPosition(DEAL_POSITION, { milesEast: 1 }),
    },
  });
  await createLiveDeal(server, {
    content: {
      address: DISTANT_LOT,
      propertyType: "land",
      askingPrice: 40_000,
      contractPrice: null,
      ...offsetPosition(DEAL_POSITION, { milesNorth: 40 }),
    },
    report: { items: [{ system: "other", rating: 3, cost: 5_000 }] },
  });
}

async function choosePlace(page, query, placeName) {
  await getField(page, "City or ZIP").fill(query);
  await tapControl(page, placeName);
}

const FILTER_CASES = [
  {
    label: "Within 25 miles",
    setFilter: (page) => choosePlace(page, "columbus oh", "Columbus, OH"),
    expected: [CONDO, HOUSE],
  },
  {
    label: "Within 10 miles",
    async setFilter(page) {
      await choosePlace(page, "43302", "Marion, OH 43302");
      await tapControl(page, /^Within/);
      await tapControl(page, "10 miles");
    },
    expected: [DISTANT_LOT],
  },
  {
    label: "From $90,000",
    setFilter: (page) => fillFields(page, { "Lowest price": "90k" }),
    expected: [CONDO, HOUSE],
  },
  {
    label: "Up to $90,000",
    setFilter: (page) => fillFields(page, { "Highest price": "$90,000" }),
    expected: [DISTANT_LOT, CONDO],
  },
  {
    label: "Condo",
    setFilter: (page) => tapControl(page, "Condo", "checkbox"),
    expected: [CONDO],
  },
  {
    label: "3+ beds",
    setFilter: (page) => tapControl(page, "3+", "radio"),
    expected: [HOUSE],
  },
  {
    label: "Repairs to $5,000",
    setFilter: (page) => fillFields(page, { "Maximum repairs": "5000" }),
    expected: [DISTANT_LOT],
  },
  {
    label: "Spread $71,000+",
    setFilter: (page) => fillFields(page, { "Minimum spread": "71,000" }),
    expected: [DISTANT_LOT, CONDO],
  },
];

test("each filter narrows the feed and clears with one tap", async ({
  server,
  openApp,
}) => {
  await createListings(server);
  const page = await openAsBuyer({ server, openApp });

  for (const { label, setFilter, expected } of FILTER_CASES) {
    await test.step(label, async () => {
      await tapControl(page, /^Filters/);
      await setFilter(page);
      await tapControl(page, "Show deals");
      await expectFeed(page, expected);

      await tapControl(page, `Clear filter: ${label}`);
      await expectFeed(page, [DISTANT_LOT, CONDO, HOUSE]);
    });
  }
});

test("a map cluster splits into price pins that open their deals", async ({
  server,
  openApp,
}) => {
  await createListings(server);
  const page = await openAsBuyer({ server, openApp });
  await tapControl(page, "Map", "radio");
  await tapControl(page, "2 deals");
  await tapControl(page, `${CONDO}, $90,000`);
  await tapControl(page, /\$71,000 spread/);

  await expect(getControl(page, CONDO, "heading")).toBeVisible();
});

test("the map centers on the device, and Search this area filters to the view", async ({
  server,
  openApp,
}) => {
  await createListings(server);
  const { lat, lng } = offsetPosition(DEAL_POSITION, { milesNorth: 41 });
  const page = await openAsBuyer(
    { server, openApp },
    {
      permissions: ["geolocation"],
      geolocation: { latitude: lat, longitude: lng },
    },
  );
  await tapControl(page, "Map", "radio");
  await expect(getControl(page, `${DISTANT_LOT}, $40,000`)).toBeVisible();
  await tapControl(page, "Zoom in");
  await tapControl(page, "Search this area");
  await tapControl(page, "List", "radio");

  await expectFeed(page, [DISTANT_LOT]);
});

test("the open map moves to a newly chosen place", async ({
  server,
  openApp,
}) => {
  await createListings(server);
  const page = await openAsBuyer({ server, openApp });
  await tapControl(page, "Map", "radio");
  await tapControl(page, /^Filters/);
  await choosePlace(page, "43302", "Marion, OH 43302");
  await tapControl(page, "Show deals");

  await expect(getControl(page, `${DISTANT_LOT}, $40,000`)).toBeInViewport();
  // A trial click fails if the map's controls cover the header.
  await getControl(page, /^Inbox/).click({ trial: true });
});

test("a saved search brings its filters back", async ({ server, openApp }) => {
  await createListings(server);
  const page = await openAsBuyer({ server, openApp }, { path: "/filters" });
  await tapControl(page, "Condo", "checkbox");
  await tapControl(page, "Show deals");
  await tapControl(page, "Save search");
  await fillFields(page, { Name: "Condos" });
  await tapControl(getSheet(page), "Save");
  await tapControl(page, "Clear filter: Condo");

  await tapControl(page, "Saved", "tab");
  await tapControl(page, "Show deals for Condos");
  await expectFeed(page, [CONDO]);
});

test("a saved search can be muted, edited and deleted", async ({
  server,
  openApp,
}) => {
  const buyer = await createApprovedBuyer(server);
  await saveSearch(server, buyer, { label: "Downtown" });
  const listSearches = () => listDocuments(server, "savedCriteria");
  const page = await openApp({ email: buyer.email, path: "/saved" });
  await tapControl(page, "Alerts for Downtown", "switch");
  await expect.poll(listSearches).toMatchObject([{ notify: false }]);

  await tapControl(page, "Edit Downtown");
  await expect(
    getControl(page, "Alert me to new matches", "switch"),
  ).not.toBeChecked();
  await fillFields(page, { Name: "Marion", "Highest price": "80k" });
  await tapControl(page, "Remove Columbus, OH");
  await choosePlace(page, "43302", "Marion, OH 43302");
  await tapControl(page, "Save changes");
  await tapControl(page, "Edit Marion");
  expect(await listSearches()).toMatchObject([
    { placeName: "Marion, OH 43302", maxPrice: 80_000, notify: false },
  ]);

  await tapControl(page, "Delete search");
  await tapControl(page, "Delete");
  await expect(getText(page, "No saved searches yet")).toBeVisible();
  expect(await listSearches()).toEqual([]);
});

test("a denied buyer reads the reason, applies again and reaches the feed on approval", async ({
  server,
  openApp,
}) => {
  const reason = "The statement covers only $150,000.";
  const buyer = await createPendingBuyer(server);
  const reviewer = await createUser(server, "reviewer");
  const page = await openApp({ email: buyer.email });
  const reviewerPage = await openApp({
    email: reviewer.email,
    path: "/buyers",
  });
  await tapControl(reviewerPage, `Deny ${buyer.name}`);
  await fillFields(reviewerPage, { Reason: reason });
  await tapControl(reviewerPage, "Deny with this reason");
  await expect(getText(page, reason)).toBeVisible();

  await tapControl(page, "Apply again");
  await fillFields(page, { "Most you can spend": "150k" });
  await expect(getText(page, reason)).toBeVisible();
  await tapControl(page, "Apply");
  await expect(getByTestId(reviewerPage, "applicant")).toContainText(
    /Applied again.*\$150,000/,
  );
  // The draft's last sync reads the application in a transaction, which an approval would abort.
  await expect.poll(() => dumpDeviceStorage(page)).not.toContain("/draft/");

  await tapControl(reviewerPage, `Approve ${buyer.name}`);
  await tapControl(reviewerPage, "Approve this buyer");
  await expect(getText(page, NO_MATCHES)).toBeVisible();
});

test("a deal that leaves the market while open is removed from the screen and the device", async ({
  server,
  openApp,
}) => {
  const deal = await createLiveDeal(server);
  const page = await openAsBuyer({ server, openApp });
  await getByTestId(page, "deal-card").click();
  await tapControl(page, "Open the Damage Report");
  await expect.poll(() => dumpDeviceStorage(page)).toContain("Sound structure");

  await server.callAction(getOwner(deal), "deals.withdraw", {
    dealId: deal.id,
  });
  await expect(getText(page, "No longer available")).toBeVisible();
  await tapControl(page, "See other deals");
  await expect(getText(page, NO_MATCHES)).toBeVisible();
  await expect
    .poll(() => dumpDeviceStorage(page))
    .not.toMatch(/Alder Street|Sound structure/);
});
