const { TestEnvironment } = require('jest-environment-node');

/** Runs one test file in America/Los_Angeles. A test cannot set `TZ` itself, since its `process.env` is a copy. */
module.exports = class LosAngelesEnvironment extends TestEnvironment {
  async setup() {
    this.previousTimeZone = process.env.TZ;
    process.env.TZ = 'America/Los_Angeles';
    await super.setup();
  }

  async teardown() {
    process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
