import { MINUTE } from "@gablemark/domain";
import {
  createLiveDeal,
  DEAL_POSITION,
  offsetPosition,
  writeDocuments,
} from "../support/server/index.js";
import { urlOf } from "../support/stack/index.js";
import { expect, OFFLINE_ERRORS, test } from "./fixtures.js";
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
  getText,
  tapControl,
} from "./support/controls.js";
import { scrollFeedToEnd } from "./support/feedScrolling.js";

test("the feed sorts three ways, and keeps its sort and filters after a restart", async ({
  server,
  openApp,
}) => {
  for (const [address, askingPrice, assessedArv] of [
    ["1 Widest Way", 140_000, 300_000],
    ["2 Cheapest Ct", 130_000, 205_000],
    ["3 Newest Ave", 150_000, 205_000],
  ]) {
    await createLiveDeal(server, {
      content: { address, askingPrice },
      report: { assessedArv },
    });
  }
  const page = await openAsBuyer({ server, openApp });
  await expectFeed(page, ["Newest", "Cheapest", "Widest"]);
  await tapControl(page, "Sort: Newest");
  await tapControl(page, "Price", "radio");
  await expectFeed(page, ["Cheapest", "Widest", "Newest"]);
  await tapControl(page, "Sort: Price");
  await tapControl(page, "Spread", "radio");
  await expectFeed(page, ["Widest", "Cheapest", "Newest"]);

  await tapControl(page, /^Filters/);
  await fillFields(page, { "Highest price": "145k" });
  await tapControl(page, "Show deals");
  await expect(page).toHaveURL("/deals");
  await page.reload();
  await expectFeed(page, ["Widest", "Cheapest"]);
});

test("scrolling pages through every deal without gaps or repeats", async ({
  server,
  openApp,
}) => {
  const { id, ...deal } = await createLiveDeal(server);
  const addresses = Array.from(
    { length: 64 },
    (_, index) => `${index + 1} Page St`,
  );
  await writeDocuments(
    server,
    addresses.map((address, index) => [
      `deals/${id}-${index}`,
      {
        ...deal,
        address,
        liveAt: new Date(deal.liveAt - (index + 1) * MINUTE),
      },
    ]),
  );
  const page = await openAsBuyer({ server, openApp });

  const { cardTexts } = await scrollFeedToEnd(page, 65);
  expect(cardTexts).toEqual(
    [deal.address, ...addresses].map((address) =>
      expect.stringContaining(address),
    ),
  );
  await expect(page.getByText(/^65 deals/)).toBeAttached();
});

test("the map loads the deals in view, and a pin stays visible above its card", async ({
  server,
  openApp,
}) => {
  const { id, ...deal } = await createLiveDeal(server, {
    content: {
      address: "1 South End Rd",
      ...offsetPosition(DEAL_POSITION, { milesNorth: -14 }),
    },
  });
  await writeDocuments(
    server,
    Array.from({ length: 35 }, (_, index) => [
      `deals/${id}-${index}`,
      {
        ...deal,
        lat: 33.45,
        lng: -112.07,
        liveAt: new Date(deal.liveAt + MINUTE),
      },
    ]),
  );
  const page = await openAsBuyer(
    { server, openApp },
    {
      permissions: ["geolocation"],
      geolocation: {
        latitude: DEAL_POSITION.lat,
        longitude: DEAL_POSITION.lng,
      },
    },
  );
  await tapControl(page, "Map", "radio");
  const pin = getControl(page, "1 South End Rd, $135,000");
  await pin.click();

  await expect(getByTestId(page, "map-card")).toContainText("1 South End Rd");
  // A trial click fails while the card covers the pin.
  await pin.click({ trial: true });
});

test("a cold start offline shows the stored feed, deal and report", async ({
  server,
  openApp,
  expectErrors,
}) => {
  expectErrors(OFFLINE_ERRORS);
  await createLiveDeal(server, { content: { address: "1 Unopened St" } });
  await createLiveDeal(server, { content: { address: "2 Opened St" } });
  const page = await openAsBuyer({ server, openApp });
  await getByTestId(page, "deal-card").first().click();
  await tapControl(page, "Open the Damage Report");
  await expect.poll(() => dumpDeviceStorage(page)).toContain("Sound structure");

  // A phone has the bundle installed, so only the app's own files stay reachable.
  await page.route(`${urlOf("web")}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  await page.goto("/deals");
  await expect(getText(page, /^Offline$/)).toBeVisible();
  await expectFeed(page, ["2 Opened St", "1 Unopened St"]);

  await getByTestId(page, "deal-card").last().click();
  await expect(getControl(page, "1 Unopened St", "heading")).toBeVisible();
  await tapControl(page, "Back");
  await getByTestId(page, "deal-card").first().click();
  await tapControl(page, "Open the Damage Report");
  await expect(getText(page, "$44,000 in repairs")).toBeVisible();
  await expect(getControl(page, "Schedule showing")).toBeDisabled();
});

test("Run the numbers carries assumptions to the next deal, but not the rent", async ({
  server,
  openApp,
}) => {
  const deal = await createLiveDeal(server);
  const nextDeal = await createLiveDeal(server, {
    content: { address: "2 Rented Rd", monthlyRent: 1_500 },
  });
  const page = await openAsBuyer(
    { server, openApp },
    { path: `/deals/${deal.id}/numbers` },
  );
  // 26,000 spread - 2,700 buying - 3,000 holding - 16,400 selling
  await expect(getText(page, "$3,900 profit")).toBeVisible();
  await fillFields(page, { "Months held": "12" });
  await expect(getText(page, "$300 loss")).toBeVisible();

  await tapControl(page, "Rental", "radio");
  await fillFields(page, { "Monthly rent": "2000" });
  // (24,000 rent - 1,920 vacancy - 6,900 costs - 8,088 loan) / 12
  await expect(getText(page, "$591 a month")).toBeVisible();

  await page.goto(`/deals/${nextDeal.id}/numbers`);
  await expect(getField(page, "Months held")).toHaveValue("12");
  await tapControl(page, "Rental", "radio");
  await expect(getField(page, "Monthly rent")).toHaveValue("1,500");
});
