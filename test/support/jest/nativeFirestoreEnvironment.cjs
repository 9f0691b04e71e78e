const { JSDOM, VirtualConsole } = require("jsdom");
const OnlinePhoneEnvironment = require("./onlinePhoneEnvironment.cjs");

/** Resolves Firestore's React Native build, and supplies the XMLHttpRequest that it sends through. */
module.exports = class NativeFirestoreEnvironment extends (
  OnlinePhoneEnvironment
) {
  customExportConditions = ["require", "react-native"];

  // A VirtualConsole without listeners keeps jsdom from logging each broken connection.
  dom = new JSDOM("", {
    url: "http://127.0.0.1",
    virtualConsole: new VirtualConsole(),
  });

  async setup() {
    await super.setup();
    // The window's timers end with it. The SDK leaves 45-second ones that would delay Jest's exit.
    const { XMLHttpRequest, setTimeout, clearTimeout } = this.dom.window;
    Object.assign(this.global, { XMLHttpRequest, setTimeout, clearTimeout });
  }

  async teardown() {
    this.dom.window.close();
    await super.teardown();
  }
};
