import {existsSync} from 'node:fs';
import {version} from '../../package.json';
import {FONT_FAMILIES} from '../../src/constants/fonts';
import {LINK_PREFIX} from '../../src/constants/links';
import {
  parsePlistFile,
  readProjectFile,
  resolveProjectPath,
} from './support/projectFiles';

// These tests read the project's files. Nothing is compiled.
const info = parsePlistFile('ios/Michikusa/Info.plist');
const xcodeProject = readProjectFile('ios/Michikusa.xcodeproj/project.pbxproj');

function listMatches(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map(match => match[1]))];
}

test('is entitled to HealthKit and its background delivery', () => {
  const [file] = listMatches(xcodeProject, /CODE_SIGN_ENTITLEMENTS = (.+);/g);
  expect(parsePlistFile(`ios/${file}`)).toEqual({
    'com.apple.developer.healthkit': true,
    'com.apple.developer.healthkit.background-delivery': true,
  });
});

test('declares background fetch and background location', () => {
  expect(info.UIBackgroundModes).toEqual(['fetch', 'location']);
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.transistorsoft.fetch',
  ]);
});

test.each(['ja', 'en'])('has every permission text in %s', language => {
  const usageKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  const strings = readProjectFile(
    `ios/Michikusa/${language}.lproj/InfoPlist.strings`,
  );

  expect(usageKeys).toEqual(
    expect.arrayContaining([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]),
  );
  expect(listMatches(strings, /^"(\w+UsageDescription)" = ".+";$/gm)).toEqual(
    usageKeys,
  );
});

test("opens links with the app's scheme", () => {
  expect(`${info.CFBundleURLTypes[0].CFBundleURLSchemes[0]}://`).toBe(
    LINK_PREFIX,
  );
});

test.each(Object.values(FONT_FAMILIES))('bundles the font %s', family => {
  expect(info.UIAppFonts).toContain(`${family}.ttf`);
  expect(xcodeProject).toContain(`/* ${family}.ttf in Resources */,`);
});

test('targets iPhones in portrait only', () => {
  expect(listMatches(xcodeProject, /TARGETED_DEVICE_FAMILY = (.+);/g)).toEqual([
    '1',
  ]);
  expect(info.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
});

test('has the version of package.json', () => {
  expect(listMatches(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([
    version,
  ]);
});

test('refers only to source files that exist', () => {
  const files = listMatches(
    xcodeProject,
    /path = "?((?:Michikusa|\.\.)\/[^";]+)/g,
  );
  expect(files).toContain('Michikusa/AppDelegate.swift');
  expect(
    files.filter(file => !existsSync(resolveProjectPath(`ios/${file}`))),
  ).toEqual([]);
});

test('defines every object that it refers to', () => {
  const definedIds = listMatches(xcodeProject, /^\t\t([0-9A-F]{24}) .*= \{/gm);
  expect(listMatches(xcodeProject, /\b([0-9A-F]{24})\b/g).sort()).toEqual(
    definedIds.sort(),
  );
});
