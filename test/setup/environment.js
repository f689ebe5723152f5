const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

const DEFAULT_TIME_ZONE = 'Europe/London';

// A test sees only a copy of `process.env`, so the time zone has to be set from outside its sandbox.
function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setProcessTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      setTimeZone(DEFAULT_TIME_ZONE);
    }
  }
};
