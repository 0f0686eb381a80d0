import { mkdirSync, rmSync, statSync } from 'node:fs';
import { SourceMap } from 'node:module';
import { relative } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { BUILDS } from '../../lib/builds.mjs';
import { HERMES_LACKS, SAFARI_15_LACKS, usesOf } from './built-ins';
import { at, reactNative, read, runProgram } from './project';

const HERMESC = `node_modules/hermes-compiler/hermesc/${
  { darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }[process.platform] ??
  'linux64-bin/hermesc'
}`;

/** Uses that do no harm, by package or by file of ours. Read the use before adding one. */
const HARMLESS = {
  // Only in its JSON export, which the layout does not call.
  '@dagrejs/graphlib': ['structuredClone'],
  // Behind a test or inside a try, or for loading files itself. XMP goes through xmldom.
  exifreader: ['Buffer', 'DecompressionStream', 'DOMParser', 'TextDecoder'],
  // PluralRules is polyfilled and Locale is inside a try. No text has a list or relativetime blank.
  i18next: ['Intl.ListFormat', 'Intl.Locale', 'Intl.PluralRules', 'Intl.RelativeTimeFormat'],
  // These two bring their own.
  'intl-pluralrules': ['Intl.PluralRules'],
  '@xmldom/xmldom': ['DOMParser'],
  // These two test first.
  'react-hook-form': ['crypto'],
  scheduler: ['MessageChannel'],
  // For its schemas of addresses, which only the server uses.
  zod: ['URL', 'URL.canParse'],
};

const scenePage = JSON.parse(read(BUILDS.scene.output)).html;

/** The package, or the file of ours, that a place in a bundle came from. */
function originAt(offset, code, map) {
  const lines = code.slice(0, offset).split('\n');
  const file = relative(at(), map.findEntry(lines.length - 1, lines.at(-1).length).originalSource);
  const path = file.replaceAll('\\', '/');
  return /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? path;
}

const PLATFORMS = ['ios', 'android'];
const bundleFor = platform => `out/${platform}/index.jsbundle`;
const compilerErrors = {};

// One at a time, since NativeWind's builds share a folder. Hermes works on one during the next.
beforeAll(async () => {
  for (const platform of PLATFORMS) {
    const bundle = bundleFor(platform);
    rmSync(at('out', platform), { recursive: true, force: true });
    mkdirSync(at('out', platform), { recursive: true });
    // Unminified and then optimised, as Xcode and Gradle have it done.
    await reactNative(
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
      `--assets-dest=out/${platform}`,
    );
    const compiling = runProgram(
      at(HERMESC),
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      `${bundle}.hbc`,
      bundle,
    );
    compilerErrors[platform] = compiling.then(() => null, String);
  }
});

test('the search for built-ins finds uses, and passes over tests and look-alikes', () => {
  const found = code => usesOf([...HERMES_LACKS, 'lookbehind'], code).map(({ name }) => name);
  expect(found('new globalThis.Intl.ListFormat()')).toEqual(['Intl.ListFormat']);
  expect(found('crypto.randomUUID()')).toEqual(['crypto']);
  expect(found('a.toSorted()')).toEqual(['.toSorted']);
  expect(found('a.values().map(f)')).toEqual(['Iterator']);
  expect(found('/(?<!a)b/')).toEqual(['lookbehind']);
  expect(found('typeof TextDecoder; a.URL; Object.values(a).map(f); "new URL()"')).toEqual([]);
});

test('the scene uses no built-in that Safari 15 lacks', () => {
  const [, script] = /<script>(.*)<\/script>/s.exec(scenePage);
  const used = usesOf(SAFARI_15_LACKS, script).map(({ name }) => name);
  // three.js tries one OffscreenCanvas, and makes another only if that worked.
  expect(used).toEqual(['OffscreenCanvas', 'OffscreenCanvas']);
});

describe.each(PLATFORMS)('the release bundle for %s', platform => {
  const bundle = bundleFor(platform);

  test('holds the scene', () => {
    const code = read(bundle);
    const stretches = scenePage.match(/\w{48}/g).filter((_, index) => index % 100 === 0);
    expect(stretches.length).toBeGreaterThan(10);
    expect(stretches.filter(stretch => !code.includes(stretch))).toEqual([]);
  });

  test('holds the styles that NativeWind made', () => {
    expect(read(bundle)).toMatch(/"rounded-card": ?\{/);
  });

  test('compiles with Hermes', async () => {
    expect(await compilerErrors[platform]).toBeNull();
    expect(statSync(at(`${bundle}.hbc`)).size).toBeGreaterThan(scenePage.length);
  });

  test('uses no built-in that Hermes and React Native lack', () => {
    const code = read(bundle);
    const map = new SourceMap(JSON.parse(read(`${bundle}.map`)));
    const unexplained = usesOf(HERMES_LACKS, code)
      .map(({ name, offset }) => [originAt(offset, code, map), name])
      .filter(([origin, name]) => !HARMLESS[origin]?.includes(name))
      .map(([origin, name]) => `${origin}: ${name}`);
    expect([...new Set(unexplained)].sort()).toEqual([]);
  });
});
