const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const STAND_INS = join(__dirname, '__tests__/support/native');

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  setupFiles: readdirSync(STAND_INS).map(name => join(STAND_INS, name)),
  moduleNameMapper: { '/dist/scene/page\\.json$': '<rootDir>/__tests__/support/scene-page.json' },
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|nativewind|lucide-react-native|react-error-boundary))',
  ],
  // The first test of a file compiles the screens that it opens.
  testTimeout: 180_000,
  maxWorkers: 2,
};
