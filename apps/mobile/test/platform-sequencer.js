const { default: Sequencer } = require('@jest/test-sequencer');

/**
 * Starts the first two workers on different platforms. With a cold cache, each then transforms its
 * own platform's modules instead of both transforming the same ones.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const firstPath = sortedTests.find(({ path }) => path.includes('acceptance'))?.path;
    return [
      // An acceptance file runs once for each platform.
      ...sortedTests.filter(({ path }) => path === firstPath),
      ...sortedTests.filter(({ path }) => path !== firstPath),
    ];
  }
};
