import { defineConfig } from 'vitest/config';

// Generous, so that a busy computer fails no test: speed is measured by the benchmarks.
const TIMEOUT_MS = 120_000;

export default defineConfig({
  test: {
    include: ['{server,packages,scripts,bench,src}/**/*.test.ts'],
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
  },
});
