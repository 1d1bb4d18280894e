import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The default leaves one core idle, which doubles the time on two.
    maxWorkers: '100%',
    projects: ['packages/domain', 'apps/api', 'tools'],
  },
});
