import { renderApp, waitUntilSettled } from "../support/app";
import { act, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

const getCoverProps = () => screen.UNSAFE_getAllByType(Image)[0].props;

async function emitImageEvent(name) {
  act(() => getCoverProps()[name]());
  await waitUntilSettled();
  return getCoverProps().source;
}

let firstSource;

beforeEach(async () => {
  let urlCount = 0;
  const mediaStore = {
    getUrl: async (key) => `file:///${key}?signature=${urlCount++}`,
    put: jest.fn(),
    remove: jest.fn(),
  };
  await renderApp({ user: "Dana", path: "my-deals", adapters: { mediaStore } });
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
