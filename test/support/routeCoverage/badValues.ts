const INT32_MAX = 2 ** 31 - 1;
const UNKNOWN_ID = '00000000-0000-4000-8000-00000000dead';
const UNBOUNDED_TEXT_LENGTH = 60_000;
const MAX_GENERATED_ITEM_COUNT = 1000;

const WRONG_JSON_VALUES = [undefined, null, true, 1, 'x', [], {}];
// In a URL every value is text, and an array repeats the parameter.
const WRONG_URL_VALUES = [undefined, 'x', ['1', '2']];

const BAD_TEXTS = ['', '　', 'a\u0000b', 'a\ud800b', '%_\\\'"; --'];

const BAD_TEXTS_BY_FORMAT = {
  uuid: ['a\u0000b', UNKNOWN_ID],
  date: ['2026-02-30', '0000-01-01', '2000-01-01', '2999-12-31', '9999-12-31'],
  'date-time': [
    '2026-02-30T00:00:00Z',
    '2026-10-14T24:00:00Z',
    '2026-10-14T12:00:00+23:59',
    '2026-12-14T12:00:00-23:59',
    `2026-12-14T12:00:00.${'1'.repeat(200)}Z`,
    '0000-01-01T00:00:00Z',
    '2000-01-01T00:00:00Z',
    '2999-12-31T23:59:59Z',
  ],
};

function listBadNumbers({minimum = -1, maximum = Number.MAX_VALUE}) {
  return [0, 0.5, minimum - 1, minimum, maximum, INT32_MAX + 1, '<infinity>'];
}

function listBadTexts({format, maxLength = UNBOUNDED_TEXT_LENGTH}) {
  // NFKC normalisation expands this character to six.
  return (
    BAD_TEXTS_BY_FORMAT[format] ?? [
      ...BAD_TEXTS,
      '㌖'.repeat(maxLength),
      'a'.repeat(maxLength + 1),
    ]
  );
}

function listBadArrays({maxItems = Infinity}, validItems) {
  const itemCounts = [2, Math.min(maxItems + 1, MAX_GENERATED_ITEM_COUNT)];
  return [
    ...itemCounts.map(itemCount => Array(itemCount).fill(validItems?.[0])),
    '<nested arrays>',
  ];
}

const VALUE_GENERATORS_BY_TYPE = {
  integer: listBadNumbers,
  number: listBadNumbers,
  string: listBadTexts,
  boolean: () => [false],
  array: listBadArrays,
  object: () => ['<nested objects>', '<prototype key>'],
};

/** The alternatives of a JSON Schema, each with a single `type`. */
export function listSchemaVariants(schema = {}) {
  const variants = schema.anyOf ?? schema.oneOf;
  return (
    variants?.flatMap(listSchemaVariants) ??
    [schema.type].flat().map(type => ({...schema, type}))
  );
}

/** Values that `variants` forbid, and the extremes that they allow, since those reach the database. */
export function listBadValues(variants, validValue, isInBody) {
  const wrongValues = isInBody ? WRONG_JSON_VALUES : WRONG_URL_VALUES;
  const typedValues = variants.flatMap(
    variant =>
      variant.enum ??
      VALUE_GENERATORS_BY_TYPE[variant.type]?.(variant, validValue) ??
      [],
  );
  return [...new Set([...wrongValues, ...typedValues])].filter(
    value => value !== validValue,
  );
}
