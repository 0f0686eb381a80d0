module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    ['module-resolver', { cwd: 'packagejson', alias: { '^@/(.+)': `${__dirname}/src/\\1` } }],
    // zod re-exports namespaces, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
