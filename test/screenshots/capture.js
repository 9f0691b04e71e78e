import path from "node:path";
import { fromRoot } from "../../dev/stack/paths.js";
import theme from "../../styles/theme.js";

export const OUTPUT_DIRECTORY = fromRoot("screenshots");

const PHONE = { width: 390, height: 844 };
const KEYBOARD_HEIGHT = 336;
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

/** Writes `filePath`, with the viewport extended to the height of its content. `scale` is Playwright's. */
async function captureViewport(
  page,
  { width, height },
  filePath,
  scale = "css",
) {
  await page.setViewportSize({ width, height });
  const hiddenHeight = await measureHiddenHeight(page);
  await page.setViewportSize({ width, height: height + hiddenHeight });
  await waitUntilPainted(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, filePath), scale });
}

export async function captureAtEachWidth(page, name) {
  for (const viewport of VIEWPORTS) {
    await captureViewport(page, viewport, `${viewport.width}/${name}.png`);
  }
}

/** At the context's device scale factor, which shows whether photos are sharp on a phone. */
export const captureAtPhoneDensity = (page, name) =>
  captureViewport(page, PHONE, `3x/${name}.png`, "device");

/** A browser shows no keyboard, so the viewport loses its height. Skips a screen that has no input. */
export async function captureWithKeyboard(page, name) {
  const lastInput = page.getByRole("textbox").last();
  if ((await lastInput.count()) === 0) return;
  await page.setViewportSize({
    ...PHONE,
    height: PHONE.height - KEYBOARD_HEIGHT,
  });
  await lastInput.focus();
  await waitUntilPainted(page);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `keyboard/${name}.png`),
    scale: "css",
  });
  await page.setViewportSize(PHONE);
}

/** A browser has no system font scale, so CSS zoom on text and fields approximates the largest. */
export async function captureWithLargeType(page, name) {
  const styleTag = await page.addStyleTag({
    content: `:is([dir=auto], input):not([style*=ionicons]) { zoom: ${theme.largestFontScale} }`,
  });
  await captureViewport(page, PHONE, `large-type/${name}.png`);
  await styleTag.evaluate((element) => element.remove());
}
