// Covered screens stay in the DOM, so every locator here matches visible elements only.

/** `scope` is a page or a locator. A string `name` must match exactly. */
export const getControl = (scope, name, role = "button") =>
  scope.getByRole(role, { name, exact: true });

export const getText = (scope, text) =>
  scope.getByText(text).filter({ visible: true });

export const getField = (scope, label) => getControl(scope, label, "textbox");

export const getByTestId = (scope, testId) =>
  scope.getByTestId(testId).filter({ visible: true });

/** Excludes sheets and the stand-in push banner, which repeats a notification's title. */
export const getAppRoot = (page) => page.locator("#root");

/** The topmost bottom sheet. */
export const getSheet = (page) => page.getByRole("dialog").last();

export const tapControl = (scope, name, role) =>
  getControl(scope, name, role).click();

/** `values` maps field labels to the text to enter. */
export async function fillFields(scope, values) {
  for (const [label, text] of Object.entries(values)) {
    await getField(scope, label).fill(text);
  }
}

/** Taps `button`, a locator, and answers the file picker that it opens. */
export async function pickFiles(button, files) {
  const [chooser] = await Promise.all([
    button.page().waitForEvent("filechooser"),
    button.click(),
  ]);
  await chooser.setFiles(files);
}

/** The number of clicks that the page receives while `performTaps` runs. */
export async function countTaps(page, performTaps) {
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    globalThis.addEventListener("click", () => globalThis.tapCount++, true);
  });
  await performTaps();
  return page.evaluate(() => globalThis.tapCount);
}
