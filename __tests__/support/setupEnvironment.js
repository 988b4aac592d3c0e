const { testEnvironment } = require("jest-expo/jest-preset");

const ReactNativeEnvironment = require(testEnvironment);

/**
 * Adds the global setTimeZone(name), which holds until the test ends. A test cannot assign TZ
 * itself, because Jest gives it a copy of process.env.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  defaultTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === "test_done") process.env.TZ = this.defaultTimeZone;
  }
};
