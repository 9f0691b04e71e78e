import { SCREEN_STATES } from "../support/screens/states.js";
import { expect, test } from "./fixtures.js";
import {
  expectAccessible,
  findAxeViolations,
  findHorizontalOverflow,
  findSmallTargets,
  SMALLEST_PHONE,
} from "./support/accessibility.js";
import {
  groupStatesByUser,
  openAppAs,
  seedStackScenario,
  showState,
} from "./support/screenStates.js";

// react-native-element-dropdown renders its own Modal and has no prop to label it.
const DISABLED_RULES_BY_STATE = {
  "wholesaler-form-picker": ["aria-dialog-name"],
};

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
        await expectAccessible(page, DISABLED_RULES_BY_STATE[state.name]);
      });
    }
  });
}
