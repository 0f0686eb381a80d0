const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const STAND_INS = join(__dirname, '__tests__/support/native');

const onEitherSystem = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  setupFiles: readdirSync(STAND_INS).map(name => join(STAND_INS, name)),
  moduleNameMapper: { '/dist/scene/page\\.json$': '<rootDir>/__tests__/support/scene-page.json' },
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|nativewind|lucide-react-native|react-error-boundary))',
  ],
};

/** `haste` decides between a module's .ios and .android files, and so sets Platform too. */
const on = (system, tests) => ({
  ...onEitherSystem,
  displayName: system,
  haste: { defaultPlatform: system, platforms: ['android', 'ios', 'native'] },
  testMatch: [`<rootDir>/__tests__/${tests}.test.{ts,tsx}`],
});

module.exports = {
  projects: [on('ios', '*'), on('android', '{journey,phone-files}')],
  // The first test of a file compiles the screens that it opens.
  testTimeout: 180_000,
  maxWorkers: 2,
};
