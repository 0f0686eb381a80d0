module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    ['module-resolver', { cwd: __dirname, alias: { '@': './src' } }],
    // zod re-exports namespaces, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
