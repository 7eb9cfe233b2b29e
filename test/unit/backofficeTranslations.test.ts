import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import japaneseMessages from '@bicstone/ra-language-japanese';
import {
  ERROR_STATUSES,
  WALKER_ERROR_STATUSES,
} from '@michikusa/core/contract/errorCodes';
import {COMMON_ERROR_STATUSES} from '@michikusa/core/contract/errorCodes/common';
import englishMessages from 'ra-language-english';
import {expect, test} from 'vitest';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

function readFiles(directory, namePattern) {
  const absoluteDirectory = path.join(ROOT_DIRECTORY, directory);
  return readdirSync(absoluteDirectory, {recursive: true})
    .filter(name => namePattern.test(name))
    .map(name => readFileSync(path.join(absoluteDirectory, name), 'utf8'));
}

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function loadMessages(language, libraryMessages) {
  const files = readFiles(
    'backoffice/src',
    new RegExp(`\\b${language}\\.json$`),
  );
  return new Map(
    [libraryMessages, ...files.map(text => JSON.parse(text))].flatMap(
      messages => flattenMessages(messages),
    ),
  );
}

function findMatches(sources, pattern) {
  const matches = sources.flatMap(source => [...source.matchAll(pattern)]);
  return [...new Set(matches.map(match => match[1]))].sort();
}

const japanese = loadMessages('ja', japaneseMessages);
const english = loadMessages('en', englishMessages);
const auditedSources = readFiles('server/src', /\.ts$/).filter(source =>
  source.includes('AuditEvent'),
);

function expectTranslated(keys) {
  expect(keys).not.toEqual([]);
  expect(keys.filter(key => !japanese.get(key) || !english.get(key))).toEqual(
    [],
  );
}

test('Japanese and English have the same keys', () => {
  expectTranslated([...japanese.keys(), ...english.keys()]);
});

test('both languages interpolate the same values', () => {
  const listPlaceholders = text =>
    findMatches([text ?? ''], /%\{(\w+)\}/g).join();
  const mismatchedKeys = [...japanese.keys()].filter(
    key =>
      !key.startsWith('ra.') &&
      listPlaceholders(japanese.get(key)) !==
        listPlaceholders(english.get(key)),
  );
  expect(mismatchedKeys).toEqual([]);
});

test('every key that the source names is translated', () => {
  const keyPattern =
    /(?:translate\(|notify\(|(?:[lL]abel|title|description|[mM]essage|helperText)[=:])\s*['"]([a-z]\w*(?:\.\w+)+)['"]/g;
  expectTranslated(
    findMatches(readFiles('backoffice/src', /\.tsx?$/), keyPattern),
  );
});

test('every error code that staff can receive is translated', () => {
  const codes = [
    ...Object.keys(COMMON_ERROR_STATUSES),
    ...Object.keys(ERROR_STATUSES).filter(
      code => !(code in WALKER_ERROR_STATUSES),
    ),
    ...findMatches(auditedSources, /new ApiError\(\s*'(\w+)'/g),
  ];
  expectTranslated(codes.map(code => `errors.${code}`));
});

test('every audit action is translated', () => {
  const actions = findMatches(
    readFiles('server/src', /\.ts$/),
    /[aA]ction:\s*'(\w+\.\w+)'/g,
  );
  expectTranslated(actions.map(action => `auditActions.${action}`));
});

test('every kind of content has its texts and audit actions', () => {
  const kinds = findMatches(
    readFiles('backoffice/src', /\.tsx$/),
    /: ContentKind = \{\s*name: '(\w+)'/g,
  );
  expectTranslated(
    kinds.flatMap(kind => [
      ...['name', 'description', 'create', 'empty', 'usage'].map(
        key => `resources.${kind}.${key}`,
      ),
      ...['create', 'update', 'delete'].map(
        verb => `auditActions.${kind}.${verb}`,
      ),
    ]),
  );
});
