const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class extends ReactNativeEnvironment {
  timers = [];

  constructor(config, context) {
    super(config, context);
    // The presets replace the global `fetch` with a stub; the tests need Node's to reach the API.
    this.global.nodeFetch = fetch;
    // A test's `process.env` is a copy, in which TZ has no effect.
    this.global.setSystemTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  /** A pending timer, such as the query persister's throttle, would keep Jest from exiting. */
  async teardown() {
    for (const timer of this.timers) clearTimeout(timer);
    await super.teardown();
  }
};
