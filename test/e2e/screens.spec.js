import { AxeBuilder } from "@axe-core/playwright";
import { SCREEN_STATES } from "../support/screens/states.js";
import { expect, test } from "./fixtures.js";
import {
  groupStatesByUser,
  openAppAs,
  seedStackScenario,
  showState,
} from "./support/screenStates.js";

const SMALLEST_PHONE = { width: 320, height: 640 };
const MIN_TARGET_SIZE = 44;
const FAILING_IMPACTS = ["serious", "critical"];

// react-native-element-dropdown renders its own Modal and has no prop to label it.
const DISABLED_RULES_BY_STATE = {
  "wholesaler-form-picker": ["aria-dialog-name"],
};

/** Includes axe's rules that require a name on every control. */
async function findAxeViolations(page, disabledRules = []) {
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

const findSmallTargets = (page) =>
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
const findHorizontalOverflow = (page) =>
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

let scenario;

test.beforeAll(async () => {
  scenario = await seedStackScenario();
});

test("each check reports a faulty page", async ({ page }) => {
  await page.setContent(
    `<button style="width: 30px; height: 30px; margin-left: 400px"></button>`,
  );

  expect((await findAxeViolations(page)).join()).toContain("button-name");
  expect(await findSmallTargets(page)).toHaveLength(1);
  expect(await findHorizontalOverflow(page)).toHaveLength(1);
});

for (const [user, states] of groupStatesByUser(SCREEN_STATES)) {
  test(`the ${states[0].audience} screens of ${user ?? "a visitor"} are accessible and fit 320 points`, async ({
    openApp,
  }) => {
    test.slow(states.length > 10, "One test visits all of a role's screens.");
    const page = await openAppAs(openApp, user, { viewport: SMALLEST_PHONE });

    for (const state of states) {
      await test.step(state.name, async () => {
        await showState(page, state, scenario);
        const disabledRules = DISABLED_RULES_BY_STATE[state.name];
        expect
          .soft(await findAxeViolations(page, disabledRules), "axe violations")
          .toEqual([]);
        expect.soft(await findSmallTargets(page), "small targets").toEqual([]);
        expect
          .soft(await findHorizontalOverflow(page), "horizontal overflow")
          .toEqual([]);
      });
    }
  });
}
