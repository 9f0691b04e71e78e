import { act, renderHook } from "@testing-library/react-native";
import { NO_CRITERIA } from "@gablemark/domain";
import { useAdapters } from "../../../context/AdaptersContext";
import { useSession } from "../../../context/SessionContext";
import useFeed from "../../../hooks/useFeed";

jest.mock("../../../context/AdaptersContext", () => ({
  useAdapters: jest.fn(),
}));
jest.mock("../../../context/SessionContext", () => ({ useSession: jest.fn() }));

const CRITERIA = { ...NO_CRITERIA, centerLat: 40, centerLng: -83 };
const CENTER = { lat: 40, lng: -83 };
/** Inside the query's bounding box, but outside the 25-mile circle. */
const BOX_CORNER = { lat: 40.35, lng: -82.55 };

const buildDeals = (count, position = CENTER) =>
  Array.from({ length: count }, () => ({
    ...position,
    beds: 3,
    askingPrice: 90_000,
    totalRepairs: 0,
    spread: 0,
    liveAt: 0,
  }));

/** `emitSnapshot` answers the newest listener. */
async function renderFeed({ storedCopy = null } = {}) {
  const watch = jest.fn(() => () => {});
  const storage = { readCache: async () => storedCopy, writeCache: jest.fn() };
  useAdapters.mockReturnValue({ backend: { watch } });
  useSession.mockReturnValue({ storage });
  const hook = renderHook((sort) => useFeed(CRITERIA, sort), {
    initialProps: "newest",
  });
  await act(async () => {});
  return {
    ...hook,
    storage,
    getLimits: () => watch.mock.calls.map(([source]) => source.limit),
    emitSnapshot: (data, { confirmed = true } = {}) =>
      act(() => watch.mock.lastCall[1]({ data, confirmed })),
  };
}

test("an empty cache snapshot replaces neither the stored deals nor their copy", async () => {
  const { result, storage, emitSnapshot } = await renderFeed({
    storedCopy: buildDeals(2),
  });
  emitSnapshot([], { confirmed: false });

  expect(result.current.deals).toHaveLength(2);
  expect(storage.writeCache).not.toHaveBeenCalled();
});

test("an empty result is loading until the server confirms it", async () => {
  const { result, emitSnapshot } = await renderFeed({ storedCopy: [] });
  expect(result.current.status).toBe("loading");

  emitSnapshot([]);
  expect(result.current).toMatchObject({
    status: "ready",
    deals: [],
    hasMore: false,
  });
});

test("a first page outside the circle requests the next one", async () => {
  const { getLimits, emitSnapshot } = await renderFeed();
  emitSnapshot(buildDeals(30, BOX_CORNER));

  expect(getLimits()).toEqual([30, 60]);
});

test("a later page that adds no match requests the next one", async () => {
  const { result, getLimits, emitSnapshot } = await renderFeed();
  emitSnapshot(buildDeals(30));
  act(() => result.current.loadMore());
  emitSnapshot([...buildDeals(30), ...buildDeals(30, BOX_CORNER)]);

  expect(getLimits()).toEqual([30, 60, 120]);
});

test("loadMore does nothing while a page is loading", async () => {
  const { result, getLimits, emitSnapshot } = await renderFeed();
  emitSnapshot(buildDeals(30));
  act(() => result.current.loadMore());
  act(() => result.current.loadMore());

  expect(getLimits()).toEqual([30, 60]);
  expect(result.current.deals).toHaveLength(30);
});

test("returning to an earlier query starts at its first page", async () => {
  const { result, rerender, getLimits, emitSnapshot } = await renderFeed();
  emitSnapshot(buildDeals(30));
  act(() => result.current.loadMore());
  rerender("price");
  rerender("newest");

  expect(getLimits()).toEqual([30, 60, 30, 30]);
});
