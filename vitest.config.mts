import { defaultExclude, defineConfig } from 'vitest/config';

// Generous, so that a busy computer fails no test: speed is measured by the benchmarks.
const TIMEOUT_MS = 120_000;

export default defineConfig({
  test: {
    include: ['{server,packages,scripts,bench,src}/**/*.test.ts'],
    // These need PostgreSQL and S3: see vitest.scale.config.mts.
    exclude: [...defaultExclude, 'server/test/shared/**'],
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
  },
});
