const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** The presets replace the global `fetch` with a stub; the tests need Node's to reach the API. */
module.exports = class extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeFetch = fetch;
    // A test's `process.env` is a copy, in which TZ has no effect.
    this.global.setSystemTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
