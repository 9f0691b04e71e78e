import { renderApp, waitUntilSettled } from "../../support/app";
import { DEAL_IDS } from "../../support/screens/scenario.js";

test("a report view is written only after its listener's first snapshot", async () => {
  const set = jest.fn(async () => {});
  let startViewListener;
  await renderApp({
    user: "Lucia",
    path: `deals/${DEAL_IDS.live}/report`,
    backendOverrides: (backend) => ({
      set,
      watch(source, ...callbacks) {
        if (!source.doc?.startsWith("reportViews/"))
          return backend.watch(source, ...callbacks);
        startViewListener = () => backend.watch(source, ...callbacks);
        return () => {};
      },
    }),
  });
  expect(set).not.toHaveBeenCalled();

  startViewListener();
  await waitUntilSettled();
  expect(set).toHaveBeenCalledTimes(1);
});
