import { defineConfig } from '@playwright/test';

import { chromiumLaunch } from '../scripts/lib/chromium.mjs';
import { SMALL } from './support/devices';

/** Generous, so that a busy computer fails no test: speed is measured by the benchmarks. */
const STEP_TIMEOUT_MS = 180_000;
const TEST_TIMEOUT_MS = 1_200_000;

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: TEST_TIMEOUT_MS,
  expect: { timeout: STEP_TIMEOUT_MS, toPass: { timeout: STEP_TIMEOUT_MS } },
  use: {
    ...SMALL,
    // It would copy the whole app into each test's browser. The offline tests allow it.
    serviceWorkers: 'block',
    launchOptions: chromiumLaunch(),
    actionTimeout: STEP_TIMEOUT_MS,
    navigationTimeout: STEP_TIMEOUT_MS,
    screenshot: 'only-on-failure',
  },
});
