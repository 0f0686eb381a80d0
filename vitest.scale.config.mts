import { defineConfig } from 'vitest/config';

import base from './vitest.config.mts';

/** They look into SQLite's files or the data folder itself. */
const FOLDER_ONLY = ['data-folder', 'full-disk', 'upgrading'];

export default defineConfig({
  test: {
    ...base.test,
    include: ['server/test/**/*.test.ts'],
    exclude: FOLDER_ONLY.map(name => `server/test/${name}.test.ts`),
    globalSetup: 'server/test/shared-services.ts',
  },
});
