// All that can be checked of the phone app without Apple's and Google's tools.
import { defineConfig } from 'vitest/config';

const BUNDLING_TIMEOUT_MS = 1_800_000;

export default defineConfig({
  test: {
    include: ['scripts/check-phone/test/*.check.ts'],
    testTimeout: BUNDLING_TIMEOUT_MS,
    hookTimeout: BUNDLING_TIMEOUT_MS,
  },
});
