import path from "node:path";
import { fromRoot } from "../../dev/stack/paths.js";
import theme from "../../styles/theme.js";

export const OUTPUT_DIRECTORY = fromRoot("screenshots");

const PHONE = { width: 390, height: 844 };
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 820, height: 1180 },
  PHONE,
];

/** Waits for the layout that follows a resize, and for every image to load. */
export async function waitUntilPainted(page) {
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      ),
  );
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) => image.complete || !image.checkVisibility(),
    ),
  );
}

/** The height of the content that the open sheet, or else the screen, has to scroll to show. */
const measureHiddenHeight = (page) =>
  page.evaluate(() => {
    const layer =
      [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document;
    const hiddenHeights = [...layer.querySelectorAll("div")]
      .filter((element) => getComputedStyle(element).overflowY === "auto")
      .map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight);
    return Math.max(0, ...hiddenHeights);
  });

/** Writes `filePath`, with the viewport extended to the height of its content. */
async function captureViewport(page, { width, height }, filePath) {
  await page.setViewportSize({ width, height });
  const hiddenHeight = await measureHiddenHeight(page);
  await page.setViewportSize({ width, height: height + hiddenHeight });
  await waitUntilPainted(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, filePath) });
}

export async function captureAtEachWidth(page, name) {
  for (const viewport of VIEWPORTS) {
    await captureViewport(page, viewport, `${viewport.width}/${name}.png`);
  }
}

/** A browser has no system font scale, so CSS zoom on text and fields approximates the largest. */
export async function captureWithLargeType(page, name) {
  const styleTag = await page.addStyleTag({
    content: `:is([dir=auto], input):not([style*=ionicons]) { zoom: ${theme.largestFontScale} }`,
  });
  await captureViewport(page, PHONE, `large-type/${name}.png`);
  await styleTag.evaluate((element) => element.remove());
}
