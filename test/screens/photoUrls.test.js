import {
  createConnectionError,
  renderApp,
  waitUntilSettled,
} from "../support/app";
import { act, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

const getCoverProps = () => screen.UNSAFE_getAllByType(Image)[0].props;

async function emitImageEvent(name) {
  act(() => getCoverProps()[name]());
  await waitUntilSettled();
  return getCoverProps().source;
}

const renderMyDeals = (getUrl) =>
  renderApp({
    user: "Dana",
    path: "my-deals",
    adapters: { mediaStore: { getUrl, put: jest.fn(), remove: jest.fn() } },
  });

describe("a store that cannot be reached", () => {
  const createGetUrl = () =>
    jest.fn().mockRejectedValue(createConnectionError());

  test("leaves a cached photo showing", async () => {
    jest.spyOn(Image, "getCachePathAsync").mockResolvedValue("/cache/1");

    await renderMyDeals(createGetUrl());

    expect(getCoverProps().source.uri).toBe("file:///cache/1");
  });

  test("is asked again when the connection returns", async () => {
    jest.spyOn(Image, "getCachePathAsync").mockResolvedValue(null);
    const getUrl = createGetUrl();
    const { setOnline } = await renderMyDeals(getUrl);
    await setOnline(false);

    getUrl.mockResolvedValue("file:///fetched");
    await setOnline(true);

    expect(getCoverProps().source.uri).toBe("file:///fetched");
  });
});

describe("a store whose URLs expire", () => {
  let firstSource;

  beforeEach(async () => {
    let urlCount = 0;
    await renderMyDeals(
      async (key) => `file:///${key}?signature=${urlCount++}`,
    );
    firstSource = getCoverProps().source;
  });

  test("a photo whose URL expired gets a new one, under the same cache key", async () => {
    const source = await emitImageEvent("onError");

    expect(source.uri).not.toBe(firstSource.uri);
    expect(source.cacheKey).toMatch(/^photo\/.+\.jpg$/);
    expect(source.cacheKey).toBe(firstSource.cacheKey);
  });

  test("a photo that fails at its new URL too is not requested again", async () => {
    const secondSource = await emitImageEvent("onError");

    expect(await emitImageEvent("onError")).toEqual(secondSource);
  });

  test("a photo whose new URL later expires gets another", async () => {
    const secondSource = await emitImageEvent("onError");
    await emitImageEvent("onLoad");

    expect((await emitImageEvent("onError")).uri).not.toBe(secondSource.uri);
  });
});
