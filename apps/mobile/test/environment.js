const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** The presets replace the global `fetch` with a stub; the tests need Node's to reach the API. */
module.exports = class extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeFetch = fetch;
    // The app's last timers, such as the cache's delayed write, must not keep a worker alive.
    this.global.setTimeout = (...args) => setTimeout(...args).unref();
    // A test's `process.env` is a copy, in which TZ has no effect.
    this.global.setSystemTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
