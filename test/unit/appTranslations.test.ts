import {readdirSync, readFileSync} from 'node:fs';
import {describe, expect, test} from 'vitest';

function listFileNames(language) {
  return readdirSync(`translations/${language}`).filter(name =>
    name.endsWith('.json'),
  );
}

function flattenMessages(node, keyPath = []) {
  return typeof node === 'string'
    ? [[keyPath.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) =>
        flattenMessages(child, [...keyPath, key]),
      );
}

function readMessages(language, fileName) {
  return new Map(
    flattenMessages(
      JSON.parse(readFileSync(`translations/${language}/${fileName}`, 'utf8')),
    ),
  );
}

function listPlaceholders(message = '') {
  return [...new Set(message.match(/(?<={{)\w+/g))].sort();
}

// Japanese has one plural form, `_other`; English also has `_one`.
function toJapaneseKey(englishKey) {
  return englishKey.replace(/_one$/, '_other');
}

function listEnglishKeys(japaneseKey) {
  return [...new Set([japaneseKey, japaneseKey.replace(/_other$/, '_one')])];
}

test('both languages have the same files', () => {
  expect(listFileNames('en')).toEqual(listFileNames('ja'));
});

describe.each(listFileNames('ja'))('%s', fileName => {
  const japanese = readMessages('ja', fileName);
  const english = readMessages('en', fileName);

  test('has the same keys in both languages', () => {
    expect([...english.keys()].sort()).toEqual(
      [...japanese.keys()].flatMap(listEnglishKeys).sort(),
    );
  });

  test('has the same placeholders in both languages', () => {
    const mismatchedKeys = [...english.keys()].filter(
      key =>
        listPlaceholders(english.get(key)).join() !==
        listPlaceholders(japanese.get(toJapaneseKey(key))).join(),
    );
    expect(mismatchedKeys).toEqual([]);
  });
});
