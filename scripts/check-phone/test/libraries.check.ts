import { existsSync, readdirSync, rmSync } from 'node:fs';
import { basename } from 'node:path';

import { expect, test } from 'vitest';

import { manifest } from '../../lib/commands.mjs';
import { at, autolinking, reactNative, read, runProgram } from './project';

const packageOf = name => JSON.parse(read('node_modules', name, 'package.json'));

const NATIVE = Object.keys(manifest.devDependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(at('node_modules', name)).some(file => file.endsWith('.podspec')),
);

test('every native library is linked on both platforms, and nothing else is', async () => {
  const { dependencies, project } = await autolinking();
  expect(Object.keys(dependencies).sort()).toEqual(NATIVE.sort());
  for (const { name, platforms } of Object.values(dependencies)) {
    expect(existsSync(platforms.ios.podspecPath), name).toBe(true);
    expect(platforms.android.packageInstance, name).toMatch(/^new \w+/);
  }
  expect(project.android.mainActivity).toBe('.MainActivity');
  expect(project.ios.xcodeProject.name).toMatch(/^MemoryPalace\.xc/);
});

test.each(['ios', 'android'])('codegen makes every library’s glue for %s', async platform => {
  const folder = at('out/codegen', platform);
  rmSync(folder, { recursive: true, force: true });
  await reactNative('codegen', `--platform=${platform}`, `--outputPath=${folder}`);
  const made = readdirSync(folder, { recursive: true }).map(path => basename(path));
  const specs = NATIVE.flatMap(name => packageOf(name).codegenConfig ?? [])
    .filter(spec => spec.name && !spec.includesGeneratedCode)
    .map(spec => spec.name);
  expect(specs.length).toBeGreaterThan(5);
  expect(specs.filter(spec => !made.some(file => file.startsWith(spec)))).toEqual([]);
});

test('NativeWind can turn every class that the screens use into a phone’s style', async () => {
  process.env.NATIVEWIND_OS = 'ios';
  const css = await runProgram(
    process.execPath,
    'node_modules/tailwindcss/lib/cli.js',
    '-i',
    'global.css',
  );
  const { cssToReactNativeRuntime } = await import('react-native-css-interop/dist/css-to-rn');
  const { rules } = cssToReactNativeRuntime(css);
  expect(rules).toHaveProperty('flex-1');
  const dropped = Object.keys(rules).filter(name =>
    rules[name].warnings?.some(({ property }) => !property.startsWith('-moz-')),
  );
  // Tailwind takes these two words for classes wherever they stand in the code.
  expect(dropped.filter(name => !['blur', 'filter'].includes(name))).toEqual([]);
});

test('the built-in server is none, or an https address', () => {
  expect(JSON.parse(read('app.json')).server).toMatch(/^(https:\/\/[\w.-]+(:\d+)?\/?)?$/);
});
