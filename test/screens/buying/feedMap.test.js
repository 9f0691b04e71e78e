import { act, fireEvent, screen } from "@testing-library/react-native";
import { sum } from "@gablemark/domain";
import { cameraFor, regionOf } from "../../../components/map/mapGeometry";
import { renderApp, tapControl, waitUntilSettled } from "../../support/app";
import { DEAL_IDS } from "../../support/screens/scenario.js";

const MAP_SIZE = { width: 390, height: 480 };
const CARD_HEIGHT = 110;
const COLUMBUS = { lat: 39.96, lng: -83, radiusMiles: 12 };
const PHOENIX = { lat: 33.45, lng: -112.07, radiusMiles: 12 };

/** Opens the map after `phoenixCount` deals, newer than the scenario's, went live in Phoenix. */
async function openMap(phoenixCount) {
  const MapView = jest.fn(() => null);
  const { db } = await renderApp({
    user: "Jordan",
    path: "saved",
    adapters: { MapView },
  });
  const deal = db.documents.get(`deals/${DEAL_IDS.live}`);
  for (let index = 0; index < phoenixCount; index++) {
    db.documents.set(`deals/phoenix-${index}`, {
      ...deal,
      lat: PHOENIX.lat + index / 1000,
      lng: PHOENIX.lng,
      liveAt: Date.now(),
    });
  }
  await tapControl("Deals", "tab");
  await tapControl("Map", "radio");

  const getProps = () => MapView.mock.lastCall[0];
  async function moveTo(region) {
    const view = regionOf(cameraFor(region, MAP_SIZE), MAP_SIZE);
    act(() => getProps().onRegionChange({ ...view, byUser: true }));
    await waitUntilSettled();
  }
  async function selectDeal() {
    const pin = getProps().pins.find(({ id }) => id === DEAL_IDS.live);
    act(() => getProps().onPinPress(pin));
    fireEvent(screen.getByTestId("map-card"), "layout", {
      nativeEvent: { layout: { height: CARD_HEIGHT } },
    });
    await waitUntilSettled();
  }
  const countDeals = () =>
    sum(getProps().pins.map(({ deals }) => deals.length));
  return { db, deal, getProps, moveTo, selectDeal, countDeals };
}

test("shows the deals in view although the newest 35 are elsewhere", async () => {
  const map = await openMap(35);
  await map.moveTo(COLUMBUS);

  expect(map.countDeals()).toBe(2);
  expect(screen.queryByText(/\+ deals here/)).toBeNull();
});

test.each([
  [30, 0],
  [35, 1],
])(
  "with %i deals in view, says “30+” %i times",
  async (dealCount, expected) => {
    const map = await openMap(dealCount);
    await map.moveTo(PHOENIX);

    expect(screen.queryAllByText(/^30\+ deals here/)).toHaveLength(expected);
  },
);

describe("a selected pin", () => {
  test("moves above the card that would cover it", async () => {
    const map = await openMap(0);
    const { lat, lng } = map.deal;
    await map.moveTo({ lat: lat + 0.015, lng, radiusMiles: 1 });
    await map.selectDeal();

    const { bounds } = regionOf(
      cameraFor(map.getProps().region, MAP_SIZE),
      MAP_SIZE,
    );
    const pinOffset =
      ((bounds.north - lat) / (bounds.north - bounds.south)) * MAP_SIZE.height;
    expect(pinOffset).toBeCloseTo((MAP_SIZE.height - CARD_HEIGHT - 44) / 2, 0);
  });

  test("stays where it is if the card leaves it visible", async () => {
    const map = await openMap(0);
    await map.moveTo({ ...map.deal, radiusMiles: 1 });
    const { region } = map.getProps();
    await map.selectDeal();

    expect(map.getProps().region).toEqual(region);
  });

  test("goes with its card when the deal leaves the market", async () => {
    const map = await openMap(0);
    await map.moveTo({ ...map.deal, radiusMiles: 1 });
    await map.selectDeal();
    await act(() =>
      map.db.doc(`deals/${DEAL_IDS.live}`).update({ status: "withdrawn" }),
    );
    await waitUntilSettled();

    expect(screen.queryByTestId("map-card")).toBeNull();
  });
});
