import {expect, test} from 'vitest';
import {readSettings} from '../../server/settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://city:secret@localhost/michikusa',
  SECRET_KEY: 'k'.repeat(32),
  PUBLIC_URL: 'https://walk.example.jp/',
  SMTP_URL: 'smtp://mail.example.jp:587',
  MAIL_FROM: 'みちくさ <walk@example.jp>',
};

function readWithVariables(variables = {}) {
  return readSettings({...REQUIRED_VARIABLES, ...variables});
}

test('one error names every missing variable', () => {
  expect(() => readSettings({SECRET_KEY: ' '})).toThrow(
    /^DATABASE_URL is not set.*\nSECRET_KEY is not set.*\nPUBLIC_URL is not set.*\nSMTP_URL is not set.*\nMAIL_FROM is not set.*$/,
  );
});

test('the defaults expose nothing beyond loopback', () => {
  expect(readWithVariables()).toMatchObject({
    address: {host: '127.0.0.1', port: 8080},
    metricsAddress: null,
    smsGateway: null,
    server: {
      publicUrl: 'https://walk.example.jp',
      trustedProxies: ['127.0.0.1', '::1'],
    },
  });
});

test.for([
  ['DATABASE_URL', 'mysql://city:secret@localhost/michikusa'],
  ['SECRET_KEY', 'too-short'],
  ['PUBLIC_URL', 'city.example.jp'],
  ['PUBLIC_URL', 'http://city.example.jp'],
  ['PUBLIC_URL', 'https://city.example.jp/walk'],
  ['SMTP_URL', 'mail.example.jp:587'],
  ['MAIL_FROM', 'みちくさ'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['SMS_GATEWAY_URL', 'http://sms.example.jp'],
  ['SMS_GATEWAY_HEADERS', 'Authorization: secret'],
  ['MAX_SMS_PER_DAY', 'many'],
])('%s=%s is refused by name, without its value', ([name, value]) => {
  const readInvalidSettings = () => readWithVariables({[name]: value});
  expect(readInvalidSettings).toThrow(`${name} is invalid`);
  expect(readInvalidSettings).not.toThrow(value);
});

test.for([
  [{}, true],
  [{SMTP_URL: 'smtp://localhost:25'}, false],
  [{SMTP_REQUIRE_TLS: 'false'}, false],
])('with %j, isTlsRequired is %s', ([variables, expected]) => {
  expect(readWithVariables(variables).smtp.isTlsRequired).toBe(expected);
});

test('a tile template keeps its placeholders', () => {
  const template = 'https://{s}.tiles.example.jp/{z}/{x}/{y}.png';
  expect(readWithVariables({MAP_TILE_URL: template}).server.mapTileUrl).toBe(
    template,
  );
});

test('load shedding is on unless it is switched off', () => {
  expect(readWithVariables().server.loadLimits).toBeDefined();
  expect(
    readWithVariables({LOAD_SHEDDING: 'false'}).server.loadLimits,
  ).toBeUndefined();
});

test("the SMS gateway's headers are read as JSON", () => {
  const {smsGateway} = readWithVariables({
    SMS_GATEWAY_URL: 'https://sms.example.jp/send',
    SMS_GATEWAY_HEADERS: '{"x-api-key":"key"}',
  });
  expect(smsGateway).toMatchObject({
    url: 'https://sms.example.jp/send',
    headers: {'x-api-key': 'key'},
  });
});
