import { defineProject } from 'vitest/config';

// The package is pure, so test files share one module graph and load the catalog once.
export default defineProject({ test: { name: 'domain', isolate: false, testTimeout: 30_000 } });
