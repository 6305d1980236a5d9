import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each file opens its own pools; this keeps their sum below PostgreSQL's default of 100.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
