const { execFileSync } = require('node:child_process');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Xcode and Gradle start Metro themselves, and must not bundle a missing or stale scene.
execFileSync(process.execPath, ['scripts/set-up.mjs', 'scene'], {
  cwd: __dirname,
  stdio: 'inherit',
});

// All checkouts on a computer share Metro's cache, and a compiled import() holds an absolute path.
const config = mergeConfig(getDefaultConfig(__dirname), { cacheVersion: __dirname });

// NativeWind's own rem is 14 on phones, which would put all text under our smallest size.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
