import { LOOPBACK } from "../../../dev/stacks.js";
import { startFaultProxy } from "../../support/faultProxy.js";
import { OFFLINE_ERRORS, REFUSAL_ERRORS, test as base } from "../fixtures.js";

const BROKEN_CONNECTION_ERRORS =
  /ERR_(EMPTY_RESPONSE|CONNECTION_RESET|INCOMPLETE_CHUNKED_ENCODING|FAILED)/;

export const test = base.extend({
  /** `auto` sets it up before `openApp`, so that it closes after the pages. */
  faultProxy: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, provide) => {
      const faultProxy = await startFaultProxy();
      await provide(faultProxy);
      await faultProxy.close();
    },
    { auto: true },
  ],

  /** Like `openApp`, on a device whose traffic passes through `faultProxy`. */
  openProxiedApp: ({ faultProxy, openApp, expectErrors }, provide) => {
    expectErrors(BROKEN_CONNECTION_ERRORS, OFFLINE_ERRORS, REFUSAL_ERRORS);
    const proxy = { server: `http://${LOOPBACK}:${faultProxy.port}` };
    return provide((options) => openApp({ ...options, proxy }));
  },
});
