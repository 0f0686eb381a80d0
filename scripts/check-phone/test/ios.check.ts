import { existsSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';

import { LOCALES } from '@palace/domain';
import { paletteOf } from '@palace/theme';
import plist from 'plist';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import xcode from 'xcode';

import { APP_SCHEME } from '../../../src/lib/links';
import { at, hexOf, read, readXml, SERVER_DEFAULTS } from './project';

const APP = 'ios/MemoryPalace';
const readPlist = name => plist.parse(read(APP, name));
const info = readPlist('Info.plist');

const { objects } = xcode.project(at(`${APP}.xcodeproj/project.pbxproj`)).parseSync().hash.project;
const all = kind => Object.values(objects[kind]).filter(each => each.isa);
const unquoted = text => String(text).replace(/^"|"$/g, '');
const pathsIn = phase =>
  all(phase)[0].files.map(({ value }) =>
    unquoted(objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path),
  );
const settings = all('XCBuildConfiguration').map(each => each.buildSettings);
const valuesOf = name => [...new Set(settings.flatMap(each => each[name] ?? []).map(unquoted))];

test('the project names only objects that it has, and so does its scheme', () => {
  const known = Object.values(objects).flatMap(Object.keys);
  const scheme = readXml(`${APP}.xcodeproj/xcshareddata/xcschemes/MemoryPalace.xcscheme`);
  const named = (JSON.stringify(objects) + scheme.toString()).match(/\b[\dA-F]{24}\b/g);
  expect(named.filter(id => !known.includes(id))).toEqual([]);
});

test('every Swift file is compiled, and every resource is there', () => {
  const swift = readdirSync(at(APP)).filter(name => name.endsWith('.swift'));
  expect(
    pathsIn('PBXSourcesBuildPhase')
      .map(path => basename(path))
      .sort(),
  ).toEqual(swift);
  const resources = pathsIn('PBXResourcesBuildPhase');
  expect(resources.filter(path => !existsSync(at('ios', path)))).toEqual([]);
  expect(resources.map(path => basename(path)).sort()).toEqual(
    [...info.UIAppFonts, 'Images.xcassets', 'InfoPlist.xcstrings', 'PrivacyInfo.xcprivacy'].sort(),
  );
});

test('it has the names that the JavaScript and the server know it by', () => {
  const { name, displayName } = JSON.parse(read('app.json'));
  expect(info.CFBundleDisplayName).toBe(displayName);
  expect(read(APP, 'SceneDelegate.swift')).toContain(`withModuleName: "${name}"`);
  expect(valuesOf('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([SERVER_DEFAULTS.phoneAppId]);
});

test('it runs on phones and tablets, upright and sideways, from one iOS version', () => {
  expect(valuesOf('TARGETED_DEVICE_FAMILY')).toEqual(['1,2']);
  expect(info.UISupportedInterfaceOrientations).toHaveLength(3);
  expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  const [, lowest] = /lowest_ios = '(.+)'/.exec(read('ios/Podfile'));
  expect(valuesOf('IPHONEOS_DEPLOYMENT_TARGET')).toEqual([lowest]);
});

test('it asks for four things, and says why in every language', () => {
  const purposes = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
  expect(purposes).toEqual(
    ['Camera', 'LocalNetwork', 'Microphone', 'PhotoLibrary'].map(use => `NS${use}UsageDescription`),
  );
  const { strings } = JSON.parse(read(APP, 'InfoPlist.xcstrings'));
  for (const key of purposes) {
    const texts = LOCALES.map(locale => strings[key].localizations[locale].stringUnit.value);
    expect(new Set(texts).size).toBe(LOCALES.length);
    expect(texts).toContain(info[key]);
  }
  expect(all('PBXProject')[0].knownRegions).toEqual(expect.arrayContaining([...LOCALES]));
  expect(info.UIBackgroundModes).toBeUndefined();
});

test('the privacy manifest gives its reasons, and tracks nobody', () => {
  const privacy = readPlist('PrivacyInfo.xcprivacy');
  const kinds = privacy.NSPrivacyAccessedAPITypes.map(each => each.NSPrivacyAccessedAPIType);
  expect(kinds.sort()).toEqual(
    ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'].map(
      kind => `NSPrivacyAccessedAPICategory${kind}`,
    ),
  );
  expect(privacy.NSPrivacyTracking).toBe(false);
  const collected = privacy.NSPrivacyCollectedDataTypes;
  expect(new Set(collected.map(each => each.NSPrivacyCollectedDataTypeTracking))).toEqual(
    new Set([false]),
  );
});

test('only a debug build may speak plain HTTP', () => {
  expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  const loosening = all('PBXShellScriptBuildPhase')
    .map(({ shellScript }) => JSON.parse(shellScript))
    .filter(script => script.includes('NSAppTransportSecurity'));
  expect(loosening).toEqual([
    expect.stringMatching(/"\$CONFIGURATION" = Debug \]; then\n.*\nfi\n$/),
  ]);
});

test('what it keeps is neither backed up nor shown in Files', () => {
  for (const folder of ['documentDirectory', 'applicationSupportDirectory'])
    expect(read(APP, 'AppDelegate.swift')).toContain(`keepOutOfBackups(.${folder})`);
  expect(info.UIFileSharingEnabled).toBeUndefined();
});

test('links reach its scene, by its scheme and from the built-in server', () => {
  expect(info.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes)).toEqual([APP_SCHEME]);
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(scene.UISceneDelegateClassName).toBe('$(PRODUCT_MODULE_NAME).SceneDelegate');
  const [, entitlements] = /'CODE_SIGN_ENTITLEMENTS'\] = '(.+)'/.exec(read('ios/Podfile'));
  expect(plist.parse(read('ios', entitlements))).toEqual({
    'com.apple.developer.associated-domains': [
      'applinks:$(PALACE_HOST)',
      'webcredentials:$(PALACE_HOST)',
    ],
  });
});

test('its icon is opaque, and it launches on the app’s own background', async () => {
  const assets = `${APP}/Images.xcassets`;
  const contentsOf = set => JSON.parse(read(assets, set, 'Contents.json'));
  const picturesOf = set =>
    Promise.all(
      contentsOf(set).images.map(({ filename }) => sharp(at(assets, set, filename)).metadata()),
    );
  const { UIImageName, UIColorName } = info.UILaunchScreen;
  expect(
    await picturesOf(`${valuesOf('ASSETCATALOG_COMPILER_APPICON_NAME')}.appiconset`),
  ).toMatchObject([{ width: 1024, height: 1024, hasAlpha: false }]);
  expect(await picturesOf(`${UIImageName}.imageset`)).toHaveLength(2);
  const grounds = contentsOf(`${UIColorName}.colorset`).colors.map(({ color: { components } }) =>
    hexOf(String([components.red, components.green, components.blue].map(Number))),
  );
  expect(grounds).toEqual(['light', 'dark'].map(scheme => hexOf(paletteOf(scheme).background)));
});
