import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

export const SMALLEST_PHONE = { width: 320, height: 640 };
const MIN_TARGET_SIZE = 44;
const FAILING_IMPACTS = ["serious", "critical"];

/** Includes axe's rules that require a name on every control. */
export async function findAxeViolations(page, disabledRules = []) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each run, to merge the results of frames.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .disableRules(disabledRules)
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`,
      ),
    );
}

export const findSmallTargets = (page) =>
  page
    .locator(
      "button, a, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]",
    )
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? textContent}: ${offsetWidth}x${offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );

/** Lists text and controls past the viewport's sides, except in a map or a horizontal ScrollView. */
export const findHorizontalOverflow = (page) =>
  page
    .locator("[dir=auto], button, input, textarea")
    .evaluateAll((elements) => {
      function isInsidePannableArea({ parentElement }) {
        if (!parentElement) return false;
        return (
          getComputedStyle(parentElement).overflowX === "auto" ||
          /^Map /.test(parentElement.ariaLabel) ||
          isInsidePannableArea(parentElement)
        );
      }
      return elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return (
            (Math.round(left) < 0 || Math.round(right) > innerWidth) &&
            !isInsidePannableArea(element)
          );
        })
        .map(({ ariaLabel, textContent }) => ariaLabel ?? textContent);
    });

/** Soft assertions, so that one test reports every screen that it visits. */
export async function expectAccessible(page, disabledRules) {
  expect
    .soft(await findAxeViolations(page, disabledRules), "axe violations")
    .toEqual([]);
  expect.soft(await findSmallTargets(page), "small targets").toEqual([]);
  expect
    .soft(await findHorizontalOverflow(page), "horizontal overflow")
    .toEqual([]);
}
