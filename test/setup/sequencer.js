const { default: DefaultSequencer } = require('@jest/test-sequencer');

const FIRST_TEST_SUFFIX = '01-05-tracker.test.js';

/**
 * Starts with one file that runs on both presets. On a cold cache, two workers then transform the
 * app for one platform each, instead of both transforming it for the same platform.
 */
module.exports = class ColdCacheSequencer extends DefaultSequencer {
  sort(tests) {
    const firstTests = tests.filter((test) => test.path.endsWith(FIRST_TEST_SUFFIX));
    return [...new Set([...firstTests, ...super.sort(tests)])];
  }
};
