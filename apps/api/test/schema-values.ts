import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { TEST_TIME } from './builders.ts';

const SAMPLING = { seed: 8128, numRuns: 3 };
const TEST_WEEK_START = '2027-07-05';
const NESTING_DEPTH = 50_000;

// These lists hold JSON texts, because JSON.stringify can write neither 1e999 nor such nesting.
const DEEP_ARRAY = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
const DEEP_OBJECT = `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`;
const ANY_TYPE_TEXTS = ['null', 'true', '0', '"text"', '[]', '{}', '{"toString":1,"toJSON":1}'];
const NUMBER_TEXTS = ['-1', '-0', '1e-320', '2147483648', '9007199254740993', '1e308', '1e999'];

const MALFORMED_STRINGS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  'a\udc00',
  '__proto__',
  'constructor',
  `'"\\%_{`,
];
const MALFORMED_DATES = ['2027-02-29', '2027-13-01', '0000-00-00', '1900-01-01', '2099-12-31'];
const MALFORMED_TIMES = ['2027-02-30T10:00:00.000Z', '2027-07-10T24:60:60.000Z'];

function matchesPattern({ pattern = '' }, text) {
  return new RegExp(pattern).test(text);
}

function createValidString(schema) {
  const candidates = [
    'rice',
    randomUUID(),
    TEST_WEEK_START,
    TEST_TIME,
    'DE',
    '1',
    '123456',
    'member@example.com',
    'https://example.com/recipe',
  ];
  const text = candidates.find((candidate) => matchesPattern(schema, candidate));
  if (!text) throw new Error(`No candidate matches the pattern ${schema.pattern}`);
  return text;
}

/** `valuesByName` supplies the fields whose rule a JSON Schema cannot express. */
export function createValidValue(schema, options) {
  const { branches, valuesByName } = options;
  const union = schema.anyOf ?? schema.oneOf;
  if (union) {
    const branch = union.find((candidate) => branches.includes(candidate));
    return createValidValue(branch ?? union[0], options);
  }
  if ('const' in schema) return schema.const;
  if (schema.enum) return schema.enum[0];

  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties).map(([name, property]) => [
          name,
          structuredClone(valuesByName[name]) ?? createValidValue(property, options),
        ]),
      );
    case 'array':
      return [createValidValue(schema.items, options)];
    case 'string':
      return createValidString(schema);
    case 'number':
    case 'integer':
      return schema.minimum ?? 1;
    case 'boolean':
      return true;
    case 'null':
      return null;
    default:
      throw new Error(`Unsupported schema ${JSON.stringify(schema)}`);
  }
}

export function listMalformedStrings(schema) {
  const { pattern, maxLength = 5000 } = schema;
  return [
    ...MALFORMED_STRINGS,
    ...(pattern && matchesPattern(schema, TEST_WEEK_START) ? MALFORMED_DATES : []),
    ...(pattern && matchesPattern(schema, TEST_TIME) ? MALFORMED_TIMES : []),
    ...fc.sample(fc.string({ unit: 'binary', minLength: 1 }), SAMPLING),
    randomUUID().toUpperCase(),
    '9'.repeat(15),
    '1.5',
    'a'.repeat(maxLength),
    'a'.repeat(maxLength + 1),
  ];
}

function listEdgeValues(schema, validValue) {
  if (typeof validValue === 'string') return listMalformedStrings(schema);
  if (typeof validValue === 'number') {
    const { minimum: min = 0, maximum: max = Number.MAX_SAFE_INTEGER } = schema;
    const fractions = fc.sample(fc.double({ min, max, noNaN: true }), SAMPLING);
    return [min - 0.5, min + 0.5, max, max + 1, ...fractions];
  }
  if (Array.isArray(validValue)) {
    const { maxItems = 5000 } = schema;
    return [maxItems, maxItems + 1].map((length) => Array(length).fill(validValue[0]));
  }
  return [];
}

/** Returns JSON texts to send in place of `validValue`: invalid ones, and valid extremes. */
export function listMalformedJsonTexts(schema, validValue) {
  const values = [...listEdgeValues(schema, validValue), ...fc.sample(fc.jsonValue(), SAMPLING)];
  const texts = [...ANY_TYPE_TEXTS, DEEP_ARRAY, ...values.map((value) => JSON.stringify(value))];
  if (typeof validValue === 'number') texts.push(...NUMBER_TEXTS);
  if (schema.type === 'object') {
    const members = JSON.stringify(validValue).slice(1, -1);
    texts.push(`{${members},"undeclared":${DEEP_OBJECT}}`, `{${members},"__proto__":{}}`);
  }
  return texts;
}
