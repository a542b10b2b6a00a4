const { TestEnvironment } = require('jest-environment-node');

/** Tests see a copy of process.env, so only the environment can change the real time zone. */
function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone;
    this.global.setTimeZone = setTimeZone;
    setTimeZone(this.timeZone);
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') setTimeZone(this.timeZone);
  }

  async teardown() {
    setTimeZone('UTC');
    await super.teardown();
  }
};
