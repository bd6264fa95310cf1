import get from 'lodash/get';
import isPlainObject from 'lodash/isPlainObject';
import { LIMITS } from '@/core/limits';
import { listPaths, replaceAtPath } from './inputPaths';

function nestValue(depth, wrap) {
  let value = 1;
  for (let level = 0; level < depth; level++) value = wrap(value);
  return value;
}

/** Replacements for a value of any type, by name. */
const WRONG_TYPES = {
  missing: undefined,
  null: null,
  true: true,
  number: 7,
  text: 'text',
  'empty array': [],
  'empty object': {},
  'deep array': nestValue(1_000, (value) => [value]),
  'deep object': nestValue(1_000, (value) => ({ value })),
  'object that has no primitive value': { toString: 1, valueOf: 1, length: { toString: 1, valueOf: 1 } },
};

// Some of these are valid for some fields, so that extreme values reach the rules and the database.
const NUMBERS = [0, -1, 1, 0.5, 2 ** 31, LIMITS.amountMinorUnits, -LIMITS.amountMinorUnits, 2 ** 53 - 1, 1e308];
const TEXTS = ['', ' ', '__proto__', 'constructor', "'; select 1 --", '{{name}} $t(key) %s', '\\u0000', '😀\r\n\u202e'];
const TEXTS_BY_FORMAT: [RegExp, string[]][] = [
  [/^[\da-f-]{36}$/, ['00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-ffff-ffff-ffffffffffff']],
  [
    /^\d{4}-\d\d-\d\d$/,
    ['2026-02-30', '1900-02-29', '2026-13-01', '0000-01-01', '9999-12-31', '1900-01-01', '2199-12-31'],
  ],
  [/^\d{4}-\d\d-\d\dT/, ['2026-02-30T00:00:00Z', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999999Z']],
  [/^[\d.]+$/, ['0', '-1', '007', '1e9', 'NaN', '0.000000000000000001', '99999999999999.999999999999999999']],
  [/^[A-Z]{3}$/, ['JPY', 'KWD', 'XXX', 'usd']],
];

const nameByJson = (values) => Object.fromEntries(values.map((value) => [JSON.stringify(value), value]));

function corruptText(text) {
  return {
    ...nameByJson([...TEXTS, ...TEXTS_BY_FORMAT.flatMap(([format, texts]) => (format.test(text) ? texts : []))]),
    NUL: `${text}\0`,
    'unpaired high surrogate': `${text}\ud800`,
    'unpaired low surrogate': `\udc00${text}`,
    'upper case': text.toUpperCase(),
    '30,000 characters': 'x'.repeat(30_000),
  };
}

function corruptObject(object) {
  return {
    'status key': { ...object, status: 'approved' },
    'NUL key': { ...object, 'a\0\ud800': 1 },
    // A computed key makes an own property, which JSON keeps.
    '__proto__ key': { ...object, ['__proto__']: { role: 'owner' } },
    'constructor key': { ...object, constructor: 0 },
  };
}

function corruptBytes(bytes) {
  return {
    'no bytes': Buffer.alloc(0),
    truncated: bytes.subarray(0, Math.floor(bytes.length * 0.8)),
    reversed: Buffer.from(bytes).reverse(),
    'invalid UTF-8': Buffer.concat([bytes, Buffer.from([0xed, 0xa0, 0x80, 0xff])]),
    NUL: Buffer.concat([bytes, Buffer.alloc(1)]),
  };
}

function getTypedReplacements(value) {
  if (typeof value === 'string') return corruptText(value);
  if (typeof value === 'number') return nameByJson(NUMBERS);
  if (typeof value === 'boolean') return { negated: !value };
  if (Buffer.isBuffer(value)) return corruptBytes(value);
  if (Array.isArray(value)) return { duplicated: [...value, ...value], '1,001 items': Array(1_001).fill(value[0]) };
  return isPlainObject(value) ? corruptObject(value) : {};
}

/** Returns a `{title, path, value}` for each way to corrupt the value at each of `paths`. */
export function listCorruptions(input, paths = listPaths(input)) {
  return paths.flatMap((path) => {
    const replacements = { ...WRONG_TYPES, ...getTypedReplacements(path.length > 0 ? get(input, path) : input) };
    return Object.entries(replacements).map(([name, value]) => ({ title: `${path.join('.')}: ${name}`, path, value }));
  });
}

export function applyCorruptions(input, corruptions) {
  return corruptions.reduce((result, { path, value }) => replaceAtPath(result, path, value), input);
}
