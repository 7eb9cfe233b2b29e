import {describe, expect, test} from 'vitest';
import {findNonReleaseSources} from '../../scripts/phoneBuild/bundleSources';
import {findReleaseSettingErrors} from '../../scripts/phoneBuild/releaseSettings';

describe('release settings', () => {
  const API_URL = 'https://walk.example.org';

  test('accepts a public HTTPS origin without a maps key', () => {
    expect(
      findReleaseSettingErrors({API_URL, GOOGLE_MAPS_API_KEY: ''}),
    ).toEqual([]);
  });

  test.each([
    undefined,
    'walk.example.org',
    'http://walk.example.org',
    'https://walk.example.org/',
    'https://localhost:3000',
    'https://api.localhost',
    'https://laptop.local',
    'https://127.0.0.1',
    'https://10.0.2.2:3000',
    'https://[::1]',
  ])('rejects API_URL=%s', address => {
    expect(findReleaseSettingErrors({API_URL: address})).toEqual([
      expect.stringContaining('API_URL'),
    ]);
  });

  test('rejects a server setting, which would be compiled into the app', () => {
    expect(findReleaseSettingErrors({API_URL, DATABASE_URL: 'secret'})).toEqual(
      [expect.stringContaining('DATABASE_URL')],
    );
  });
});

test("a source map's files from dev/ and test/ are reported, and a library's own are not", () => {
  const sources = [
    '__prelude__',
    '/app/index.js',
    '/app/src/ports/api.ts',
    '/app/node_modules/library/dev/index.js',
    '/app/dev/app/main.tsx',
    '/app/test/fakes/manualClock.ts',
  ];
  expect(findNonReleaseSources(sources, '/app')).toEqual([
    'dev/app/main.tsx',
    'test/fakes/manualClock.ts',
  ]);
});
