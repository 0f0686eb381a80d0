const TESTS = ['**/*.test.{js,ts,tsx}', '**/{test,__tests__,__mocks__}/**', 'jest.setup.js'];

/** The app's layers, from the top. A layer may import its own and those below it. */
const APP_LAYERS = [
  ['App.tsx', 'web', 'src/navigation', 'src/screens'],
  ['src/components', 'src/hooks', 'src/stores'],
  ['src/lib'],
  ['src/platform'],
];
const APP = ['App.tsx', 'src', 'web'];
const NODE_ONLY = ['server', 'scripts', 'bench', 'e2e', 'packages/scene/tools'];

const refuse = (target, from, message) => ({ target, from, message });

const zones = [
  ...APP_LAYERS.slice(1).map((layer, index) =>
    refuse(
      layer,
      // Components and hooks may name routes, so the first layer below keeps the navigation.
      APP_LAYERS.slice(0, index + 1)
        .flat()
        .filter(folder => index > 0 || folder !== 'src/navigation'),
      'Imports point one way: screens → components, hooks, stores → lib → platform → packages.',
    ),
  ),
  refuse([...APP, 'packages/scene/src'], NODE_ONLY, 'This code does not run in Node.'),
  refuse(
    'server',
    [...APP, 'scripts', 'bench', 'e2e', 'packages/scene', 'packages/theme'],
    'The server imports only @palace/domain and @palace/locales.',
  ),
  refuse('packages', [...APP, 'server'], 'A package knows neither the app nor the server.'),
  refuse('packages/scene/src', 'packages/theme', 'The scene is told what to show.'),
  refuse(
    'packages/domain',
    ['packages/locales', 'packages/theme', 'packages/scene'],
    'The domain imports no other package.',
  ),
];

const NO_REACT = {
  group: ['react', 'react-*', '@react-*/*', 'nativewind', '*-react-native', '!react-native-uuid'],
  message: 'This layer is free of React and React Native.',
};

/** Refuses every React Native library but those that draw the same on the web. */
const NO_NATIVE_MODULES = {
  group: [
    'react-native-*',
    '@react-native-*/*',
    '!react-native-gesture-handler',
    '!react-native-qrcode-svg',
    '!react-native-reanimated',
    '!react-native-safe-area-context',
    '!react-native-screens',
    '!react-native-svg',
    '!react-native-toast-message',
    '!react-native-uuid',
  ],
  message: 'Only src/platform imports native modules, each beside a web twin.',
};

const NO_THREE = { group: ['three'], message: 'Only @palace/scene imports three.js.' };

const restrictImports = (files, ...patterns) => ({
  files,
  excludedFiles: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import', 'compat'],
  ignorePatterns: ['!.*.js', 'dist', 'out', 'android', 'ios', 'vendor', 'playwright-report'],
  settings: {
    'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } },
  },
  rules: {
    // `void promise` marks a promise that is deliberately not awaited.
    'no-void': ['warn', { allowAsStatement: true }],
  },
  overrides: [
    {
      // The preset reads JavaScript as Flow, through Babel. Ours is plain, and mostly for Node.
      files: ['*.js', '*.cjs', '*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true, es2022: true },
    },
    { files: TESTS, env: { jest: true, node: true } },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TESTS,
      rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] },
    },
    restrictImports(['App.tsx', 'src/**'], NO_NATIVE_MODULES, NO_THREE),
    restrictImports(['src/platform/**'], NO_THREE),
    restrictImports(
      ['src/lib/**', 'server/**', 'packages/{domain,locales,theme}/**'],
      NO_REACT,
      NO_THREE,
    ),
    restrictImports(['packages/scene/**'], NO_REACT),
    {
      // Typed arrays, hashes and file formats are made of bits.
      files: ['packages/scene/**', 'server/**', 'bench/**'],
      rules: { 'no-bitwise': 'off' },
    },
    {
      files: ['packages/scene/src/**'],
      excludedFiles: TESTS,
      rules: { 'compat/compat': ['error', 'safari 15.4, ios_saf 15.4'] },
    },
  ],
};
