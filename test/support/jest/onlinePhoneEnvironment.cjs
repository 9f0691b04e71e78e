const { TestEnvironment } = require("jest-environment-node");

/**
 * For phone code that talks to the test stack. Packages resolve as in Node,
 * and Node's `fetch` stays at hand after the preset has mocked the global one.
 */
module.exports = class OnlinePhoneEnvironment extends TestEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeFetch = fetch;
  }
};
