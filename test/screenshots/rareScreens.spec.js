import { test } from "../e2e/fixtures.js";
import {
  createInspector,
  RARE_SCREEN_VISITS,
} from "../e2e/support/rareScreens.js";
import { captureAtEachWidth } from "./capture.js";

const inspect = createInspector((page, name) =>
  captureAtEachWidth(page, `rare-${name}`),
);

for (const [title, visitScreens] of Object.entries(RARE_SCREEN_VISITS)) {
  test(title, ({ server, openApp, expectErrors }) =>
    visitScreens({ server, openApp, expectErrors, inspect }),
  );
}
