import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'api',
    globalSetup: './test/global-setup.ts',
    // Each test creates its own app and users, so test files can share one module graph.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 30_000,
    // East of UTC, where a DATE parsed as local midnight would become the previous day.
    env: { TZ: 'Europe/Berlin' },
  },
});
