import { LOOPBACK } from "../../../dev/stacks.js";
import { startFaultProxy } from "../../support/faultProxy.js";
import { OFFLINE_ERRORS, REFUSAL_ERRORS, test as base } from "../fixtures.js";

/** The proxy can also close before the pages do. */
const BROKEN_CONNECTION_ERRORS =
  /ERR_(EMPTY_RESPONSE|CONNECTION_RESET|INCOMPLETE_CHUNKED_ENCODING|FAILED|PROXY_CONNECTION_FAILED)/;

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  faultProxy: async ({}, provide) => {
    const faultProxy = await startFaultProxy();
    await provide(faultProxy);
    await faultProxy.close();
  },

  /** Like `openApp`, on a device whose traffic passes through `faultProxy`. */
  openProxiedApp: ({ faultProxy, openApp, expectErrors }, provide) => {
    expectErrors(BROKEN_CONNECTION_ERRORS, OFFLINE_ERRORS, REFUSAL_ERRORS);
    const proxy = { server: `http://${LOOPBACK}:${faultProxy.port}` };
    return provide((options) => openApp({ ...options, proxy }));
  },
});
