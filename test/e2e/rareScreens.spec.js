import { test } from "./fixtures.js";
import { expectAccessible, SMALLEST_PHONE } from "./support/accessibility.js";
import { createInspector, RARE_SCREEN_VISITS } from "./support/rareScreens.js";

test.use({ viewport: SMALLEST_PHONE });

const inspect = createInspector((page, name) =>
  test.step(name, () => expectAccessible(page)),
);

for (const [title, visitScreens] of Object.entries(RARE_SCREEN_VISITS)) {
  test(`${title}: accessible at 320 points`, ({
    server,
    openApp,
    expectErrors,
  }) => visitScreens({ server, openApp, expectErrors, inspect }));
}
