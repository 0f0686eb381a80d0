import { existsSync, readdirSync } from 'node:fs';
import { basename, dirname } from 'node:path';

import { paletteOf } from '@palace/theme';
import { expect, test } from 'vitest';

import { APP_SCHEME } from '../../../src/lib/links';
import { at, autolinking, hexOf, read, readXml, SERVER_DEFAULTS } from './project';

const MAIN = 'android/app/src/main';
const manifest = readXml(MAIN, 'AndroidManifest.xml');
const gradle = read('android/app/build.gradle');

const elements = (parent, tag) => [...parent.getElementsByTagName(tag)];
const attributesOf = element =>
  Object.fromEntries([...element.attributes].map(({ localName, value }) => [localName, value]));
const all = (parent, tag) => elements(parent, tag).map(attributesOf);
const filesIn = folder =>
  readdirSync(at(folder), { recursive: true }).filter(name => /\.\w+$/.test(name));

const [application] = all(manifest, 'application');
const [activity] = all(manifest, 'activity');

test('with its libraries’ merged in, it has only the permissions that it uses', async () => {
  const libraries = Object.values((await autolinking()).dependencies).flatMap(({ platforms }) =>
    ['AndroidManifest.xml', 'AndroidManifestNew.xml']
      .map(name => at(platforms.android.sourceDir, 'src/main', name))
      .filter(existsSync),
  );
  const asked = [manifest, ...libraries.map(path => readXml(path))].flatMap(each =>
    all(each, 'uses-permission'),
  );
  const removed = asked.filter(({ node }) => node === 'remove').map(({ name }) => name);
  const kept = new Set(asked.map(({ name }) => name).filter(name => !removed.includes(name)));
  expect([...kept].map(name => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('every resource is well formed, and every one that is named is there', () => {
  const files = filesIn(`${MAIN}/res`);
  const sources = files
    .filter(name => name.endsWith('.xml'))
    .map(name => readXml(MAIN, 'res', name));
  const present = [
    ...files.map(name => `@${dirname(name).split('-')[0]}/${basename(name).split('.')[0]}`),
    ...sources.flatMap(source =>
      ['string', 'color', 'style'].flatMap(tag =>
        all(source, tag).map(({ name }) => `@${tag}/${name}`),
      ),
    ),
  ];
  // Those that begin with abc_ are AppCompat's.
  const named = [manifest, ...sources].join().match(/@\w+\/(?!abc_)\w+/g);
  const [, smallIcon] = /smallIcon: '(\w+)'/.exec(read('src/platform/reminders.ts'));
  expect([...named, `@drawable/${smallIcon}`].filter(name => !present.includes(name))).toEqual([]);
});

test('it has the names, fonts and background that the rest of the app knows', () => {
  const { name, displayName } = JSON.parse(read('app.json'));
  const valueIn = file => readXml(MAIN, 'res', file).documentElement.textContent.trim();
  expect(valueIn('values/strings.xml')).toBe(displayName);
  expect(read(MAIN, 'java/app/memorypalace/MainActivity.kt')).toContain(`String = "${name}"`);
  expect(gradle).toContain(`applicationId "${SERVER_DEFAULTS.phoneAppId}"`);
  expect(valueIn('values/colors.xml')).toBe(hexOf(paletteOf('light').background));
  expect(valueIn('values-night/colors.xml')).toBe(hexOf(paletteOf('dark').background));

  const [, fontPackage] = /fontPackage = file\("(.+)"\)/.exec(gradle);
  const fonts = [...gradle.matchAll(/"\$fontPackage\/(.+)"/g)].map(([, path]) => path);
  expect(fonts.filter(path => existsSync(at('android/app', fontPackage, path)))).toHaveLength(2);
  for (const path of fonts)
    expect(read('src/platform/fonts.ts')).toContain(`'${basename(path, '.ttf')}'`);
});

test('it turns with the device without starting again, and hears of the keyboard', () => {
  expect(activity.screenOrientation).toBeUndefined();
  expect(activity.configChanges.split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize', 'smallestScreenSize', 'uiMode']),
  );
  expect(activity.windowSoftInputMode).toBe('adjustResize');
  expect(read('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
});

test('only a debug build may speak plain HTTP, and both trust a home server’s certificate', () => {
  const file = `res/${application.networkSecurityConfig.slice(1)}.xml`;
  for (const [variant, allowed] of Object.entries({ main: 'false', debug: 'true' })) {
    const rules = readXml('android/app/src', variant, file);
    expect(all(rules, 'base-config')).toEqual([{ cleartextTrafficPermitted: allowed }]);
    expect(all(rules, 'domain-config')).toEqual([]);
    expect(all(rules, 'certificates')).toEqual([{ src: 'system' }, { src: 'user' }]);
  }
});

test('nothing is backed up, or moved to another device', () => {
  expect(application.allowBackup).toBe('false');
  const rules = readXml(MAIN, `res/${application.dataExtractionRules.slice(1)}.xml`);
  for (const way of ['cloud-backup', 'device-transfer'])
    expect(all(elements(rules, way)[0], 'exclude')).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({ domain, path: '.' })),
    );
});

test('a release is signed with the builder’s own key, or not at all', () => {
  expect(gradle.match(/signingConfig\b.*/g)).toEqual([
    'signingConfig = signingConfigs.findByName("release")',
  ]);
  expect(filesIn('android/app').filter(name => /\.(keystore|jks)$/.test(name))).toEqual([]);
});

test('links open the one activity, by its scheme and from the built-in server', () => {
  const filters = elements(manifest, 'intent-filter')
    .filter(filter => all(filter, 'category').some(({ name }) => name.endsWith('BROWSABLE')))
    .map(filter => Object.assign(attributesOf(filter), ...all(filter, 'data')));
  expect(filters).toEqual([
    { autoVerify: 'true', scheme: 'https', host: '${palaceHost}', pathPrefix: '/app/' },
    { scheme: APP_SCHEME },
  ]);
  expect(gradle).toContain('manifestPlaceholders.put("palaceHost"');
  expect(activity).toMatchObject({ launchMode: 'singleTask', exported: 'true' });
});
