import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook } from "@testing-library/react-native";
import { NO_CRITERIA } from "@gablemark/domain";
import { useAdapters } from "../../../context/AdaptersContext";
import { useConnectivity } from "../../../context/ConnectivityContext";
import { useSession } from "../../../context/SessionContext";
import { getDealCacheKey } from "../../../hooks/useDeal";
import useFeed from "../../../hooks/useFeed";
import { createUserStorage } from "../../../services/StorageService";

jest.mock("../../../context/AdaptersContext", () => ({
  useAdapters: jest.fn(),
}));
jest.mock("../../../context/ConnectivityContext", () => ({
  useConnectivity: jest.fn(),
}));
jest.mock("../../../context/SessionContext", () => ({ useSession: jest.fn() }));

const CRITERIA = { ...NO_CRITERIA, centerLat: 40, centerLng: -83 };
const CENTER = { lat: 40, lng: -83 };
/** Inside the query's bounding box, but outside the 25-mile circle. */
const BOX_CORNER = { lat: 40.35, lng: -82.55 };

const storage = createUserStorage("buyer");

beforeEach(() => AsyncStorage.clear());

/** Newest first, with ids that count from `firstIndex`. */
const buildDeals = (count, position = CENTER, firstIndex = 0) =>
  Array.from({ length: count }, (_, offset) => ({
    ...position,
    id: `deal-${firstIndex + offset}`,
    status: "live",
    version: 2,
    beds: 3,
    askingPrice: 90_000,
    totalRepairs: 0,
    spread: 0,
    liveAt: -(firstIndex + offset),
  }));

const waitForStorage = () => act(() => new Promise(setImmediate));

/** `emitSnapshot` answers the newest listener. */
async function renderFeed({
  criteria = CRITERIA,
  isOnline = true,
  bounds,
} = {}) {
  const watch = jest.fn(() => () => {});
  useAdapters.mockReturnValue({ backend: { watch } });
  useConnectivity.mockReturnValue({ isOnline });
  useSession.mockReturnValue({ storage });
  const hook = renderHook((sort) => useFeed(criteria, sort, { bounds }), {
    initialProps: "newest",
  });
  await waitForStorage();
  return {
    ...hook,
    getLimits: () => watch.mock.calls.map(([query]) => query.limit),
    async emitSnapshot(data, { confirmed = true } = {}) {
      act(() => watch.mock.lastCall[1]({ data, confirmed }));
      await waitForStorage();
    },
  };
}

describe("paging", () => {
  test("an empty result is loading until the server confirms it", async () => {
    const { result, emitSnapshot } = await renderFeed();
    await emitSnapshot([], { confirmed: false });
    expect(result.current.status).toBe("loading");

    await emitSnapshot([]);
    expect(result.current).toMatchObject({
      status: "ready",
      deals: [],
      hasMore: false,
    });
  });

  test("a later page that adds no match requests the next one", async () => {
    const { result, getLimits, emitSnapshot } = await renderFeed();
    await emitSnapshot(buildDeals(30));
    act(() => result.current.loadMore());
    await emitSnapshot([...buildDeals(30), ...buildDeals(30, BOX_CORNER, 30)]);

    expect(getLimits()).toEqual([30, 60, 120]);
  });

  test("loadMore does nothing while a page is loading", async () => {
    const { result, getLimits, emitSnapshot } = await renderFeed();
    await emitSnapshot(buildDeals(30));
    act(() => result.current.loadMore());
    act(() => result.current.loadMore());

    expect(getLimits()).toEqual([30, 60]);
    expect(result.current.deals).toHaveLength(30);
  });

  test("returning to an earlier query starts at its first page", async () => {
    const { result, rerender, getLimits, emitSnapshot } = await renderFeed();
    await emitSnapshot(buildDeals(30));
    act(() => result.current.loadMore());
    rerender("price");
    rerender("newest");
    await waitForStorage();

    expect(getLimits()).toEqual([30, 60, 30, 30]);
  });
});

describe("a search whose box is full and circle empty", () => {
  let feed;

  beforeEach(async () => {
    feed = await renderFeed();
    for (const count of [30, 60, 120])
      await feed.emitSnapshot(buildDeals(count, BOX_CORNER));
  });

  test("stops after 210 reads and offers to look further", () => {
    expect(feed.getLimits()).toEqual([30, 60, 120]);
    expect(feed.result.current).toMatchObject({
      canLookFurther: true,
      hasMore: false,
    });
  });

  test("reads one more page each time the buyer asks", async () => {
    act(() => feed.result.current.lookFurther());
    expect(feed.result.current.canLookFurther).toBe(false);
    await feed.emitSnapshot(buildDeals(240, BOX_CORNER));

    expect(feed.getLimits()).toEqual([30, 60, 120, 240]);
    expect(feed.result.current.canLookFurther).toBe(true);
  });
});

describe("after a restart offline, the feed", () => {
  async function browse(deals, options) {
    const { emitSnapshot, unmount } = await renderFeed(options);
    await emitSnapshot(deals);
    unmount();
  }

  const openDeal = (deal) => storage.writeCache(getDealCacheKey(deal.id), deal);

  async function listOfflineIds() {
    const { result, emitSnapshot } = await renderFeed({ isOnline: false });
    await emitSnapshot([], { confirmed: false });
    return result.current.deals.map(({ id }) => id);
  }

  test("lists deals seen before a filter that matched nothing", async () => {
    await browse(buildDeals(2));
    await browse([], { criteria: { ...CRITERIA, maxPrice: 5_000 } });

    expect(await listOfflineIds()).toEqual(["deal-0", "deal-1"]);
  });

  test("lists deals seen before the map moved elsewhere", async () => {
    await browse(buildDeals(2));
    await browse([], {
      bounds: { south: 41, north: 42, west: -84, east: -82 },
    });

    expect(await listOfflineIds()).toEqual(["deal-0", "deal-1"]);
  });

  test("lists a deal that was opened beyond the first page", async () => {
    await openDeal(buildDeals(1, CENTER, 167)[0]);
    await browse(buildDeals(30));

    expect((await listOfflineIds()).slice(-2)).toEqual(["deal-29", "deal-167"]);
  });

  test("omits an opened deal that a later result showed to be gone", async () => {
    const [first, second] = buildDeals(2);
    await browse([first, second]);
    await openDeal(first);
    await browse([second]);

    expect(await listOfflineIds()).toEqual(["deal-1"]);
  });
});
