const {testEnvironment} = require('@react-native/jest-preset');

/** Sets the phone's zone 19 hours behind Japan. A test's own `process.env` is a copy and cannot. */
module.exports = class HonoluluEnvironment extends require(testEnvironment) {
  async setup() {
    this.previousZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = 'Pacific/Honolulu';
    await super.setup();
  }

  async teardown() {
    process.env.TZ = this.previousZone;
    await super.teardown();
  }
};
